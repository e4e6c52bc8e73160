import type {Locale, ServiceSchedule} from '../dataset/datasetSchema';
import {
  CONFIRM_TIMES_NOTICE,
  formatLanguagesAndAudience,
  formatMissingService,
  formatWeeklyTime,
} from '../schedule/scheduleFormats';
import {sortSchedules} from '../schedule/weeklyOrder';
import {formatTimezoneName} from '../time/timeFormats';
import {getMapUrl} from './mapUrls';

function formatScheduleLine(schedule: ServiceSchedule, uses24HourClock: boolean): string {
  return `${formatWeeklyTime(schedule, uses24HourClock)} · ${formatLanguagesAndAudience(schedule)}`;
}

function formatWeeklySchedule(locale: Locale, uses24HourClock: boolean): string {
  if (locale.schedules.length === 0) {
    return formatMissingService(locale);
  }
  const lines = sortSchedules(locale.schedules).map(schedule => formatScheduleLine(schedule, uses24HourClock));
  return [`Worship services (${formatTimezoneName(locale.timezone)})`, ...lines].join('\n');
}

export function formatShareText(locale: Locale, uses24HourClock: boolean): string {
  return [
    `Iglesia Ni Cristo – ${locale.name}\n${locale.address}`,
    formatWeeklySchedule(locale, uses24HourClock),
    `Map: ${getMapUrl(locale)}`,
    CONFIRM_TIMES_NOTICE,
  ].join('\n\n');
}
