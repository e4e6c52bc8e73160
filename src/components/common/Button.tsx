import styled from 'styled-components/native';
import type {ColorName} from '../../theme/colors';
import {RADII, SIZES} from '../../theme/metrics';
import {Icon, type IconName} from './Icon';
import {Spinner} from './Spinner';
import {ThemedText} from './ThemedText';
import {Touchable, type TouchableProps} from './Touchable';

type ButtonVariant = 'filled' | 'outlined' | 'danger';

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'disabled'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

interface VariantColors {
  fill?: ColorName;
  border: ColorName;
  content: ColorName;
}

const VARIANT_COLORS: Record<ButtonVariant, VariantColors> = {
  filled: {fill: 'accent', border: 'accent', content: 'onAccent'},
  outlined: {border: 'accentOutline', content: 'accentText'},
  danger: {border: 'danger', content: 'danger'},
};

export function Button({label, variant = 'filled', icon, isBusy = false, ...touchableProps}: ButtonProps) {
  const colors = VARIANT_COLORS[variant];

  return (
    <Container $colors={colors} aria-label={label} aria-busy={isBusy} disabled={isBusy} {...touchableProps}>
      {isBusy && <Spinner color={colors.content} />}
      {!isBusy && icon && <Icon name={icon} color={colors.content} size={20} />}
      <Label variant="button" color={colors.content} weight={colors.fill && 'bold'} align="center">
        {label}
      </Label>
    </Container>
  );
}

/** A button that shares the width of a WrappingRow. */
export const RowButton = styled(Button)`
  flex-grow: 1;
  min-width: 42%;
  max-width: 100%;
`;

const Container = styled(Touchable)<{$colors: VariantColors}>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: ${SIZES.touchTarget}px;
  padding: 8px 14px;
  border-radius: ${RADII.button}px;
  border: 1px solid ${({theme, $colors}) => theme.colors[$colors.border]};
  background-color: ${({theme, $colors}) => ($colors.fill ? theme.colors[$colors.fill] : 'transparent')};
`;

const Label = styled(ThemedText)`
  flex-shrink: 1;
`;
