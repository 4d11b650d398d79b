import type { LatLng } from '../geometry/types';
import type { MarkerContent, MarkerIcon } from '../model/marker';
import type { ShapeContent, ShapeKind } from '../model/shape';

export const SKIP_REASONS = [
  'invalidCoordinates',
  'tooFewPoints',
  'extraColumns',
  'link',
  'imageOverlay',
] as const;

type SkipReason = (typeof SKIP_REASONS)[number];

export interface SkippedItem {
  reason: SkipReason;
  /** Empty where the file gives none. */
  name: string;
}

/** Changes that the imported shapes and markers needed to fit the model. */
interface AdjustmentCounts {
  simplifiedShapes: number;
  skippedPoints: number;
  skippedHoles: number;
  shortenedNames: number;
  shortenedNotes: number;
}

export interface MapContent {
  /** The title of the document. Empty where the file gives none. */
  name: string;
  shapes: ShapeContent[];
  markers: MarkerContent[];
}

export interface MapFile extends MapContent {
  skippedItems: SkippedItem[];
  adjustmentCounts: AdjustmentCounts;
}

/**
 * Coordinates as a reader found them: NaN where unreadable, and possibly out of range. A polygon's
 * first path is its outer ring. Each position of a `point` geometry is one marker.
 */
export interface SourceGeometry {
  kind: ShapeKind | 'point';
  paths: LatLng[][];
}

/** Colours are `#RRGGBB`. A number may be NaN or out of range. */
export interface SourceStyle {
  strokeColor?: string;
  strokeOpacity?: number;
  strokeWidth?: number;
  fillColor?: string;
  fillOpacity?: number;
  markerColor?: string;
  markerIcon?: MarkerIcon;
}

export interface SourceFeature {
  name: string;
  /** Plain text. */
  note: string;
  style: SourceStyle;
  geometries: SourceGeometry[];
}

/** The output of a reader, before validation. */
export interface SourceDocument {
  name: string;
  features: SourceFeature[];
  skippedItems: SkippedItem[];
}
