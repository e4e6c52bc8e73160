import {getEnclosingBounds} from '../geo/getEnclosingBounds';
import type {Position} from '../geo/Position';
import {getCameraForBounds} from './getCameraForBounds';

/** 256 x 512 dp inside the padding. */
const VIEWPORT = {width: 336, height: 592};

function getCameraForPins(pins: Position[]) {
  return getCameraForBounds(getEnclosingBounds(pins), VIEWPORT, pins);
}

function createPins(longitudes: number[]): Position[] {
  return longitudes.map(lon => ({lat: 10, lon}));
}

describe('getCameraForBounds', () => {
  it('fits wide bounds to the width', () => {
    expect(getCameraForPins(createPins([0, 45]))).toEqual({center: {lat: expect.closeTo(10), lon: 22.5}, zoom: 3});
  });

  it('fits tall bounds to the height', () => {
    expect(getCameraForBounds({south: 0, west: 0, north: 40.98, east: 1}, VIEWPORT, []).zoom).toBeCloseTo(4);
  });

  it('limits the zoom for a single point', () => {
    expect(getCameraForPins(createPins([121])).zoom).toBe(14.5);
  });

  it('shows the widest view over the most pins when bounds is too wide', () => {
    const pins = createPins([-123, -74, 0, 12, 120, 121, 125]);

    expect(getCameraForPins(pins)).toEqual({center: {lat: 10, lon: 121}, zoom: 2});
  });

  it('counts pins on both sides of the antimeridian together', () => {
    const pins = createPins([-74, 0, 12, 90, 178, -175, -171]);

    expect(getCameraForPins(pins).center.lon).toBe(-175);
  });
});
