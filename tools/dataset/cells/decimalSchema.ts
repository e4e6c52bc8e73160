import {z} from 'zod';

/** Converts a number with a decimal point or a decimal comma. No column needs a thousands separator. */
export const decimalSchema = z
  .string()
  .overwrite(text => text.replace(',', '.').replace(/^[−–]/, '-'))
  .regex(/^[+-]?\d*\.?\d+(e[+-]?\d+)?$/i, 'expected a decimal number with no unit')
  .transform(Number);
