/** One family per weight, with no fontWeight: Android would otherwise synthesize bold or fall back to Roboto. */
export const FONT_FAMILIES = {
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

interface TextMetrics {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
}

export const TEXT_VARIANTS = {
  display: {fontSize: 40, lineHeight: 48, weight: 'bold'},
  title: {fontSize: 28, lineHeight: 34, weight: 'bold'},
  heading: {fontSize: 22, lineHeight: 28, weight: 'bold'},
  figure: {fontSize: 20, lineHeight: 24, weight: 'bold'},
  rowTitle: {fontSize: 17, lineHeight: 22, weight: 'semiBold'},
  button: {fontSize: 16, lineHeight: 22, weight: 'semiBold'},
  body: {fontSize: 16, lineHeight: 22, weight: 'regular'},
  label: {fontSize: 15, lineHeight: 20, weight: 'semiBold'},
  secondary: {fontSize: 14, lineHeight: 20, weight: 'regular'},
  caption: {fontSize: 12, lineHeight: 16, weight: 'medium'},
} as const satisfies Record<string, TextMetrics>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
