import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ExternalFile } from '../services/files';
import { useServices } from '../services/services';
import { showToast } from './toast';

interface FileActions {
  /** Adds the picked file to the project with `projectId`, or to a new project. */
  pickAndImportFile(projectId?: string): Promise<void>;
  pickAndRestoreBackup(): Promise<void>;
}

/** Opens the system file picker, then the screen that reads the file. Neither action rejects. */
export function useFileActions(): FileActions {
  const { files } = useServices();
  const navigation = useNavigation();
  const { t } = useTranslation();

  async function pickFile(): Promise<ExternalFile | null> {
    try {
      return await files.pickFile();
    } catch {
      showToast({ message: t('files.pickerFailed') });
      return null;
    }
  }

  return {
    async pickAndImportFile(projectId) {
      const file = await pickFile();
      if (file) {
        navigation.navigate('Import', { file, projectId });
      }
    },
    async pickAndRestoreBackup() {
      const file = await pickFile();
      if (file) {
        navigation.navigate('Restore', { file });
      }
    },
  };
}
