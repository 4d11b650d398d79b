import { useEffect, useState } from 'react';
import { PixelRatio } from 'react-native';
import { getImageSize, type ImageRequest } from '../../imageExport/imageRequest';
import { useRendererLoader } from './useRendererLoader';

/** Enough for the enlarged preview, at under half the pixels of a 3× screen. */
const MAX_PREVIEW_PIXEL_RATIO = 2;

export interface PreviewImage {
  status: 'rendering' | 'ready' | 'failed';
  /** Keeps the previous image while the next one renders. */
  uri: string | null;
  retry(): void;
}

export function usePreviewImage(request: ImageRequest | null): PreviewImage {
  const loadRenderer = useRendererLoader();
  const [result, setResult] = useState<{ request: ImageRequest; uri: string | null } | null>(null);
  const isCurrent = result !== null && result.request === request;

  useEffect(() => {
    if (!request || isCurrent) {
      return;
    }
    let isCanceled = false;
    const pixelRatio = Math.min(PixelRatio.get(), MAX_PREVIEW_PIXEL_RATIO);
    const pixelSize = getImageSize(request.viewport.frame, pixelRatio, 1);
    void loadRenderer()
      .then(({ graphics, renderer }) =>
        isCanceled ? null : renderer.renderPreview(graphics, request, pixelSize),
      )
      .catch(() => null)
      .then((uri) => isCanceled || setResult({ request, uri }));
    return () => {
      isCanceled = true;
    };
  }, [request, isCurrent, loadRenderer]);

  const uri = result?.uri ?? null;
  const settledStatus = uri === null ? 'failed' : 'ready';
  return { status: isCurrent ? settledStatus : 'rendering', uri, retry: () => setResult(null) };
}
