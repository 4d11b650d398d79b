import type { RestoreCounts } from '../../formats/backup/restoreBackup';
import { MAX_BACKUP_MB } from '../../formats/limits';
import { readExternalFile } from '../../formats/readExternalFile';
import type { TaskOptions } from '../../formats/task';
import { MAX_PROJECT_NAME_LENGTH } from '../../model/limits';
import { truncateText } from '../../model/names';
import type { ExternalFile, FileService } from '../../services/files';
import type { Stores } from '../../stores/createStores';
import { getLoadedLibrary } from './getLoadedLibrary';

interface RestoreContext extends TaskOptions {
  files: FileService;
  stores: Stores;
  /** Translates "`name` (restored)". */
  formatCopyName(name: string): string;
}

export async function restoreFile(
  file: ExternalFile,
  { files, stores, formatCopyName, ...options }: RestoreContext,
): Promise<RestoreCounts> {
  const bytes = await readExternalFile(files, file, MAX_BACKUP_MB);
  const { restoreBackup } = await import('../../formats');
  const { folders, projects } = await getLoadedLibrary(stores);
  const maxNameLength = MAX_PROJECT_NAME_LENGTH - formatCopyName('').length;
  const target = {
    folders,
    projects: projects.values(),
    readProjectContent: stores.libraryActions.readProjectContent,
    addProjects: stores.libraryActions.addProjects,
    createCopyName: (name: string) => formatCopyName(truncateText(name, maxNameLength)),
  };
  return restoreBackup(bytes, target, options);
}
