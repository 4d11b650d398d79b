import type { Point, Size } from '../../geometry/types';
import type { MarkerStyle } from '../../model/marker';
import { getGlyphColor } from '../color';
import type { Drawing, PathLayer } from './drawing';
import { createGlyphLayer } from './glyph';
import { createAnchoredRect, type ScreenRect } from '../../geometry/screenRect';

/** Includes the outline and the shadow. */
const PIN_SIZE: Size = { width: 40, height: 48 };

/** The tip, as fractions of `PIN_SIZE`. */
export const PIN_ANCHOR: Point = { x: 0.5, y: 43 / PIN_SIZE.height };

const SELECTED_PIN_SCALE = 1.25;

const BODY_PATH = 'M20 42C14.5 36.4 4 29.4 4 19a16 16 0 0 1 32 0c0 10.4-10.5 17.4-16 23Z';
const GLYPH_CENTER: Point = { x: 20, y: 19 };
const GLYPH_SIZE = 18;

/** Translucent outlines approximate a blur, which would need a filter in every marker bitmap. */
const SHADOW_LAYERS = [6, 4, 2.5].map((width): PathLayer => ({
  type: 'path',
  path: BODY_PATH,
  stroke: { color: '#00000012', width },
  transform: { x: 0, y: width / 4, scale: 1 },
}));

export function getPinSize(isSelected: boolean): Size {
  const scale = isSelected ? SELECTED_PIN_SCALE : 1;
  return { width: PIN_SIZE.width * scale, height: PIN_SIZE.height * scale };
}

export function getPinRect(tip: Point): ScreenRect {
  return createAnchoredRect(tip, PIN_SIZE, PIN_ANCHOR);
}

export function createPinDrawing({ color, icon }: MarkerStyle): Drawing {
  return {
    size: PIN_SIZE,
    layers: [
      ...SHADOW_LAYERS,
      { type: 'path', path: BODY_PATH, fill: color, stroke: { color: '#FFFFFF', width: 2 } },
      createGlyphLayer(icon, getGlyphColor(color), GLYPH_CENTER, GLYPH_SIZE),
    ],
  };
}
