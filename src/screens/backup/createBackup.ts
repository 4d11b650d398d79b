import type { TaskOptions } from '../../formats/task';
import type { FileService, TemporaryFile } from '../../services/files';
import { createFileName } from '../../services/temporaryFiles';
import type { Stores } from '../../stores/createStores';
import { getLoadedLibrary } from './getLoadedLibrary';

export interface BackupResult {
  file: TemporaryFile;
  projectCount: number;
  folderCount: number;
  /** What the storage could not read, and the backup therefore lacks. */
  damagedRecordCount: number;
  unreadableProjectCount: number;
}

/** Includes unsaved changes. Resolves to null where there is nothing to back up. */
export async function createBackup(
  stores: Stores,
  files: FileService,
  options: TaskOptions,
): Promise<BackupResult | null> {
  const { folders, projects, unreadableRecordCount } = await getLoadedLibrary(stores);
  if (projects.size + folders.length === 0) {
    return null;
  }
  let damagedRecordCount = unreadableRecordCount;
  let unreadableProjectCount = 0;

  // One project that cannot be read must not keep the others from being saved.
  async function readContent(projectId: string) {
    const content = await stores.libraryActions.readProjectContent(projectId).catch(() => null);
    damagedRecordCount += content?.unreadableRecordCount ?? 0;
    unreadableProjectCount += content ? 0 : 1;
    return content;
  }

  const { writeBackup } = await import('../../formats');
  const file = await files.writeTemporaryFile(
    createFileName(`Acreline ${formatLocalDate(new Date())}`, 'zip'),
    'application/zip',
    writeBackup({ folders, projects: [...projects.values()], readContent }, options),
  );
  if (unreadableProjectCount > 0 && unreadableProjectCount === projects.size) {
    throw new Error(`None of the ${projects.size} projects could be read.`);
  }
  const projectCount = projects.size - unreadableProjectCount;
  const folderCount = folders.length;
  return { file, projectCount, folderCount, damagedRecordCount, unreadableProjectCount };
}

/** Returns `YYYY-MM-DD`, so that backups sort by date. */
function formatLocalDate(date: Date): string {
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}
