import FileDown from 'lucide-react-native/icons/file-down';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { DataExportSheet } from '../../components/DataExportSheet';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { NO_PADDING } from '../../geometry/camera';
import type { Camera } from '../../geometry/types';
import { createViewport } from '../../geometry/viewport';
import type { Project } from '../../model/project';
import type { ScreenProps } from '../../navigation/routes';
import { useProject } from '../../stores/libraryStore';
import { useProjectDocument } from '../../stores/useProjectDocument';
import { SPACING } from '../../theme/tokens';
import { BaseMapWarning } from './BaseMapWarning';
import { EnlargedPreview } from './EnlargedPreview';
import { ExportActions } from './ExportActions';
import { ExportFailureDialog } from './ExportFailureDialog';
import { ExportOptions, type ImageOptions } from './ExportOptions';
import { ExportPreview } from './ExportPreview';
import { useBaseMap } from './useBaseMap';
import { useExportJob, type ExportJob } from './useExportJob';
import { useImageRequest } from './useImageRequest';
import { usePreviewImage, type PreviewImage } from './usePreviewImage';

const DEFAULT_OPTIONS: ImageOptions = { scale: 2, background: 'map', hasLegend: true };

export function ExportScreen({ route }: ScreenProps<'Export'>) {
  const project = useProject(route.params.projectId);
  return project ? <ProjectExport project={project} camera={route.params.camera} /> : null;
}

function ProjectExport({ project, camera }: { project: Project; camera: Camera }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const nominalViewport = useMemo(
    () => createViewport(camera, { width, height, padding: NO_PADDING }),
    [camera, width, height],
  );
  const { frame } = nominalViewport;
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const [openLayer, setOpenLayer] = useState<'enlargedPreview' | 'dataExport' | null>(null);

  const documentState = useProjectDocument(project.id);
  const document = documentState.status === 'ready' ? documentState.document : null;
  const { baseMap, isDarkMap, retry, captureElement } = useBaseMap(camera, frame, project.mapType);
  const usesMap = options.background === 'map';
  const request = useImageRequest({
    document,
    baseMap: usesMap ? baseMap : null,
    isDarkMap,
    nominalViewport,
    legendTitle: options.hasLegend ? project.name : null,
  });
  const renderedPreview = usePreviewImage(request);
  const preview: PreviewImage =
    documentState.status === 'failed'
      ? { status: 'failed', uri: null, retry: documentState.retry }
      : renderedPreview;
  const { state, start, dismissFailure, isSaved } = useExportJob(project.name);
  const isBusy = state.status === 'rendering' || state.status === 'delivering';

  const changeOptions = (patch: Partial<ImageOptions>) => setOptions({ ...options, ...patch });
  const closeLayer = () => setOpenLayer(null);

  function startJob(job: ExportJob) {
    changeOptions({ scale: job.scale });
    void start(job);
  }

  function getProgressMessage(): string | null {
    if (state.status === 'rendering') {
      return t('imageExport.creatingImage');
    }
    if (usesMap && baseMap.status === 'loading') {
      return t('imageExport.loadingMap');
    }
    return preview.uri === null ? t('common.loading') : null;
  }

  return (
    <View style={styles.root}>
      {captureElement}
      <Screen title={t('imageExport.title')}>
        <ScrollView contentContainerStyle={styles.content}>
          {usesMap && (
            <BaseMapWarning
              status={baseMap.status}
              onRetry={retry}
              onUsePlain={() => changeOptions({ background: 'plain' })}
            />
          )}
          <ExportPreview
            preview={preview}
            frame={frame}
            progressMessage={getProgressMessage()}
            onEnlarge={() => setOpenLayer('enlargedPreview')}
          />
          <ExportOptions options={options} frame={frame} onChange={changeOptions} />
          <ListGroup>
            <ListRow
              icon={FileDown}
              title={t('imageExport.shareDataFile')}
              subtitle={t('imageExport.dataFormats')}
              onPress={() => setOpenLayer('dataExport')}
            />
          </ListGroup>
        </ScrollView>
        <ExportActions
          isReady={request !== null}
          isSaved={isSaved(request, options.scale)}
          busyTarget={isBusy ? state.job.target : null}
          onExport={(target) => request && startJob({ request, scale: options.scale, target })}
        />
      </Screen>
      {openLayer === 'enlargedPreview' && preview.uri && (
        <EnlargedPreview uri={preview.uri} onClose={closeLayer} />
      )}
      {openLayer === 'dataExport' && document && (
        <DataExportSheet project={project} document={document} onClose={closeLayer} />
      )}
      {state.status === 'failed' && (
        <ExportFailureDialog
          job={state.job}
          failure={state.failure}
          onStart={startJob}
          onClose={dismissFailure}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
});
