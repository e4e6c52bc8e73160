import {findLargestGroup} from '../collection/groupItems';
import {getDistanceKm} from '../geo/getDistanceKm';
import {getMedianPosition} from '../geo/getMedianPosition';
import type {Position} from '../geo/Position';
import {wrapLongitude} from '../geo/wrapLongitude';

const GRID_CELL_DEGREES = 0.5;
const GRID_COLUMN_COUNT = 360 / GRID_CELL_DEGREES;
/** A position is an outlier beyond this multiple of the upper-quartile distance from the center. */
const OUTLIER_DISTANCE_FACTOR = 4;

function getQuantile(values: readonly number[], fraction: number): number {
  return new Float64Array(values).sort()[Math.floor((values.length - 1) * fraction)] ?? 0;
}

function getGridCell({lat, lon}: Position): number {
  return Math.floor(lat / GRID_CELL_DEGREES) * GRID_COLUMN_COUNT + Math.floor(lon / GRID_CELL_DEGREES);
}

/** Returns the one of positions at the middle of their densest cluster. An average could lie at sea or in a desert. */
export function findCenter(positions: readonly Position[]): Position {
  const [anchor] = findLargestGroup(positions, getGridCell);
  const cluster = positions.filter(
    ({lat, lon}) =>
      Math.abs(lat - anchor.lat) <= GRID_CELL_DEGREES &&
      Math.abs(wrapLongitude(lon, anchor.lon) - anchor.lon) <= GRID_CELL_DEGREES,
  );
  const median = getMedianPosition(cluster) ?? anchor;
  const {lat, lon} = cluster.reduce((nearest, position) =>
    getDistanceKm(median, position) < getDistanceKm(median, nearest) ? position : nearest,
  );
  return {lat, lon};
}

/** Removes misplaced pins. A position within minRadiusKm of center is always kept. */
export function removeOutliers(positions: readonly Position[], center: Position, minRadiusKm: number): Position[] {
  const distancesKm = positions.map(position => getDistanceKm(center, position));
  const radiusKm = Math.max(minRadiusKm, OUTLIER_DISTANCE_FACTOR * getQuantile(distancesKm, 0.75));
  return positions.filter(position => getDistanceKm(center, position) <= radiusKm);
}
