import { computeSignedTriangleArea } from '../geometry/area';
import { findLabelAnchor } from '../geometry/labelAnchor';
import { computeDistance } from '../geometry/length';
import { interpolateArc } from '../geometry/sphere';
import { splitPolygon } from '../geometry/splitPolygon';
import { subtractPolygon } from '../geometry/subtractPolygon';
import type { LatLng, Polygon } from '../geometry/types';
import { createFeature } from '../model/feature';
import { MAX_FEATURE_NAME_LENGTH } from '../model/limits';
import { truncateText } from '../model/names';
import type { Shape, ShapeGeometry } from '../model/shape';
import { measureShape, normalizeGeometry } from '../model/shapeGeometry';

export const SPLIT_METHODS = ['line', 'equalShares', 'targetArea'] as const;
export const TOOL_INPUT_METHODS = ['freehand', 'vertex'] as const;
export const MIN_SHARE_COUNT = 2;
export const MAX_SHARE_COUNT = 10;

/** A cut-out that removes less than this fraction of the area has missed the shape. */
const MIN_REMOVED_AREA_RATIO = 1e-6;

/** Of the perimeter: about half a fingertip when the shape fills the screen. */
const LINE_EXTENSION_RATIO = 0.015;

export interface SplitTool {
  type: 'split';
  shape: Shape;
  method: (typeof SPLIT_METHODS)[number];
  shareCount: number;
  targetAreaM2: number;
}

export type LandTool = { type: 'cutOut'; shape: Shape } | SplitTool;

export type LandToolResult =
  | { pieces: Shape[]; problem?: undefined }
  | { pieces?: undefined; problem: 'cutOutMisses' | 'cutOutCoversAll' | 'lineDoesNotCross' };

function appendNumber(name: string, number: number): string {
  const suffix = ` ${number}`;
  return name && truncateText(name, MAX_FEATURE_NAME_LENGTH - suffix.length) + suffix;
}

/** The first piece replaces `shape`. Several pieces get numbered names. */
function createPieces(shape: Shape, polygons: Polygon[]): Shape[] {
  const geometries = polygons
    .map((polygon) => normalizeGeometry({ ...polygon, kind: 'polygon' }))
    .filter((geometry): geometry is ShapeGeometry => geometry !== null);
  return geometries.map((geometry, index) => {
    const name = geometries.length > 1 ? appendNumber(shape.name, index + 1) : shape.name;
    const piece = { ...shape, ...geometry, ...measureShape(geometry), name };
    return index === 0 ? piece : createFeature(piece, shape.projectId);
  });
}

function cutOutRing(shape: Shape, ring: LatLng[]): LandToolResult {
  const pieces = createPieces(shape, subtractPolygon(shape, ring));
  if (pieces.length === 0) {
    return { problem: 'cutOutCoversAll' };
  }
  const remainingAreaM2 = pieces.reduce((sum, piece) => sum + (piece.areaM2 ?? 0), 0);
  const hasMissed = remainingAreaM2 > (shape.areaM2 ?? 0) * (1 - MIN_REMOVED_AREA_RATIO);
  return hasMissed ? { problem: 'cutOutMisses' } : { pieces };
}

/** Shares start on the direction's left, so it is turned to start on the side nearest `line`. */
function getCutDirection(shape: Shape, line: LatLng[]): [LatLng, LatLng] {
  const start = line[0];
  const end = line[line.length - 1];
  const isShapeOnLeft = computeSignedTriangleArea(start, end, findLabelAnchor(shape).position) > 0;
  return isShapeOnLeft ? [end, start] : [start, end];
}

/** Returns the position `extensionM` before the start of `line`. */
function extrapolateStart(line: LatLng[], extensionM: number): LatLng {
  const start = line[0];
  // The direction comes from a longer stretch, because a finger wobbles as it lands or lifts.
  const ahead = line.find((point) => computeDistance(start, point) >= extensionM);
  return ahead ? interpolateArc(start, ahead, -extensionM / computeDistance(start, ahead)) : start;
}

/** A line from fence to fence ends just inside the outline, hidden by the fingertip. */
function extendLine(line: LatLng[], shape: Shape): LatLng[] {
  const extensionM = LINE_EXTENSION_RATIO * shape.lengthM;
  const end = extrapolateStart([...line].reverse(), extensionM);
  return [extrapolateStart(line, extensionM), ...line, end];
}

function splitAlongLine(tool: SplitTool, line: LatLng[]): Polygon[] | null {
  const { shape, method, shareCount, targetAreaM2 } = tool;
  const direction = getCutDirection(shape, line);
  switch (method) {
    case 'line':
      return (
        splitPolygon(shape, { method, line }) ??
        splitPolygon(shape, { method, line: extendLine(line, shape) })
      );
    case 'equalShares':
      return splitPolygon(shape, { method, direction, shareCount });
    case 'targetArea':
      return splitPolygon(shape, { method, direction, areaM2: targetAreaM2 });
  }
}

/** Returns the shapes that `tool` leaves of its shape, given the ring or line that was drawn. */
export function applyLandTool(tool: LandTool, points: LatLng[]): LandToolResult {
  if (tool.type === 'cutOut') {
    return cutOutRing(tool.shape, points);
  }
  const polygons = splitAlongLine(tool, points);
  return polygons
    ? { pieces: createPieces(tool.shape, polygons) }
    : { problem: 'lineDoesNotCross' };
}
