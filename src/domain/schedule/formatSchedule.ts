import type {Locale, ServiceSchedule} from '../dataset/datasetSchema';
import {formatClockTime} from '../time/formatTime';
import {parseMinuteOfDay} from '../time/localTime';
import {getWeekdayName, SCHEDULE_LABELS, type LanguageCode} from './scheduleLabels';
import type {WeeklyStart} from './weeklyOrder';

export const CONFIRM_TIMES_NOTICE = 'Times may change. Please confirm with the locale before attending.';

export function formatServiceTitle(locale: Locale): string {
  return `Worship service – ${locale.name}`;
}

export function formatStartTime({startTime}: WeeklyStart, uses24HourClock: boolean): string {
  return formatClockTime(parseMinuteOfDay(startTime), uses24HourClock);
}

/** Returns for example "Wednesday, 7:30 PM". */
export function formatWeeklyTime(schedule: WeeklyStart, uses24HourClock: boolean): string {
  return `${getWeekdayName(schedule.dayOfWeek)}, ${formatStartTime(schedule, uses24HourClock)}`;
}

/** Returns for example "Midweek" or "Weekend · Children". */
export function formatServiceType({type, audience}: ServiceSchedule): string {
  const {serviceTypes, children} = SCHEDULE_LABELS.en;
  return audience === 'children' ? `${serviceTypes[type]} · ${children}` : serviceTypes[type];
}

/** Returns why locale has no next service. */
export function formatMissingService(locale: Locale, languageCode: LanguageCode = 'en'): string {
  const {noSchedule, childrenOnly} = SCHEDULE_LABELS[languageCode];
  return locale.schedules.length === 0 ? noSchedule : childrenOnly;
}
