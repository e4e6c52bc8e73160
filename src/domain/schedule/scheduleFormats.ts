import type {Locale, ServiceSchedule} from '../dataset/datasetSchema';
import {parseMinuteOfDay} from '../time/localTime';
import {formatClockTime} from '../time/timeFormats';
import {formatLanguages} from './formatLanguages';
import {getWeekdayName, SCHEDULE_LABELS, type LanguageCode} from './scheduleLabels';
import type {WeeklyStart} from './weeklyOrder';

const SERVICE_TYPE_LABELS = {midweek: 'Midweek', weekend: 'Weekend', special: 'Special'};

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

function appendAudience(text: string, {audience}: ServiceSchedule): string {
  return audience === 'children' ? `${text} · ${SCHEDULE_LABELS.en.children}` : text;
}

/** Returns for example "Midweek" or "Weekend · Children". */
export function formatServiceType(schedule: ServiceSchedule): string {
  return appendAudience(SERVICE_TYPE_LABELS[schedule.type], schedule);
}

/** Returns for example "English" or "Filipino · Children". */
export function formatLanguagesAndAudience(schedule: ServiceSchedule): string {
  return appendAudience(formatLanguages(schedule), schedule);
}

/** Returns why locale has no next service. */
export function formatMissingService(locale: Locale, languageCode: LanguageCode = 'en'): string {
  const {noSchedule, childrenOnly} = SCHEDULE_LABELS[languageCode];
  return locale.schedules.length === 0 ? noSchedule : childrenOnly;
}
