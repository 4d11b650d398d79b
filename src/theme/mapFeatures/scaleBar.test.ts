import { computeDistance } from '../../geometry/length';
import { createViewport, unprojectFromScreen } from '../../geometry/viewport';
import { convertFromUnit } from '../../model/units';
import { computeMapScale, SCALE_BAR_SIZE } from './scaleBar';

const FRAME = { width: 390, height: 844, padding: { top: 0, bottom: 0 } };

const createViewportAt = (lat, zoom) => createViewport({ lat, lng: 14, zoom }, FRAME);

it.each([
  [17, 'm', 50, 'm'],
  [17, 'km', 50, 'm'],
  [12, 'm', 2, 'km'],
  [17, 'mi', 200, 'ft'],
  [12, 'ft', 1, 'mi'],
])('at zoom %i with the default unit %s shows %i %s', (zoom, lengthUnit, value, unit) => {
  expect(computeMapScale(createViewportAt(46, zoom), lengthUnit)).toMatchObject({ value, unit });
});

it.each([0, 46, -78])('is as long on the ground as it says at latitude %i', (lat) => {
  const viewport = createViewportAt(lat, 15);
  const { value, unit, width } = computeMapScale(viewport, 'ft');

  const end = unprojectFromScreen(viewport, { x: FRAME.width / 2 + width, y: FRAME.height / 2 });

  expect(computeDistance(viewport.camera, end)).toBeCloseTo(convertFromUnit(value, unit), 2);
});

it('fits its box at every zoom', () => {
  const widths = Array.from(
    { length: 171 },
    (_, step) => computeMapScale(createViewportAt(46, 3 + step / 10), 'm').width,
  );

  expect(Math.max(...widths)).toBeLessThan(SCALE_BAR_SIZE.width);
});
