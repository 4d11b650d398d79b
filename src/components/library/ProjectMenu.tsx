import Copy from 'lucide-react-native/icons/copy';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { MAX_PROJECT_NAME_LENGTH } from '../../model/limits';
import { normalizeName } from '../../model/names';
import type { Project } from '../../model/project';
import { useLibraryActions } from '../../stores/libraryStore';
import { ActionMenu } from '../ActionMenu';
import { showToast } from '../toast';
import type { LibraryDialog } from './libraryDialog';

interface ProjectMenuProps {
  project: Project;
  onOpenDialog(dialog: LibraryDialog): void;
  onClose(): void;
}

export function ProjectMenu({ project, onOpenDialog, onClose }: ProjectMenuProps) {
  const { t } = useTranslation();
  const { duplicateProject } = useLibraryActions();

  async function addCopy() {
    // A name at the limit is shortened, so that the copy's suffix still fits.
    const maxLength = MAX_PROJECT_NAME_LENGTH - t('library.copyName', { name: '' }).length;
    const copyName = t('library.copyName', { name: normalizeName(project.name, maxLength) });
    showToast({ message: t('library.duplicating') });
    try {
      await duplicateProject(project.id, copyName);
      showToast({ message: t('library.duplicated') });
    } catch {
      showToast({ message: t('library.duplicateFailed') });
    }
  }

  return (
    <ActionMenu
      title={project.name}
      onClose={onClose}
      items={[
        {
          label: t('library.rename'),
          icon: Pencil,
          onPress: () => onOpenDialog({ type: 'renameProject', project }),
        },
        {
          label: t('library.move'),
          icon: FolderInput,
          onPress: () => onOpenDialog({ type: 'moveProject', project }),
        },
        { label: t('library.duplicate'), icon: Copy, onPress: addCopy },
        {
          label: t('common.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: () => onOpenDialog({ type: 'deleteProject', project }),
        },
      ]}
    />
  );
}
