import {bounds, type Coords} from 'leaflet';
import type {Point} from '../../src/domain/map/mercator';
import type {Shape, WorldShapes} from './loadWorldShapes';
import type {MapColors} from './mapColors';

export const TILE_SIZE = 256;

/** About 1.5 km, in pixels at zoom 0. */
const BUILT_UP_RADIUS = 0.01;
const MIN_CITY_ZOOM = 10;
const GRATICULE_SPACING = 64;

interface TileContent extends WorldShapes {
  /** Projected at zoom 0. */
  pinPoints: Point[];
  colors: MapColors;
}

function createShapePath(shapes: Shape[], tile: Coords): Path2D {
  const path = new Path2D();
  const scale = 2 ** tile.z;

  // A shape that crosses the antimeridian also reaches the tile from an adjacent copy of the world.
  for (const worldOffset of [-scale, 0, scale]) {
    const origin = tile.add([worldOffset, 0]).multiplyBy(TILE_SIZE);
    const tileBounds = bounds(origin.divideBy(scale), origin.add([TILE_SIZE, TILE_SIZE]).divideBy(scale));
    for (const {points} of shapes.filter(shape => shape.bounds.intersects(tileBounds))) {
      const outline = new Path2D();
      points.forEach(({x, y}) => outline.lineTo(x * scale - origin.x, y * scale - origin.y));
      path.addPath(outline);
    }
  }
  return path;
}

/** Natural Earth has nothing to draw at city scale, so the surroundings of each locale stand in for built-up areas. */
function drawBuiltUpAreas(context: CanvasRenderingContext2D, tile: Coords, pinPoints: Point[], color: string) {
  const scale = 2 ** tile.z;
  const radius = Math.min(BUILT_UP_RADIUS * scale, TILE_SIZE / 2);

  for (const pinPoint of pinPoints) {
    const x = pinPoint.x * scale - tile.x * TILE_SIZE;
    const y = pinPoint.y * scale - tile.y * TILE_SIZE;
    if (Math.min(x, y) > -radius && Math.max(x, y) < TILE_SIZE + radius) {
      const gradient = context.createRadialGradient(x, y, radius / 4, x, y, radius);
      gradient.addColorStop(0, `${color}B0`);
      gradient.addColorStop(1, `${color}00`);
      context.fillStyle = gradient;
      context.fillRect(x - radius, y - radius, 2 * radius, 2 * radius);
    }
  }
}

export function drawTile(
  context: CanvasRenderingContext2D,
  tile: Coords,
  {land, borders, pinPoints, colors}: TileContent,
) {
  const landPath = createShapePath(land, tile);
  context.fillStyle = colors.water;
  context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);
  context.fillStyle = colors.land;
  context.fill(landPath);

  if (tile.z >= MIN_CITY_ZOOM) {
    context.clip(landPath);
    drawBuiltUpAreas(context, tile, pinPoints, colors.builtUpArea);
    context.fillStyle = colors.graticule;
    for (let offset = GRATICULE_SPACING / 2; offset < TILE_SIZE; offset += GRATICULE_SPACING) {
      context.fillRect(offset, 0, 1, TILE_SIZE);
      context.fillRect(0, offset, TILE_SIZE, 1);
    }
  }

  context.strokeStyle = colors.border;
  context.stroke(createShapePath(borders, tile));
}
