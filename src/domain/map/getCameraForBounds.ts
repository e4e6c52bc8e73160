import type {Bounds, Position} from '../geo/Position';
import {MIN_ZOOM, type Camera, type Viewport} from './Camera';
import {containsPosition} from './containsPosition';
import {findDensestPosition} from './findDensestPosition';
import {getFittingZoom} from './getFittingZoom';
import {getLongitudeSpan, getProjectedCenter} from './mercator';

/** Shows about 2.5 km across a phone, so that a single point keeps its surroundings. */
const MAX_ZOOM = 14.5;

/** Returns the camera that shows bounds. When no zoom level can, returns the widest view over most of its pins. */
export function getCameraForBounds(bounds: Bounds, viewport: Viewport, pins: readonly Position[]): Camera {
  const center = getProjectedCenter(bounds);
  const zoom = getFittingZoom(bounds, viewport);
  if (zoom >= MIN_ZOOM) {
    return {center, zoom: Math.min(zoom, MAX_ZOOM)};
  }

  // A range of half the viewport stays in view wherever in that range the center lies.
  const lonSpan = getLongitudeSpan(viewport.width / 2, MIN_ZOOM);
  const pinsInBounds = pins.filter(pin => containsPosition(bounds, pin));
  return {center: findDensestPosition(pinsInBounds, lonSpan) ?? center, zoom: MIN_ZOOM};
}
