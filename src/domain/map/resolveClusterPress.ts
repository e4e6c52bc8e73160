import type {Position} from '../geo/Position';
import type {Camera, Viewport} from './Camera';
import {findOverlappingPins} from './findOverlappingPins';
import {getEnclosingBounds} from './getEnclosingBounds';
import {getFittingZoom} from './getFittingZoom';
import {getProjectedCenter} from './mercator';

const STREET_LEVEL_ZOOM = 17;

export type ClusterAction = {type: 'select'; pinIndexes: number[]} | {type: 'zoom'; camera: Camera};

interface ClusterPress {
  pins: readonly Position[];
  /** Indexes into pins of the cluster's members. */
  memberIndexes: number[];
  currentZoom: number;
  viewport: Viewport;
}

/** Selects the members when they all overlap. Otherwise zooms in on them, by at least one level. */
export function resolveClusterPress({pins, memberIndexes, currentZoom, viewport}: ClusterPress): ClusterAction {
  const [firstIndex] = memberIndexes;
  const overlappingIndexes = firstIndex === undefined ? [] : findOverlappingPins(pins, firstIndex);
  if (memberIndexes.every(pinIndex => overlappingIndexes.includes(pinIndex))) {
    return {type: 'select', pinIndexes: overlappingIndexes};
  }

  const bounds = getEnclosingBounds(memberIndexes.flatMap(pinIndex => pins[pinIndex] ?? []));
  const fittingZoom = Math.min(getFittingZoom(bounds, viewport), STREET_LEVEL_ZOOM);
  return {type: 'zoom', camera: {center: getProjectedCenter(bounds), zoom: Math.max(fittingZoom, currentZoom + 1)}};
}
