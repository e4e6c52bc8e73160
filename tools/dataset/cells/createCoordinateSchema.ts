import {z} from 'zod';
import {decimalSchema} from './decimalSchema';

/** About 0.1 m. Rounding also removes the floating-point noise that spreadsheets append. */
const FRACTION_DIGIT_COUNT = 6;

export function createCoordinateSchema(maxDegrees: number) {
  const errorMessage = `expected decimal degrees from -${maxDegrees} to ${maxDegrees}`;
  return decimalSchema
    .transform(degrees => Number(degrees.toFixed(FRACTION_DIGIT_COUNT)))
    .pipe(z.number(errorMessage).min(-maxDegrees, errorMessage).max(maxDegrees, errorMessage));
}
