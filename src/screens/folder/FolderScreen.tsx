import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import type { LibraryDialog } from '../../components/library/libraryDialog';
import { LibraryDialogHost } from '../../components/library/LibraryDialogHost';
import { getFolderItems } from '../../components/library/libraryItems';
import { LibraryList } from '../../components/library/LibraryList';
import { LibraryWarnings } from '../../components/library/LibraryWarnings';
import { NewProjectButton } from '../../components/library/NewProjectButton';
import { useListedProjects } from '../../components/library/useListedProjects';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useLibrary } from '../../stores/libraryStore';

export function FolderScreen({ navigation, route }: ScreenProps<'Folder'>) {
  const { folderId } = route.params;
  const { t } = useTranslation();
  const folder = useLibrary((library) => library.folders.find(({ id }) => id === folderId));
  const projects = useListedProjects();
  const items = useMemo(() => getFolderItems(projects, folderId), [projects, folderId]);
  const [dialog, setDialog] = useState<LibraryDialog | null>(null);
  const openNewProject = () => setDialog({ type: 'newProject', folderId });

  const isDeleted = !folder;
  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  if (isDeleted) {
    return null;
  }

  return (
    <Screen
      title={folder.name}
      right={
        <IconButton
          icon={Ellipsis}
          accessibilityLabel={t('library.optionsFor', { name: folder.name })}
          onPress={() => setDialog({ type: 'folderMenu', folder })}
        />
      }
    >
      <LibraryWarnings />
      {items.length > 0 ? (
        <>
          <LibraryList items={items} onOpenDialog={setDialog} />
          <NewProjectButton onPress={openNewProject} />
        </>
      ) : (
        <EmptyState
          icon={FolderOpen}
          title={t('library.emptyFolder.title')}
          message={t('library.emptyFolder.message')}
        >
          <Button icon={Plus} label={t('library.newProject')} onPress={openNewProject} />
        </EmptyState>
      )}
      {dialog && <LibraryDialogHost dialog={dialog} onChange={setDialog} />}
    </Screen>
  );
}
