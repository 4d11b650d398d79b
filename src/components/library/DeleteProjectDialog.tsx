import { useTranslation } from 'react-i18next';
import type { Project } from '../../model/project';
import { useLibraryActions } from '../../stores/libraryStore';
import { Dialog } from '../Dialog';

interface DeleteProjectDialogProps {
  project: Project;
  onClose(): void;
}

export function DeleteProjectDialog({ project, onClose }: DeleteProjectDialogProps) {
  const { t } = useTranslation();
  const { deleteProject } = useLibraryActions();

  function confirmDeletion() {
    onClose();
    deleteProject(project.id);
  }

  return (
    <Dialog
      title={t('library.deleteProject.title')}
      message={t('library.deleteProject.message', { name: project.name })}
      onClose={onClose}
      actions={[
        { label: t('common.cancel'), onPress: onClose },
        { label: t('common.delete'), variant: 'danger', onPress: confirmDeletion },
      ]}
    />
  );
}
