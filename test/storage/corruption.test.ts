import { DEFAULT_SETTINGS } from '../../src/model/settings';
import { createStores } from '../../src/stores/createStores';
import { buildMarker, buildShape } from '../seed';
import { createFakeStorage } from '../fakes/storage';
import {
  buildFolder,
  buildMarkers,
  buildNewProject,
  buildShapes,
  DRAFT,
  findKey,
  getProject,
  restartStores,
  seedStores,
  startStores,
} from './support';

const DAMAGES = {
  'truncated JSON': '{"id":"fa',
  'a value of the wrong type': '[{"lat":"north"}]',
  'a value too large to read': 'x'.repeat(3_000_000),
};

/** What remains of the project `farm` when one record is damaged. */
const INTACT = { name: 'farm', folderId: 'north', shapeCount: 3, markerCount: 40, draft: DRAFT };
const REMAINDERS = {
  formatVersion: INTACT,
  'library/settings': INTACT,
  'library/folder:north': { ...INTACT, folderId: null },
  'library/project:farm': { ...INTACT, name: '#farm', folderId: null },
  'content:farm/shape:2': { ...INTACT, shapeCount: 2 },
  'content:farm/markers:1': { ...INTACT, markerCount: 32 },
  'content:farm/draft': { ...INTACT, draft: null },
};

async function seedStorage() {
  const content = { shapes: buildShapes(3), markers: buildMarkers(40), draft: DRAFT };
  const stores = await seedStores(
    [buildNewProject('farm', { folderId: 'north', ...content })],
    [buildFolder('north')],
  );
  stores.updateSettings({ areaUnit: 'ha' });
  await stores.save();
  return stores.storage;
}

async function startWithValue(record, value) {
  const storage = await seedStorage();
  const key = findKey(storage, record);
  return { key, stores: await startStores(storage.values.set(key, value)) };
}

async function describeProject(stores) {
  const { name, folderId } = getProject(stores);
  const { shapes, markers, draft } = await stores.libraryActions.readProjectContent('farm');
  return { name, folderId, shapeCount: shapes.length, markerCount: markers.length, draft };
}

/** Writes a record of every kind. */
async function changeEverything(stores) {
  const document = await stores.openDocument('farm').document;
  stores.updateSettings({ lengthUnit: 'mi' });
  document.applyEdit({ putShapes: [buildShape()], putMarkers: [buildMarker()] });
  document.setDraft({ ...DRAFT, kind: 'polyline' });
  await stores.libraryActions.addProjects({ folders: [buildFolder('north')], projects: [] });
  stores.libraryActions.moveProject('farm', 'north');
}

const CASES = Object.keys(REMAINDERS).flatMap((record) =>
  Object.keys(DAMAGES).map((damage) => [record, damage]),
);

describe.each(CASES)('%s holding %s', (record, damage) => {
  test('is reported', async () => {
    const { stores } = await startWithValue(record, DAMAGES[damage]);

    const source = record.startsWith('content:')
      ? await stores.libraryActions.readProjectContent('farm')
      : stores.library.getState();

    expect(source.unreadableRecordCount).toBe(1);
  });

  test('does not block the other records', async () => {
    const { stores } = await startWithValue(record, DAMAGES[damage]);

    expect(await describeProject(stores)).toEqual(REMAINDERS[record]);
  });

  test('is neither overwritten nor removed', async () => {
    const { stores, key } = await startWithValue(record, DAMAGES[damage]);

    await changeEverything(stores);
    const restarted = await restartStores(stores);
    await changeEverything(restarted);

    expect((await restartStores(restarted)).storage.values.get(key)).toBe(DAMAGES[damage]);
  });

  test('does not stop later changes from being saved', async () => {
    const { stores } = await startWithValue(record, DAMAGES[damage]);

    await changeEverything(stores);
    const restarted = await restartStores(stores);

    expect(restarted.settings.getState().lengthUnit).toBe('mi');
    expect(await describeProject(restarted)).toEqual({
      name: REMAINDERS[record].name,
      folderId: 'north',
      shapeCount: REMAINDERS[record].shapeCount + 1,
      markerCount: REMAINDERS[record].markerCount + 1,
      draft: { ...DRAFT, kind: 'polyline' },
    });
  });
});

test('one invalid setting does not reset the others', async () => {
  const value = JSON.stringify({ ...DEFAULT_SETTINGS, areaUnit: 'ha', language: 7 });

  const { stores } = await startWithValue('library/settings', value);

  expect(stores.settings.getState()).toEqual({ ...DEFAULT_SETTINGS, areaUnit: 'ha' });
});

test('a project with a damaged record shows the counts of its content', async () => {
  const { stores } = await startWithValue('library/project:farm', '{');

  expect(getProject(stores).summary).toMatchObject({ shapeCount: 3, markerCount: 40 });
});

test('a store of a newer format version is refused and left untouched', async () => {
  const { values } = await seedStorage();
  values.set('formatVersion', '2').set('pending@1', 'true');
  const stores = await startStores(values);

  stores.updateSettings({ areaUnit: 'acre' });
  stores.libraryActions.createFolder('New');
  await stores.save();

  expect(stores.library.getState().status).toBe('newerVersion');
  expect(stores.storage.values).toEqual(values);
});

describe('when reads fail', () => {
  async function startFailing(shouldFail) {
    const storage = createFakeStorage((await seedStorage()).values);
    storage.shouldFail = shouldFail;
    const stores = createStores(storage);
    await stores.loaded;
    return { ...stores, storage };
  }

  test.each(['getAllKeys', 'getMany'])(
    'in %s, the library is unreadable',
    async (failingMethod) => {
      const stores = await startFailing(({ method }) => method === failingMethod);

      expect(stores.library.getState().status).toBe('unreadable');
    },
  );

  test('a reload combines the stored settings with those changed in the meantime', async () => {
    const stores = await startFailing(({ method }) => method === 'getMany');
    stores.updateSettings({ lengthUnit: 'mi' });
    await stores.save();

    stores.storage.shouldFail = () => false;
    await stores.libraryActions.reload();

    expect((await restartStores(stores)).settings.getState()).toMatchObject({
      areaUnit: 'ha',
      lengthUnit: 'mi',
    });
  });

  test('a project fails to open instead of opening empty', async () => {
    const stores = await startStores((await seedStorage()).values);

    stores.storage.failsReads = true;

    await expect(stores.openDocument('farm').document).rejects.toThrow('getMany');
  });
});
