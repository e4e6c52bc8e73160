import {around} from 'geokdbush';
import {sortByNumber} from '../collection/sortByNumber';
import type {LocaleDirectory} from '../dataset/LocaleDirectory';
import {getDistanceKm} from './getDistanceKm';
import type {Position} from './Position';

/** Measuring this many candidates is faster than searching the whole spatial index for them. */
const MAX_MEASURED_COUNT = 300;

/** Returns up to maxCount locale indexes, nearest to origin first. candidates restricts them when it is given. */
export function findNearestIndexes(
  directory: LocaleDirectory,
  origin: Position,
  maxCount: number,
  candidates?: ReadonlySet<number>,
): number[] {
  if (candidates && candidates.size <= MAX_MEASURED_COUNT) {
    const getLocaleDistanceKm = (localeIndex: number) => getDistanceKm(origin, directory.getPosition(localeIndex));
    return sortByNumber([...candidates], getLocaleDistanceKm).slice(0, maxCount);
  }
  const isCandidate = candidates && ((localeIndex: number) => candidates.has(localeIndex));
  return around(directory.getSpatialIndex(), origin.lon, origin.lat, maxCount, Infinity, isCandidate);
}
