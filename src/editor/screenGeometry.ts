import { doBoundsIntersect } from '../geometry/bounds';
import { getPointDistance } from '../geometry/planar';
import type { Point, Size } from '../geometry/types';
import { unprojectFromScreen, type Viewport } from '../geometry/viewport';
import type { Shape } from '../model/shape';
import { getShapeBounds } from './featureBounds';

/** Whether `point` lies in `frame`, extended by `margin` on every side. */
export function isInFrame({ x, y }: Point, { width, height }: Size, margin = 0): boolean {
  return x >= -margin && x <= width + margin && y >= -margin && y <= height + margin;
}

/** Returns the item whose `point` is nearest to `target`, if one lies within `maxDistance`. */
export function findNearest<Item extends { point: Point }>(
  items: Iterable<Item>,
  target: Point,
  maxDistance: number,
): Item | null {
  let nearestItem: Item | null = null;
  let nearestDistance = maxDistance;
  for (const item of items) {
    const distance = getPointDistance(item.point, target);
    if (distance <= nearestDistance) {
      nearestItem = item;
      nearestDistance = distance;
    }
  }
  return nearestItem;
}

/** Returns the shapes whose bounds come within `radius` dp of `point`. */
export function filterShapesNear(
  shapes: Shape[],
  viewport: Viewport,
  { x, y }: Point,
  radius: number,
): Shape[] {
  const { lat: north, lng: west } = unprojectFromScreen(viewport, { x: x - radius, y: y - radius });
  const south = unprojectFromScreen(viewport, { x, y: y + radius }).lat;
  const bounds = { north, west, south, east: west + (2 * radius * 360) / viewport.worldSize };
  return shapes.filter((shape) => doBoundsIntersect(bounds, getShapeBounds(shape)));
}
