import type {Position} from './Position';
import {wrapLongitude} from './wrapLongitude';

function getMedian(values: number[]): number | undefined {
  return new Float64Array(values).sort()[Math.floor(values.length / 2)];
}

/** Returns the median latitude and longitude of positions that span under 180 degrees, or undefined for none. */
export function getMedianPosition(positions: readonly Position[]): Position | undefined {
  const referenceLon = positions[0]?.lon;
  const lat = getMedian(positions.map(position => position.lat));
  const lon = getMedian(positions.map(position => wrapLongitude(position.lon, referenceLon)));
  return lat === undefined || lon === undefined ? undefined : {lat, lon: wrapLongitude(lon)};
}
