import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { Folder } from '../../model/project';
import { ActionMenu } from '../ActionMenu';
import type { LibraryDialog } from './libraryDialog';

interface FolderMenuProps {
  folder: Folder;
  onOpenDialog(dialog: LibraryDialog): void;
  onClose(): void;
}

export function FolderMenu({ folder, onOpenDialog, onClose }: FolderMenuProps) {
  const { t } = useTranslation();
  return (
    <ActionMenu
      title={folder.name}
      onClose={onClose}
      items={[
        {
          label: t('library.rename'),
          icon: Pencil,
          onPress: () => onOpenDialog({ type: 'renameFolder', folder }),
        },
        {
          label: t('common.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: () => onOpenDialog({ type: 'deleteFolder', folder }),
        },
      ]}
    />
  );
}
