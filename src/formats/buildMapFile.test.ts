import { parseContent } from '../../test/mapFiles';
import { MAX_SHAPE_POINT_COUNT } from '../model/limits';

const parseGeometry = (type, coordinates, properties = {}) =>
  parseContent(JSON.stringify({ type: 'Feature', properties, geometry: { type, coordinates } }));

const createSquare = (west, south, side) => [
  [west, south],
  [west + side, south],
  [west + side, south + side],
  [west, south + side],
  [west, south],
];

const createCircle = (pointCount) =>
  Array.from({ length: pointCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / pointCount;
    return [14 + 0.05 * Math.cos(angle), 46 + 0.05 * Math.sin(angle)];
  });

test.each([
  ['like', createSquare(14.00025, 46.00025, 0.0005)],
  ['against', createSquare(14.00025, 46.00025, 0.0005).reverse()],
])('a hole wound %s its outer ring is subtracted', async (_winding, hole) => {
  const { shapes } = await parseGeometry('Polygon', [createSquare(14, 46, 0.001), hole]);
  expect(shapes[0].areaM2).toBeCloseTo(8588.92 * 0.75, 1);
});

test('a hole with two points is dropped and counted', async () => {
  const hole = createSquare(14, 46, 0.0001).slice(0, 2);
  const file = await parseGeometry('Polygon', [createSquare(14, 46, 0.001), hole]);
  expect([file.shapes[0].holes, file.adjustmentCounts.skippedHoles]).toEqual([[], 1]);
});

test('invalid positions of a line are dropped and counted, not read as 0, 0', async () => {
  const file = await parseGeometry('LineString', [
    [14, 46],
    [null, null],
    ['', ''],
    [],
    [14, 91],
    [15, 46],
  ]);
  expect(file.shapes[0].points.map(({ lng }) => lng)).toEqual([14, 15]);
  expect(file.adjustmentCounts.skippedPoints).toBe(4);
});

test('a line of one repeated point is skipped by name', async () => {
  const file = await parseGeometry(
    'LineString',
    [
      [14, 46],
      [14, 46],
    ],
    { name: 'Stub' },
  );
  expect(file.skippedItems).toEqual([{ reason: 'tooFewPoints', name: 'Stub' }]);
});

test.each([5_000, 50_000])('a line of %i points is simplified from end to end', async (count) => {
  const coordinates = createCircle(count);
  const { shapes, adjustmentCounts } = await parseGeometry('LineString', coordinates);
  const { points, lengthM } = shapes[0];
  expect(points.length).toBeLessThanOrEqual(MAX_SHAPE_POINT_COUNT);
  expect([points[0].lat, points.at(-1).lat]).toEqual([coordinates[0][1], coordinates.at(-1)[1]]);
  // The perimeter of an ellipse with semi-axes of 5,560 m and 3,862 m.
  expect(lengthM / 29_840).toBeCloseTo(1, 3);
  expect(adjustmentCounts.simplifiedShapes).toBe(1);
});

test('a ring of 2,000 points and its closing point is kept whole', async () => {
  const ring = createCircle(MAX_SHAPE_POINT_COUNT);
  const file = await parseGeometry('Polygon', [[...ring, ring[0]]]);
  expect(file.shapes[0].points).toHaveLength(MAX_SHAPE_POINT_COUNT);
  expect(file.adjustmentCounts.simplifiedShapes).toBe(0);
});

test('a long name and note are shortened between characters, and counted', async () => {
  const properties = { name: '🌾'.repeat(61), description: 'x'.repeat(501) };
  const file = await parseGeometry('Point', [14, 46], properties);
  expect(file.markers[0]).toMatchObject({ title: '🌾'.repeat(60), note: 'x'.repeat(500) });
  expect(file.adjustmentCounts).toMatchObject({ shortenedNames: 1, shortenedNotes: 1 });
});

test('width and opacity are clamped to the range of the sliders', async () => {
  const style = { 'stroke-width': 99, 'stroke-opacity': -1 };
  const { shapes } = await parseGeometry('LineString', createSquare(14, 46, 1), style);
  expect(shapes[0]).toMatchObject({ strokeWidth: 20, opacity: 0 });
});

test('projected numbers without a crs are refused', async () => {
  const promise = parseGeometry('Polygon', [createSquare(430_000, 5_540_000, 100)]);
  await expect(promise).rejects.toMatchObject({ code: 'missingCrs' });
});
