import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useProject } from '../../stores/libraryStore';
import { useProjectDocument } from '../../stores/useProjectDocument';
import { useTheme } from '../../theme/theme';
import { EditorSession } from './EditorSession';

export function EditorScreen({ route }: ScreenProps<'Editor'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const project = useProject(route.params.projectId);
  const documentState = useProjectDocument(route.params.projectId);

  if (project && documentState.status === 'ready') {
    return <EditorSession project={project} document={documentState.document} />;
  }
  return (
    <Screen title={project?.name ?? ''}>
      {documentState.status === 'failed' ? (
        <EmptyState
          icon={CircleAlert}
          tone="warning"
          title={t('editor.loadFailed.title')}
          message={t('editor.loadFailed.message')}
        >
          <Button label={t('common.retry')} onPress={documentState.retry} />
        </EmptyState>
      ) : (
        <ActivityIndicator
          accessibilityLabel={t('common.loading')}
          size="large"
          color={colors.primary}
          style={styles.spinner}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
