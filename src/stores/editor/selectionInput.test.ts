import { createSession } from '../../../test/editorSession';
import { createCircle, createRectangle } from '../../../test/geometry';
import { buildMarker, buildShape, PLOT_A, PLOT_A_CAMERA } from '../../../test/seed';
import { offsetPoint } from '../../../test/touchPaths';
import { createHandles } from '../../editor/handles';
import { canDeleteVertex } from '../../editor/reshape';
import { getPointDistance } from '../../geometry/planar';
import { getSelectedId } from './editorState';
import { deleteShapeVertex, removeHole } from './featureActions';
import { selectMarker, selectShape } from './selectionActions';

async function selectOnlyShape(shape = buildShape(), fields = {}) {
  const session = await createSession({ mode: 'select', shapes: [shape], ...fields });
  selectShape(session.editor, session.getShapes()[0]);
  return { ...session, getShape: () => session.getShapes()[0] };
}

describe('a tap', () => {
  const outer = buildShape();
  const inner = buildShape({ points: createRectangle(20, 30, 60, 80) });
  const line = buildShape({ kind: 'polyline', points: [PLOT_A[0], PLOT_A[2]] });
  const marker = buildMarker();

  test.each([
    ['a marker over a line', { shapes: [line], markers: [marker] }, marker],
    ['a line over a polygon', { shapes: [line, inner] }, line],
    ['a small polygon over the one around it', { shapes: [inner, outer] }, inner],
  ])('selects %s', async (_name, fields, expected) => {
    const { tap, toScreen, getState } = await createSession({ mode: 'select', ...fields });
    tap(offsetPoint(toScreen(PLOT_A_CAMERA), 3, -8));
    expect(getSelectedId(getState())).toBe(expected.id);
  });

  test('selects a handle over a marker', async () => {
    const { tap, toScreen, getState } = await selectOnlyShape(outer, {
      markers: [buildMarker(PLOT_A[2])],
    });
    tap(offsetPoint(toScreen(PLOT_A[2]), 0, -15));
    expect(getState().selectedVertex).toMatchObject({ ringIndex: 0, vertexIndex: 2 });
  });

  test('inside a hole selects nothing', async () => {
    const shapes = [buildShape({ holes: [inner.points] })];
    const { tap, toScreen, getState } = await createSession({ mode: 'select', shapes });
    tap(toScreen(PLOT_A_CAMERA));
    expect(getState().sheet).toBeNull();
  });

  test('on markers at one coordinate lists them all', async () => {
    const markers = [buildMarker(), buildMarker(), buildMarker()];
    const { tap, toScreen, getState } = await createSession({ mode: 'select', markers });
    tap(toScreen(markers[0]));
    expect(getState().sheet.markers).toHaveLength(3);
  });

  test('on a cluster zooms in', async () => {
    const markers = createCircle(3, 250, PLOT_A_CAMERA).map(buildMarker);
    const { editor, tap, toScreen } = await createSession({ markers });
    tap(toScreen(editor.scene.store.getState().clusters[0].position));
    expect(editor.camera.getViewport().camera.zoom).toBeGreaterThanOrEqual(19);
  });

  test('on a cluster that zooming cannot separate lists its markers', async () => {
    const markers = Array.from({ length: 250 }, () => buildMarker());
    const { tap, toScreen, getState } = await createSession({ markers });
    tap(toScreen(markers[0]));
    expect(getState().sheet.markers).toHaveLength(250);
  });
});

