import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, wrapLongitude } from './earth';
import { toLatLng, toUnitVector } from './sphere';
import type { LatLng, Point } from './types';

type Paths = readonly (readonly LatLng[])[];

/** Paths on a plane that touches the sphere near them, in metres, with x east and y north. */
interface LocalPlane {
  paths: Point[][];
  unproject(point: Point): LatLng;
}

/** A perspective projection onto the plane that touches the sphere at `center`. */
interface Projection {
  center: LatLng;
  /** Distance of the viewpoint behind the Earth's centre: 0 is gnomonic, 1 is stereographic. */
  viewpointOffset: 0 | 1;
  /** The projection is refused when a point is farther than this from `center`. */
  maxAngleDegrees: number;
}

/**
 * Projects `paths` gnomonically, which maps great-circle edges to straight lines and has no seam at
 * the antimeridian or the poles. It cannot show more than a hemisphere, so wider input is projected
 * stereographically, where an edge is straight only if it is short.
 */
export function projectToLocalPlane(paths: Paths): LocalPlane {
  const firstPoint = paths.find((path) => path.length > 0)?.[0] ?? { lat: 0, lng: 0 };
  const nearPlane = project(paths, { center: firstPoint, viewpointOffset: 0, maxAngleDegrees: 5 });
  if (nearPlane) return nearPlane;
  const center = findCenter(paths);
  return (
    project(paths, { center, viewpointOffset: 0, maxAngleDegrees: 87 }) ??
    project(paths, { center, viewpointOffset: 1, maxAngleDegrees: Infinity })!
  );
}

/** Returns the direction of the centre of the points' three-dimensional bounding box. */
function findCenter(paths: Paths): LatLng {
  const vectors = paths.flat().map(toUnitVector);
  const getMidrange = (axis: 'x' | 'y' | 'z') =>
    vectors.reduce((min, vector) => Math.min(min, vector[axis]), Infinity) +
    vectors.reduce((max, vector) => Math.max(max, vector[axis]), -Infinity);
  return toLatLng({ x: getMidrange('x'), y: getMidrange('y'), z: getMidrange('z') });
}

function project(paths: Paths, projection: Projection): LocalPlane | null {
  const { center, viewpointOffset, maxAngleDegrees } = projection;
  const { cos, sin } = Math;
  const radiansPerDegree = RADIANS_PER_DEGREE;
  const sinCenterLat = sin(center.lat * radiansPerDegree);
  const cosCenterLat = cos(center.lat * radiansPerDegree);
  // NaN for an infinite angle, which no comparison satisfies.
  const minDepth = cos(maxAngleDegrees * radiansPerDegree);
  const planeDistance = EARTH_RADIUS_M * (1 + viewpointOffset);

  const projectedPaths: Point[][] = [];
  for (const path of paths) {
    const projectedPath = new Array<Point>(path.length);
    for (let index = 0; index < path.length; index++) {
      const { lat, lng } = path[index];
      const sinLat = sin(lat * radiansPerDegree);
      const cosLat = cos(lat * radiansPerDegree);
      const lngOffset = (lng - center.lng) * radiansPerDegree;
      const meridianComponent = cosLat * cos(lngOffset);
      const depth = sinCenterLat * sinLat + cosCenterLat * meridianComponent;
      if (depth < minDepth) return null;
      const scale = planeDistance / (depth + viewpointOffset);
      projectedPath[index] = {
        x: scale * cosLat * sin(lngOffset),
        y: scale * (cosCenterLat * sinLat - sinCenterLat * meridianComponent),
      };
    }
    projectedPaths.push(projectedPath);
  }
  return { paths: projectedPaths, unproject: (point) => unproject(point, projection) };
}

function unproject(point: Point, { center, viewpointOffset }: Projection): LatLng {
  const planeDistance = EARTH_RADIUS_M * (1 + viewpointOffset);
  const east = point.x / planeDistance;
  const north = point.y / planeDistance;
  const depth = 1 - (viewpointOffset * (1 + east * east + north * north)) / 2;
  const sinCenterLat = Math.sin(center.lat * RADIANS_PER_DEGREE);
  const cosCenterLat = Math.cos(center.lat * RADIANS_PER_DEGREE);
  const { lat, lng: lngOffset } = toLatLng({
    x: cosCenterLat * depth - sinCenterLat * north,
    y: east,
    z: sinCenterLat * depth + cosCenterLat * north,
  });
  return { lat, lng: wrapLongitude(center.lng + lngOffset) };
}
