import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Copy from 'lucide-react-native/icons/copy';
import Folder from 'lucide-react-native/icons/folder';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CountGroup } from '../../components/fileTask/CountGroup';
import { FileTaskFailure } from '../../components/fileTask/FileTaskFailure';
import { FileTaskProgress } from '../../components/fileTask/FileTaskProgress';
import { FileTaskSummary } from '../../components/fileTask/FileTaskSummary';
import { useFileTask } from '../../components/fileTask/useFileTask';
import { Screen } from '../../components/Screen';
import { useFileActions } from '../../components/useFileActions';
import type { RestoreCounts } from '../../formats/backup/restoreBackup';
import { FileError } from '../../formats/fileError';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { useStores } from '../../stores/StoresProvider';
import { restoreFile } from './restoreFile';

export function RestoreScreen({ route, navigation }: ScreenProps<'Restore'>) {
  const { file } = route.params;
  const { t } = useTranslation();
  const { files } = useServices();
  const stores = useStores();
  const { pickAndRestoreBackup } = useFileActions();
  const formatCopyName = (name: string) => t('files.restore.copyName', { name });
  const task = useFileTask(route.params, (_params, options) =>
    restoreFile(file, { files, stores, formatCopyName, ...options }),
  );

  const pickAction = { label: t('files.chooseAnother'), onPress: pickAndRestoreBackup };
  const importAction = {
    label: t('files.import.action'),
    onPress: () => navigation.replace('Import', { file }),
  };

  return (
    <Screen title={t('files.restore.title')}>
      {task.status === 'running' && (
        <FileTaskProgress
          icon={ArchiveRestore}
          title={t('files.restore.running')}
          fileName={file.name}
          progress={task.progress}
        />
      )}
      {task.status === 'failed' && (
        <FileTaskFailure
          error={task.error}
          onRetry={task.retry}
          actions={
            task.error instanceof FileError && task.error.code === 'notBackupFile'
              ? [importAction, pickAction]
              : [pickAction]
          }
        />
      )}
      {task.status === 'done' && (
        <RestoreSummary counts={task.result} onDone={navigation.popToTop} />
      )}
    </Screen>
  );
}

function RestoreSummary({ counts, onDone }: { counts: RestoreCounts; onDone(): void }) {
  const { t } = useTranslation();
  const { addedProjects, copiedProjects, skippedProjects, addedFolders } = counts;
  const hasAdditions = addedProjects + copiedProjects + addedFolders > 0;
  return (
    <FileTaskSummary
      title={t(hasAdditions ? 'files.restore.done' : 'files.restore.nothingNew')}
      message={t(hasAdditions ? 'files.restore.doneMessage' : 'files.restore.nothingNewMessage')}
      button={<Button label={t('files.restore.showProjects')} onPress={onDone} />}
    >
      <CountGroup
        rows={[
          { icon: MapIcon, title: t('files.restore.addedProjects'), count: addedProjects },
          {
            icon: Copy,
            title: t('files.restore.copiedProjects'),
            subtitle: t('files.restore.copiedReason'),
            count: copiedProjects,
          },
          { icon: CheckCheck, title: t('files.restore.skippedProjects'), count: skippedProjects },
          { icon: Folder, title: t('files.restore.addedFolders'), count: addedFolders },
        ]}
      />
    </FileTaskSummary>
  );
}
