import { createTouchRecognizer } from '../src/editor/touchRecognizer';
import { projectToScreen } from '../src/geometry/viewport';
import { createStores } from '../src/stores/createStores';
import { createEditor } from '../src/stores/editor/createEditor';
import { setInputMethod, setMode } from '../src/stores/editor/modeActions';
import { createTouchDelegate } from '../src/stores/editor/touchDelegate';
import { createFakeStorage } from './fakes/storage';
import { WINDOW_SIZE } from './phone';
import { seedProject } from './seed';
import { interpolatePath } from './touchPaths';

export const FRAME = { ...WINDOW_SIZE, padding: { top: 101, bottom: 156 } };

/** Opens a seeded project in an editor without any screen or map. */
export async function createSession({ mode = 'pan', inputMethod = 'freehand', ...fields } = {}) {
  const storage = createFakeStorage();
  const project = await seedProject(storage, fields);
  const stores = createStores(storage);
  await stores.loaded;
  const document = await stores.openDocument(project.id).document;
  const notices = [];
  const dependencies = {
    document,
    location: { requestAccess: async () => 'precise' },
    getSettings: stores.settings.getState,
    updateSettings: stores.updateSettings,
    notify: (notice) => notices.push(notice),
    saveCamera() {},
    animationDurationMs: 0,
  };
  const editor = createEditor(dependencies, project.camera, FRAME);
  const { updateTouches } = createTouchRecognizer(createTouchDelegate(editor));
  const toScreen = (position) => projectToScreen(editor.camera.getViewport(), position);
  setMode(editor, mode);
  setInputMethod(editor, inputMethod);

  function pressAndMove(corners) {
    interpolatePath(corners, 3).forEach((point) => updateTouches([point]));
  }

  function drag(corners) {
    pressAndMove(corners);
    updateTouches([]);
  }

  return {
    editor,
    notices,
    updateTouches,
    pressAndMove,
    drag,
    toScreen,
    tap: (point) => drag([point]),
    trace: (positions) => drag(positions.map(toScreen)),
    getState: editor.store.getState,
    getShapes: () => [...document.shapes.values()],
    getMarkers: () => [...document.markers.values()],
  };
}
