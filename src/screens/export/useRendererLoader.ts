import { useCallback } from 'react';
import { useServices } from '../../services/services';

/** Returns a function that loads Skia and the compositor, and resolves when rendering may start. */
export function useRendererLoader() {
  const { graphics: graphicsService } = useServices();
  return useCallback(async () => {
    const [graphics, renderer] = await Promise.all([
      graphicsService.loadGraphics(),
      import('../../imageExport/renderImage'),
    ]);
    await waitForPaint();
    return { graphics, renderer };
  }, [graphicsService]);
}

/** Rendering blocks the thread, so pending state changes have to reach the screen first. */
function waitForPaint(): Promise<void> {
  return new Promise((resolve) => {
    requestAnimationFrame(() => requestAnimationFrame(() => resolve()));
  });
}
