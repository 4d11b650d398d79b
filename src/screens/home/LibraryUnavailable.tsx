import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useStoreListing } from '../../components/useStoreListing';
import { useLibraryActions } from '../../stores/libraryStore';

export function LibraryUnavailable({ reason }: { reason: 'unreadable' | 'newerVersion' }) {
  const { t } = useTranslation();
  const { reload } = useLibraryActions();
  const { openStorePage } = useStoreListing();

  return reason === 'newerVersion' ? (
    <EmptyState
      icon={CircleArrowUp}
      title={t('library.newerVersion.title')}
      message={t('library.newerVersion.message')}
    >
      <Button label={t('library.newerVersion.action')} onPress={openStorePage} />
    </EmptyState>
  ) : (
    <EmptyState
      icon={TriangleAlert}
      tone="warning"
      title={t('library.unreadable.title')}
      message={t('library.unreadable.message')}
    >
      <Button label={t('common.retry')} onPress={reload} />
    </EmptyState>
  );
}
