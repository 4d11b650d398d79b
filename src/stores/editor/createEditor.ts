import { createStore } from 'zustand/vanilla';
import { getLastSegment } from '../../editor/draft';
import { createHistory } from '../../editor/history';
import { getUnpaddedCamera } from '../../geometry/camera';
import type { Camera } from '../../geometry/types';
import type { MapFrame } from '../../geometry/viewport';
import type { ProjectDocument } from '../../model/projectDocument';
import { createCameraController } from './cameraController';
import { createDraftState } from './draftState';
import type { Editor, EditorDependencies } from './editor';
import { IDLE_GESTURE_STATE, type EditorSheet, type EditorState } from './editorState';
import { createSceneController } from './sceneController';

function createInitialState(document: ProjectDocument): EditorState {
  const draft = document.getDraft();
  const inputMethod = draft ? getLastSegment(draft).method : 'freehand';
  return {
    ...createDraftState(draft, null),
    mode: draft?.kind ?? 'pan',
    inputMethod,
    tool: null,
    isHintDismissed: false,
    detachedSegment: null,
    draftUnits: { polygon: null, polyline: null },
    savedShape: null,
    sheet: null,
    focus: null,
    selectedVertex: null,
    searchedPosition: null,
    canUndo: false,
    canRedo: false,
    walkStatus: inputMethod === 'gpsTrack' ? 'paused' : 'idle',
    lastTrackedAtMs: null,
    locationFix: null,
    isLocating: false,
    isFollowingLocation: false,
  };
}

/** Returns `sheet` with the current value of its feature, or null when that was deleted. */
function refreshSheet(sheet: EditorSheet | null, document: ProjectDocument): EditorSheet | null {
  if (sheet?.type === 'shape') {
    const shape = document.shapes.get(sheet.shape.id);
    return shape ? { type: 'shape', shape } : null;
  }
  if (sheet?.type === 'marker') {
    const marker = document.markers.get(sheet.marker.id);
    return marker ? { type: 'marker', marker } : null;
  }
  return sheet;
}

export function createEditor(
  dependencies: EditorDependencies,
  unpaddedCamera: Camera,
  frame: MapFrame,
): Editor {
  const { document } = dependencies;
  const store = createStore(() => createInitialState(document));
  const camera = createCameraController(unpaddedCamera, frame);
  const scene = createSceneController(document, camera.getViewport());
  const history = createHistory(document, () =>
    store.setState({ canUndo: history.canUndo(), canRedo: history.canRedo() }),
  );

  const unsubscribeFromDocument = document.subscribe((edit, inverse) => {
    scene.applyEdit(edit, inverse);
    store.setState(({ sheet, savedShape }) => ({
      sheet: refreshSheet(sheet, document),
      savedShape: (savedShape && document.shapes.get(savedShape.id)) ?? null,
      selectedVertex: null,
      searchedPosition: null,
      focus: null,
    }));
  });

  const unsubscribeFromCamera = camera.store.subscribe(({ settledViewport }, previousState) => {
    if (settledViewport !== previousState.settledViewport) {
      scene.setViewport(settledViewport);
      dependencies.saveCamera(getUnpaddedCamera(settledViewport));
    }
  });

  return {
    ...dependencies,
    store,
    gestureStore: createStore(() => IDLE_GESTURE_STATE),
    camera,
    scene,
    history,
    dispose() {
      history.dispose();
      unsubscribeFromDocument();
      unsubscribeFromCamera();
      camera.detachMap();
    },
  };
}
