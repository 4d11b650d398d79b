import { FRAME } from '../../test/editorSession';
import { PLOT_A, PLOT_A_CAMERA } from '../../test/seed';
import { isPointInRing } from '../geometry/planar';
import { createViewport, projectPathToScreen } from '../geometry/viewport';
import { createSideLabels } from './sideLabels';

const describeSide = (lengthM) => ({ text: lengthM.toFixed(1), size: { width: 50, height: 22 } });

function labelPlot(points, zoom) {
  const viewport = createViewport({ ...PLOT_A_CAMERA, zoom }, FRAME);
  const labels = createSideLabels(points, true, viewport, describeSide);
  return { labels, outline: projectPathToScreen(viewport, points) };
}

test('labels every side of a polygon, the closing one included', () => {
  const { labels } = labelPlot(PLOT_A, 18);
  expect(labels.map(({ text }) => text)).toEqual(['77.2', '111.2', '77.2', '111.2']);
});

test('leaves out sides that are too short on screen', () => {
  const { labels } = labelPlot(PLOT_A, 16);
  expect(labels.map(({ text }) => text)).toEqual(['111.2', '111.2']);
});

test.each([
  ['anticlockwise', PLOT_A],
  ['clockwise', [...PLOT_A].reverse()],
])('puts the labels outside an outline that runs %s', (_name, points) => {
  const { labels, outline } = labelPlot(points, 18);
  expect(labels.map(({ center }) => isPointInRing(center, outline))).toEqual([
    false,
    false,
    false,
    false,
  ]);
});

test('leaves out an edge that is only part of what looks like one side', () => {
  const { labels } = labelPlot([PLOT_A[0], { lat: 46, lng: 14.0008 }, ...PLOT_A.slice(1)], 18);
  expect(labels.map(({ text }) => text)).toEqual(['111.2', '77.2', '111.2']);
});
