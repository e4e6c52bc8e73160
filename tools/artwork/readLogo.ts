import {XMLParser} from 'fast-xml-parser';
import {readFileSync} from 'node:fs';
import {z} from 'zod';

/** Measurements of logo.svg, in the units of its view box. */
export const LOGO_METRICS = {size: 48, centerX: 24, tipY: 46.6} as const;

const logoDocumentSchema = z.object({
  svg: z.object({
    viewBox: z.literal(`0 0 ${LOGO_METRICS.size} ${LOGO_METRICS.size}`),
    path: z.tuple([z.object({d: z.string()}), z.object({d: z.string(), 'stroke-width': z.coerce.number()})]),
    circle: z.object({cx: z.coerce.number(), cy: z.coerce.number(), r: z.coerce.number()}),
  }),
});

/** The logo's three shapes as SVG path data: a map pin, and the dial and hands of the clock inside it. */
export interface Logo {
  pinPath: string;
  dialPath: string;
  handsPath: string;
  handsStrokeWidth: number;
}

export function readLogo(svgPath: string): Logo {
  const parser = new XMLParser({ignoreAttributes: false, attributeNamePrefix: ''});
  const {path, circle} = logoDocumentSchema.parse(parser.parse(readFileSync(svgPath))).svg;
  const [pin, hands] = path;
  const {cx, cy, r} = circle;

  return {
    pinPath: pin.d,
    // Android vector drawables have no circle element.
    dialPath: `M${cx - r} ${cy}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`,
    handsPath: hands.d,
    handsStrokeWidth: hands['stroke-width'],
  };
}
