import { PALETTE } from '../model/palette';
import { LIGHT_COLORS } from './tokens';

/** Perceived brightness, 0 to 255, above which a white glyph is hard to see. */
const MAX_BRIGHTNESS_FOR_WHITE_GLYPH = 170;

/** Converts `#RRGGBB` and an `opacity` from 0 to 1 to `#RRGGBBAA`. */
export function applyOpacity(hex: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hex + alpha.toString(16).padStart(2, '0').toUpperCase();
}

/** Returns the color for an icon or text on `backgroundHex` (`#RRGGBB`). */
export function getGlyphColor(backgroundHex: string): string {
  const readChannel = (index: number) => parseInt(backgroundHex.slice(index, index + 2), 16);
  const brightness = 0.299 * readChannel(1) + 0.587 * readChannel(3) + 0.114 * readChannel(5);
  return brightness > MAX_BRIGHTNESS_FOR_WHITE_GLYPH ? LIGHT_COLORS.text : PALETTE.white;
}
