import { computeEllipsoidArea, computePolygonArea } from './area';
import cases from './fixtures/measurement-cases.json';
import { computePathLength, computePerimeter } from './length';
import { hasSelfIntersection } from './selfIntersection';

const polygonCases = cases.filter(({ kind }) => kind === 'polygon');
const areaCases = polygonCases.filter(({ selfIntersects }) => !selfIntersects);

function expectNear(actual, expected, absoluteTolerance, relativeTolerance) {
  const tolerance = absoluteTolerance + relativeTolerance * expected;
  expect(Math.abs(actual - expected)).toBeLessThan(tolerance);
}

describe('reference values from GeographicLib', () => {
  test.each(cases)('length of $name', ({ kind, points, sphereLengthM }) => {
    const lengthM = kind === 'polygon' ? computePerimeter(points) : computePathLength(points);
    expectNear(lengthM, sphereLengthM, 1e-6, 1e-9);
  });

  test.each(areaCases)('area of $name', ({ points, sphereAreaM2 }) => {
    expectNear(computePolygonArea(points), sphereAreaM2, 0.05, 1e-9);
  });

  test.each(areaCases)('ellipsoid area of $name', ({ points, ellipsoidAreaM2 }) => {
    expectNear(computeEllipsoidArea(points), ellipsoidAreaM2, 0, 1e-4);
  });

  test.each(polygonCases)('crossing in $name', ({ points, selfIntersects }) => {
    expect(hasSelfIntersection(points)).toBe(selfIntersects);
  });
});
