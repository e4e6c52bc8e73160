import {point, type Map as LeafletMap, type Point} from 'leaflet';
import {wrapLongitude} from '../../src/domain/geo/wrapLongitude';
import type {Camera} from '../../src/domain/map/Camera';
import type {MapSurfaceProps} from '../../src/services/MapSurfaceProps';

type OverlayInsets = MapSurfaceProps['overlayInsets'];

/** Returns the offset from the map's center to the viewport's center. */
function getCenterOffset({top, bottom}: OverlayInsets): Point {
  return point(0, (top - bottom) / 2);
}

export function getCamera(map: LeafletMap, overlayInsets: OverlayInsets): Camera {
  const {lat, lng} = map.unproject(map.project(map.getCenter()).add(getCenterOffset(overlayInsets)));
  return {center: {lat, lon: lng}, zoom: map.getZoom()};
}

export function setCamera(map: LeafletMap, {center, zoom}: Camera, overlayInsets: OverlayInsets, mayAnimate: boolean) {
  const viewportCenter = map.project([center.lat, wrapLongitude(center.lon, map.getCenter().lng)], zoom);
  const mapCenter = map.unproject(viewportCenter.subtract(getCenterOffset(overlayInsets)), zoom);
  // By default Leaflet animates only a move that stays within the current view.
  map.setView(mapCenter, zoom, mayAnimate ? {} : {animate: false});
}
