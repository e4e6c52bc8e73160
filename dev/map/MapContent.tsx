import type {Map as LeafletMap, LeafletMouseEvent} from 'leaflet';
import {useEffect, useMemo} from 'react';
import {useTheme} from 'styled-components/native';
import {ClusterBubble} from '../../src/components/section/map/ClusterBubble';
import {getClusterLabel, USER_POSITION_LABEL} from '../../src/components/section/map/markerLabels';
import type {Viewport} from '../../src/domain/map/Camera';
import {getMemberIndexes, type Cluster} from '../../src/domain/map/clusterIndex';
import {findOverlappingPins} from '../../src/domain/map/findOverlappingPins';
import {resolveClusterPress} from '../../src/domain/map/resolveClusterPress';
import type {MapSurfaceProps} from '../../src/services/MapSurfaceProps';
import {BaseLayer} from './BaseLayer';
import {buildClusterIndex} from './buildClusterIndex';
import {LeafletMarker} from './LeafletMarker';
import {listVisibleMarkers, type VisibleMarker} from './listVisibleMarkers';
import {MAP_COLORS} from './mapColors';
import {MarkerButton} from './MarkerButton';
import {MarkerImage} from './MarkerImage';
import {PlaceLabels} from './PlaceLabels';
import {useMapView} from './useMapView';
import {usePreviewCamera} from './usePreviewCamera';

interface Props extends MapSurfaceProps {
  map: LeafletMap;
  viewport: Viewport;
}

export function MapContent(props: Props) {
  const {map, viewport, pins, overlayInsets, getPinLabel, onPinsPress, onBackgroundPress} = props;
  const {colorScheme} = useTheme();
  const view = useMapView(map);
  const moveCamera = usePreviewCamera(map, props, viewport);
  const clusterIndex = useMemo(() => buildClusterIndex(pins), [pins]);
  const markers = listVisibleMarkers(clusterIndex, view, props);

  useEffect(() => {
    const layer = new BaseLayer(MAP_COLORS[colorScheme]).addTo(map);
    return () => void layer.remove();
  }, [map, colorScheme]);

  useEffect(() => {
    function handleClick({originalEvent}: LeafletMouseEvent) {
      if (!originalEvent.composedPath().includes(map.getPanes().markerPane)) {
        onBackgroundPress();
      }
    }
    map.on('click', handleClick);
    return () => void map.off('click', handleClick);
  }, [map, onBackgroundPress]);

  function handleClusterPress(cluster: Cluster) {
    const memberIndexes = getMemberIndexes(clusterIndex, cluster);
    const action = resolveClusterPress({pins, memberIndexes, currentZoom: view.zoom, viewport});
    if (action.type === 'select') {
      onPinsPress(action.pinIndexes);
    } else {
      moveCamera(action.camera);
    }
  }

  function renderMarkerContent(marker: VisibleMarker) {
    switch (marker.type) {
      case 'userPosition':
        return <MarkerImage name="userPosition" label={USER_POSITION_LABEL} />;
      case 'cluster': {
        const localeCount = marker.cluster.properties.point_count;
        return (
          <MarkerButton
            label={getClusterLabel(localeCount)}
            testId="map-cluster"
            onPress={() => handleClusterPress(marker.cluster)}
          >
            <ClusterBubble localeCount={localeCount} />
          </MarkerButton>
        );
      }
      case 'pin':
      case 'selectedPin':
        return (
          <MarkerButton
            label={getPinLabel(marker.pinIndex)}
            testId={`map-pin-${marker.pinIndex}`}
            onPress={() => onPinsPress(findOverlappingPins(pins, marker.pinIndex))}
          >
            <MarkerImage name={marker.type} />
          </MarkerButton>
        );
    }
  }

  return (
    <>
      <PlaceLabels map={map} markers={markers} overlayInsets={overlayInsets} />
      {markers.map(marker => (
        <LeafletMarker key={marker.key} map={map} position={marker.position} metrics={marker.metrics}>
          {renderMarkerContent(marker)}
        </LeafletMarker>
      ))}
    </>
  );
}
