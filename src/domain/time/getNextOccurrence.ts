import {countDaysUntil} from './localTime';
import {DAYS_PER_WEEK, MS_PER_DAY} from './timeUnits';
import {getTimestampMs, type TimezoneRules} from './timezoneRules';

export interface WeeklyTime {
  /** 0 is Sunday. */
  dayOfWeek: number;
  minuteOfDay: number;
  timezone: string;
}

export interface Occurrence {
  startMs: number;
  /** Calendar date in the WeeklyTime's timezone. */
  epochDay: number;
}

/** Returns the first occurrence of weeklyTime that is later than nowMs. */
export function getNextOccurrence(weeklyTime: WeeklyTime, nowMs: number, rules: TimezoneRules): Occurrence {
  const {dayOfWeek, minuteOfDay, timezone} = weeklyTime;
  const getOccurrenceOn = (epochDay: number) => ({
    startMs: getTimestampMs({epochDay, minuteOfDay}, timezone, rules),
    epochDay,
  });

  // No zone is a full day behind UTC, so every wall-clock time before this date has passed.
  const earliestEpochDay = Math.floor(nowMs / MS_PER_DAY) - 1;
  const occurrence = getOccurrenceOn(earliestEpochDay + countDaysUntil(earliestEpochDay, dayOfWeek));
  return occurrence.startMs > nowMs ? occurrence : getOccurrenceOn(occurrence.epochDay + DAYS_PER_WEEK);
}
