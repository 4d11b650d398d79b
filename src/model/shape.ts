import type { Polygon } from '../geometry/types';
import type { FeatureMetadata } from './feature';
import { PALETTE } from './palette';
import type { Unit } from './units';

export type ShapeKind = 'polygon' | 'polyline';

export interface ShapeStyle {
  /** `#RRGGBB`, as is `strokeColor`. */
  fillColor: string;
  strokeColor: string;
  /** 0 to 1. Applies to a polygon's fill or a polyline's stroke. */
  opacity: number;
  strokeWidth: number;
}

/** `holes` is empty for a polyline. */
export interface ShapeGeometry extends Polygon {
  kind: ShapeKind;
}

export interface ShapeMeasurement {
  /** Null for a polyline. */
  areaM2: number | null;
  /** A polyline's length, or the perimeter of a polygon's outer ring. */
  lengthM: number;
}

export interface ShapeContent extends ShapeGeometry, ShapeStyle, ShapeMeasurement {
  name: string;
  note: string;
  /** Null follows the default unit in the settings. */
  displayUnit: Unit | null;
}

export type Shape = ShapeContent & FeatureMetadata;

export const DEFAULT_SHAPE_STYLES: Record<ShapeKind, ShapeStyle> = {
  polygon: { fillColor: PALETTE.orange, strokeColor: PALETTE.orange, opacity: 0.3, strokeWidth: 3 },
  polyline: { fillColor: PALETTE.orange, strokeColor: PALETTE.orange, opacity: 1, strokeWidth: 3 },
};
