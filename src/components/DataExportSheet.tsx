import Braces from 'lucide-react-native/icons/braces';
import Earth from 'lucide-react-native/icons/earth';
import Route from 'lucide-react-native/icons/route';
import Table from 'lucide-react-native/icons/table';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../i18n/useFormatter';
import type { Project } from '../model/project';
import type { ProjectDocument } from '../model/projectDocument';
import { useServices } from '../services/services';
import { createFileName } from '../services/temporaryFiles';
import { ActionMenu } from './ActionMenu';
import { Dialog } from './Dialog';
import { useCsvOptions } from './fileTask/useCsvOptions';
import { useFileTask } from './fileTask/useFileTask';
import { showToast } from './toast';

const FORMATS = [
  { id: 'kml', label: 'KML', icon: Earth, mimeType: 'application/vnd.google-earth.kml+xml' },
  { id: 'gpx', label: 'GPX', icon: Route, mimeType: 'application/gpx+xml' },
  { id: 'geojson', label: 'GeoJSON', icon: Braces, mimeType: 'application/geo+json' },
  { id: 'csv', label: 'CSV', icon: Table, mimeType: 'text/csv' },
] as const;

type Format = (typeof FORMATS)[number];

interface DataExportSheetProps {
  project: Project;
  document: ProjectDocument;
  onClose(): void;
}

/** Asks for a format, writes the file and opens the share sheet. */
export function DataExportSheet({ project, document, onClose }: DataExportSheetProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { files, share } = useServices();
  const csvOptions = useCsvOptions();
  const [isMenuOpen, setIsMenuOpen] = useState(true);
  const [format, setFormat] = useState<Format | null>(null);

  const task = useFileTask(format, async ({ id, mimeType }, options) => {
    const { writeMapFile } = await import('../formats');
    const content = {
      name: project.name,
      shapes: [...document.shapes.values()],
      markers: [...document.markers.values()],
    };
    const chunks = writeMapFile(id, content, { ...csvOptions, ...options });
    return files.writeTemporaryFile(createFileName(project.name, id), mimeType, chunks);
  });

  // The menu closes before it reports a choice, so only the next render tells a dismissal.
  const isFinished = format ? task.status === 'done' : !isMenuOpen;
  // Runs after the dialog has unmounted, which would cover the share sheet on iOS.
  const finish = useEffectEvent(() => {
    onClose();
    if (task.status === 'done') {
      share.shareFile(task.result).catch(() => showToast({ message: t('files.shareFailed') }));
    }
  });
  useEffect(() => {
    if (isFinished) {
      finish();
    }
  }, [isFinished]);

  const cancelAction = { label: t('common.cancel'), onPress: onClose, variant: 'tonal' } as const;
  if (document.shapes.size + document.markers.size === 0) {
    return (
      <Dialog
        title={t('files.export.emptyTitle')}
        message={t('files.export.emptyMessage')}
        actions={[{ label: t('common.ok'), onPress: onClose }]}
        onClose={onClose}
      />
    );
  }
  if (isMenuOpen) {
    const items = FORMATS.map((item) => ({
      label: item.label,
      description: t(`files.export.${item.id}`),
      icon: item.icon,
      onPress: () => setFormat(item),
    }));
    return (
      <ActionMenu
        title={t('files.export.title')}
        items={items}
        onClose={() => setIsMenuOpen(false)}
      />
    );
  }
  if (task.status === 'failed') {
    return (
      <Dialog
        title={t('files.errors.unexpected.title')}
        message={t('files.errors.unexpected.message')}
        actions={[cancelAction, { label: t('common.retry'), onPress: task.retry }]}
        onClose={onClose}
      />
    );
  }
  // A small project is written before the first progress report, and shows no dialog.
  if (task.status === 'running' && task.progress > 0) {
    return (
      <Dialog
        title={t('files.export.running')}
        message={formatPercent(task.progress)}
        actions={[cancelAction]}
        onClose={onClose}
      />
    );
  }
  return null;
}
