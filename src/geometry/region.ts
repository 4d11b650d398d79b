import {
  booleanOpWithPolyTree,
  ClipType,
  FillRule,
  isPositive,
  PolyTree64,
  union,
} from 'clipper2-ts';
import type { PolyPath64 } from 'clipper2-ts';
import { interpolatePoint, isPointInRing } from './planar';
import type { Point } from './types';

/** Rings with integer coordinates that do not cross: outer rings anticlockwise, holes clockwise. */
export type Region = Point[][];

export function getPointKey({ x, y }: Point): string {
  return `${x},${y}`;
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
  return collectParts(tree).flatMap(separateTouchingRings);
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

/** Clipper may return a ring that touches itself at a vertex, which would count as a crossing. */
function separateTouchingRings(part: Region): Region[] {
  const loops = part.flatMap(splitAtRepeatedPoints);
  if (loops.length === part.length) return [part];
  const rings = loops.filter((loop) => loop.length >= 3);
  const holes = rings.filter((ring) => !isPositive(ring));
  return rings
    .filter(isPositive)
    .map((outerRing) => [
      outerRing,
      ...holes.filter(([start, end]) =>
        isPointInRing(interpolatePoint(start, end, 0.5), outerRing),
      ),
    ]);
}

function splitAtRepeatedPoints(ring: Point[]): Point[][] {
  const loops: Point[][] = [];
  const path: Point[] = [];
  const indicesByKey = new Map<string, number>();
  for (const point of ring) {
    const key = getPointKey(point);
    const earlierIndex = indicesByKey.get(key);
    if (earlierIndex !== undefined) {
      const loop = path.splice(earlierIndex);
      loop.forEach((loopPoint) => indicesByKey.delete(getPointKey(loopPoint)));
      loops.push(loop);
    }
    indicesByKey.set(key, path.push(point) - 1);
  }
  return [...loops, path];
}
