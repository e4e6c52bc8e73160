import {getDistanceKm} from '../geo/getDistanceKm';
import type {Bounds, Position} from '../geo/Position';
import {findLargestGroup} from '../collection/groupItems';

const GRID_CELL_DEGREES = 0.5;
const GRID_COLUMN_COUNT = 360 / GRID_CELL_DEGREES;
/** A position is an outlier beyond this multiple of the upper-quartile distance from the center. */
const OUTLIER_DISTANCE_FACTOR = 4;

function getQuantile(values: readonly number[], fraction: number): number {
  return new Float64Array(values).sort()[Math.floor((values.length - 1) * fraction)] ?? 0;
}

/** Returns lon shifted by whole turns to within 180 degrees of referenceLon. */
function unwrapLongitude(lon: number, referenceLon: number): number {
  return lon - 360 * Math.round((lon - referenceLon) / 360);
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
      Math.abs(unwrapLongitude(lon, anchor.lon) - anchor.lon) <= GRID_CELL_DEGREES,
  );
  const latitudes = cluster.map(({lat}) => lat);
  const longitudes = cluster.map(({lon}) => unwrapLongitude(lon, anchor.lon));
  const median = {lat: getQuantile(latitudes, 0.5), lon: getQuantile(longitudes, 0.5)};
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

/** Returns the rectangle around center and positions, across the antimeridian when that is the shorter way. */
export function getBounds(positions: readonly Position[], center: Position): Bounds {
  const bounds = {south: center.lat, west: center.lon, north: center.lat, east: center.lon};
  for (const position of positions) {
    const lon = unwrapLongitude(position.lon, center.lon);
    bounds.south = Math.min(bounds.south, position.lat);
    bounds.north = Math.max(bounds.north, position.lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds.west < -180 ? {...bounds, west: bounds.west + 360, east: bounds.east + 360} : bounds;
}
