import type { SkImage } from '@shopify/react-native-skia';
import type { Size } from '../geometry/types';
import type { Graphics } from '../services/graphics';
import { composeImage } from './composeImage';
import type { ImageRequest } from './imageRequest';
import { IMAGE_FORMAT_JPEG, IMAGE_FORMAT_PNG } from './skiaEnums';
import { withDisposable } from './skiaObjects';

const PREVIEW_JPEG_QUALITY = 95;

/** Blocks the thread until the image is encoded. Throws when there is too little memory. */
export function renderPng(graphics: Graphics, request: ImageRequest, pixelSize: Size): Uint8Array {
  return renderImage(graphics, request, pixelSize, (image) =>
    image.encodeToBytes(IMAGE_FORMAT_PNG),
  );
}

/** Returns a data URI. JPEG encodes several times faster than PNG. */
export function renderPreview(graphics: Graphics, request: ImageRequest, pixelSize: Size): string {
  const jpegBase64 = renderImage(graphics, request, pixelSize, (image) =>
    image.encodeToBase64(IMAGE_FORMAT_JPEG, PREVIEW_JPEG_QUALITY),
  );
  return `data:image/jpeg;base64,${jpegBase64}`;
}

function renderImage<Encoded>(
  graphics: Graphics,
  request: ImageRequest,
  { width, height }: Size,
  // Contrary to their types, the native encoders return null on failure.
  encode: (image: SkImage) => Encoded | null,
): Encoded {
  // A CPU surface, because a 3× image exceeds the texture size limit of many phones.
  const encoded = withDisposable(
    graphics.skia.Surface.Make(width, height),
    'Surface.Make',
    (surface) => {
      const canvas = surface.getCanvas();
      const { frame } = request.viewport;
      canvas.scale(width / frame.width, height / frame.height);
      composeImage({ ...graphics, canvas }, request);
      return withDisposable(surface.makeImageSnapshot(), 'Surface.makeImageSnapshot', encode);
    },
  );
  if (encoded === null) {
    throw new Error(`Skia could not encode an image of ${width} × ${height} pixels.`);
  }
  return encoded;
}
