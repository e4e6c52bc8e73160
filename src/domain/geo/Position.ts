/** WGS 84 coordinates in degrees. */
export interface Position {
  lat: number;
  lon: number;
}

/** A rectangle in degrees. east exceeds 180 when the rectangle crosses the antimeridian. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}
