import {sortByNumber} from '../collection/sortByNumber';
import type {ServiceSchedule} from '../dataset/datasetSchema';
import {compareWeeklyStarts, type WeeklyStart} from '../schedule/weeklyOrder';

/** Returns the general service among candidates that starts closest to removedService. */
export function findReplacementSchedule(
  candidates: ServiceSchedule[],
  removedService: WeeklyStart,
): ServiceSchedule | undefined {
  const generalSchedules = candidates.filter(({audience}) => audience === 'general');
  return sortByNumber(generalSchedules, schedule => Math.abs(compareWeeklyStarts(schedule, removedService)))[0];
}
