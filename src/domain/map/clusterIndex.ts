import type Supercluster from 'supercluster';
import type {Position} from '../geo/Position';

export type ClusterIndex = Supercluster<{pinIndex: number}, object>;
export type Cluster = Supercluster.ClusterFeature<object>;

/**
 * Options for supercluster, whose zoom levels are one below the camera's because its tiles are 512 dp wide.
 * Building the index blocks the JS thread, and each level up to maxZoom is a pass over the pins. Small tree nodes
 * shorten that pass in an interpreter, and the large radius limits the number of mounted markers.
 */
export const CLUSTER_OPTIONS = {radius: 90, minZoom: 1, maxZoom: 12, nodeSize: 8} as const;

export function getMemberIndexes(clusterIndex: ClusterIndex, cluster: Cluster): number[] {
  return clusterIndex.getLeaves(cluster.properties.cluster_id, Infinity).map(leaf => leaf.properties.pinIndex);
}

export function getFeaturePosition({geometry}: Pick<Cluster, 'geometry'>): Position {
  const [lon, lat] = geometry.coordinates;
  if (lon === undefined || lat === undefined) {
    throw new RangeError(`coordinates must have 2 values, received ${geometry.coordinates.length}`);
  }
  return {lat, lon};
}
