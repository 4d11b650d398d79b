import { CACHE_DIRECTORY, nativeModules } from '../../../test/native/nativeModules';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { MAX_TRANSFER_BYTE_COUNT, removeTemporaryFilesBefore, writeTemporaryFile } from './cache';

const { appendFile } = nativeModules.ReactNativeFs;

async function writeChunks(chunks, fileName = 'Farm.kml') {
  const { uri } = await writeTemporaryFile(fileName, 'text/plain', chunks);
  return fileURLToPath(uri);
}

test('chunks are written in order to a file in the cache', async () => {
  async function* generateChunks() {
    yield Uint8Array.of(1);
    yield Uint8Array.of(2, 3);
  }
  const path = await writeChunks(generateChunks());
  expect([...readFileSync(path)]).toEqual([1, 2, 3]);
  expect(path.startsWith(CACHE_DIRECTORY)).toBe(true);
});

test('a large chunk is written in several native calls', async () => {
  const bytes = Buffer.alloc(MAX_TRANSFER_BYTE_COUNT + 1, 'acreline!');
  const path = await writeChunks([new Uint8Array(bytes)]);
  expect(readFileSync(path).equals(bytes)).toBe(true);
  expect(appendFile).toHaveBeenCalledTimes(2);
});

test('the URI encodes the file name', async () => {
  const fileName = "Oak's 畑 #1 🌾.png";
  const { uri } = await writeTemporaryFile(fileName, 'image/png', []);
  expect(basename(uri)).toMatch(/^[\w.%-]+$/);
  expect(basename(fileURLToPath(uri))).toBe(fileName);
});

test('an earlier file of the same name is kept', async () => {
  const firstPath = await writeChunks([Uint8Array.of(1)]);
  await writeChunks([Uint8Array.of(2)]);
  expect([...readFileSync(firstPath)]).toEqual([1]);
});

test('a failed write rejects and leaves no partial file', async () => {
  appendFile.mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(writeChunks([Uint8Array.of(1)])).rejects.toThrow('ENOSPC');
  expect(readdirSync(CACHE_DIRECTORY, { recursive: true }).join()).not.toContain('Farm.kml');
});

test('only files from before the timestamp are removed', async () => {
  const now = jest.spyOn(Date, 'now').mockReturnValue(1000);
  const oldPath = await writeChunks([]);
  now.mockRestore();
  const recentPath = await writeChunks([]);
  await removeTemporaryFilesBefore(2000);
  expect([oldPath, recentPath].map((path) => existsSync(path))).toEqual([false, true]);
});

test("a clean-up before any write keeps other libraries' files", async () => {
  const path = join(CACHE_DIRECTORY, '1-tiles.db');
  writeFileSync(path, '');
  await removeTemporaryFilesBefore(Date.now());
  expect(existsSync(path)).toBe(true);
});
