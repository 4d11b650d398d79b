import { doBoundsIntersect, getPathBounds } from './bounds';
import { convertToPolygons, createClippingGrid, intersectRegions, resolveRings } from './clipping';
import { computePerimeter } from './length';
import { computeSimplePolygonArea } from './sphericalExcess';
import type { Polygon } from './types';

/** Rounded coordinates turn a shared boundary into a sliver that is narrower than this. */
const MIN_OVERLAP_WIDTH_M = 0.02;

/** Whether any two of `polygons` cover the same ground. A shared boundary is not an overlap. */
export function hasOverlappingPolygons(polygons: readonly Polygon[]): boolean {
  const entries = polygons
    .map((polygon) => ({ polygon, bounds: getPathBounds(polygon.points, true) }))
    .sort((a, b) => a.bounds.south - b.bounds.south);
  return entries.some(({ polygon, bounds }, index) => {
    for (let next = index + 1; entries[next]?.bounds.south < bounds.north; next++) {
      const other = entries[next];
      if (doBoundsIntersect(bounds, other.bounds) && doOverlap(polygon, other.polygon)) return true;
    }
    return false;
  });
}

function doOverlap(a: Polygon, b: Polygon): boolean {
  const grid = createClippingGrid(a, [b.points, ...b.holes]);
  const sharedParts = intersectRegions(grid.region, resolveRings(grid.cutters));
  return convertToPolygons(grid, sharedParts).some((piece) => {
    const meanWidthM = (2 * computeSimplePolygonArea(piece)) / computePerimeter(piece.points);
    return meanWidthM > MIN_OVERLAP_WIDTH_M;
  });
}
