import type { Camera } from '../geometry/types';
import type { Folder, Project } from '../model/project';
import type { ProjectEntry, ProjectSummary, Thumbnail } from '../model/projectSummary';
import { LANGUAGES, POINT_DIAMETERS, type Settings } from '../model/settings';
import { AREA_UNITS, LENGTH_UNITS } from '../model/units';
import { isMarkerStyle, isShapeKind, isShapeStyle } from './featureGuards';
import {
  isArrayOf,
  isColor,
  isId,
  isNonNegativeNumber,
  isObject,
  isOneOf,
  isPosition,
  isTimestamp,
} from './valueGuards';

export const SETTING_GUARDS: Record<keyof Settings, (value: unknown) => boolean> = {
  areaUnit: (value) => isOneOf(value, AREA_UNITS),
  lengthUnit: (value) => isOneOf(value, LENGTH_UNITS),
  hideZoomButtons: (value) => typeof value === 'boolean',
  pointSize: (value) => isOneOf(value, Object.keys(POINT_DIAMETERS)),
  language: (value) => value === 'system' || isOneOf(value, LANGUAGES),
  shapeStyles: (value) =>
    isObject(value) && isShapeStyle(value.polygon) && isShapeStyle(value.polyline),
  markerStyle: isMarkerStyle,
};

export function isFolder(value: unknown): value is Folder {
  return isObject(value) && hasLibraryFields(value);
}

export function isCamera(value: unknown): value is Camera {
  return isObject(value) && Number.isFinite(value.zoom) && isPosition(value);
}

export function isProject(value: unknown): value is Project {
  return (
    isObject(value) &&
    hasLibraryFields(value) &&
    (value.folderId === null || isId(value.folderId)) &&
    isCamera(value.camera) &&
    (value.mapType === 'standard' || value.mapType === 'satellite')
  );
}

export function isProjectEntry(value: unknown): value is ProjectEntry {
  return isObject(value) && isSummary(value.summary) && isProject(value);
}

function hasLibraryFields(value: Record<string, unknown>): boolean {
  return (
    isId(value.id) &&
    typeof value.name === 'string' &&
    isTimestamp(value.createdAt) &&
    isTimestamp(value.updatedAt)
  );
}

function isSummary(value: unknown): value is ProjectSummary {
  return (
    isObject(value) &&
    isNonNegativeNumber(value.shapeCount) &&
    isNonNegativeNumber(value.markerCount) &&
    isNonNegativeNumber(value.areaSumM2) &&
    isNonNegativeNumber(value.lengthSumM) &&
    isObject(value.thumbnail) &&
    isArrayOf(value.thumbnail.shapes, isThumbnailShape) &&
    isArrayOf(value.thumbnail.markers, isThumbnailMarker)
  );
}

function isThumbnailShape(value: unknown): value is Thumbnail['shapes'][number] {
  return (
    isObject(value) &&
    isShapeKind(value.kind) &&
    isColor(value.fillColor) &&
    isColor(value.strokeColor) &&
    isArrayOf(value.points, isPosition)
  );
}

function isThumbnailMarker(value: unknown): value is Thumbnail['markers'][number] {
  return isObject(value) && isColor(value.color) && isPosition(value);
}
