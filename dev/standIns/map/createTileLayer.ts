import { GridLayer, TileLayer, type Coords, type DoneCallback } from 'leaflet';
import { MAX_ZOOM } from '../../../src/geometry/viewport';
import { resetCanvas } from './canvas';
import { drawLandscapeTile } from './drawLandscapeTile';
import type { MapStyle } from './mapStyles';

const TILE_URL: string | undefined = import.meta.env.PREVIEW_TILE_URL;
const MIN_LANDSCAPE_ZOOM = 12;

export const PROVIDER_LABEL = TILE_URL
  ? `Tiles: ${new URL(TILE_URL).host}`
  : 'Sample map, not real terrain';

class SampleTileLayer extends GridLayer {
  constructor(private readonly style: MapStyle) {
    super({ maxZoom: MAX_ZOOM, updateWhenIdle: false });
  }

  /** Keeps the tiles across `setView`, which a two-finger gesture calls on every frame. */
  override getEvents() {
    const { viewprereset, ...events } = super.getEvents!();
    return events;
  }

  override createTile(coords: Coords, done: DoneCallback) {
    const canvas = document.createElement('canvas');
    canvas.dataset.coords = JSON.stringify(coords);
    this.drawTile(canvas, coords).then(() => done(undefined, canvas));
    return canvas;
  }

  private async drawTile(canvas: HTMLCanvasElement, coords: Coords) {
    const draw =
      coords.z >= MIN_LANDSCAPE_ZOOM
        ? drawLandscapeTile
        : (await import('./drawWorldTile')).drawWorldTile;
    // One task per tile keeps input responsive.
    await new Promise((resolve) => setTimeout(resolve));
    if (canvas.isConnected) {
      // Tiles overlap by 1 dp, which hides the seams at fractional zoom levels.
      canvas.style.width = canvas.style.height = '257px';
      draw(resetCanvas(canvas, { width: 257, height: 257 }), coords, this.style);
    }
  }
}

export function createTileLayer(style: MapStyle): GridLayer {
  return TILE_URL
    ? new TileLayer(TILE_URL, { maxZoom: MAX_ZOOM, crossOrigin: true })
    : new SampleTileLayer(style);
}
