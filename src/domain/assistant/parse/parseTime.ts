import {MINUTES_PER_HOUR} from '../../time/timeUnits';
import type {DayPeriod, ServiceConstraints, TimeConstraint, TimeRelation} from '../AssistantQuery';
import {SUNDAY} from '../vocabulary/constraintPhrases';
import {findClockTimes, type ClockTime} from './findClockTimes';
import {getClause, hasType, NOUN_TYPES, type Phrase} from './Phrase';
import {selectRequestedPhrases} from './selectRequestedPhrases';

const HALF_DAY_MINUTES = 12 * MINUTES_PER_HOUR;
/** Without AM or PM, an hour below these is PM. Sunday services are mostly in the morning, others in the evening. */
const FIRST_AM_HOUR = {sunday: 5, otherDay: 9, upperBound: 7};

/** A weekday's 5:30 or 5:45 service is almost always the one at dawn. */
const DAWN_SERVICE_HOUR = 5;

function isPm({hour, minute, relation}: ClockTime, period: DayPeriod | undefined, {day}: ServiceConstraints): boolean {
  if (period === 'noon') {
    return hour % 12 < FIRST_AM_HOUR.otherDay;
  }
  if (period !== undefined) {
    return period === 'afternoon' || period === 'evening';
  }
  if (hour === DAWN_SERVICE_HOUR && minute > 0 && relation === 'at' && day?.kind === 'weekly') {
    return false;
  }
  if (day?.kind === 'weekly' && day.daysOfWeek.every(dayOfWeek => dayOfWeek === SUNDAY)) {
    return hour % 12 < FIRST_AM_HOUR.sunday;
  }
  const isUpperBound = relation === 'before' || relation === 'until';
  return hour % 12 < (isUpperBound ? FIRST_AM_HOUR.upperBound : FIRST_AM_HOUR.otherDay);
}

/** statedPeriod is the part of the day that the question names anywhere. */
function getMinuteOfDay(time: ClockTime, statedPeriod: DayPeriod | undefined, context: ServiceConstraints): number {
  const minuteOfDay = time.hour * MINUTES_PER_HOUR + time.minute;
  if (time.is24Hour && (time.hour > 12 || time.period === undefined)) {
    return minuteOfDay;
  }
  const previousPeriod = context.time?.kind === 'period' ? context.time.period : undefined;
  const period = time.period ?? statedPeriod ?? previousPeriod;
  return (minuteOfDay % HALF_DAY_MINUTES) + (isPm(time, period, context) ? HALF_DAY_MINUTES : 0);
}

/** In "I get off work at 6, is there a service?", 6 is a bound and not the time of the service. */
function getRequestedRelation(phrases: readonly Phrase[], {relation, phrase}: ClockTime): TimeRelation {
  const clause = getClause(phrases, phrase);
  const isAboutOtherEvent = hasType(clause, 'common', 'otherSubject') && !hasType(clause, ...NOUN_TYPES);
  if (!isAboutOtherEvent || !['at', 'until', 'around'].includes(relation)) {
    return relation;
  }
  return phrases.some(other => other.relation === 'before') ? 'before' : 'after';
}

/** Returns the time that phrases ask for. context holds the day, and the previous time of a follow-up. */
export function parseTime(phrases: readonly Phrase[], context: ServiceConstraints): TimeConstraint | undefined {
  const allClockTimes = findClockTimes(phrases);
  const timePhrases = selectRequestedPhrases(
    phrases,
    phrase => phrase.period !== undefined || allClockTimes.some(time => time.phrase === phrase),
  );
  const period = timePhrases.find(phrase => phrase.period !== undefined)?.period;
  const [first, second] = allClockTimes.filter(({phrase}) => timePhrases.includes(phrase));
  if (!first) {
    // Without a number, "pm" covers both the afternoon and the evening.
    return timePhrases[0]?.text === 'pm'
      ? {kind: 'clock', relation: 'from', minuteOfDay: HALF_DAY_MINUTES}
      : period && {kind: 'period', period};
  }

  const firstMinute = getMinuteOfDay(first, period, context);
  if (!second) {
    return {kind: 'clock', relation: getRequestedRelation(phrases, first), minuteOfDay: firstMinute};
  }

  // In "10 to 2 pm", the range starts in the morning.
  const secondMinute = getMinuteOfDay(second, period, context);
  const startMinute = firstMinute > secondMinute && !first.period ? firstMinute % HALF_DAY_MINUTES : firstMinute;
  return {kind: 'range', min: Math.min(startMinute, secondMinute), max: Math.max(startMinute, secondMinute)};
}
