import type {Colors} from '../../src/theme/colors';
import {LOGO_METRICS, type Logo} from './readLogo';

export interface LogoColors {
  pin: string;
  dial: string;
  hands: string;
}

export function getLogoColors(colors: Colors): LogoColors {
  return {pin: colors.accent, dial: colors.onAccent, hands: colors.onHero};
}

/** Returns SVG elements in the logo's own coordinates. */
export function drawLogo(logo: Logo, colors: LogoColors): string {
  return `
    <path d="${logo.pinPath}" fill="${colors.pin}"/>
    <path d="${logo.dialPath}" fill="${colors.dial}"/>
    <path d="${logo.handsPath}" fill="none" stroke="${colors.hands}" stroke-width="${logo.handsStrokeWidth}"
      stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** Scales logoElements to logoSize and centers them on a square canvas. */
export function centerLogo(logoElements: string, logoSize: number, canvasSize: number): string {
  const offset = (canvasSize - logoSize) / 2;
  return `<g transform="translate(${offset} ${offset}) scale(${logoSize / LOGO_METRICS.size})">${logoElements}</g>`;
}
