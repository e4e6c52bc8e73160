import moment from 'moment-timezone';
import {z} from 'zod';

/** The tz database lists every inhabited ISO 3166-1 country. Kosovo has only a user-assigned code. */
const COUNTRY_CODES = new Set([...moment.tz.countries(), 'XK']);

export const countrySchema = z
  .string()
  .toUpperCase()
  .refine(code => COUNTRY_CODES.has(code), 'expected an ISO 3166-1 alpha-2 code, such as PH, US or GB');
