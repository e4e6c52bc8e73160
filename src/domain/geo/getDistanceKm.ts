import {distance} from 'geokdbush';
import type {Position} from './Position';

export const KM_PER_LATITUDE_DEGREE = 111.195;

/** Returns the haversine distance between two positions. */
export function getDistanceKm(from: Position, to: Position): number {
  return distance(from.lon, from.lat, to.lon, to.lat);
}
