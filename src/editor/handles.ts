import { findPathMidpoint } from '../geometry/labelAnchor';
import { getPointDistance } from '../geometry/planar';
import { simplifyPath } from '../geometry/simplify';
import type { LatLng, Point } from '../geometry/types';
import {
  getMetersPerDp,
  projectPathToScreen,
  projectToScreen,
  type Viewport,
} from '../geometry/viewport';
import { MAX_SHAPE_POINT_COUNT } from '../model/limits';
import type { ShapeGeometry } from '../model/shape';
import { countPoints, getRings } from './rings';
import { isInFrame } from './screenGeometry';

export const HANDLE_HIT_RADIUS_DP = 22;

const MIN_CORNER_SPACING_DP = 20;
const MIN_HANDLE_SPACING_DP = 40;
const MIN_MIDPOINT_SEGMENT_DP = 88;

/** A vertex that deviates this far from a straight outline is a corner. */
const CORNER_DEVIATION_DP = 6;

export interface VertexAddress {
  ringIndex: number;
  vertexIndex: number;
}

interface VertexHandle extends VertexAddress {
  type: 'vertex';
  point: Point;
  /** The vertices of the neighbouring handles. At the end of a line, the vertex itself. */
  previousIndex: number;
  nextIndex: number;
}

/** `vertexIndex` is the index that the inserted vertex gets. */
export interface MidpointHandle extends VertexAddress {
  type: 'midpoint';
  point: Point;
  position: LatLng;
}

export type Handle = VertexHandle | MidpointHandle;

/** Returns the corners that are far enough apart, with the first and last index of `path`. */
function findCornerIndexes(path: LatLng[], screenPath: Point[], toleranceM: number): number[] {
  const corners = new Set(simplifyPath(path, toleranceM));
  const lastIndex = path.length - 1;
  const isApart = (a: number, b: number) =>
    getPointDistance(screenPath[a], screenPath[b]) >= MIN_CORNER_SPACING_DP;
  const indexes = [0];
  for (let index = 1; index < lastIndex; index += 1) {
    if (corners.has(path[index]) && isApart(index, indexes[indexes.length - 1])) {
      indexes.push(index);
    }
  }
  if (indexes.length > 1 && !isApart(indexes[indexes.length - 1], lastIndex)) {
    indexes.pop();
  }
  return [...indexes, lastIndex];
}

/** Returns the vertices that get a handle: the corners, and others where there is room. */
function selectHandleIndexes(ring: LatLng[], isClosed: boolean, viewport: Viewport): number[] {
  const path = isClosed ? [...ring, ring[0]] : ring;
  const screenPath = projectPathToScreen(viewport, path);
  const toleranceM = CORNER_DEVIATION_DP * getMetersPerDp(viewport);
  const isApart = (a: number, b: number) =>
    getPointDistance(screenPath[a], screenPath[b]) >= MIN_HANDLE_SPACING_DP;
  const indexes = [0];
  for (const cornerIndex of findCornerIndexes(path, screenPath, toleranceM).slice(1)) {
    for (let index = indexes[indexes.length - 1] + 1; index < cornerIndex; index += 1) {
      if (isApart(index, indexes[indexes.length - 1]) && isApart(index, cornerIndex)) {
        indexes.push(index);
      }
    }
    indexes.push(cornerIndex);
  }
  return isClosed ? indexes.slice(0, -1) : indexes;
}

function createVertexHandles(
  ring: LatLng[],
  ringIndex: number,
  isClosed: boolean,
  viewport: Viewport,
): VertexHandle[] {
  const indexes = selectHandleIndexes(ring, isClosed, viewport);
  const lastIndex = indexes[indexes.length - 1];
  return indexes.map((vertexIndex, order) => ({
    type: 'vertex',
    ringIndex,
    vertexIndex,
    point: projectToScreen(viewport, ring[vertexIndex]),
    previousIndex: indexes[order - 1] ?? (isClosed ? lastIndex : vertexIndex),
    nextIndex: indexes[order + 1] ?? (isClosed ? 0 : vertexIndex),
  }));
}

function createMidpointHandles(
  ring: LatLng[],
  ringIndex: number,
  isClosed: boolean,
  viewport: Viewport,
): MidpointHandle[] {
  const path = isClosed ? [...ring, ring[0]] : ring;
  const screenPath = projectPathToScreen(viewport, path);
  const handles: MidpointHandle[] = [];
  for (let vertexIndex = 1; vertexIndex < path.length; vertexIndex += 1) {
    const lengthDp = getPointDistance(screenPath[vertexIndex - 1], screenPath[vertexIndex]);
    if (lengthDp >= MIN_MIDPOINT_SEGMENT_DP) {
      const position = findPathMidpoint([path[vertexIndex - 1], path[vertexIndex]]);
      const point = projectToScreen(viewport, position);
      handles.push({ type: 'midpoint', ringIndex, vertexIndex, position, point });
    }
  }
  return handles;
}

/** Returns the handles that are on screen. Vertex handles come last, so they win a tie. */
export function createHandles(geometry: ShapeGeometry, viewport: Viewport): Handle[] {
  const isClosed = geometry.kind === 'polygon';
  const rings = getRings(geometry);
  const canInsert = countPoints(geometry) < MAX_SHAPE_POINT_COUNT;
  const midpointHandles = canInsert
    ? rings.flatMap((ring, index) => createMidpointHandles(ring, index, isClosed, viewport))
    : [];
  const vertexHandles = rings.flatMap((ring, index) =>
    createVertexHandles(ring, index, isClosed, viewport),
  );
  return [...midpointHandles, ...vertexHandles].filter(({ point }) =>
    isInFrame(point, viewport.frame, HANDLE_HIT_RADIUS_DP),
  );
}
