/** These guards check types and ranges. They do not check text lengths or maximum point counts. */

import type { LatLng } from '../geometry/types';
import { INPUT_METHODS, type Draft, type DraftSegment } from '../model/draft';
import { MIN_POINT_COUNTS } from '../model/limits';
import { MARKER_ICONS, type Marker, type MarkerStyle } from '../model/marker';
import type { Shape, ShapeKind, ShapeStyle } from '../model/shape';
import { AREA_UNITS, LENGTH_UNITS } from '../model/units';
import {
  isArrayOf,
  isColor,
  isNonNegativeNumber,
  isObject,
  isOneOf,
  isPosition,
} from './valueGuards';

const DISPLAY_UNITS = [null, ...AREA_UNITS, ...LENGTH_UNITS];

export function isShapeKind(value: unknown): value is ShapeKind {
  return value === 'polygon' || value === 'polyline';
}

export function isShapeStyle(value: unknown): value is ShapeStyle {
  return (
    isObject(value) &&
    isColor(value.fillColor) &&
    isColor(value.strokeColor) &&
    isNonNegativeNumber(value.opacity) &&
    value.opacity <= 1 &&
    isNonNegativeNumber(value.strokeWidth)
  );
}

export function isMarkerStyle(value: unknown): value is MarkerStyle {
  return isObject(value) && isColor(value.color) && isOneOf(value.icon, MARKER_ICONS);
}

export function isShape(value: unknown): value is Shape {
  return (
    isObject(value) &&
    hasFeatureFields(value) &&
    typeof value.name === 'string' &&
    isShapeKind(value.kind) &&
    isArrayOf(value.points, isPosition) &&
    value.points.length >= MIN_POINT_COUNTS[value.kind] &&
    isArrayOf(value.holes, isRing) &&
    (value.areaM2 === null || isNonNegativeNumber(value.areaM2)) &&
    isNonNegativeNumber(value.lengthM) &&
    isOneOf(value.displayUnit, DISPLAY_UNITS) &&
    isShapeStyle(value)
  );
}

export function isMarker(value: unknown): value is Marker {
  return (
    isObject(value) &&
    hasFeatureFields(value) &&
    typeof value.title === 'string' &&
    isPosition(value) &&
    isMarkerStyle(value)
  );
}

export function isDraft(value: unknown): value is Draft {
  return (
    isObject(value) &&
    isShapeKind(value.kind) &&
    isArrayOf(value.segments, isDraftSegment) &&
    value.segments.length > 0
  );
}

function hasFeatureFields(value: Record<string, unknown>): boolean {
  return (
    typeof value.id === 'string' &&
    typeof value.projectId === 'string' &&
    typeof value.updatedAt === 'string' &&
    typeof value.note === 'string'
  );
}

function isRing(value: unknown): value is LatLng[] {
  return isArrayOf(value, isPosition) && value.length >= MIN_POINT_COUNTS.polygon;
}

function isDraftSegment(value: unknown): value is DraftSegment {
  return (
    isObject(value) &&
    isOneOf(value.method, INPUT_METHODS) &&
    isArrayOf(value.points, isPosition) &&
    value.points.length > 0 &&
    isNonNegativeNumber(value.maxToleranceM) &&
    isNonNegativeNumber(value.maxOvershootM) &&
    typeof value.followsGap === 'boolean'
  );
}
