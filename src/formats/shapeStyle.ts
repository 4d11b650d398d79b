import { MAX_STROKE_WIDTH, MIN_STROKE_WIDTH } from '../model/limits';
import { DEFAULT_SHAPE_STYLES, type ShapeKind, type ShapeStyle } from '../model/shape';
import type { SourceStyle } from './mapFile';

/** Fills the gaps of `style`. A polygon with one colour uses it for both fill and outline. */
export function createShapeStyle(kind: ShapeKind, style: SourceStyle): ShapeStyle {
  const defaults = DEFAULT_SHAPE_STYLES[kind];
  const fillColor = kind === 'polygon' ? style.fillColor : undefined;
  const strokeColor = style.strokeColor ?? fillColor ?? defaults.strokeColor;
  const opacity = kind === 'polygon' ? style.fillOpacity : style.strokeOpacity;
  return {
    fillColor: fillColor ?? strokeColor,
    strokeColor,
    opacity: clampNumber(opacity, 0, 1) ?? defaults.opacity,
    strokeWidth:
      clampNumber(style.strokeWidth, MIN_STROKE_WIDTH, MAX_STROKE_WIDTH) ?? defaults.strokeWidth,
  };
}

function clampNumber(value: number | undefined, min: number, max: number): number | null {
  return value === undefined || Number.isNaN(value) ? null : Math.max(min, Math.min(max, value));
}
