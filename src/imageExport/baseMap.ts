import type { SkImage } from '@shopify/react-native-skia';
import type { Size } from '../geometry/types';
import { BLEND_MODE_DST_IN, CLIP_OP_INTERSECT, TILE_MODE_CLAMP } from './skiaEnums';
import { withDisposable, type Painter } from './skiaObjects';

/** The map provider's logo and copyright text lie in a strip of this height at the bottom. */
export const ATTRIBUTION_HEIGHT = 32;

/** Features fade out above that strip, because a sharp cut would look like a boundary. */
const FADE_HEIGHT = 12;

/** Catmull-Rom, which copies the pixels unchanged at 1×. */
const CUBIC_FILTER = { b: 0, c: 0.5 };

/** Draws the map, then calls `drawFeatures`, then uncovers the provider's logo and copyright. */
export function drawOnBaseMap(
  painter: Painter,
  pngBase64: string,
  frame: Size,
  drawFeatures: () => void,
): void {
  const { skia } = painter;
  withDisposable(skia.Data.fromBase64(pngBase64), 'Data.fromBase64', (data) =>
    withDisposable(skia.Image.MakeImageFromEncoded(data), 'Image.MakeImageFromEncoded', (image) => {
      drawSnapshot(painter, image, frame);
      drawFeatures();
      drawAttributionStrip(painter, image, frame);
    }),
  );
}

function drawSnapshot({ canvas }: Painter, image: SkImage, { width, height }: Size): void {
  canvas.drawImageRectCubic(
    image,
    { x: 0, y: 0, width: image.width(), height: image.height() },
    { x: 0, y: 0, width, height },
    CUBIC_FILTER.b,
    CUBIC_FILTER.c,
  );
}

function drawAttributionStrip(painter: Painter, image: SkImage, frame: Size): void {
  const { skia, canvas } = painter;
  const height = ATTRIBUTION_HEIGHT + FADE_HEIGHT;
  const top = frame.height - height;
  const gradient = skia.Shader.MakeLinearGradient(
    { x: 0, y: top },
    { x: 0, y: top + FADE_HEIGHT },
    [skia.Color('#00000000'), skia.Color('#000000')],
    null,
    TILE_MODE_CLAMP,
  );
  canvas.save();
  canvas.clipRect({ x: 0, y: top, width: frame.width, height }, CLIP_OP_INTERSECT, false);
  canvas.saveLayer();
  drawSnapshot(painter, image, frame);
  withDisposable(gradient, 'Shader.MakeLinearGradient', () =>
    withDisposable(skia.Paint(), 'Paint', (mask) => {
      mask.setShader(gradient);
      mask.setBlendMode(BLEND_MODE_DST_IN);
      canvas.drawPaint(mask);
    }),
  );
  canvas.restore();
  canvas.restore();
}
