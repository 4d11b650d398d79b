import { getShapeBounds } from '../../editor/featureBounds';
import type { VertexAddress } from '../../editor/handles';
import type { Hit } from '../../editor/hitTesting';
import { getPathBounds } from '../../geometry/bounds';
import { fitCameraToBounds } from '../../geometry/camera';
import type { MarkerCluster } from '../../geometry/clustering';
import type { LatLng } from '../../geometry/types';
import { clampZoom, MAX_ZOOM } from '../../geometry/viewport';
import type { Marker } from '../../model/marker';
import type { Shape } from '../../model/shape';
import { moveCamera } from './cameraActions';
import type { Editor } from './editor';
import type { CameraFocus, EditorSheet } from './editorState';

/** A tapped shape that is larger than the screen is being worked on close up, and keeps the zoom. */
const MAX_REVEAL_ZOOM_DELTA = 0.5;

/** Markers within this many degrees (about 1 m) overlap at every zoom. */
const INSEPARABLE_SPAN_DEGREES = 1e-5;

export function openSheet(
  { store }: Editor,
  sheet: EditorSheet | null,
  focus: CameraFocus | null = null,
): void {
  store.setState({ sheet, focus, selectedVertex: null, savedShape: null });
}

export function closeSheet(editor: Editor): void {
  openSheet(editor, null);
}

export function selectVertex({ store }: Editor, vertex: VertexAddress | null): void {
  store.setState({ selectedVertex: vertex, focus: null });
}

export function selectMarker(editor: Editor, marker: Marker, shouldZoomIn = false): void {
  openSheet(editor, { type: 'marker', marker }, { bounds: getPathBounds([marker]), shouldZoomIn });
}

export function selectShape(editor: Editor, shape: Shape, shouldZoomIn = false): void {
  const bounds = getShapeBounds(shape);
  openSheet(editor, { type: 'shape', shape }, { bounds, shouldZoomIn });
}

function selectTappedShape(editor: Editor, shape: Shape, position: LatLng): void {
  const { camera, frame } = editor.camera.getViewport();
  const fittedZoom = fitCameraToBounds(getShapeBounds(shape), frame).zoom;
  if (camera.zoom - fittedZoom <= MAX_REVEAL_ZOOM_DELTA) {
    selectShape(editor, shape);
  } else {
    const focus = { bounds: getPathBounds([position]), shouldZoomIn: false };
    openSheet(editor, { type: 'shape', shape }, focus);
  }
}

function selectMarkers(editor: Editor, markers: Marker[]): void {
  if (markers.length === 1) {
    selectMarker(editor, markers[0]);
  } else {
    const focus = { bounds: getPathBounds(markers), shouldZoomIn: false };
    openSheet(editor, { type: 'stackedMarkers', markers }, focus);
  }
}

/** Zooms in on `cluster`, or lists its markers where zooming cannot separate them. */
function expandCluster(editor: Editor, { key, bounds }: MarkerCluster): void {
  const { camera, frame } = editor.camera.getViewport();
  const span = Math.max(bounds.north - bounds.south, bounds.east - bounds.west);
  if (span < INSEPARABLE_SPAN_DEGREES || camera.zoom > MAX_ZOOM - 0.5) {
    selectMarkers(editor, editor.scene.getClusterMembers(key));
    return;
  }
  const fittedCamera = fitCameraToBounds(bounds, frame);
  const zoom = clampZoom(Math.max(fittedCamera.zoom, camera.zoom + 1));
  moveCamera(editor, { ...fittedCamera, zoom });
}

export function selectHit(editor: Editor, hit: Hit, position: LatLng): void {
  if (hit.type === 'cluster') {
    expandCluster(editor, hit.cluster);
  } else if (hit.type === 'markers') {
    selectMarkers(editor, hit.markers);
  } else {
    selectTappedShape(editor, hit.shape, position);
  }
}
