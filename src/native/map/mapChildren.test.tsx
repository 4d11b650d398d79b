import { PLATFORMS, setPlatform } from '../../../test/native/nativeModules';
import { emitMapReady, getNativeViews } from '../../../test/native/nativeMap';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { GoogleMapView } from './GoogleMapView';

const POINTS = [
  { lat: 46, lng: 14 },
  { lat: 46.001, lng: 14 },
  { lat: 46.001, lng: 14.001 },
];
const NATIVE_POINTS = POINTS.map(({ lat, lng }) => ({ latitude: lat, longitude: lng }));
const PAINT = { fillColor: '#F76B154D', strokeColor: '#F76B15FF', strokeWidth: 3 };
const POLYGON = { key: 'polygon:1', kind: 'polygon', points: POINTS, holes: [POINTS], ...PAINT };
const POLYLINE = { key: 'polyline:1', kind: 'polyline', points: POINTS, holes: [], ...PAINT };
const ANNOTATION = {
  key: 'marker:1',
  position: POINTS[0],
  size: { width: 32, height: 40 },
  anchor: { x: 0.5, y: 1 },
  zIndex: 2,
  content: <Text>Gate</Text>,
};

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

function createMapElement({ shapes = [], annotations = [] }) {
  return (
    <GoogleMapView
      initialCamera={{ ...POINTS[0], zoom: 17 }}
      mapType="standard"
      colorScheme="light"
      padding={{ top: 0, bottom: 0 }}
      shapes={shapes}
      annotations={annotations}
    />
  );
}

async function renderChildren(children) {
  render(createMapElement(children));
  await emitMapReady();
}

describe.each(PLATFORMS)('on %s', (platform) => {
  beforeEach(() => setPlatform(platform));

  test('a polygon has its rings and paint, and takes no taps', async () => {
    await renderChildren({ shapes: [POLYGON] });
    const { props } = getNativeViews('polygon')[0];
    expect(props).toMatchObject({ coordinates: NATIVE_POINTS, holes: [NATIVE_POINTS], ...PAINT });
    expect(props.tappable).toBeUndefined();
  });

  test('a polyline is solid by default', async () => {
    await renderChildren({ shapes: [POLYLINE] });
    const { props } = getNativeViews('polyline')[0];
    expect(props).toMatchObject({ coordinates: NATIVE_POINTS, strokeColor: PAINT.strokeColor });
    expect(props.lineDashPattern).toBeUndefined();
  });

  test('an annotation is a marker with a fixed-size child', async () => {
    await renderChildren({ annotations: [ANNOTATION] });
    const [marker] = getNativeViews('marker');
    expect(marker.props).toMatchObject({
      coordinate: NATIVE_POINTS[0],
      anchor: ANNOTATION.anchor,
      zIndex: 2,
    });
    expect(marker.props.children.props).toMatchObject({
      collapsable: false,
      style: ANNOTATION.size,
    });
  });

  test('a marker stops tracking its view after it has been drawn', async () => {
    await renderChildren({ annotations: [ANNOTATION] });
    expect(getNativeViews('marker')[0].props.tracksViewChanges).toBe(true);
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(getNativeViews('marker')[0].props.tracksViewChanges).toBe(false);
  });

  test('items with unchanged keys do not render again when a shape is added', async () => {
    await renderChildren({ shapes: [POLYGON], annotations: [ANNOTATION] });
    const polygonProps = getNativeViews('polygon')[0].props;
    const markerProps = getNativeViews('marker')[0].props;
    screen.rerender(
      createMapElement({ shapes: [POLYLINE, { ...POLYGON }], annotations: [{ ...ANNOTATION }] }),
    );
    expect(getNativeViews('polygon')[0].props).toBe(polygonProps);
    expect(getNativeViews('marker')[0].props).toBe(markerProps);
  });

  test('an edited shape is a new native view, so its first props are its current ones', async () => {
    await renderChildren({ shapes: [POLYGON] });
    const [firstView] = getNativeViews('polygon');
    screen.rerender(createMapElement({ shapes: [{ ...POLYGON, key: 'polygon:2', holes: [] }] }));
    const [secondView] = getNativeViews('polygon');
    expect(secondView === firstView).toBe(false);
    expect(secondView.props.holes).toEqual([]);
  });
});

test.each([
  ['android', 'pixels', 8],
  ['ios', 'metres', 12.56],
])('a dash on %s is measured in %s', async (platform, _unit, expectedLength) => {
  setPlatform(platform);
  await renderChildren({ shapes: [{ ...POLYLINE, isDashed: true }] });
  const { lineDashPattern } = getNativeViews('polyline')[0].props;
  expect(lineDashPattern).toEqual(Array(2).fill(expect.closeTo(expectedLength, 1)));
});
