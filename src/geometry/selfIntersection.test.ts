import fc from 'fast-check';
import { createPath, plotArbitrary, SEEDED } from '../../test/geometry';
import { PLOT_A } from '../../test/seed';
import { findSelfIntersection, hasSelfIntersection } from './selfIntersection';

const [A, B, C, D] = PLOT_A;

test('locates the crossing of a bow-tie', () => {
  expect(findSelfIntersection([A, C, B, D])).toEqual({
    lat: expect.closeTo(46.0005, 6),
    lng: expect.closeTo(14.0005, 6),
  });
});

test('ignores repeated points and a closing point', () => {
  expect(hasSelfIntersection([A, { ...A }, B, C, C, D, { ...A }])).toBe(false);
});

test('accepts many points along a meridian', () => {
  const side = Array.from({ length: 200 }, (_, index) => ({ lat: 46 + index / 2e5, lng: 14.001 }));
  expect(hasSelfIntersection([A, ...side, C, D])).toBe(false);
});

test('reports a ring that touches itself at a vertex', () => {
  const ring = createPath([
    [0, 0],
    [50, 50],
    [100, 0],
    [100, 100],
    [50, 50],
    [0, 100],
  ]);
  expect(hasSelfIntersection(ring)).toBe(true);
});

test('follows a mutation of its input', () => {
  const points = [A, B, C, D];
  expect(hasSelfIntersection(points)).toBe(false);
  points.splice(1, 2, C, B);
  expect(hasSelfIntersection(points)).toBe(true);
});

test('is unaffected by a mutation of its result', () => {
  findSelfIntersection([A, C, B, D]).lat = 0;
  expect(findSelfIntersection([A, C, B, D]).lat).toBeCloseTo(46.0005, 6);
});

test('finds no crossing in a star anywhere on the sphere', () => {
  fc.assert(
    fc.property(plotArbitrary, ({ polygon }) => !hasSelfIntersection(polygon.points)),
    SEEDED,
  );
});
