import {Marker} from 'react-native-maps';
import {ClusterBubble} from '../../components/section/map/ClusterBubble';
import {getClusterLabel} from '../../components/section/map/markerLabels';
import {getClusterMetrics} from '../../components/section/map/markerMetrics';
import {getFeaturePosition, type Cluster} from '../../domain/map/clusterIndex';
import {convertPositionToLatLng} from './mapCoordinates';

interface Props {
  cluster: Cluster;
  onPress: (cluster: Cluster) => void;
}

export function ClusterMarker({cluster, onPress}: Props) {
  const localeCount = cluster.properties.point_count;
  const {anchorY, zIndex} = getClusterMetrics(localeCount);

  // Without tracksViewChanges Android can capture the bubble before its layout. Tracking stops once the view is idle.
  return (
    <Marker
      coordinate={convertPositionToLatLng(getFeaturePosition(cluster))}
      anchor={{x: 0.5, y: anchorY}}
      zIndex={zIndex}
      tracksViewChanges
      accessibilityLabel={getClusterLabel(localeCount)}
      onPress={() => onPress(cluster)}
    >
      <ClusterBubble localeCount={localeCount} />
    </Marker>
  );
}
