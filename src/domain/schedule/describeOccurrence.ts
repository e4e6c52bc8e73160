import {formatClockTime, formatEpochDay} from '../time/formatTime';
import {getDayOfWeek} from '../time/localTime';
import type {TimeContext} from '../time/TimeContext';
import {DAYS_PER_WEEK, MINUTES_PER_DAY, MINUTES_PER_HOUR, MS_PER_MINUTE} from '../time/timeUnits';
import {getLocalTime} from '../time/timezoneRules';
import {getShortWeekdayName, SCHEDULE_LABELS, type LanguageCode} from './scheduleLabels';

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

/** Returns the number of calendar days, in the instant's zone, from now to the instant. */
function countDaysAhead({startMs, timezone}: ZonedInstant, {nowMs, timezoneRules}: TimeContext): number {
  return (
    getLocalTime(startMs, timezone, timezoneRules).epochDay - getLocalTime(nowMs, timezone, timezoneRules).epochDay
  );
}

/** "Today" and "Tomorrow" are ambiguous unless the phone and timezone are on the same date. */
export function isOnDeviceDate(timezone: string, {nowMs, timezoneRules, deviceTimezone}: TimeContext): boolean {
  return (
    deviceTimezone !== undefined &&
    getLocalTime(nowMs, deviceTimezone, timezoneRules).epochDay ===
      getLocalTime(nowMs, timezone, timezoneRules).epochDay
  );
}

function formatDay(instant: ZonedInstant, context: TimeContext, languageCode: LanguageCode): string {
  const labels = SCHEDULE_LABELS[languageCode];
  const dayCount = countDaysAhead(instant, context);
  if (dayCount <= 1 && isOnDeviceDate(instant.timezone, context)) {
    return dayCount === 0 ? labels.today : labels.tomorrow;
  }

  const {epochDay} = getLocalTime(instant.startMs, instant.timezone, context.timezoneRules);
  const weekday = getShortWeekdayName(getDayOfWeek(epochDay), languageCode);
  return dayCount >= DAYS_PER_WEEK ? `${weekday}, ${formatEpochDay(epochDay, 'MMM d')}` : weekday;
}

function formatDeviceTime(instant: ZonedInstant, context: TimeContext, languageCode: LanguageCode): string | undefined {
  const {timezoneRules, deviceTimezone, uses24HourClock} = context;
  if (deviceTimezone === undefined) {
    return undefined;
  }

  const localeTime = getLocalTime(instant.startMs, instant.timezone, timezoneRules);
  const deviceTime = getLocalTime(instant.startMs, deviceTimezone, timezoneRules);
  const isSameDate = deviceTime.epochDay === localeTime.epochDay;
  if (isSameDate && deviceTime.minuteOfDay === localeTime.minuteOfDay) {
    return undefined;
  }

  const time = formatClockTime(deviceTime.minuteOfDay, uses24HourClock);
  const weekday = getShortWeekdayName(getDayOfWeek(deviceTime.epochDay), languageCode);
  return SCHEDULE_LABELS[languageCode].formatDeviceTime(isSameDate ? time : `${weekday} ${time}`);
}

function formatCountdown(instant: ZonedInstant, context: TimeContext, languageCode: LanguageCode): string {
  const labels = SCHEDULE_LABELS[languageCode];
  const minuteCount = Math.ceil((instant.startMs - context.nowMs) / MS_PER_MINUTE);
  if (minuteCount >= MINUTES_PER_DAY) {
    return labels.formatDayCountdown(Math.max(1, countDaysAhead(instant, context)));
  }
  return labels.formatHourCountdown(Math.floor(minuteCount / MINUTES_PER_HOUR), minuteCount % MINUTES_PER_HOUR);
}

/** Words an instant that is later than context.nowMs. */
export function describeOccurrence(
  instant: ZonedInstant,
  context: TimeContext,
  languageCode: LanguageCode = 'en',
): OccurrenceText {
  const {minuteOfDay} = getLocalTime(instant.startMs, instant.timezone, context.timezoneRules);
  return {
    day: formatDay(instant, context, languageCode),
    time: formatClockTime(minuteOfDay, context.uses24HourClock),
    deviceTime: formatDeviceTime(instant, context, languageCode),
    countdown: formatCountdown(instant, context, languageCode),
  };
}
