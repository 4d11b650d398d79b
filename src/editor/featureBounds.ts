import { computeBounds, getPathBounds, mergeBounds } from '../geometry/bounds';
import type { Bounds } from '../geometry/types';
import type { Marker } from '../model/marker';
import type { Shape } from '../model/shape';

export function getShapeBounds({ kind, points }: Shape): Bounds {
  return getPathBounds(points, kind === 'polygon');
}

/** Returns null when there is no feature. */
export function computeFeatureBounds(
  shapes: Iterable<Shape>,
  markers: Iterable<Marker>,
): Bounds | null {
  let bounds = computeBounds(markers);
  for (const shape of shapes) {
    bounds = bounds ? mergeBounds(bounds, getShapeBounds(shape)) : getShapeBounds(shape);
  }
  return bounds;
}
