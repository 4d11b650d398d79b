import fc from 'fast-check';
import {
  createCircle,
  createNumberArbitrary,
  createPath,
  expectWithinRatio,
  SEEDED,
} from '../../test/geometry';
import { computePolygonArea } from './area';
import { computePerimeter } from './length';
import { trimClosingOvershoot } from './overshoot';
import { hasSelfIntersection } from './selfIntersection';
import { simplifyPath } from './simplify';

/** 22 dp at zoom 18. */
const MAX_DISTANCE_M = 9;

/** Plot A's corners in metres, anticlockwise from the south-east one. */
const CORNERS = [
  [77.24, 0],
  [77.24, 111.2],
  [0, 111.2],
];

/** Samples `waypoints` every 0.9 m, which is 2 dp, and displaces each sample by `jitter`. */
function tracePath(waypoints, jitter) {
  const samples = waypoints.slice(1).flatMap(([endX, endY], index) => {
    const [startX, startY] = waypoints[index];
    const count = Math.ceil(Math.hypot(endX - startX, endY - startY) / 0.9);
    return Array.from({ length: count }, (_, step) => [
      startX + ((endX - startX) * (step + 1)) / count,
      startY + ((endY - startY) * (step + 1)) / count,
    ]);
  });
  const getJitter = (index) => jitter[index % jitter.length];
  return createPath(
    [waypoints[0], ...samples].map(([x, y], index) => [
      x + getJitter(2 * index),
      y + getJitter(2 * index + 1),
    ]),
  );
}

const jitterArbitrary = fc.array(createNumberArbitrary(-0.2, 0.2), {
  minLength: 61,
  maxLength: 61,
});

describe.each([
  ['turns the corner and retraces the first side', [[0, 0], ...CORNERS, [0, 0], [3, 0]]],
  ['runs straight past the corner', [[0, 0], ...CORNERS, [0, -3]]],
  ['crosses the first side', [[-2, 0], ...CORNERS, [0, -3]]],
  [
    'runs along the inside of the first side',
    [[30, 0], ...CORNERS, [0, 0], [27, 0], [29, 0.7], [33, 0.7]],
  ],
  [
    'runs along the outside of the first side',
    [[30, 0], ...CORNERS, [0, 0], [27, 0], [29, -0.7], [33, -0.7]],
  ],
  ['retraces the middle of a side', [[30, 0], ...CORNERS, [0, 0], [33, 0]]],
  ['meets a start that hooks backwards', [[31, 1], [30, 0], ...CORNERS, [0, 0], [34, 0]]],
])('a trace of Plot A that %s', (_, waypoints) => {
  test.each([
    ['as traced', (points) => points],
    ['after simplification', (points) => simplifyPath(points, 0.2)],
  ])('closes without a crossing and within 1 %% %s', (_, preparePath) => {
    fc.assert(
      fc.property(jitterArbitrary, (jitter) => {
        const ring = trimClosingOvershoot(
          preparePath(tracePath(waypoints, jitter)),
          MAX_DISTANCE_M,
        );
        expect(hasSelfIntersection(ring)).toBe(false);
        expectWithinRatio(computePolygonArea(ring), 8_588.92, 0.01);
      }),
      { ...SEEDED, numRuns: 50 },
    );
  });
});

test('leaves a stretch that runs alongside the start out of the perimeter', () => {
  const points = createPath([[30, 0], ...CORNERS, [0, -0.2], [35, -0.2]]);
  expect(computePerimeter(trimClosingOvershoot(points, MAX_DISTANCE_M))).toBeCloseTo(377.3, 0);
});

test('keeps the direction of a long last side that passes the start at a distance', () => {
  const points = createPath([[8, 0], ...CORNERS, [0, -3]]);
  expectWithinRatio(computePolygonArea(trimClosingOvershoot(points, MAX_DISTANCE_M)), 8_589, 0.001);
});

test('trims a loop that is smaller than the maximum distance', () => {
  const circle = createCircle(3, 60);
  const ring = trimClosingOvershoot(
    [...circle, ...createCircle(2.9, 60).slice(0, 5)],
    MAX_DISTANCE_M,
  );
  expectWithinRatio(computePerimeter(ring), computePerimeter(circle), 0.02);
});

test('keeps every point of a loop that stops short of its start', () => {
  const points = createCircle(50, 200).slice(0, -3);
  expect(trimClosingOvershoot(points, MAX_DISTANCE_M)).toEqual(points);
});

test('keeps the exact start of a loop that returns to it', () => {
  const points = createPath([[0, 0], ...CORNERS, [0, 0]]);
  expect(trimClosingOvershoot(points, MAX_DISTANCE_M)).toEqual(points.slice(0, -1));
});

test('keeps an overshoot that ends far from the start', () => {
  const points = createPath([[-2, 0], ...CORNERS, [0, -30]]);
  expect(trimClosingOvershoot(points, MAX_DISTANCE_M)).toBe(points);
});

test('keeps the crossing of a traced bow-tie', () => {
  const points = createPath([
    [0, 0],
    [77, 111],
    [77, 0],
    [0, 111],
    [0, -3],
  ]);
  expect(hasSelfIntersection(trimClosingOvershoot(points, MAX_DISTANCE_M))).toBe(true);
});

test('accepts a path whose points all coincide', () => {
  const points = new Array(5).fill({ lat: 46, lng: 14 });
  expect(trimClosingOvershoot(points, MAX_DISTANCE_M)).toBe(points);
});
