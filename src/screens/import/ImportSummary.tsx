import MapPin from 'lucide-react-native/icons/map-pin';
import Pentagon from 'lucide-react-native/icons/pentagon';
import Spline from 'lucide-react-native/icons/spline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CountGroup } from '../../components/fileTask/CountGroup';
import { FileTaskSummary } from '../../components/fileTask/FileTaskSummary';
import { SKIP_REASONS, type SkippedItem } from '../../formats/mapFile';
import { useFormatter } from '../../i18n/useFormatter';
import {
  MAX_FEATURE_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_SHAPE_POINT_COUNT,
} from '../../model/limits';
import { normalizeName } from '../../model/names';
import { sumMeasurements } from '../../model/projectSummary';
import { useProject } from '../../stores/libraryStore';
import { useSettings } from '../../stores/settingsStore';
import type { ImportResult } from './importFile';

const MAX_EXAMPLE_COUNT = 3;

const ADJUSTMENTS = [
  { key: 'simplifiedShapes', limit: MAX_SHAPE_POINT_COUNT },
  { key: 'skippedPoints' },
  { key: 'skippedHoles' },
  { key: 'shortenedNames', limit: MAX_FEATURE_NAME_LENGTH },
  { key: 'shortenedNotes', limit: MAX_NOTE_LENGTH },
] as const;

interface ImportSummaryProps {
  result: ImportResult;
  isNewProject: boolean;
  button: ReactNode;
}

export function ImportSummary({ result, isNewProject, button }: ImportSummaryProps) {
  const { projectId, shapes, markers, skippedItems, adjustmentCounts } = result;
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const project = useProject(projectId ?? '');
  const areaUnit = useSettings((settings) => settings.areaUnit);
  const lengthUnit = useSettings((settings) => settings.lengthUnit);
  const { areaSumM2, lengthSumM } = sumMeasurements(shapes);
  const polygonCount = shapes.filter(({ kind }) => kind === 'polygon').length;

  const importedRows = [
    {
      icon: Pentagon,
      title: t('files.import.areas'),
      subtitle: formatQuantity({ baseValue: areaSumM2, unit: areaUnit }),
      count: polygonCount,
    },
    {
      icon: Spline,
      title: t('files.import.lines'),
      subtitle: formatQuantity({ baseValue: lengthSumM, unit: lengthUnit }),
      count: shapes.length - polygonCount,
    },
    { icon: MapPin, title: t('files.import.markers'), count: markers.length },
  ];
  const skippedRows = SKIP_REASONS.map((reason) => {
    const items = skippedItems.filter((item) => item.reason === reason);
    return { title: t(`files.skipped.${reason}`), subtitle: listNames(items), count: items.length };
  });
  const adjustedRows = ADJUSTMENTS.map(({ key, ...values }) => ({
    title: t(`files.adjusted.${key}.title`),
    subtitle: t(`files.adjusted.${key}.reason`, values),
    count: adjustmentCounts[key],
  }));
  // On a small screen the lists of losses are below the fold, so the title announces them.
  const hasLosses = [...skippedRows, ...adjustedRows].some(({ count }) => count > 0);
  const targetKey = isNewProject ? 'files.import.newProject' : 'files.import.addedTo';
  const doneKey = hasLosses ? 'files.import.doneWithChanges' : 'files.import.done';

  return (
    <FileTaskSummary
      isWarning={!project}
      title={t(project ? doneKey : 'files.import.nothingUsable')}
      message={project ? t(targetKey, { name: project.name }) : t('files.import.allSkipped')}
      button={button}
    >
      <CountGroup rows={importedRows} />
      <CountGroup title={t('files.skipped.title')} rows={skippedRows} />
      {project && <CountGroup title={t('files.adjusted.title')} rows={adjustedRows} />}
    </FileTaskSummary>
  );
}

function listNames(items: SkippedItem[]): string | undefined {
  const names = items
    .filter(({ name }) => name !== '')
    .slice(0, MAX_EXAMPLE_COUNT)
    .map(({ name }) => normalizeName(name, MAX_FEATURE_NAME_LENGTH));
  if (names.length === 0) {
    return undefined;
  }
  return [...names, ...(items.length > names.length ? ['…'] : [])].join(', ');
}
