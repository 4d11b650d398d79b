import fc from 'fast-check';
import { createSession } from '../../../test/editorSession';
import {
  createCircle,
  createNumberArbitrary,
  createPath,
  expectWithinRatio,
  SEEDED,
} from '../../../test/geometry';
import { buildShape, PLOT_A } from '../../../test/seed';
import { createSquarePath, offsetPoint } from '../../../test/touchPaths';
import { getDraftPoints, MAX_SEGMENT_COUNT } from '../../editor/draft';
import { computePolygonArea } from '../../geometry/area';
import { MAX_DRAFT_POINT_COUNT, MAX_SHAPE_POINT_COUNT } from '../../model/limits';
import { completeDraft, discardDraft, resolveDetachedSegment, undoDraft } from './draftActions';
import { setInputMethod, setMode } from './modeActions';

const START = { x: 60, y: 200 };
const SQUARE = createSquarePath(START, 100);
const DISTANT_SQUARE = createSquarePath({ x: 200, y: 450 }, 100);

describe('freehand', () => {
  test('drops samples closer than 2 dp to the previous one', async () => {
    const { updateTouches, getState } = await createSession({ mode: 'polyline' });
    [0, 10, 11, 11.9, 12, 13].forEach((x) => updateTouches([offsetPoint(START, x, 0)]));
    updateTouches([]);
    expect(getDraftPoints(getState().draft)).toHaveLength(3);
  });

  test('the running area under the finger equals the area after the lift', async () => {
    const { editor, pressAndMove, updateTouches, getState } = await createSession({
      mode: 'polygon',
    });
    pressAndMove(SQUARE.slice(0, 4));
    const { areaM2 } = editor.gestureStore.getState().stroke.getMeasurement();
    updateTouches([]);
    expectWithinRatio(areaM2, getState().draftShape.areaM2, 1e-3);
  });

  test('Plot A with a 3 m overshoot has no crossing and its area within 1 %', async () => {
    const { trace, getState } = await createSession({ mode: 'polygon' });
    trace([
      ...PLOT_A,
      ...createPath([
        [0.4, -0.5],
        [3, 0.5],
      ]),
    ]);
    expect(getState().draftCrossing).toBeNull();
    expectWithinRatio(getState().draftShape.areaM2, 8_588.92, 0.01);
  });

  test('a circle of 5 m radius loses under 0.5 % to simplification', async () => {
    const circle = createCircle(5, 100);
    const camera = { lat: 46, lng: 14, zoom: 20 };
    const { trace, getState } = await createSession({ mode: 'polygon', camera });
    trace([...circle, circle[0]]);
    expect(getState().draftShape.points.length).toBeLessThan(circle.length);
    expectWithinRatio(getState().draftShape.areaM2, computePolygonArea(circle), 0.005);
  });

  test('a bow-tie is saved with the warning and the ground that it encloses', async () => {
    const { editor, trace, notices, getShapes } = await createSession({ mode: 'polygon' });
    trace([PLOT_A[0], PLOT_A[2], PLOT_A[1], PLOT_A[3]]);
    completeDraft(editor);
    expect(notices).toEqual([{ type: 'shapeCrossesItself' }]);
    expectWithinRatio(getShapes()[0].areaM2, 4_294.46, 1e-4);
  });

  test('a finger that trembles at a corner causes no crossing', async () => {
    const { editor, drag, getState } = await createSession({ mode: 'polygon' });
    const offset = fc.oneof(fc.integer({ min: -3, max: 3 }), createNumberArbitrary(-3, 3));
    fc.assert(
      fc.property(
        fc.array(fc.tuple(offset, offset), { minLength: 3, maxLength: 30, size: 'max' }),
        (offsets) => {
          const tremor = offsets.map(([x, y]) => offsetPoint(SQUARE[2], x, y));
          drag([...SQUARE.slice(0, 3), ...tremor, ...SQUARE.slice(2)]);
          const { draftCrossing } = getState();
          undoDraft(editor);
          expect(draftCrossing).toBeNull();
        },
      ),
      SEEDED,
    );
  });

  test('a straight stroke is too short for a polygon, and stays as a draft', async () => {
    const { editor, drag, notices, getState } = await createSession({ mode: 'polygon' });
    drag(SQUARE.slice(0, 2));
    completeDraft(editor);
    expect(notices).toEqual([{ type: 'shapeTooShort' }]);
    expect(getState().draft).not.toBeNull();
  });

  test('a very long stroke is simplified to the limits without losing its end', async () => {
    const { drag, toScreen, getState } = await createSession({ mode: 'polyline' });
    const zigZag = Array.from({ length: 6_000 }, (_, index) => ({
      x: 20 + index * 0.05,
      y: 300 + (index % 2) * (7 + (index % 13)),
    }));
    drag(zigZag);
    const { draft, draftShape } = getState();
    expect(getDraftPoints(draft).length).toBeLessThanOrEqual(MAX_DRAFT_POINT_COUNT);
    expect(draftShape.points.length).toBeLessThanOrEqual(MAX_SHAPE_POINT_COUNT);
    expect(toScreen(draftShape.points.at(-1)).x).toBeCloseTo(zigZag.at(-1).x, 0);
  });
});

