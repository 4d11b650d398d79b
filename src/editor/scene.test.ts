import { FRAME } from '../../test/editorSession';
import { createCircle, createRectangle } from '../../test/geometry';
import { buildMarker, buildShape, PLOT_A_CAMERA } from '../../test/seed';
import { createViewport } from '../geometry/viewport';
import { buildScene, limitShapeCount } from './scene';

const VIEWPORT = createViewport(PLOT_A_CAMERA, FRAME);

function buildSceneOf(shapes, markers) {
  const toMap = (features) => new Map(features.map((feature) => [feature.id, feature]));
  return buildScene({ shapes: toMap(shapes), markers: toMap(markers) }, VIEWPORT);
}

test('leaves out features far from the viewport', () => {
  const [shape, marker] = [buildShape(), buildMarker()];
  const distantShape = buildShape({ points: createRectangle(5_000, 0, 5_100, 100) });
  const scene = buildSceneOf([shape, distantShape], [marker, buildMarker({ lat: 47 })]);
  expect(scene).toEqual({ shapes: [shape], markers: [marker], clusters: [] });
});

test.each([
  [200, false],
  [201, true],
])('with %i visible markers, clustering is %s', (markerCount, isClustered) => {
  const { clusters } = buildSceneOf(
    [],
    createCircle(50, markerCount, PLOT_A_CAMERA).map(buildMarker),
  );
  expect(clusters.length > 0).toBe(isClustered);
});

test('limitShapeCount keeps the longest shapes in their order', () => {
  const shapes = [20, 10, 30].map((lengthM) => buildShape({ lengthM }));
  expect(limitShapeCount(shapes, 2)).toEqual([shapes[0], shapes[2]]);
});
