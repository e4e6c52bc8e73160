import {countDaysUntil} from './localTime';
import {DAYS_PER_WEEK} from './timeUnits';
import {getLocalTime, getTimestampMs, type TimezoneRules} from './timezoneRules';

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

  const currentEpochDay = getLocalTime(nowMs, timezone, rules).epochDay;
  const occurrence = getOccurrenceOn(currentEpochDay + countDaysUntil(currentEpochDay, dayOfWeek));
  return occurrence.startMs > nowMs ? occurrence : getOccurrenceOn(occurrence.epochDay + DAYS_PER_WEEK);
}
