import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio } from 'react-native';
import { showToast } from '../../components/toast';
import { getImageSize, type ImageRequest, type ImageScale } from '../../imageExport/imageRequest';
import type { TemporaryFile } from '../../services/files';
import { useServices } from '../../services/services';
import { createFileName } from '../../services/temporaryFiles';
import { useRendererLoader } from './useRendererLoader';

export type ExportTarget = 'gallery' | 'share';

export interface ExportJob {
  request: ImageRequest;
  scale: ImageScale;
  target: ExportTarget;
}

export type ExportFailure = 'render' | 'write' | 'gallery' | 'share' | 'permission';

type ExportState =
  | { status: 'idle' }
  | { status: 'rendering' | 'delivering'; job: ExportJob }
  | { status: 'failed'; job: ExportJob; failure: ExportFailure };

const IDLE: ExportState = { status: 'idle' };

function isSameImage(
  job: ExportJob | null | undefined,
  request: ImageRequest | null,
  scale: ImageScale,
) {
  return job?.request === request && job.scale === scale;
}

export function useExportJob(projectName: string) {
  const { t } = useTranslation();
  const { files, gallery, share } = useServices();
  const loadRenderer = useRendererLoader();
  const [state, setState] = useState<ExportState>(IDLE);
  const [savedJob, setSavedJob] = useState<ExportJob | null>(null);
  const lastOutput = useRef<{ job: ExportJob; file: TemporaryFile } | null>(null);
  // The second tap of a double tap can arrive before `state` has disabled the buttons.
  const isRunning = useRef(false);

  async function renderPng({ request, scale }: ExportJob): Promise<Uint8Array> {
    const { graphics, renderer } = await loadRenderer();
    const pixelSize = getImageSize(request.viewport.frame, PixelRatio.get(), scale);
    return renderer.renderPng(graphics, request, pixelSize);
  }

  /** Resolves to the step that failed, or to null. */
  async function runSteps(job: ExportJob): Promise<ExportFailure | null> {
    let step: ExportFailure = 'render';
    try {
      let output = lastOutput.current;
      if (!output || !isSameImage(output.job, job.request, job.scale)) {
        setState({ status: 'rendering', job });
        const bytes = await renderPng(job);
        step = 'write';
        const fileName = createFileName(projectName, 'png');
        output = { job, file: await files.writeTemporaryFile(fileName, 'image/png', [bytes]) };
        lastOutput.current = output;
      }
      step = job.target;
      setState({ status: 'delivering', job });
      if (job.target === 'share') {
        await share.shareFile(output.file);
      } else if ((await gallery.saveImage(output.file)) === 'denied') {
        return 'permission';
      } else {
        setSavedJob(job);
        showToast({ message: t('imageExport.savedToGallery') });
      }
      return null;
    } catch {
      // The system may have cleared the cache file, so a retry renders a new one.
      lastOutput.current = null;
      return step;
    }
  }

  async function start(job: ExportJob): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    const failure = await runSteps(job);
    isRunning.current = false;
    setState(failure ? { status: 'failed', job, failure } : IDLE);
  }

  return {
    state,
    start,
    dismissFailure: () => setState(IDLE),
    isSaved: (request: ImageRequest | null, scale: ImageScale) =>
      isSameImage(savedJob, request, scale),
  };
}
