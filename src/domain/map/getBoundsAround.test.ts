import {getBoundsAround} from './getBoundsAround';

describe('getBoundsAround', () => {
  it('spans twice as many degrees of longitude as of latitude at 60 degrees north', () => {
    expect(getBoundsAround({lat: 60, lon: 10}, 111.195)).toEqual({
      south: 59,
      west: expect.closeTo(8),
      north: 61,
      east: expect.closeTo(12),
    });
  });

  it.each([
    {lon: 179.5, west: 178.5, east: 180.5},
    {lon: -179.5, west: 179.5, east: 181.5},
  ])('has an east above 180 when it crosses the antimeridian from $lon', ({lon, west, east}) => {
    expect(getBoundsAround({lat: 0, lon}, 111.195)).toMatchObject({west, east});
  });

  it('stops at the pole', () => {
    expect(getBoundsAround({lat: 90, lon: 0}, 111.195)).toEqual({south: 89, west: -180, north: 90, east: 180});
  });
});
