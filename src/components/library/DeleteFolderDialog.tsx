import { useTranslation } from 'react-i18next';
import type { Folder } from '../../model/project';
import { useLibrary, useLibraryActions } from '../../stores/libraryStore';
import { Dialog } from '../Dialog';
import { countProjectsByFolder } from './libraryItems';

interface DeleteFolderDialogProps {
  folder: Folder;
  onClose(): void;
}

export function DeleteFolderDialog({ folder: { id, name }, onClose }: DeleteFolderDialogProps) {
  const { t } = useTranslation();
  const { deleteFolder } = useLibraryActions();
  const count = useLibrary((library) => countProjectsByFolder(library.projects).get(id) ?? 0);

  function confirmDeletion(projectHandling: 'moveProjects' | 'deleteProjects') {
    onClose();
    deleteFolder(id, projectHandling);
  }

  return count === 0 ? (
    <Dialog
      title={t('library.deleteFolder.title')}
      message={t('library.deleteFolder.emptyMessage', { name })}
      onClose={onClose}
      actions={[
        { label: t('common.cancel'), onPress: onClose },
        {
          label: t('common.delete'),
          variant: 'danger',
          onPress: () => confirmDeletion('moveProjects'),
        },
      ]}
    />
  ) : (
    <Dialog
      title={t('library.deleteFolder.title')}
      message={t('library.deleteFolder.message', { name, count })}
      onClose={onClose}
      actions={[
        {
          label: t('library.deleteFolder.keepProjects'),
          onPress: () => confirmDeletion('moveProjects'),
        },
        {
          label: t('library.deleteFolder.deleteProjects'),
          variant: 'danger',
          onPress: () => confirmDeletion('deleteProjects'),
        },
        { label: t('common.cancel'), variant: 'text', onPress: onClose },
      ]}
    />
  );
}
