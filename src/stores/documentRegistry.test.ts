import fc from 'fast-check';
import { buildMarker, buildShape } from '../../test/seed';
import {
  buildShapes,
  DRAFT,
  getProject,
  getWrites,
  openSeededProject,
  readAfterRestart,
  TIMESTAMP,
} from '../../test/storage/support';

const getIds = (features) => [...features].map(({ id }) => id);

describe('an edit', () => {
  test('sets the updatedAt and the summary of the project', async () => {
    const { stores, document } = await openSeededProject();
    const polygon = buildShape();
    const polyline = buildShape({ kind: 'polyline' });

    document.applyEdit({ putShapes: [polygon, polyline], putMarkers: [buildMarker()] });

    expect(getProject(stores).updatedAt).not.toBe(TIMESTAMP);
    expect(getProject(stores).summary).toMatchObject({
      shapeCount: 2,
      markerCount: 1,
      areaSumM2: polygon.areaM2,
      lengthSumM: polyline.lengthM,
    });
  });

  test('leaves an area sum of exactly 0 when the last polygon is deleted', async () => {
    const shapes = [0.1, 0.2, 0.3].map((areaM2) => buildShape({ areaM2 }));
    const { stores, document } = await openSeededProject({ shapes });

    document.applyEdit({ deleteShapeIds: getIds(shapes) });

    expect(getProject(stores).summary.areaSumM2).toBe(0);
  });

  test('and a draft change in the same tick are one storage call', async () => {
    const { stores, document } = await openSeededProject({ draft: DRAFT });

    document.applyEdit({ putShapes: [buildShape()] });
    document.setDraft(null);

    expect(await readAfterRestart(stores)).toMatchObject({ shapes: [{}], draft: null });
    expect(stores.storage.calls).toHaveLength(1);
  });

  test('that touches a feature twice has an inverse that restores the original', async () => {
    const [shape] = buildShapes(1);
    const { document } = await openSeededProject({ shapes: [shape] });

    const inverse = document.applyEdit({
      deleteShapeIds: [shape.id],
      putShapes: ['First', 'Second'].map((name) => ({ ...shape, name })),
    });
    document.applyEdit(inverse);

    expect([...document.shapes.values()]).toEqual([shape]);
  });

  test('that changes nothing is neither announced nor written', async () => {
    const { stores, document } = await openSeededProject();
    const listener = jest.fn();
    document.subscribe(listener);

    document.applyEdit({ deleteShapeIds: ['missing'] });
    await stores.save();

    expect(listener).not.toHaveBeenCalled();
    expect(getWrites(stores.storage)).toEqual([]);
  });

  test('that would not read back throws and changes nothing', async () => {
    const { document } = await openSeededProject();
    const edit = { putShapes: [buildShape()], putMarkers: [buildMarker({ lat: NaN })] };

    expect(() => document.applyEdit(edit)).toThrow(TypeError);

    expect(document.shapes.size).toBe(0);
  });
});

test('the drawing order survives an edit, a deletion with its undo, and a restart', async () => {
  const shapes = buildShapes(12);
  const { stores, document } = await openSeededProject({ shapes });

  document.applyEdit({ putShapes: [{ ...shapes[1], name: 'Changed' }] });
  const inverse = document.applyEdit({ deleteShapeIds: [shapes[2].id] });
  await stores.save();
  document.applyEdit(inverse);

  expect(getIds(document.shapes.values())).toEqual(getIds(shapes));
  expect(getIds((await readAfterRestart(stores)).shapes)).toEqual(getIds(shapes));
});

test('coordinates survive a restart exactly', async () => {
  // JSON has no negative zero; adding 0 turns it into 0.
  const createAngle = (max) => fc.double({ min: -max, max, noNaN: true }).map((angle) => angle + 0);
  const points = fc.sample(fc.record({ lat: createAngle(90), lng: createAngle(180) }), {
    seed: 1,
    numRuns: 2_000,
  });

  const { document } = await openSeededProject({ shapes: [{ ...buildShape(), id: 'a', points }] });

  expect(document.shapes.get('a').points).toEqual(points);
});

describe('closing', () => {
  test('keeps the document while another handle is open', async () => {
    const { stores, handle, document } = await openSeededProject();
    stores.openDocument('farm');

    handle.release();
    await stores.save();

    expect(await stores.openDocument('farm').document).toBe(document);
  });

  test('drops the document with its last handle', async () => {
    const { stores, handle, document } = await openSeededProject();

    handle.release();
    await stores.save();

    expect(await stores.openDocument('farm').document).not.toBe(document);
  });

  test('still saves an edit made in the same tick, without reading the project again', async () => {
    const { stores, handle, document } = await openSeededProject({ shapes: buildShapes(1) });

    handle.release();
    document.applyEdit({ putMarkers: [buildMarker()] });

    expect((await readAfterRestart(stores)).markers).toHaveLength(1);
    expect(stores.storage.calls).toHaveLength(1);
  });

  test('sends a later edit to the current document, so that it overwrites nothing', async () => {
    const { stores, handle, document: closedDocument } = await openSeededProject();
    const shapes = buildShapes(2);
    handle.release();
    await stores.save();
    const currentDocument = await stores.openDocument('farm').document;
    currentDocument.applyEdit({ putShapes: [shapes[0]] });

    closedDocument.applyEdit({ putShapes: [shapes[1]] });
    await stores.save();

    expect((await readAfterRestart(stores)).shapes).toEqual(shapes);
  });
});

test('an edit of a deleted project stores nothing', async () => {
  const { stores, document } = await openSeededProject();
  stores.libraryActions.deleteProject('farm');

  document.applyEdit({ putShapes: [buildShape()] });
  await stores.save();

  expect([...stores.storage.values.keys()]).toEqual(['formatVersion']);
});
