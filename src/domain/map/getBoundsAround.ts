import {KM_PER_LATITUDE_DEGREE} from '../geo/getDistanceKm';
import type {Bounds, Position} from '../geo/Position';
import {wrapLongitude} from '../geo/wrapLongitude';

/** Returns the bounds of a circle of radiusKm around center. */
export function getBoundsAround(center: Position, radiusKm: number): Bounds {
  const latRadius = radiusKm / KM_PER_LATITUDE_DEGREE;
  const lonRadius = Math.min(latRadius / Math.cos((center.lat * Math.PI) / 180), 180);
  const west = wrapLongitude(center.lon - lonRadius);

  return {
    south: Math.max(center.lat - latRadius, -90),
    west,
    north: Math.min(center.lat + latRadius, 90),
    east: west + 2 * lonRadius,
  };
}
