import {findPlaceById} from '../../search/buildSearchIndex';
import {formatIsoDate, getDayOfWeek} from '../../time/localTime';
import {DAYS_PER_WEEK} from '../../time/timeUnits';
import {getLocalTime} from '../../time/timezoneRules';
import type {AssistantContext} from '../AssistantContext';
import type {AssistantQuery, CalendarDay, DayConstraint, QueryLocation} from '../AssistantQuery';
import {SUNDAY} from '../vocabulary/constraintPhrases';

function getTimezone(location: QueryLocation, {directory, timeContext}: AssistantContext): string | undefined {
  if (location.kind === 'locales') {
    const timezones = location.localeIds.map(localeId => directory.findLocaleById(localeId)?.timezone);
    return timezones.find(timezone => timezone === timeContext.deviceTimezone) ?? timezones[0];
  }
  if (location.kind === 'place') {
    const localeIndex = findPlaceById(directory.getSearchIndex(), location.placeId)?.localeIndexes[0];
    return localeIndex === undefined ? undefined : directory.getLocale(localeIndex).timezone;
  }
  return timeContext.deviceTimezone;
}

function isOnEpochDay(date: CalendarDay, epochDay: number): boolean {
  const [year, month, dayOfMonth] = formatIsoDate(epochDay).split('-').map(Number);
  return date.dayOfMonth === dayOfMonth && (date.month ?? month) === month && (date.year ?? year) === year;
}

/** People disagree about the week that a Sunday belongs to, so Sunday never counts. */
function occursNextInNextWeek(dayOfWeek: number, currentEpochDay: number): boolean {
  return dayOfWeek !== SUNDAY && dayOfWeek < getDayOfWeek(currentEpochDay);
}

/**
 * Returns the day that query.date means, on the calendar of query.location.
 * Returns undefined when the date is unspecific, is outside the coming week or contradicts the weekday beside it.
 */
export function resolveDate(
  {date, day, location}: AssistantQuery,
  context: AssistantContext,
): DayConstraint | undefined {
  const timezone = getTimezone(location, context);
  if (!date || date.kind === 'unspecific' || timezone === undefined) {
    return undefined;
  }

  const {nowMs, timezoneRules} = context.timeContext;
  const currentEpochDay = getLocalTime(nowMs, timezone, timezoneRules).epochDay;
  const statedDays = day?.kind === 'weekly' ? day.daysOfWeek : undefined;
  if (date.kind === 'nextWeek') {
    return statedDays?.every(dayOfWeek => occursNextInNextWeek(dayOfWeek, currentEpochDay)) ? day : undefined;
  }

  const epochDay = Array.from({length: DAYS_PER_WEEK}, (_, dayOffset) => currentEpochDay + dayOffset)
    .filter(candidate => statedDays?.includes(getDayOfWeek(candidate)) ?? true)
    .find(candidate => isOnEpochDay(date, candidate));
  return epochDay === undefined ? undefined : {kind: 'date', epochDay, dayOffset: epochDay - currentEpochDay};
}