describe('dragging a handle', () => {
  test('from 10 dp off its centre by 40 dp moves the vertex exactly 40 dp', async () => {
    const { drag, toScreen, getShape } = await selectOnlyShape();
    const vertex = toScreen(PLOT_A[1]);
    drag([offsetPoint(vertex, 10, 0), offsetPoint(vertex, 10, 40)]);
    expect(toScreen(getShape().points[1])).toEqual({
      x: expect.closeTo(vertex.x, 5),
      y: expect.closeTo(vertex.y + 40, 5),
    });
  });

  test('is one undo entry', async () => {
    const { editor, drag, toScreen, getShape } = await selectOnlyShape();
    drag([toScreen(PLOT_A[1]), offsetPoint(toScreen(PLOT_A[1]), 40, 40)]);
    editor.history.undo();
    expect(getShape().points).toEqual(PLOT_A);
    expect(editor.history.canUndo()).toBe(false);
  });

  test('is cancelled by a second finger', async () => {
    const { pressAndMove, updateTouches, toScreen, getShape } = await selectOnlyShape();
    const end = offsetPoint(toScreen(PLOT_A[1]), 40, 40);
    pressAndMove([toScreen(PLOT_A[1]), end]);
    updateTouches([end, { x: 50, y: 200 }]);
    expect(getShape().points).toEqual(PLOT_A);
  });

  test('at a midpoint inserts a vertex there', async () => {
    const { drag, toScreen, getShape } = await selectOnlyShape();
    const midpoint = toScreen({ lat: 46, lng: 14.0005 });
    drag([midpoint, offsetPoint(midpoint, 0, 30)]);
    expect(getShape().points).toHaveLength(5);
    expect(toScreen(getShape().points[1]).y).toBeCloseTo(midpoint.y + 30, 1);
  });

  test('of a hole changes the area', async () => {
    const hole = createRectangle(20, 30, 60, 80);
    const shape = buildShape({ holes: [hole] });
    const { drag, toScreen, getShape } = await selectOnlyShape(shape);
    drag([toScreen(hole[0]), offsetPoint(toScreen(hole[0]), -20, 20)]);
    expect(getShape().areaM2).toBeLessThan(shape.areaM2 - 100);
  });
});

describe('a dense outline', () => {
  const circle = createCircle(50, 400, PLOT_A_CAMERA);

  test('has handles at least 20 dp apart', async () => {
    const { editor, getShape } = await selectOnlyShape(buildShape({ points: circle }));
    const points = createHandles(getShape(), editor.camera.getViewport()).map(({ point }) => point);
    const spacings = points.map((point, index) => getPointDistance(point, points.at(index - 1)));
    expect(points.length).toBeGreaterThan(7);
    expect(Math.min(...spacings)).toBeGreaterThanOrEqual(20);
  });

  test('bends between the neighbouring handles instead of growing a spike', async () => {
    const { editor, drag, toScreen, getShape } = await selectOnlyShape(
      buildShape({ points: circle }),
    );
    const [{ point, previousIndex, nextIndex }] = createHandles(
      getShape(),
      editor.camera.getViewport(),
    );
    drag([point, offsetPoint(point, 40, 0)]);
    const { points } = getShape();
    expect(getPointDistance(toScreen(points[0]), toScreen(points[1]))).toBeLessThan(5);
    expect(points.slice(nextIndex, previousIndex + 1)).toEqual(
      circle.slice(nextIndex, previousIndex + 1),
    );
  });
});

test('a hole with a single handle moves whole instead of growing a spike', async () => {
  const hole = createCircle(3, 30, PLOT_A_CAMERA);
  const shape = buildShape({ holes: [hole] });
  const { drag, toScreen, getShape } = await selectOnlyShape(shape);
  drag([toScreen(hole[0]), offsetPoint(toScreen(hole[0]), 40, 0)]);
  expect(toScreen(getShape().holes[0][15]).x).toBeCloseTo(toScreen(hole[15]).x + 40);
});

test('vertices can be deleted down to a triangle', async () => {
  const { editor, getShape } = await selectOnlyShape();
  const vertex = { ringIndex: 0, vertexIndex: 0 };
  deleteShapeVertex(editor, getShape(), vertex);
  expect(getShape().points).toEqual(PLOT_A.slice(1));
  expect(canDeleteVertex(getShape(), vertex)).toBe(false);
});

test('removing a hole gives its area back', async () => {
  const shape = buildShape({ holes: [createRectangle(20, 30, 60, 80)] });
  const { editor, getShape } = await selectOnlyShape(shape);
  removeHole(editor, getShape(), 1);
  expect(getShape().areaM2).toBeCloseTo(8_588.92, 1);
});

describe('dragging from a pin', () => {
  async function dragPin(isSelected) {
    const session = await createSession({ mode: 'marker', markers: [buildMarker()] });
    const [marker] = session.getMarkers();
    if (isSelected) {
      selectMarker(session.editor, marker);
    }
    const tip = session.toScreen(marker);
    session.drag([offsetPoint(tip, 0, -20), offsetPoint(tip, 50, -20)]);
    return { ...session, marker, tip };
  }

  test('moves the selected marker', async () => {
    const { toScreen, getMarkers, marker, tip } = await dragPin(true);
    expect(toScreen(marker)).toEqual(tip);
    expect(toScreen(getMarkers()[0]).x).toBeCloseTo(tip.x + 50);
  });

  test('never moves a marker that is not selected', async () => {
    const { getMarkers, marker } = await dragPin(false);
    expect(getMarkers()).toEqual([marker]);
  });
});
