import fc from 'fast-check';
import { createNumberArbitrary, SEEDED } from '../../test/geometry';
import { createClusterGrid } from './clustering';
import { getPointDistance } from './planar';
import { createViewport, projectToScreen, unprojectFromScreen } from './viewport';

const FRAME = { width: 390, height: 844, padding: { top: 0, bottom: 0 } };
const VIEWPORT = createViewport({ lat: 46, lng: 14, zoom: 14 }, FRAME);
const MARGIN_DP = 100;

/** Spreads markers evenly but irregularly over a rectangle of the screen. */
function createMarkers(
  count,
  { viewport = VIEWPORT, left = 1, top = 1, width = 388, height = 842 } = {},
) {
  return Array.from({ length: count }, (_, index) => ({
    id: `${left}/${index}`,
    ...unprojectFromScreen(viewport, {
      x: left + ((index * 0.754877666) % 1) * width,
      y: top + ((index * 0.569840291) % 1) * height,
    }),
  }));
}

const getItems = (markers, viewport = VIEWPORT) =>
  createClusterGrid(viewport, MARGIN_DP, markers).getItems();

const countMarkers = ({ markers, clusters }) =>
  clusters.reduce((sum, { count }) => sum + count, markers.length);

test('has no items without markers', () => {
  expect(getItems([])).toEqual({ markers: [], clusters: [] });
});

test('shows 200 visible markers singly', () => {
  expect(getItems(createMarkers(200)).markers).toHaveLength(200);
});

test('clusters when a marker beyond the 200th is added', () => {
  const [addedMarker, ...markers] = createMarkers(201);
  const grid = createClusterGrid(VIEWPORT, MARGIN_DP, markers);
  grid.add(addedMarker);
  expect(grid.getItems().clusters).not.toHaveLength(0);
});

test('stops clustering when the 201st marker is removed', () => {
  const markers = createMarkers(201);
  const grid = createClusterGrid(VIEWPORT, MARGIN_DP, markers);
  grid.remove([markers[7]]);
  expect(new Set(grid.getItems().markers)).toEqual(
    new Set(markers.filter((_, index) => index !== 7)),
  );
});

test('leaves out markers far from the viewport', () => {
  expect(countMarkers(getItems(createMarkers(50, { left: 1_000 })))).toBe(0);
});

test('shows the visible markers, and few others, beside a crowded margin', () => {
  const visibleMarkers = createMarkers(10);
  const { markers } = getItems([
    ...createMarkers(5_000, { left: -60, width: 50 }),
    ...visibleMarkers,
  ]);
  expect(markers).toHaveLength(210);
  expect(markers).toEqual(expect.arrayContaining(visibleMarkers));
});

test('lists the members of a cluster at one coordinate', () => {
  const markers = createMarkers(300, { width: 0, height: 0 });
  const grid = createClusterGrid(VIEWPORT, MARGIN_DP, markers);
  expect(grid.getMembers(grid.getItems().clusters[0].key)).toEqual(markers);
});

test('shrinks the bounds of a cluster when its outermost marker is removed', () => {
  const markers = createMarkers(300, { width: 0, height: 0 });
  const [outlier] = createMarkers(1, { left: 2 });
  const grid = createClusterGrid(VIEWPORT, MARGIN_DP, [...markers, outlier]);
  grid.remove([outlier]);
  expect(grid.getItems().clusters[0].bounds.east).toBe(markers[0].lng);
});

test('moves the centre of a cluster when an inner marker is removed', () => {
  const [, ...markers] = createMarkers(300, { width: 2, height: 2 });
  const grid = createClusterGrid(VIEWPORT, MARGIN_DP, markers);
  grid.remove([markers[0]]);
  const [{ count, position }] = getItems(markers.slice(1)).clusters;
  expect(grid.getItems().clusters[0]).toMatchObject({
    count,
    position: { lat: expect.closeTo(position.lat, 10), lng: expect.closeTo(position.lng, 10) },
  });
});

test('keeps a marker that is removed and added again', () => {
  const [marker] = createMarkers(1);
  const grid = createClusterGrid(VIEWPORT, MARGIN_DP, [marker]);
  grid.remove([marker]);
  grid.add(marker);
  expect(grid.getItems().markers).toEqual([marker]);
});

test('removes the markers of a track without rescanning their cell for each one', () => {
  let readCount = 0;
  const markers = Array.from({ length: 1_000 }, (_, index) => ({
    id: String(index),
    lng: 14,
    get lat() {
      readCount++;
      return 46 + index * 1e-8;
    },
  }));
  const grid = createClusterGrid(VIEWPORT, MARGIN_DP, markers);
  grid.remove(markers);
  grid.getItems();
  expect(readCount).toBeLessThan(20 * markers.length);
});

test('keeps a cluster of markers at 180° and -180° on the antimeridian', () => {
  const markers = Array.from({ length: 300 }, (_, index) => ({
    id: String(index),
    lat: -17,
    lng: index % 2 === 0 ? 180 : -180,
  }));
  const viewport = createViewport({ lat: -17, lng: -180, zoom: 14 }, FRAME);
  expect(getItems(markers, viewport).clusters[0].position).toEqual({ lat: -17, lng: -180 });
});

test('keeps the same clusters while the map pans', () => {
  const markers = createMarkers(1_000);
  const camera = { ...unprojectFromScreen(VIEWPORT, { x: 232, y: 475 }), zoom: 14 };
  expect(getItems(markers, createViewport(camera, FRAME))).toEqual(getItems(markers));
});

describe('at any camera', () => {
  function checkItems(check) {
    const cameraArbitrary = fc.record({
      lat: createNumberArbitrary(-45, 45),
      lng: fc.oneof(createNumberArbitrary(-180, 180), fc.constant(-180)),
      zoom: createNumberArbitrary(3, 20),
    });
    fc.assert(
      fc.property(cameraArbitrary, (camera) => {
        const viewport = createViewport(camera, FRAME);
        check(getItems(createMarkers(600, { viewport }), viewport), viewport);
      }),
      { ...SEEDED, numRuns: 50 },
    );
  }

  test('counts each marker once', () => {
    checkItems((items) => expect(countMarkers(items)).toBe(600));
  });

  test('keeps items at least 40 dp apart', () => {
    checkItems(({ markers, clusters }, viewport) => {
      const positions = [...markers, ...clusters.map(({ position }) => position)];
      const points = positions.map((position) => projectToScreen(viewport, position));
      const distances = points.flatMap((a, index) =>
        points.slice(0, index).map((b) => getPointDistance(a, b)),
      );
      expect(Math.min(...distances)).toBeGreaterThanOrEqual(40);
    });
  });
});
