import {UTCDate} from '@date-fns/utc';
import {format} from 'date-fns/format';
import {parse} from 'date-fns/parse';
import {z} from 'zod';

/** Excludes mistyped years and the 1899, 1900 and 1970 dates that stand for an empty value. */
const MIN_YEAR = 2000;
/** Resolves a two-digit year to 2000 through 2099. */
const REFERENCE_DATE = new UTCDate(2050, 0, 1);
const TIME_SUFFIX = /(T|,? )\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([AP]M|Z|UTC|[+-]\d\d(:?\d\d)?)?$/i;

const UNAMBIGUOUS_PATTERNS = [
  'yyyy M d',
  'd MMMM yyyy',
  'MMMM d yyyy',
  'd MMMM yy',
  'EEEE MMMM d yyyy',
  'EEEE d MMMM yyyy',
];
const DAY_FIRST_PATTERNS = ['d M yyyy', 'd M yy'];
const MONTH_FIRST_PATTERNS = ['M d yyyy', 'M d yy'];

function parseDate(text: string, patterns: readonly string[]): string | undefined {
  const dateText = text
    .replace(TIME_SUFFIX, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
    .replace(/[-/., ]+/g, ' ');

  for (const pattern of patterns) {
    const date = parse(dateText, pattern, REFERENCE_DATE);
    if (date.getFullYear() >= MIN_YEAR) {
      return format(date, 'yyyy-MM-dd');
    }
  }
  return undefined;
}

/**
 * Returns a schema that converts a date to YYYY-MM-DD. columnValues holds every date in the file:
 * 01/02/2027 is accepted only when other dates, such as 30/12/2026, all establish the same order of day and month.
 */
export function createDateSchema(columnValues: readonly string[]) {
  const distinctValues = [...new Set(columnValues)];
  const hasDateOnlyIn = (patterns: readonly string[], otherPatterns: readonly string[]) =>
    distinctValues.some(value => parseDate(value, patterns) && !parseDate(value, otherPatterns));
  const hasDayFirstDate = hasDateOnlyIn(DAY_FIRST_PATTERNS, MONTH_FIRST_PATTERNS);
  const hasMonthFirstDate = hasDateOnlyIn(MONTH_FIRST_PATTERNS, DAY_FIRST_PATTERNS);

  return z.string().transform((text, context) => {
    const dayFirstDate = parseDate(text, [...UNAMBIGUOUS_PATTERNS, ...DAY_FIRST_PATTERNS]);
    const monthFirstDate = parseDate(text, [...UNAMBIGUOUS_PATTERNS, ...MONTH_FIRST_PATTERNS]);
    const date = hasDayFirstDate ? (dayFirstDate ?? monthFirstDate) : (monthFirstDate ?? dayFirstDate);
    if (!date) {
      context.addIssue(`expected a date in ${MIN_YEAR} or later, such as 2026-12-30`);
      return z.NEVER;
    }
    if (dayFirstDate && monthFirstDate && dayFirstDate !== monthFirstDate && hasDayFirstDate === hasMonthFirstDate) {
      context.addIssue(`ambiguous date; write ${monthFirstDate} or ${dayFirstDate}`);
      return z.NEVER;
    }
    return date;
  });
}
