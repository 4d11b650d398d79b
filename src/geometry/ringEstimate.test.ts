import { createRectangle } from '../../test/geometry';
import { estimateRing } from './ringEstimate';

test.each([14, 180])('estimates a rectangle that spans longitude %d', (lng) => {
  expect(estimateRing(createRectangle(-20, 0, 20, 10, { lat: 46, lng }))).toEqual({
    signedAreaM2: expect.closeTo(400, 1),
    perimeterM: expect.closeTo(100, 1),
  });
});

test('gives a clockwise ring a negative area', () => {
  expect(estimateRing(createRectangle(0, 0, 40, 10).reverse()).signedAreaM2).toBeCloseTo(-400, 1);
});
