import {divIcon, marker, type Map as LeafletMap} from 'leaflet';
import {useLayoutEffect, useState, type ReactNode} from 'react';
import {createPortal} from 'react-dom';
import type {MarkerMetrics} from '../../src/components/section/map/markerMetrics';
import type {Position} from '../../src/domain/geo/Position';

interface Props {
  map: LeafletMap;
  position: Position;
  metrics: MarkerMetrics;
  children: ReactNode;
}

/** Leaflet adds a marker's y coordinate to its z-index, so one step must exceed the height of the map. */
const Z_INDEX_STEP = 10_000;

export function LeafletMarker({map, position: {lat, lon}, metrics: {size, anchorY, zIndex}, children}: Props) {
  const [element] = useState(() => document.createElement('div'));
  const [layer] = useState(() =>
    marker([lat, lon], {icon: divIcon({html: element, className: 'map-marker', iconSize: [0, 0]}), keyboard: false}),
  );

  useLayoutEffect(() => {
    layer.addTo(map);
    return () => void layer.remove();
  }, [map, layer]);

  // Updating the layer in place keeps the keyboard focus on a pin that becomes selected.
  useLayoutEffect(() => {
    layer.setLatLng([lat, lon]).setZIndexOffset(zIndex * Z_INDEX_STEP);
  }, [layer, lat, lon, zIndex]);

  return createPortal(<div style={{width: size, translate: `-50% ${-size * anchorY}px`}}>{children}</div>, element);
}
