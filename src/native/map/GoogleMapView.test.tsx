import { PLATFORMS, setPlatform } from '../../../test/native/nativeModules';
import {
  emitMapEvent,
  emitMapReady,
  FRAME_DURATION_MS,
  getLongitudeSpan,
  getMapProps,
  getNativeViews,
  mapCommands,
  mapModule,
  nativeMap,
} from '../../../test/native/nativeMap';
import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { AppState } from 'react-native';
import { toNativeCamera } from './coordinates';
import { GoogleMapView } from './GoogleMapView';

const CAMERA = { lat: 46, lng: 14, zoom: 17 };
const OTHER_CAMERA = { lat: 47, lng: 15, zoom: 12 };
const COORDINATE = { latitude: 46.5, longitude: 14.5 };

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

const advanceTime = (durationMs = 1000) => act(() => jest.advanceTimersByTimeAsync(durationMs));

function renderMap() {
  const props = {
    ref: createRef(),
    initialCamera: CAMERA,
    mapType: 'standard',
    colorScheme: 'light',
    padding: { top: 100, bottom: 200 },
    shapes: [],
    annotations: [],
    onReady: jest.fn(),
    onTilesLoad: jest.fn(),
    onGestureStart: jest.fn(),
    onRegionSettle: jest.fn(),
    onPress: jest.fn(),
  };
  const view = render(<GoogleMapView {...props} />);
  return {
    ...props,
    handle: props.ref.current,
    unmount: view.unmount,
    updateProps: (changes) => view.rerender(<GoogleMapView {...props} {...changes} />),
    getReportedCameras: () => props.onRegionSettle.mock.calls.map(([region]) => region.camera),
  };
}

/** Resolves after the first region report, and discards that report. */
async function renderSettledMap() {
  const map = renderMap();
  await emitMapReady();
  await advanceTime();
  map.onRegionSettle.mockClear();
  return map;
}

async function dragMapTo(camera) {
  await emitMapEvent('onRegionChangeStart', { isGesture: true });
  nativeMap.camera = toNativeCamera(camera);
  await emitMapEvent('onRegionChangeComplete', { isGesture: true });
}

