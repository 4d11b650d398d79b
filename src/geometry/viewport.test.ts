import { computeDistance } from './length';
import {
  createViewport,
  getMetersPerDp,
  getVisibleBounds,
  projectPathToScreen,
  projectToScreen,
  unprojectFromScreen,
} from './viewport';

const FRAME = { width: 400, height: 800, padding: { top: 100, bottom: 300 } };

test('the camera’s coordinates appear at the centre of the padded frame', () => {
  const camera = { lat: 46, lng: 14, zoom: 15 };
  expect(projectToScreen(createViewport(camera, FRAME), camera)).toEqual({
    x: expect.closeTo(200),
    y: expect.closeTo(300),
  });
});

test('45° of latitude and longitude have their Web Mercator offsets at zoom 3', () => {
  const viewport = createViewport({ lat: 0, lng: 0, zoom: 3 }, FRAME);
  expect(projectToScreen(viewport, { lat: 45, lng: 45 })).toEqual({
    x: expect.closeTo(200 + 256),
    y: expect.closeTo(300 - 287.28),
  });
});

test('getMetersPerDp agrees with the distance between neighbouring screen points', () => {
  const viewport = createViewport({ lat: 60, lng: 14, zoom: 17 }, FRAME);
  const [start, end] = [200, 201].map((x) => unprojectFromScreen(viewport, { x, y: 300 }));
  expect(getMetersPerDp(viewport)).toBeCloseTo(computeDistance(start, end), 6);
});

describe('at the antimeridian', () => {
  const viewport = createViewport({ lat: 0, lng: 179, zoom: 5 }, FRAME);

  test('a path stays continuous', () => {
    const path = projectPathToScreen(viewport, [
      { lat: 0, lng: 179 },
      { lat: 0, lng: -179 },
    ]);
    expect(path[1].x - path[0].x).toBeCloseTo((2 / 360) * 8_192);
  });

  test('the visible bounds extend beyond 180°', () => {
    expect(getVisibleBounds(viewport).east).toBeCloseTo(187.79);
  });
});
