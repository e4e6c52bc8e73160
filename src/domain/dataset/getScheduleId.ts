import type {ServiceSchedule} from './datasetSchema';

/** Returns an id that stays the same between datasets while the service keeps its day, time, language and audience. */
export function getScheduleId(localeId: string, schedule: ServiceSchedule): string {
  return `${localeId}/${schedule.dayOfWeek}/${schedule.startTime}/${schedule.language}/${schedule.audience}`;
}
