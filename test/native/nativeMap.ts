// A mock of the native half of react-native-maps. Import this file before the map adapter.
import { act, screen } from '@testing-library/react-native';
import { NativeModules, Platform, UIManager } from 'react-native';
import { wrapLongitude } from '../../src/geometry/earth';
import { WINDOW_SIZE } from '../phone';

export const FRAME_DURATION_MS = 16;

/** Commands take effect with the next frame, and queries are answered at once, as on a phone. */
export const nativeMap = { camera: null };

export function getLongitudeSpan(zoom) {
  return (360 * WINDOW_SIZE.width) / (256 * 2 ** zoom);
}

export const mapModule = {
  getCamera: jest.fn(async () => nativeMap.camera),
  getMapBoundaries: jest.fn(async () => {
    const { center, zoom } = nativeMap.camera;
    const halfSpan = getLongitudeSpan(zoom) / 2;
    return {
      northEast: { longitude: wrapLongitude(center.longitude + halfSpan) },
      southWest: { longitude: wrapLongitude(center.longitude - halfSpan) },
    };
  }),
  takeSnapshot: jest.fn(async () => 'iVBORw0KGgo='),
};

function applyCameraCommand(_view, cameraJson) {
  setTimeout(() => (nativeMap.camera = JSON.parse(cameraJson)), FRAME_DURATION_MS);
}

export const mapCommands = {
  setCamera: jest.fn(applyCameraCommand),
  animateCamera: jest.fn(applyCameraCommand),
};

NativeModules.RNMapsAirModule = mapModule;
UIManager.hasViewManagerConfig = (name) => name === 'AIRGoogleMap';
for (const specName of ['NativeComponentMapView', 'NativeComponentGoogleMapView']) {
  const { Commands } = jest.requireActual(`react-native-maps/src/specs/${specName}`);
  Object.assign(Commands, mapCommands);
}

const VIEW_NAMES = {
  map: { ios: 'RNMapsGoogleMapView', android: 'RNMapsMapView' },
  marker: { ios: 'RNMapsGoogleMarker', android: 'RNMapsMarker' },
  polygon: { ios: 'RNMapsGooglePolygon', android: 'RNMapsGooglePolygon' },
  polyline: { ios: 'AIRGoogleMapPolyline', android: 'RNMapsPolyline' },
};

/** Returns the mounted native views of `kind`, a key of `VIEW_NAMES`. */
export function getNativeViews(kind) {
  return screen.UNSAFE_root.findAllByType(VIEW_NAMES[kind][Platform.OS]);
}

export function getMapProps() {
  return getNativeViews('map')[0].props;
}

export function emitMapEvent(handlerName, nativeEvent = {}) {
  return act(async () => getMapProps()[handlerName]({ nativeEvent }));
}

export function emitMapReady() {
  nativeMap.camera = getMapProps().initialCamera;
  return emitMapEvent('onMapReady');
}