describe.each(PLATFORMS)('on %s', (platform) => {
  beforeEach(() => setPlatform(platform));

  test('the map is flat, north-up, limited in zoom and padded only vertically', () => {
    renderMap();
    expect(getMapProps()).toMatchObject({
      rotateEnabled: false,
      pitchEnabled: false,
      minZoom: 3,
      maxZoom: 20,
      mapPadding: { top: 100, bottom: 200, left: 0, right: 0 },
      initialCamera: { center: { latitude: 46, longitude: 14 }, zoom: 17, pitch: 0, heading: 0 },
    });
  });

  test('the satellite type keeps place names', () => {
    renderMap().updateProps({ mapType: 'satellite' });
    expect(getMapProps().mapType).toBe('hybrid');
  });

  test('loaded tiles are reported', async () => {
    const map = renderMap();
    await emitMapEvent('onMapLoaded');
    expect(map.onTilesLoad).toHaveBeenCalledTimes(1);
  });

  test('nothing is queried before the map is ready', async () => {
    renderMap().updateProps({ padding: { top: 0, bottom: 0 } });
    await advanceTime();
    expect(mapModule.getMapBoundaries).not.toHaveBeenCalled();
  });

  test('the region is reported once after ready', async () => {
    const map = renderMap();
    await emitMapReady();
    await advanceTime();
    expect(map.onRegionSettle.mock.calls).toEqual([
      [{ camera: CAMERA, longitudeSpan: expect.closeTo(getLongitudeSpan(17), 10) }],
    ]);
  });

  test('the initial camera is restored when the first padding has displaced it', async () => {
    const map = renderMap();
    await emitMapReady();
    nativeMap.camera = toNativeCamera({ ...CAMERA, lat: 46.0004 });
    await advanceTime();
    expect(map.getReportedCameras()).toEqual([CAMERA]);
  });

  test('the region is reported as soon as a gesture ends', async () => {
    const map = await renderSettledMap();
    await dragMapTo(OTHER_CAMERA);
    expect(map.getReportedCameras()).toEqual([OTHER_CAMERA]);
  });

  test('setCamera is reported without a native event', async () => {
    const map = await renderSettledMap();
    map.handle.setCamera(OTHER_CAMERA);
    await advanceTime();
    expect(map.getReportedCameras()).toEqual([OTHER_CAMERA]);
  });

  test('an idle event that precedes the latest setCamera reports no older camera', async () => {
    const map = await renderSettledMap();
    map.handle.setCamera(OTHER_CAMERA);
    await emitMapEvent('onRegionChangeComplete');
    await advanceTime();
    expect(map.getReportedCameras()).toEqual([OTHER_CAMERA]);
  });

  test('an animation is reported only at its end', async () => {
    const map = await renderSettledMap();
    map.handle.animateCamera(OTHER_CAMERA, 200);
    await emitMapEvent('onRegionChangeStart', { isGesture: false });
    await advanceTime();
    expect(map.getReportedCameras()).toEqual([]);
    await emitMapEvent('onRegionChangeComplete');
    expect(map.getReportedCameras()).toEqual([OTHER_CAMERA]);
  });

  test('an animation of 0 ms moves at once', async () => {
    const map = await renderSettledMap();
    map.handle.animateCamera(OTHER_CAMERA, 0);
    await advanceTime();
    expect(mapCommands.animateCamera).not.toHaveBeenCalled();
    expect(map.getReportedCameras()).toEqual([OTHER_CAMERA]);
  });

  test('a padding change is reported', async () => {
    const map = await renderSettledMap();
    map.updateProps({ padding: { top: 100, bottom: 400 } });
    await advanceTime();
    expect(map.getReportedCameras()).toEqual([CAMERA]);
  });

  test('an equal padding object is not reported', async () => {
    const map = await renderSettledMap();
    map.updateProps({ padding: { ...map.padding } });
    await advanceTime();
    expect(map.getReportedCameras()).toEqual([]);
  });

  test('a slow answer is dropped when a newer move has been reported', async () => {
    const map = await renderSettledMap();
    const bounds = await mapModule.getMapBoundaries();
    mapModule.getMapBoundaries.mockReturnValueOnce(
      new Promise((resolve) => setTimeout(resolve, 500, bounds)),
    );
    await dragMapTo(CAMERA);
    await dragMapTo(OTHER_CAMERA);
    await advanceTime();
    expect(map.getReportedCameras()).toEqual([OTHER_CAMERA]);
  });

  test('an answer is dropped when the map moves between its queries', async () => {
    const map = await renderSettledMap();
    mapModule.getCamera.mockResolvedValueOnce(toNativeCamera(CAMERA));
    await dragMapTo(OTHER_CAMERA);
    expect(map.getReportedCameras()).toEqual([]);
  });

  test('the span is positive across the antimeridian', async () => {
    const map = await renderSettledMap();
    await dragMapTo({ lat: -17, lng: 179, zoom: 5 });
    expect(map.onRegionSettle.mock.lastCall[0].longitudeSpan).toBeCloseTo(getLongitudeSpan(5));
  });

  test('nothing is reported after unmounting', async () => {
    const map = await renderSettledMap();
    map.handle.setCamera(OTHER_CAMERA);
    map.unmount();
    await advanceTime();
    expect(map.getReportedCameras()).toEqual([]);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('a move with isGesture %s reports %i gesture starts', async (isGesture, expectedCount) => {
    const map = await renderSettledMap();
    await emitMapEvent('onRegionChangeStart', { isGesture });
    expect(map.onGestureStart).toHaveBeenCalledTimes(expectedCount);
  });

  test.each([
    ['the ground', ['onPress'], 'press'],
    ['a place name', ['onPoiClick'], undefined],
    ['an annotation', ['onPress', 'onMarkerPress'], 'marker-press'],
  ])('a tap on %s is reported once', async (_target, handlerNames, action) => {
    const map = await renderSettledMap();
    for (const handlerName of handlerNames) {
      await emitMapEvent(handlerName, { action, coordinate: COORDINATE });
    }
    expect(map.onPress.mock.calls).toEqual([[{ lat: 46.5, lng: 14.5 }]]);
  });

  test('a snapshot is a base64 PNG at the screen resolution', async () => {
    const map = await renderSettledMap();
    expect(await map.handle.takeSnapshot()).toBe('iVBORw0KGgo=');
    const options = JSON.parse(mapModule.takeSnapshot.mock.lastCall[1]);
    expect(options).toMatchObject({ format: 'png', result: 'base64', width: 0, height: 0 });
  });

  test('a snapshot in the background is refused', async () => {
    const map = await renderSettledMap();
    AppState.currentState = 'background';
    await expect(map.handle.takeSnapshot()).rejects.toThrow('active app');
    expect(mapModule.takeSnapshot).not.toHaveBeenCalled();
  });
});

describe('only on Android', () => {
  beforeEach(() => setPlatform('android'));

  test('a tap on a marker does not move the camera', () => {
    renderMap();
    expect(getMapProps().moveOnMarkerPress).toBe(false);
  });

  test('an animation waits for the padding that would stop it', async () => {
    const map = await renderSettledMap();
    map.updateProps({ padding: { top: 100, bottom: 400 } });
    map.handle.animateCamera(OTHER_CAMERA, 200);
    await advanceTime(2 * FRAME_DURATION_MS);
    expect(mapCommands.animateCamera).not.toHaveBeenCalled();
    await advanceTime();
    expect(mapCommands.animateCamera).toHaveBeenCalledTimes(1);
    expect(map.getReportedCameras()).toEqual([OTHER_CAMERA]);
  });

  test('setCamera cancels an animation that waits for the padding', async () => {
    const map = await renderSettledMap();
    map.updateProps({ padding: { top: 100, bottom: 400 } });
    map.handle.animateCamera(OTHER_CAMERA, 200);
    map.handle.setCamera(CAMERA);
    await advanceTime();
    expect(mapCommands.animateCamera).not.toHaveBeenCalled();
    expect(map.getReportedCameras()).toEqual([CAMERA]);
  });

  test('a map that is recreated after a pushed screen takes the latest camera', async () => {
    const map = await renderSettledMap();
    map.handle.setCamera(OTHER_CAMERA);
    await advanceTime();
    nativeMap.camera = toNativeCamera(CAMERA);
    await emitMapEvent('onMapReady');
    await advanceTime();
    expect(nativeMap.camera).toEqual(toNativeCamera(OTHER_CAMERA));
    expect(map.onReady).toHaveBeenCalledTimes(1);
  });

  test('a theme change creates a new map at the current camera', async () => {
    const map = await renderSettledMap();
    await dragMapTo(OTHER_CAMERA);
    const [lightMap] = getNativeViews('map');
    map.updateProps({ colorScheme: 'dark' });
    expect(getNativeViews('map')[0] === lightMap).toBe(false);
    expect(getMapProps()).toMatchObject({
      userInterfaceStyle: 'dark',
      initialCamera: toNativeCamera(OTHER_CAMERA),
    });
  });
});
