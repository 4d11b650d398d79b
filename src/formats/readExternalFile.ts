import type { ExternalFile, FileService } from '../services/files';
import { checkLimit, FileError } from './fileError';
import { BYTES_PER_MB } from './limits';

/** Refuses a file above `limitMb` without loading it. */
export async function readExternalFile(
  files: FileService,
  file: ExternalFile,
  limitMb: number,
): Promise<Uint8Array> {
  const openedFile = await files.openFile(file).catch(throwUnreadableFileError);
  checkLimit('fileTooLarge', openedFile.byteCount / BYTES_PER_MB, limitMb);
  return openedFile.readBytes().catch(throwUnreadableFileError);
}

function throwUnreadableFileError(error: unknown): never {
  throw new FileError('unreadableFile', `Cannot read the file: ${String(error)}`);
}
