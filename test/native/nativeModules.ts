// Mocks of the native halves of the phone-only libraries, whose JavaScript halves run unchanged.
// Import this file before any adapter: the libraries look their module up when they load.
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { NativeModules, Platform } from 'react-native';

export const PLATFORMS = ['ios', 'android'];

/** Stands for the app's sandbox. The space makes every file URI need encoding. */
export const SANDBOX_DIRECTORY = fs.mkdtempSync(join(tmpdir(), 'acreline sandbox '));
export const CACHE_DIRECTORY = join(SANDBOX_DIRECTORY, 'cache');

/** The state behind the mocks, which tests arrange and inspect. Reset before each test. */
export const device = createDeviceState();

function createDeviceState() {
  return {
    /** Status by permission identifier. The default is 'blocked'. */
    permissions: {},
    locationAccuracy: 'full',
    isConnected: true,
    storedValues: new Map(),
    /** Bytes by content URI. */
    providedFiles: new Map(),
  };
}

export function setPlatform(os, version = os === 'android' ? 35 : '18.0') {
  Platform.OS = os;
  Platform.select = (values) => values[os] ?? values.native ?? values.default;
  Object.defineProperty(Platform, 'Version', { value: version, configurable: true });
}

const createEventMethods = () => ({ addListener: jest.fn(), removeListeners: jest.fn() });

const fileSystemModule = {
  getConstants: () => ({ CachesDirectoryPath: CACHE_DIRECTORY }),
  mkdir: async (path) => void fs.mkdirSync(path, { recursive: true }),
  unlink: async (path) => fs.rmSync(path, { recursive: true }),
  writeFile: async (path, base64) => fs.writeFileSync(path, base64, 'base64'),
  appendFile: jest.fn(async (path, base64) => fs.appendFileSync(path, base64, 'base64')),
  moveFile: async (source, destination) => fs.renameSync(source, destination),
  copyFile: jest.fn(async (uri, path) => fs.writeFileSync(path, device.providedFiles.get(uri))),
  stat: async (path) => ({ size: fs.statSync(path).size }),
  readDir: async (path) => fs.readdirSync(path).map((name) => ({ name, path: join(path, name) })),
  read: jest.fn(async (path, length, offset) =>
    fs.readFileSync(path).toString('base64', offset, offset + length),
  ),
};

const storageModule = {
  getKeys: async () => [...device.storedValues.keys()],
  getValues: async (_database, keys) =>
    keys.map((key) => ({ key, value: device.storedValues.get(key) ?? null })),
  setValues: async (_database, entries) =>
    entries.forEach(({ key, value }) => device.storedValues.set(key, value)),
  removeValues: async (_database, keys) => keys.forEach((key) => device.storedValues.delete(key)),
};

const permissionsModule = {
  request: jest.fn(async (permission) => device.permissions[permission] ?? 'blocked'),
  async checkLocationAccuracy() {
    if (Platform.OS !== 'ios') {
      throw new Error('checkLocationAccuracy is available only on iOS.');
    }
    return device.locationAccuracy;
  },
};

export const nativeModules = {
  ReactNativeFs: fileSystemModule,
  RNAsyncStorage: storageModule,
  RNPermissions: permissionsModule,
  RNCCameraRoll: { saveToCameraRoll: jest.fn(async () => ({})), ...createEventMethods() },
  RNCCameraRollPermission: createEventMethods(),
  RNCClipboard: { setString: jest.fn(), ...createEventMethods() },
  RNCGeolocation: {
    setConfiguration: jest.fn(),
    startObserving: jest.fn(),
    stopObserving: jest.fn(),
    ...createEventMethods(),
  },
  RNCNetInfo: {
    configure: jest.fn(),
    // Without `isInternetReachable`, as on iOS, the library starts to poll unless it is told not to.
    getCurrentState: async () => ({ type: 'wifi', isConnected: device.isConnected }),
    ...createEventMethods(),
  },
  RNDocumentPicker: { pick: jest.fn() },
  RNLocalize: {
    getLocales: jest.fn(() => [{ languageCode: 'en', languageTag: 'en-GB' }]),
    getNumberFormatSettings: jest.fn(() => ({ decimalSeparator: '.', groupingSeparator: ',' })),
  },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(async () => ({ success: true, message: '' })),
  },
  ReactNativeKCKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
  InAppReviewModule: { show: jest.fn(async () => true) },
  RNInAppReviewIOS: { isAvailable: true, requestReview: jest.fn(async () => 'true') },
};

Object.assign(NativeModules, nativeModules);

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('ios');
  Object.assign(device, createDeviceState());
  fs.rmSync(SANDBOX_DIRECTORY, { recursive: true, force: true });
  fs.mkdirSync(CACHE_DIRECTORY, { recursive: true });
});

afterAll(() => fs.rmSync(SANDBOX_DIRECTORY, { recursive: true, force: true }));
