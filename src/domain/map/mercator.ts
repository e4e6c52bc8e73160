import type {Bounds, Position} from '../geo/Position';

/** Distances in dp east and south of the world's northwest corner. */
export interface Point {
  x: number;
  y: number;
}

const WORLD_SIZE_AT_ZOOM_0_DP = 256;
const MAX_LATITUDE = 85.051129;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Applies the Web Mercator projection. A longitude beyond 180 continues into the next copy of the world. */
export function projectPosition({lat, lon}: Position, zoom: number): Point {
  const worldSize = WORLD_SIZE_AT_ZOOM_0_DP * 2 ** zoom;
  const latRadians = Math.max(-MAX_LATITUDE, Math.min(lat, MAX_LATITUDE)) * RADIANS_PER_DEGREE;
  return {
    x: worldSize * (0.5 + lon / 360),
    y: worldSize * (0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI)),
  };
}

export function unprojectPoint({x, y}: Point, zoom: number): Position {
  const worldSize = WORLD_SIZE_AT_ZOOM_0_DP * 2 ** zoom;
  return {
    lat: Math.atan(Math.sinh((0.5 - y / worldSize) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: (x / worldSize - 0.5) * 360,
  };
}

/** Returns the center of bounds as drawn, which is nearer to the pole than the mean of its latitudes. */
export function getProjectedCenter(bounds: Bounds): Position {
  const northwest = projectPosition({lat: bounds.north, lon: bounds.west}, 0);
  const southeast = projectPosition({lat: bounds.south, lon: bounds.east}, 0);
  return unprojectPoint({x: (northwest.x + southeast.x) / 2, y: (northwest.y + southeast.y) / 2}, 0);
}

/** Returns the degrees of longitude that widthDp covers at zoom. */
export function getLongitudeSpan(widthDp: number, zoom: number): number {
  return (360 * widthDp) / (WORLD_SIZE_AT_ZOOM_0_DP * 2 ** zoom);
}
