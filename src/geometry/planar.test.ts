import { getDistanceToSegment, isPointInRing } from './planar';

const toPoints = (pairs) => pairs.map(([x, y]) => ({ x, y }));
const SQUARE = toPoints([
  [0, 0],
  [10, 0],
  [10, 10],
  [0, 10],
]);

test.each([
  ['beside it', { x: 5, y: 3 }, 3],
  ['before its start', { x: -3, y: 4 }, 5],
  ['past its end', { x: 13, y: 4 }, 5],
])('measures the distance to a segment from a point %s', (_, point, expected) => {
  expect(getDistanceToSegment(point, SQUARE[0], SQUARE[1])).toBe(expected);
});

test('measures the distance to a segment of no length', () => {
  expect(getDistanceToSegment({ x: 3, y: 4 }, SQUARE[0], SQUARE[0])).toBe(5);
});

test('counts a point that a ring winds around twice as inside', () => {
  expect(isPointInRing({ x: 5, y: 5 }, [...SQUARE, ...SQUARE])).toBe(true);
});

test('counts a point level with a vertex but beside the ring as outside', () => {
  expect(
    isPointInRing(
      { x: -5, y: 5 },
      toPoints([
        [5, 0],
        [10, 5],
        [5, 10],
        [0, 5],
      ]),
    ),
  ).toBe(false);
});
