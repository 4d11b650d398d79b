import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import type { ProjectEntry } from '../../model/projectSummary';
import { useSettings } from '../../stores/settingsStore';
import type { LibraryDialog } from './libraryDialog';
import { LibraryRow } from './LibraryRow';
import { ProjectThumbnail } from './ProjectThumbnail';

interface ProjectRowProps {
  project: ProjectEntry;
  /** Shown in search results, which mix folders. */
  folderName?: string;
  onOpenDialog(dialog: LibraryDialog): void;
}

const SEPARATOR = '\u00A0· ';

export const ProjectRow = memo(function ProjectRow({
  project,
  folderName,
  onOpenDialog,
}: ProjectRowProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const areaUnit = useSettings((settings) => settings.areaUnit);
  const lengthUnit = useSettings((settings) => settings.lengthUnit);
  const { shapeCount, markerCount, areaSumM2, lengthSumM, thumbnail } = project.summary;

  const total =
    areaSumM2 > 0
      ? { baseValue: areaSumM2, unit: areaUnit }
      : { baseValue: lengthSumM, unit: lengthUnit };
  const contents = [
    shapeCount > 0 && t('common.shapeCount', { count: shapeCount }),
    markerCount > 0 && t('common.markerCount', { count: markerCount }),
    total.baseValue > 0 && formatter.formatQuantity(total),
  ]
    .filter((part) => part !== false)
    // No-break spaces keep each number on the same line as its noun or unit.
    .map((part) => part.replace(/ /g, '\u00A0'))
    .join(SEPARATOR);

  return (
    <LibraryRow
      picture={<ProjectThumbnail thumbnail={thumbnail} />}
      name={project.name}
      detailLines={[
        contents || t('library.nothingDrawn'),
        [formatter.formatEditedDate(project.updatedAt), folderName].filter(Boolean).join(SEPARATOR),
      ]}
      onPress={() => navigation.navigate('Editor', { projectId: project.id })}
      onOpenMenu={() => onOpenDialog({ type: 'projectMenu', project })}
    />
  );
});
