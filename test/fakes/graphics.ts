import { readFileSync } from 'node:fs';
import { createLazyGraphicsService } from '../../src/imageExport/lazyGraphics';

/** Real Skia as WebAssembly. It has no system fonts, so two Noto fonts stand in for them. */
const sharedService = createLazyGraphicsService(async () => {
  const initializeCanvasKit = jest.requireActual('canvaskit-wasm/bin/full/canvaskit');
  const { JsiSkApi } = jest.requireActual('@shopify/react-native-skia/lib/commonjs/skia/web');
  const skia = JsiSkApi(await initializeCanvasKit());
  const readFont = (path: string) => skia.Data.fromBytes(readFileSync(require.resolve(path)));
  return {
    skia,
    fontFiles: {
      Inter: [
        readFont('../../assets/fonts/Inter-Regular.ttf'),
        readFont('../../assets/fonts/Inter-SemiBold.ttf'),
      ],
      'Noto Sans JP': [
        readFont('@expo-google-fonts/noto-sans-jp/500Medium/NotoSansJP_500Medium.ttf'),
      ],
      'Noto Emoji': [readFont('@expo-google-fonts/noto-emoji/500Medium/NotoEmoji_500Medium.ttf')],
    },
  };
});

/** All services of one test file share one WebAssembly instance. */
export function createFakeGraphics() {
  return { ...sharedService };
}
