import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useFileActions } from '../../components/useFileActions';
import { FieldIllustration } from './FieldIllustration';

export function Welcome({ onNewProject }: { onNewProject(): void }) {
  const { t } = useTranslation();
  const { pickAndImportFile } = useFileActions();
  return (
    <EmptyState
      illustration={<FieldIllustration />}
      title={t('library.empty.title')}
      message={t('library.empty.message')}
      footnote={t('library.empty.privacy')}
    >
      <Button icon={Plus} label={t('library.empty.action')} onPress={onNewProject} />
      <Button variant="text" label={t('library.importFile')} onPress={pickAndImportFile} />
    </EmptyState>
  );
}
