import {UTCDateMini} from '@date-fns/utc/date/mini';
import {format} from 'date-fns/format';
import {parseEpochDay} from './localTime';
import {MINUTES_PER_HOUR, MS_PER_DAY} from './timeUnits';

export interface ClockText {
  /** For example "7:30" or "19:30". */
  digits: string;
  /** Undefined on a 24-hour clock. */
  period: 'AM' | 'PM' | undefined;
}

const padTwoDigits = (value: number) => String(value).padStart(2, '0');

export function formatClockParts(minuteOfDay: number, uses24HourClock: boolean): ClockText {
  const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
  const minuteText = padTwoDigits(minuteOfDay % MINUTES_PER_HOUR);
  if (uses24HourClock) {
    return {digits: `${padTwoDigits(hour)}:${minuteText}`, period: undefined};
  }
  return {digits: `${hour % 12 || 12}:${minuteText}`, period: hour < 12 ? 'AM' : 'PM'};
}

/** Returns for example "7:30 PM" or "19:30". */
export function formatClockTime(minuteOfDay: number, uses24HourClock: boolean): string {
  const {digits, period} = formatClockParts(minuteOfDay, uses24HourClock);
  return period ? `${digits} ${period}` : digits;
}

/** Formats a calendar date with a date-fns pattern. The default gives "Dec 30, 2026". */
export function formatEpochDay(epochDay: number, pattern = 'MMM d, yyyy'): string {
  return format(new UTCDateMini(epochDay * MS_PER_DAY), pattern);
}

/** Formats a YYYY-MM-DD date as formatEpochDay does. */
export function formatCalendarDate(isoDate: string, pattern?: string): string {
  return formatEpochDay(parseEpochDay(isoDate), pattern);
}

/** Returns the city in an IANA zone name: "Los Angeles" for America/Los_Angeles. */
export function getTimezoneCity(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Returns for example "Manila time". */
export function formatTimezoneName(timezone: string): string {
  return `${getTimezoneCity(timezone)} time`;
}
