import { projectToWorld, unprojectFromWorld } from '../../../src/geometry/mercator';
import type { LatLng, Point } from '../../../src/geometry/types';

// A generated landscape that covers the Earth. Its coordinates are Web Mercator pixels at
// `LANDSCAPE_ZOOM`, measured from `LANDSCAPE_ORIGIN`. One unit there is about 0.83 m.

export const LANDSCAPE_ORIGIN: LatLng = { lat: 46.0005, lng: 14.0005 };
export const LANDSCAPE_ZOOM = 17;
export const FIELD_SIZE = 104;
export const RIVER_SPACING = 5_200;
export const LAKE_SPACING = 11_000;

const WORLD_SIZE = 256 * 2 ** LANDSCAPE_ZOOM;
const WORLD_ORIGIN = projectToWorld(LANDSCAPE_ORIGIN);

export function convertWorldToLandscape({ x, y }: Point): Point {
  return { x: (x - WORLD_ORIGIN.x) * WORLD_SIZE, y: (y - WORLD_ORIGIN.y) * WORLD_SIZE };
}

export function convertLandscapeToLatLng({ x, y }: Point): LatLng {
  return unprojectFromWorld({
    x: WORLD_ORIGIN.x + x / WORLD_SIZE,
    y: WORLD_ORIGIN.y + y / WORLD_SIZE,
  });
}

/** Returns a repeatable pseudo-random value in [0, 1) for three integers. */
export function hashCell(column: number, row: number, seed: number): number {
  let hash = Math.imul(column, 374761393) + Math.imul(row, 668265263) + Math.imul(seed, 1442695041);
  hash = Math.imul(hash ^ (hash >>> 13), 1274126177);
  hash = Math.imul(hash ^ (hash >>> 16), 2246822519);
  return ((hash ^ (hash >>> 15)) >>> 0) / 2 ** 32;
}

/** Returns smooth value noise in [0, 1) with a wavelength of 1. */
function sampleNoise(x: number, y: number, seed: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const interpolate = (a: number, b: number, t: number) => a + (b - a) * t * t * (3 - 2 * t);
  const sampleRow = (index: number) =>
    interpolate(hashCell(column, index, seed), hashCell(column + 1, index, seed), x - column);
  return interpolate(sampleRow(row), sampleRow(row + 1), y - row);
}

/** Returns the north-west corner of a field. It lies within one field of its grid position. */
export function getFieldCorner(column: number, row: number): Point {
  const getOffset = (seed: number) =>
    1.3 * (sampleNoise(column / 5, row / 5, seed) - 0.5) +
    0.36 * (hashCell(column, row, seed) - 0.5);
  return { x: (column + getOffset(1)) * FIELD_SIZE, y: (row + getOffset(2)) * FIELD_SIZE };
}

/** Returns a field's corners, clockwise from the north-west. */
export function getFieldCorners(column: number, row: number): Point[] {
  return [
    getFieldCorner(column, row),
    getFieldCorner(column + 1, row),
    getFieldCorner(column + 1, row + 1),
    getFieldCorner(column, row + 1),
  ];
}

/** The fields around the origin are open, because the sample projects lie there. */
export function isWoodland(column: number, row: number): boolean {
  const density =
    0.5 * sampleNoise(column / 4, row / 4, 3) +
    0.35 * sampleNoise(column / 17, row / 17, 4) +
    0.15 * sampleNoise(column / 110, row / 110, 5);
  return density > 0.57 && Math.hypot(column, row) > 2.5;
}

export function getRiverY(riverIndex: number, x: number): number {
  const meander = 38 * Math.sin(x / 95 + 1.2) + 130 * Math.sin(x / 520) + 700 * Math.sin(x / 3_100);
  return 250 + riverIndex * RIVER_SPACING + meander;
}

/** Returns the shore of a lake, or with a `scale` above 1 a ring around it. */
export function getLakeOutline(column: number, row: number, scale = 1): Point[] {
  const phase = 7 * hashCell(column, row, 6);
  const centerX = (column + 0.3 + 0.4 * hashCell(column, row, 7)) * LAKE_SPACING;
  const centerY = (row + 0.3 + 0.4 * hashCell(column, row, 8)) * LAKE_SPACING;
  return Array.from({ length: 160 }, (_, index) => {
    const angle = (index / 160) * 2 * Math.PI;
    const radius =
      1_250 +
      280 * Math.sin(2 * angle + phase) +
      170 * Math.sin(3 * angle) +
      55 * Math.sin(8 * angle);
    return {
      x: centerX + 0.8 * scale * radius * Math.cos(angle),
      y: centerY + 1.25 * scale * radius * Math.sin(angle),
    };
  });
}
