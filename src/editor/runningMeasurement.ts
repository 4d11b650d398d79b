import { computeSignedTriangleArea } from '../geometry/area';
import { computeDistance, computePathLength, computePerimeter } from '../geometry/length';
import { computeSignedRingArea, computeSimplePolygonArea } from '../geometry/sphericalExcess';
import type { LatLng } from '../geometry/types';
import type { ShapeGeometry, ShapeKind, ShapeMeasurement } from '../model/shape';

interface RunningMeasurement {
  addPoint(point: LatLng): void;
  getMeasurement(): ShapeMeasurement;
}

/** Measures a growing path in constant time per point. Crossings are not resolved. */
export function createRunningMeasurement(
  kind: ShapeKind,
  initialPoints: LatLng[],
): RunningMeasurement {
  const firstPoint = initialPoints[0];
  let lastPoint = initialPoints[initialPoints.length - 1];
  let signedAreaM2 = computeSignedRingArea(initialPoints);
  let lengthM = computePathLength(initialPoints);

  return {
    addPoint(point) {
      signedAreaM2 += computeSignedTriangleArea(firstPoint, lastPoint, point);
      lengthM += computeDistance(lastPoint, point);
      lastPoint = point;
    },
    getMeasurement: () =>
      kind === 'polyline'
        ? { areaM2: null, lengthM }
        : {
            areaM2: Math.abs(signedAreaM2),
            lengthM: lengthM + computeDistance(lastPoint, firstPoint),
          },
  };
}

/** Measures `geometry` without the crossing test, which is too slow for every touch sample. */
export function estimateMeasurement(geometry: ShapeGeometry): ShapeMeasurement {
  return geometry.kind === 'polyline'
    ? { areaM2: null, lengthM: computePathLength(geometry.points) }
    : {
        areaM2: Math.max(0, computeSimplePolygonArea(geometry)),
        lengthM: computePerimeter(geometry.points),
      };
}
