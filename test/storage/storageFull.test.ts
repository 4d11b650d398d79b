import { buildMarker, buildShape } from '../seed';
import {
  buildNewProject,
  buildShapes,
  DRAFT,
  getProject,
  openSeededProject,
  readAfterRestart,
  restartStores,
} from './support';

const ADDED_SHAPE = buildShape({ name: 'Unsaved' });
const [STORED_SHAPE] = buildShapes(1);

async function failEdit() {
  const project = await openSeededProject({ shapes: [STORED_SHAPE] });
  project.stores.storage.failsWrites = true;
  project.document.applyEdit({ putShapes: [ADDED_SHAPE], deleteShapeIds: [STORED_SHAPE.id] });
  project.document.setDraft(DRAFT);
  await project.stores.save();
  return project;
}

test('a failed write is reported once', async () => {
  const { stores } = await failEdit();

  expect(stores.saveStatus.getState()).toEqual({ hasUnsavedChanges: true, failureCount: 1 });
});

test('a failed write leaves the change in the document and the summary', async () => {
  const { stores, document } = await failEdit();

  document.applyEdit({ putMarkers: [buildMarker()] });
  await stores.save();

  expect([...document.shapes.values()]).toEqual([ADDED_SHAPE]);
  expect(getProject(stores).summary).toMatchObject({ shapeCount: 1, markerCount: 1 });
});

test('unsaved changes of a closed project can be read for reopening, export or backup', async () => {
  const { stores, handle } = await failEdit();

  handle.release();
  await stores.save();

  expect(await stores.libraryActions.readProjectContent('farm')).toMatchObject({
    shapes: [ADDED_SHAPE],
    draft: DRAFT,
  });
});

test('the next change anywhere saves the failed one', async () => {
  const { stores, handle } = await failEdit();
  handle.release();
  stores.storage.failsWrites = false;

  stores.updateSettings({ areaUnit: 'ha' });
  await new Promise(setImmediate);

  expect(stores.saveStatus.getState().hasUnsavedChanges).toBe(false);
  expect((await readAfterRestart(stores)).shapes).toEqual([ADDED_SHAPE]);
});

test('deleting a project discards its unsaved changes', async () => {
  const { stores } = await failEdit();
  stores.storage.failsWrites = false;

  stores.libraryActions.deleteProject('farm');
  await stores.save();

  expect([...stores.storage.values.keys()]).toEqual(['formatVersion']);
});

test('an import that runs out of space rejects and leaves nothing behind', async () => {
  const { stores } = await openSeededProject();
  const valuesBefore = new Map(stores.storage.values);
  stores.storage.shouldFail = ({ method }) =>
    method === 'setMany' && stores.storage.values.size > 500;

  const projects = [buildNewProject('trip', { shapes: buildShapes(1_000) })];
  await expect(stores.libraryActions.addProjects({ folders: [], projects })).rejects.toThrow();

  expect(getProject(stores, 'trip')).toBeUndefined();
  expect(stores.storage.values).toEqual(valuesBefore);
});

test('a project restored after its deletion failed to save is not deleted again', async () => {
  const { stores } = await failEdit();
  stores.libraryActions.deleteProject('farm');
  await stores.save();
  stores.storage.failsWrites = false;

  const projects = [buildNewProject('farm', { shapes: [STORED_SHAPE] })];
  await stores.libraryActions.addProjects({ folders: [], projects });

  expect(getProject(await restartStores(stores)).summary.shapeCount).toBe(1);
  expect((await readAfterRestart(stores)).shapes).toEqual([STORED_SHAPE]);
});
