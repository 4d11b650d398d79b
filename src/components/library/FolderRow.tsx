import { useNavigation } from '@react-navigation/native';
import FolderIcon from 'lucide-react-native/icons/folder';
import { useTranslation } from 'react-i18next';
import type { Folder } from '../../model/project';
import { IconTile } from '../IconTile';
import type { LibraryDialog } from './libraryDialog';
import { LibraryRow } from './LibraryRow';

interface FolderRowProps {
  folder: Folder;
  projectCount: number;
  onOpenDialog(dialog: LibraryDialog): void;
}

export function FolderRow({ folder, projectCount, onOpenDialog }: FolderRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LibraryRow
      picture={<IconTile icon={FolderIcon} size={40} />}
      name={folder.name}
      detailLines={[t('common.projectCount', { count: projectCount })]}
      onPress={() => navigation.navigate('Folder', { folderId: folder.id })}
      onOpenMenu={() => onOpenDialog({ type: 'folderMenu', folder })}
    />
  );
}
