import {z} from 'zod';

const PLACEHOLDER = /^(#(REF|VALUE|NAME|NUM|NULL|ERROR|DIV\/0)[!?]|#?N\/A|null|[-–—#?]+)$/i;
/** Control characters, the replacement character, and UTF-8 that was once decoded as Windows-1252 ("Ã±" for "ñ"). */
const CORRUPT_TEXT = /[\p{Cc}\ufffd]|[ÂÃ][\u00a1-\u00bf]|â€/u;

export const textSchema = z
  .string()
  .refine(text => !PLACEHOLDER.test(text), 'expected text, not a placeholder or a formula error')
  .refine(text => !CORRUPT_TEXT.test(text), 'contains corrupt characters; import and save the file as UTF-8');
