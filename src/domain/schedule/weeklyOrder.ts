import type {ServiceSchedule} from '../dataset/datasetSchema';
import {parseMinuteOfDay} from '../time/localTime';
import {DAYS_PER_WEEK, MINUTES_PER_DAY} from '../time/timeUnits';

/** Starting on Monday lists the midweek services first and keeps Saturday beside Sunday. */
const MONDAY = 1;

export const WEEKEND_DAYS = [6, 0];

export type WeeklyStart = Pick<ServiceSchedule, 'dayOfWeek' | 'startTime'>;

export interface ScheduleDay {
  dayOfWeek: number;
  schedules: ServiceSchedule[];
}

function getMinuteOfWeek({dayOfWeek, startTime}: WeeklyStart, firstDayOfWeek: number): number {
  const dayIndex = (dayOfWeek - firstDayOfWeek + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return dayIndex * MINUTES_PER_DAY + parseMinuteOfDay(startTime);
}

export function compareWeeklyStarts(first: WeeklyStart, second: WeeklyStart, firstDayOfWeek = MONDAY): number {
  return getMinuteOfWeek(first, firstDayOfWeek) - getMinuteOfWeek(second, firstDayOfWeek);
}

export function sortSchedules(schedules: readonly ServiceSchedule[], firstDayOfWeek = MONDAY): ServiceSchedule[] {
  return [...schedules].sort((first, second) => compareWeeklyStarts(first, second, firstDayOfWeek));
}

/** Returns the days that have a service, in calendar order from firstDayOfWeek. */
export function groupSchedulesByDay(schedules: readonly ServiceSchedule[], firstDayOfWeek = MONDAY): ScheduleDay[] {
  const sortedSchedules = sortSchedules(schedules, firstDayOfWeek);
  return [...new Set(sortedSchedules.map(({dayOfWeek}) => dayOfWeek))].map(dayOfWeek => ({
    dayOfWeek,
    schedules: sortedSchedules.filter(schedule => schedule.dayOfWeek === dayOfWeek),
  }));
}
