import styled from 'styled-components/native';
import {INSETS, SIZES} from '../../theme/metrics';
import {Row} from './flexLayouts';
import {Icon, type IconName} from './Icon';
import {ThemedText} from './ThemedText';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({label, isSelected = false, icon, trailingIcon, ...touchableProps}: Props) {
  const color = isSelected ? 'onAccent' : 'text';

  return (
    <Target aria-label={label} {...touchableProps}>
      <Pill $isSelected={isSelected} $gap={6}>
        {icon && <Icon name={icon} color={color} size={18} />}
        <ThemedText variant="label" color={color}>
          {label}
        </ThemedText>
        {trailingIcon && <Icon name={trailingIcon} color={color} size={18} />}
      </Pill>
    </Target>
  );
}

/** One of several chips of which exactly one is selected. */
export function ChoiceChip(props: Props) {
  return <Chip role="radio" aria-checked={props.isSelected} {...props} />;
}

/** One line of chips that scrolls sideways. */
export const ChipScroller = styled.ScrollView.attrs({
  horizontal: true,
  showsHorizontalScrollIndicator: false,
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: {gap: 8, paddingHorizontal: INSETS.control},
})`
  flex-grow: 0;
  flex-shrink: 0;
`;

const Target = styled(Touchable)`
  justify-content: center;
  min-height: ${SIZES.touchTarget}px;
  padding: 2px 0;
  border-radius: ${SIZES.chip / 2}px;
`;

const Pill = styled(Row)<{$isSelected: boolean}>`
  min-height: ${SIZES.chip}px;
  padding: 4px 12px;
  border: 1px solid ${({theme, $isSelected}) => ($isSelected ? theme.colors.accent : theme.colors.surfaceBorder)};
  border-radius: ${SIZES.touchTarget}px;
  background-color: ${({theme, $isSelected}) => ($isSelected ? theme.colors.accent : theme.colors.surfaceVariant)};
`;
