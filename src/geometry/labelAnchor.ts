import polylabel from 'polylabel';
import { computeDistance, computePathLength } from './length';
import { projectToLocalPlane } from './localPlane';
import { interpolateArc } from './sphere';
import type { LatLng, Polygon } from './types';

/** Search precision as a share of the shorter side of the polygon's bounding box. */
const RELATIVE_PRECISION = 0.02;

/** The search cost grows with the inverse of the precision, so a sliver gets a coarser one. */
const MAX_ASPECT_RATIO = 20;

interface LabelAnchor {
  position: LatLng;
  /** Distance from `position` to the nearest edge. */
  clearanceM: number;
}

const anchorCache = new WeakMap<LatLng[], { holes: LatLng[][]; anchor: LabelAnchor }>();

/** Returns the interior point farthest from all edges. Cached, so rings must not be mutated. */
export function findLabelAnchor({ points, holes }: Polygon): LabelAnchor {
  const cached = anchorCache.get(points);
  if (cached?.holes.length === holes.length && cached.holes.every((ring, i) => ring === holes[i])) {
    return cached.anchor;
  }
  const anchor = computeLabelAnchor({ points, holes });
  anchorCache.set(points, { holes, anchor });
  return anchor;
}

function computeLabelAnchor({ points, holes }: Polygon): LabelAnchor {
  const plane = projectToLocalPlane([points, ...holes]);
  const [width, height] = (['x', 'y'] as const).map((axis) => {
    const values = plane.paths[0].map((point) => point[axis]);
    return Math.max(...values) - Math.min(...values);
  });
  const size = Math.max(Math.min(width, height), Math.max(width, height) / MAX_ASPECT_RATIO);
  const rings = plane.paths.map((ring) => ring.map(({ x, y }): [number, number] => [x, y]));
  const pole = polylabel(rings, size * RELATIVE_PRECISION);
  return {
    position: plane.unproject({ x: pole[0], y: pole[1] }),
    clearanceM: Math.max(0, pole.distance),
  };
}

/** Returns the position halfway along a non-empty path. */
export function findPathMidpoint(points: readonly LatLng[]): LatLng {
  let remainingM = computePathLength(points) / 2;
  for (let index = 1; index < points.length; index++) {
    const edgeLengthM = computeDistance(points[index - 1], points[index]);
    if (edgeLengthM > remainingM) {
      return interpolateArc(points[index - 1], points[index], remainingM / edgeLengthM);
    }
    remainingM -= edgeLengthM;
  }
  return points[0];
}
