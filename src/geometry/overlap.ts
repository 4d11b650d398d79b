import { doBoundsIntersect, getPathBounds } from './bounds';
import { convertToPolygons, createClippingGrid } from './clipping';
import { createInsetRings } from './insetRings';
import { computePerimeter } from './length';
import { isPointInPolygon } from './planar';
import { intersectRegions, resolveRings } from './region';
import { computeSimplePolygonArea } from './sphericalExcess';
import { findRingIntersection } from './sweep';
import type { Bounds, Point, Polygon } from './types';

/** Rounded coordinates turn a shared boundary into a sliver that is narrower than this. */
const MIN_OVERLAP_WIDTH_M = 0.02;

interface Entry {
  polygon: Polygon;
  bounds: Bounds;
  /** Computed when first needed. */
  insetRings?: Point[][];
}

/** Whether any two of `polygons` cover the same ground. A shared boundary is not an overlap. */
export function hasOverlappingPolygons(polygons: readonly Polygon[]): boolean {
  const search = searchForOverlap(polygons);
  let step = search.next();
  while (!step.done) step = search.next();
  return step.value;
}

/** Returns what `hasOverlappingPolygons` does, and yields often, so that a caller can pause it. */
export function* searchForOverlap(polygons: readonly Polygon[]): Generator<void, boolean> {
  const entries = polygons
    .map((polygon): Entry => ({ polygon, bounds: getPathBounds(polygon.points, true) }))
    .sort((a, b) => a.bounds.south - b.bounds.south);
  for (let index = 0; index < entries.length; index++) {
    const entry = entries[index];
    for (const other of findLaterNeighbors(entries, index)) {
      if (!areInsetsDisjoint(entry, other) && doInteriorsOverlap(entry.polygon, other.polygon)) {
        return true;
      }
      yield;
    }
    yield;
  }
  return false;
}

/** Returns the entries after `index` whose bounds meet its own. `entries` run from south to north. */
function findLaterNeighbors(entries: Entry[], index: number): Entry[] {
  const { bounds } = entries[index];
  const neighbors: Entry[] = [];
  for (let next = index + 1; entries[next]?.bounds.south < bounds.north; next++) {
    if (doBoundsIntersect(bounds, entries[next].bounds)) neighbors.push(entries[next]);
  }
  return neighbors;
}

/**
 * Clipping is slow. Neighbours that only share a boundary no longer touch once both are inset,
 * which a sweep shows far sooner.
 */
function areInsetsDisjoint(a: Entry, b: Entry): boolean {
  if (touchesAntimeridian(a.bounds) || touchesAntimeridian(b.bounds)) return false;
  const ringsA = (a.insetRings ??= createInsetRings(a.polygon, MIN_OVERLAP_WIDTH_M / 2));
  const ringsB = (b.insetRings ??= createInsetRings(b.polygon, MIN_OVERLAP_WIDTH_M / 2));
  return (
    !isPointInPolygon(ringsA[0][0], ringsB) &&
    !isPointInPolygon(ringsB[0][0], ringsA) &&
    !findRingIntersection(ringsA.concat(ringsB))
  );
}

function touchesAntimeridian({ west, east }: Bounds): boolean {
  return west <= -180 || east >= 180;
}

function doInteriorsOverlap(a: Polygon, b: Polygon): boolean {
  const grid = createClippingGrid(a, [b.points, ...b.holes]);
  const sharedParts = intersectRegions(grid.region, resolveRings(grid.cutters));
  return convertToPolygons(grid, sharedParts).some((piece) => {
    const meanWidthM = (2 * computeSimplePolygonArea(piece)) / computePerimeter(piece.points);
    return meanWidthM > MIN_OVERLAP_WIDTH_M;
  });
}
