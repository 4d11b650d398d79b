import { isDeepStrictEqual } from 'node:util';
import { buildMarker, buildShape } from '../seed';
import {
  buildMarkers,
  buildNewProject,
  buildRing,
  buildShapes,
  getProject,
  getWrites,
  openSeededProject,
  readAfterRestart,
  seedStores,
} from './support';

const KILOBYTE = 1024;
const LARGEST_SHAPE = buildShape({ points: buildRing(2_000), note: '畑'.repeat(500) });

function buildLargestShapes(count) {
  return buildShapes(count).map(({ id }) => ({ ...LARGEST_SHAPE, id }));
}

function getLargestValueSize({ values }, keyPart) {
  return [...values]
    .filter(([key]) => key.includes(keyPart))
    .reduce((largest, [, value]) => Math.max(largest, Buffer.byteLength(value)), 0);
}

test('100,000 markers with Japanese notes and 200 shapes of 2,000 points reopen whole', async () => {
  const note = '畑'.repeat(500);
  const markers = buildMarkers(100_000).map((marker, index) =>
    index < 10_000 ? { ...marker, note } : marker,
  );
  const shapes = buildLargestShapes(200);
  const { stores, document } = await openSeededProject();

  document.applyEdit({ putShapes: shapes, putMarkers: markers });
  const content = await readAfterRestart(stores);

  // Jest's own deep equality takes minutes at this size.
  expect(isDeepStrictEqual(content.shapes, shapes)).toBe(true);
  expect(isDeepStrictEqual(content.markers, markers)).toBe(true);
});

test('undoing an import of 100,000 markers leaves only the earlier records', async () => {
  const marker = buildMarker();
  const { stores, document } = await openSeededProject({ markers: [marker] });
  const keyCount = stores.storage.values.size;
  const inverse = document.applyEdit({ putMarkers: buildMarkers(100_000) });
  await stores.save();

  document.applyEdit(inverse);

  expect((await readAfterRestart(stores)).markers).toEqual([marker]);
  expect(stores.storage.values.size).toBe(keyCount);
});

test('a chunk of the largest possible markers is at most 128 KB', async () => {
  // JSON writes a control character as six bytes, more than any other code point.
  const text = { title: '\u0001'.repeat(60), note: '\u0001'.repeat(500) };
  const markers = Array.from({ length: 100 }, () => buildMarker({ ...text, ...buildRing(7)[1] }));

  const { stores } = await openSeededProject({ markers });

  expect(getLargestValueSize(stores.storage, '/markers:')).toBeLessThanOrEqual(128 * KILOBYTE);
});

test('the project record of a large project is at most 8 KB', async () => {
  const content = { shapes: buildLargestShapes(20), markers: buildMarkers(1_000) };

  const { stores } = await openSeededProject(content);

  expect(getLargestValueSize(stores.storage, '/project:')).toBeLessThanOrEqual(8 * KILOBYTE);
});

test.each([
  ['changing a shape', { putShapes: [{ ...LARGEST_SHAPE, id: 'shape-7', name: 'Changed' }] }],
  ['deleting a shape', { deleteShapeIds: ['shape-7'] }],
  ['adding a marker', { putMarkers: [buildMarker()] }],
  ['deleting a marker', { deleteMarkerIds: ['marker-7'] }],
])('%s in a large project is one write of at most 256 KB', async (_title, edit) => {
  const content = { shapes: buildLargestShapes(20), markers: buildMarkers(10_000) };
  const { stores, document } = await openSeededProject(content);

  document.applyEdit(edit);
  await stores.save();

  expect(getWrites(stores.storage)).toHaveLength(1);
  expect(getWrites(stores.storage)[0].byteCount).toBeLessThanOrEqual(256 * KILOBYTE);
});

test('loading 1,000 projects reads no shape or marker record', async () => {
  const content = { shapes: buildShapes(2), markers: buildMarkers(3) };
  const projects = Array.from({ length: 1_000 }, (_, index) =>
    buildNewProject(`farm-${index}`, content),
  );

  const stores = await seedStores(projects);

  const readKeys = stores.storage.calls.flatMap(({ keys }) => keys);
  expect(readKeys.filter((key) => key.startsWith('content:'))).toEqual([]);
  expect(stores.library.getState().projects.size).toBe(1_000);
  expect(getProject(stores, 'farm-999').summary).toMatchObject({ shapeCount: 2, markerCount: 3 });
});
