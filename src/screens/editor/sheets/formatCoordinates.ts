import type { LatLng } from '../../../geometry/types';

/** Uses decimal points in every language, because other map apps read only those. */
export function formatCoordinates({ lat, lng }: LatLng): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
