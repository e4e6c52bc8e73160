import {formatLanguagesAndAudience, formatServiceTitle, formatWeeklyTime} from '../schedule/scheduleFormats';
import {formatTimezoneName} from '../time/timeFormats';
import type {ReminderTarget} from './reminderRules';

/** The body names the start time and no countdown, because Android may deliver a notification late. */
export function formatNotificationText({locale, schedule}: ReminderTarget, uses24HourClock: boolean) {
  const startTime = `${formatWeeklyTime(schedule, uses24HourClock)} (${formatTimezoneName(locale.timezone)})`;
  return {title: formatServiceTitle(locale), body: `Starts ${startTime} · ${formatLanguagesAndAudience(schedule)}`};
}
