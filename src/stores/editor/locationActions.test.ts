import { createSession } from '../../../test/editorSession';
import { zoomBy } from './cameraActions';
import { locateNewProject, showMyLocation } from './locationActions';

afterEach(() => jest.useRealTimers());

test('a position that never arrives ends in a timeout notice', async () => {
  const { editor, notices } = await createSession();
  editor.location.getCurrentFix = () => new Promise(() => {});
  jest.useFakeTimers();
  void showMyLocation(editor);
  await jest.advanceTimersByTimeAsync(12_000);
  expect(notices).toEqual([{ type: 'locationTimeout' }]);
});

test('a late position does not move a map that the user has moved', async () => {
  const { editor } = await createSession();
  editor.location.getCurrentFix = async () => {
    zoomBy(editor, -1);
    return { lat: 10, lng: 10, accuracyM: 5, timestampMs: 0 };
  };
  await locateNewProject(editor);
  expect(editor.camera.getViewport().camera.lat).toBeCloseTo(46);
});

test('a position that arrives during a stroke does not move the map under it', async () => {
  const { editor, pressAndMove } = await createSession({ mode: 'polyline' });
  editor.location.getCurrentFix = async () => ({ lat: 10, lng: 10, accuracyM: 5, timestampMs: 0 });
  pressAndMove([
    { x: 50, y: 300 },
    { x: 90, y: 300 },
  ]);
  await showMyLocation(editor);
  expect(editor.camera.getViewport().camera.lat).toBeCloseTo(46);
});

test('a new project is centred although the map was calibrated in the meantime', async () => {
  const { editor } = await createSession();
  editor.location.getCurrentFix = async () => {
    const { camera, frame, worldSize } = editor.camera.getViewport();
    editor.camera.handleRegionSettle({ camera, longitudeSpan: (frame.width / worldSize) * 350 });
    return { lat: 10, lng: 10, accuracyM: 5, timestampMs: 0 };
  };
  await locateNewProject(editor);
  expect(editor.camera.getViewport().camera.lat).toBe(10);
});
