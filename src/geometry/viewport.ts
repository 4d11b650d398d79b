import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, wrapLongitude } from './earth';
import { projectToWorld, unprojectFromWorld } from './mercator';
import type { Bounds, Camera, LatLng, Point, Size } from './types';

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 20;

/** Nominal width in dp of the whole world at zoom 0. */
export const NOMINAL_TILE_SIZE = 256;

/** Insets in dp. They lift the provider's logo and move the camera centre. */
export interface MapPadding {
  top: number;
  bottom: number;
}

/** The map view's size in dp and its padding. */
export interface MapFrame extends Size {
  padding: MapPadding;
}

/** Converts between screen points and coordinates without a call to the native map. */
export interface Viewport {
  camera: Camera;
  frame: MapFrame;
  /** Width in dp of the whole world at zoom 0. */
  tileSize: number;
  /** Width in dp of the whole world at the camera's zoom. */
  worldSize: number;
  /** The screen's top left corner in world coordinates. */
  origin: Point;
}

export function clampZoom(zoom: number): number {
  return Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, zoom));
}

/** Returns the screen point at which the camera's coordinates appear. */
export function getFrameCenter({ width, height, padding }: MapFrame): Point {
  return { x: width / 2, y: (padding.top + height - padding.bottom) / 2 };
}

export function createViewport(
  camera: Camera,
  frame: MapFrame,
  tileSize = NOMINAL_TILE_SIZE,
): Viewport {
  const worldSize = tileSize * 2 ** camera.zoom;
  const worldCenter = projectToWorld(camera);
  const screenCenter = getFrameCenter(frame);
  const origin = {
    x: worldCenter.x - screenCenter.x / worldSize,
    y: worldCenter.y - screenCenter.y / worldSize,
  };
  return { camera, frame, tileSize, worldSize, origin };
}

/**
 * Derives the provider's real tile size from the `longitudeSpan` that it shows across `width`.
 * Google documents the nominal size as approximate.
 */
export function calibrateTileSize(zoom: number, longitudeSpan: number, width: number): number {
  return (width * 360) / longitudeSpan / 2 ** zoom;
}

/** Projects `position` in the copy of the world that is nearest to the camera. */
export function projectToScreen(viewport: Viewport, position: LatLng): Point {
  return projectNearLongitude(viewport, position, viewport.camera.lng);
}

/** Projects `points` so that no segment jumps across the world at the antimeridian. */
export function projectPathToScreen(viewport: Viewport, points: readonly LatLng[]): Point[] {
  let lng = viewport.camera.lng;
  return points.map((position) => {
    lng += wrapLongitude(position.lng - lng);
    return projectNearLongitude(viewport, position, lng);
  });
}

function projectNearLongitude(viewport: Viewport, position: LatLng, referenceLng: number): Point {
  const { origin, worldSize } = viewport;
  const world = projectToWorld(position);
  const worldCopyOffset = Math.round((referenceLng - position.lng) / 360);
  return {
    x: (world.x + worldCopyOffset - origin.x) * worldSize,
    y: (world.y - origin.y) * worldSize,
  };
}

export function unprojectFromScreen({ origin, worldSize }: Viewport, point: Point): LatLng {
  return unprojectFromWorld({
    x: origin.x + point.x / worldSize,
    y: origin.y + point.y / worldSize,
  });
}

/** Returns the ground distance of one dp at the camera's latitude. */
export function getMetersPerDp({ camera, worldSize }: Viewport): number {
  return (2 * Math.PI * EARTH_RADIUS_M * Math.cos(camera.lat * RADIANS_PER_DEGREE)) / worldSize;
}

/** Returns the bounds of the whole frame, extended by `margin` dp on every side. */
export function getVisibleBounds(viewport: Viewport, margin = 0): Bounds {
  const { width, height } = viewport.frame;
  const northWest = unprojectFromScreen(viewport, { x: -margin, y: -margin });
  const south = unprojectFromScreen(viewport, { x: 0, y: height + margin }).lat;
  const longitudeSpan = ((width + 2 * margin) / viewport.worldSize) * 360;
  return { south, west: northWest.lng, north: northWest.lat, east: northWest.lng + longitudeSpan };
}
