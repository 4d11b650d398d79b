import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { IMAGE_SCALES } from '../../imageExport/imageRequest';
import { useServices } from '../../services/services';
import type { ExportFailure, ExportJob } from './useExportJob';

interface ExportFailureDialogProps {
  job: ExportJob;
  failure: ExportFailure;
  onStart(job: ExportJob): void;
  onClose(): void;
}

export function ExportFailureDialog({ job, failure, onStart, onClose }: ExportFailureDialogProps) {
  const { t } = useTranslation();
  const { system } = useServices();
  const cancelAction = { label: t('common.cancel'), onPress: onClose };
  const retryAction = { label: t('common.retry'), onPress: () => onStart(job) };
  const lowerScale = IMAGE_SCALES.find((scale) => scale === job.scale - 1);

  function openSettings() {
    onClose();
    void system.openAppSettings();
  }

  function getContent() {
    if (failure === 'permission') {
      return {
        message: t('imageExport.failures.permission.message'),
        actions: [
          { label: t('common.openSettings'), onPress: openSettings, variant: 'primary' as const },
          {
            label: t('imageExport.shareInstead'),
            onPress: () => onStart({ ...job, target: 'share' }),
          },
          { ...cancelAction, variant: 'text' as const },
        ],
      };
    }
    if (failure === 'render' && lowerScale) {
      return {
        message: t('imageExport.failures.render.tooLarge', { scale: job.scale }),
        actions: [
          cancelAction,
          {
            label: t('imageExport.retryAtScale', { scale: lowerScale }),
            onPress: () => onStart({ ...job, scale: lowerScale }),
          },
        ],
      };
    }
    return {
      message: t(`imageExport.failures.${failure}.message`),
      actions: [cancelAction, retryAction],
    };
  }

  return (
    <Dialog
      title={t(`imageExport.failures.${failure}.title`)}
      onClose={onClose}
      {...getContent()}
    />
  );
}
