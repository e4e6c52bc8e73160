import type {LatLng, Region} from 'react-native-maps';
import type {Position} from '../../domain/geo/Position';
import {wrapLongitude} from '../../domain/geo/wrapLongitude';
import type {Camera, Viewport} from '../../domain/map/Camera';
import {getLongitudeSpan, getProjectedCenter, projectPosition, unprojectPoint} from '../../domain/map/mercator';

/**
 * A region is shorter than the viewport so that its width alone sets the zoom.
 * iOS adds the safe area to mapPadding, and would otherwise zoom out a little on every move.
 */
const REGION_HEIGHT_RATIO = 0.7;

export function convertPositionToLatLng({lat, lon}: Position): LatLng {
  return {latitude: lat, longitude: lon};
}

export function convertCameraToRegion({center, zoom}: Camera, viewport: Viewport): Region {
  const {x, y} = projectPosition(center, zoom);
  const halfHeight = (viewport.height * REGION_HEIGHT_RATIO) / 2;
  const north = unprojectPoint({x, y: y - halfHeight}, zoom).lat;
  const south = unprojectPoint({x, y: y + halfHeight}, zoom).lat;

  return {
    latitude: (north + south) / 2,
    longitude: wrapLongitude(center.lon),
    latitudeDelta: north - south,
    longitudeDelta: getLongitudeSpan(viewport.width, zoom),
  };
}

export function convertRegionToCamera(region: Region, viewport: Viewport): Camera {
  const {latitude, longitude, latitudeDelta, longitudeDelta} = region;
  // Android reports a negative longitudeDelta for a region that crosses the antimeridian.
  const lonSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  const center = getProjectedCenter({
    south: latitude - latitudeDelta / 2,
    west: longitude - lonSpan / 2,
    north: latitude + latitudeDelta / 2,
    east: longitude + lonSpan / 2,
  });

  return {center, zoom: Math.log2(getLongitudeSpan(viewport.width, 0) / lonSpan)};
}
