import fc from 'fast-check';
import { SEEDED } from '../../test/geometry';
import { findSegmentIntersection, getOrientation } from './planar';
import { findRingIntersection } from './sweep';

function listEdges(ring) {
  const getNext = (points, index) => points[(index + 1) % points.length];
  const points = ring.filter(
    ({ x, y }, index) => x !== getNext(ring, index).x || y !== getNext(ring, index).y,
  );
  return points.map((point, index) => [point, getNext(points, index)]);
}

function doEdgesIntersect([a, b], [c, d]) {
  if (b === c) {
    const dotProduct = (a.x - b.x) * (d.x - b.x) + (a.y - b.y) * (d.y - b.y);
    return getOrientation(a, b, d) === 0 && dotProduct > 0;
  }
  return d !== a && findSegmentIntersection(a, b, c, d) !== null;
}

function hasIntersectingPair(rings) {
  const edges = rings.flatMap(listEdges);
  return edges.some((edge) =>
    edges.some((other) => other !== edge && doEdgesIntersect(edge, other)),
  );
}

function createRingArbitrary(gridSize, maxLength) {
  const coordinate = fc.noBias(fc.nat(gridSize)).map((value) => value - gridSize / 2);
  const point = fc.record({ x: coordinate, y: coordinate });
  return fc.array(point, { minLength: 3, maxLength, size: 'max' });
}

function expectSameAsAllPairs(ringsArbitrary) {
  fc.assert(
    fc.property(ringsArbitrary, (rings) => {
      expect(findRingIntersection(rings) !== null).toBe(hasIntersectingPair(rings));
    }),
    { ...SEEDED, numRuns: 3_000 },
  );
}

describe('agrees with a test of all edge pairs', () => {
  test('on a coarse grid, where edges are often vertical, collinear or touching', () => {
    expectSameAsAllPairs(fc.tuple(createRingArbitrary(4, 7)));
  });

  test('for two rings', () => {
    expectSameAsAllPairs(fc.tuple(createRingArbitrary(12, 4), createRingArbitrary(12, 4)));
  });

  test('for a star with one displaced point', () => {
    const stars = createRingArbitrary(1_000, 40).map(([displacedPoint, ...points]) => [
      displacedPoint,
      ...points.sort((a, b) => Math.atan2(a.y, a.x) - Math.atan2(b.y, b.x)),
    ]);
    expectSameAsAllPairs(fc.tuple(stars));
  });
});