describe('several strokes', () => {
  test('a stroke near the end of the draft extends it', async () => {
    const { drag, getState } = await createSession({ mode: 'polygon' });
    drag(SQUARE.slice(0, 3));
    drag([offsetPoint(SQUARE[2], -40, 0), SQUARE[3]]);
    expect(getState().draft.segments).toHaveLength(2);
  });

  test.each([
    ['starts elsewhere', SQUARE.slice(0, 3), DISTANT_SQUARE.slice(0, 2)],
    ['starts where a closed outline ends', SQUARE, [START, offsetPoint(START, -50, 0)]],
    [
      'follows an outline that ran far past its start',
      [...SQUARE, offsetPoint(START, 50, 1)],
      [offsetPoint(START, 50, 0), offsetPoint(START, 50, -80)],
    ],
    ['is a whole outline by itself', SQUARE.slice(0, 4), createSquarePath(SQUARE[3], 100)],
  ])('a stroke that %s waits for a decision', async (_name, firstStroke, secondStroke) => {
    const { drag, getState } = await createSession({ mode: 'polygon' });
    drag(firstStroke);
    drag(secondStroke);
    expect(getState().draft.segments).toHaveLength(1);
    expect(getState().detachedSegment).not.toBeNull();
  });

  test.each([
    ['startNewShape', { shapeCount: 1, segmentCount: 1 }],
    ['continueDraft', { shapeCount: 0, segmentCount: 2 }],
    ['discardSegment', { shapeCount: 0, segmentCount: 1 }],
  ])('the decision %s leaves %j', async (choice, expected) => {
    const { editor, drag, getState, getShapes } = await createSession({ mode: 'polygon' });
    drag(SQUARE);
    drag(DISTANT_SQUARE);
    resolveDetachedSegment(editor, choice);
    expect({
      shapeCount: getShapes().length,
      segmentCount: getState().draft.segments.length,
    }).toEqual(expected);
  });

  test('a stroke that retraces the end of the draft adds no length there', async () => {
    const { drag, getState } = await createSession({ mode: 'polyline' });
    drag(SQUARE.slice(0, 2));
    const { lengthM } = getState().draftShape;
    drag([offsetPoint(SQUARE[1], -30, 0), offsetPoint(SQUARE[1], 100, 0)]);
    expectWithinRatio(getState().draftShape.lengthM, 2 * lengthM, 0.02);
  });

  test('two halves traced from the same corner join into the whole outline', async () => {
    const { editor, trace, getState } = await createSession({ mode: 'polygon' });
    trace(PLOT_A.slice(0, 3));
    trace([PLOT_A[0], PLOT_A[3], PLOT_A[2]]);
    resolveDetachedSegment(editor, 'continueDraft');
    expect(getState().draftCrossing).toBeNull();
    expect(getState().draftShape.lengthM).toBeCloseTo(376.87, 1);
  });

  test('a line can be continued from its start', async () => {
    const { editor, trace, getState } = await createSession({ mode: 'polyline' });
    trace([PLOT_A[0], PLOT_A[1]]);
    trace([PLOT_A[0], PLOT_A[3]]);
    resolveDetachedSegment(editor, 'continueDraft');
    expect(getState().draftShape.lengthM).toBeCloseTo(376.87 / 2, 1);
  });

  test('Undo removes only the last stroke', async () => {
    const { editor, drag, getState } = await createSession({ mode: 'polyline' });
    drag(SQUARE.slice(0, 2));
    const { draft } = getState();
    drag(SQUARE.slice(1, 3));
    undoDraft(editor);
    expect(getState().draft).toEqual(draft);
  });

  test('a discarded draft comes back through the notice’s Undo', async () => {
    const { editor, drag, notices, getState } = await createSession({ mode: 'polygon' });
    drag(SQUARE);
    const { draft } = getState();
    discardDraft(editor);
    notices[0].undo();
    expect(editor.document.getDraft()).toEqual(draft);
  });

  test('a restored draft takes the kind of the current mode', async () => {
    const { editor, drag, notices, getState } = await createSession({ mode: 'polygon' });
    drag(SQUARE);
    discardDraft(editor);
    setMode(editor, 'polyline');
    notices[0].undo();
    expect(getState().draft.kind).toBe('polyline');
  });

  test('changing the mode keeps the draft’s points', async () => {
    const { editor, drag, getState } = await createSession({ mode: 'polygon' });
    drag(SQUARE);
    const { segments } = getState().draft;
    setMode(editor, 'pan');
    setMode(editor, 'polyline');
    expect(getState().draft).toEqual({ kind: 'polyline', segments });
  });
});

