import type {LatLngBounds, Map as LeafletMap} from 'leaflet';
import {useLayoutEffect, useState} from 'react';

export interface MapView {
  bounds: LatLngBounds;
  zoom: number;
}

function getMapView(map: LeafletMap): MapView {
  return {bounds: map.getBounds(), zoom: map.getZoom()};
}

/** Returns what map shows, and renders again as it moves. */
export function useMapView(map: LeafletMap): MapView {
  const [view, setView] = useState(() => getMapView(map));

  useLayoutEffect(() => {
    const updateView = () => setView(getMapView(map));
    map.on('move', updateView);
    return () => void map.off('move', updateView);
  }, [map]);

  return view;
}
