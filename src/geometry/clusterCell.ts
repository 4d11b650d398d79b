import { wrapLongitude } from './earth';
import type { Bounds, LatLng } from './types';

/** The markers in one square of the cluster grid. It never spans the antimeridian. */
export interface ClusterCell<T extends LatLng> {
  key: string;
  /** Unwrapped, so that neighbours across the antimeridian differ by 1. */
  column: number;
  row: number;
  onScreenMarkers: T[];
  offScreenMarkers: T[];
  count: number;
  latSum: number;
  lngSum: number;
  bounds: Bounds;
}

export function createCell<T extends LatLng>(
  key: string,
  column: number,
  row: number,
): ClusterCell<T> {
  return {
    key,
    column,
    row,
    onScreenMarkers: [],
    offScreenMarkers: [],
    count: 0,
    latSum: 0,
    lngSum: 0,
    bounds: { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity },
  };
}

export function getCellMarkers<T extends LatLng>(cell: ClusterCell<T>): T[] {
  return cell.onScreenMarkers.concat(cell.offScreenMarkers);
}

export function addToCell<T extends LatLng>(
  cell: ClusterCell<T>,
  marker: T,
  isOnScreen: boolean,
): void {
  const { bounds } = cell;
  const { lat } = marker;
  // A marker at 180° shares its cell with those just east of -180°.
  const lng = marker.lng >= -180 && marker.lng < 180 ? marker.lng : wrapLongitude(marker.lng);
  (isOnScreen ? cell.onScreenMarkers : cell.offScreenMarkers).push(marker);
  cell.count++;
  cell.latSum += lat;
  cell.lngSum += lng;
  if (lat < bounds.south) bounds.south = lat;
  if (lat > bounds.north) bounds.north = lat;
  if (lng < bounds.west) bounds.west = lng;
  if (lng > bounds.east) bounds.east = lng;
}

/**
 * Removes `marker` without a rebuild if it is on screen and strictly inside the cell's bounds,
 * which then stay valid. Returns whether it did.
 */
export function removeInnerMarker<T extends LatLng>(cell: ClusterCell<T>, marker: T): boolean {
  const { south, west, north, east } = cell.bounds;
  const { lat, lng } = marker;
  const index = cell.onScreenMarkers.lastIndexOf(marker);
  if (index < 0 || lat <= south || lat >= north || lng <= west || lng >= east) return false;
  cell.onScreenMarkers.splice(index, 1);
  cell.count--;
  cell.latSum -= lat;
  cell.lngSum -= lng;
  return true;
}

/** Returns a copy of `cell` with the markers that satisfy `isKept`. */
export function filterCell<T extends LatLng>(
  cell: ClusterCell<T>,
  isKept: (marker: T) => boolean,
): ClusterCell<T> {
  const result = createCell<T>(cell.key, cell.column, cell.row);
  cell.onScreenMarkers.filter(isKept).forEach((marker) => addToCell(result, marker, true));
  cell.offScreenMarkers.filter(isKept).forEach((marker) => addToCell(result, marker, false));
  return result;
}
