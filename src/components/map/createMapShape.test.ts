import { buildShape } from '../../../test/seed';
import { createMapShape } from './createMapShape';

const STYLE = { fillColor: '#E5484D', strokeColor: '#3E63DD', opacity: 0.2 };

it('returns the same object for an unchanged shape', () => {
  const shape = buildShape();

  expect(createMapShape(shape)).toBe(createMapShape(shape));
});

it('gives an edited shape a new key', () => {
  const shape = buildShape();

  expect(createMapShape({ ...shape, strokeWidth: 8 }).key).not.toBe(createMapShape(shape).key);
});

it('applies the opacity to the fill of a polygon', () => {
  expect(createMapShape(buildShape(STYLE))).toMatchObject({
    fillColor: '#E5484D33',
    strokeColor: '#3E63DDFF',
  });
});

it('applies the opacity to the stroke of a polyline', () => {
  expect(createMapShape(buildShape({ ...STYLE, kind: 'polyline' })).strokeColor).toBe('#3E63DD33');
});

it('bends a long edge along the great circle', () => {
  const points = [
    { lat: 50, lng: -60 },
    { lat: 50, lng: 0 },
  ];

  const latitudes = createMapShape(buildShape({ kind: 'polyline', points })).points.map(
    ({ lat }) => lat,
  );

  expect(Math.max(...latitudes)).toBeCloseTo(54, 0);
});
