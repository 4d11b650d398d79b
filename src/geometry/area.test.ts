import fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';
import {
  createCircle,
  createPath,
  createRectangle,
  expectWithinRatio,
  measureWithGeographicLib,
  plotArbitrary,
  SEEDED,
} from '../../test/geometry';
import { PLOT_A } from '../../test/seed';
import { computeEllipsoidArea, computePolygonArea, computeSignedTriangleArea } from './area';

const SQUARE = createRectangle(0, 0, 100, 100);

describe('computePolygonArea', () => {
  test('is never negative when a hole covers the whole outline', () => {
    const coordinateArbitrary = fc.integer({ min: 0, max: 8 });
    const ringArbitrary = fc
      .array(fc.tuple(coordinateArbitrary, coordinateArbitrary), { minLength: 12, maxLength: 30 })
      .map((offsets) =>
        offsets.map(([column, row]) => ({ lat: 46 + row / 1e5, lng: 14 + column / 1e5 })),
      );
    fc.assert(
      fc.property(ringArbitrary, (ring) => computePolygonArea(ring, [[...ring].reverse()]) >= 0),
      SEEDED,
    );
  });

  test('measures Plot A', () => {
    expect(computePolygonArea(PLOT_A)).toBeCloseTo(8_588.92, 2);
  });

  test('adds both halves of a bow-tie', () => {
    const [a, b, c, d] = PLOT_A;
    expect(computePolygonArea([a, c, b, d])).toBeCloseTo(4_294.46, 2);
  });

  test('counts ground that is traced twice once', () => {
    expect(computePolygonArea([...SQUARE, ...SQUARE])).toBeCloseTo(10_000, 2);
  });

  test('counts the inside of an inner loop once', () => {
    const ring = createPath([
      [0, 0],
      [70, 0],
      [70, 60],
      [30, 60],
      [30, 0],
      [100, 0],
      [100, 100],
      [0, 100],
    ]);
    expect(computePolygonArea(ring)).toBeCloseTo(10_000, 2);
  });

  test.each([0, 1, 2])('is 0 for %i points', (pointCount) => {
    expect(computePolygonArea(SQUARE.slice(0, pointCount))).toBe(0);
  });

  test('is 0 for one repeated point', () => {
    expect(computePolygonArea(new Array(5).fill(SQUARE[0]))).toBe(0);
  });

  test.each([
    ['inside', [createRectangle(10, 10, 30, 30)], 9_600],
    ['wound the other way', [createRectangle(10, 10, 30, 30).reverse()], 9_600],
    ['across the outline', [createRectangle(90, 10, 110, 30)], 9_800],
    ['outside', [createRectangle(200, 10, 220, 30)], 10_000],
    ['around the outline', [createRectangle(-10, -10, 110, 110)], 0],
    ['inside another', [createRectangle(10, 10, 50, 50), createRectangle(20, 20, 30, 30)], 8_400],
    [
      'across another',
      [createRectangle(10, 10, 30, 30), createRectangle(20, 10, 40, 30).reverse()],
      9_400,
    ],
  ])('subtracts only the covered ground of a hole %s', (_, holes, expectedM2) => {
    expect(computePolygonArea(SQUARE, holes)).toBeCloseTo(expectedM2, 2);
  });

  test('measures a ring that is wider than a hemisphere', () => {
    const lngs = Array.from({ length: 51 }, (_, index) => 5 * index - 125);
    const band = [
      ...lngs.map((lng) => ({ lat: -10, lng })),
      ...lngs.map((lng) => ({ lat: 10, lng: -lng })),
    ];
    expectWithinRatio(computePolygonArea(band), measureWithGeographicLib(band).areaM2, 1e-9);
  });

  test('measures the smaller side of a ring', () => {
    const ring = createCircle(11_000_000, 100);
    expectWithinRatio(computePolygonArea(ring), measureWithGeographicLib(ring).areaM2, 1e-9);
  });

  test('follows a mutation of its input', () => {
    const points = PLOT_A.map((point) => ({ ...point }));
    computePolygonArea(points);
    [points[1].lat, points[2].lat] = [points[2].lat, points[1].lat];
    expect(computePolygonArea(points)).toBeCloseTo(4_294.46, 2);
  });

  test('agrees with GeographicLib anywhere on the sphere', () => {
    fc.assert(
      fc.property(plotArbitrary, ({ polygon: { points } }) => {
        const { areaM2 } = measureWithGeographicLib(points);
        // GeographicLib itself rounds to 1/32 m² around a pole.
        expect(Math.abs(computePolygonArea(points) - areaM2)).toBeLessThan(0.1 + 1e-9 * areaM2);
      }),
      SEEDED,
    );
  });
});

describe('computeEllipsoidArea', () => {
  test('measures Plot A', () => {
    expect(computeEllipsoidArea(PLOT_A)).toBeCloseTo(8_610.07, 2);
  });

  test('subtracts holes', () => {
    const hole = createRectangle(10, 10, 30, 30);
    const expectedM2 = computeEllipsoidArea(PLOT_A) - computeEllipsoidArea(hole);
    expect(computeEllipsoidArea(PLOT_A, [hole])).toBeCloseTo(expectedM2, 6);
  });

  test('agrees with GeographicLib on WGS84', () => {
    fc.assert(
      fc.property(plotArbitrary, ({ polygon: { points } }) => {
        const { areaM2 } = measureWithGeographicLib(points, Geodesic.WGS84);
        expect(Math.abs(computeEllipsoidArea(points) - areaM2)).toBeLessThan(0.1 + 1e-4 * areaM2);
      }),
      SEEDED,
    );
  });
});

describe('computeSignedTriangleArea', () => {
  test('is negative for a clockwise triangle', () => {
    expect(computeSignedTriangleArea(SQUARE[0], SQUARE[2], SQUARE[1])).toBeCloseTo(-5_000, 2);
  });

  test('sums over a fan to the area of the ring', () => {
    fc.assert(
      fc.property(plotArbitrary, ({ polygon: { points } }) => {
        const sumM2 = points
          .slice(1)
          .reduce(
            (sum, point, index) => sum + computeSignedTriangleArea(points[0], points[index], point),
            0,
          );
        expectWithinRatio(Math.abs(sumM2), computePolygonArea(points), 1e-9);
      }),
      SEEDED,
    );
  });
});
