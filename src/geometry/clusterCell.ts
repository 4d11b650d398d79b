import type { Bounds, LatLng } from './types';

export type Clusterable = LatLng & { id: string };

/** The markers in one square of the cluster grid. It never spans the antimeridian. */
export interface ClusterCell<T extends Clusterable> {
  key: string;
  /** Unwrapped, so that neighbours across the antimeridian differ by 1. */
  column: number;
  row: number;
  onScreenMarkers: Map<string, T>;
  offScreenMarkers: Map<string, T>;
  count: number;
  latSum: number;
  lngSum: number;
  bounds: Bounds;
}

export function createCell<T extends Clusterable>(
  key: string,
  column: number,
  row: number,
): ClusterCell<T> {
  return {
    key,
    column,
    row,
    onScreenMarkers: new Map(),
    offScreenMarkers: new Map(),
    count: 0,
    latSum: 0,
    lngSum: 0,
    bounds: createEmptyBounds(),
  };
}

export function getCellMarkers<T extends Clusterable>(cell: ClusterCell<T>): T[] {
  return [...cell.onScreenMarkers.values(), ...cell.offScreenMarkers.values()];
}

export function addToCell<T extends Clusterable>(
  cell: ClusterCell<T>,
  marker: T,
  isOnScreen: boolean,
): void {
  (isOnScreen ? cell.onScreenMarkers : cell.offScreenMarkers).set(marker.id, marker);
  cell.count++;
  cell.latSum += marker.lat;
  cell.lngSum += marker.lng;
  extendBounds(cell.bounds, marker);
}

export function removeFromCell<T extends Clusterable>(cell: ClusterCell<T>, marker: T): void {
  if (!cell.onScreenMarkers.delete(marker.id) && !cell.offScreenMarkers.delete(marker.id)) return;
  cell.count--;
  cell.latSum -= marker.lat;
  cell.lngSum -= marker.lng;

  // Only an outermost marker can shrink the bounds, and a full cell has few of those.
  const { south, west, north, east } = cell.bounds;
  const isOutermost =
    (south < north && (marker.lat === south || marker.lat === north)) ||
    (west < east && (marker.lng === west || marker.lng === east));
  if (isOutermost || cell.count === 0) {
    cell.bounds = createEmptyBounds();
    getCellMarkers(cell).forEach((member) => extendBounds(cell.bounds, member));
  }
}

function createEmptyBounds(): Bounds {
  return { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
}

function extendBounds(bounds: Bounds, { lat, lng }: LatLng): void {
  if (lat < bounds.south) bounds.south = lat;
  if (lat > bounds.north) bounds.north = lat;
  if (lng < bounds.west) bounds.west = lng;
  if (lng > bounds.east) bounds.east = lng;
}
