import type {Bounds, Position} from '../geo/Position';

export function containsPosition(bounds: Bounds, {lat, lon}: Position): boolean {
  if (lat < bounds.south || lat > bounds.north) {
    return false;
  }
  return (lon < bounds.west ? lon + 360 : lon) <= bounds.east;
}
