import { computeFeatureBounds } from '../../editor/featureBounds';
import { getPathBounds } from '../../geometry/bounds';
import { DETAIL_ZOOM, fitCameraToBounds, revealBounds } from '../../geometry/camera';
import type { Camera, LatLng } from '../../geometry/types';
import { clampZoom } from '../../geometry/viewport';
import type { Marker } from '../../model/marker';
import type { Shape } from '../../model/shape';
import type { Editor } from './editor';
import type { CameraFocus } from './editorState';

/** Does nothing during a drag, which projects with the viewport of its start. */
function animateCamera(
  { camera, gestureStore, animationDurationMs }: Editor,
  target: Camera,
): void {
  const { stroke, draggedVertex, previewMarker } = gestureStore.getState();
  if (!stroke && !draggedVertex && !previewMarker) {
    camera.moveTo(target, animationDurationMs);
  }
}

export function moveCamera(editor: Editor, camera: Camera): void {
  editor.store.setState({ focus: null });
  animateCamera(editor, camera);
}

export function zoomBy(editor: Editor, zoomDelta: number): void {
  const { camera } = editor.camera.getViewport();
  moveCamera(editor, { ...camera, zoom: clampZoom(camera.zoom + zoomDelta) });
}

/** Centres `position`, zooming in if the map is too far out to draw on. */
export function centerOnPosition(editor: Editor, { lat, lng }: LatLng): void {
  const zoom = Math.max(DETAIL_ZOOM, editor.camera.getViewport().camera.zoom);
  moveCamera(editor, { lat, lng, zoom });
}

export function applyFocus(editor: Editor, focus: CameraFocus): void {
  const viewport = editor.camera.getViewport();
  const target = focus.shouldZoomIn
    ? fitCameraToBounds(focus.bounds, viewport.frame)
    : revealBounds(viewport, focus.bounds);
  animateCamera(editor, target);
}

/** Closes the sheet and fits the features into the space that this leaves. */
export function showFeatures(
  { store }: Editor,
  shapes: Iterable<Shape>,
  markers: Iterable<Marker>,
): void {
  const bounds = computeFeatureBounds(shapes, markers);
  store.setState({ sheet: null, focus: bounds && { bounds, shouldZoomIn: true } });
}

/** Closes the sheet, and centres and marks `position`. */
export function goToPosition({ store }: Editor, position: LatLng): void {
  const focus = { bounds: getPathBounds([position]), shouldZoomIn: true };
  store.setState({ sheet: null, focus, searchedPosition: position });
}
