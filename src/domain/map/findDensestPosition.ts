import {getMedianPosition} from '../geo/getMedianPosition';
import type {Position} from '../geo/Position';
import {wrapLongitude} from '../geo/wrapLongitude';
import {containsPosition} from './containsPosition';

/** Returns the west edge, in whole degrees, of the range of lonSpan degrees that contains the most positions. */
function findDensestRangeWest(positions: readonly Position[], lonSpan: number): number {
  const countsByDegree = new Map<number, number>();
  for (const {lon} of positions) {
    const degree = Math.floor(lon);
    countsByDegree.set(degree, (countsByDegree.get(degree) ?? 0) + 1);
  }

  let densestRange = {west: 0, count: 0};
  for (const west of countsByDegree.keys()) {
    let count = 0;
    for (let offset = 0; offset + 1 <= lonSpan; offset++) {
      count += countsByDegree.get(wrapLongitude(west + offset)) ?? 0;
    }
    if (count > densestRange.count) {
      densestRange = {west, count};
    }
  }
  return densestRange.west;
}

/** Returns the median of the positions in the fullest range of lonSpan degrees, or undefined when there are none. */
export function findDensestPosition(positions: readonly Position[], lonSpan: number): Position | undefined {
  const west = findDensestRangeWest(positions, lonSpan);
  const range = {south: -90, west, north: 90, east: west + lonSpan};
  return getMedianPosition(positions.filter(position => containsPosition(range, position)));
}
