import { getShapeBounds } from '../../editor/featureBounds';
import { getRings } from '../../editor/rings';
import { findLabelAnchor, findPathMidpoint } from '../../geometry/labelAnchor';
import { projectBoundsToWorld } from '../../geometry/mercator';
import type { LatLng, Size } from '../../geometry/types';
import {
  getMetersPerDp,
  projectPathToScreen,
  projectToScreen,
  type Viewport,
} from '../../geometry/viewport';
import type { Shape } from '../../model/shape';
import { createAnchoredRect, doesPathTouchRect } from '../../geometry/screenRect';

/** A shape that is smaller on screen, in dp, has room for no label. */
const MIN_SHAPE_EXTENT = 40;

/** A polyline must span this many label widths, so that its label hides little of it. */
const MIN_POLYLINE_EXTENT_RATIO = 2.5;

/** Rules out small shapes before their text is formatted or their anchor is searched for. */
export function isLargeEnoughForLabel(shape: Shape, viewport: Viewport): boolean {
  return getScreenExtent(shape, viewport) >= MIN_SHAPE_EXTENT;
}

export function findLabelPosition(shape: Shape): LatLng {
  return shape.kind === 'polygon'
    ? findLabelAnchor(shape).position
    : findPathMidpoint(shape.points);
}

/** The result depends on the zoom of `viewport`, but not on its centre. */
export function doesLabelFit(shape: Shape, size: Size, viewport: Viewport): boolean {
  if (shape.kind === 'polyline') {
    return getScreenExtent(shape, viewport) >= size.width * MIN_POLYLINE_EXTENT_RATIO;
  }
  const clearRadius = getClearRadius(shape, viewport);
  if (2 * clearRadius >= Math.hypot(size.width, size.height)) {
    return true;
  }
  if (2 * clearRadius < size.height) {
    return false;
  }
  const rect = createAnchoredRect(projectToScreen(viewport, findLabelPosition(shape)), size);
  return !getRings(shape).some((ring) =>
    doesPathTouchRect(projectPathToScreen(viewport, ring), true, rect),
  );
}

/** Returns how many dp a label can move up or down and stay inside `shape`. */
export function getMaxLabelShift(shape: Shape, size: Size, viewport: Viewport): number {
  const clearRadius = shape.kind === 'polygon' ? getClearRadius(shape, viewport) : 0;
  const halfChord = Math.sqrt(Math.max(0, clearRadius ** 2 - (size.width / 2) ** 2));
  return Math.max(0, halfChord - size.height / 2);
}

/** Returns the distance in dp from the label position of a polygon to its nearest edge. */
function getClearRadius(shape: Shape, viewport: Viewport): number {
  const { position, clearanceM } = findLabelAnchor(shape);
  return clearanceM / getMetersPerDp({ ...viewport, camera: { ...viewport.camera, ...position } });
}

/** Returns the longer side of the bounding box of `shape`, in dp. */
function getScreenExtent(shape: Shape, { worldSize }: Viewport): number {
  const { min, max } = projectBoundsToWorld(getShapeBounds(shape));
  return Math.max(max.x - min.x, max.y - min.y) * worldSize;
}
