import {sortByNumber} from '../../collection/sortByNumber';
import type {Locale} from '../../dataset/datasetSchema';
import {MAX_NEARBY_COUNT, NEARBY_RADIUS_KM} from '../../geo/findNearbyLocales';
import {findNearestIndexes} from '../../geo/findNearestIndexes';
import {findNearestLocales} from '../../geo/findNearestLocales';
import {getDistanceKm} from '../../geo/getDistanceKm';
import type {Position} from '../../geo/Position';
import type {ServiceFilter} from '../../schedule/serviceFilter';
import type {IndexedPlace} from '../../search/buildSearchIndex';
import type {AssistantContext} from '../AssistantContext';
import type {ScopeText} from '../messages/AssistantMessages';
import {MAX_CARD_COUNT} from './Answer';
import {groupLocalesByServiceOrder, type ServiceOrder} from './groupLocalesByServiceOrder';

/** The locales that may answer a question. */
export interface SearchScope {
  text: ScopeText;
  origin: Position;
  /** Orders the candidates when origin does not: namesakes are ordered from the device. */
  sortOrigin?: Position;
  /** The number of locales in a place. Undefined for other scopes. */
  localeCount?: number;
  /** Returns the candidates for an answer that is ordered by distance, nearest first. */
  listNearestLocales(filter: ServiceFilter): Locale[];
  /** Returns the candidates for an answer that is ordered by time. */
  listTimeCandidates(filter: ServiceFilter, getSortValue: ServiceOrder): Locale[];
}

export function createRadiusScope(
  text: ScopeText,
  origin: Position,
  {directory, timeContext}: AssistantContext,
  radiusKm = NEARBY_RADIUS_KM,
): SearchScope {
  const listLocales = (filter: ServiceFilter, maxResultCount: number) =>
    findNearestLocales(directory, {origin, filter, nowMs: timeContext.nowMs, maxResultCount})
      .filter(({distanceKm}) => distanceKm <= radiusKm)
      .map(({locale}) => locale);

  return {
    text,
    origin,
    listNearestLocales: filter => listLocales(filter, MAX_CARD_COUNT),
    listTimeCandidates: filter => listLocales(filter, MAX_NEARBY_COUNT),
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
    listNearestLocales: filter => findMembers(origin, filter, MAX_CARD_COUNT).map(({locale}) => locale),
    listTimeCandidates: (filter, getSortValue) =>
      groupLocalesByServiceOrder(localeIndexes, filter, getSortValue, context)
        .slice(0, MAX_CARD_COUNT)
        .flatMap(tiedIndexes => findNearestIndexes(directory, origin, MAX_CARD_COUNT, tiedIndexes))
        .map(localeIndex => directory.getLocale(localeIndex)),
  };
}

/** Returns the scope of one locale, or of all that share a name. */
export function createNamedScope(
  name: string,
  locales: [Locale, ...Locale[]],
  position: Position | undefined,
): SearchScope {
  const sortedLocales = position ? sortByNumber(locales, locale => getDistanceKm(position, locale)) : locales;
  return {
    text: {kind: 'locale', name},
    origin: sortedLocales[0] ?? locales[0],
    sortOrigin: position,
    listNearestLocales: () => sortedLocales,
    listTimeCandidates: () => sortedLocales,
  };
}