describe('a second finger', () => {
  const SECOND_FINGER = { x: 300, y: 500 };

  test('discards the short slide of the first finger', async () => {
    const { pressAndMove, updateTouches, notices, getState } = await createSession({
      mode: 'polygon',
    });
    pressAndMove([START, offsetPoint(START, 15, 0)]);
    updateTouches([offsetPoint(START, 15, 0), SECOND_FINGER]);
    updateTouches([]);
    expect({ draft: getState().draft, notices }).toEqual({ draft: null, notices: [] });
  });

  test('ends a longer stroke, and nothing is drawn until all fingers lift', async () => {
    const { pressAndMove, updateTouches, getState } = await createSession({ mode: 'polyline' });
    pressAndMove(SQUARE.slice(0, 2));
    updateTouches([SQUARE[1], SECOND_FINGER]);
    const { draft } = getState();
    pressAndMove([SECOND_FINGER, START]);
    updateTouches([]);
    expect(draft.segments).toHaveLength(1);
    expect(getState()).toMatchObject({ draft, detachedSegment: null });
  });

  test('zooms around the ground between the fingers', async () => {
    const { editor, updateTouches, toScreen } = await createSession({ mode: 'polygon' });
    const center = toScreen(PLOT_A[0]);
    updateTouches([offsetPoint(center, -30, 0), offsetPoint(center, 30, 0)]);
    updateTouches([offsetPoint(center, -60, 20), offsetPoint(center, 60, 20)]);
    expect(editor.camera.getViewport().camera.zoom).toBeCloseTo(19);
    expect(toScreen(PLOT_A[0])).toEqual({
      x: expect.closeTo(center.x),
      y: expect.closeTo(center.y + 20),
    });
  });
});

describe('corners', () => {
  const createCornerSession = (fields) =>
    createSession({ mode: 'polygon', inputMethod: 'vertex', ...fields });

  test('taps at the corners of Plot A give its area', async () => {
    const { tap, toScreen, getState } = await createCornerSession();
    PLOT_A.map(toScreen).forEach(tap);
    expect(getState().draftShape.areaM2).toBeCloseTo(8_588.92, 1);
  });

  test('a doubled tap adds one vertex', async () => {
    const { tap, getState } = await createCornerSession();
    tap(START);
    tap(offsetPoint(START, 4, 3));
    expect(getDraftPoints(getState().draft)).toHaveLength(1);
  });

  test('a tap near another shape’s vertex takes its exact coordinates', async () => {
    const { tap, toScreen, getState } = await createCornerSession({ shapes: [buildShape()] });
    tap(offsetPoint(toScreen(PLOT_A[1]), 9, -7));
    expect(getDraftPoints(getState().draft)).toEqual([PLOT_A[1]]);
  });

  test('a tap on the first corner saves the polygon', async () => {
    const { tap, getShapes } = await createCornerSession();
    SQUARE.forEach(tap);
    expect(getShapes()[0].points).toHaveLength(4);
  });

  test('a single stray corner is dropped in Select mode', async () => {
    const { editor, tap, getState } = await createCornerSession();
    tap(START);
    setMode(editor, 'select');
    expect(getState().draft).toBeNull();
  });

  test('a drag pans the map and adds nothing', async () => {
    const { drag, toScreen, getState } = await createCornerSession();
    const { x } = toScreen(PLOT_A[0]);
    drag([START, offsetPoint(START, 50, 0)]);
    expect(toScreen(PLOT_A[0]).x).toBeCloseTo(x + 50);
    expect(getState().draft).toBeNull();
  });

  test('a corner on a straight side survives when mixed with a freehand stroke', async () => {
    const { editor, tap, drag, getState } = await createCornerSession();
    [START, offsetPoint(START, 50, 0), SQUARE[1]].forEach(tap);
    const corners = getDraftPoints(getState().draft);
    setInputMethod(editor, 'freehand');
    drag(SQUARE.slice(1, 4));
    expect(getState().draftShape.points.slice(0, 3)).toEqual(corners);
  });

  test('the first corner survives a stroke that runs past it', async () => {
    const { editor, tap, drag, getState } = await createCornerSession();
    SQUARE.slice(0, 3).forEach(tap);
    const [firstCorner] = getDraftPoints(getState().draft);
    setInputMethod(editor, 'freehand');
    drag([SQUARE[2], SQUARE[3], offsetPoint(START, 8, -10)]);
    expect(getState().draftShape.points[0]).toBe(firstCorner);
    expect(getState().draftCrossing).toBeNull();
  });

  test('Done with two corners keeps the draft and says that it is too short', async () => {
    const { editor, tap, notices, getState } = await createCornerSession();
    SQUARE.slice(0, 2).forEach(tap);
    completeDraft(editor);
    expect(notices).toEqual([{ type: 'shapeTooShort' }]);
    expect(getState().draft.segments).toHaveLength(2);
  });

  test('a corner beyond the limit is refused', async () => {
    const { tap, notices, getState } = await createCornerSession({ mode: 'polyline' });
    for (let index = 0; index <= MAX_SEGMENT_COUNT; index++) {
      tap({ x: 50 + (index % 2) * 40, y: 100 + index });
    }
    expect(notices).toEqual([{ type: 'draftFull' }]);
    expect(getState().draft.segments).toHaveLength(MAX_SEGMENT_COUNT);
  });
});
