import { EndType, inflatePaths, JoinType, stripDuplicates } from 'clipper2-ts';
import { GRID_EXTENT } from './clipping';
import { createSnapper, SNAP_DISTANCE } from './gridSnapping';
import { getPointDistance, interpolatePoint } from './planar';
import { subtractRegion, type Region } from './region';
import type { Point } from './types';

/** In grid units, of which a 100 m plot has about three to the nanometre. */
const GAP_HALF_WIDTH = 16;

/** Lets a line that ends on the outline cut through it, on whichever side rounding put its end. */
const END_EXTENSION = GRID_EXTENT / 10_000;

/**
 * Returns the connected parts into which the open path `line` divides `region`.
 *
 * Clipper cannot cut with an open path, so a very narrow gap is subtracted along it. Snapping then
 * joins the two sides of the gap, and dissolves it wherever it divided nothing.
 */
export function splitByLine(region: Region, line: Point[]): Region[] {
  const distinctPoints = stripDuplicates(line, false);
  if (distinctPoints.length < 2) return [];
  const vertices = region.flat();
  const path = extendEnds(distinctPoints, vertices);
  const gap = inflatePaths([path], GAP_HALF_WIDTH, JoinType.Bevel, EndType.Square);
  const parts = subtractRegion(region, gap);
  // A polygon that crosses itself is several parts before any cut.
  if (parts.length <= subtractRegion(region, []).length) return [];
  const snapPoint = createSnapper([...vertices, ...path]);
  return parts.flatMap((rings) =>
    subtractRegion(
      rings.map((ring) => ring.map(snapPoint)),
      [],
    ),
  );
}

/** An end on one of `vertices` is exact, and extending it past a concave corner would leave a spike. */
function extendEnds(line: Point[], vertices: Point[]): Point[] {
  const extend = (inner: Point, end: Point) => {
    if (vertices.some((vertex) => getPointDistance(vertex, end) <= SNAP_DISTANCE)) return end;
    const { x, y } = interpolatePoint(inner, end, 1 + END_EXTENSION / getPointDistance(inner, end));
    return { x: Math.round(x), y: Math.round(y) };
  };
  const lastIndex = line.length - 1;
  return [
    extend(line[1], line[0]),
    ...line.slice(1, lastIndex),
    extend(line[lastIndex - 1], line[lastIndex]),
  ];
}
