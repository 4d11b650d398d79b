import { computeSignedTriangleArea } from '../geometry/area';
import type { LatLng } from '../geometry/types';
import type { ShapeGeometry } from '../model/shape';

/**
 * Returns a polyline's path, or a polygon's rings as KML and GeoJSON require them: closed, the
 * outer ring anticlockwise and the holes clockwise.
 */
export function createOutputPaths({ kind, points, holes }: ShapeGeometry): LatLng[][] {
  if (kind === 'polyline') {
    return [points];
  }
  return [points, ...holes].map((ring, ringIndex) => {
    const closedRing = [...ring, ring[0]];
    return isAnticlockwise(ring) === (ringIndex === 0) ? closedRing : closedRing.reverse();
  });
}

function isAnticlockwise(ring: LatLng[]): boolean {
  let signedArea = 0;
  for (let index = 2; index < ring.length; index++) {
    signedArea += computeSignedTriangleArea(ring[0], ring[index - 1], ring[index]);
  }
  return signedArea >= 0;
}
