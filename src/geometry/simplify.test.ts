import fc from 'fast-check';
import {
  createCircle,
  createNumberArbitrary,
  createPath,
  originArbitrary,
  SEEDED,
} from '../../test/geometry';
import { computePolygonArea } from './area';
import { computePerimeter } from './length';
import { projectToLocalPlane } from './localPlane';
import { getDistanceToSegment } from './planar';
import { simplifyPath, simplifyToPointCount } from './simplify';

const createIndices = (count) => Array.from({ length: count }, (_, index) => index);

/** Returns how far the dropped points are from the edges that replace them. */
function getMaxDeviation(points, simplified) {
  const indices = simplified.map((point) => points.indexOf(point));
  const deviations = indices.slice(1).flatMap((last, edgeIndex) => {
    const [range] = projectToLocalPlane([points.slice(indices[edgeIndex], last + 1)]).paths;
    return range.map((point) => getDistanceToSegment(point, range[0], range[range.length - 1]));
  });
  return Math.max(...deviations);
}

describe('simplifyPath', () => {
  test('reduces two straight sides to their ends and the corner', () => {
    const points = createPath(
      createIndices(301).map((m) => [Math.min(m, 137), Math.max(0, m - 137)]),
    );
    expect(simplifyPath(points, 0.5)).toEqual([points[0], points[137], points[300]]);
  });

  test('keeps a spike of one point in a long straight line', () => {
    const points = createPath(createIndices(1_000).map((m) => [m / 10, m === 401 ? 5 : 0]));
    expect(simplifyPath(points, 1)).toContain(points[401]);
  });

  test('keeps the turning point of a path that doubles back', () => {
    const points = createPath([
      [0, 0],
      [100, 0],
      [50, 0],
    ]);
    expect(simplifyPath(points, 1)).toEqual(points);
  });

  test('keeps a parallel from being replaced by a great circle', () => {
    const points = createIndices(1_000).map((index) => ({ lat: 60, lng: index / 1_000 }));
    expect(getMaxDeviation(points, simplifyPath(points, 1))).toBeLessThan(1);
  });

  test('drops points along a straight line across the antimeridian', () => {
    const points = createPath(
      createIndices(100).map((m) => [m - 50.5, 0]),
      { lat: 10, lng: 180 },
    );
    expect(simplifyPath(points, 1)).toHaveLength(2);
  });

  test('loses under 0.5 % of a 5 m circle at a tolerance of 0.005 × area ÷ perimeter', () => {
    const circle = createCircle(5, 300);
    const areaM2 = computePolygonArea(circle);
    const simplified = simplifyPath(circle, (0.005 * areaM2) / computePerimeter(circle));
    expect(computePolygonArea(simplified) / areaM2).toBeGreaterThan(0.995);
  });

  test('handles a zig-zag of 50,000 points without exhausting the stack', () => {
    const points = createIndices(50_000).map((index) => ({
      lat: (index % 2) / 1e3,
      lng: index / 1e4,
    }));
    expect(simplifyPath(points, 1)).toHaveLength(50_000);
  });

  test('keeps every dropped point within the tolerance anywhere on the sphere', () => {
    const turns = fc.array(createNumberArbitrary(-0.4, 0.4), {
      minLength: 2,
      maxLength: 300,
      size: 'max',
    });
    fc.assert(
      fc.property(
        originArbitrary,
        turns,
        createNumberArbitrary(0.1, 10),
        (origin, angles, toleranceM) => {
          let [east, north, heading] = [0, 0, 0];
          const offsets = angles.map((angle) => {
            heading += angle;
            return [(east += 2 * Math.cos(heading)), (north += 2 * Math.sin(heading))];
          });
          const points = createPath(offsets, origin);
          expect(getMaxDeviation(points, simplifyPath(points, toleranceM))).toBeLessThan(
            toleranceM * 1.01,
          );
        },
      ),
      SEEDED,
    );
  });
});

describe('simplifyToPointCount', () => {
  test('returns paths that fit unchanged', () => {
    const paths = [createCircle(100, 60), createCircle(10, 40)];
    expect(simplifyToPointCount(paths, 100)).toBe(paths);
  });

  test('counts the points of all paths', () => {
    const paths = simplifyToPointCount([createCircle(1_000, 900), createCircle(900, 900)], 1_000);
    expect(paths.flat().length).toBeLessThanOrEqual(1_000);
  });

  test('covers the whole path instead of truncating it', () => {
    const circle = createCircle(1_000, 5_000);
    expect(getMaxDeviation(circle, simplifyToPointCount([circle], 200)[0])).toBeLessThan(1);
  });

  test('stops at the ends of the paths when even those do not fit', () => {
    const paths = simplifyToPointCount([createCircle(10, 9), createCircle(20, 9)], 3);
    expect(paths.map((path) => path.length)).toEqual([2, 2]);
  });

  test('keeps three points of the first ring and empties other rings that collapse', () => {
    const rings = simplifyToPointCount([createCircle(10, 9), createCircle(1, 9)], 3, {
      minPointCount: 3,
    });
    expect(rings.map((ring) => ring.length)).toEqual([3, 0]);
  });
});
