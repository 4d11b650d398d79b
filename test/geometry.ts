import fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';
import { computePolygonArea } from '../src/geometry/area';

export const SEEDED = { seed: 20_240_601, numRuns: 200 };

/** GeographicLib on the app's sphere. */
const SPHERE = new Geodesic.Geodesic(6_371_008.8, 0);

const ORIGIN = { lat: 46, lng: 14 };

export function measureWithGeographicLib(points, geodesic = SPHERE) {
  const polygon = geodesic.Polygon(false);
  points.forEach(({ lat, lng }) => polygon.AddPoint(lat, lng));
  const { area, perimeter } = polygon.Compute(false, true);
  return { areaM2: Math.abs(area), perimeterM: perimeter };
}

/** Converts `[east, north]` offsets in metres from `origin` to positions. Valid at the poles too. */
export function createPath(offsets, origin = ORIGIN) {
  return offsets.map(([eastM, northM]) => {
    const azimuth = (Math.atan2(eastM, northM) * 180) / Math.PI;
    const { lat2, lon2 } = SPHERE.Direct(
      origin.lat,
      origin.lng,
      azimuth,
      Math.hypot(eastM, northM),
    );
    return { lat: lat2, lng: lon2 };
  });
}

export function createRectangle(westM, southM, eastM, northM, origin = ORIGIN) {
  const corners = [
    [westM, southM],
    [eastM, southM],
    [eastM, northM],
    [westM, northM],
  ];
  return createPath(corners, origin);
}

/** A ring with one point at each of `radiiM`, at equal angles. It never crosses itself. */
function createStar(radiiM, origin = ORIGIN) {
  const offsets = radiiM.map((radiusM, index) => {
    const angle = (2 * Math.PI * index) / radiiM.length;
    return [radiusM * Math.cos(angle), radiusM * Math.sin(angle)];
  });
  return createPath(offsets, origin);
}

export function createCircle(radiusM, pointCount, origin = ORIGIN) {
  return createStar(new Array(pointCount).fill(radiusM), origin);
}

export const getArea = ({ points, holes }) => computePolygonArea(points, holes);

export const sumAreas = (polygons) => polygons.reduce((sum, polygon) => sum + getArea(polygon), 0);

export function expectWithinRatio(actual, expected, ratio) {
  expect(Math.abs(actual / expected - 1)).toBeLessThan(ratio);
}

/** Evenly distributed, unlike `fc.double`, most of whose values are close to 0. */
export function createNumberArbitrary(min, max) {
  return fc.noBias(fc.nat(1e6)).map((step) => min + ((max - min) * step) / 1e6);
}

/** Anywhere on Earth, and often on the antimeridian or a pole. */
export const originArbitrary = fc.oneof(
  fc.record({ lat: createNumberArbitrary(-89, 89), lng: createNumberArbitrary(-180, 180) }),
  fc.record({ lat: createNumberArbitrary(-80, 80), lng: fc.constant(180) }),
  fc.record({ lat: fc.constantFrom(90, -90), lng: fc.constant(0) }),
);

/** A concave ring of 10 m to 100 km, in either direction, and a hole that fits inside it. */
export const plotArbitrary = fc
  .record({
    origin: originArbitrary,
    sizeM: fc.constantFrom(10, 300, 100_000),
    radii: fc.array(createNumberArbitrary(0.3, 1), { minLength: 5, maxLength: 40, size: 'max' }),
    isClockwise: fc.boolean(),
    hasHole: fc.boolean(),
  })
  .map(({ origin, sizeM, radii, isClockwise, hasHole }) => {
    const ring = createStar(
      radii.map((radius) => radius * sizeM),
      origin,
    );
    const holes = hasHole ? [createCircle(0.2 * sizeM, 7, origin)] : [];
    return { origin, sizeM, polygon: { points: isClockwise ? ring.reverse() : ring, holes } };
  });
