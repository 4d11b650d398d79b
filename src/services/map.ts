import type { ReactNode, Ref } from 'react';
import type { Camera, LatLng, Point, Size } from '../geometry/types';
import type { MapPadding } from '../geometry/viewport';
import type { MapType } from '../model/project';
import type { ShapeGeometry } from '../model/shape';

/**
 * A polygon or polyline whose segments are straight on screen. The map may ignore a change to a
 * mounted shape, so `key` changes with any other field.
 */
export interface MapShape extends ShapeGeometry {
  key: string;
  /** `#RRGGBBAA`, as is `strokeColor`. */
  fillColor: string;
  strokeColor: string;
  strokeWidth: number;
  /** Polylines only. */
  isDashed?: boolean;
}

/** A fixed-size view that moves with the map. `key` changes with any other field. */
export interface MapAnnotation {
  key: string;
  position: LatLng;
  size: Size;
  /** The point of the view that lies on `position`, as fractions of `size`. */
  anchor: Point;
  /** An annotation with a higher value covers one with a lower value. */
  zIndex: number;
  content: ReactNode;
}

export interface MapRegion {
  /** Its coordinates appear at the centre of the padded frame. */
  camera: Camera;
  /** Degrees of longitude across the view's width. */
  longitudeSpan: number;
}

/** Available after `onReady`. */
export interface MapHandle {
  setCamera(camera: Camera): void;
  animateCamera(camera: Camera, durationMs: number): void;
  /** Resolves to a base64 PNG of the view at no more than screen resolution. May never settle. */
  takeSnapshot(): Promise<string>;
}

/** The map fills its parent. Rotation and pitch are off. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialCamera: Camera;
  mapType: MapType;
  colorScheme: 'light' | 'dark';
  padding: MapPadding;
  /** Items that stay mounted must keep their relative order, in both lists. */
  shapes: readonly MapShape[];
  annotations: readonly MapAnnotation[];
  /** May never fire while offline. */
  onReady?(): void;
  /** Fires at least once when the visible tiles have loaded. */
  onTilesLoad?(): void;
  /** Fires when a gesture on the map starts to move it. */
  onGestureStart?(): void;
  /** Fires asynchronously after `onReady`, after each move, and after `padding` changes. */
  onRegionSettle?(region: MapRegion): void;
  /** For a tap on an annotation, `position` is the annotation's. */
  onPress?(position: LatLng): void;
}
