import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FileTaskFailure } from '../../components/fileTask/FileTaskFailure';
import { FileTaskProgress } from '../../components/fileTask/FileTaskProgress';
import { useFileTask } from '../../components/fileTask/useFileTask';
import { Screen } from '../../components/Screen';
import { useFileActions } from '../../components/useFileActions';
import { FileError } from '../../formats/fileError';
import { useLanguage } from '../../i18n/useLanguage';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { useStores } from '../../stores/StoresProvider';
import { importFile } from './importFile';
import { ImportSummary } from './ImportSummary';

export function ImportScreen({ route, navigation }: ScreenProps<'Import'>) {
  const { file, projectId } = route.params;
  const { t } = useTranslation();
  const { files } = useServices();
  const stores = useStores();
  const language = useLanguage();
  const { pickAndImportFile } = useFileActions();
  const untitledName = t('common.untitledProject');
  const task = useFileTask(route.params, (_params, options) =>
    importFile(file, projectId, { files, stores, language, untitledName, ...options }),
  );

  const pickAction = {
    label: t('files.chooseAnother'),
    onPress: () => pickAndImportFile(projectId),
  };
  const restoreAction = {
    label: t('files.restore.action'),
    onPress: () => navigation.replace('Restore', { file }),
  };

  function renderSummaryButton(importedProjectId: string | null) {
    if (importedProjectId === null) {
      return <Button {...pickAction} />;
    }
    const openMap = () =>
      projectId
        ? navigation.goBack()
        : navigation.replace('Editor', { projectId: importedProjectId });
    return <Button label={t('files.import.openMap')} onPress={openMap} />;
  }

  return (
    <Screen title={t('files.import.title')}>
      {task.status === 'running' && (
        <FileTaskProgress
          icon={FileUp}
          title={t('files.import.running')}
          fileName={file.name}
          progress={task.progress}
        />
      )}
      {task.status === 'failed' && (
        <FileTaskFailure
          error={task.error}
          onRetry={task.retry}
          actions={[
            task.error instanceof FileError && task.error.code === 'backupFile'
              ? restoreAction
              : pickAction,
          ]}
        />
      )}
      {task.status === 'done' && (
        <ImportSummary
          result={task.result}
          isNewProject={!projectId}
          button={renderSummaryButton(task.result.projectId)}
        />
      )}
    </Screen>
  );
}
