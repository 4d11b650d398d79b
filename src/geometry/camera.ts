import { projectBoundsToWorld, unprojectFromWorld } from './mercator';
import type { Bounds, Camera, LatLng, Point } from './types';
import {
  clampZoom,
  createViewport,
  getFrameCenter,
  NOMINAL_TILE_SIZE,
  projectToScreen,
  unprojectFromScreen,
  type MapFrame,
  type MapPadding,
  type Viewport,
} from './viewport';

/** Close enough to draw a field, and the limit for fitting a single position. */
export const DETAIL_ZOOM = 17;

export const NO_PADDING: MapPadding = { top: 0, bottom: 0 };

const FIT_MARGIN_DP = 48;
const MAX_FIT_ZOOM = 19;

/** Returns the margin, reduced where it would take most of a short `extent`. */
function limitMargin(marginDp: number, extent: number): number {
  return Math.min(marginDp, extent / 5);
}

function getInnerHeight({ height, padding }: MapFrame): number {
  return Math.max(1, height - padding.top - padding.bottom);
}

/** Returns the camera that centres `bounds` in the padded `frame`, as large as fits. */
export function fitCameraToBounds(
  bounds: Bounds,
  frame: MapFrame,
  marginDp = FIT_MARGIN_DP,
): Camera {
  const { min, max } = projectBoundsToWorld(bounds);
  const innerHeight = getInnerHeight(frame);
  const worldSize = Math.min(
    (frame.width - 2 * limitMargin(marginDp, frame.width)) / (max.x - min.x),
    (innerHeight - 2 * limitMargin(marginDp, innerHeight)) / (max.y - min.y),
  );
  const zoom = Number.isFinite(worldSize) ? Math.log2(worldSize / NOMINAL_TILE_SIZE) : DETAIL_ZOOM;
  return {
    ...unprojectFromWorld({ x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 }),
    zoom: clampZoom(Math.min(zoom, MAX_FIT_ZOOM)),
  };
}

/** Returns the camera at `zoom` that shows `position` at the screen point `point`. */
export function anchorCamera(
  { frame, tileSize }: Viewport,
  position: LatLng,
  point: Point,
  zoom: number,
): Camera {
  const centered = createViewport({ ...position, zoom }, frame, tileSize);
  const center = getFrameCenter(frame);
  const mirroredPoint = { x: 2 * center.x - point.x, y: 2 * center.y - point.y };
  return { ...unprojectFromScreen(centered, mirroredPoint), zoom };
}

/** Returns the camera after the smallest pan, or zoom out, that brings `bounds` into view. */
export function revealBounds(viewport: Viewport, bounds: Bounds): Camera {
  const { camera, frame, worldSize } = viewport;
  const fittedCamera = fitCameraToBounds(bounds, frame);
  const { min, max } = projectBoundsToWorld(bounds);
  const innerHeight = getInnerHeight(frame);
  const slackX = frame.width / 2 - limitMargin(FIT_MARGIN_DP, frame.width);
  const slackY = innerHeight / 2 - limitMargin(FIT_MARGIN_DP, innerHeight);
  const maxOffsetX = slackX - ((max.x - min.x) * worldSize) / 2;
  const maxOffsetY = slackY - ((max.y - min.y) * worldSize) / 2;
  if (maxOffsetX < 0 || maxOffsetY < 0) {
    return fittedCamera;
  }
  const center = getFrameCenter(frame);
  const { x, y } = projectToScreen(viewport, fittedCamera);
  const target = {
    x: Math.max(center.x - maxOffsetX, Math.min(center.x + maxOffsetX, x)),
    y: Math.max(center.y - maxOffsetY, Math.min(center.y + maxOffsetY, y)),
  };
  return anchorCamera(viewport, fittedCamera, target, camera.zoom);
}

/** Returns the viewport that shows the same ground at the screen's centre within `frame`. */
export function reframeViewport(viewport: Viewport, frame: MapFrame): Viewport {
  const { width, height } = viewport.frame;
  const position = unprojectFromScreen(viewport, { x: width / 2, y: height / 2 });
  const camera = anchorCamera(
    { ...viewport, frame },
    position,
    { x: frame.width / 2, y: frame.height / 2 },
    viewport.camera.zoom,
  );
  return createViewport(camera, frame, viewport.tileSize);
}

/** Returns the camera of the whole screen, which does not depend on the current padding. */
export function getUnpaddedCamera(viewport: Viewport): Camera {
  return reframeViewport(viewport, { ...viewport.frame, padding: NO_PADDING }).camera;
}

/** Whether both viewports show the same ground, to a fraction of a dp. */
export function isSameView(a: Viewport, b: Viewport): boolean {
  const corners = [
    { x: 0, y: 0 },
    { x: b.frame.width, y: b.frame.height },
  ];
  return (
    a.frame.width === b.frame.width &&
    a.frame.height === b.frame.height &&
    corners.every((corner) => {
      const { x, y } = projectToScreen(a, unprojectFromScreen(b, corner));
      return Math.hypot(x - corner.x, y - corner.y) < 0.25;
    })
  );
}
