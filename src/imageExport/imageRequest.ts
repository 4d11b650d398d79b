import type { TFunction } from 'i18next';
import type { Size } from '../geometry/types';
import type { Viewport } from '../geometry/viewport';
import type { Formatter } from '../i18n/formatter';
import type { ProjectDocument } from '../model/projectDocument';
import type { DefaultUnits } from '../model/quantity';

/** Multiples of the screen's size in physical pixels. */
export const IMAGE_SCALES = [1, 2, 3] as const;

export type ImageScale = (typeof IMAGE_SCALES)[number];

/** Everything that decides how an image looks, at any resolution. */
export interface ImageRequest {
  features: Pick<ProjectDocument, 'shapes' | 'markers'>;
  viewport: Viewport;
  /** A snapshot of `viewport` without features. Null gives a plain background. */
  baseMap: { pngBase64: string; isDark: boolean } | null;
  /** Null leaves the legend out. */
  legendTitle: string | null;
  units: DefaultUnits;
  formatter: Formatter;
  t: TFunction;
}

/** Returns the size in pixels of an image of a screen that measures `frame` in dp. */
export function getImageSize(frame: Size, pixelRatio: number, scale: ImageScale): Size {
  return {
    width: Math.round(frame.width * pixelRatio) * scale,
    height: Math.round(frame.height * pixelRatio) * scale,
  };
}
