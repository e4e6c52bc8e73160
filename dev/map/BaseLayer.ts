import {GridLayer, type Coords, type DoneCallback} from 'leaflet';
import {drawTile, TILE_SIZE} from './drawTile';
import {loadWorldShapes} from './loadWorldShapes';
import type {MapColors} from './mapColors';

/** Draws its tiles in the browser, so the preview needs no tile service. */
export class BaseLayer extends GridLayer {
  private readonly colors: MapColors;

  constructor(colors: MapColors) {
    super({tileSize: TILE_SIZE, updateWhenIdle: false});
    this.colors = colors;
  }

  protected override createTile(tile: Coords, onDone: DoneCallback): HTMLElement {
    const pixelRatio = Math.ceil(window.devicePixelRatio);
    const canvas = document.createElement('canvas');
    canvas.width = TILE_SIZE * pixelRatio;
    canvas.height = TILE_SIZE * pixelRatio;
    const context = canvas.getContext('2d');
    if (!context) {
      throw new Error('canvas.getContext("2d") returned null');
    }

    context.scale(pixelRatio, pixelRatio);
    void loadWorldShapes(tile.z).then(shapes => {
      drawTile(context, tile, {...shapes, colors: this.colors});
      onDone(undefined, canvas);
    });
    return canvas;
  }
}
