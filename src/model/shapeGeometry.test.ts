import {
  createCircle,
  createPath,
  createRectangle,
  expectWithinRatio,
  getArea,
} from '../../test/geometry';
import { PLOT_A } from '../../test/seed';
import { hasSelfIntersection } from '../geometry/selfIntersection';
import { convertPolylineToPolygon, measureShape, normalizeGeometry } from './shapeGeometry';

const [A, B, C] = PLOT_A;
const createPolygon = (points, holes = []) => ({ kind: 'polygon', points, holes });
const createPolyline = (points) => ({ kind: 'polyline', points, holes: [] });
const countPoints = ({ points, holes }) => [points, ...holes].flat().length;

describe('measureShape', () => {
  test('subtracts a hole from the area and leaves it out of the perimeter', () => {
    expect(measureShape(createPolygon(PLOT_A, [createRectangle(10, 10, 20, 20)]))).toEqual({
      areaM2: expect.closeTo(8_488.92, 2),
      lengthM: expect.closeTo(376.87, 2),
    });
  });

  test('gives a polyline no area', () => {
    expect(measureShape(createPolyline([B, C]))).toEqual({
      areaM2: null,
      lengthM: expect.closeTo(111.2, 1),
    });
  });
});

describe('normalizeGeometry', () => {
  test('drops repeated points and the closing point of a ring', () => {
    expect(normalizeGeometry(createPolygon([A, { ...A }, B, C, C, A])).points).toEqual([A, B, C]);
  });

  test('keeps the last point of a line that returns to its start', () => {
    expect(normalizeGeometry(createPolyline([A, B, A])).points).toEqual([A, B, A]);
  });

  test('drops a degenerate hole', () => {
    expect(normalizeGeometry(createPolygon(PLOT_A, [[A, B, A], []])).holes).toEqual([]);
  });

  test.each([
    ['an empty polygon', createPolygon([])],
    ['a polygon of two distinct points', createPolygon([A, B, A, B])],
    ['a line of one distinct point', createPolyline([A, A])],
  ])('rejects %s', (_, geometry) => {
    expect(normalizeGeometry(geometry)).toBeNull();
  });

  test('caps all rings together at 2,000 points and keeps the area', () => {
    const polygon = createPolygon(createCircle(20_000, 1_900), [createCircle(9_000, 1_900)]);
    const normalized = normalizeGeometry(polygon);
    expect(countPoints(normalized)).toBeLessThanOrEqual(2_000);
    expectWithinRatio(getArea(normalized), getArea(polygon), 1e-4);
  });

  test('drops the smallest holes when there are too many to fit', () => {
    const pond = createRectangle(100, 100, 500, 500);
    const puddles = Array.from({ length: 700 }, (_, index) =>
      createRectangle(index, 1, index + 0.5, 1.5),
    );
    const polygon = createPolygon(createRectangle(-1, 0, 1_000, 1_000), [...puddles, pond]);
    expect(normalizeGeometry(polygon).holes).toEqual([pond]);
  });
});

describe('convertPolylineToPolygon', () => {
  test('closes a line around Plot A', () => {
    expect(convertPolylineToPolygon(createPolyline([...PLOT_A, A]))).toEqual(createPolygon(PLOT_A));
  });

  test('trims a track that runs past its start', () => {
    const track = createPath([
      [-3, 0],
      [80, 0],
      [80, 80],
      [0, 80],
      [0, -4],
    ]);
    expect(hasSelfIntersection(convertPolylineToPolygon(createPolyline(track)).points)).toBe(false);
  });

  test('keeps the last corner of a narrow strip', () => {
    const corners = createPath([
      [0, 0],
      [100, 0],
      [100, 10],
      [-3, 10],
    ]);
    expect(convertPolylineToPolygon(createPolyline(corners)).points).toEqual(corners);
  });

  test('rejects a line of two points', () => {
    expect(convertPolylineToPolygon(createPolyline([A, B]))).toBeNull();
  });
});
