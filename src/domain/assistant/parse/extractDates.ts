import type {StatedDate} from '../AssistantQuery';
import {DATE_PATTERN} from '../vocabulary/datePattern';
import {DATE_PLACEHOLDER, MONTH_NAMES} from '../vocabulary/datePhrases';

const CENTURY_START_YEAR = 2000;

/** Reads year, month and day, or else month and day in either order. "2/3" has two readings, so it is unspecific. */
function readNumericDate(first: number, second: number, third: number | undefined): StatedDate {
  if (first >= CENTURY_START_YEAR && third !== undefined) {
    return {kind: 'day', year: first, month: second, dayOfMonth: third};
  }
  const month = Math.min(first, second);
  const dayOfMonth = Math.max(first, second);
  if (dayOfMonth <= MONTH_NAMES.length && dayOfMonth !== month) {
    return {kind: 'unspecific'};
  }
  return {kind: 'day', month, dayOfMonth, year: third && CENTURY_START_YEAR + (third % CENTURY_START_YEAR)};
}

function readDate(dateText: string): StatedDate {
  const [first = 0, second, third] = dateText.match(/\d+/g)?.map(Number) ?? [];
  const words = dateText.toLowerCase().split(/[^a-z]+/);
  const monthIndex = MONTH_NAMES.findIndex(names => names.some(name => words.includes(name)));
  if (monthIndex >= 0) {
    return {kind: 'day', month: monthIndex + 1, dayOfMonth: first, year: second};
  }
  return second === undefined ? {kind: 'day', dayOfMonth: first} : readNumericDate(first, second, third);
}

/** Returns the dates that question writes with digits, and its text with DATE_PLACEHOLDER for each. */
export function extractDates(question: string): {text: string; dates: StatedDate[]} {
  return {
    text: question.replace(DATE_PATTERN, DATE_PLACEHOLDER),
    dates: [...question.matchAll(DATE_PATTERN)].map(([dateText, furtherDay]) =>
      furtherDay === undefined ? readDate(dateText) : {kind: 'unspecific'},
    ),
  };
}
