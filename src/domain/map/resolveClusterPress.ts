import {getEnclosingBounds} from '../geo/getEnclosingBounds';
import {getMedianPosition} from '../geo/getMedianPosition';
import type {Position} from '../geo/Position';
import type {Camera, Viewport} from './Camera';
import {findOverlappingPins} from './findOverlappingPins';
import {getFittingZoom} from './getFittingZoom';
import {getProjectedCenter} from './mercator';

/** The phone's clustering library splits no cluster while the view is 40 degrees wide or more. */
const MIN_SPLIT_ZOOM = 4;
const STREET_LEVEL_ZOOM = 17;

export type ClusterAction = {type: 'select'; pinIndexes: number[]} | {type: 'zoom'; camera: Camera};

interface ClusterPress {
  pins: readonly Position[];
  /** Indexes into pins of the cluster's members. */
  memberIndexes: number[];
  currentZoom: number;
  viewport: Viewport;
}

function getZoomedCamera(members: Position[], currentZoom: number, viewport: Viewport): Camera {
  const bounds = getEnclosingBounds(members);
  const center = getProjectedCenter(bounds);
  const fittingZoom = Math.min(getFittingZoom(bounds, viewport), STREET_LEVEL_ZOOM);
  const minZoom = Math.max(currentZoom + 1, MIN_SPLIT_ZOOM);
  if (fittingZoom >= minZoom) {
    return {center, zoom: fittingZoom};
  }
  // Not every member fits, and the median keeps most of them in view.
  return {center: getMedianPosition(members) ?? center, zoom: minZoom};
}

/** Selects the members when they all overlap. Otherwise zooms in on them, by at least one level. */
export function resolveClusterPress({pins, memberIndexes, currentZoom, viewport}: ClusterPress): ClusterAction {
  const [firstIndex] = memberIndexes;
  const overlappingIndexes = firstIndex === undefined ? [] : findOverlappingPins(pins, firstIndex);
  if (memberIndexes.every(pinIndex => overlappingIndexes.includes(pinIndex))) {
    return {type: 'select', pinIndexes: overlappingIndexes};
  }

  const members = memberIndexes.flatMap(pinIndex => pins[pinIndex] ?? []);
  return {type: 'zoom', camera: getZoomedCamera(members, currentZoom, viewport)};
}
