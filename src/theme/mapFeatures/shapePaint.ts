import type { ShapeKind, ShapeStyle } from '../../model/shape';
import { applyOpacity } from '../color';

export interface ShapePaint {
  /** `#RRGGBBAA`, as is `strokeColor`. */
  fillColor: string;
  strokeColor: string;
  strokeWidth: number;
}

/** Applies `opacity` to a polygon's fill or to a polyline's stroke. */
export function getShapePaint(shape: ShapeStyle & { kind: ShapeKind }): ShapePaint {
  const isPolygon = shape.kind === 'polygon';
  return {
    fillColor: applyOpacity(shape.fillColor, isPolygon ? shape.opacity : 0),
    strokeColor: applyOpacity(shape.strokeColor, isPolygon ? 1 : shape.opacity),
    strokeWidth: shape.strokeWidth,
  };
}
