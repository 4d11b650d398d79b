import { booleanOpWithPolyTree, ClipType, FillRule, PolyTree64, union } from 'clipper2-ts';
import type { PolyPath64 } from 'clipper2-ts';
import { projectToLocalPlane } from './localPlane';
import { computeSimplePolygonArea } from './sphericalExcess';
import type { LatLng, Point, Polygon } from './types';

/** Clipper works on integers. The input is scaled so that no coordinate exceeds this value. */
export const GRID_EXTENT = 2 ** 38;

/** A piece below this share of the largest piece's area is a product of rounding. */
const MIN_AREA_RATIO = 1e-9;

/** Simple rings in grid coordinates: outer rings are anticlockwise and holes clockwise. */
export type Region = Point[][];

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

function getPointKey({ x, y }: Point): string {
  return `${x},${y}`;
}

function getAngleFromYAxis([start, end]: Point[]): number {
  return Math.atan2(end.x - start.x, end.y - start.y);
}

/** Returns the region inside the first of `rings` and outside the others. */
export function resolveRings([outerRing, ...holes]: Point[][]): Region {
  // Holes are resolved one by one, or two that wind in opposite directions would cancel out.
  const resolvedHoles = holes.flatMap((hole) => union([hole], FillRule.NonZero));
  return subtractRegion([outerRing], resolvedHoles).flat();
}

/** Returns the connected parts of `region` that are outside `clip`, each with its outer ring first. */
export function subtractRegion(region: Region, clip: Region): Region[] {
  return clipRegion(ClipType.Difference, region, clip);
}

/** Returns the connected parts of `region` that are inside `clip`, each with its outer ring first. */
export function intersectRegions(region: Region, clip: Region): Region[] {
  return clipRegion(ClipType.Intersection, region, clip);
}

function clipRegion(clipType: ClipType, region: Region, clip: Region): Region[] {
  const tree = new PolyTree64();
  booleanOpWithPolyTree(clipType, region, clip, tree, FillRule.NonZero);
  return collectParts(tree);
}

/** The children of an outer ring are its holes, and their children are islands. */
function collectParts(parent: PolyPath64): Region[] {
  return getChildren(parent).flatMap((outerNode) => {
    const holeNodes = getChildren(outerNode);
    const rings = [outerNode, ...holeNodes].map((node) => node.poly ?? []);
    return [rings, ...holeNodes.flatMap(collectParts)];
  });
}

function getChildren(node: PolyPath64): PolyPath64[] {
  return Array.from({ length: node.count }, (_, index) => node.child(index));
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
