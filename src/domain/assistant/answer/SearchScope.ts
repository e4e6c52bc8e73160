import type {Locale} from '../../dataset/datasetSchema';
import {MAX_NEARBY_COUNT, NEARBY_RADIUS_KM} from '../../geo/findNearbyLocales';
import {findNearestLocales} from '../../geo/findNearestLocales';
import {getDistanceKm} from '../../geo/getDistanceKm';
import type {Position} from '../../geo/Position';
import type {ServiceFilter} from '../../schedule/serviceFilter';
import type {IndexedPlace} from '../../search/buildSearchIndex';
import {sortByNumber} from '../../collection/sortByNumber';
import type {AssistantContext} from '../AssistantContext';
import type {ScopeText} from '../messages/AssistantMessages';

/** Bounds the records that one answer loads. It covers every city, but only the middle of a large region. */
const MAX_PLACE_LOCALE_COUNT = 100;

/** The locales that may answer a question. */
export interface SearchScope {
  text: ScopeText;
  origin: Position;
  /** The number of locales in a place. Undefined for other scopes. */
  localeCount?: number;
  /** Returns candidates for filter, nearest first. maxResultCount saves work when only the nearest are needed. */
  listLocales(filter: ServiceFilter, maxResultCount?: number): Locale[];
}

export function createRadiusScope(
  text: ScopeText,
  origin: Position,
  {directory, timeContext}: AssistantContext,
  radiusKm = NEARBY_RADIUS_KM,
): SearchScope {
  return {
    text,
    origin,
    listLocales: (filter, maxResultCount = MAX_NEARBY_COUNT) =>
      findNearestLocales(directory, {origin, filter, nowMs: timeContext.nowMs, maxResultCount})
        .filter(({distanceKm}) => distanceKm <= radiusKm)
        .map(({locale}) => locale),
  };
}

/** Orders the locales of a place from the device when it is in or beside the place, and else from its center. */
export function createPlaceScope({place, localeIndexes}: IndexedPlace, context: AssistantContext): SearchScope {
  const {directory, position, timeContext} = context;
  const findMembers = (origin: Position, filter: ServiceFilter, maxResultCount: number) =>
    findNearestLocales(directory, {origin, filter, maxResultCount, nowMs: timeContext.nowMs, localeIndexes});
  const isDeviceNearby =
    position && findMembers(position, {}, 1).some(({distanceKm}) => distanceKm <= NEARBY_RADIUS_KM);
  const origin = isDeviceNearby ? position : place.center;
  const hasDistinctRegion = place.region !== undefined && !place.name.includes(place.region);

  return {
    text: {kind: 'inside', name: hasDistinctRegion ? `${place.name} (${place.region})` : place.name},
    origin,
    localeCount: place.localeCount,
    listLocales: (filter, maxResultCount = MAX_PLACE_LOCALE_COUNT) =>
      findMembers(origin, filter, maxResultCount).map(({locale}) => locale),
  };
}

/** Returns the scope of one locale, or of all that share a name. */
export function createNamedScope(
  name: string,
  locales: [Locale, ...Locale[]],
  position: Position | undefined,
): SearchScope {
  const sortedLocales = position ? sortByNumber(locales, locale => getDistanceKm(position, locale)) : locales;
  return {text: {kind: 'locale', name}, origin: sortedLocales[0] ?? locales[0], listLocales: () => sortedLocales};
}
