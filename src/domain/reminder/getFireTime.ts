import {getNextServiceOccurrence} from '../schedule/findNextService';
import type {WeeklyTime} from '../time/getNextOccurrence';
import {getDayOfWeek, parseMinuteOfDay} from '../time/localTime';
import {MINUTES_PER_DAY, MS_PER_MINUTE} from '../time/timeUnits';
import type {TimezoneRules} from '../time/timezoneRules';
import type {ReminderTarget} from './reminderRules';

export interface FireTime extends WeeklyTime {
  firstFireMs: number;
}

/** Returns when a reminder fires on the locale's clock: leadMinutes before the service, which may be the day before. */
export function getFireTime(
  {locale, schedule}: ReminderTarget,
  leadMinutes: number,
  nowMs: number,
  rules: TimezoneRules,
): FireTime {
  const leadMs = leadMinutes * MS_PER_MINUTE;
  const service = getNextServiceOccurrence(schedule, locale.timezone, nowMs + leadMs, rules);
  const minuteOffset = parseMinuteOfDay(schedule.startTime) - leadMinutes;

  return {
    dayOfWeek: getDayOfWeek(minuteOffset < 0 ? service.epochDay - 1 : service.epochDay),
    minuteOfDay: (minuteOffset + MINUTES_PER_DAY) % MINUTES_PER_DAY,
    timezone: locale.timezone,
    firstFireMs: service.startMs - leadMs,
  };
}
