import {
  appendFile,
  CachesDirectoryPath,
  mkdir,
  readDir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { toBase64 } from '@exodus/bytes/base64.js';
import { createId } from '../../model/id';
import type { FileService } from '../../services/files';
import { convertPathToUri } from './fileUri';

/** Android's share provider serves only the internal cache. */
const ROOT_DIRECTORY = `${CachesDirectoryPath}/acreline`;

/** Bounds the size of the base64 string in one native call. */
export const MAX_TRANSFER_BYTE_COUNT = 3 * 1024 * 1024;

/**
 * Returns an unused path that ends in `fileName`. Its directory is named after the current time,
 * because a copied file can keep the original's timestamps.
 */
export async function createCachePath(fileName: string): Promise<string> {
  const directory = `${ROOT_DIRECTORY}/${Date.now()}-${createId()}`;
  await mkdir(directory);
  return `${directory}/${fileName}`;
}

export const writeTemporaryFile: FileService['writeTemporaryFile'] = async (
  fileName,
  mimeType,
  chunks,
) => {
  const path = await createCachePath(fileName);
  await writeFile(path, '', 'base64');
  try {
    for await (const chunk of chunks) {
      for (let offset = 0; offset < chunk.length; offset += MAX_TRANSFER_BYTE_COUNT) {
        const bytes = chunk.subarray(offset, offset + MAX_TRANSFER_BYTE_COUNT);
        await appendFile(path, toBase64(bytes), 'base64');
      }
    }
  } catch (error) {
    // The partial file may be what filled the disk.
    await Promise.allSettled([unlink(path)]);
    throw error;
  }
  return { uri: convertPathToUri(path), mimeType };
};

export async function removeTemporaryFilesBefore(timestampMs: number): Promise<void> {
  // `readDir` rejects for a missing directory.
  await mkdir(ROOT_DIRECTORY);
  for (const { name, path } of await readDir(ROOT_DIRECTORY)) {
    if (parseInt(name, 10) < timestampMs) {
      await unlink(path);
    }
  }
}
