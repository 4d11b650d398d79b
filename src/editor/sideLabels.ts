import { computeDistance } from '../geometry/length';
import { getPointDistance, interpolatePoint, isPointInRing } from '../geometry/planar';
import { createAnchoredRect, doRectsOverlap } from '../geometry/screenRect';
import type { LatLng, Point, Size } from '../geometry/types';
import { projectPathToScreen, type Viewport } from '../geometry/viewport';
import { isInFrame } from './screenGeometry';

const MIN_SIDE_LENGTH_DP = 56;

/** Leaves room for the midpoint handle between a side and its label. */
const LABEL_GAP_DP = 9;

/** An edge that advances nearly its own length along the side turns by less than about 30°. */
const MAX_STRAIGHT_SHORTFALL_RATIO = 0.1;

interface SideLabel {
  text: string;
  center: Point;
  size: Size;
}

function doLabelsOverlap(a: SideLabel, b: SideLabel): boolean {
  return doRectsOverlap(createAnchoredRect(a.center, a.size), createAnchoredRect(b.center, b.size));
}

/** Whether the outline runs on from `corner` in a short edge, so that the side looks longer. */
function doesSideContinue(start: Point, corner: Point, next: Point | undefined): boolean {
  if (!next || getPointDistance(corner, next) >= MIN_SIDE_LENGTH_DP) {
    return false;
  }
  const pathLength = getPointDistance(start, corner) + getPointDistance(corner, next);
  const shortfall = pathLength - getPointDistance(start, next);
  return shortfall < MAX_STRAIGHT_SHORTFALL_RATIO * getPointDistance(corner, next);
}

/** Returns the centres beside the middle of a side: outside the outline of `path`, then inside. */
function listLabelCenters(path: Point[], start: Point, end: Point, size: Size): Point[] {
  const length = getPointDistance(start, end);
  const normal = { x: (end.y - start.y) / length, y: (start.x - end.x) / length };
  const middle = interpolatePoint(start, end, 0.5);
  const moveFromMiddle = (distance: number): Point => ({
    x: middle.x + normal.x * distance,
    y: middle.y + normal.y * distance,
  });
  const halfExtent = (Math.abs(normal.x) * size.width + Math.abs(normal.y) * size.height) / 2;
  const direction = isPointInRing(moveFromMiddle(1), path) ? -1 : 1;
  return [direction, -direction].map((sign) => moveFromMiddle(sign * (LABEL_GAP_DP + halfExtent)));
}

/** Returns a length label for each side that has room for one on screen. */
export function createSideLabels(
  points: LatLng[],
  isClosed: boolean,
  viewport: Viewport,
  describeSide: (lengthM: number) => Pick<SideLabel, 'text' | 'size'>,
): SideLabel[] {
  const positions = isClosed && points.length > 2 ? [...points, points[0]] : points;
  const path = projectPathToScreen(viewport, positions);
  const labels: SideLabel[] = [];
  for (let index = 1; index < path.length; index += 1) {
    const start = path[index - 1];
    const end = path[index];
    if (
      getPointDistance(start, end) < MIN_SIDE_LENGTH_DP ||
      doesSideContinue(start, end, path[index + 1] ?? (isClosed ? path[1] : undefined)) ||
      doesSideContinue(end, start, path[index - 2] ?? (isClosed ? path.at(-2) : undefined))
    ) {
      continue;
    }
    const { text, size } = describeSide(computeDistance(positions[index - 1], positions[index]));
    const label = listLabelCenters(path, start, end, size)
      .filter((center) => isInFrame(center, viewport.frame, -size.width / 2))
      .map((center) => ({ text, size, center }))
      .find((candidate) => !labels.some((other) => doLabelsOverlap(candidate, other)));
    if (label) {
      labels.push(label);
    }
  }
  return labels;
}
