import { fitCameraToBounds, isSameView, reframeViewport, revealBounds } from './camera';
import { createViewport, projectToScreen, unprojectFromScreen } from './viewport';

const FRAME = { width: 390, height: 844, padding: { top: 100, bottom: 400 } };
const BOUNDS = { south: 46, west: 14, north: 46.001, east: 14.001 };

function projectCorners(camera, { south, west, north, east }) {
  const viewport = createViewport(camera, FRAME);
  const { x: left, y: top } = projectToScreen(viewport, { lat: north, lng: west });
  const { x: right, y: bottom } = projectToScreen(viewport, { lat: south, lng: east });
  return { left, top, right, bottom };
}

describe('fitCameraToBounds', () => {
  test('fills the padded frame up to the margin', () => {
    expect(projectCorners(fitCameraToBounds(BOUNDS, FRAME, 20), BOUNDS)).toMatchObject({
      top: expect.closeTo(120),
      bottom: expect.closeTo(424),
    });
  });

  test('centres bounds that cross the antimeridian', () => {
    const bounds = { south: -18, west: 179, north: -17, east: 183 };
    expect(fitCameraToBounds(bounds, FRAME).lng).toBeCloseTo(-179);
  });

  test('shows a single position close up', () => {
    const bounds = { south: 46, west: 14, north: 46, east: 14 };
    expect(fitCameraToBounds(bounds, FRAME).zoom).toBe(17);
  });
});

describe('revealBounds', () => {
  test('leaves the view alone when the bounds are visible', () => {
    const viewport = createViewport({ lat: 46.0004, lng: 14.0004, zoom: 17 }, FRAME);
    expect(isSameView(viewport, createViewport(revealBounds(viewport, BOUNDS), FRAME))).toBe(true);
  });

  test('pans just enough to lift the bounds above the padding', () => {
    const viewport = createViewport({ lat: 46.003, lng: 14.0005, zoom: 17 }, FRAME);
    expect(projectCorners(revealBounds(viewport, BOUNDS), BOUNDS).bottom).toBeCloseTo(444 - 48);
  });

  test('zooms out when the bounds do not fit', () => {
    const viewport = createViewport({ lat: 46.0005, lng: 14.0005, zoom: 20 }, FRAME);
    expect(revealBounds(viewport, BOUNDS)).toEqual(fitCameraToBounds(BOUNDS, FRAME));
  });
});

test('a change of padding keeps the ground in its place on screen', () => {
  const viewport = createViewport({ lat: 50, lng: 10, zoom: 3 }, FRAME);
  const reframed = reframeViewport(viewport, { ...FRAME, padding: { top: 0, bottom: 0 } });
  const position = unprojectFromScreen(viewport, { x: 30, y: 700 });
  expect(projectToScreen(reframed, position)).toEqual({
    x: expect.closeTo(30),
    y: expect.closeTo(700),
  });
});
