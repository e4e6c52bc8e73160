import type {Bounds, Position} from './Position';

const WORLD_BOUNDS: Bounds = {south: -90, west: -180, north: 90, east: 180};

/**
 * Returns the narrowest bounds that contain positions, across the antimeridian when that is narrower.
 * Returns the whole world when positions is empty.
 */
export function getEnclosingBounds(positions: readonly Position[]): Bounds {
  const longitudes = new Float64Array(positions.map(position => position.lon)).sort();
  const minLon = longitudes[0];
  const maxLon = longitudes[longitudes.length - 1];
  if (minLon === undefined || maxLon === undefined) {
    return {...WORLD_BOUNDS};
  }

  const bounds = {south: 90, west: minLon, north: -90, east: maxLon};
  for (const {lat} of positions) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
  }

  // The narrowest range excludes the widest gap between two consecutive longitudes.
  let previousLon = minLon;
  for (const lon of longitudes) {
    if (previousLon + 360 - lon < bounds.east - bounds.west) {
      bounds.west = lon;
      bounds.east = previousLon + 360;
    }
    previousLon = lon;
  }
  return bounds;
}
