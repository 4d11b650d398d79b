/** A file that the user picked or opened from another app. */
export interface ExternalFile {
  uri: string;
  /** Null where the source gives none. */
  name: string | null;
}

export interface OpenedFile {
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface TemporaryFile {
  uri: string;
  mimeType: string;
}

export interface FileService {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<ExternalFile | null>;
  /** Reports files sent with "Open with", including the one that launched the app. */
  subscribeToIncomingFiles(listener: (file: ExternalFile) => void): () => void;
  /** Gives the size before any content is loaded into memory. */
  openFile(file: ExternalFile): Promise<OpenedFile>;
  /**
   * Writes `chunks` in order to a new cache file that other apps can read. `fileName` must come
   * from `createFileName`. An earlier file of the same name is not replaced.
   */
  writeTemporaryFile(
    fileName: string,
    mimeType: string,
    chunks: Iterable<Uint8Array> | AsyncIterable<Uint8Array>,
  ): Promise<TemporaryFile>;
  /** Removes the temporary files and local copies that were created before `timestampMs`. */
  removeTemporaryFilesBefore(timestampMs: number): Promise<void>;
}

export interface GalleryService {
  /** Asks for add-only permission where the platform needs it. Rejects on any other failure. */
  saveImage(file: TemporaryFile): Promise<'saved' | 'denied'>;
}

export interface ShareService {
  /** Opens the system share sheet. Also resolves when the user cancels. */
  shareFile(file: TemporaryFile): Promise<void>;
}
