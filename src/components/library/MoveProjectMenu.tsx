import FolderIcon from 'lucide-react-native/icons/folder';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import House from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';
import type { Project } from '../../model/project';
import { useLibrary } from '../../stores/libraryStore';
import { ActionMenu } from '../ActionMenu';
import type { LibraryDialog } from './libraryDialog';
import { sortFolders } from './libraryItems';
import { useMoveProject } from './useMoveProject';

interface MoveProjectMenuProps {
  project: Project;
  onOpenDialog(dialog: LibraryDialog): void;
  onClose(): void;
}

export function MoveProjectMenu({ project, onOpenDialog, onClose }: MoveProjectMenuProps) {
  const { t } = useTranslation();
  const folders = useLibrary((library) => library.folders);
  const moveProject = useMoveProject();

  const destinations = [null, ...sortFolders(folders)].map((folder) => ({
    label: folder?.name ?? t('library.noFolder'),
    icon: folder ? FolderIcon : House,
    isSelected: (folder?.id ?? null) === project.folderId,
    onPress: () => moveProject(project, folder),
  }));

  return (
    <ActionMenu
      title={t('library.move')}
      onClose={onClose}
      items={[
        ...destinations,
        {
          label: t('library.newFolder'),
          icon: FolderPlus,
          onPress: () => onOpenDialog({ type: 'newFolder', project }),
        },
      ]}
    />
  );
}
