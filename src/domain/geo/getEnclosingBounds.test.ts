import {getEnclosingBounds} from './getEnclosingBounds';

const MANILA = {lat: 14.5, lon: 121};
const TOKYO = {lat: 35.5, lon: 139.5};
const HONOLULU = {lat: 21.5, lon: -158};

describe('getEnclosingBounds', () => {
  it('encloses every position', () => {
    expect(getEnclosingBounds([TOKYO, MANILA])).toEqual({south: 14.5, west: 121, north: 35.5, east: 139.5});
  });

  it('crosses the antimeridian when that is narrower', () => {
    expect(getEnclosingBounds([TOKYO, HONOLULU, MANILA])).toEqual({south: 14.5, west: 121, north: 35.5, east: 202});
  });

  it('returns a point for identical positions', () => {
    expect(getEnclosingBounds([MANILA, MANILA])).toEqual({south: 14.5, west: 121, north: 14.5, east: 121});
  });

  it('returns the whole world for no positions', () => {
    expect(getEnclosingBounds([])).toEqual({south: -90, west: -180, north: 90, east: 180});
  });
});
