import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLibrary, useLibraryActions } from '../../stores/libraryStore';
import { FolderChips } from './FolderChips';
import { sortFolders } from './libraryItems';
import { NameDialog } from './NameDialog';

interface NewProjectDialogProps {
  initialFolderId: string | null;
  onClose(): void;
}

export function NewProjectDialog({ initialFolderId, onClose }: NewProjectDialogProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const folders = useLibrary((library) => library.folders);
  const { createProject } = useLibraryActions();
  const [folderId, setFolderId] = useState(initialFolderId);

  function createAndOpenProject(name: string) {
    navigation.navigate('Editor', { projectId: createProject({ name, folderId }).id });
  }

  return (
    <NameDialog
      title={t('library.newProject')}
      subject="project"
      onSubmit={createAndOpenProject}
      onClose={onClose}
    >
      {folders.length > 0 && (
        <FolderChips folders={sortFolders(folders)} folderId={folderId} onChange={setFolderId} />
      )}
    </NameDialog>
  );
}
