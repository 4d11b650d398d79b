import { getPointDistance } from '../geometry/planar';
import type { Point } from '../geometry/types';
import { projectPathToScreen, unprojectFromScreen, type Viewport } from '../geometry/viewport';
import { MIN_POINT_COUNTS } from '../model/limits';
import type { ShapeGeometry } from '../model/shape';
import type { Handle, MidpointHandle, VertexAddress } from './handles';
import { getRings, replaceRing } from './rings';

export function insertVertex<Geometry extends ShapeGeometry>(
  geometry: Geometry,
  { ringIndex, vertexIndex, position }: MidpointHandle,
): Geometry {
  const ring = [...getRings(geometry)[ringIndex]];
  ring.splice(vertexIndex, 0, position);
  return replaceRing(geometry, ringIndex, ring);
}

export function canDeleteVertex(geometry: ShapeGeometry, { ringIndex }: VertexAddress): boolean {
  return getRings(geometry)[ringIndex].length > MIN_POINT_COUNTS[geometry.kind];
}

export function deleteVertex<Geometry extends ShapeGeometry>(
  geometry: Geometry,
  { ringIndex, vertexIndex }: VertexAddress,
): Geometry {
  const ring = getRings(geometry)[ringIndex].filter((_, index) => index !== vertexIndex);
  return replaceRing(geometry, ringIndex, ring);
}

/**
 * Gives each vertex between `startIndex` and `endIndex` its share of a drag: from 1 at the start
 * to 0 at the end, by distance along the outline. `step` is the direction, 1 or -1.
 */
function assignWeights(
  weights: number[],
  path: Point[],
  startIndex: number,
  endIndex: number,
  step: number,
): void {
  const distances = new Map<number, number>();
  let totalDistance = 0;
  for (let index = startIndex; index !== endIndex;) {
    const nextIndex = (index + step + path.length) % path.length;
    distances.set(index, totalDistance);
    totalDistance += getPointDistance(path[index], path[nextIndex]);
    index = nextIndex;
  }
  distances.forEach((distance, index) => {
    weights[index] = totalDistance > 0 ? 1 - distance / totalDistance : 1;
  });
}

/**
 * Returns a function that gives the geometry with `handle` moved by an offset in dp. Vertices
 * without a handle follow in part, so that a dense outline bends between the neighbouring handles.
 */
export function createHandleMover<Geometry extends ShapeGeometry>(
  original: Geometry,
  handle: Handle,
  viewport: Viewport,
): (offset: Point) => Geometry {
  const geometry = handle.type === 'midpoint' ? insertVertex(original, handle) : original;
  const ring = getRings(geometry)[handle.ringIndex];
  const path = projectPathToScreen(viewport, ring);
  // A ring too small on screen for a second handle has no stretch to bend, so it moves whole.
  const isOnlyHandle =
    handle.type === 'vertex' &&
    handle.previousIndex === handle.vertexIndex &&
    handle.nextIndex === handle.vertexIndex;
  const weights = ring.map((_, index): number =>
    isOnlyHandle || index === handle.vertexIndex ? 1 : 0,
  );
  if (handle.type === 'vertex') {
    assignWeights(weights, path, handle.vertexIndex, handle.previousIndex, -1);
    assignWeights(weights, path, handle.vertexIndex, handle.nextIndex, 1);
  }

  return (offset) => {
    const movedRing = ring.map((position, index) => {
      const weight = weights[index];
      return weight === 0
        ? position
        : unprojectFromScreen(viewport, {
            x: path[index].x + offset.x * weight,
            y: path[index].y + offset.y * weight,
          });
    });
    return replaceRing(geometry, handle.ringIndex, movedRing);
  };
}
