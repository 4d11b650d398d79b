import { getPointDistance } from '../geometry/planar';
import type { LatLng, Point } from '../geometry/types';
import {
  getMetersPerDp,
  projectToScreen,
  unprojectFromScreen,
  type Viewport,
} from '../geometry/viewport';
import type { DraftSegment } from '../model/draft';
import type { ShapeKind, ShapeMeasurement } from '../model/shape';
import { createRunningMeasurement } from './runningMeasurement';
import { appendWithoutTremor, trimRetracedStart } from './strokeCleaning';

const MIN_POINT_SPACING_DP = 2;
const MAX_TOLERANCE_M = 1;
const MAX_TOLERANCE_DP = 0.5;
const MAX_OVERSHOOT_DP = 22;

/** A freehand stroke while the finger is down. Each operation on a sample takes constant time. */
export interface Stroke {
  readonly screenPoints: readonly Point[];
  /** The first point of the draft that the stroke extends, or the stroke's own. */
  readonly origin: LatLng;
  /** Returns false when `point` is too close to the previous sample to be recorded. */
  addSample(point: Point): boolean;
  getLengthDp(): number;
  /** Includes the draft that the stroke extends. */
  getMeasurement(): ShapeMeasurement;
  toSegment(): DraftSegment;
}

export function createStroke(
  viewport: Viewport,
  kind: ShapeKind,
  start: Point,
  precedingPoints: LatLng[],
): Stroke {
  const screenPoints = [start];
  const cleanPath = [start];
  const initialPoints = precedingPoints.concat(unprojectFromScreen(viewport, start));
  const measurement = createRunningMeasurement(kind, initialPoints);
  const metersPerDp = getMetersPerDp(viewport);
  let lengthDp = 0;

  function getSegmentPoints(): LatLng[] {
    const joint = precedingPoints.at(-1);
    const path = joint ? trimRetracedStart(cleanPath, projectToScreen(viewport, joint)) : cleanPath;
    return path.map((point) => unprojectFromScreen(viewport, point));
  }

  return {
    screenPoints,
    origin: initialPoints[0],
    addSample(point) {
      const distance = getPointDistance(screenPoints[screenPoints.length - 1], point);
      if (distance < MIN_POINT_SPACING_DP) {
        return false;
      }
      lengthDp += distance;
      screenPoints.push(point);
      appendWithoutTremor(cleanPath, point);
      measurement.addPoint(unprojectFromScreen(viewport, point));
      return true;
    },
    getLengthDp: () => lengthDp,
    getMeasurement: measurement.getMeasurement,
    toSegment: () => ({
      method: 'freehand',
      points: getSegmentPoints(),
      maxToleranceM: Math.min(MAX_TOLERANCE_M, MAX_TOLERANCE_DP * metersPerDp),
      maxOvershootM: MAX_OVERSHOOT_DP * metersPerDp,
      followsGap: false,
    }),
  };
}
