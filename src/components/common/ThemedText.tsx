import {StyleSheet, Text, type TextProps} from 'react-native';
import {useTheme} from 'styled-components/native';
import type {ColorName} from '../../theme/colors';
import {FONT_FAMILIES, TEXT_VARIANTS, type FontWeight, type TextVariant} from '../../theme/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the variant's weight. */
  weight?: FontWeight;
  align?: 'center';
}

// Makes text wrap inside a row instead of overflowing it.
const styles = StyleSheet.create({base: {maxWidth: '100%'}});

export function ThemedText({variant = 'body', color = 'text', weight, align, style, ...textProps}: Props) {
  const {colors} = useTheme();
  const {fontSize, lineHeight, weight: variantWeight} = TEXT_VARIANTS[variant];
  const fontFamily = FONT_FAMILIES[weight ?? variantWeight];

  return (
    <Text
      style={[styles.base, {fontFamily, fontSize, lineHeight, color: colors[color], textAlign: align}, style]}
      {...textProps}
    />
  );
}
