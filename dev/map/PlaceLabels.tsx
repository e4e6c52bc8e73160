import type {Map as LeafletMap} from 'leaflet';
import {useMemo} from 'react';
import {createPortal} from 'react-dom';
import {useTheme} from 'styled-components/native';
import {useDirectory} from '../../src/hooks/dataset/useDirectory';
import type {MapSurfaceProps} from '../../src/services/MapSurfaceProps';
import {FONT_FAMILIES} from '../../src/theme/typography';
import {layOutLabels} from './layOutLabels';
import {listPlaceNames} from './listPlaceNames';
import type {VisibleMarker} from './listVisibleMarkers';

interface Props {
  map: LeafletMap;
  markers: VisibleMarker[];
  overlayInsets: MapSurfaceProps['overlayInsets'];
}

export function PlaceLabels({map, markers, overlayInsets}: Props) {
  const {colors} = useTheme();
  const directory = useDirectory();
  const placeNames = useMemo(() => listPlaceNames(directory), [directory]);

  const labels = layOutLabels(map, placeNames, markers, overlayInsets).map(({key, type, text, box}) => {
    const {x, y} = map.containerPointToLayerPoint(box.getCenter());
    const fontFamily = type === 'locale' ? FONT_FAMILIES.regular : FONT_FAMILIES.semiBold;
    return (
      <span
        key={key}
        aria-hidden
        className={`map-label map-label-${type}`}
        style={{left: x, top: y, fontFamily, color: colors.textSecondary}}
      >
        {text}
      </span>
    );
  });

  return createPortal(labels, map.getPanes().overlayPane);
}
