import type {LatLngBounds} from 'leaflet';
import {
  getClusterMetrics,
  IMAGE_MARKER_METRICS,
  type MarkerMetrics,
} from '../../src/components/section/map/markerMetrics';
import type {Position} from '../../src/domain/geo/Position';
import {wrapLongitude} from '../../src/domain/geo/wrapLongitude';
import {getFeaturePosition, type Cluster, type ClusterIndex} from '../../src/domain/map/clusterIndex';
import type {MapSurfaceProps} from '../../src/services/MapSurfaceProps';
import type {MapView} from './useMapView';

type MarkerSubject = {position: Position} & (
  {type: 'cluster'; cluster: Cluster} | {type: 'pin' | 'selectedPin'; pinIndex: number} | {type: 'userPosition'}
);

export type VisibleMarker = MarkerSubject & {key: string; metrics: MarkerMetrics};

function createMarker(subject: MarkerSubject, bounds: LatLngBounds): VisibleMarker {
  // The map repeats from east to west, so a marker moves to the copy of the world that is in view.
  const position = {lat: subject.position.lat, lon: wrapLongitude(subject.position.lon, bounds.getCenter().lng)};
  if (subject.type === 'cluster') {
    const {cluster_id, point_count} = subject.cluster.properties;
    return {...subject, position, key: `cluster-${cluster_id}`, metrics: getClusterMetrics(point_count)};
  }
  const key = subject.type === 'userPosition' ? subject.type : `pin-${subject.pinIndex}`;
  return {...subject, position, key, metrics: IMAGE_MARKER_METRICS[subject.type]};
}

export function listVisibleMarkers(
  clusterIndex: ClusterIndex,
  {bounds, zoom}: MapView,
  {pins, selectedPinIndex, userPosition}: MapSurfaceProps,
): VisibleMarker[] {
  const features = clusterIndex.getClusters(
    [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
    zoom - 1,
  );

  const subjects = features.flatMap((feature): MarkerSubject[] => {
    const {properties} = feature;
    const position = getFeaturePosition(feature);
    if ('cluster' in properties) {
      return [{type: 'cluster', position, cluster: {...feature, properties}}];
    }
    return properties.pinIndex === selectedPinIndex ? [] : [{type: 'pin', position, pinIndex: properties.pinIndex}];
  });
  if (selectedPinIndex !== undefined && pins[selectedPinIndex]) {
    subjects.push({type: 'selectedPin', position: pins[selectedPinIndex], pinIndex: selectedPinIndex});
  }
  if (userPosition) {
    subjects.push({type: 'userPosition', position: userPosition});
  }
  return subjects.map(subject => createMarker(subject, bounds));
}
