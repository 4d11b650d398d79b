import { copyFile, moveFile, read, stat } from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { Linking, Platform } from 'react-native';
import type { ExternalFile, FileService, OpenedFile } from '../../services/files';
import { createCachePath, MAX_TRANSFER_BYTE_COUNT } from './cache';
import { convertPathToUri, convertUriToPath, getFileName, isFileUri } from './fileUri';

const LOCAL_COPY_NAME = 'imported';

async function readBytes(path: string, byteCount: number): Promise<Uint8Array> {
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  while (offset < byteCount) {
    const length = Math.min(MAX_TRANSFER_BYTE_COUNT, byteCount - offset);
    const chunk = fromBase64(await read(path, length, offset, 'base64'));
    if (chunk.length === 0) {
      throw new Error(`File ended at byte ${offset} of ${byteCount}.`);
    }
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** A content URI has no path to `stat`, so it is copied to the cache first. */
async function openUri(uri: string): Promise<OpenedFile> {
  const path = isFileUri(uri) ? convertUriToPath(uri) : await createCachePath(LOCAL_COPY_NAME);
  if (!isFileUri(uri)) {
    await copyFile(uri, path);
  }
  const { size } = await stat(path);
  return { byteCount: size, readBytes: () => readBytes(path, size) };
}

/** iOS copies an incoming file to Documents/Inbox, where nothing would ever remove it. */
async function moveToCache(uri: string): Promise<string> {
  const path = await createCachePath(LOCAL_COPY_NAME);
  await moveFile(convertUriToPath(uri), path);
  return convertPathToUri(path);
}

async function receiveFile(uri: string): Promise<ExternalFile> {
  const localUri = Platform.OS === 'ios' ? await moveToCache(uri).catch(() => uri) : uri;
  return { uri: localUri, name: getFileName(uri) };
}

function isReadableUri(uri: string | null | undefined): uri is string {
  // On Android a file URI from another app could name this app's private files.
  return uri?.startsWith(Platform.OS === 'ios' ? 'file://' : 'content://') ?? false;
}

export function createExternalFileAccess(): Pick<
  FileService,
  'pickFile' | 'subscribeToIncomingFiles' | 'openFile'
> {
  const pickedByteCounts = new Map<string, number | null>();
  let hasReportedLaunchFile = false;

  return {
    async pickFile() {
      try {
        // A type filter would disable GPX files, which neither platform knows.
        const [{ uri, name, size }] = await pick({ type: types.allFiles });
        pickedByteCounts.set(uri, size);
        return { uri, name };
      } catch (error) {
        if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
          return null;
        }
        throw error;
      }
    },

    subscribeToIncomingFiles(listener) {
      let isSubscribed = true;

      async function reportFile(uri: string | null | undefined) {
        if (isReadableUri(uri)) {
          listener(await receiveFile(uri));
        }
      }

      Linking.getInitialURL().then((uri) => {
        if (isSubscribed && !hasReportedLaunchFile) {
          hasReportedLaunchFile = true;
          reportFile(uri);
        }
      });
      const subscription = Linking.addEventListener('url', ({ url }) => reportFile(url));
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },

    async openFile({ uri }) {
      // With the picker's size, a file above the caller's limit is refused without being copied.
      const byteCount = pickedByteCounts.get(uri);
      return byteCount
        ? { byteCount, readBytes: async () => (await openUri(uri)).readBytes() }
        : openUri(uri);
    },
  };
}
