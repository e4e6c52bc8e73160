import type {Position} from '../geo/Position';
import {containsPosition} from './containsPosition';
import {getBoundsAround} from './getBoundsAround';

/** About the width of a pin at street level. */
const OVERLAP_RADIUS_KM = 0.03;

/** Returns pinIndex and the indexes of the pins that zooming does not separate from it, in ascending order. */
export function findOverlappingPins(pins: readonly Position[], pinIndex: number): number[] {
  const origin = pins[pinIndex];
  if (!origin) {
    throw new RangeError(`pinIndex must be below ${pins.length}, received ${pinIndex}`);
  }

  const bounds = getBoundsAround(origin, OVERLAP_RADIUS_KM);
  const pinIndexes: number[] = [];
  pins.forEach((pin, index) => {
    if (containsPosition(bounds, pin)) {
      pinIndexes.push(index);
    }
  });
  return pinIndexes;
}
