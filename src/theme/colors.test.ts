import {COLORS} from './colors';

const SURFACES = ['background', 'surface', 'surfaceVariant', 'accentBackground'];

const createPairs = (foreground: string, backgrounds: string[]) =>
  backgrounds.map(background => [foreground, background]);

const TEXT_PAIRS = [
  ...createPairs('text', [...SURFACES, 'selection']),
  ...createPairs('textSecondary', SURFACES),
  ...createPairs('accentText', SURFACES),
  ...createPairs('danger', ['background', 'surface']),
  ['onAccent', 'accent'],
  ['onHero', 'heroBackground'],
  ['onHeroSecondary', 'heroBackground'],
  ['warningText', 'warningBackground'],
  ['onDanger', 'danger'],
];

const GRAPHIC_PAIRS = [
  ...createPairs('outline', SURFACES),
  ...createPairs('accentOutline', ['background', 'surface']),
  ...createPairs('favoriteIcon', ['background', 'surface']),
  ...createPairs('selection', ['surface', 'surfaceVariant']),
  ...createPairs('switchThumb', ['switchTrack', 'outline']),
  ['switchTrack', 'background'],
  ['favoriteIconOnHero', 'heroBackground'],
  ['accent', 'heroBackground'],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS))('%s colors', (_, colors) => {
  it.each(TEXT_PAIRS)('%s text on %s has a contrast of at least 4.5', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(GRAPHIC_PAIRS)('%s on %s has a contrast of at least 3', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
  });
});
