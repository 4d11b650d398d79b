import { createPath, createRectangle } from '../../test/geometry';
import { findLabelAnchor, findPathMidpoint } from './labelAnchor';
import { computeDistance } from './length';

function expectNearOffset(position, offset, toleranceM, origin) {
  expect(computeDistance(position, createPath([offset], origin)[0])).toBeLessThan(toleranceM);
}

describe('findLabelAnchor', () => {
  test('finds the centre of a square across the antimeridian', () => {
    const origin = { lat: -17, lng: 180 };
    const anchor = findLabelAnchor({
      points: createRectangle(-50, -50, 50, 50, origin),
      holes: [],
    });
    expectNearOffset(anchor.position, [0, 0], 2, origin);
    expect(anchor.clearanceM).toBeCloseTo(50, 0);
  });

  test('picks the wide end of a concave plot', () => {
    const points = createPath([
      [0, 0],
      [300, 0],
      [300, 10],
      [60, 10],
      [60, 60],
      [0, 60],
    ]);
    expectNearOffset(findLabelAnchor({ points, holes: [] }).position, [30, 30], 3);
  });

  test('moves out of a hole that is added to the same outline', () => {
    const points = createRectangle(0, 0, 100, 100);
    findLabelAnchor({ points, holes: [] });
    const anchor = findLabelAnchor({ points, holes: [createRectangle(20, 20, 80, 80)] });
    expect(anchor.clearanceM).toBeLessThan(13);
  });

  test('gives no clearance to collinear points', () => {
    const points = createPath([
      [0, 0],
      [0, 10],
      [0, 20],
    ]);
    expect(findLabelAnchor({ points, holes: [] }).clearanceM).toBe(0);
  });
});

describe('findPathMidpoint', () => {
  test('goes by length, not by point count', () => {
    expectNearOffset(
      findPathMidpoint(
        createPath([
          [0, 0],
          [5, 0],
          [10, 0],
          [10, 90],
        ]),
      ),
      [10, 40],
      0.01,
    );
  });

  test('returns the position of a path of no length', () => {
    const point = { lat: 46, lng: 14 };
    expect(findPathMidpoint([point, point])).toBe(point);
  });
});
