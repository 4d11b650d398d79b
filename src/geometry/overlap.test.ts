import { createCircle, createPath, createRectangle } from '../../test/geometry';
import * as clipping from './clipping';
import { hasOverlappingPolygons } from './overlap';
import { splitPolygon } from './splitPolygon';

const toPolygon = (points, holes = []) => ({ points, holes });
const SQUARE = createRectangle(0, 0, 100, 100);

test.each([
  ['apart', createRectangle(200, 0, 300, 100), false],
  ['sharing a side', createRectangle(100, 0, 200, 100), false],
  ['sharing part of a side', createRectangle(100, 30, 200, 60), false],
  ['overlapping by a rounding error of 1 cm', createRectangle(99.99, 0, 200, 100), false],
  ['overlapping by 20 cm', createRectangle(99.8, 0, 200, 100), true],
  ['nested', createRectangle(40, 40, 60, 60), true],
  ['identical', SQUARE, true],
])('two plots %s', (_, points, expected) => {
  expect(hasOverlappingPolygons([toPolygon(SQUARE), toPolygon(points)])).toBe(expected);
});

test.each([
  ['clear of its sides', createRectangle(40, 40, 90, 90), false],
  ['against its sides', createRectangle(30, 30, 90, 90), false],
  ['across a side', createRectangle(29, 40, 90, 90), true],
])('a plot in the corner of an L, %s', (_, points, expected) => {
  const lShape = createPath([
    [0, 0],
    [100, 0],
    [100, 30],
    [30, 30],
    [30, 100],
    [0, 100],
  ]);
  expect(hasOverlappingPolygons([toPolygon(lShape), toPolygon(points)])).toBe(expected);
});

test('a plot that fills a hole does not overlap', () => {
  const pond = createRectangle(40, 40, 60, 60);
  expect(hasOverlappingPolygons([toPolygon(pond), toPolygon(SQUARE, [pond])])).toBe(false);
});

test('the shares of a split do not overlap', () => {
  const request = {
    method: 'equalShares',
    direction: createPath([
      [0, 0],
      [3, 1],
    ]),
    shareCount: 5,
  };
  expect(hasOverlappingPolygons(splitPolygon(toPolygon(createCircle(50, 40)), request))).toBe(
    false,
  );
});

test('finds an overlap across the antimeridian', () => {
  const origin = { lat: -17, lng: 180 };
  const rings = [createRectangle(-50, 0, 50, 50, origin), createRectangle(10, 10, 90, 90, origin)];
  expect(hasOverlappingPolygons(rings.map((ring) => toPolygon(ring)))).toBe(true);
});

test('finds a plot that reaches beyond the hole around it', () => {
  const polygons = [
    toPolygon(createRectangle(45, 45, 61, 55)),
    toPolygon(SQUARE, [createRectangle(40, 40, 60, 60)]),
  ];
  expect(hasOverlappingPolygons(polygons)).toBe(true);
});

test('needs no clipping for neighbours that share a curved boundary', () => {
  const createGrid = jest.spyOn(clipping, 'createClippingGrid');
  const circle = createCircle(50, 200);
  const rim = createCircle(80, 200);
  const neighbor = [...circle.slice(0, 100), ...rim.slice(0, 100).reverse()];
  hasOverlappingPolygons([toPolygon(circle), toPolygon(neighbor)]);
  expect(createGrid).not.toHaveBeenCalled();
});

test('finds a plot inside one whose western side is given as 180°', () => {
  const createBox = (south, west, north, east) => [
    { lat: south, lng: west },
    { lat: south, lng: east },
    { lat: north, lng: east },
    { lat: north, lng: west },
  ];
  const rings = [createBox(0, 180, 0.01, -179.99), createBox(0.004, -179.996, 0.006, -179.994)];
  expect(hasOverlappingPolygons(rings.map((ring) => toPolygon(ring)))).toBe(true);
});
