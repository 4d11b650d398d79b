import { useTranslation } from 'react-i18next';
import type { Folder, Project } from '../../model/project';
import { useLibraryActions } from '../../stores/libraryStore';
import { showToast } from '../toast';

/** A moved project leaves the list, so a toast says where it went. A null `folder` is the top level. */
export function useMoveProject(): (project: Project, folder: Folder | null) => void {
  const { t } = useTranslation();
  const { moveProject } = useLibraryActions();
  return (project, folder) => {
    const folderId = folder?.id ?? null;
    if (folderId !== project.folderId) {
      moveProject(project.id, folderId);
      showToast({
        message: folder
          ? t('library.movedToFolder', { name: folder.name })
          : t('library.movedOutOfFolder'),
      });
    }
  };
}
