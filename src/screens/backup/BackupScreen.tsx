import Archive from 'lucide-react-native/icons/archive';
import Folder from 'lucide-react-native/icons/folder';
import MapIcon from 'lucide-react-native/icons/map';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { CountGroup } from '../../components/fileTask/CountGroup';
import { FileTaskFailure } from '../../components/fileTask/FileTaskFailure';
import { FileTaskProgress } from '../../components/fileTask/FileTaskProgress';
import { FileTaskSummary } from '../../components/fileTask/FileTaskSummary';
import { useFileTask } from '../../components/fileTask/useFileTask';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/toast';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { useStores } from '../../stores/StoresProvider';
import { createBackup, type BackupResult } from './createBackup';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>) {
  const { t } = useTranslation();
  const { files } = useServices();
  const task = useFileTask(useStores(), (stores, options) => createBackup(stores, files, options));
  return (
    <Screen title={t('files.backup.title')}>
      {task.status === 'running' && (
        <FileTaskProgress
          icon={Archive}
          title={t('files.backup.running')}
          progress={task.progress}
        />
      )}
      {task.status === 'failed' && <FileTaskFailure error={task.error} onRetry={task.retry} />}
      {task.status === 'done' &&
        (task.result ? (
          <BackupSummary result={task.result} />
        ) : (
          <EmptyState
            icon={Archive}
            title={t('files.backup.emptyTitle')}
            message={t('files.backup.emptyMessage')}
          >
            <Button label={t('common.close')} onPress={navigation.goBack} />
          </EmptyState>
        ))}
    </Screen>
  );
}

function BackupSummary({ result }: { result: BackupResult }) {
  const { t } = useTranslation();
  const { share } = useServices();
  const { file, projectCount, folderCount, damagedRecordCount, unreadableProjectCount } = result;
  const shareBackup = () =>
    share.shareFile(file).catch(() => showToast({ message: t('files.shareFailed') }));
  return (
    <FileTaskSummary
      title={t('files.backup.done')}
      message={t('files.backup.advice')}
      button={<Button icon={Share} label={t('files.backup.share')} onPress={shareBackup} />}
    >
      {damagedRecordCount + unreadableProjectCount > 0 && (
        <Banner message={t('files.backup.incomplete')} />
      )}
      <CountGroup
        rows={[
          { icon: MapIcon, title: t('files.backup.projects'), count: projectCount },
          { icon: Folder, title: t('files.backup.folders'), count: folderCount },
        ]}
      />
      <CountGroup
        title={t('files.skipped.title')}
        rows={[
          { title: t('files.backup.damagedRecords'), count: damagedRecordCount },
          { title: t('files.backup.unreadableProjects'), count: unreadableProjectCount },
        ]}
      />
    </FileTaskSummary>
  );
}
