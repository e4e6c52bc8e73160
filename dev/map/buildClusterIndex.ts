import Supercluster from 'supercluster';
import type {Position} from '../../src/domain/geo/Position';
import {CLUSTER_OPTIONS, type ClusterIndex} from '../../src/domain/map/clusterIndex';

export function buildClusterIndex(pins: readonly Position[]): ClusterIndex {
  const clusterIndex: ClusterIndex = new Supercluster(CLUSTER_OPTIONS);
  return clusterIndex.load(
    pins.map(({lat, lon}, pinIndex) => ({
      type: 'Feature',
      geometry: {type: 'Point', coordinates: [lon, lat]},
      properties: {pinIndex},
    })),
  );
}
