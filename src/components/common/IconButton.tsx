import styled from 'styled-components/native';
import type {ColorName} from '../../theme/colors';
import {SIZES} from '../../theme/metrics';
import {Icon, type IconName} from './Icon';
import {Spinner} from './Spinner';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  fill?: ColorName;
  isBusy?: boolean;
}

export function IconButton({icon, label, color = 'text', fill, isBusy = false, ...touchableProps}: Props) {
  return (
    <RoundTouchable $fill={fill} aria-label={label} aria-busy={isBusy} disabled={isBusy} {...touchableProps}>
      {isBusy ? <Spinner color={color} /> : <Icon name={icon} color={color} />}
    </RoundTouchable>
  );
}

export const RoundTouchable = styled(Touchable)<{$fill?: ColorName}>`
  align-items: center;
  justify-content: center;
  width: ${SIZES.touchTarget}px;
  height: ${SIZES.touchTarget}px;
  border-radius: ${SIZES.touchTarget / 2}px;
  background-color: ${({theme, $fill}) => ($fill ? theme.colors[$fill] : 'transparent')};
`;
