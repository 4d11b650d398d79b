import { projectRings } from '../editor/rings';
import type { Scene } from '../editor/scene';
import { isPointInPolygon } from '../geometry/planar';
import type { Point } from '../geometry/types';
import { projectToScreen, type Viewport } from '../geometry/viewport';
import type { Shape } from '../model/shape';
import { CLUSTER_SIZE, createClusterDrawing } from '../theme/mapFeatures/cluster';
import { LABEL_LINE_HEIGHT, LABEL_STYLE, type LabelContent } from '../theme/mapFeatures/label';
import type { PlacedLabel } from '../theme/mapFeatures/labelLayout';
import { createPinDrawing, getPinRect } from '../theme/mapFeatures/pin';
import {
  createAnchoredRect,
  doesPathTouchRect,
  doRectsOverlap,
  getFrameRect,
  isRectInside,
  type ScreenRect,
} from '../geometry/screenRect';
import { getShapePaint } from '../theme/mapFeatures/shapePaint';
import { createRoundedRectPath } from '../theme/mapFeatures/svgPath';
import { ATTRIBUTION_HEIGHT } from './baseMap';
import { drawContours, drawDrawing, drawSvgPath } from './paths';
import type { Painter } from './skiaObjects';
import { drawText, measureTextWidth } from './text';

/** From the top of a label's line to its baseline, as React Native lays out Inter. */
const LABEL_BASELINE = 12;

interface ProjectedShape {
  shape: Shape;
  /** The outline, then the holes. */
  contours: Point[][];
}

/** Keeps the shapes whose outline or fill shows in the frame. */
export function projectVisibleShapes(shapes: Shape[], viewport: Viewport): ProjectedShape[] {
  const frameRect = getFrameRect(viewport);
  return shapes.flatMap((shape) => {
    const isPolygon = shape.kind === 'polygon';
    const contours = projectRings(shape, viewport);
    const isVisible =
      contours.some((points) => doesPathTouchRect(points, isPolygon, frameRect)) ||
      (isPolygon && isPointInPolygon(frameRect, contours));
    return isVisible ? [{ shape, contours }] : [];
  });
}

export function drawShape(painter: Painter, { shape, contours }: ProjectedShape): void {
  const isPolygon = shape.kind === 'polygon';
  const { fillColor, strokeColor, strokeWidth } = getShapePaint(shape);
  drawContours(painter, contours, isPolygon, {
    fill: isPolygon ? fillColor : undefined,
    stroke: { color: strokeColor, width: strokeWidth },
  });
}

/** Leaves out a label that the image's edge or the legend would cut, since it could be misread. */
export function drawLabels(
  painter: Painter,
  labels: PlacedLabel[],
  viewport: Viewport,
  legendRect: ScreenRect | null,
): void {
  const frameRect = getFrameRect(viewport);
  const area = { ...frameRect, height: frameRect.height - ATTRIBUTION_HEIGHT };
  for (const label of labels) {
    const center = projectToScreen(viewport, label.position);
    const textWidth = measureLabelText(painter, label);
    const width = textWidth + 2 * LABEL_STYLE.paddingHorizontal;
    const rect = createAnchoredRect(center, { width, height: label.size.height });
    if (isRectInside(rect, area) && !(legendRect && doRectsOverlap(rect, legendRect))) {
      drawLabel(painter, label, rect);
    }
  }
}

function getMaxTextWidth({ size }: LabelContent): number {
  return size.width - 2 * LABEL_STYLE.paddingHorizontal;
}

function measureLabelText(painter: Painter, label: LabelContent): number {
  const maxWidth = getMaxTextWidth(label);
  return Math.max(...label.lines.map((line) => measureTextWidth(painter, { ...line, maxWidth })));
}

function drawLabel(painter: Painter, label: LabelContent, rect: ScreenRect): void {
  drawSvgPath(painter, {
    path: createRoundedRectPath(rect, LABEL_STYLE.borderRadius),
    fill: LABEL_STYLE.backgroundColor,
  });
  const firstBaseline = rect.y + LABEL_STYLE.paddingVertical + LABEL_BASELINE;
  label.lines.forEach((line, index) =>
    drawText(painter, {
      ...line,
      position: { x: rect.x + rect.width / 2, y: firstBaseline + index * LABEL_LINE_HEIGHT },
      anchor: 'middle',
      maxWidth: getMaxTextWidth(label),
    }),
  );
}

export function drawMarkers(painter: Painter, scene: Scene, viewport: Viewport): void {
  // As on the map, a pin covers the pins to its north.
  for (const marker of [...scene.markers].sort((a, b) => b.lat - a.lat)) {
    drawDrawing(painter, createPinDrawing(marker), getPinRect(projectToScreen(viewport, marker)));
  }
  for (const { position, count } of scene.clusters) {
    const rect = createAnchoredRect(projectToScreen(viewport, position), CLUSTER_SIZE);
    drawDrawing(painter, createClusterDrawing(count), rect);
  }
}
