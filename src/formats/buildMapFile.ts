import type { LatLng } from '../geometry/types';
import { MAX_FEATURE_NAME_LENGTH, MAX_NOTE_LENGTH } from '../model/limits';
import { DEFAULT_MARKER_STYLE } from '../model/marker';
import { normalizeName, truncateText } from '../model/names';
import type { ShapeKind } from '../model/shape';
import { measureShape, normalizeGeometry } from '../model/shapeGeometry';
import { checkLimit, FileError } from './fileError';
import { MAX_IMPORT_ITEM_COUNT } from './limits';
import { exceedsPointCap, reduceLongPaths } from './longPaths';
import type { MapFile, SourceDocument, SourceFeature, SourceStyle } from './mapFile';
import { createShapeStyle } from './shapeStyle';
import type { Task } from './task';

/** Far beyond a typing error in degrees, and below the coordinates of a national grid. */
const MIN_PROJECTED_COORDINATE = 10_000;

interface FeatureTexts {
  name: string;
  note: string;
}

/** A shape whose invalid positions have been removed. */
interface PendingShape extends FeatureTexts {
  kind: ShapeKind;
  paths: LatLng[][];
  style: SourceStyle;
  invalidPointCount: number;
  needsSimplification: boolean;
}

/** Validates what a reader found and converts it to the model, counting each loss. */
export async function buildMapFile(document: SourceDocument, task: Task): Promise<MapFile> {
  const file = createEmptyMapFile(document);
  const pendingShapes: PendingShape[] = [];
  let validPointCount = 0;
  let projectedPointCount = 0;

  function checkPosition({ lat, lng }: LatLng): boolean {
    if (lat >= -90 && lat <= 90 && lng >= -180 && lng <= 180) {
      validPointCount++;
      return true;
    }
    const magnitude = Math.max(Math.abs(lat), Math.abs(lng));
    projectedPointCount += Number(magnitude >= MIN_PROJECTED_COORDINATE && magnitude < Infinity);
    return false;
  }

  function addFeature(feature: SourceFeature): void {
    const { geometries, style } = feature;
    const { name, note } = fitTexts(file, feature);
    if (geometries.length === 0) {
      file.skippedItems.push({ reason: 'invalidCoordinates', name });
    }
    for (const { kind, paths } of geometries) {
      if (kind === 'point') {
        const positions = paths[0].length > 0 ? paths[0] : [{ lat: NaN, lng: NaN }];
        for (const position of positions) {
          addMarker(file, checkPosition(position) ? position : null, name, note, style);
        }
      } else {
        const validPaths = paths.map((path) => path.filter(checkPosition));
        const invalidPointCount = countPoints(paths) - countPoints(validPaths);
        const needsSimplification = exceedsPointCap(kind, validPaths);
        const shape = { name, note, kind, style, invalidPointCount, needsSimplification };
        pendingShapes.push({ ...shape, paths: validPaths });
      }
    }
    const itemCount = file.markers.length + file.skippedItems.length + pendingShapes.length;
    checkLimit('tooManyItems', itemCount, MAX_IMPORT_ITEM_COUNT);
  }

  await task.createSubtask(0, 0.3).forEach(document.features, addFeature);
  if (projectedPointCount > validPointCount) {
    throw new FileError('missingCrs', `${projectedPointCount} positions are not in degrees.`);
  }
  const longShapes = pendingShapes.filter((shape) => shape.needsSimplification);
  await reduceLongPaths(longShapes, task.createSubtask(0.3, 0.6));
  await task.createSubtask(0.6, 1).forEach(pendingShapes, (shape) => addShape(file, shape));
  return file;
}

function createEmptyMapFile({ name, skippedItems }: SourceDocument): MapFile {
  const adjustmentCounts = {
    simplifiedShapes: 0,
    skippedPoints: 0,
    skippedHoles: 0,
    shortenedNames: 0,
    shortenedNotes: 0,
  };
  return { name, shapes: [], markers: [], skippedItems, adjustmentCounts };
}

function countPoints(paths: LatLng[][]): number {
  return paths.reduce((count, path) => count + path.length, 0);
}

function fitTexts({ adjustmentCounts }: MapFile, texts: FeatureTexts): FeatureTexts {
  const fullName = normalizeName(texts.name, Infinity);
  const fullNote = texts.note.replace(/\r\n?/g, '\n').trim();
  const name = truncateText(fullName, MAX_FEATURE_NAME_LENGTH).trimEnd();
  const note = truncateText(fullNote, MAX_NOTE_LENGTH);
  adjustmentCounts.shortenedNames += Number(name !== fullName);
  adjustmentCounts.shortenedNotes += Number(note !== fullNote);
  return { name, note };
}

function addMarker(
  file: MapFile,
  position: LatLng | null,
  title: string,
  note: string,
  style: SourceStyle,
): void {
  if (!position) {
    file.skippedItems.push({ reason: 'invalidCoordinates', name: title });
    return;
  }
  const color = style.markerColor ?? DEFAULT_MARKER_STYLE.color;
  const icon = style.markerIcon ?? DEFAULT_MARKER_STYLE.icon;
  file.markers.push({ lat: position.lat, lng: position.lng, title, note, color, icon });
}

function addShape({ shapes, skippedItems, adjustmentCounts }: MapFile, shape: PendingShape): void {
  const { name, note, kind, style, invalidPointCount } = shape;
  const [points = [], ...holes] = shape.paths;
  const geometry = normalizeGeometry({ kind, points, holes });
  if (!geometry) {
    const reason = invalidPointCount > 0 ? 'invalidCoordinates' : 'tooFewPoints';
    skippedItems.push({ reason, name });
    return;
  }
  adjustmentCounts.simplifiedShapes += Number(shape.needsSimplification);
  adjustmentCounts.skippedPoints += invalidPointCount;
  adjustmentCounts.skippedHoles += holes.length - geometry.holes.length;
  shapes.push({
    ...geometry,
    ...measureShape(geometry),
    ...createShapeStyle(kind, style),
    name,
    note,
    displayUnit: null,
  });
}
