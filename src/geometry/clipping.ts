import { projectToLocalPlane } from './localPlane';
import { getPointKey, resolveRings, type Region } from './region';
import { computeSimplePolygonArea } from './sphericalExcess';
import type { LatLng, Point, Polygon } from './types';

/** Clipper works on integers. The input is scaled so that no coordinate exceeds this value. */
export const GRID_EXTENT = 2 ** 38;

/** A piece below this share of the largest piece's area is a product of rounding. */
const MIN_AREA_RATIO = 1e-9;

/** A polygon and the paths that cut it, on a common integer grid. */
export interface ClippingGrid {
  region: Region;
  cutters: Point[][];
  /** Returns the original object for a point of the input, so that it stays exact. */
  unproject(point: Point): LatLng;
}

/**
 * Resolves `polygon` by the non-zero winding rule and removes its holes. With `alignToCutter`, the
 * grid is rotated so that the first cutter runs along the y axis, towards positive y.
 */
export function createClippingGrid(
  { points, holes }: Polygon,
  cutters: readonly LatLng[][] = [],
  { alignToCutter = false } = {},
): ClippingGrid {
  const ringCount = 1 + holes.length;
  const sourcePaths = [points, ...holes, ...cutters];
  const plane = projectToLocalPlane(sourcePaths);
  const extentM = plane.paths.flat().reduce((max, { x, y }) => Math.max(max, Math.hypot(x, y)), 1);
  const scale = GRID_EXTENT / extentM;
  const angle = alignToCutter ? getAngleFromYAxis(plane.paths[ringCount]) : 0;
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);

  const positionsByKey = new Map<string, LatLng>();
  const gridPaths = plane.paths.map((path, pathIndex) =>
    path.map(({ x, y }, index) => {
      const point = {
        x: Math.round((x * cos - y * sin) * scale),
        y: Math.round((x * sin + y * cos) * scale),
      };
      const key = getPointKey(point);
      if (!positionsByKey.has(key)) positionsByKey.set(key, sourcePaths[pathIndex][index]);
      return point;
    }),
  );

  return {
    region: resolveRings(gridPaths.slice(0, ringCount)),
    cutters: gridPaths.slice(ringCount),
    unproject: (point) =>
      positionsByKey.get(getPointKey(point)) ??
      plane.unproject({
        x: (point.x * cos + point.y * sin) / scale,
        y: (point.y * cos - point.x * sin) / scale,
      }),
  };
}

function getAngleFromYAxis([start, end]: Point[]): number {
  return Math.atan2(end.x - start.x, end.y - start.y);
}

/** Converts connected `parts` to polygons, largest first. */
export function convertToPolygons(grid: ClippingGrid, parts: Region[]): Polygon[] {
  const pieces = parts
    .map((rings) => {
      const [points, ...holes] = rings.map((ring) => ring.map(grid.unproject));
      return { polygon: { points, holes }, areaM2: computeSimplePolygonArea({ points, holes }) };
    })
    .sort((a, b) => b.areaM2 - a.areaM2);
  return pieces
    .filter(({ areaM2 }) => areaM2 > pieces[0].areaM2 * MIN_AREA_RATIO)
    .map(({ polygon }) => polygon);
}
