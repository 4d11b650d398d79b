import { Image } from 'react-native';
import interRegular from '../../assets/fonts/Inter-Regular.ttf';
import interSemiBold from '../../assets/fonts/Inter-SemiBold.ttf';
import { createLazyGraphicsService } from '../imageExport/lazyGraphics';
import type { GraphicsService } from '../services/graphics';

/** Skia takes the glyphs that Inter lacks, such as Japanese and emoji, from the system fonts. */
export function createGraphicsService(): GraphicsService {
  return createLazyGraphicsService(async () => {
    const { Skia } = await import('@shopify/react-native-skia');
    const interFiles = await Promise.all(
      [interRegular, interSemiBold].map((asset) =>
        Skia.Data.fromURI(Image.resolveAssetSource(asset).uri),
      ),
    );
    return { skia: Skia, fontFiles: { Inter: interFiles } };
  });
}
