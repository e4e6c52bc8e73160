import {bounds, point, type Bounds, type Map as LeafletMap, type Point} from 'leaflet';
import type {Position} from '../../src/domain/geo/Position';
import {wrapLongitude} from '../../src/domain/geo/wrapLongitude';
import type {MapSurfaceProps} from '../../src/services/MapSurfaceProps';
import type {PlaceName, PlaceType} from './listPlaceNames';
import type {VisibleMarker} from './listVisibleMarkers';

export interface Label extends PlaceName {
  /** In pixels from the map's top left corner. */
  box: Bounds;
}

/** characterWidth is an upper estimate for the type's font in map.css. */
const LABEL_RULES: Record<PlaceType, {minZoom: number; maxZoom: number; characterWidth: number}> = {
  country: {minZoom: 0, maxZoom: 5, characterWidth: 8.5},
  city: {minZoom: 4.5, maxZoom: 16, characterWidth: 7.2},
  locale: {minZoom: 12, maxZoom: Infinity, characterWidth: 6.2},
};

const LABEL_HEIGHT = 16;
const LABEL_SPACING = point(14, 14);
const MAX_LABEL_COUNT = 18;
const LOCATE_BUTTON_CORNER_SIZE = point(72, 84);
/** Vertical offsets to try, in order: on the position, below a pin, then clear of a cluster. */
const NEAR_OFFSETS = [0, 11, -11];
const ALL_OFFSETS = [...NEAR_OFFSETS, 26, -26, 44, -44];
/** Below this zoom level a large offset would move a name into another province or country. */
const MIN_ZOOM_FOR_ALL_OFFSETS = 8;

function normalizeName(text: string): string {
  return text.toLowerCase().replace(/ city$/, '');
}

function createBox(center: Point, width: number, height: number): Bounds {
  return bounds(center.subtract([width / 2, height / 2]), center.add([width / 2, height / 2]));
}

/** Returns the first of placeNames that fit in the uncovered area without touching a marker or one another. */
export function layOutLabels(
  map: LeafletMap,
  placeNames: PlaceName[],
  markers: VisibleMarker[],
  overlayInsets: MapSurfaceProps['overlayInsets'],
): Label[] {
  const zoom = map.getZoom();
  const offsets = zoom < MIN_ZOOM_FOR_ALL_OFFSETS ? NEAR_OFFSETS : ALL_OFFSETS;
  const centerLon = map.getCenter().lng;
  const getPoint = ({lat, lon}: Position) => map.latLngToContainerPoint([lat, wrapLongitude(lon, centerLon)]);
  const area = bounds([0, overlayInsets.top], map.getSize().subtract([0, overlayInsets.bottom]));
  const occupiedBoxes = markers.map(({position, metrics: {size, anchorY}}) =>
    createBox(getPoint(position).add([0, (0.5 - anchorY) * size]), size, size),
  );
  occupiedBoxes.push(bounds(area.getBottomRight().subtract(LOCATE_BUTTON_CORNER_SIZE), area.getBottomRight()));

  function findFreeBox({type, text, position}: PlaceName): Bounds | undefined {
    const {minZoom, maxZoom, characterWidth} = LABEL_RULES[type];
    if (zoom < minZoom || zoom >= maxZoom || !area.contains(getPoint(position))) {
      return undefined;
    }
    const boxes = offsets.map(offsetY =>
      createBox(getPoint(position).add([0, offsetY]), (text.length + 1) * characterWidth, LABEL_HEIGHT),
    );
    return boxes.find(box => area.contains(box) && !occupiedBoxes.some(occupiedBox => occupiedBox.overlaps(box)));
  }

  const labels: Label[] = [];
  for (const placeName of placeNames) {
    const box = findFreeBox(placeName);
    if (box && labels.every(label => normalizeName(label.text) !== normalizeName(placeName.text))) {
      labels.push({...placeName, box});
      occupiedBoxes.push(bounds(box.getTopLeft().subtract(LABEL_SPACING), box.getBottomRight().add(LABEL_SPACING)));
    }
    if (labels.length === MAX_LABEL_COUNT) {
      break;
    }
  }
  return labels;
}
