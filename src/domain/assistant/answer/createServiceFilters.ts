import {hasConstraints, type ServiceFilter} from '../../schedule/serviceFilter';
import {getDayOfWeek, parseMinuteOfDay} from '../../time/localTime';
import {MINUTES_PER_DAY} from '../../time/timeUnits';
import type {DayPeriod, ServiceConstraints, TimeConstraint} from '../AssistantQuery';
import {LANGUAGE_LABELS} from '../vocabulary/constraintPhrases';

const LAST_MINUTE = MINUTES_PER_DAY - 1;
const AROUND_TOLERANCE_MIN = 30;

const PERIOD_TIMES: Record<DayPeriod, [first: string, last: string]> = {
  dawn: ['00:00', '07:00'],
  morning: ['00:00', '11:59'],
  noon: ['11:00', '13:00'],
  afternoon: ['12:00', '17:59'],
  evening: ['18:00', '23:59'],
};

export function getStartMinuteRange(time: TimeConstraint): {min: number; max: number} {
  if (time.kind === 'range') {
    return {min: time.min, max: time.max};
  }
  if (time.kind === 'period') {
    const [first, last] = PERIOD_TIMES[time.period];
    return {min: parseMinuteOfDay(first), max: parseMinuteOfDay(last)};
  }
  const {minuteOfDay, relation} = time;
  return {
    at: {min: minuteOfDay, max: minuteOfDay},
    around: {min: minuteOfDay - AROUND_TOLERANCE_MIN, max: minuteOfDay + AROUND_TOLERANCE_MIN},
    after: {min: minuteOfDay + 1, max: LAST_MINUTE},
    from: {min: minuteOfDay, max: LAST_MINUTE},
    before: {min: 0, max: minuteOfDay - 1},
    until: {min: 0, max: minuteOfDay},
  }[relation];
}

/** A ServiceFilter holds one relative day, so "today or tomorrow" gives two filters. A service may match any. */
export function createServiceFilters({languages, audience, day, time}: ServiceConstraints): ServiceFilter[] {
  const filter: ServiceFilter = {
    languages: languages?.flatMap(language => LANGUAGE_LABELS.get(language) ?? language),
    audience,
    startMinuteRange: time && getStartMinuteRange(time),
  };
  switch (day?.kind) {
    case undefined:
      return [filter];
    case 'weekly':
      return [{...filter, daysOfWeek: day.daysOfWeek}];
    case 'relative':
      return day.dayOffsets.map(dayOffset => ({...filter, dayOffset}));
    case 'date':
      // The weekday excludes a locale that is on another date, where dayOffset would mean another day.
      return [{...filter, dayOffset: day.dayOffset, daysOfWeek: [getDayOfWeek(day.epochDay)]}];
  }
}

export function isConstrained(constraints: ServiceConstraints): boolean {
  return createServiceFilters(constraints).some(hasConstraints);
}
