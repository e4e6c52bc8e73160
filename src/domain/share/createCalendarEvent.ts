import type {Locale} from '../dataset/datasetSchema';
import type {ServiceOccurrence} from '../schedule/findNextService';
import {formatLanguages} from '../schedule/formatLanguages';
import {CONFIRM_TIMES_NOTICE, formatServiceTitle, formatServiceType} from '../schedule/scheduleFormats';
import {MS_PER_MINUTE} from '../time/timeUnits';

export function createCalendarEvent(locale: Locale, {schedule, startMs}: ServiceOccurrence) {
  return {
    title: formatServiceTitle(locale),
    location: locale.address,
    notes: `${formatLanguages(schedule)} · ${formatServiceType(schedule)}\n${CONFIRM_TIMES_NOTICE}`,
    startMs,
    endMs: startMs + schedule.durationMin * MS_PER_MINUTE,
    timezone: locale.timezone,
  };
}
