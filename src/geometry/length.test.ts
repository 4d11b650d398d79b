import fc from 'fast-check';
import {
  expectWithinRatio,
  measureWithGeographicLib,
  plotArbitrary,
  SEEDED,
} from '../../test/geometry';
import { PLOT_A } from '../../test/seed';
import { computeDistance, computePathLength, computePerimeter } from './length';

test('measures the perimeter of Plot A', () => {
  expect(computePerimeter(PLOT_A)).toBeCloseTo(376.87, 2);
});

test('leaves the closing edge out of a path', () => {
  expect(computePathLength(PLOT_A)).toBeCloseTo(376.87 - 111.2, 1);
});

test.each([0, 1])('is 0 for %i points', (pointCount) => {
  expect(computePerimeter(PLOT_A.slice(0, pointCount))).toBe(0);
});

test('gives half the circumference for antipodal points', () => {
  const distanceM = computeDistance({ lat: 8, lng: 0 }, { lat: -8, lng: 180 });
  expect(distanceM).toBeCloseTo(Math.PI * 6_371_008.8, 0);
});

test('agrees with GeographicLib anywhere on the sphere', () => {
  fc.assert(
    fc.property(plotArbitrary, ({ polygon: { points } }) => {
      expectWithinRatio(
        computePerimeter(points),
        measureWithGeographicLib(points).perimeterM,
        1e-8,
      );
    }),
    SEEDED,
  );
});
