import { anchorCamera } from '../geometry/camera';
import { getPointDistance } from '../geometry/planar';
import type { Camera, Point } from '../geometry/types';
import { clampZoom, unprojectFromScreen, type Viewport } from '../geometry/viewport';

function getCentroid([first, second = first]: Point[]): Point {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

/** The lower bound keeps the ratio of two spans finite, and at 1 for a single finger. */
function getSpan([first, second = first]: Point[]): number {
  return Math.max(1, getPointDistance(first, second));
}

/** Returns the camera that keeps the ground under `startPoints` below the fingers at `points`. */
export function computeGestureCamera(
  startViewport: Viewport,
  startPoints: Point[],
  points: Point[],
): Camera {
  const zoomDelta = Math.log2(getSpan(points) / getSpan(startPoints));
  return anchorCamera(
    startViewport,
    unprojectFromScreen(startViewport, getCentroid(startPoints)),
    getCentroid(points),
    clampZoom(startViewport.camera.zoom + zoomDelta),
  );
}
