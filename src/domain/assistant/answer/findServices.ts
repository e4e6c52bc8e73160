import {groupItems} from '../../collection/groupItems';
import {sortByNumber} from '../../collection/sortByNumber';
import type {Locale} from '../../dataset/datasetSchema';
import {getDistanceKm} from '../../geo/getDistanceKm';
import {createSchedulePredicate, findNextService, type ServiceOccurrence} from '../../schedule/findNextService';
import type {ServiceFilter} from '../../schedule/serviceFilter';
import {parseMinuteOfDay} from '../../time/localTime';
import type {TimeContext} from '../../time/TimeContext';
import {isTimeOrder, type Intent, type ServiceConstraints} from '../AssistantQuery';
import type {ReplyCard} from '../AssistantReply';
import {MAX_CARD_COUNT} from './Answer';
import {createServiceFilters} from './createServiceFilters';
import type {SearchScope} from './SearchScope';

export interface ServiceMatch extends ReplyCard {
  service: ServiceOccurrence;
}

/** Narrows filter to the earliest or the latest time of day at which locale has a matching service. */
function narrowFilter(
  locale: Locale,
  filter: ServiceFilter,
  intent: Intent,
  {nowMs, timezoneRules}: TimeContext,
): ServiceFilter {
  if (intent !== 'earliest' && intent !== 'latest') {
    return filter;
  }
  const startMinutes = locale.schedules
    .filter(createSchedulePredicate(filter, locale.timezone, nowMs, timezoneRules))
    .map(({startTime}) => parseMinuteOfDay(startTime));
  const minuteOfDay = intent === 'earliest' ? Math.min(...startMinutes) : Math.max(...startMinutes);
  return {...filter, startMinuteRange: {min: minuteOfDay, max: minuteOfDay}};
}

function getSortValue({startMs, schedule}: ServiceOccurrence, intent: Intent): number {
  const minuteOfDay = parseMinuteOfDay(schedule.startTime);
  return {next: startMs, earliest: minuteOfDay, latest: -minuteOfDay, nearest: 0, services: 0, schedule: 0}[intent];
}

/** Returns one matching service for each locale of scope that has one, in the order of intent and then by distance. */
export function findServices(
  scope: SearchScope,
  constraints: ServiceConstraints,
  intent: Intent,
  timeContext: TimeContext,
): ServiceMatch[] {
  const listCandidates = (filter: ServiceFilter) =>
    isTimeOrder(intent)
      ? scope.listTimeCandidates(filter, service => getSortValue(service, intent))
      : scope.listNearestLocales(filter);

  const matches = createServiceFilters(constraints).flatMap(scopeFilter =>
    listCandidates(scopeFilter).flatMap(locale => {
      const filter = narrowFilter(locale, scopeFilter, intent, timeContext);
      const service = findNextService(locale, timeContext.nowMs, timeContext.timezoneRules, filter);
      return service ? [{locale, filter, service}] : [];
    }),
  );
  const matchesByDistance = sortByNumber(matches, ({locale}) =>
    getDistanceKm(scope.sortOrigin ?? scope.origin, locale),
  );
  const sortedMatches = sortByNumber(matchesByDistance, ({service}) => getSortValue(service, intent));
  return [...groupItems(sortedMatches, ({locale}) => locale.id).values()].map(([bestMatch]) => bestMatch);
}

export function createCards(matches: readonly ServiceMatch[]): ReplyCard[] {
  return matches.slice(0, MAX_CARD_COUNT).map(({locale, filter}) => ({locale, filter}));
}
