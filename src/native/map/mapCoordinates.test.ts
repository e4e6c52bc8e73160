import {convertCameraToRegion, convertRegionToCamera} from './mapCoordinates';

const VIEWPORT = {width: 256, height: 600};

describe('mapCoordinates', () => {
  it('converts a camera to a region and back', () => {
    const region = convertCameraToRegion({center: {lat: 61, lon: -150}, zoom: 3}, VIEWPORT);

    expect(convertRegionToCamera(region, VIEWPORT)).toEqual({
      center: {lat: expect.closeTo(61), lon: expect.closeTo(-150)},
      zoom: 3,
    });
  });

  it('wraps a longitude beyond 180, which iOS would ignore', () => {
    expect(convertCameraToRegion({center: {lat: 0, lon: 185}, zoom: 3}, VIEWPORT).longitude).toBe(-175);
  });

  it('accepts the negative longitudeDelta that Android reports across the antimeridian', () => {
    const region = {latitude: 0, longitude: 179, latitudeDelta: 60, longitudeDelta: -315};

    expect(convertRegionToCamera(region, VIEWPORT).zoom).toBe(3);
  });
});
