import { useCallback, useState } from 'react';
import type { Camera } from '../../geometry/types';
import type { MapFrame } from '../../geometry/viewport';
import type { MapType } from '../../model/project';
import { useIsOffline } from '../../services/useIsOffline';
import { useTheme } from '../../theme/theme';
import { BaseMapCapture, type CaptureResult } from './BaseMapCapture';

export type BaseMap = CaptureResult | { status: 'loading' };

const LOADING: BaseMap = { status: 'loading' };

/** The caller renders `captureElement` behind its content. */
export function useBaseMap(camera: Camera, frame: MapFrame, mapType: MapType) {
  const { isDark } = useTheme();
  const isOffline = useIsOffline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [capture, setCapture] = useState<{ key: string; result: CaptureResult } | null>(null);

  const key = [frame.width, frame.height, isDark, attemptCount].join(':');
  const baseMap = capture?.key === key ? capture.result : LOADING;
  const storeResult = useCallback((result: CaptureResult) => setCapture({ key, result }), [key]);

  return {
    baseMap,
    isDarkMap: isDark || mapType === 'satellite',
    retry: () => setAttemptCount(attemptCount + 1),
    captureElement: baseMap.status !== 'complete' && (
      <BaseMapCapture
        // Only a new map reports its tiles reliably after the connection returns.
        key={`${key}:${isOffline}`}
        camera={camera}
        frame={frame}
        mapType={mapType}
        isDark={isDark}
        isOffline={isOffline}
        onResult={storeResult}
      />
    ),
  };
}
