import { buildScene } from '../editor/scene';
import { createLabelLayout } from '../theme/mapFeatures/labelLayout';
import {
  computeMapScale,
  createScaleBarDrawing,
  formatMapScale,
} from '../theme/mapFeatures/scaleBar';
import { LIGHT_COLORS } from '../theme/tokens';
import { ATTRIBUTION_HEIGHT, drawOnBaseMap } from './baseMap';
import { drawLabels, drawMarkers, drawShape, projectVisibleShapes } from './features';
import type { ImageRequest } from './imageRequest';
import { drawLegend, getLegendRect, getMaxLegendRowCount } from './legend';
import { createLegendContent } from './legendContent';
import { drawDrawing } from './paths';
import type { Painter } from './skiaObjects';

const MARGIN = 14;
const GAP = 8;

export function composeImage(painter: Painter, request: ImageRequest): void {
  const { features, viewport, baseMap, legendTitle, units, formatter } = request;
  const { width, height } = viewport.frame;
  const scene = buildScene(features, viewport);
  const visibleShapes = projectVisibleShapes(scene.shapes, viewport);
  const overlayArea = {
    x: MARGIN,
    y: MARGIN,
    width: width - 2 * MARGIN,
    height: height - MARGIN - ATTRIBUTION_HEIGHT - GAP,
  };
  const legend =
    legendTitle === null
      ? null
      : createLegendContent(
          legendTitle,
          visibleShapes.map(({ shape }) => shape),
          getMaxLegendRowCount(overlayArea),
          request,
        );
  const legendRect = legend && getLegendRect(painter, legend, overlayArea);

  function drawFeatures() {
    visibleShapes.forEach((projectedShape) => drawShape(painter, projectedShape));
    drawLabels(painter, createLabelLayout(formatter, units)(scene, viewport), viewport, legendRect);
    drawMarkers(painter, scene, viewport);
  }

  painter.canvas.clear(painter.skia.Color(LIGHT_COLORS.background));
  if (baseMap) {
    drawOnBaseMap(painter, baseMap.pngBase64, viewport.frame, drawFeatures);
  } else {
    drawFeatures();
  }

  const scale = computeMapScale(viewport, units.lengthUnit);
  const scaleText = formatMapScale(scale, formatter);
  const scaleBar = createScaleBarDrawing(scale.width, scaleText, baseMap?.isDark ?? false);
  const scaleBarBottom = legendRect ? legendRect.y - GAP : overlayArea.y + overlayArea.height;
  drawDrawing(painter, scaleBar, { x: MARGIN, y: scaleBarBottom - scaleBar.size.height });

  if (legend && legendRect) {
    drawLegend(painter, legend, legendRect);
  }
}
