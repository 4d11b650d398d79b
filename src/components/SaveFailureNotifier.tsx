import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveStatus } from '../stores/saveStatusStore';
import { showToast } from './toast';

/** Shows a toast for each failed write. */
export function SaveFailureNotifier() {
  const { t } = useTranslation();
  const failureCount = useSaveStatus((status) => status.failureCount);
  const showFailure = useEffectEvent(() => showToast({ message: t('common.changeNotSaved') }));

  useEffect(() => {
    if (failureCount > 0) {
      showFailure();
    }
  }, [failureCount]);

  return null;
}
