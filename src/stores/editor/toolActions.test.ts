import { createSession } from '../../../test/editorSession';
import { expectWithinRatio } from '../../../test/geometry';
import { parseContent, writeText } from '../../../test/mapFiles';
import { createRectangleFromBounds } from '../../../test/plotA';
import { buildShape, PLOT_A } from '../../../test/seed';
import { completeDraft } from './draftActions';
import { closePolyline } from './featureActions';
import { endTool, startCutOut, startSplit, updateSplitTool } from './toolActions';

const createMeridian = (lng) => [
  { lat: 45.9999, lng },
  { lat: 46.0011, lng },
];

async function startOnPlotA(startTool, fields = {}) {
  const session = await createSession({ shapes: [buildShape({ name: 'Plot' })], ...fields });
  startTool(session.editor, session.getShapes()[0]);
  return session;
}

function expectAreas(shapes, expectedAreas) {
  expect(shapes).toHaveLength(expectedAreas.length);
  shapes.forEach((shape, index) => expectWithinRatio(shape.areaM2, expectedAreas[index], 1e-4));
}

describe('cut out', () => {
  test('subtracts the drawn ring', async () => {
    const { editor, trace, getShapes } = await startOnPlotA(startCutOut);
    trace(createRectangleFromBounds(46.00025, 14.00025, 46.00075, 14.00075));
    completeDraft(editor);
    expectAreas(getShapes(), [6_441.69]);
  });

  test('keeps its area through a KML round trip', async () => {
    const { editor, trace, getShapes } = await startOnPlotA(startCutOut);
    trace(createRectangleFromBounds(46.00025, 14.00025, 46.00075, 14.00075));
    completeDraft(editor);
    const { shapes } = await parseContent(await writeText('kml', { shapes: getShapes() }));
    expectAreas(shapes, [6_441.69]);
  });

  test('across the whole plot leaves two shapes with numbered names', async () => {
    const { editor, trace, getShapes } = await startOnPlotA(startCutOut);
    trace(createRectangleFromBounds(45.9999, 14.0004, 46.0011, 14.0005));
    completeDraft(editor);
    expect(getShapes().map(({ name }) => name)).toEqual(['Plot 1', 'Plot 2']);
  });

  test.each([
    ['cutOutMisses', createRectangleFromBounds(46.0011, 14, 46.0014, 14.0005)],
    ['cutOutCoversAll', createRectangleFromBounds(45.9999, 13.9999, 46.0011, 14.0011)],
  ])('reports %s', async (problem, ring) => {
    const { trace, getState } = await startOnPlotA(startCutOut);
    trace(ring);
    expect(getState().toolResult).toEqual({ problem });
  });
});

describe('split', () => {
  test('along a line gives both parts', async () => {
    const { editor, trace, getShapes } = await startOnPlotA(startSplit);
    trace(createMeridian(14.0004));
    completeDraft(editor);
    expectAreas(getShapes(), [5_153.35, 3_435.57]);
  });

  test('into three equal shares gives three parts', async () => {
    const { editor, trace, getShapes } = await startOnPlotA(startSplit);
    updateSplitTool(editor, { method: 'equalShares', shareCount: 3 });
    trace(createMeridian(14.0004));
    completeDraft(editor);
    expectAreas(getShapes(), [2_862.97, 2_862.97, 2_862.97]);
  });

  test.each([
    ['northwards', createMeridian(14.0009)],
    ['southwards', createMeridian(14.0009).reverse()],
  ])('cuts a typed area from the side that was swiped %s', async (_name, line) => {
    const { editor, trace, getState } = await startOnPlotA(startSplit);
    updateSplitTool(editor, { method: 'targetArea', targetAreaM2: 1_000 });
    trace(line);
    const { pieces } = getState().toolResult;
    expectAreas(pieces, [1_000, 7_588.92]);
    expect(pieces[0].points).toContainEqual(PLOT_A[1]);
  });

  test('accepts a line that ends just inside the outline', async () => {
    const { trace, getState } = await startOnPlotA(startSplit);
    trace([
      { lat: 46.00002, lng: 14.0004 },
      { lat: 46.00098, lng: 14.0004 },
    ]);
    expectAreas(getState().toolResult.pieces, [5_153.35, 3_435.57]);
  });

  test('reports a line that does not cross', async () => {
    const { trace, getState } = await startOnPlotA(startSplit);
    trace(createMeridian(14.0012));
    expect(getState().toolResult).toEqual({ problem: 'lineDoesNotCross' });
  });

  test('is one undo entry', async () => {
    const { editor, trace, getShapes } = await startOnPlotA(startSplit);
    const shapes = getShapes();
    trace(createMeridian(14.0004));
    completeDraft(editor);
    editor.history.undo();
    expect(getShapes()).toEqual(shapes);
  });
});

test('a tool leaves the project’s own draft as it was', async () => {
  const { editor, trace, getState, getShapes } = await createSession({
    mode: 'polyline',
    shapes: [buildShape()],
  });
  trace(createMeridian(14.0012));
  const { draft } = getState();
  startSplit(editor, getShapes()[0]);
  trace(createMeridian(14.0004));
  endTool(editor);
  expect(getState().draft).toEqual(draft);
});

test('closing a line gives the area inside it', async () => {
  const { editor, getShapes } = await createSession({
    shapes: [buildShape({ kind: 'polyline', displayUnit: 'km' })],
  });
  closePolyline(editor, getShapes()[0]);
  expect(getShapes()[0]).toMatchObject({
    kind: 'polygon',
    areaM2: expect.closeTo(8_588.92, 1),
    displayUnit: null,
  });
});
