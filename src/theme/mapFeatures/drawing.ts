import type { Point, Size } from '../../geometry/types';

export interface MapFont {
  weight: 'regular' | 'semiBold';
  size: number;
  color: string;
}

/** Strokes have round caps and joins. */
export interface PathLayer {
  type: 'path';
  /** SVG path data. */
  path: string;
  fill?: string;
  stroke?: { color: string; width: number };
  /** Scales `path` and its stroke about the origin, then moves them by `x` and `y`. */
  transform?: Point & { scale: number };
}

export interface TextLayer {
  type: 'text';
  text: string;
  font: MapFont;
  /** The point of the baseline that `anchor` names. */
  position: Point;
  anchor: 'start' | 'middle' | 'end';
  /** Outlines the glyphs instead of filling them. */
  strokeWidth?: number;
}

/** A vector picture in dp. The editor renders it with react-native-svg, the export with Skia. */
export interface Drawing {
  size: Size;
  /** In painting order. Nothing extends beyond `size`. */
  layers: (PathLayer | TextLayer)[];
}
