import {DAYS_PER_WEEK, MINUTES_PER_HOUR, MS_PER_DAY} from './timeUnits';

/** 1970-01-01 was a Thursday. */
const EPOCH_DAY_OF_WEEK = 4;

/** A wall-clock date and time with no zone. */
export interface LocalTime {
  /** Calendar date, as days since 1970-01-01. */
  epochDay: number;
  minuteOfDay: number;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getDayOfWeek(epochDay: number): number {
  return (epochDay + EPOCH_DAY_OF_WEEK) % DAYS_PER_WEEK;
}

/** Returns the number of days, 0 to 6, from epochDay to the first date on or after it that falls on dayOfWeek. */
export function countDaysUntil(epochDay: number, dayOfWeek: number): number {
  return (dayOfWeek - getDayOfWeek(epochDay) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** Converts HH:mm to minutes since midnight. */
export function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3));
}

/** Converts YYYY-MM-DD to days since 1970-01-01. */
export function parseEpochDay(isoDate: string): number {
  return Date.parse(`${isoDate}T00:00:00Z`) / MS_PER_DAY;
}

/** Converts days since 1970-01-01 to YYYY-MM-DD. */
export function formatIsoDate(epochDay: number): string {
  return new Date(epochDay * MS_PER_DAY).toISOString().slice(0, 10);
}
