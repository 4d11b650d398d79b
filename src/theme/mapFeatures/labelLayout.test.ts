import { buildMarker, buildShape } from '../../../test/seed';
import { createViewport, projectToScreen, unprojectFromScreen } from '../../geometry/viewport';
import { createI18n } from '../../i18n/createI18n';
import { createFormatter } from '../../i18n/formatter';
import { createLabelLayout, MAX_LABEL_COUNT } from './labelLayout';
import { getPinRect } from './pin';
import { createAnchoredRect, doRectsOverlap } from '../../geometry/screenRect';

const FRAME = { width: 800, height: 1200, padding: { top: 0, bottom: 0 } };
const VIEWPORT = createViewport({ lat: 46, lng: 14, zoom: 18 }, FRAME);
const UNITS = { areaUnit: 'ha', lengthUnit: 'm' };

const formatter = createFormatter(createI18n('en'));

const unproject = ([x, y]) => unprojectFromScreen(VIEWPORT, { x, y });

function buildRectangle(x, y, width, height, name = 'North field') {
  const corners = [
    [x, y],
    [x + width, y],
    [x + width, y + height],
    [x, y + height],
  ];
  return buildShape({ name, points: corners.map(unproject) });
}

const buildLine = (length) =>
  buildShape({
    kind: 'polyline',
    name: 'Track',
    points: [
      [0, 50],
      [length, 50],
    ].map(unproject),
  });

const createScene = (shapes, markers = []) => ({ shapes, markers, clusters: [] });

const layOut = (shapes, markers = []) =>
  createLabelLayout(formatter, UNITS)(createScene(shapes, markers), VIEWPORT);

const getLineCounts = (shapes) => layOut(shapes).map(({ lines }) => lines.length);

const getRect = ({ position, size }) =>
  createAnchoredRect(projectToScreen(VIEWPORT, position), size);

it('shows the name and the measurement in a large polygon', () => {
  const [{ lines }] = layOut([buildRectangle(0, 0, 200, 200)]);

  expect(lines.map(({ text }) => text)).toEqual([
    'North field',
    expect.stringMatching(/^0\.69\sha$/),
  ]);
});

it('shows only the measurement where the name does not fit', () => {
  expect(getLineCounts([buildRectangle(0, 0, 80, 80, 'Meadow behind the old mill')])).toEqual([1]);
});

it('shows nothing in a small polygon', () => {
  expect(getLineCounts([buildRectangle(0, 0, 50, 50)])).toEqual([]);
});

it('fits a label into a wide strip but not into a tall one', () => {
  expect(getLineCounts([buildRectangle(0, 0, 400, 44)])).toEqual([2]);
  expect(getLineCounts([buildRectangle(0, 0, 44, 400)])).toEqual([]);
});

it('labels a long line but not a short one', () => {
  expect(getLineCounts([buildLine(400)])).toEqual([2]);
  expect(getLineCounts([buildLine(100)])).toEqual([]);
});

it('lets no two labels overlap', () => {
  const shapes = Array.from({ length: 30 }, (_, index) =>
    buildRectangle(index * 9, index * 7, 200, 200),
  );

  const rects = layOut(shapes).map(getRect);

  expect(rects.length).toBeGreaterThan(2);
  expect(rects.filter((a) => rects.some((b) => a !== b && doRectsOverlap(a, b)))).toEqual([]);
});

it('prefers the label of a polygon to that of a line on top of it', () => {
  const polygon = buildRectangle(150, 20, 100, 60);

  expect(layOut([polygon, buildLine(400)]).map(({ featureId }) => featureId)).toEqual([polygon.id]);
});

it('moves a label out from under a pin', () => {
  const [label] = layOut([buildRectangle(0, 0, 200, 200)], [buildMarker(unproject([100, 100]))]);

  expect(doRectsOverlap(getRect(label), getPinRect({ x: 100, y: 100 }))).toBe(false);
});

it('bounds the number of labels', () => {
  const shapes = Array.from({ length: 96 }, (_, index) =>
    buildRectangle((index % 8) * 100, Math.floor(index / 8) * 100, 100, 100),
  );

  expect(layOut(shapes)).toHaveLength(MAX_LABEL_COUNT);
});

it('formats only the edited shape again', () => {
  const formatQuantity = jest.fn(formatter.formatQuantity);
  const layOutLabels = createLabelLayout({ ...formatter, formatQuantity }, UNITS);
  const [first, second] = [buildRectangle(0, 0, 200, 200), buildRectangle(300, 0, 200, 200)];
  layOutLabels(createScene([first, second]), VIEWPORT);
  formatQuantity.mockClear();

  layOutLabels(createScene([first, { ...second, name: 'Orchard' }]), VIEWPORT);

  expect(formatQuantity).toHaveBeenCalledTimes(1);
});

it('fits a label again after a zoom', () => {
  const layOutLabels = createLabelLayout(formatter, UNITS);
  const scene = createScene([buildRectangle(300, 500, 200, 200)]);
  layOutLabels(scene, VIEWPORT);

  expect(layOutLabels(scene, createViewport({ ...VIEWPORT.camera, zoom: 15 }, FRAME))).toEqual([]);
});

describe('a marker’s title', () => {
  const buildTitledMarker = (x, y, title) => buildMarker({ ...unproject([x, y]), title });
  const getTexts = (markers) => layOut([], markers).map(({ lines }) => lines[0].text);

  test('lies below its pin', () => {
    const [label] = layOut([], [buildTitledMarker(200, 300, 'Well')]);
    expect(getRect(label).y).toBeGreaterThan(300);
  });

  test('is left out where another pin or title is in the way', () => {
    const markers = [
      buildTitledMarker(200, 300, 'Covered by a pin'),
      buildTitledMarker(200, 350, 'Shown'),
      buildTitledMarker(245, 350, 'Covered by a title'),
    ];
    expect(getTexts(markers)).toEqual(['Shown']);
  });
});
