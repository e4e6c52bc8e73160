import type {Position as Coordinates} from 'geojson';
import {bounds, point, type Bounds, type Point} from 'leaflet';
import {feature, mesh} from 'topojson-client';
import type {GeometryCollection, Topology} from 'topojson-specification';
import detailedAtlasUrl from 'world-atlas/countries-10m.json?url';
import overviewAtlasUrl from 'world-atlas/countries-50m.json?url';
import {wrapLongitude} from '../../src/domain/geo/wrapLongitude';
import {projectPosition} from '../../src/domain/map/mercator';

/** A ring or a line, projected at zoom 0. */
export interface Shape {
  points: Point[];
  bounds: Bounds;
}

export interface WorldShapes {
  land: Shape[];
  borders: Shape[];
}

const MIN_DETAILED_ZOOM = 6;

const shapesByUrl = new Map<string, Promise<WorldShapes>>();

function projectShape(coordinates: Coordinates[]): Shape {
  // A ring that crosses the antimeridian continues past it, instead of jumping across the world.
  let previousLon = 0;
  const points = coordinates.map(([lon = 0, lat = 0]) => {
    previousLon = wrapLongitude(lon, previousLon);
    const {x, y} = projectPosition({lat, lon: previousLon}, 0);
    return point(x, y);
  });
  return {points, bounds: bounds(points)};
}

async function fetchWorldShapes(url: string): Promise<WorldShapes> {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  // The file belongs to a pinned package, so its structure is not validated.
  const atlas = (await response.json()) as Topology<{countries: GeometryCollection}>;
  const {countries} = atlas.objects;

  const rings = feature(atlas, countries).features.flatMap(({geometry}) => {
    if (geometry.type === 'MultiPolygon') {
      return geometry.coordinates.flat();
    }
    return geometry.type === 'Polygon' ? geometry.coordinates : [];
  });
  const borders = mesh(atlas, countries, (country, neighbor) => country !== neighbor).coordinates;
  return {land: rings.map(projectShape), borders: borders.map(projectShape)};
}

/** Loads the Natural Earth scale that suits zoom, once for each scale. */
export function loadWorldShapes(zoom: number): Promise<WorldShapes> {
  const url = zoom < MIN_DETAILED_ZOOM ? overviewAtlasUrl : detailedAtlasUrl;
  const shapes = shapesByUrl.get(url) ?? fetchWorldShapes(url);
  shapesByUrl.set(url, shapes);
  return shapes;
}
