import type {ScheduleIndex} from '../schedule/scheduleIndex';
import {UNSPECIFIED_LANGUAGE} from './datasetSchema';

/** Returns the languages of general services, ordered by service count, descending. */
export function listServiceLanguages(scheduleIndex: ScheduleIndex): string[] {
  const serviceCounts = new Map<string, number>();
  const generalGroups = scheduleIndex
    .flatMap(({groups}) => groups)
    .filter(({schedule}) => schedule.audience === 'general');

  for (const {schedule, localeIndexes} of generalGroups) {
    for (const language of [schedule.language, schedule.secondLanguage]) {
      if (language !== undefined && language !== UNSPECIFIED_LANGUAGE) {
        serviceCounts.set(language, (serviceCounts.get(language) ?? 0) + localeIndexes.length);
      }
    }
  }
  return [...serviceCounts].sort(([, first], [, second]) => second - first).map(([language]) => language);
}
