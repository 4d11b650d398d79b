import type { Language } from '../model/settings';
import { MANIFEST_PATH } from './backup/backupFormat';
import { buildMapFile } from './buildMapFile';
import { isZipArchive, listZipEntries } from './decoding/zipArchive';
import { checkLimit, FileError } from './fileError';
import { BYTES_PER_MB, MAX_MAP_FILE_MB } from './limits';
import type { MapFile } from './mapFile';
import { readArchive } from './readArchive';
import { readTextFile } from './readTextFile';
import { createTask, type TaskOptions } from './task';

interface ParseOptions extends TaskOptions {
  /** Selects the Windows code page for text that is not Unicode. */
  language?: Language;
}

/**
 * Reads KML, KMZ, GPX, GeoJSON or CSV, recognised by content. Rejects with a FileError. The result
 * has at least one shape, marker or skipped item.
 */
export async function parseMapFile(
  bytes: Uint8Array,
  { language = 'en', ...taskOptions }: ParseOptions = {},
): Promise<MapFile> {
  const task = createTask(taskOptions);
  const entries = isZipArchive(bytes) ? listZipEntries(bytes) : null;
  if (entries?.some(({ name }) => name === MANIFEST_PATH)) {
    throw new FileError('backupFile', `The archive contains ${MANIFEST_PATH}.`);
  }
  checkLimit('fileTooLarge', bytes.length / BYTES_PER_MB, MAX_MAP_FILE_MB);

  const readTask = task.createSubtask(0, 0.8);
  const document = entries
    ? await readArchive(entries, language, readTask)
    : await readTextFile(bytes, { language, archivePaths: [] }, readTask);
  if (document.features.length === 0) {
    if (document.skippedItems.length === 0) {
      throw new FileError('noFeatures', 'The document has no features.');
    }
    if (document.skippedItems.every(({ reason }) => reason === 'link')) {
      throw new FileError('linkOnly', 'The document has only NetworkLink elements.');
    }
  }
  return buildMapFile(document, task.createSubtask(0.8, 1));
}
