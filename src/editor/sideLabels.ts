import { computeDistance } from '../geometry/length';
import { getPointDistance, isPointInRing } from '../geometry/planar';
import type { LatLng, Point, Size } from '../geometry/types';
import { projectPathToScreen, type Viewport } from '../geometry/viewport';
import { isInFrame } from './screenGeometry';

const MIN_SIDE_LENGTH_DP = 56;

/** Leaves room for the midpoint handle between a side and its label. */
const LABEL_GAP_DP = 9;

export interface SideLabel {
  text: string;
  center: Point;
  size: Size;
}

function doLabelsOverlap(a: SideLabel, b: SideLabel): boolean {
  return (
    Math.abs(a.center.x - b.center.x) < (a.size.width + b.size.width) / 2 &&
    Math.abs(a.center.y - b.center.y) < (a.size.height + b.size.height) / 2
  );
}

/** Returns the centres beside the middle of a side: outside the outline of `path`, then inside. */
function listLabelCenters(path: Point[], start: Point, end: Point, size: Size): Point[] {
  const length = getPointDistance(start, end);
  const normal = { x: (end.y - start.y) / length, y: (start.x - end.x) / length };
  const moveFromMiddle = (distance: number): Point => ({
    x: (start.x + end.x) / 2 + normal.x * distance,
    y: (start.y + end.y) / 2 + normal.y * distance,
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
    const middle = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
    if (getPointDistance(start, end) < MIN_SIDE_LENGTH_DP || !isInFrame(middle, viewport.frame)) {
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
