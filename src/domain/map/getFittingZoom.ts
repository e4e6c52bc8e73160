import type {Bounds} from '../geo/Position';
import type {Viewport} from './Camera';
import {projectPosition} from './mercator';

/** Leaves room for a marker that lies on the edge of the bounds. */
const PADDING_DP = 40;

/** Returns the highest zoom level at which bounds fits in viewport, which is Infinity for a single point. */
export function getFittingZoom(bounds: Bounds, viewport: Viewport): number {
  const northwest = projectPosition({lat: bounds.north, lon: bounds.west}, 0);
  const southeast = projectPosition({lat: bounds.south, lon: bounds.east}, 0);
  const widthRatio = (southeast.x - northwest.x) / (viewport.width - 2 * PADDING_DP);
  const heightRatio = (southeast.y - northwest.y) / (viewport.height - 2 * PADDING_DP);
  return -Math.log2(Math.max(widthRatio, heightRatio));
}
