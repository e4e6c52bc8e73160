import {getDayOfWeek, type LocalTime} from '../time/localTime';
import type {TimeContext} from '../time/TimeContext';
import {formatClockTime} from '../time/timeFormats';
import {DAYS_PER_WEEK, MINUTES_PER_DAY, MINUTES_PER_HOUR, MS_PER_MINUTE} from '../time/timeUnits';
import {getLocalTime} from '../time/timezoneRules';
import {
  formatMonthAndDay,
  getShortWeekdayName,
  SCHEDULE_LABELS,
  type LanguageCode,
  type ScheduleLabels,
} from './scheduleLabels';

/** An instant and the zone whose clocks it is quoted in. */
export interface ZonedInstant {
  startMs: number;
  timezone: string;
}

export interface OccurrenceText {
  /** "Today", "Tomorrow", "Sun" or, a full week ahead, "Sun, Jan 17". */
  day: string;
  /** In the locale's zone, for example "3:00 PM". */
  time: string;
  /** For example "(Sat 10:00 PM your time)". Undefined when the phone's clock shows the same time. */
  deviceTime: string | undefined;
  /** For example "in 2 h 15 min". */
  countdown: string;
}

/** "Today" and "Tomorrow" are ambiguous unless the phone and timezone are on the same date. */
export function isOnDeviceDate(timezone: string, {nowMs, timezoneRules, deviceTimezone}: TimeContext): boolean {
  const getCurrentEpochDay = (zone: string) => getLocalTime(nowMs, zone, timezoneRules).epochDay;
  return deviceTimezone !== undefined && getCurrentEpochDay(deviceTimezone) === getCurrentEpochDay(timezone);
}

function formatWeekday(epochDay: number, daysAhead: number, languageCode: LanguageCode): string {
  const weekday = getShortWeekdayName(getDayOfWeek(epochDay), languageCode);
  return daysAhead >= DAYS_PER_WEEK ? `${weekday}, ${formatMonthAndDay(epochDay, languageCode)}` : weekday;
}

function formatDeviceTime(startMs: number, localeTime: LocalTime, context: TimeContext, languageCode: LanguageCode) {
  const {timezoneRules, deviceTimezone, uses24HourClock} = context;
  if (deviceTimezone === undefined) {
    return undefined;
  }

  const deviceTime = getLocalTime(startMs, deviceTimezone, timezoneRules);
  const isSameDate = deviceTime.epochDay === localeTime.epochDay;
  if (isSameDate && deviceTime.minuteOfDay === localeTime.minuteOfDay) {
    return undefined;
  }

  const time = formatClockTime(deviceTime.minuteOfDay, uses24HourClock);
  const weekday = getShortWeekdayName(getDayOfWeek(deviceTime.epochDay), languageCode);
  return SCHEDULE_LABELS[languageCode].formatDeviceTime(isSameDate ? time : `${weekday} ${time}`);
}

function formatCountdown(remainingMs: number, daysAhead: number, labels: ScheduleLabels): string {
  if (daysAhead > 1) {
    return labels.formatDayCountdown(daysAhead);
  }
  const minuteCount = Math.ceil(remainingMs / MS_PER_MINUTE);
  const hourCount = Math.floor(minuteCount / MINUTES_PER_HOUR);
  return labels.formatHourCountdown(hourCount, minuteCount < MINUTES_PER_DAY ? minuteCount % MINUTES_PER_HOUR : 0);
}

/** Formats an instant that is later than context.nowMs. */
export function describeOccurrence(
  {startMs, timezone}: ZonedInstant,
  context: TimeContext,
  languageCode: LanguageCode = 'en',
): OccurrenceText {
  const {nowMs, timezoneRules, uses24HourClock} = context;
  const labels = SCHEDULE_LABELS[languageCode];
  const localeTime = getLocalTime(startMs, timezone, timezoneRules);
  const daysAhead = localeTime.epochDay - getLocalTime(nowMs, timezone, timezoneRules).epochDay;
  const relativeDay = [labels.today, labels.tomorrow][daysAhead];
  const usesRelativeDay = relativeDay !== undefined && isOnDeviceDate(timezone, context);

  return {
    day: usesRelativeDay ? relativeDay : formatWeekday(localeTime.epochDay, daysAhead, languageCode),
    time: formatClockTime(localeTime.minuteOfDay, uses24HourClock),
    deviceTime: formatDeviceTime(startMs, localeTime, context, languageCode),
    countdown: formatCountdown(startMs - nowMs, daysAhead, labels),
  };
}
