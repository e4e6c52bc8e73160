import type {LocaleDirectory} from '../dataset/LocaleDirectory';
import {findNearestIndexes} from '../geo/findNearestIndexes';
import {getDistanceKm} from '../geo/getDistanceKm';
import type {Bounds, Position} from '../geo/Position';
import {getBoundsAround} from './getBoundsAround';

const VISIBLE_LOCALE_COUNT = 3;

/** Returns bounds centered on position that include its nearest locales, however sparse the area is. */
export function getUserViewBounds(directory: LocaleDirectory, position: Position, minRadiusKm: number): Bounds {
  const localeIndexes = findNearestIndexes(directory, position, VISIBLE_LOCALE_COUNT);
  const distancesKm = localeIndexes.map(localeIndex => getDistanceKm(position, directory.getPosition(localeIndex)));
  return getBoundsAround(position, Math.max(minRadiusKm, ...distancesKm));
}
