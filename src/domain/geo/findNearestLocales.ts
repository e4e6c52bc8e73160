import type {Locale} from '../dataset/datasetSchema';
import type {LocaleDirectory} from '../dataset/LocaleDirectory';
import {findMatchingIndexes} from '../schedule/scheduleIndex';
import {hasConstraints, type ServiceFilter} from '../schedule/serviceFilter';
import {findNearestIndexes} from './findNearestIndexes';
import {getDistanceKm} from './getDistanceKm';
import type {Position} from './Position';

export interface NearestQuery {
  origin: Position;
  filter: ServiceFilter;
  nowMs: number;
  maxResultCount: number;
  /** Restricts the search, for example to the locales of one country. */
  localeIndexes?: readonly number[];
}

export interface LocaleMatch {
  locale: Locale;
  /** Distance from the query's origin, which is not always the device. */
  distanceKm: number;
}

/** Returns undefined when every locale is a candidate. */
function findCandidates(directory: LocaleDirectory, {filter, nowMs, localeIndexes}: NearestQuery) {
  if (!hasConstraints(filter)) {
    return localeIndexes && new Set(localeIndexes);
  }
  const matchingIndexes = findMatchingIndexes(directory, filter, nowMs);
  return localeIndexes ? new Set(localeIndexes.filter(index => matchingIndexes.has(index))) : matchingIndexes;
}

/** Returns the locales that have a service matching query.filter, nearest first, at any distance. */
export function findNearestLocales(directory: LocaleDirectory, query: NearestQuery): LocaleMatch[] {
  return findNearestIndexes(directory, query.origin, query.maxResultCount, findCandidates(directory, query))
    .map(localeIndex => directory.getLocale(localeIndex))
    .map(locale => ({locale, distanceKm: getDistanceKm(query.origin, locale)}));
}
