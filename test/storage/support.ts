import { WORLD_CAMERA } from '../../src/model/project';
import { createStores } from '../../src/stores/createStores';
import { buildMarker, buildShape, PLOT_A } from '../seed';
import { createFakeStorage } from '../fakes/storage';

export const TIMESTAMP = '2020-05-01T08:00:00.000Z';

export const DRAFT = {
  kind: 'polygon',
  segments: [
    {
      method: 'vertex',
      points: [PLOT_A[0]],
      maxToleranceM: 0,
      maxOvershootM: 0,
      followsGap: false,
    },
  ],
};

export function buildFolder(id) {
  return { id, name: id, createdAt: TIMESTAMP, updatedAt: TIMESTAMP };
}

/** Returns an item for `addProjects`. The project is named after its id. */
export function buildNewProject(id, { folderId = null, ...content } = {}) {
  const project = { ...buildFolder(id), folderId, camera: WORLD_CAMERA, mapType: 'standard' };
  return { project, shapes: [], markers: [], ...content };
}

export function buildShapes(count) {
  const shape = buildShape();
  return Array.from({ length: count }, (_, index) => ({
    ...shape,
    id: `shape-${index}`,
    name: `Shape ${index}`,
  }));
}

export function buildMarkers(count) {
  const marker = buildMarker();
  return Array.from({ length: count }, (_, index) => ({
    ...marker,
    id: `marker-${index}`,
    title: `Marker ${index}`,
  }));
}

/** Returns `pointCount` positions whose coordinates use all the digits of a double. */
export function buildRing(pointCount) {
  return Array.from({ length: pointCount }, (_, index) => ({
    lat: -46 + Math.sin((2 * Math.PI * index) / pointCount) / 300,
    lng: -114 + Math.cos((2 * Math.PI * index) / pointCount) / 300,
  }));
}

/** Starts the stores as a new process would, on a copy of `values`. */
export async function startStores(values = []) {
  const storage = createFakeStorage(values);
  const stores = createStores(storage);
  await stores.loaded;
  return { ...stores, storage };
}

/** Waits for the queued writes, then starts again on a copy of the storage. */
export async function restartStores(stores) {
  await stores.save();
  return startStores(stores.storage.values);
}

/** Returns restarted stores that hold `projects` and `folders`. */
export async function seedStores(projects, folders = []) {
  const stores = await startStores();
  await stores.libraryActions.addProjects({ folders, projects });
  return restartStores(stores);
}

/** Seeds a project with id `farm` and opens it. The call log starts empty. */
export async function openSeededProject(content) {
  const stores = await seedStores([buildNewProject('farm', content)]);
  const handle = stores.openDocument('farm');
  const document = await handle.document;
  stores.storage.calls.length = 0;
  return { stores, handle, document };
}

export async function readAfterRestart(stores, projectId = 'farm') {
  return (await restartStores(stores)).libraryActions.readProjectContent(projectId);
}

export function getProject(stores, projectId = 'farm') {
  return stores.library.getState().projects.get(projectId);
}

/** Returns the stored key of a record such as `library/settings`. */
export function findKey(storage, record) {
  const key = [...storage.values.keys()].find((key) => key.split('@')[0] === record);
  if (!key) {
    throw new Error(`No key is stored for record ${record}.`);
  }
  return key;
}

export function getWrites(storage) {
  return storage.calls.filter(({ method }) => method === 'setMany');
}
