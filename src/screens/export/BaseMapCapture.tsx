import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import type { Camera } from '../../geometry/types';
import {
  calibrateTileSize,
  createViewport,
  type MapFrame,
  type Viewport,
} from '../../geometry/viewport';
import type { MapType } from '../../model/project';
import type { MapHandle, MapRegion } from '../../services/map';
import { useServices } from '../../services/services';
import { withTimeout } from '../../services/withTimeout';

/** The map reports no tile errors, so tiles that take longer than this count as missing. */
export const TILE_TIMEOUT_MS = 6_000;
const OFFLINE_TILE_TIMEOUT_MS = 1_500;
export const SNAPSHOT_TIMEOUT_MS = 5_000;

const NO_FEATURES: never[] = [];

export type CaptureResult =
  | { status: 'complete' | 'incomplete'; pngBase64: string; viewport: Viewport }
  | { status: 'unavailable' };

interface BaseMapCaptureProps {
  camera: Camera;
  frame: MapFrame;
  mapType: MapType;
  isDark: boolean;
  isOffline: boolean;
  /** Called again if the tiles arrive after an incomplete capture. */
  onResult(result: CaptureResult): void;
}

/** Takes a snapshot of a map without features. The map must be on screen, but may be covered. */
export function BaseMapCapture({
  camera,
  frame,
  mapType,
  isDark,
  isOffline,
  onResult,
}: BaseMapCaptureProps) {
  const { MapView } = useServices();
  const mapRef = useRef<MapHandle>(null);
  const [region, setRegion] = useState<MapRegion | null>(null);
  const [hasLoadedTiles, setHasLoadedTiles] = useState(false);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  // Android crashes on a snapshot in the background.
  const isAppActive = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'active',
  );
  const shouldCapture = isAppActive && (hasTimedOut || (hasLoadedTiles && region !== null));

  useEffect(() => {
    if (isAppActive) {
      const timeoutMs = isOffline ? OFFLINE_TILE_TIMEOUT_MS : TILE_TIMEOUT_MS;
      const timer = setTimeout(() => setHasTimedOut(true), timeoutMs);
      return () => clearTimeout(timer);
    }
  }, [isAppActive, isOffline]);

  useEffect(() => {
    if (!shouldCapture) {
      return;
    }
    let isCurrent = true;
    // Offline, iOS may report tiles as loaded after they have failed.
    const status = hasLoadedTiles && !isOffline ? 'complete' : 'incomplete';
    void captureMap(mapRef.current, region, frame, status).then((result) => {
      if (isCurrent) {
        onResult(result);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [shouldCapture, hasLoadedTiles, isOffline, region, frame, onResult]);

  return (
    <View aria-hidden style={[styles.frame, { width: frame.width, height: frame.height }]}>
      <MapView
        ref={mapRef}
        initialCamera={camera}
        mapType={mapType}
        colorScheme={isDark ? 'dark' : 'light'}
        padding={frame.padding}
        shapes={NO_FEATURES}
        annotations={NO_FEATURES}
        onTilesLoad={() => setHasLoadedTiles(true)}
        onRegionSettle={setRegion}
      />
    </View>
  );
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** A null `region` means that the map never became ready. */
async function captureMap(
  map: MapHandle | null,
  region: MapRegion | null,
  frame: MapFrame,
  status: 'complete' | 'incomplete',
): Promise<CaptureResult> {
  if (!map || !region) {
    return { status: 'unavailable' };
  }
  try {
    const pngBase64 = await withTimeout(map.takeSnapshot(), SNAPSHOT_TIMEOUT_MS);
    const tileSize = calibrateTileSize(region.camera.zoom, region.longitudeSpan, frame.width);
    return { status, pngBase64, viewport: createViewport(region.camera, frame, tileSize) };
  } catch {
    return { status: 'unavailable' };
  }
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
