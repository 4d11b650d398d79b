import { convertToPolygons, createClippingGrid } from './clipping';
import { createSnapper, insertTouchingPoints } from './gridSnapping';
import { subtractRegion } from './region';
import type { LatLng, Polygon } from './types';

/**
 * Removes the ground inside the ring `cutOut` from `polygon`. Returns the connected pieces that are
 * left, largest first. Vertices that the cut does not remove keep their exact coordinates.
 */
export function subtractPolygon(polygon: Polygon, cutOut: LatLng[]): Polygon[] {
  const grid = createClippingGrid(polygon, [cutOut]);
  // A cut-out that was snapped to vertices often runs along an edge. Unless both rings have the
  // same vertices there, rounding leaves a sliver between them.
  const vertices = grid.region.flat();
  const cutter = grid.cutters[0].map(createSnapper(vertices));
  const region = grid.region.map((ring) => insertTouchingPoints(ring, cutter));
  const clip = insertTouchingPoints(cutter, vertices.concat(cutter));
  return convertToPolygons(grid, subtractRegion(region, [clip]));
}
