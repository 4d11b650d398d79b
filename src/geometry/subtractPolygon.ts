import { convertToPolygons, createClippingGrid } from './clipping';
import { subtractRegion } from './region';
import type { LatLng, Polygon } from './types';

/**
 * Removes the ground inside the ring `cutOut` from `polygon`. Returns the connected pieces that are
 * left, largest first. Vertices that the cut does not remove keep their exact coordinates.
 */
export function subtractPolygon(polygon: Polygon, cutOut: LatLng[]): Polygon[] {
  const grid = createClippingGrid(polygon, [cutOut]);
  return convertToPolygons(grid, subtractRegion(grid.region, grid.cutters));
}
