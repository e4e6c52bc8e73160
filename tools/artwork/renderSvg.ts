import {Resvg, type RenderedImage} from '@resvg/resvg-js';

/** Rasterizes SVG elements drawn on a square of canvasSize units, at scale pixels per unit. */
export function renderSvg(elements: string, canvasSize: number, scale: number): RenderedImage {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${canvasSize}" height="${canvasSize}">${elements}</svg>`;
  return new Resvg(svg, {fitTo: {mode: 'zoom', value: scale}, font: {loadSystemFonts: false}}).render();
}
