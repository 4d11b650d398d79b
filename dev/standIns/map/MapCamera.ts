import { Map as LeafletMap } from 'leaflet';
import { wrapLongitude } from '../../../src/geometry/earth';
import type { Camera, Point } from '../../../src/geometry/types';
import {
  clampZoom,
  createViewport,
  getFrameCenter,
  MAX_ZOOM,
  MIN_ZOOM,
  projectToScreen,
  unprojectFromScreen,
  type MapFrame,
  type Viewport,
} from '../../../src/geometry/viewport';

/** Leaflet rounds its position to whole pixels, in two places. */
const MAX_ROUNDING_ERROR_DP = 2;

function getViewCenter({ width, height }: MapFrame): Point {
  return { x: width / 2, y: height / 2 };
}

/** Gives a Leaflet map a padded camera with sub-pixel accuracy. */
export class MapCamera {
  readonly map: LeafletMap;
  /** Whether the move that Leaflet is starting comes from `moveTo`. */
  isStartingMove = false;
  /** 0 unless an animation is running. */
  private animationEndMs = 0;

  constructor(
    container: HTMLElement,
    private frame: MapFrame,
    private requestedCamera: Camera,
  ) {
    this.map = new LeafletMap(container, {
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      zoomSnap: 0,
      attributionControl: false,
      zoomControl: false,
      doubleClickZoom: false,
      keyboard: false,
      bounceAtZoomLimits: false,
      fadeAnimation: false,
      trackResize: false,
      // A CSS zoom animation emits no `move` events, so shapes could not follow it.
      zoomAnimation: false,
    });
    this.map.on('movestart moveend', () => (this.animationEndMs = 0));
    this.moveTo(requestedCamera);
  }

  /** Returns the requested camera exactly, until the map has moved away from it. */
  getViewport(): Viewport {
    const { frame, map } = this;
    const zoom = map.getZoom();
    const unpaddedFrame = { ...frame, padding: { top: 0, bottom: 0 } };
    const shown = createViewport({ ...map.getCenter().wrap(), zoom }, unpaddedFrame);
    const center = getFrameCenter(frame);
    const requested = projectToScreen(shown, this.requestedCamera);
    const isAtRequestedCamera =
      Math.abs(zoom - this.requestedCamera.zoom) < 1e-9 &&
      Math.hypot(requested.x - center.x, requested.y - center.y) < MAX_ROUNDING_ERROR_DP;
    const camera = isAtRequestedCamera
      ? this.requestedCamera
      : { ...unprojectFromScreen(shown, center), zoom };
    return createViewport(camera, frame);
  }

  moveTo(camera: Camera, durationMs = 0): void {
    const zoom = clampZoom(camera.zoom);
    this.requestedCamera = { lat: camera.lat, lng: camera.lng, zoom };
    const viewport = createViewport(this.requestedCamera, this.frame);
    const center = unprojectFromScreen(viewport, getViewCenter(this.frame));
    this.isStartingMove = true;
    if (durationMs > 0) {
      const { lng } = this.map.getCenter();
      const nearestCenter = { ...center, lng: lng + wrapLongitude(center.lng - lng) };
      this.map.flyTo(nearestCenter, zoom, { duration: durationMs / 1_000 });
      this.animationEndMs = performance.now() + durationMs;
    } else {
      this.map.setView(center, zoom, { animate: false });
    }
    this.isStartingMove = false;
  }

  /** Keeps the camera, or the animation towards it, at the centre of the new `frame`. */
  setFrame(frame: MapFrame): void {
    const isAnimating = this.animationEndMs > 0;
    const camera = isAnimating ? this.requestedCamera : this.getViewport().camera;
    const remainingMs = this.animationEndMs - performance.now();
    this.frame = frame;
    this.map.invalidateSize({ pan: false });
    this.moveTo(camera, remainingMs);
  }
}
