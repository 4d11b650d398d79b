import { createStores } from '../../src/stores/createStores';
import { createFakeStorage } from '../fakes/storage';
import { buildShape } from '../seed';
import {
  buildFolder,
  buildMarkers,
  buildNewProject,
  buildShapes,
  DRAFT,
  restartStores,
  seedStores,
  startStores,
} from './support';

/** More records than one storage call takes. */
const BULK_COUNT = 1_100;

function buildProjects(idPrefix, folderId) {
  return Array.from({ length: BULK_COUNT }, (_, index) =>
    buildNewProject(`${idPrefix}-${index}`, { folderId }),
  );
}

const SEEDS = {
  small: () =>
    seedStores(
      [
        buildNewProject('farm', {
          shapes: buildShapes(3),
          markers: buildMarkers(33),
          draft: DRAFT,
        }),
      ],
      [buildFolder('north')],
    ),
  largeProject: () =>
    seedStores([
      buildNewProject('farm', { shapes: buildShapes(BULK_COUNT), markers: buildMarkers(100) }),
    ]),
  largeFolder: () =>
    seedStores(
      [buildNewProject('farm', { shapes: buildShapes(2) }), ...buildProjects('plot', 'north')],
      [buildFolder('north')],
    ),
};

const OPERATIONS = [
  {
    title: 'finishing a draft',
    seed: 'small',
    run({ document }) {
      document.applyEdit({ putShapes: [buildShape()] });
      document.setDraft(null);
    },
  },
  {
    title: 'deleting a shape and the last marker of a chunk',
    seed: 'small',
    run: ({ document }) =>
      document.applyEdit({ deleteShapeIds: ['shape-1'], deleteMarkerIds: ['marker-32'] }),
  },
  {
    title: 'moving a project',
    seed: 'small',
    run: ({ actions }) => actions.moveProject('farm', 'north'),
  },
  {
    title: 'importing into the open project',
    seed: 'small',
    run: ({ document }) =>
      document.applyEdit({ putShapes: buildShapes(BULK_COUNT), putMarkers: buildMarkers(9_000) }),
  },
  {
    title: 'undoing an import',
    seed: 'largeProject',
    run: ({ document }) =>
      document.applyEdit({
        deleteShapeIds: [...document.shapes.keys()].slice(1),
        deleteMarkerIds: [...document.markers.keys()].slice(1),
      }),
  },
  {
    title: 'restyling every shape',
    seed: 'largeProject',
    run: ({ document }) =>
      document.applyEdit({
        putShapes: [...document.shapes.values()].map((shape) => ({ ...shape, opacity: 1 })),
      }),
  },
  {
    title: 'importing a new project',
    seed: 'small',
    run: ({ actions }) =>
      actions.addProjects({
        folders: [],
        projects: [buildNewProject('trip', { shapes: buildShapes(BULK_COUNT) })],
      }),
  },
  {
    title: 'restoring a backup',
    seed: 'small',
    run: ({ actions }) =>
      actions.addProjects({
        folders: [buildFolder('south')],
        projects: buildProjects('restored', 'south'),
      }),
  },
  {
    title: 'duplicating a project',
    seed: 'largeProject',
    run: ({ actions }) => actions.duplicateProject('farm', 'Copy'),
  },
  {
    title: 'deleting a project',
    seed: 'largeProject',
    run: ({ actions }) => actions.deleteProject('farm'),
  },
  {
    title: 'deleting a folder and its projects',
    seed: 'largeFolder',
    run: ({ actions }) => actions.deleteFolder('north', 'deleteProjects'),
  },
  {
    title: 'deleting a folder and keeping its projects',
    seed: 'largeFolder',
    run: ({ actions }) => actions.deleteFolder('north', 'moveProjects'),
  },
];

/** Everything that Home and the editor show, and the key count, which reveals orphans. */
async function describeState(stores) {
  const { folders, projects, unreadableRecordCount } = stores.library.getState();
  const descriptions = [];
  for (const { id, name, folderId, summary } of projects.values()) {
    const { shapes, markers, draft } = await stores.libraryActions.readProjectContent(id);
    descriptions.push(
      JSON.stringify([
        name,
        folderId,
        summary,
        shapes.map((shape) => [shape.name, shape.opacity]),
        markers.map((marker) => marker.title),
        draft,
      ]),
    );
  }
  const keyCount = stores.storage.values.size;
  return JSON.stringify([folders, descriptions.sort(), unreadableRecordCount, keyCount]);
}

/** Runs `operation` until `callCount` storage calls have succeeded. */
async function runInterrupted(operation, values, callCount) {
  const stores = await startStores(values);
  const document = await stores.openDocument('farm').document;
  stores.storage.calls.length = 0;
  stores.storage.interruptAfter(callCount);
  await Promise.allSettled([operation.run({ actions: stores.libraryActions, document })]);
  await stores.save();
  return stores;
}

test.each(OPERATIONS)(
  'an interruption at any call of $title leaves the previous or the next state',
  async (operation) => {
    const seeded = await SEEDS[operation.seed]();
    const completed = await runInterrupted(operation, seeded.storage.values, Infinity);
    const stateNames = new Map([
      [await describeState(seeded), 'previous'],
      [await describeState(await restartStores(completed)), 'next'],
    ]);

    const outcomes = [];
    for (let callCount = 0; callCount <= completed.storage.calls.length; callCount++) {
      const interrupted = await runInterrupted(operation, seeded.storage.values, callCount);
      const state = await describeState(await restartStores(interrupted));
      outcomes.push(stateNames.get(state) ?? 'mixed');
    }

    expect(outcomes.join(' ')).toMatch(/^(previous )+(next ?)+$/);
  },
);

test.each([
  // Each operation stages three batches, and its fourth call commits them.
  ['duplicating a project', 3, 'previous'],
  ['deleting a project', 4, 'next'],
])(
  'an interruption at any call of the start-up after %s with %i calls keeps the %s state',
  async (title, callCount, stateName) => {
    const operation = OPERATIONS.find((candidate) => candidate.title === title);
    const seeded = await SEEDS[operation.seed]();
    const { values } = (await runInterrupted(operation, seeded.storage.values, callCount)).storage;
    const cleaned = await startStores(values);
    expect(values.size - cleaned.storage.values.size).toBeGreaterThan(BULK_COUNT);
    const startUpCallCount = cleaned.storage.calls.length;
    const expectedState = await describeState(stateName === 'previous' ? seeded : cleaned);

    for (let allowedCount = 0; allowedCount < startUpCallCount; allowedCount++) {
      const storage = createFakeStorage(values);
      storage.interruptAfter(allowedCount);
      await createStores(storage).loaded;

      expect(await describeState(await startStores(storage.values))).toBe(expectedState);
    }
  },
);
