import { buildShape } from '../../test/seed';
import {
  buildFolder,
  buildMarkers,
  buildNewProject,
  buildShapes,
  DRAFT,
  getProject,
  readAfterRestart,
  restartStores,
  seedStores,
  startStores,
  TIMESTAMP,
} from '../../test/storage/support';
import { WORLD_CAMERA } from '../model/project';

function seedFarm() {
  const content = { shapes: buildShapes(2), markers: buildMarkers(3), draft: DRAFT };
  return seedStores(
    [buildNewProject('farm', { folderId: 'north', ...content })],
    [buildFolder('north')],
  );
}

test('a fresh install is ready, empty and writes nothing', async () => {
  const stores = await startStores();

  expect(stores.library.getState()).toMatchObject({ status: 'ready', projects: new Map() });
  expect(stores.storage.values.size).toBe(0);
});

test('a new folder and project survive a restart', async () => {
  const stores = await startStores();

  const folder = stores.libraryActions.createFolder('Fields');
  const project = stores.libraryActions.createProject({ name: 'Orchard', folderId: folder.id });

  const restarted = await restartStores(stores);
  expect(restarted.library.getState().folders).toEqual([folder]);
  expect(getProject(restarted, project.id)).toMatchObject(project);
});

test('renaming a folder survives a restart', async () => {
  const stores = await seedFarm();

  stores.libraryActions.renameFolder('north', 'Upper fields');

  expect((await restartStores(stores)).library.getState().folders[0].name).toBe('Upper fields');
});

test('renaming a project sets updatedAt', async () => {
  const stores = await seedFarm();

  stores.libraryActions.renameProject('farm', 'Orchard');

  expect(getProject(stores).name).toBe('Orchard');
  expect(getProject(stores).updatedAt).not.toBe(TIMESTAMP);
});

test('opening and panning store the view and keep updatedAt', async () => {
  const stores = await seedFarm();
  const camera = { lat: 46, lng: 14, zoom: 17.5 };

  await stores.openDocument('farm').document;
  stores.libraryActions.setProjectView('farm', { camera });
  stores.libraryActions.setProjectView('farm', { mapType: 'satellite' });

  expect(getProject(await restartStores(stores))).toMatchObject({
    camera,
    mapType: 'satellite',
    updatedAt: TIMESTAMP,
  });
});

test('a camera with a NaN zoom is ignored', async () => {
  const stores = await seedFarm();

  stores.libraryActions.setProjectView('farm', { camera: { lat: 46, lng: 14, zoom: NaN } });

  expect(getProject(stores).camera).toEqual(WORLD_CAMERA);
});

test('deleting a folder can move its projects to the top level', async () => {
  const stores = await seedFarm();

  stores.libraryActions.deleteFolder('north', 'moveProjects');

  const restarted = await restartStores(stores);
  expect(restarted.library.getState().folders).toEqual([]);
  expect(getProject(restarted).folderId).toBeNull();
});

test('deleting a folder with its projects removes all their records', async () => {
  const stores = await seedFarm();

  stores.libraryActions.deleteFolder('north', 'deleteProjects');
  await stores.save();

  expect([...stores.storage.values.keys()]).toEqual(['formatVersion']);
});

test('a duplicate has the same content and outlives the original', async () => {
  const stores = await seedFarm();

  await stores.libraryActions.duplicateProject('farm', 'Copy');
  stores.libraryActions.deleteProject('farm');

  const [copy] = stores.library.getState().projects.values();
  expect(copy).toMatchObject({ name: 'Copy', folderId: 'north' });
  expect(await readAfterRestart(stores, copy.id)).toMatchObject({
    shapes: [{ name: 'Shape 0', projectId: copy.id }, { name: 'Shape 1' }],
    markers: [{ title: 'Marker 0', projectId: copy.id }, {}, {}],
    draft: DRAFT,
  });
});

describe('addProjects', () => {
  test.each([
    ['an id that exists', buildNewProject('farm')],
    ['an id that cannot be part of a key', buildNewProject('a/b@1')],
    ['an invalid shape', buildNewProject('trip', { shapes: [buildShape({ opacity: 7 })] })],
  ])('rejects %s and changes nothing', async (_title, project) => {
    const stores = await seedFarm();
    const valuesBefore = new Map(stores.storage.values);
    const projects = [buildNewProject('valid', { shapes: buildShapes(500) }), project];

    await expect(stores.libraryActions.addProjects({ folders: [], projects })).rejects.toThrow();

    expect([...stores.library.getState().projects.keys()]).toEqual(['farm']);
    expect(stores.storage.values).toEqual(valuesBefore);
  });

  test('keeps the name of a folder that exists', async () => {
    const stores = await seedFarm();

    const folders = [{ ...buildFolder('north'), name: 'Older name' }];
    await stores.libraryActions.addProjects({ folders, projects: [] });

    expect((await restartStores(stores)).library.getState().folders).toEqual([
      buildFolder('north'),
    ]);
  });

  test('lets other reads and writes finish while it waits for a project, even if it fails', async () => {
    const stores = await seedFarm();
    async function* streamProjects() {
      yield buildNewProject('trip', { shapes: buildShapes(500) });
      const { shapes } = await stores.libraryActions.readProjectContent('farm');
      stores.libraryActions.renameProject('farm', `${shapes.length} shapes`);
      await stores.save();
      throw new Error('Cancelled.');
    }

    await expect(
      stores.libraryActions.addProjects({ folders: [], projects: streamProjects() }),
    ).rejects.toThrow('Cancelled.');

    const { projects } = (await restartStores(stores)).library.getState();
    expect([...projects.values()].map(({ name }) => name)).toEqual(['2 shapes']);
  });
});
