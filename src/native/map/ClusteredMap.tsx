import {useMemo, useRef} from 'react';
import {StyleSheet} from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import type {MapPressEvent} from 'react-native-maps';
import {useTheme} from 'styled-components/native';
import type {Viewport} from '../../domain/map/Camera';
import {CLUSTER_OPTIONS, getMemberIndexes, type Cluster, type ClusterIndex} from '../../domain/map/clusterIndex';
import {findOverlappingPins} from '../../domain/map/findOverlappingPins';
import {resolveClusterPress} from '../../domain/map/resolveClusterPress';
import type {MapSurfaceProps} from '../../services/MapSurfaceProps';
import {ClusterMarker} from './ClusterMarker';
import {createMarkerElements} from './createMarkerElements';
import {MarkerContext} from './MarkerContext';
import {useMapKey} from './useMapKey';
import {useNativeCamera} from './useNativeCamera';

interface Props extends MapSurfaceProps {
  viewport: Viewport;
}

const MAP_OPTIONS = {
  // On iOS this would start an app-wide LayoutAnimation after each pan.
  animationEnabled: false,
  // The spiral hides every cluster. Overlapping pins open as a list instead.
  spiralEnabled: false,
  // Android's toolbar would bypass the chosen navigation app.
  toolbarEnabled: false,
  moveOnMarkerPress: false,
  poiClickEnabled: false,
  // The camera arithmetic assumes a flat map with north at the top.
  pitchEnabled: false,
  rotateEnabled: false,
};

export function ClusteredMap(props: Props) {
  const {pins, selectedPinIndex, userPosition, overlayInsets, viewport, getPinLabel, onPinsPress, onBackgroundPress} =
    props;
  const {colorScheme} = useTheme();
  const mapKey = useMapKey(pins, colorScheme);
  const {camera, moveCamera, cameraProps} = useNativeCamera(props, viewport);
  const clusterIndexRef = useRef<ClusterIndex>(null);
  const markerElements = useMemo(() => createMarkerElements(pins), [pins]);

  function handlePinPress(pinIndex: number) {
    onPinsPress(findOverlappingPins(pins, pinIndex));
  }

  function handleClusterPress(cluster: Cluster) {
    if (!clusterIndexRef.current) {
      return;
    }
    const memberIndexes = getMemberIndexes(clusterIndexRef.current, cluster);
    const action = resolveClusterPress({pins, memberIndexes, currentZoom: camera.zoom, viewport});
    if (action.type === 'select') {
      onPinsPress(action.pinIndexes);
    } else {
      moveCamera(action.camera);
    }
  }

  function handleMapPress({nativeEvent}: MapPressEvent) {
    // A marker's press event bubbles to the map.
    if (nativeEvent.action !== 'marker-press') {
      onBackgroundPress();
    }
  }

  function renderCluster(cluster: Cluster) {
    return <ClusterMarker key={cluster.properties.cluster_id} cluster={cluster} onPress={handleClusterPress} />;
  }

  return (
    <MarkerContext value={{selectedPinIndex, userPosition, getPinLabel, onPinPress: handlePinPress}}>
      <ClusteredMapView
        key={mapKey}
        {...MAP_OPTIONS}
        {...CLUSTER_OPTIONS}
        {...cameraProps}
        style={StyleSheet.absoluteFill}
        userInterfaceStyle={colorScheme}
        // Keeps the provider's logo and legal link uncovered, and makes regions refer to the viewport.
        mapPadding={{...overlayInsets, left: 0, right: 0}}
        superClusterRef={clusterIndexRef}
        renderCluster={renderCluster}
        onPress={handleMapPress}
      >
        {markerElements}
      </ClusteredMapView>
    </MarkerContext>
  );
}
