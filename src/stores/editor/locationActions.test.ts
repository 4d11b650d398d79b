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
