import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileX from 'lucide-react-native/icons/file-x';
import Globe from 'lucide-react-native/icons/globe';
import Link from 'lucide-react-native/icons/link';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { FileError, type FileErrorCode } from '../../formats/fileError';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

interface FailureAction {
  label: string;
  onPress(): void;
}

interface FileTaskFailureProps {
  error: unknown;
  /** Offered unless `error` is a refusal, which would only be repeated. */
  onRetry(): void;
  /** What the user can do about a refusal, the most likely first. */
  actions?: FailureAction[];
}

const ERROR_ICONS: Partial<Record<FileErrorCode, LucideIcon>> = {
  unknownFormat: FileQuestionMark,
  shapefile: FileQuestionMark,
  notBackupFile: FileQuestionMark,
  spreadsheetFile: FileSpreadsheet,
  noCoordinateColumns: FileSpreadsheet,
  unclosedQuote: FileSpreadsheet,
  unsupportedCrs: Globe,
  missingCrs: Globe,
  linkOnly: Link,
  backupFile: ArchiveRestore,
};

export function FileTaskFailure({ error, onRetry, actions = [] }: FileTaskFailureProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refusal = error instanceof FileError ? error : null;
  const code = refusal?.code ?? 'unexpected';
  const buttons = [
    ...(refusal ? actions : [{ label: t('common.retry'), onPress: onRetry }]),
    { label: t('common.close'), onPress: navigation.goBack },
  ];
  return (
    <EmptyState
      icon={refusal ? (ERROR_ICONS[refusal.code] ?? FileX) : TriangleAlert}
      tone={code === 'backupFile' ? 'primary' : 'warning'}
      title={t(`files.errors.${code}.title`)}
      message={t(`files.errors.${code}.message`, { ...refusal?.parameters })}
    >
      {buttons.map((button, index) => (
        <Button key={button.label} variant={index === 0 ? 'primary' : 'text'} {...button} />
      ))}
    </EmptyState>
  );
}
