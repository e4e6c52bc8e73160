import {MINUTES_PER_HOUR} from '../../time/timeUnits';
import type {DayPeriod, TimeRelation} from '../AssistantQuery';
import {findNeighbor, isType, type Phrase} from './Phrase';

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

function getRelation(previous: Phrase | undefined, next: Phrase | undefined): TimeRelation {
  const trailingRelation = next?.relation === 'from' || next?.relation === 'until' ? next.relation : undefined;
  if (isType(previous, 'near', 'from')) {
    return isType(previous, 'near') ? 'around' : 'from';
  }
  return trailingRelation ?? previous?.relation ?? (next?.text === 'ish' ? 'around' : 'at');
}

function readClockTime(phrases: readonly Phrase[], phrase: Phrase, digits: string): ClockTime[] {
  const index = phrases.indexOf(phrase);
  const next = findNeighbor(phrases, index, 1);
  const hasMinutes = digits.length > 2;
  const hour = Number(hasMinutes ? digits.slice(0, -2) : digits);
  const minute =
    Number(hasMinutes ? digits.slice(-2) : 0) +
    (isType(next, 'halfPast') || isType(phrases[index - 1], 'halfPast') ? HALF_HOUR_MINUTES : 0);
  const previous = findNeighbor(phrases, index, -1, 'clockPrefix', 'halfPast', 'of');
  const period = findNeighbor(phrases, index, 1, 'halfPast', 'clockSuffix', 'of', 'in', 'filler')?.period;

  const isMarked =
    isType(phrases[index - 1], 'clockPrefix', 'halfPast') ||
    isType(next, 'clockSuffix', 'halfPast') ||
    /^[ap]m$/.test(next?.text ?? '');
  const startsRange =
    isType(next, 'to', 'conjunction', 'relation', 'in') && isType(phrases[index + 2], 'number', 'clockPrefix');
  const isImplied =
    hasMinutes ||
    period !== undefined ||
    startsRange ||
    previous?.day !== undefined ||
    isType(previous, 'relation', 'in', 'near', 'from', 'to', 'followUp', 'conjunction');
  const isCount =
    phrase.text === 'one' ||
    isType(next, 'unit', 'child', 'nearest', 'locale', 'schedule') ||
    minute % MINUTE_STEP !== 0;
  if (hour >= HOURS_PER_DAY || minute >= MINUTES_PER_HOUR || !(isMarked || (isImplied && !isCount))) {
    return [];
  }

  const relation = getRelation(previous, findNeighbor(phrases, index, 1, 'constraint', 'of'));
  return [{hour, minute, is24Hour: hour > 12 || digits.startsWith('0'), period, relation, phrase}];
}

/** Returns the numbers of a question that are clock times. */
export function findClockTimes(phrases: readonly Phrase[]): ClockTime[] {
  return phrases.flatMap(phrase => (phrase.digits === undefined ? [] : readClockTime(phrases, phrase, phrase.digits)));
}
