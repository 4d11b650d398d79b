import {
  device,
  nativeModules,
  PLATFORMS,
  SANDBOX_DIRECTORY,
  setPlatform,
} from '../../../test/native/nativeModules';
import { existsSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import { Linking } from 'react-native';
import { MAX_TRANSFER_BYTE_COUNT } from './cache';
import { createExternalFileAccess } from './externalFiles';

const FILE_NAME = 'Süd 100%.gpx';
const INBOX_PATH = join(SANDBOX_DIRECTORY, FILE_NAME);
const CONTENT = Buffer.from('<gpx/>');
const { pick } = nativeModules.RNDocumentPicker;

/** Returns the URI under which `platform` hands a file with `content` to the app. */
function provideFile(platform, content = CONTENT) {
  if (platform === 'ios') {
    writeFileSync(INBOX_PATH, content);
    return pathToFileURL(INBOX_PATH).href;
  }
  const uri = `content://documents/document/${encodeURIComponent(`primary:Maps/${FILE_NAME}`)}`;
  device.providedFiles.set(uri, content);
  return uri;
}

async function readFile(files, file) {
  return Buffer.from(await (await files.openFile(file)).readBytes());
}

async function subscribeToFiles(files) {
  const listener = jest.fn();
  const unsubscribe = files.subscribeToIncomingFiles(listener);
  await setImmediate();
  return { unsubscribe, getFiles: () => listener.mock.calls.map(([file]) => file) };
}

async function emitUrl(url) {
  Linking.addEventListener.mock.lastCall[1]({ url });
  await setImmediate();
}

describe.each(PLATFORMS)('on %s', (platform) => {
  let files;

  beforeEach(() => {
    setPlatform(platform);
    files = createExternalFileAccess();
  });

  test('a picked file has its name and content', async () => {
    pick.mockResolvedValueOnce([{ uri: provideFile(platform), name: FILE_NAME, size: 6 }]);
    const file = await files.pickFile();
    expect(file.name).toBe(FILE_NAME);
    expect(await readFile(files, file)).toEqual(CONTENT);
  });

  test('cancelling the picker gives null', async () => {
    pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
    expect(await files.pickFile()).toBeNull();
  });

  test('another picker error rejects', async () => {
    pick.mockRejectedValueOnce({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
    await expect(files.pickFile()).rejects.toEqual({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
  });

  test('the size is known before any content is read', async () => {
    const { byteCount } = await files.openFile({ uri: provideFile(platform), name: null });
    expect(byteCount).toBe(CONTENT.length);
    expect(nativeModules.ReactNativeFs.read).not.toHaveBeenCalled();
  });

  test.each([0, MAX_TRANSFER_BYTE_COUNT + 1])('a file of %i bytes is read whole', async (size) => {
    const content = Buffer.alloc(size, 'acreline!');
    const bytes = await readFile(files, { uri: provideFile(platform, content), name: null });
    expect(bytes.equals(content)).toBe(true);
  });

  test('an unavailable file rejects', async () => {
    const uri = platform === 'ios' ? pathToFileURL(INBOX_PATH).href : 'content://documents/1';
    await expect(files.openFile({ uri, name: null })).rejects.toBeDefined();
  });

  test('a file opened while the app runs has its name and content', async () => {
    const { getFiles } = await subscribeToFiles(files);
    await emitUrl(provideFile(platform));
    const [file] = getFiles();
    expect(file.name).toBe(FILE_NAME);
    expect(await readFile(files, file)).toEqual(CONTENT);
  });

  test('the file that launched the app is reported to the first subscriber only', async () => {
    const uri = provideFile(platform);
    Linking.getInitialURL.mockResolvedValueOnce(uri).mockResolvedValueOnce(uri);
    const subscribers = [await subscribeToFiles(files), await subscribeToFiles(files)];
    expect(subscribers.map(({ getFiles }) => getFiles().length)).toEqual([1, 0]);
  });

  test('a subscriber that leaves at once does not consume the launch file', async () => {
    const uri = provideFile(platform);
    Linking.getInitialURL.mockResolvedValueOnce(uri).mockResolvedValueOnce(uri);
    files.subscribeToIncomingFiles(jest.fn())();
    const { getFiles } = await subscribeToFiles(files);
    expect(getFiles()).toHaveLength(1);
  });

  test('a web address is ignored', async () => {
    const { getFiles } = await subscribeToFiles(files);
    await emitUrl('https://example.com/farm.kml');
    expect(getFiles()).toEqual([]);
  });
});

test('on iOS an incoming file is moved out of the inbox', async () => {
  await subscribeToFiles(createExternalFileAccess());
  await emitUrl(provideFile('ios'));
  expect(existsSync(INBOX_PATH)).toBe(false);
});

test('a file that shrinks while it is open rejects', async () => {
  const file = await createExternalFileAccess().openFile({ uri: provideFile('ios'), name: null });
  truncateSync(INBOX_PATH, 2);
  await expect(file.readBytes()).rejects.toThrow('File ended at byte 2 of 6.');
});

describe('only on Android', () => {
  beforeEach(() => setPlatform('android'));

  test("a picked file's size is known without a copy", async () => {
    const files = createExternalFileAccess();
    pick.mockResolvedValueOnce([{ uri: 'content://videos/1', name: 'Trip.mp4', size: 4e9 }]);
    const { byteCount } = await files.openFile(await files.pickFile());
    expect(byteCount).toBe(4e9);
    expect(nativeModules.ReactNativeFs.copyFile).not.toHaveBeenCalled();
  });

  test('an incoming file URI is ignored', async () => {
    const { getFiles } = await subscribeToFiles(createExternalFileAccess());
    await emitUrl(provideFile('ios'));
    expect(getFiles()).toEqual([]);
  });

  test.each(['content://com.example.mail/attachment/42', 'content://files/100%.kml'])(
    '%s has no name',
    async (uri) => {
      const { getFiles } = await subscribeToFiles(createExternalFileAccess());
      await emitUrl(uri);
      expect(getFiles()).toEqual([{ uri, name: null }]);
    },
  );
});
