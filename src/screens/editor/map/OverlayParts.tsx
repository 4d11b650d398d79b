import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getRings } from '../../../editor/rings';
import type { Point, Size } from '../../../geometry/types';
import { projectPathToScreen, projectToScreen, type Viewport } from '../../../geometry/viewport';
import type { MapAnnotation, MapShape } from '../../../services/map';
import { createAnchoredRect } from '../../../geometry/screenRect';
import { createSvgPath } from '../../../theme/mapFeatures/svgPath';

/** A full-screen layer that lets touches through. */
export function OverlayLayer({ children }: { children: ReactNode }) {
  return <View style={styles.layer}>{children}</View>;
}

export function OverlayCanvas({ children }: { children: ReactNode }) {
  return (
    <OverlayLayer>
      <Svg width="100%" height="100%">
        {children}
      </Svg>
    </OverlayLayer>
  );
}

/** Returns the style that puts a view's `anchor`, by default its centre, on `point`. */
export function getAnchoredStyle(point: Point, size: Size, anchor?: Point) {
  const { x, y } = createAnchoredRect(point, size, anchor);
  return { position: 'absolute', left: x, top: y, ...size } as const;
}

export function OverlayShape({ shape, viewport }: { shape: MapShape; viewport: Viewport }) {
  const isPolygon = shape.kind === 'polygon';
  const path = getRings(shape)
    .map((ring) => createSvgPath(projectPathToScreen(viewport, ring), isPolygon))
    .join('');
  return (
    <Path
      testID="overlay-shape"
      d={path}
      fill={isPolygon ? shape.fillColor : 'none'}
      fillRule={shape.holes.length > 0 ? 'evenodd' : 'nonzero'}
      stroke={shape.strokeColor}
      strokeWidth={shape.strokeWidth}
      strokeDasharray={shape.isDashed ? getDashPattern(shape.strokeWidth) : undefined}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export function getDashPattern(strokeWidth: number): number[] {
  return [strokeWidth * 1.5, strokeWidth * 2.5];
}

interface OverlayAnnotationProps {
  annotation: MapAnnotation;
  viewport: Viewport;
}

export function OverlayAnnotation({ annotation, viewport }: OverlayAnnotationProps) {
  const { position, size, anchor, zIndex, content } = annotation;
  const point = projectToScreen(viewport, position);
  return <View style={[getAnchoredStyle(point, size, anchor), { zIndex }]}>{content}</View>;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
