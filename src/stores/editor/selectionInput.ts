import { createHandles, HANDLE_HIT_RADIUS_DP, type Handle } from '../../editor/handles';
import { getPinBodyCenter } from '../../editor/hitTesting';
import { createHandleMover, insertVertex } from '../../editor/reshape';
import { estimateMeasurement } from '../../editor/runningMeasurement';
import { findNearest } from '../../editor/screenGeometry';
import type { DragHandler } from '../../editor/touchRecognizer';
import { getPointDistance } from '../../geometry/planar';
import type { Point } from '../../geometry/types';
import { projectToScreen, unprojectFromScreen } from '../../geometry/viewport';
import type { Marker } from '../../model/marker';
import type { Shape } from '../../model/shape';
import type { Editor } from './editor';
import { getSelectedMarker, getSelectedShape, IDLE_GESTURE_STATE } from './editorState';
import { setShapeGeometry, updateMarker } from './featureActions';
import { selectVertex } from './selectionActions';

export const SELECTED_PIN_HIT_RADIUS_DP = 32;

function findHandle(editor: Editor, shape: Shape, point: Point): Handle | null {
  const handles = createHandles(shape, editor.camera.getViewport());
  return findNearest(handles, point, HANDLE_HIT_RADIUS_DP);
}

/** Moves by the finger's displacement, so that the vertex does not jump under the finger. */
function startHandleDrag(editor: Editor, shape: Shape, handle: Handle, start: Point): DragHandler {
  const moveHandle = createHandleMover(shape, handle, editor.camera.getViewport());
  let previewShape = shape;
  return {
    move(point) {
      const offset = { x: point.x - start.x, y: point.y - start.y };
      const draggedVertex = { x: handle.point.x + offset.x, y: handle.point.y + offset.y };
      const movedShape = moveHandle(offset);
      previewShape = { ...movedShape, ...estimateMeasurement(movedShape) };
      editor.gestureStore.setState({ previewShape, draggedVertex });
    },
    end(isInterrupted) {
      if (!isInterrupted) {
        setShapeGeometry(editor, shape.id, previewShape);
      }
      editor.gestureStore.setState(IDLE_GESTURE_STATE);
    },
  };
}

function startMarkerDrag(editor: Editor, marker: Marker, start: Point): DragHandler | null {
  const viewport = editor.camera.getViewport();
  const tip = projectToScreen(viewport, marker);
  if (getPointDistance(getPinBodyCenter(tip), start) > SELECTED_PIN_HIT_RADIUS_DP) {
    return null;
  }
  let position = { lat: marker.lat, lng: marker.lng };
  return {
    move({ x, y }) {
      position = unprojectFromScreen(viewport, { x: tip.x + x - start.x, y: tip.y + y - start.y });
      editor.gestureStore.setState({ previewMarker: { ...marker, ...position } });
    },
    end(isInterrupted) {
      if (!isInterrupted) {
        updateMarker(editor, marker.id, position);
      }
      editor.gestureStore.setState(IDLE_GESTURE_STATE);
    },
  };
}

/** Returns null when `start` is on neither a handle nor the selected marker. */
export function startSelectionDrag(editor: Editor, start: Point): DragHandler | null {
  const state = editor.store.getState();
  const shape = getSelectedShape(state);
  const handle = shape && findHandle(editor, shape, start);
  if (handle) {
    return startHandleDrag(editor, shape, handle, start);
  }
  const marker = getSelectedMarker(state);
  return marker && startMarkerDrag(editor, marker, start);
}

/** Selects the vertex at `point`, inserting it at a midpoint. Returns whether a handle was hit. */
export function tapHandle(editor: Editor, point: Point): boolean {
  const shape = getSelectedShape(editor.store.getState());
  const handle = shape && findHandle(editor, shape, point);
  if (!handle) {
    return false;
  }
  if (handle.type === 'midpoint') {
    setShapeGeometry(editor, shape.id, insertVertex(shape, handle));
  }
  selectVertex(editor, handle);
  return true;
}
