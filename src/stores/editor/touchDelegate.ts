import { findHit, findPinHit } from '../../editor/hitTesting';
import type { DragHandler, TouchDelegate } from '../../editor/touchRecognizer';
import type { Point } from '../../geometry/types';
import { unprojectFromScreen } from '../../geometry/viewport';
import { addVertexAt, startStroke } from './drawingInput';
import type { Editor } from './editor';
import { getDrawingKind } from './editorState';
import { addMarker } from './featureActions';
import { closeSheet, selectHit, selectVertex } from './selectionActions';
import { startSelectionDrag, tapHandle } from './selectionInput';

function handleDrawingTap(editor: Editor, point: Point): void {
  const { inputMethod } = editor.store.getState();
  if (inputMethod === 'vertex') {
    addVertexAt(editor, point);
  } else if (inputMethod === 'freehand') {
    editor.notify({ type: 'shapeTooShort' });
  }
}

function handleFeatureTap(editor: Editor, point: Point): void {
  const { mode, sheet } = editor.store.getState();
  const viewport = editor.camera.getViewport();
  const position = unprojectFromScreen(viewport, point);
  const find = mode === 'marker' ? findPinHit : findHit;
  const hit = find(editor.scene.store.getState(), viewport, point);
  if (hit) {
    selectHit(editor, hit, position);
  } else if (sheet) {
    closeSheet(editor);
  } else if (mode === 'marker') {
    addMarker(editor, position);
  }
}

/** Handles a tap on the overlay or on the native map. */
export function handleTap(editor: Editor, point: Point): void {
  editor.store.setState({ isHintDismissed: true });
  if (tapHandle(editor, point)) {
    return;
  }
  const state = editor.store.getState();
  if (state.selectedVertex) {
    selectVertex(editor, null);
  } else if (getDrawingKind(state) && !state.sheet) {
    handleDrawingTap(editor, point);
  } else {
    handleFeatureTap(editor, point);
  }
}

function startDrag(editor: Editor, start: Point): DragHandler | null {
  editor.camera.stop();
  selectVertex(editor, null);
  const state = editor.store.getState();
  const kind = getDrawingKind(state);
  if (!kind || state.sheet || state.inputMethod !== 'freehand') {
    return startSelectionDrag(editor, start);
  }
  editor.store.setState({ isHintDismissed: true });
  return startStroke(editor, kind, start);
}

export function createTouchDelegate(editor: Editor): TouchDelegate {
  return {
    handleTap(point) {
      if (!editor.camera.isMapGestureActive()) {
        handleTap(editor, point);
      }
    },
    startDrag: (start) => startDrag(editor, start),
    startCameraGesture(points) {
      editor.store.setState({ focus: null });
      return editor.camera.startGesture(points);
    },
  };
}
