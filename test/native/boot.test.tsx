import { device, PLATFORMS, SANDBOX_DIRECTORY, setPlatform } from './nativeModules';
import { emitMapEvent, emitMapReady, getNativeViews, nativeMap } from './nativeMap';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { AppRegistry, DeviceEventEmitter, Linking } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { dragThrough } from '../editorDriver';
import { createFakeStorage } from '../fakes/storage';
import { pressControl, pressRow, typeName } from '../libraryScreens';
import { flushPromises } from '../renderApp';
import { readStoredProjects } from '../seed';

// Metro turns a font file into an asset identifier.
jest.mock('../../assets/fonts/Inter-Regular.ttf', () => 1);
jest.mock('../../assets/fonts/Inter-SemiBold.ttf', () => 2);

const DEVICE_POSITION = { latitude: 46, longitude: 14 };
const SQUARE_SIDE_DP = 100;
const SQUARE_CORNERS = [
  { x: 100, y: 300 },
  { x: 200, y: 300 },
  { x: 200, y: 400 },
  { x: 100, y: 400 },
];

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockReturnValue('');
jest.requireActual('../../index');
const [appName, getRootComponent] = registerComponent.mock.lastCall;

beforeEach(() => {
  globalThis.fetch = jest.fn();
  globalThis.XMLHttpRequest = jest.fn();
  device.permissions = {
    'ios.permission.LOCATION_WHEN_IN_USE': 'granted',
    'android.permission.ACCESS_FINE_LOCATION': 'granted',
  };
});

async function launchApp() {
  const Root = getRootComponent();
  render(<Root />);
  await flushPromises();
}

async function loadMap() {
  await emitMapReady();
  await emitMapEvent('onMapLoaded');
}

async function createProjectAtDevicePosition() {
  await pressControl('Create your first map');
  typeName('Orchard');
  await pressControl('Create');
  await loadMap();
  await act(async () =>
    DeviceEventEmitter.emit('geolocationDidChange', {
      coords: { ...DEVICE_POSITION, accuracy: 5 },
      timestamp: Date.now(),
    }),
  );
  await waitFor(() => expect(nativeMap.camera.center).toEqual(DEVICE_POSITION));
}

async function drawAndSaveSquare() {
  await pressControl('Polygon', 'radio');
  await dragThrough(SQUARE_CORNERS);
  await pressControl('Done');
}

const readProjects = () => readStoredProjects(createFakeStorage(device.storedValues));

test('index.js registers the component that the native projects start', () => {
  expect(appName).toBe('Acreline');
});

describe.each(PLATFORMS)('on %s', (platform) => {
  beforeEach(() => setPlatform(platform));

  test('a drawn square is saved with the area that it covers on the native map', async () => {
    await launchApp();
    await createProjectAtDevicePosition();
    await drawAndSaveSquare();

    const parallelLengthM = 2 * Math.PI * 6_371_008.8 * Math.cos((46 * Math.PI) / 180);
    const sideM = (SQUARE_SIDE_DP * parallelLengthM) / (256 * 2 ** nativeMap.camera.zoom);
    const [{ shapes }] = await readProjects();
    expect(shapes).toHaveLength(1);
    expect(shapes[0].areaM2 / sideM ** 2).toBeCloseTo(1, 3);
  });

  test('a saved square is on the native map after a restart', async () => {
    await launchApp();
    await createProjectAtDevicePosition();
    await drawAndSaveSquare();
    const { coordinates } = getNativeViews('polygon')[0].props;

    screen.unmount();
    await launchApp();
    await pressRow('Orchard');
    await loadMap();

    expect(coordinates.length).toBeGreaterThanOrEqual(SQUARE_CORNERS.length);
    expect(getNativeViews('polygon')[0].props.coordinates).toEqual(coordinates);
  });

  test('a session sends no request from JavaScript', async () => {
    await launchApp();
    await createProjectAtDevicePosition();
    await drawAndSaveSquare();

    expect(fetch).not.toHaveBeenCalled();
    expect(XMLHttpRequest).not.toHaveBeenCalled();
  });

  test('a file that launches the app is imported', async () => {
    const content = 'name,lat,lon\nGate,46,14\n';
    const path = join(SANDBOX_DIRECTORY, 'My places.csv');
    const uri = platform === 'ios' ? pathToFileURL(path).href : 'content://files/My%20places.csv';
    writeFileSync(path, content);
    device.providedFiles.set(uri, content);
    Linking.getInitialURL.mockResolvedValueOnce(uri);

    await launchApp();
    await screen.findByText('File imported');

    expect(await readProjects()).toMatchObject([
      { name: 'My places', markers: [{ title: 'Gate', lat: 46, lng: 14 }] },
    ]);
  });
});

test('on Android the Export screen is transparent, so the map below stays attached', async () => {
  setPlatform('android');
  await launchApp();
  await createProjectAtDevicePosition();

  await pressControl('Export');

  const presentations = screen
    .UNSAFE_getAllByType(ScreenStackItem)
    .map(({ props }) => props.stackPresentation);
  expect(presentations).toEqual(['push', 'push', 'transparentModal']);
});
