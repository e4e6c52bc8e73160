import type {Position} from '../geo/Position';
import {wrapLongitude} from '../geo/wrapLongitude';
import type {Camera, Viewport} from './Camera';
import {projectPosition, unprojectPoint} from './mercator';

/**
 * Minimum distances from a pin's tip to the viewport's edges.
 * top leaves room for the artwork, and bottom clears the locate button.
 */
const MARGINS_DP = {top: 64, side: 36, bottom: 84};

function clampValue(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(value, max));
}

/** Returns camera, panned by the shortest distance that brings pin inside viewport. */
export function getCameraShowingPin(camera: Camera, viewport: Viewport, pin: Position): Camera {
  const {zoom} = camera;
  const center = projectPosition(camera.center, zoom);
  const tip = projectPosition({lat: pin.lat, lon: wrapLongitude(pin.lon, camera.center.lon)}, zoom);
  const maxOffsetX = viewport.width / 2 - MARGINS_DP.side;
  const halfHeight = viewport.height / 2;

  const x = clampValue(center.x, tip.x - maxOffsetX, tip.x + maxOffsetX);
  const y = clampValue(center.y, tip.y - halfHeight + MARGINS_DP.bottom, tip.y + halfHeight - MARGINS_DP.top);
  return {center: unprojectPoint({x, y}, zoom), zoom};
}
