import type { LatLng } from '../../geometry/types';
import { isJsonObject, splitJson, type JsonObject } from '../decoding/splitJson';
import { parseDescription } from '../description';
import { createPropertyReader } from '../fieldNames';
import { checkLimit, FileError } from '../fileError';
import { MAX_IMPORT_ITEM_COUNT } from '../limits';
import type { SourceDocument, SourceFeature, SourceGeometry, SourceStyle } from '../mapFile';
import type { Task } from '../task';
import { parseHexColor, parseMarkerIcon, parseNumber } from '../values';
import { createPositionConverter, type PositionConverter } from './crs';

const ROOT_TYPE_PATTERN =
  /^(Feature(Collection)?|GeometryCollection|(Multi)?(Point|LineString|Polygon))$/;

export async function readGeoJson(text: string, task: Task): Promise<SourceDocument> {
  const { root, loadElement } = await splitJson(text, task.createSubtask(0, 0.3));
  if (typeof root.type !== 'string' || !ROOT_TYPE_PATTERN.test(root.type)) {
    throw new FileError('unknownFormat', 'The root JSON object has no GeoJSON type.');
  }

  const readProperties = createPropertyReader();
  const convertRootPosition = createPositionConverter(root.crs ?? 'CRS84');
  const features: SourceFeature[] = [];

  /** Takes a Feature or a bare geometry. */
  function addFeature(value: unknown): void {
    const feature = isJsonObject(value) ? value : {};
    const properties = isJsonObject(feature.properties) ? feature.properties : {};
    const { name, description } = readProperties(properties);
    features.push({
      name,
      note: parseDescription(description),
      style: readSimpleStyle(properties),
      geometries: readGeometries(feature, convertRootPosition),
    });
  }

  if (root.type.endsWith('Collection')) {
    const members = toArray(root.features ?? root.geometries);
    checkLimit('tooManyItems', members.length, MAX_IMPORT_ITEM_COUNT);
    await task.createSubtask(0.3, 1).forEach(members, (member) => addFeature(loadElement(member)));
  } else {
    addFeature(root);
  }
  return { name: typeof root.name === 'string' ? root.name : '', features, skippedItems: [] };
}

function toArray(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

/** Reads the properties of the simplestyle convention. */
function readSimpleStyle(properties: JsonObject): SourceStyle {
  return {
    strokeColor: parseHexColor(properties.stroke),
    strokeOpacity: parseNumber(properties['stroke-opacity']),
    strokeWidth: parseNumber(properties['stroke-width']),
    fillColor: parseHexColor(properties.fill),
    fillOpacity: parseNumber(properties['fill-opacity']),
    markerColor: parseHexColor(properties['marker-color']),
    markerIcon: parseMarkerIcon(properties['marker-symbol']),
  };
}

function readGeometries(
  value: unknown,
  convertParentPosition: PositionConverter,
): SourceGeometry[] {
  if (!isJsonObject(value)) {
    return [];
  }
  const convertPosition = value.crs ? createPositionConverter(value.crs) : convertParentPosition;
  const readPath = (path: unknown): LatLng[] =>
    toArray(path).map((position) => {
      const pair = toArray(position);
      return convertPosition(parseNumber(pair[0]), parseNumber(pair[1]));
    });
  const readLine = (path: unknown): SourceGeometry => ({
    kind: 'polyline',
    paths: [readPath(path)],
  });
  const readPolygon = (rings: unknown): SourceGeometry => ({
    kind: 'polygon',
    paths: toArray(rings).map(readPath),
  });

  if (value.geometry) {
    return readGeometries(value.geometry, convertPosition);
  }
  switch (typeof value.type === 'string' && value.type.toLowerCase()) {
    case 'geometrycollection':
      return toArray(value.geometries).flatMap((member) => readGeometries(member, convertPosition));
    case 'point':
      return [{ kind: 'point', paths: [readPath([value.coordinates])] }];
    case 'multipoint':
      return [{ kind: 'point', paths: [readPath(value.coordinates)] }];
    case 'linestring':
      return [readLine(value.coordinates)];
    case 'multilinestring':
      return toArray(value.coordinates).map(readLine);
    case 'polygon':
      return [readPolygon(value.coordinates)];
    case 'multipolygon':
      return toArray(value.coordinates).map(readPolygon);
    default:
      return [];
  }
}
