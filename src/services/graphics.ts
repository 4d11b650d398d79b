import type { Skia, SkTypefaceFontProvider } from '@shopify/react-native-skia';

export interface Graphics {
  skia: typeof Skia;
  fontProvider: SkTypefaceFontProvider;
}

export interface GraphicsService {
  /** Loads Skia and the fonts on first use. */
  loadGraphics(): Promise<Graphics>;
}
