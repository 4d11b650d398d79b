import notoEmojiUrl from '@expo-google-fonts/noto-emoji/500Medium/NotoEmoji_500Medium.ttf?url';
import notoSansJpUrl from '@expo-google-fonts/noto-sans-jp/500Medium/NotoSansJP_500Medium.ttf?url';
import canvasKitWasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import interRegularUrl from '../../assets/fonts/Inter-Regular.ttf?url';
import interSemiBoldUrl from '../../assets/fonts/Inter-SemiBold.ttf?url';
import { createLazyGraphicsService } from '../../src/imageExport/lazyGraphics';
import type { Graphics, GraphicsService } from '../../src/services/graphics';
import { getScenario } from '../scenario';

/** Runs Skia as WebAssembly. It has no system fonts, so two Noto fonts stand in for them. */
export function createGraphicsService(): GraphicsService {
  return createLazyGraphicsService(async () => {
    const [{ default: initializeCanvasKit }, { JsiSkApi }] = await Promise.all([
      import('canvaskit-wasm/bin/full/canvaskit'),
      import('@shopify/react-native-skia/lib/module/skia/web'),
    ]);
    const canvasKit = await initializeCanvasKit({ locateFile: () => canvasKitWasmUrl });
    // The package declares its types twice, and TypeScript treats the copies as different.
    const skia = JsiSkApi(canvasKit) as unknown as Graphics['skia'];
    simulateLowMemory(skia);
    const [interRegular, interSemiBold, notoSansJp, notoEmoji] = await Promise.all(
      [interRegularUrl, interSemiBoldUrl, notoSansJpUrl, notoEmojiUrl].map((url) =>
        skia.Data.fromURI(url),
      ),
    );
    return {
      skia,
      fontFiles: {
        Inter: [interRegular, interSemiBold],
        'Noto Sans JP': [notoSansJp],
        'Noto Emoji': [notoEmoji],
      },
    };
  });
}

/** In the low-memory scenario, a surface larger than a 2× image fails as it does on a phone. */
function simulateLowMemory({ Surface }: Graphics['skia']): void {
  const makeSurface = Surface.Make.bind(Surface);
  Surface.Make = (width, height) =>
    getScenario().memory === 'low' && width > 2.5 * innerWidth * devicePixelRatio
      ? null
      : makeSurface(width, height);
}
