import { expectWithinRatio } from '../../test/geometry';
import { PLOT_A } from '../../test/seed';
import { densifyPath } from './densify';
import { computePathLength } from './length';

const PACIFIC_ROUTE = [
  { lat: 35.7, lng: 139.7 },
  { lat: 37.8, lng: -122.4 },
];

test('returns the same array when no edge is long', () => {
  expect(densifyPath(PLOT_A, true)).toBe(PLOT_A);
});

test('does not take a short edge across the antimeridian for a long one', () => {
  const points = [
    { lat: 10, lng: 179.999 },
    { lat: 10, lng: -179.999 },
  ];
  expect(densifyPath(points, false)).toBe(points);
});

test('adds points on the great circle', () => {
  const points = densifyPath(PACIFIC_ROUTE, false);
  expect(points.length).toBeGreaterThan(30);
  expectWithinRatio(computePathLength(points), computePathLength(PACIFIC_ROUTE), 1e-9);
});

test('adds points to the closing edge of a ring', () => {
  const ring = [
    { lat: 50, lng: 0 },
    { lat: 40, lng: 0 },
    { lat: 50, lng: 20 },
  ];
  expect(densifyPath(ring, true).at(-1).lng).toBeLessThan(1);
});

test('bounds the number of points that it adds', () => {
  const points = Array.from({ length: 2_000 }, (_, index) => ({ lat: 50, lng: (index % 2) * 90 }));
  expect(densifyPath(points, false).length).toBeLessThanOrEqual(4_000);
});
