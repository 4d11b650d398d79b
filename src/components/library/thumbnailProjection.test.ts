import { createThumbnailProjection } from './thumbnailProjection';

function projectAll(positions) {
  return positions
    .map(createThumbnailProjection(positions, 64, 10))
    .map(({ x, y }) => [Math.round(x), Math.round(y)]);
}

test('a single position is centred', () => {
  expect(projectAll([{ lat: 46, lng: 14 }])).toEqual([[32, 32]]);
});

test('the longer side fills the square and the shorter one keeps its proportion', () => {
  expect(
    projectAll([
      { lat: 0, lng: 0 },
      { lat: 0.001, lng: 0.002 },
    ]),
  ).toEqual([
    [10, 43],
    [54, 21],
  ]);
});

test('west stays on the left across the antimeridian', () => {
  expect(
    projectAll([
      { lat: 0, lng: 179.9 },
      { lat: 0, lng: -179.9 },
    ]),
  ).toEqual([
    [10, 32],
    [54, 32],
  ]);
});
