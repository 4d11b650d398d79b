import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { LibraryDialog } from '../../components/library/libraryDialog';
import { getHomeItems } from '../../components/library/libraryItems';
import { LibraryList } from '../../components/library/LibraryList';
import { LibraryWarnings } from '../../components/library/LibraryWarnings';
import { NewProjectButton } from '../../components/library/NewProjectButton';
import { useListedProjects } from '../../components/library/useListedProjects';
import { SearchField } from '../../components/SearchField';
import { useLibrary } from '../../stores/libraryStore';
import { SPACING } from '../../theme/tokens';
import { Welcome } from './Welcome';

export function HomeContent({ onOpenDialog }: { onOpenDialog(dialog: LibraryDialog): void }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const folders = useLibrary((library) => library.folders);
  const projects = useListedProjects();
  const [query, setQuery] = useState('');
  const items = useMemo(() => getHomeItems(folders, projects, query), [folders, projects, query]);
  const openNewProject = () => onOpenDialog({ type: 'newProject', folderId: null });

  if (folders.length === 0 && projects.size === 0 && query === '') {
    return (
      <>
        <LibraryWarnings />
        <Welcome onNewProject={openNewProject} />
      </>
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('library.searchProjects')}
        />
      </View>
      <LibraryWarnings />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={insets.top}
        style={styles.results}
      >
        {items.length > 0 ? (
          <LibraryList items={items} onOpenDialog={onOpenDialog} />
        ) : (
          <EmptyState
            icon={SearchX}
            title={t('library.noResults.title')}
            message={t('library.noResults.message')}
          >
            <Button
              variant="tonal"
              label={t('library.noResults.action')}
              onPress={() => setQuery('')}
            />
          </EmptyState>
        )}
      </KeyboardAvoidingView>
      {query === '' && <NewProjectButton onPress={openNewProject} />}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  results: { flex: 1 },
});
