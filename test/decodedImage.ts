import { PNG } from 'pngjs';

export function decodePng(bytes: Uint8Array) {
  const { width, height, data } = PNG.sync.read(Buffer.from(bytes));
  return {
    width,
    height,
    /** Returns `#RRGGBB` for the pixel that contains `point` × `pixelsPerDp`. */
    getColor(point: { x: number; y: number }, pixelsPerDp = 1): string {
      const offset =
        4 * (Math.floor(point.y * pixelsPerDp) * width + Math.floor(point.x * pixelsPerDp));
      return `#${data.toString('hex', offset, offset + 3).toUpperCase()}`;
    },
  };
}
