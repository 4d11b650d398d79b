import { act } from '@testing-library/react-native';

const MAX_FILE_NAME_BYTE_COUNT = 255;

export function createFakeFiles() {
  /** `{ name, bytes, createdAtMs }` by URI. Only temporary files have `createdAtMs`. */
  const storedFiles = new Map();
  const listeners = new Set();
  let fileCount = 0;
  let pickedFile = null;
  let launchFile = null;

  function addExternalFile(name, content) {
    const uri = `content://documents/${fileCount++}`;
    storedFiles.set(uri, { name, bytes: new Uint8Array(Buffer.from(content)) });
    return { uri, name };
  }

  function getStoredFile({ uri }) {
    if (!storedFiles.has(uri)) {
      throw new Error(`ENOENT: ${uri}`);
    }
    return storedFiles.get(uri);
  }

  return {
    storedFiles,
    getStoredFile,
    /** The next `pickFile` call resolves to this file. `content` is a string or bytes. */
    setPickedFile(name, content) {
      pickedFile = addExternalFile(name, content);
    },
    /** Simulates "Open with". Before the app has subscribed, this is the launch file. */
    async sendIncomingFile(name, content) {
      const file = addExternalFile(name, content);
      launchFile = listeners.size === 0 ? file : null;
      await act(async () => listeners.forEach((listener) => listener(file)));
    },
    pickFile: jest.fn(async () => {
      const file = pickedFile;
      pickedFile = null;
      return file;
    }),
    subscribeToIncomingFiles(listener) {
      listeners.add(listener);
      if (launchFile) {
        Promise.resolve(launchFile).then(listener);
        launchFile = null;
      }
      return () => listeners.delete(listener);
    },
    openFile: jest.fn(async (file) => {
      const { bytes } = getStoredFile(file);
      return { byteCount: bytes.length, readBytes: async () => bytes };
    }),
    writeTemporaryFile: jest.fn(async (name, mimeType, chunks) => {
      // The share library fails on `#`, `?` and `%`; the file system on the rest.
      if (/[/#?%\0]/.test(name) || Buffer.byteLength(name) > MAX_FILE_NAME_BYTE_COUNT) {
        throw new Error(`Invalid file name: ${name}`);
      }
      const buffers = [];
      for await (const chunk of chunks) {
        buffers.push(Buffer.from(chunk));
      }
      const uri = `file:///cache/${fileCount++}/${name}`;
      const bytes = new Uint8Array(Buffer.concat(buffers));
      storedFiles.set(uri, { name, bytes, createdAtMs: Date.now() });
      return { uri, mimeType };
    }),
    async removeTemporaryFilesBefore(timestampMs) {
      for (const [uri, { createdAtMs }] of storedFiles) {
        if (createdAtMs < timestampMs) {
          storedFiles.delete(uri);
        }
      }
    },
  };
}

function readTemporaryFile(files, file) {
  const { name, bytes } = files.getStoredFile(file);
  return { name, mimeType: file.mimeType, bytes };
}

/** `savedImages` lists `{ name, mimeType, bytes }`. Assign `isDenied` to refuse the permission. */
export function createFakeGallery(files) {
  const gallery = {
    isDenied: false,
    savedImages: [],
    saveImage: jest.fn(async (file) => {
      if (gallery.isDenied) {
        return 'denied';
      }
      if (!file.uri.endsWith('.png')) {
        throw new Error(`Expected a .png URI, received ${file.uri}.`);
      }
      gallery.savedImages.push(readTemporaryFile(files, file));
      return 'saved';
    }),
  };
  return gallery;
}

/** `sharedFiles` lists `{ name, mimeType, bytes }`. */
export function createFakeShare(files) {
  const sharedFiles = [];
  return {
    sharedFiles,
    shareFile: jest.fn(async (file) => {
      sharedFiles.push(readTemporaryFile(files, file));
    }),
  };
}
