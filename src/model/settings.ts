import { DEFAULT_MARKER_STYLE, type MarkerStyle } from './marker';
import { DEFAULT_SHAPE_STYLES, type ShapeKind, type ShapeStyle } from './shape';
import type { AreaUnit, LengthUnit } from './units';

export const LANGUAGES = ['en', 'de', 'fr', 'es', 'ru', 'pt', 'it', 'ja', 'sl', 'uk'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Diameter in dp of a vertex handle. */
export const POINT_DIAMETERS = { small: 8, medium: 14, large: 20 } as const;

export type PointSize = keyof typeof POINT_DIAMETERS;

export interface Settings {
  areaUnit: AreaUnit;
  lengthUnit: LengthUnit;
  hideZoomButtons: boolean;
  pointSize: PointSize;
  language: Language | 'system';
  /** The styles last used, which new features take. */
  shapeStyles: Record<ShapeKind, ShapeStyle>;
  markerStyle: MarkerStyle;
}

export const DEFAULT_SETTINGS: Settings = {
  areaUnit: 'm2',
  lengthUnit: 'm',
  hideZoomButtons: false,
  pointSize: 'medium',
  language: 'system',
  shapeStyles: DEFAULT_SHAPE_STYLES,
  markerStyle: DEFAULT_MARKER_STYLE,
};
