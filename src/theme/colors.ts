export type ColorScheme = 'light' | 'dark';

const lightColors = {
  background: '#FFFFFF',
  surfaceVariant: '#F1F6F5',
  surface: '#FFFFFF',
  /** Border of a raised surface. It carries the elevation in the dark theme, where shadows are invisible. */
  surfaceBorder: '#DAE3E2',
  divider: '#E4EBEA',
  outline: '#7C8C8A',
  text: '#14201F',
  textSecondary: '#546463',
  /** For fills only. Teal text and icons use accentText, and teal outlines use accentOutline. */
  accent: '#2AC1BC',
  onAccent: '#042A29',
  accentText: '#07736F',
  accentOutline: '#149C97',
  accentBackground: '#E3F7F6',
  heroBackground: '#0A4B49',
  onHero: '#FFFFFF',
  onHeroSecondary: '#A9E6E3',
  warningBackground: '#FFF4E6',
  warningBorder: '#E8CFA9',
  warningText: '#7A4A16',
  danger: '#C2362B',
  onDanger: '#FFFFFF',
  favoriteIcon: '#C27C00',
  favoriteIconOnHero: '#FFC542',
  userPosition: '#2F7BEA',
  switchTrack: '#149C97',
  switchThumb: '#FFFFFF',
  /** The caret on iOS, and the opaque background of selected text on Android. */
  selection: '#149C97',
  ripple: '#14201F1F',
  scrim: '#0D141380',
  shadow: '#14201F29',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  background: '#0D1413',
  surfaceVariant: '#151F1E',
  surface: '#1A2524',
  surfaceBorder: '#364645',
  divider: '#233030',
  outline: '#6B7F7D',
  text: '#EAF2F1',
  textSecondary: '#9DB0AE',
  accent: '#35C9C3',
  onAccent: '#042A29',
  accentText: '#62DAD4',
  accentOutline: '#35C9C3',
  accentBackground: '#12302F',
  heroBackground: '#0F3D3B',
  onHero: '#F2FBFA',
  onHeroSecondary: '#9FDAD7',
  warningBackground: '#2B2113',
  warningBorder: '#5C4726',
  warningText: '#F2C88C',
  danger: '#FF9188',
  onDanger: '#3A0906',
  favoriteIcon: '#FFC542',
  favoriteIconOnHero: '#FFC542',
  userPosition: '#4C91F7',
  switchTrack: '#17A39E',
  switchThumb: '#FFFFFF',
  selection: '#127975',
  ripple: '#EAF2F129',
  scrim: '#000000A3',
  shadow: '#00000066',
};

export const COLORS: Record<ColorScheme, Colors> = {light: lightColors, dark: darkColors};
