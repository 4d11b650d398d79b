import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import { useFileActions } from '../../components/useFileActions';
import { SPACING } from '../../theme/tokens';
import { FieldIllustration } from './FieldIllustration';

export function Welcome({ onNewProject }: { onNewProject(): void }) {
  const { t } = useTranslation();
  const { pickAndImportFile } = useFileActions();
  return (
    <>
      <EmptyState
        illustration={<FieldIllustration />}
        title={t('library.empty.title')}
        message={t('library.empty.message')}
      >
        <Button icon={Plus} label={t('library.empty.action')} onPress={onNewProject} />
        <Button variant="text" label={t('library.importFile')} onPress={pickAndImportFile} />
      </EmptyState>
      <Text variant="caption" color="textSecondary" style={styles.privacyNote}>
        {t('library.empty.privacy')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  privacyNote: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, textAlign: 'center' },
});
