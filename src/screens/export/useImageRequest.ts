import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Viewport } from '../../geometry/viewport';
import { useFormatter } from '../../i18n/useFormatter';
import type { ImageRequest } from '../../imageExport/imageRequest';
import type { ProjectDocument } from '../../model/projectDocument';
import { useSettings } from '../../stores/settingsStore';
import type { BaseMap } from './useBaseMap';

interface ImageSources {
  document: ProjectDocument | null;
  /** Null for a plain background. */
  baseMap: BaseMap | null;
  isDarkMap: boolean;
  /** Used where no snapshot supplies a calibrated viewport. */
  nominalViewport: Viewport;
  legendTitle: string | null;
}

/** Returns null while a source is loading. The result keeps its identity until the image changes. */
export function useImageRequest({
  document,
  baseMap,
  isDarkMap,
  nominalViewport,
  legendTitle,
}: ImageSources): ImageRequest | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const areaUnit = useSettings((settings) => settings.areaUnit);
  const lengthUnit = useSettings((settings) => settings.lengthUnit);

  return useMemo(() => {
    if (!document || baseMap?.status === 'loading') {
      return null;
    }
    const snapshot = baseMap?.status === 'unavailable' ? null : baseMap;
    return {
      features: document,
      viewport: snapshot?.viewport ?? nominalViewport,
      baseMap: snapshot && { pngBase64: snapshot.pngBase64, isDark: isDarkMap },
      legendTitle,
      units: { areaUnit, lengthUnit },
      formatter,
      t,
    };
  }, [
    document,
    baseMap,
    isDarkMap,
    nominalViewport,
    legendTitle,
    areaUnit,
    lengthUnit,
    formatter,
    t,
  ]);
}
