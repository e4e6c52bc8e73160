import {Text, type TextProps} from 'react-native';
import {useTheme} from 'styled-components/native';
import type {ColorName} from '../../theme/colors';
import {FONT_FAMILIES, TEXT_VARIANTS, type FontWeight, type TextVariant} from '../../theme/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the variant's weight. */
  weight?: FontWeight;
  align?: 'center' | 'right';
}

export function ThemedText({variant = 'body', color = 'text', weight, align, style, ...textProps}: Props) {
  const {colors} = useTheme();
  const {fontSize, lineHeight, weight: variantWeight} = TEXT_VARIANTS[variant];
  const fontFamily = FONT_FAMILIES[weight ?? variantWeight];

  return (
    <Text style={[{fontFamily, fontSize, lineHeight, color: colors[color], textAlign: align}, style]} {...textProps} />
  );
}
