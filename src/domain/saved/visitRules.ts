import type {Locale} from '../dataset/datasetSchema';
import {formatIsoDate} from '../time/localTime';
import type {TimeContext} from '../time/TimeContext';
import {getLocalTime} from '../time/timezoneRules';
import {createLocaleReference, type Visit} from './savedRecords';

/** Dates as YYYY-MM-DD, which sort as text. */
export interface VisitDates {
  today: string;
  yesterday: string;
  /** The later of the phone's and the locale's current date. */
  latestAllowed: string;
}

export function getVisitDates(locale: Locale, {nowMs, timezoneRules, deviceTimezone}: TimeContext): VisitDates {
  const localeEpochDay = getLocalTime(nowMs, locale.timezone, timezoneRules).epochDay;
  const deviceEpochDay = getLocalTime(nowMs, deviceTimezone ?? locale.timezone, timezoneRules).epochDay;
  return {
    today: formatIsoDate(deviceEpochDay),
    yesterday: formatIsoDate(deviceEpochDay - 1),
    latestAllowed: formatIsoDate(Math.max(deviceEpochDay, localeEpochDay)),
  };
}

/** The id derives from the locale and the date, so a second visit on one date replaces the first. */
export function getVisitId(localeId: string, visitedOn: string): string {
  return `${localeId}/${visitedOn}`;
}

/** Returns undefined when visitedOn is in the future. */
export function createVisit(locale: Locale, visitedOn: string, note: string, context: TimeContext): Visit | undefined {
  if (visitedOn > getVisitDates(locale, context).latestAllowed) {
    return undefined;
  }
  return {
    ...createLocaleReference(locale),
    id: getVisitId(locale.id, visitedOn),
    visitedOn,
    note: note.trim(),
    createdAt: new Date(context.nowMs).toISOString(),
  };
}
