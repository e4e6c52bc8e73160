import {MINUTES_PER_HOUR} from '../../time/timeUnits';
import type {DayPeriod, TimeRelation} from '../AssistantQuery';
import {MERIDIEM_WORDS} from '../vocabulary/contextWords';
import {findNext, findPrevious, isText, isType, type Phrase} from './Phrase';

const HOURS_PER_DAY = 24;
const HALF_HOUR_MINUTES = 30;
/** Service times are multiples of five minutes, which tells 1930 from a year such as 2027. */
const MINUTE_STEP = 5;

/** A clock time as written, before the choice between AM and PM. */
export interface ClockTime {
  hour: number;
  minute: number;
  is24Hour: boolean;
  /** The period that directly follows, as in "7 pm" or "alas-siyete ng gabi". */
  period: DayPeriod | undefined;
  relation: TimeRelation;
  phrase: Phrase;
}

/** Returns the phrase that introduces the number at index: "bago" in "bago alas 7". */
function findIntroducer(phrases: readonly Phrase[], index: number): Phrase | undefined {
  return findPrevious(phrases, index, 'clockPrefix', 'halfPast', 'of');
}

function findPeriod(phrases: readonly Phrase[], index: number): DayPeriod | undefined {
  return findNext(phrases, index, 'halfPast', 'clockSuffix', 'of', 'in', 'filler')?.period;
}

function getRelation(phrases: readonly Phrase[], index: number): TimeRelation {
  const introducer = findIntroducer(phrases, index);
  const next = findNext(phrases, index, 'constraint', 'of');
  if (isType(introducer, 'near', 'from')) {
    return isType(introducer, 'near') ? 'around' : 'from';
  }
  if (next?.relation === 'from' || next?.relation === 'until') {
    return next.relation;
  }
  return introducer?.relation ?? (next?.text === 'ish' ? 'around' : 'at');
}

/** Tests for "alas 7", "7 o'clock" and "7 pm". */
function hasClockMarker(phrases: readonly Phrase[], index: number): boolean {
  const next = findNext(phrases, index);
  return (
    isType(phrases[index - 1], 'clockPrefix', 'halfPast') ||
    isType(next, 'clockSuffix', 'halfPast') ||
    isText(next, MERIDIEM_WORDS)
  );
}

/** Tests for "after 7", "Sunday 7", "7 ng gabi" and "7 to 8". */
function isInTimePosition(phrases: readonly Phrase[], index: number): boolean {
  const introducer = findIntroducer(phrases, index);
  const isIntroduced =
    introducer?.day !== undefined ||
    introducer?.date !== undefined ||
    isType(introducer, 'relation', 'in', 'near', 'from', 'to', 'followUp', 'conjunction');
  const startsRange =
    isType(findNext(phrases, index), 'to', 'conjunction', 'relation', 'in') &&
    isType(phrases[index + 2], 'number', 'clockPrefix');
  return isIntroduced || startsRange || findPeriod(phrases, index) !== undefined;
}

/** Tests for "the next one", "5 km" and "3 nearest". */
function isCount(phrases: readonly Phrase[], index: number): boolean {
  return (
    phrases[index]?.text === 'one' || isType(findNext(phrases, index), 'unit', 'child', 'nearest', 'locale', 'schedule')
  );
}

function readClockTime(phrases: readonly Phrase[], phrase: Phrase, digits: string): ClockTime[] {
  const index = phrases.indexOf(phrase);
  const hasMinutes = digits.length > 2;
  const isHalfPast = isType(findNext(phrases, index), 'halfPast') || isType(phrases[index - 1], 'halfPast');
  const hour = Number(hasMinutes ? digits.slice(0, -2) : digits);
  const minute = Number(hasMinutes ? digits.slice(-2) : 0) + (isHalfPast ? HALF_HOUR_MINUTES : 0);
  if (hour >= HOURS_PER_DAY || minute >= MINUTES_PER_HOUR) {
    return [];
  }

  const isPlausible = minute % MINUTE_STEP === 0 && !isCount(phrases, index);
  const isImplied = isPlausible && (hasMinutes || isInTimePosition(phrases, index));
  if (!isImplied && !hasClockMarker(phrases, index)) {
    return [];
  }
  const is24Hour = hour > 12 || digits.startsWith('0');
  return [{hour, minute, is24Hour, period: findPeriod(phrases, index), relation: getRelation(phrases, index), phrase}];
}

/** Returns the numbers of a question that are clock times. */
export function findClockTimes(phrases: readonly Phrase[]): ClockTime[] {
  return phrases.flatMap(phrase => (phrase.digits === undefined ? [] : readClockTime(phrases, phrase, phrase.digits)));
}
