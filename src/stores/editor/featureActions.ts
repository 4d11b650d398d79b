import type { VertexAddress } from '../../editor/handles';
import { deleteVertex } from '../../editor/reshape';
import { replaceRing } from '../../editor/rings';
import type { LatLng } from '../../geometry/types';
import { createFeature } from '../../model/feature';
import type { MarkerContent, MarkerStyle } from '../../model/marker';
import type { ProjectEdit } from '../../model/projectDocument';
import type { Shape, ShapeContent, ShapeGeometry, ShapeStyle } from '../../model/shape';
import { convertPolylineToPolygon, measureShape } from '../../model/shapeGeometry';
import type { Editor } from './editor';
import { selectMarker } from './selectionActions';

/** Returns null when `feature` is missing or `patch` changes nothing, which needs no undo entry. */
function patchFeature<Feature extends { updatedAt: string }>(
  feature: Feature | undefined,
  patch: Partial<NoInfer<Feature>>,
): Feature | null {
  const keys = Object.keys(patch) as (keyof Feature)[];
  return feature && keys.some((key) => feature[key] !== patch[key])
    ? { ...feature, ...patch, updatedAt: new Date().toISOString() }
    : null;
}

export function updateShape({ document }: Editor, id: string, patch: Partial<ShapeContent>): void {
  const shape = patchFeature(document.shapes.get(id), patch);
  if (shape) {
    document.applyEdit({ putShapes: [shape] });
  }
}

export function updateMarker(
  { document }: Editor,
  id: string,
  patch: Partial<MarkerContent>,
): void {
  const marker = patchFeature(document.markers.get(id), patch);
  if (marker) {
    document.applyEdit({ putMarkers: [marker] });
  }
}

export function setShapeGeometry(editor: Editor, id: string, geometry: ShapeGeometry): void {
  const { kind, points, holes } = geometry;
  updateShape(editor, id, { kind, points, holes, ...measureShape(geometry) });
}

/** Shows a style on the map without an edit, while a slider moves. */
export function previewShapeStyle(editor: Editor, shape: Shape, patch: Partial<ShapeStyle>): void {
  editor.gestureStore.setState({ previewShape: { ...shape, ...patch } });
}

/** Applies `patch`, and makes the resulting style the one for new shapes of that kind. */
export function setShapeStyle(editor: Editor, shape: Shape, patch: Partial<ShapeStyle>): void {
  const { fillColor, strokeColor, opacity, strokeWidth } = { ...shape, ...patch };
  const style = { fillColor, strokeColor, opacity, strokeWidth };
  updateShape(editor, shape.id, patch);
  editor.gestureStore.setState({ previewShape: null });
  editor.updateSettings({
    shapeStyles: { ...editor.getSettings().shapeStyles, [shape.kind]: style },
  });
}

export function setMarkerStyle(editor: Editor, id: string, style: MarkerStyle): void {
  updateMarker(editor, id, style);
  editor.updateSettings({ markerStyle: style });
}

export function addMarker(editor: Editor, { lat, lng }: LatLng): void {
  const content = { lat, lng, ...editor.getSettings().markerStyle, title: '', note: '' };
  const marker = createFeature(content, editor.document.projectId);
  editor.document.applyEdit({ putMarkers: [marker] });
  selectMarker(editor, marker);
}

export function deleteShapeVertex(editor: Editor, shape: Shape, vertex: VertexAddress): void {
  setShapeGeometry(editor, shape.id, deleteVertex(shape, vertex));
}

export function removeHole(editor: Editor, shape: Shape, ringIndex: number): void {
  setShapeGeometry(editor, shape.id, replaceRing(shape, ringIndex, null));
}

export function closePolyline(editor: Editor, shape: Shape): void {
  const geometry = convertPolylineToPolygon(shape);
  if (!geometry) {
    editor.notify({ type: 'shapeTooShort' });
    return;
  }
  updateShape(editor, shape.id, {
    ...geometry,
    ...measureShape(geometry),
    fillColor: shape.strokeColor,
    opacity: editor.getSettings().shapeStyles.polygon.opacity,
    displayUnit: null,
  });
}

function applyDeletion(
  editor: Editor,
  edit: ProjectEdit,
  type: 'shapeDeleted' | 'markerDeleted',
): void {
  const inverse = editor.document.applyEdit(edit);
  editor.notify({ type, undo: () => editor.history.revert(inverse) });
}

export function deleteShape(editor: Editor, id: string): void {
  applyDeletion(editor, { deleteShapeIds: [id] }, 'shapeDeleted');
}

export function deleteMarker(editor: Editor, id: string): void {
  applyDeletion(editor, { deleteMarkerIds: [id] }, 'markerDeleted');
}
