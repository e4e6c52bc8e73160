import type {Locale, ServiceSchedule} from '../dataset/datasetSchema';
import {getNextOccurrence, type Occurrence} from '../time/getNextOccurrence';
import {parseMinuteOfDay} from '../time/localTime';
import {getLocalTime, type TimezoneRules} from '../time/timezoneRules';
import {matchesFilter, type ServiceFilter} from './serviceFilter';

/** One dated instance of a weekly service. */
export interface ServiceOccurrence extends Occurrence {
  schedule: ServiceSchedule;
  timezone: string;
}

/** Returns the first occurrence of schedule that has not started at nowMs. */
export function getNextServiceOccurrence(
  schedule: ServiceSchedule,
  timezone: string,
  nowMs: number,
  rules: TimezoneRules,
): ServiceOccurrence {
  const weeklyTime = {dayOfWeek: schedule.dayOfWeek, minuteOfDay: parseMinuteOfDay(schedule.startTime), timezone};
  const {startMs, epochDay} = getNextOccurrence(weeklyTime, nowMs, rules);
  return {schedule, timezone, startMs, epochDay};
}

/** Returns a predicate that tests whether a schedule's next occurrence in timezone matches filter. */
export function createSchedulePredicate(filter: ServiceFilter, timezone: string, nowMs: number, rules: TimezoneRules) {
  const currentEpochDay = getLocalTime(nowMs, timezone, rules).epochDay;

  return (schedule: ServiceSchedule): boolean => {
    if (!matchesFilter(schedule, filter, currentEpochDay)) {
      return false;
    }
    // A service that already started today next occurs in a week, on the same day of the week.
    return (
      filter.dayOffset === undefined ||
      getNextServiceOccurrence(schedule, timezone, nowMs, rules).epochDay === currentEpochDay + filter.dayOffset
    );
  };
}

/** Returns the earliest service that matches filter and has not started, because doors close when a service begins. */
export function findNextService(
  {schedules, timezone}: Locale,
  nowMs: number,
  rules: TimezoneRules,
  filter: ServiceFilter = {},
): ServiceOccurrence | undefined {
  const occurrences = schedules
    .filter(createSchedulePredicate(filter, timezone, nowMs, rules))
    .map(schedule => getNextServiceOccurrence(schedule, timezone, nowMs, rules));
  return occurrences.sort((first, second) => first.startMs - second.startMs)[0];
}
