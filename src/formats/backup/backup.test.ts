import { readFileSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { createFakeStorage } from '../../../test/fakes/storage';
import { collectBytes, expireTimeSlices, toBytes } from '../../../test/mapFiles';
import {
  buildMarker,
  buildShape,
  PLOT_A,
  readStoredProjects,
  seedFolder,
  seedProject,
} from '../../../test/seed';
import { createStores } from '../../stores/createStores';
import { FileError } from '../fileError';
import { restoreBackup } from './restoreBackup';
import { writeBackup } from './writeBackup';

const VERSION_1_BACKUP = toBytes(
  readFileSync(path.join(__dirname, '../../../test/fixtures/backupVersion1.zip')),
);

async function loadStores(storage) {
  const stores = createStores(storage);
  await stores.loaded;
  return stores;
}

async function backUp(storage) {
  const { library, libraryActions } = await loadStores(storage);
  const { folders, projects } = library.getState();
  const readContent = libraryActions.readProjectContent;
  return collectBytes(writeBackup({ folders, projects: [...projects.values()], readContent }));
}

async function restore(bytes, storage, options?) {
  const { library, libraryActions } = await loadStores(storage);
  const { folders, projects } = library.getState();
  const target = {
    ...libraryActions,
    folders,
    projects: projects.values(),
    createCopyName: (name) => `${name} (restored)`,
  };
  return restoreBackup(bytes, target, options);
}

async function createFarm(markerCount = 1) {
  const storage = createFakeStorage();
  const folder = await seedFolder(storage);
  const markers = Array.from({ length: markerCount }, () =>
    buildMarker({ note: '畑'.repeat(500) }),
  );
  const segment = {
    method: 'vertex',
    points: PLOT_A,
    maxToleranceM: 0,
    maxOvershootM: 0,
    followsGap: false,
  };
  const draft = { kind: 'polygon', segments: [segment] };
  const project = await seedProject(storage, {
    folderId: folder.id,
    shapes: [buildShape()],
    markers,
    draft,
  });
  await seedProject(storage, { name: 'Empty' });
  return { storage, folder, project, bytes: await backUp(storage) };
}

async function editProject(storage, projectId, edit) {
  const stores = await loadStores(storage);
  (await stores.openDocument(projectId).document).applyEdit(edit);
  await stores.save();
}

const readNames = async (storage) =>
  (await readStoredProjects(storage)).map(({ name }) => name).sort();
const replaceEntry = (bytes, entryPath, text) =>
  zipSync({ ...unzipSync(bytes), [entryPath]: toBytes(text) });

afterEach(() => jest.restoreAllMocks());

test('a restore on an empty install gives equal data', async () => {
  const { storage, folder, bytes } = await createFarm(1_000);
  const emptyStorage = createFakeStorage();
  await restore(bytes, emptyStorage);
  expect(await readStoredProjects(emptyStorage)).toEqual(await readStoredProjects(storage));
  expect((await loadStores(emptyStorage)).library.getState().folders).toEqual([folder]);
});

test('no entry grows with the project', async () => {
  const entries = Object.values(unzipSync((await createFarm(1_000)).bytes));
  expect(Math.max(...entries.map(({ length }) => length))).toBeLessThan(400_000);
});

test('a second restore adds nothing', async () => {
  const { bytes } = await createFarm();
  const storage = createFakeStorage();
  await restore(bytes, storage);
  const values = new Map(storage.values);
  expect(await restore(bytes, storage)).toEqual({
    addedProjects: 0,
    copiedProjects: 0,
    skippedProjects: 2,
    addedFolders: 0,
  });
  expect(storage.values).toEqual(values);
});

describe('a project that was edited after the backup', () => {
  async function createEditedFarm() {
    const farm = await createFarm();
    const marker = buildMarker({ projectId: farm.project.id });
    await editProject(farm.storage, farm.project.id, { putMarkers: [marker] });
    await restore(farm.bytes, farm.storage);
    return farm;
  }

  test('is kept, and the backup is added as a copy', async () => {
    const projects = await readStoredProjects((await createEditedFarm()).storage);
    expect(Object.fromEntries(projects.map(({ name, markers }) => [name, markers.length]))).toEqual(
      {
        Empty: 0,
        'Hillside farm': 2,
        'Hillside farm (restored)': 1,
      },
    );
  });

  test('is not copied again by a second restore', async () => {
    const { bytes, storage } = await createEditedFarm();
    expect(await restore(bytes, storage)).toMatchObject({ copiedProjects: 0, skippedProjects: 2 });
  });
});

test('a project whose map was only panned counts as identical', async () => {
  const { storage, project, bytes } = await createFarm();
  const stores = await loadStores(storage);
  stores.libraryActions.setProjectView(project.id, { camera: { lat: 1, lng: 2, zoom: 5 } });
  await stores.save();
  expect(await restore(bytes, storage)).toMatchObject({ skippedProjects: 2 });
});

test('a project with a damaged shape is restored as a copy, and the damaged record is kept', async () => {
  const { storage, project, bytes } = await createFarm();
  const key = [...storage.values.keys()].find((name) => name.includes(`${project.id}/shape:`));
  storage.values.set(key, '{');
  await restore(bytes, storage);
  await restore(bytes, storage);
  expect(await readNames(storage)).toEqual(['Empty', 'Hillside farm', 'Hillside farm (restored)']);
  expect(storage.values.get(key)).toBe('{');
});

test('writing reads a project only after the previous one has been yielded', async () => {
  const markers = Array.from({ length: 2_000 }, () => buildMarker());
  const readContent = jest.fn(async () => ({ shapes: [], markers, draft: null }));
  const readCounts = [];
  for await (const chunk of writeBackup({ folders: [], projects: [{}, {}, {}], readContent })) {
    readCounts.push(chunk && readContent.mock.calls.length);
  }
  expect([...new Set(readCounts)]).toEqual([0, 1, 2, 3]);
});

test.each([
  ['a map file', () => toBytes('<kml/>'), 'notBackupFile'],
  ['a truncated backup', (bytes) => bytes.slice(0, -40), 'truncatedFile'],
  [
    'a newer version',
    (bytes) => replaceEntry(bytes, 'acreline-backup.json', '{"version":2}'),
    'newerBackup',
  ],
  [
    'an invalid record in a late part',
    (bytes) => replaceEntry(bytes, 'projects/3.json', '[{"marker":{}}]'),
    'damagedFile',
  ],
])('%s is refused and adds nothing', async (_name, changeBytes, code) => {
  const bytes = changeBytes((await createFarm(1_000)).bytes);
  const storage = createFakeStorage();
  await expect(restore(bytes, storage)).rejects.toMatchObject({ code });
  expect((await loadStores(storage)).library.getState()).toMatchObject({
    folders: [],
    projects: new Map(),
  });
});

test('an abort near the end adds nothing', async () => {
  const { bytes } = await createFarm(1_000);
  const storage = createFakeStorage();
  const controller = new AbortController();
  const onProgress = (fraction) => fraction > 0.7 && controller.abort();
  expireTimeSlices();
  const promise = restore(bytes, storage, { signal: controller.signal, onProgress });
  await expect(promise).rejects.toMatchObject({ name: 'AbortError' });
  expect(await readNames(storage)).toEqual([]);
});

test('a changed byte gives the original data or a FileError', async () => {
  const intactStorage = createFakeStorage();
  await restore(VERSION_1_BACKUP, intactStorage);
  const expected = await readStoredProjects(intactStorage);
  const change = [fc.nat(VERSION_1_BACKUP.length - 1), fc.integer({ min: 1, max: 255 })];
  const property = fc.asyncProperty(...change, async (index, mask) => {
    const bytes = VERSION_1_BACKUP.slice();
    bytes[index] ^= mask;
    const storage = createFakeStorage();
    const result = await restore(bytes, storage).catch((error) => error);
    expect(await readStoredProjects(storage)).toEqual(result instanceof FileError ? [] : expected);
  });
  await fc.assert(property, { seed: 6, numRuns: 400 });
});

test('the committed backup of version 1 restores', async () => {
  const storage = createFakeStorage();
  await restore(VERSION_1_BACKUP, storage);
  expect(await readStoredProjects(storage)).toMatchObject([
    {
      name: 'Oak & Ash <畑> 🌾',
      folderId: 'familyland',
      mapType: 'satellite',
      shapes: [
        { name: 'North field', points: PLOT_A, holes: [{ length: 3 }], displayUnit: 'ha' },
        { kind: 'polyline', note: 'Muddy in spring' },
      ],
      markers: [{ title: 'Well', icon: 'water', lat: 46.0005, lng: 14.0005 }],
      draft: { kind: 'polyline' },
    },
    { name: 'Lake loop', folderId: null, shapes: [], markers: [] },
  ]);
});
