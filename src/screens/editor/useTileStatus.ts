import { useCallback, useEffect, useState } from 'react';
import { useIsOffline } from '../../services/useIsOffline';

/** The map has no error event, so a rejected key or a dead connection only shows as silence. */
const TILE_LOAD_TIMEOUT_MS = 10_000;

export function useTileStatus(): { haveTilesFailed: boolean; handleTilesLoad(): void } {
  const isOffline = useIsOffline();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'timedOut'>('loading');

  useEffect(() => {
    if (status !== 'loading') {
      return;
    }
    const timer = setTimeout(() => setStatus('timedOut'), TILE_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  return {
    haveTilesFailed: status === 'timedOut' || (status === 'loading' && isOffline),
    handleTilesLoad: useCallback(() => setStatus('loaded'), []),
  };
}
