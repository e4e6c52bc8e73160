import {getCameraShowingPin} from './getCameraShowingPin';

const VIEWPORT = {width: 400, height: 400};

/** One degree is 100 dp at the equator. */
const ZOOM = Math.log2(36_000 / 256);

describe('getCameraShowingPin', () => {
  it.each([
    {title: 'keeps the center for a pin in view', pin: {lat: 1, lon: 1}, expectedCenter: {lat: 0, lon: 0}},
    {title: 'pans south for a pin below the viewport', pin: {lat: -3, lon: 0}, expectedCenter: {lat: -1.84, lon: 0}},
    {title: 'leaves room for the artwork at the top', pin: {lat: 2, lon: 0}, expectedCenter: {lat: 0.64, lon: 0}},
    {title: 'pans east for a pin on the right edge', pin: {lat: 0, lon: 2}, expectedCenter: {lat: 0, lon: 0.36}},
  ])('$title', ({pin, expectedCenter}) => {
    expect(getCameraShowingPin({center: {lat: 0, lon: 0}, zoom: ZOOM}, VIEWPORT, pin)).toEqual({
      center: {lat: expect.closeTo(expectedCenter.lat), lon: expect.closeTo(expectedCenter.lon)},
      zoom: ZOOM,
    });
  });

  it('keeps the center for a pin in view across the antimeridian', () => {
    const camera = {center: {lat: 0, lon: 179.5}, zoom: ZOOM};

    expect(getCameraShowingPin(camera, VIEWPORT, {lat: 0, lon: -179.5}).center.lon).toBeCloseTo(179.5);
  });
});
