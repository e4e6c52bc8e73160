import {COLORS, type ColorName} from '../../src/theme/colors';
import type {ArtworkFile} from './ArtworkFile';
import {centerLogo, drawLogo, getLogoColors, type LogoColors} from './drawLogo';
import {encodeOpaquePng} from './encodeOpaquePng';
import type {Logo} from './readLogo';
import {renderSvg} from './renderSvg';

const CATALOG_PATH = 'ios/Dalo/Images.xcassets';
const ICON_SIZE_PX = 1024;
const ICON_LOGO_SIZE_PX = 740;
const LAUNCH_LOGO_SIZE_PT = 128;
const LAUNCH_LOGO_SCALES = [2, 3];

/** The system maps the luminance of a tinted icon to the user's tint color. */
const GRAYSCALE_LOGO_COLORS: LogoColors = {pin: 'white', dial: 'black', hands: 'white'};

const APPEARANCES = {
  light: undefined,
  dark: [{appearance: 'luminosity', value: 'dark'}],
  tinted: [{appearance: 'luminosity', value: 'tinted'}],
};

const COLOR_SCHEMES = ['light', 'dark'] as const;

interface ImageVariant {
  /** The variant's entry in Contents.json. */
  entry: {filename: string} & Record<string, unknown>;
  content: Buffer;
}

function buildContentsFile(setName: string, contents: object): ArtworkFile {
  const json = JSON.stringify({...contents, info: {author: 'xcode', version: 1}}, null, 2);
  return {path: `${CATALOG_PATH}/${setName}/Contents.json`, content: `${json}\n`};
}

function buildImageSet(setName: string, variants: ImageVariant[]): ArtworkFile[] {
  return [
    buildContentsFile(setName, {images: variants.map(({entry}) => ({idiom: 'universal', ...entry}))}),
    ...variants.map(({entry, content}) => ({path: `${CATALOG_PATH}/${setName}/${entry.filename}`, content})),
  ];
}

function buildAppIcon(logo: Logo): ArtworkFile[] {
  const renderIcon = (backgroundColor: string, logoColors: LogoColors) => {
    const logoElements = centerLogo(drawLogo(logo, logoColors), ICON_LOGO_SIZE_PX, ICON_SIZE_PX);
    return renderSvg(`<rect width="100%" height="100%" fill="${backgroundColor}"/>${logoElements}`, ICON_SIZE_PX, 1);
  };
  const createVariant = (name: keyof typeof APPEARANCES, content: Buffer): ImageVariant => ({
    entry: {filename: `${name}.png`, appearances: APPEARANCES[name], platform: 'ios', size: '1024x1024'},
    content,
  });

  return buildImageSet('AppIcon.appiconset', [
    createVariant('light', encodeOpaquePng(renderIcon(COLORS.light.heroBackground, getLogoColors(COLORS.light)))),
    // The system draws its own background behind the dark variant.
    createVariant('dark', renderIcon('none', getLogoColors(COLORS.dark)).asPng()),
    createVariant('tinted', encodeOpaquePng(renderIcon('black', GRAYSCALE_LOGO_COLORS))),
  ]);
}

function buildLaunchLogo(logo: Logo): ArtworkFile[] {
  const variants = COLOR_SCHEMES.flatMap(colorScheme => {
    const logoElements = drawLogo(logo, getLogoColors(COLORS[colorScheme]));
    const elements = centerLogo(logoElements, LAUNCH_LOGO_SIZE_PT, LAUNCH_LOGO_SIZE_PT);

    return LAUNCH_LOGO_SCALES.map(scale => ({
      entry: {filename: `${colorScheme}@${scale}x.png`, appearances: APPEARANCES[colorScheme], scale: `${scale}x`},
      content: renderSvg(elements, LAUNCH_LOGO_SIZE_PT, scale).asPng(),
    }));
  });

  return buildImageSet('LaunchLogo.imageset', variants);
}

function buildColorSet(name: string, colorName: ColorName): ArtworkFile {
  const colors = COLOR_SCHEMES.map(colorScheme => {
    const hex = COLORS[colorScheme][colorName];
    const [red, green, blue] = [1, 3, 5].map(offset => `0x${hex.slice(offset, offset + 2)}`);
    const color = {'color-space': 'srgb', components: {red, green, blue, alpha: '1.000'}};
    return {idiom: 'universal', appearances: APPEARANCES[colorScheme], color};
  });

  return buildContentsFile(`${name}.colorset`, {colors});
}

export function buildIosArtwork(logo: Logo): ArtworkFile[] {
  return [
    ...buildAppIcon(logo),
    ...buildLaunchLogo(logo),
    buildColorSet('AccentColor', 'accentText'),
    buildColorSet('AppBackground', 'background'),
  ];
}
