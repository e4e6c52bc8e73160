import {DATE_PLACEHOLDER} from './datePhrases';

export type RewriteRule = readonly [pattern: RegExp, replacement: string];

export function applyRewrites(text: string, rules: readonly RewriteRule[]): string {
  return rules.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
}

/** Applied to a question before it is split into words. */
export const QUESTION_REWRITES: readonly RewriteRule[] = [
  // A store name that would read as a range of hours.
  [/\b7[- /]?(11|eleven)\b(?! ?[ap]m)/gi, 'store'],
  // Each part of a clock time becomes one word: "7:30p.m." is "730 pm".
  [/\b(\d{1,2})[:.h](\d\d)(?!\d)/g, '$1$2'],
  [/(\d) ?([ap])(\.? ?m\b\.?|\b(?! [a-z]))/gi, '$1 $2m '],
  [/(\d)(nn|ish|h|hrs|km|mi|o'?clock)\b/gi, '$1 $2'],
  [/(\d|[ap]m) *[-–] *(\d)/gi, '$1 to $2'],
  [/\balas?(\d|una|dos|tres|ku?watro|singko|sais|si?yete|otso|nu?webe|di?yes|onse)/gi, 'alas $1'],
  [/\b([ap])\.m\b\.?/gi, '$1m'],
  [/@/g, ' at '],
  [/\b(h[ae]){3,}h?\b/gi, 'haha'],
  // The verb without its subject would read as the morning.
  [/(^|\b(?:and|but|so) )am (?!service|ws|samba|worship)/gi, '$1i am '],
  // A contraction that would read as Wednesday.
  [/\bwe['’]d\b/gi, 'we would'],
  // A greeting without its first word.
  [/^(morning|afternoon|evening)( po)?[!,.] /i, 'good $1, '],
  // A date that is counted from another.
  [/\b(in|after) (\d+|a|a few|one|two|three|four|five|six) (day|week|month)s?\b/gi, DATE_PLACEHOLDER],
  [/\b(\d+|a|one|two|three|four|five|six) (day|week|month)s? from( now| today)?\b/gi, DATE_PLACEHOLDER],
  // "linggo" is Sunday, not a week, when it is capitalized or has a part of the day.
  [/\b(?:su)?sunod na (Linggo|linggo(?= ng (?:umaga|tanghali|hapon|gabi)))/g, '$1'],
];

/** Reduces a word to its consonant sounds: "schedule" and "skedual" both become "skdl". */
export const PHONETIC_REWRITES: readonly RewriteRule[] = [
  [/^s(ch|c|h)/, 'sk'],
  [/d?j/g, 'd'],
  [/ch|ts/g, 'x'],
  [/c(?=[eiy])|z/g, 's'],
  [/[cq]/g, 'k'],
  [/v/g, 'b'],
  [/ph|f/g, 'p'],
  [/gh/g, ''],
  [/\B[aeiouh]/g, ''],
  [/(.)\1+/g, '$1'],
];

/** Filipino roots that take too many affixes to list, with the vocabulary word for all their forms. */
export const ROOT_PATTERNS: readonly [pattern: RegExp, word: string][] = [
  [/s(um)?[ai]mba(ng)?$/, 'samba'],
  [/s[ai]mbahan/, 'sambahan'],
  [/lapit$/, 'malapit'],
];

/** The plural or possessive s, the Filipino linker, and the prefix of "panghapon". */
export const AFFIX_PATTERNS = [/s$/, /ng$/, /g$/, /^pang|g$/g];
