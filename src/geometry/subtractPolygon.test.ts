import { createPath, createRectangle, getArea } from '../../test/geometry';
import { PLOT_A } from '../../test/seed';
import { computePerimeter } from './length';
import { interpolateArc } from './sphere';
import { subtractPolygon } from './subtractPolygon';

const SQUARE = { points: createRectangle(0, 0, 100, 100), holes: [] };
const POND = [
  { lat: 46.00025, lng: 14.00025 },
  { lat: 46.00025, lng: 14.00075 },
  { lat: 46.00075, lng: 14.00075 },
  { lat: 46.00075, lng: 14.00025 },
];

const summarize = (pieces) =>
  pieces.map((piece) => ({ areaM2: Math.round(getArea(piece)), holeCount: piece.holes.length }));

test('leaves 6,441.69 m² of Plot A around a pond', () => {
  const [piece] = subtractPolygon({ points: PLOT_A, holes: [] }, POND);
  expect(getArea(piece)).toBeCloseTo(6_441.69, 2);
});

test('keeps the exact vertices of the outline and the cut-out', () => {
  const [{ points, holes }] = subtractPolygon({ points: PLOT_A, holes: [] }, POND);
  expect([new Set(points), new Set(holes[0])]).toEqual([new Set(PLOT_A), new Set(POND)]);
});

test('trims the outline with a cut-out that crosses it', () => {
  const pieces = subtractPolygon(SQUARE, createRectangle(80, 80, 120, 120));
  expect(summarize(pieces)).toEqual([{ areaM2: 9_600, holeCount: 0 }]);
});

test('returns disconnected pieces, largest first', () => {
  const pieces = subtractPolygon(SQUARE, createRectangle(20, -10, 30, 110));
  expect(summarize(pieces).map(({ areaM2 }) => areaM2)).toEqual([7_000, 2_000]);
});

test('merges a cut-out with the hole that it overlaps', () => {
  const polygon = { ...SQUARE, holes: [createRectangle(10, 10, 30, 30)] };
  const pieces = subtractPolygon(polygon, createRectangle(20, 10, 40, 30));
  expect(summarize(pieces)).toEqual([{ areaM2: 9_400, holeCount: 1 }]);
});

test('makes a piece of the ground that holes enclose', () => {
  const moat = createPath([
    [20, 20],
    [80, 20],
    [80, 80],
    [70, 80],
    [70, 30],
    [30, 30],
    [30, 80],
    [20, 80],
  ]);
  const pieces = subtractPolygon({ ...SQUARE, holes: [moat] }, createRectangle(20, 70, 80, 80));
  expect(summarize(pieces)).toEqual([
    { areaM2: 6_400, holeCount: 1 },
    { areaM2: 1_600, holeCount: 0 },
  ]);
});

test('removes both halves of a cut-out that crosses itself', () => {
  const bowTie = createPath([
    [20, 20],
    [60, 60],
    [60, 20],
    [20, 60],
  ]);
  expect(getArea(subtractPolygon(SQUARE, bowTie)[0])).toBeCloseTo(9_200, 2);
});

test('keeps a cut-out that touches a corner as a hole', () => {
  const cutOut = [
    SQUARE.points[0],
    ...createPath([
      [40, 20],
      [20, 40],
    ]),
  ];
  expect(summarize(subtractPolygon(SQUARE, cutOut))).toEqual([{ areaM2: 9_400, holeCount: 1 }]);
});

test('changes nothing with a cut-out that misses', () => {
  const pieces = subtractPolygon(SQUARE, createRectangle(200, 0, 300, 100));
  expect(summarize(pieces)).toEqual([{ areaM2: 10_000, holeCount: 0 }]);
});

test('returns nothing when the cut-out covers the polygon', () => {
  expect(subtractPolygon(SQUARE, createRectangle(-10, -10, 110, 110))).toEqual([]);
});

describe.each([0.1, 0.2, 0.3, 0.4, 0.6, 0.7])('a corner snapped onto a side at %d', (fraction) => {
  const [southWest, southEast, northEast, northWest] = SQUARE.points;
  const sidePoint = interpolateArc(southWest, southEast, fraction);

  test('trims the outline without leaving a sliver along that side', () => {
    const [piece] = subtractPolygon(SQUARE, [southWest, sidePoint, northWest]);
    const expectedM = computePerimeter([sidePoint, southEast, northEast, northWest]);
    expect(computePerimeter(piece.points)).toBeCloseTo(expectedM, 3);
  });

  test('leaves nothing of a plot that the cut-out covers', () => {
    const cutOut = [southWest, sidePoint, southEast, northEast, northWest];
    expect(subtractPolygon(SQUARE, cutOut)).toEqual([]);
  });
});
