import type {Locale, ServiceSchedule} from '../dataset/datasetSchema';
import {formatLanguages} from '../schedule/formatLanguages';
import {CONFIRM_TIMES_NOTICE, formatMissingService, formatWeeklyTime} from '../schedule/formatSchedule';
import {sortSchedules} from '../schedule/weeklyOrder';
import {SCHEDULE_LABELS} from '../schedule/scheduleLabels';
import {joinDefined} from '../text/joinDefined';
import {formatTimezoneName} from '../time/formatTime';
import {getMapUrl} from './mapUrls';

function formatScheduleLine(schedule: ServiceSchedule, uses24HourClock: boolean): string {
  const audienceLabel = schedule.audience === 'children' && SCHEDULE_LABELS.en.children;
  return joinDefined([formatWeeklyTime(schedule, uses24HourClock), formatLanguages(schedule), audienceLabel], ' · ');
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
