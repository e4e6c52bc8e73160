import {COLORS, type Colors} from '../../src/theme/colors';
import type {ArtworkFile} from './ArtworkFile';
import {drawLogo, getLogoColors} from './drawLogo';
import {LOGO_METRICS, type Logo} from './readLogo';
import {renderSvg} from './renderSvg';

/** Lengths are in dp. */
interface PinLayout {
  canvasSize: number;
  logoSize: number;
  outlineWidth: number;
}

/** A marker's image is its touch target, so the canvas is larger than the logo. */
const PIN_LAYOUT: PinLayout = {canvasSize: 48, logoSize: 32, outlineWidth: 0.75};
const SELECTED_PIN_LAYOUT: PinLayout = {canvasSize: 52, logoSize: 50, outlineWidth: 2.5};
const USER_POSITION_SIZE = 36;

const SCALES = [
  {scale: 1, suffix: ''},
  {scale: 2, suffix: '@2x'},
  {scale: 3, suffix: '@3x'},
];

/** Draws the logo with the tip of its outline at the bottom center of the canvas. */
function drawPin(logo: Logo, colors: Colors, outlineColor: string, layout: PinLayout): string {
  const scale = layout.logoSize / LOGO_METRICS.size;
  const x = layout.canvasSize / 2 - LOGO_METRICS.centerX * scale;
  const y = layout.canvasSize - layout.outlineWidth - LOGO_METRICS.tipY * scale;

  return `
    <g transform="translate(${x} ${y}) scale(${scale})">
      <path d="${logo.pinPath}" stroke="${outlineColor}" stroke-width="${(2 * layout.outlineWidth) / scale}"/>
      ${drawLogo(logo, getLogoColors(colors))}
    </g>`;
}

function drawUserPosition(colors: Colors): string {
  const radius = USER_POSITION_SIZE / 2;

  return `
    <g transform="translate(${radius} ${radius})">
      <circle r="${radius}" fill="${colors.userPosition}" opacity="0.22"/>
      <circle r="9.5" fill="white"/>
      <circle r="6.5" fill="${colors.userPosition}"/>
    </g>`;
}

export function buildMapMarkers(logo: Logo): ArtworkFile[] {
  const markers = Object.entries(COLORS).flatMap(([colorScheme, colors]) => [
    {
      name: `pin-${colorScheme}`,
      size: PIN_LAYOUT.canvasSize,
      elements: drawPin(logo, colors, colors.accentOutline, PIN_LAYOUT),
    },
    {
      name: `pin-selected-${colorScheme}`,
      size: SELECTED_PIN_LAYOUT.canvasSize,
      elements: drawPin(logo, colors, colors.text, SELECTED_PIN_LAYOUT),
    },
    {name: `user-position-${colorScheme}`, size: USER_POSITION_SIZE, elements: drawUserPosition(colors)},
  ]);

  return markers.flatMap(({name, size, elements}) =>
    SCALES.map(({scale, suffix}) => ({
      path: `src/assets/map/${name}${suffix}.png`,
      content: renderSvg(elements, size, scale).asPng(),
    })),
  );
}
