import {z} from 'zod';

/** About 0.1 m. Rounding also removes the floating-point noise that spreadsheets append. */
const FRACTION_DIGIT_COUNT = 6;

/** Returns a schema for decimal degrees from -maxDegrees to maxDegrees, with a decimal point or a decimal comma. */
export function createCoordinateSchema(maxDegrees: number) {
  const errorMessage = `expected decimal degrees from -${maxDegrees} to ${maxDegrees}`;
  return z
    .string()
    .overwrite(text => text.replace(',', '.').replace(/^[−–]/, '-').replace(/°$/, ''))
    .regex(/^[+-]?\d*\.?\d+(e[+-]?\d+)?$/i, errorMessage)
    .transform(text => Number(Number(text).toFixed(FRACTION_DIGIT_COUNT)))
    .pipe(z.number(errorMessage).min(-maxDegrees, errorMessage).max(maxDegrees, errorMessage));
}
