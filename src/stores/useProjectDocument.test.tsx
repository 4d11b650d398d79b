import { act, renderHook, waitFor } from '@testing-library/react-native';
import { buildNewProject, buildShapes, seedStores } from '../../test/storage/support';
import { setAppState } from '../../test/systemEvents';
import { StoresProvider } from './StoresProvider';
import { useProjectDocument } from './useProjectDocument';

function seedFarm() {
  return seedStores([buildNewProject('farm', { shapes: buildShapes(2) })]);
}

async function renderDocument(stores) {
  const wrapper = ({ children }) => <StoresProvider stores={stores}>{children}</StoresProvider>;
  const hook = renderHook(() => useProjectDocument('farm'), { wrapper });
  await waitFor(() => expect(hook.result.current.status).not.toBe('loading'));
  return hook;
}

test('components that are mounted at once share one document', async () => {
  const stores = await seedFarm();

  const first = await renderDocument(stores);
  const second = await renderDocument(stores);

  expect(first.result.current.document.shapes.size).toBe(2);
  expect(second.result.current.document).toBe(first.result.current.document);
});

test('unmounting closes the document', async () => {
  const stores = await seedFarm();
  const { result, unmount } = await renderDocument(stores);
  const { document } = result.current;

  unmount();
  await stores.save();

  expect(await stores.openDocument('farm').document).not.toBe(document);
});

test('retry opens the project after a failed read', async () => {
  const stores = await seedFarm();
  stores.storage.failsReads = true;
  const { result } = await renderDocument(stores);
  stores.storage.failsReads = false;

  act(() => result.current.retry());

  await waitFor(() => expect(result.current.status).toBe('ready'));
});

test('going to the background retries a failed write', async () => {
  const stores = await seedFarm();
  await renderDocument(stores);
  stores.storage.failsWrites = true;
  stores.libraryActions.createFolder('Fields');
  await stores.save();
  stores.storage.failsWrites = false;

  await setAppState('background');

  await waitFor(() => expect(stores.saveStatus.getState().hasUnsavedChanges).toBe(false));
});
