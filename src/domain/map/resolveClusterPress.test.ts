import {resolveClusterPress} from './resolveClusterPress';

/** 0.0001 degrees of longitude is 11 m at the equator. */
function pressCluster(longitudes: number[], currentZoom: number) {
  return resolveClusterPress({
    pins: longitudes.map(lon => ({lat: 0, lon})),
    memberIndexes: [...longitudes.keys()],
    currentZoom,
    viewport: {width: 336, height: 592},
  });
}

describe('resolveClusterPress', () => {
  it('selects members that are a few meters apart', () => {
    expect(pressCluster([0, 0, 0.0001], 5)).toEqual({type: 'select', pinIndexes: [0, 1, 2]});
  });

  it('fits the members when only some of them overlap', () => {
    expect(pressCluster([0, 0, 11.25], 2)).toEqual({type: 'zoom', camera: {center: {lat: 0, lon: 5.625}, zoom: 5}});
  });

  it('zooms in by one level on the median when the members already fill the viewport', () => {
    expect(pressCluster([0, 1, 11.25], 5)).toMatchObject({camera: {center: {lon: 1}, zoom: 6}});
  });

  it('leaves the world view in one step', () => {
    expect(pressCluster([0, 45], 2)).toMatchObject({camera: {zoom: 4}});
  });

  it('stops at street level', () => {
    expect(pressCluster([0, 0.0005], 12)).toMatchObject({camera: {zoom: 17}});
  });
});
