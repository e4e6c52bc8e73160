import type {Position} from '../geo/Position';

/** The part of the map that no overlay covers, in dp. */
export interface Viewport {
  width: number;
  height: number;
}

export interface Camera {
  /** The position at the center of the viewport. */
  center: Position;
  /** Web Mercator zoom level, at which the world is 256 * 2 ** zoom dp wide. May be fractional. */
  zoom: number;
}

/** The lowest whole zoom level at which the world fills the height of a phone. */
export const MIN_ZOOM = 2;
