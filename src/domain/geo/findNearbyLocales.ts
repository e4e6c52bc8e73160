import type {LocaleDirectory} from '../dataset/LocaleDirectory';
import {findNearestLocales, type LocaleMatch, type NearestQuery} from './findNearestLocales';

export const NEARBY_RADIUS_KM = 50;
export const MAX_NEARBY_COUNT = 20;

export type NearbyQuery = Pick<NearestQuery, 'origin' | 'filter' | 'nowMs'>;

export interface NearbyResult {
  matches: LocaleMatch[];
  /** False when no match lies within NEARBY_RADIUS_KM. matches then holds the nearest ones at any distance. */
  isWithinRadius: boolean;
}

/** Applies query.filter first, then the radius and the result limit. */
export function findNearbyLocales(directory: LocaleDirectory, query: NearbyQuery): NearbyResult {
  const nearestMatches = findNearestLocales(directory, {...query, maxResultCount: MAX_NEARBY_COUNT});
  const matchesWithinRadius = nearestMatches.filter(match => match.distanceKm <= NEARBY_RADIUS_KM);

  if (matchesWithinRadius.length === 0) {
    return {matches: nearestMatches, isWithinRadius: false};
  }
  return {matches: matchesWithinRadius, isWithinRadius: true};
}
