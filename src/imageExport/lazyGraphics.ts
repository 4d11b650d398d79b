import type { SkData } from '@shopify/react-native-skia';
import type { Graphics, GraphicsService } from '../services/graphics';

export interface GraphicsResources {
  skia: Graphics['skia'];
  /** The font files of each family. A later family supplies the glyphs that earlier ones lack. */
  fontFiles: Record<string, SkData[]>;
}

/** Calls `loadResources` on first use, and again only after a failure. */
export function createLazyGraphicsService(
  loadResources: () => Promise<GraphicsResources>,
): GraphicsService {
  let graphicsPromise: Promise<Graphics> | null = null;
  return {
    loadGraphics() {
      graphicsPromise ??= loadResources()
        .then(registerFonts)
        .catch((error: unknown) => {
          graphicsPromise = null;
          throw error;
        });
      return graphicsPromise;
    },
  };
}

function registerFonts({ skia, fontFiles }: GraphicsResources): Graphics {
  const fontProvider = skia.TypefaceFontProvider.Make();
  for (const [family, files] of Object.entries(fontFiles)) {
    for (const file of files) {
      const typeface = skia.Typeface.MakeFreeTypeFaceFromData(file);
      if (!typeface) {
        throw new Error(`A font file of family "${family}" could not be decoded.`);
      }
      fontProvider.registerFont(typeface, family);
    }
  }
  return { skia, fontProvider };
}
