import { densifyPath } from '../geometry/densify';
import type { LatLng, Point, Polygon } from '../geometry/types';
import { projectPathToScreen, type Viewport } from '../geometry/viewport';
import type { ShapeGeometry } from '../model/shape';

/** Ring 0 is the outline or the line itself; the holes follow. */
export function getRings({ points, holes }: Polygon): LatLng[][] {
  return [points, ...holes];
}

/** Returns the rings as the map draws them, with long edges following the great circle. */
export function projectRings(geometry: ShapeGeometry, viewport: Viewport): Point[][] {
  return getRings(geometry).map((ring) =>
    projectPathToScreen(viewport, densifyPath(ring, geometry.kind === 'polygon')),
  );
}

/** Replaces the ring at `ringIndex`, or removes that hole when `ring` is null. */
export function replaceRing<Geometry extends Polygon>(
  geometry: Geometry,
  ringIndex: number,
  ring: LatLng[] | null,
): Geometry {
  const rings = getRings(geometry);
  rings.splice(ringIndex, 1, ...(ring ? [ring] : []));
  const [points, ...holes] = rings;
  return { ...geometry, points, holes };
}

export function countPoints(geometry: Polygon): number {
  return getRings(geometry).reduce((count, ring) => count + ring.length, 0);
}
