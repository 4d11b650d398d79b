import SaveOff from 'lucide-react-native/icons/save-off';
import { useTranslation } from 'react-i18next';
import { useRetrySave, useSaveStatus } from '../stores/saveStatusStore';
import { Banner } from './Banner';

/** Shows from a failed write until a later one succeeds. */
export function UnsavedChangesBanner() {
  const { t } = useTranslation();
  const hasUnsavedChanges = useSaveStatus((status) => status.hasUnsavedChanges);
  const retrySave = useRetrySave();
  return hasUnsavedChanges ? (
    <Banner
      icon={SaveOff}
      message={t('common.unsavedChanges')}
      action={{ label: t('common.retry'), onPress: retrySave }}
    />
  ) : null;
}
