import type { Camera, Point } from '../../src/geometry/types';
import { createFeature } from '../../src/model/feature';
import { createId } from '../../src/model/id';
import type { MarkerContent, MarkerIcon } from '../../src/model/marker';
import { PALETTE, type PaletteColorName } from '../../src/model/palette';
import { WORLD_CAMERA, type Folder } from '../../src/model/project';
import { DEFAULT_SHAPE_STYLES, type ShapeContent, type ShapeKind } from '../../src/model/shape';
import { measureShape } from '../../src/model/shapeGeometry';
import { convertLandscapeToLatLng } from '../standIns/map/landscape';

const DAY_MS = 86_400_000;

interface ProjectFields {
  folder?: Folder;
  ageDays?: number;
  camera?: Camera;
  shapes?: ShapeContent[];
  markers?: MarkerContent[];
}

/** `outline` is in landscape units, as is `point` in `buildMarker`. */
export function buildShape(
  kind: ShapeKind,
  name: string,
  color: PaletteColorName,
  outline: Point[],
): ShapeContent {
  const geometry = { kind, points: outline.map(convertLandscapeToLatLng), holes: [] };
  const style = {
    ...DEFAULT_SHAPE_STYLES[kind],
    fillColor: PALETTE[color],
    strokeColor: PALETTE[color],
  };
  const displayUnit = kind === 'polygon' ? 'ha' : null;
  return { ...geometry, ...style, ...measureShape(geometry), name, note: '', displayUnit };
}

export function buildMarker(
  title: string,
  icon: MarkerIcon,
  color: PaletteColorName,
  point: Point,
  note = '',
): MarkerContent {
  return { ...convertLandscapeToLatLng(point), title, note, icon, color: PALETTE[color] };
}

export function buildFolder(name: string): Folder {
  const now = new Date().toISOString();
  return { id: createId(), name, createdAt: now, updatedAt: now };
}

export function buildProject(name: string, fields: ProjectFields) {
  const { folder, ageDays = 0, camera = WORLD_CAMERA, shapes = [], markers = [] } = fields;
  const id = createId();
  const updatedAt = new Date(Date.now() - ageDays * DAY_MS).toISOString();
  const folderId = folder?.id ?? null;
  return {
    project: {
      id,
      name,
      folderId,
      camera,
      mapType: 'standard' as const,
      createdAt: updatedAt,
      updatedAt,
    },
    shapes: shapes.map((shape) => createFeature(shape, id, updatedAt)),
    markers: markers.map((marker) => createFeature(marker, id, updatedAt)),
  };
}
