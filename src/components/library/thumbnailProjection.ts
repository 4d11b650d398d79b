import { wrapLongitude } from '../../geometry/earth';
import { projectToWorld } from '../../geometry/mercator';
import type { LatLng, Point } from '../../geometry/types';

/**
 * Returns the projection that centres `positions`, which must not be empty, in a square of `size`
 * dp, as large as fits inside `margin`.
 */
export function createThumbnailProjection(
  positions: readonly LatLng[],
  size: number,
  margin: number,
): (position: LatLng) => Point {
  // Longitudes are taken relative to the first position, so a plot on the antimeridian stays whole.
  const project = ({ lat, lng }: LatLng) =>
    projectToWorld({ lat, lng: wrapLongitude(lng - positions[0].lng) });

  const min = { x: Infinity, y: Infinity };
  const max = { x: -Infinity, y: -Infinity };
  for (const { x, y } of positions.map(project)) {
    min.x = Math.min(min.x, x);
    min.y = Math.min(min.y, y);
    max.x = Math.max(max.x, x);
    max.y = Math.max(max.y, y);
  }
  const extent = Math.max(max.x - min.x, max.y - min.y);
  const scale = extent > 0 ? (size - 2 * margin) / extent : 0;

  return (position) => {
    const { x, y } = project(position);
    return {
      x: size / 2 + (x - (min.x + max.x) / 2) * scale,
      y: size / 2 + (y - (min.y + max.y) / 2) * scale,
    };
  };
}
