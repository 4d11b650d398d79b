import { computeBounds, doBoundsIntersect, getPathBounds, isInBounds, mergeBounds } from './bounds';

const createBounds = (west, east) => ({ south: 0, west, north: 0, east });
const createPoints = (...lngs) => lngs.map((lng) => ({ lat: 0, lng }));

describe('computeBounds', () => {
  test('is null without points', () => {
    expect(computeBounds([])).toBeNull();
  });

  test('spans the prime meridian', () => {
    expect(computeBounds(createPoints(5, -3, 1))).toEqual(createBounds(-3, 5));
  });

  test('spans the antimeridian when that is narrower', () => {
    expect(computeBounds(createPoints(-178, 177, 179))).toEqual(createBounds(177, 182));
  });
});

describe('getPathBounds', () => {
  test('follows a path across the antimeridian', () => {
    expect(getPathBounds(createPoints(-179, 179))).toMatchObject({ west: 179, east: 181 });
  });

  test('follows a path the long way round', () => {
    expect(getPathBounds(createPoints(-120, 0, 120))).toMatchObject({ west: -120, east: 120 });
  });

  test('includes the great circle of a closing edge', () => {
    const ring = [
      { lat: 60, lng: 0 },
      { lat: 0, lng: 45 },
      { lat: 60, lng: 90 },
    ];
    expect(getPathBounds(ring, true).north).toBeCloseTo(67.79, 2);
  });
});

test('mergeBounds joins bounds on both sides of the antimeridian', () => {
  expect(mergeBounds(createBounds(-179, -170), createBounds(170, 175))).toEqual(
    createBounds(170, 190),
  );
});

test.each([
  [createBounds(-179, -178), true],
  [createBounds(-174, -170), false],
  [createBounds(-180, 180), true],
  [{ south: 1, west: 176, north: 2, east: 177 }, false],
])('doBoundsIntersect of 175° to 185° and %j is %s', (bounds, expected) => {
  expect(doBoundsIntersect(createBounds(175, 185), bounds)).toBe(expected);
});

test.each([
  [175, true],
  [-176, true],
  [-174, false],
  [174, false],
])('isInBounds of 175° to 185° and longitude %i is %s', (lng, expected) => {
  expect(isInBounds(createBounds(175, 185), { lat: 0, lng })).toBe(expected);
});
