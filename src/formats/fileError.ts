/** Each code has a title and a message under `files.errors` in the translations. */
export type FileErrorCode =
  | 'unreadableFile'
  | 'emptyFile'
  | 'truncatedFile'
  | 'damagedFile'
  | 'unknownFormat'
  | 'spreadsheetFile'
  | 'shapefile'
  | 'linkOnly'
  | 'noFeatures'
  | 'noCoordinateColumns'
  | 'unclosedQuote'
  | 'unsupportedCrs'
  | 'missingCrs'
  | 'fileTooLarge'
  | 'unpackedTooLarge'
  | 'tooManyItems'
  | 'nestingTooDeep'
  | 'backupFile'
  | 'notBackupFile'
  | 'newerBackup'
  | 'backupTooLarge';

interface FileErrorParameters {
  /** The limit that the file exceeds. */
  limit?: number;
  crsName?: string;
}

/** A refusal to read or write a file. `parameters` are interpolated into the user's message. */
export class FileError extends Error {
  override readonly name = 'FileError';
  readonly code: FileErrorCode;
  readonly parameters: FileErrorParameters;

  constructor(code: FileErrorCode, message: string, parameters: FileErrorParameters = {}) {
    super(message);
    this.code = code;
    this.parameters = parameters;
  }
}

/** Throws a FileError with `code` when `value` exceeds `limit`. */
export function checkLimit(code: FileErrorCode, value: number, limit: number): void {
  if (value > limit) {
    throw new FileError(code, `${code}: value ${value} exceeds limit ${limit}.`, { limit });
  }
}
