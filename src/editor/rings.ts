import type { LatLng, Polygon } from '../geometry/types';

/** Ring 0 is the outline or the line itself; the holes follow. */
export function getRings({ points, holes }: Polygon): LatLng[][] {
  return [points, ...holes];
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
