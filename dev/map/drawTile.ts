import {bounds, type Coords} from 'leaflet';
import type {Shape, WorldShapes} from './loadWorldShapes';
import type {MapColors} from './mapColors';

export const TILE_SIZE = 256;

/** Natural Earth has nothing to draw at city scale, where a grid shows that the map moves. */
const MIN_CITY_ZOOM = 12;
const GRATICULE_SPACING = 64;

interface TileContent extends WorldShapes {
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

export function drawTile(context: CanvasRenderingContext2D, tile: Coords, {land, borders, colors}: TileContent) {
  const landPath = createShapePath(land, tile);
  context.fillStyle = colors.water;
  context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);
  context.fillStyle = colors.land;
  context.fill(landPath);

  if (tile.z >= MIN_CITY_ZOOM) {
    context.clip(landPath);
    context.fillStyle = colors.graticule;
    for (let offset = GRATICULE_SPACING / 2; offset < TILE_SIZE; offset += GRATICULE_SPACING) {
      context.fillRect(offset, 0, 1, TILE_SIZE);
      context.fillRect(0, offset, TILE_SIZE, 1);
    }
  }

  context.strokeStyle = colors.border;
  context.stroke(createShapePath(borders, tile));
}
