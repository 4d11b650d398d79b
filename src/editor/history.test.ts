import { createSession } from '../../test/editorSession';
import { buildMarker } from '../../test/seed';

async function createHistorySession() {
  const { editor, getMarkers } = await createSession();
  const { document, history } = editor;
  const addMarker = (title) =>
    document.applyEdit({ putMarkers: [buildMarker({ title, projectId: document.projectId })] });
  return { history, addMarker, getTitles: () => getMarkers().map(({ title }) => title) };
}

test('keeps the last 30 edits', async () => {
  const { history, addMarker, getTitles } = await createHistorySession();
  for (let index = 0; index < 32; index++) {
    addMarker(`${index}`);
  }
  while (history.canUndo()) {
    history.undo();
  }
  expect(getTitles()).toEqual(['0', '1']);
});

test('redo applies an undone edit again', async () => {
  const { history, addMarker, getTitles } = await createHistorySession();
  addMarker('Well');
  history.undo();
  history.redo();
  expect(getTitles()).toEqual(['Well']);
});

test('a new edit clears the redo stack', async () => {
  const { history, addMarker } = await createHistorySession();
  addMarker('Well');
  history.undo();
  addMarker('Gate');
  expect(history.canRedo()).toBe(false);
});

test('revert undoes an earlier edit and keeps the later one', async () => {
  const { history, addMarker, getTitles } = await createHistorySession();
  const inverse = addMarker('Well');
  addMarker('Gate');
  history.revert(inverse);
  expect(getTitles()).toEqual(['Gate']);
});

test('revert does nothing when its edit was already undone', async () => {
  const { history, addMarker, getTitles } = await createHistorySession();
  addMarker('Gate');
  const inverse = addMarker('Well');
  history.undo();
  history.revert(inverse);
  expect(getTitles()).toEqual(['Gate']);
});
