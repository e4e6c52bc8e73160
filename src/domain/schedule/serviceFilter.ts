import {DEFAULT_AUDIENCE, type Audience, type ServiceSchedule} from '../dataset/datasetSchema';
import {getDayOfWeek, parseMinuteOfDay} from '../time/localTime';

/** Constraints that a service must all meet. The empty filter matches every general service. */
export interface ServiceFilter {
  /** Matches when the first or the second language is one of these. */
  languages?: readonly string[];
  /** Defaults to general: children's services match only when requested. */
  audience?: Audience;
  daysOfWeek?: readonly number[];
  /** Days after the locale's current date: 0 is today and 1 is tomorrow. At most 7. */
  dayOffset?: number;
  /** Inclusive bounds on the start time, as minutes since midnight. */
  startMinuteRange?: {min: number; max: number};
}

export function hasConstraints(filter: ServiceFilter): boolean {
  return Object.values(filter).some(constraint => constraint !== undefined);
}

function matchesLanguages({language, secondLanguage}: ServiceSchedule, languages: readonly string[]): boolean {
  return languages.includes(language) || (secondLanguage !== undefined && languages.includes(secondLanguage));
}

function isWithinRange(value: number, range: {min: number; max: number}): boolean {
  return value >= range.min && value <= range.max;
}

/** Tests the weekly schedule alone. currentEpochDay is the locale's date, from which filter.dayOffset counts. */
export function matchesFilter(schedule: ServiceSchedule, filter: ServiceFilter, currentEpochDay: number): boolean {
  const {languages, audience = DEFAULT_AUDIENCE, daysOfWeek, dayOffset, startMinuteRange} = filter;
  return (
    schedule.audience === audience &&
    (dayOffset === undefined || schedule.dayOfWeek === getDayOfWeek(currentEpochDay + dayOffset)) &&
    (daysOfWeek === undefined || daysOfWeek.includes(schedule.dayOfWeek)) &&
    (languages === undefined || matchesLanguages(schedule, languages)) &&
    (startMinuteRange === undefined || isWithinRange(parseMinuteOfDay(schedule.startTime), startMinuteRange))
  );
}
