import { truncateText } from '../model/names';
import type { FileService } from './files';

/** File systems allow 255 bytes, and a code point takes up to 4. */
const MAX_BASE_NAME_LENGTH = 60;
const FALLBACK_BASE_NAME = 'Acreline';

/** Another app may read a shared file long after the share sheet has closed. */
const TEMPORARY_FILE_LIFETIME_MS = 24 * 60 * 60 * 1000;

/** Reserved in paths or URIs, control characters, bidirectional overrides and lone surrogates. */
const UNSAFE_CHARACTERS =
  // eslint-disable-next-line no-control-regex -- Control characters are the target.
  /[/\\:*?"<>|#%\u0000-\u001F\u007F-\u009F\u202A-\u202E\u2066-\u2069\uD800-\uDFFF]/gu;

/** Returns a file name that is safe in a path and in a `file://` URI. `extension` has no dot. */
export function createFileName(userText: string, extension: string): string {
  const safeText = userText
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const baseName = truncateText(safeText, MAX_BASE_NAME_LENGTH).replace(/[. ]+$/, '');
  return `${baseName || FALLBACK_BASE_NAME}.${extension}`;
}

export function removeExpiredFiles(files: FileService): Promise<void> {
  return files.removeTemporaryFilesBefore(Date.now() - TEMPORARY_FILE_LIFETIME_MS);
}
