import type { LatLng, Point } from '../geometry/types';
import { projectToScreen, unprojectFromScreen, type Viewport } from '../geometry/viewport';
import type { Shape } from '../model/shape';
import { getRings } from './rings';
import { filterShapesNear, findNearest } from './screenGeometry';

const SNAP_RADIUS_DP = 16;

/** Returns the exact coordinates of a vertex near `point`, or else those under `point`. */
export function snapToVertex(shapes: Shape[], viewport: Viewport, point: Point): LatLng {
  const vertices = filterShapesNear(shapes, viewport, point, SNAP_RADIUS_DP)
    .flatMap((shape) => getRings(shape).flat())
    .map((position) => ({ position, point: projectToScreen(viewport, position) }));
  const nearestVertex = findNearest(vertices, point, SNAP_RADIUS_DP);
  return nearestVertex?.position ?? unprojectFromScreen(viewport, point);
}
