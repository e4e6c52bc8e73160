import type {Bounds, Position} from './Position';

const WORLD_BOUNDS: Bounds = {south: -90, west: -180, north: 90, east: 180};

/**
 * Returns the bounds that contain positions, across the antimeridian when that is narrower.
 * Returns the whole world when positions is empty.
 */
export function getEnclosingBounds(positions: readonly Position[]): Bounds {
  if (positions.length === 0) {
    return {...WORLD_BOUNDS};
  }

  const bounds = {south: 90, west: 180, north: -90, east: -180};
  // The same range with longitudes from 0 to 360, in which the antimeridian is no edge.
  const shiftedRange = {west: 360, east: 0};
  positions.forEach(({lat, lon}) => {
    const shiftedLon = lon < 0 ? lon + 360 : lon;
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.east = Math.max(bounds.east, lon);
    shiftedRange.west = Math.min(shiftedRange.west, shiftedLon);
    shiftedRange.east = Math.max(shiftedRange.east, shiftedLon);
  });

  const spansBothHemispheres = bounds.west < 0 && bounds.east >= 0;
  const isShiftedNarrower = shiftedRange.east - shiftedRange.west < bounds.east - bounds.west;
  return spansBothHemispheres && isShiftedNarrower ? {...bounds, ...shiftedRange} : bounds;
}
