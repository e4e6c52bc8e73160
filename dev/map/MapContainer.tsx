import {map as createMap, type Map as LeafletMap} from 'leaflet';
import 'leaflet/dist/leaflet.css';
import {useEffect, useEffectEvent, useRef, useState, type ReactNode} from 'react';
import {useTheme} from 'styled-components/native';
import {MIN_ZOOM} from '../../src/domain/map/Camera';
import './map.css';
import {MAP_COLORS} from './mapColors';

interface Props {
  /** Called once, before children first renders. */
  onCreate: (map: LeafletMap) => void;
  children: (map: LeafletMap) => ReactNode;
}

const MAX_ZOOM = 18;

/** Owns the Leaflet map and keeps it the size of its parent. */
export function MapContainer({onCreate, children}: Props) {
  const {colorScheme} = useTheme();
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LeafletMap>();
  const handleCreate = useEffectEvent(onCreate);

  useEffect(() => {
    const container = containerRef.current;
    if (!container) {
      return undefined;
    }
    const createdMap = createMap(container, {
      center: [0, 0],
      zoom: MIN_ZOOM,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      zoomSnap: 0,
      maxBounds: [
        [-85, -Infinity],
        [85, Infinity],
      ],
      maxBoundsViscosity: 1,
      zoomControl: false,
      attributionControl: false,
      trackResize: false,
    });
    handleCreate(createdMap);
    setMap(createdMap);

    // A hidden container measures 0 x 0, and the map keeps its last size until it is shown again.
    const observer = new ResizeObserver(() => container.clientWidth > 0 && createdMap.invalidateSize());
    observer.observe(container);
    return () => {
      observer.disconnect();
      createdMap.remove();
    };
  }, []);

  return (
    <>
      <div
        ref={containerRef}
        role="region"
        aria-label="Map"
        className="map-container"
        style={{background: MAP_COLORS[colorScheme].water}}
      />
      {map && children(map)}
    </>
  );
}
