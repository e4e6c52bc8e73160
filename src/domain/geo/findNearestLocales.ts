import {around} from 'geokdbush';
import type {Locale} from '../dataset/datasetSchema';
import type {LocaleDirectory} from '../dataset/LocaleDirectory';
import {createLocalePredicate, type LocalePredicate} from '../schedule/scheduleIndex';
import {hasConstraints, type ServiceFilter} from '../schedule/serviceFilter';
import {getDistanceKm} from './getDistanceKm';
import type {Position} from './Position';

export interface NearestQuery {
  origin: Position;
  filter: ServiceFilter;
  nowMs: number;
  maxResultCount: number;
  /** Restricts the candidates, for example to the locales of one country. */
  isCandidate?: LocalePredicate;
}

export interface LocaleMatch {
  locale: Locale;
  /** Distance from the query's origin, which is not always the device. */
  distanceKm: number;
}

const acceptAnyLocale: LocalePredicate = () => true;

/** Returns the locales that have a service matching query.filter, nearest first, at any distance. */
export function findNearestLocales(directory: LocaleDirectory, query: NearestQuery): LocaleMatch[] {
  const {origin, filter, nowMs, maxResultCount, isCandidate = acceptAnyLocale} = query;
  const hasMatchingService = hasConstraints(filter) ? createLocalePredicate(directory, filter, nowMs) : acceptAnyLocale;

  const localeIndexes = around(
    directory.getSpatialIndex(),
    origin.lon,
    origin.lat,
    maxResultCount,
    Infinity,
    localeIndex => hasMatchingService(localeIndex) && isCandidate(localeIndex),
  );

  return localeIndexes.map(localeIndex => {
    const locale = directory.getLocale(localeIndex);
    return {locale, distanceKm: getDistanceKm(origin, locale)};
  });
}
