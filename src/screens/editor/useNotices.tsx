import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { hideToast, showToast } from '../../components/toast';
import { useServices } from '../../services/services';
import type { EditorNotice } from '../../stores/editor/editor';

type LocationProblem = 'locationDenied' | 'locationApproximate';

/** Presents the editor's notices: a dialog where the user has to act, and otherwise a toast. */
export function useNotices(): { notify(notice: EditorNotice): void; dialog: ReactNode } {
  const { t } = useTranslation();
  const { system } = useServices();
  const [locationProblem, setLocationProblem] = useState<LocationProblem | null>(null);

  // A toast's Undo must not outlive the history that it acts on.
  useEffect(() => hideToast, []);

  function notify(notice: EditorNotice): void {
    if (notice.type === 'locationDenied' || notice.type === 'locationApproximate') {
      setLocationProblem(notice.type);
    } else {
      showToast({
        message: t(`editor.notices.${notice.type}`),
        action: 'undo' in notice ? { label: t('common.undo'), onPress: notice.undo } : undefined,
      });
    }
  }

  const closeDialog = () => setLocationProblem(null);

  function openSettings(): void {
    closeDialog();
    void system.openAppSettings();
  }

  const dialog = locationProblem && (
    <Dialog
      title={t(`editor.${locationProblem}.title`)}
      message={t(`editor.${locationProblem}.message`)}
      actions={[
        { label: t('common.cancel'), onPress: closeDialog },
        { label: t('common.openSettings'), onPress: openSettings },
      ]}
      onClose={closeDialog}
    />
  );
  return { notify, dialog };
}
