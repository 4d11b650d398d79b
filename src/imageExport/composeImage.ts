import { buildScene } from '../editor/scene';
import type { Size } from '../geometry/types';
import { createLabelLayout } from '../theme/mapFeatures/labelLayout';
import {
  computeMapScale,
  createScaleBarDrawing,
  formatMapScale,
} from '../theme/mapFeatures/scaleBar';
import { LIGHT_COLORS } from '../theme/tokens';
import { drawLabels, drawMarkers, drawShape, projectVisibleShapes } from './features';
import type { ImageRequest } from './imageRequest';
import { drawLegend, getLegendRect, getMaxLegendRowCount } from './legend';
import { createLegendContent } from './legendContent';
import { drawDrawing } from './paths';
import { withDisposable, type Painter } from './skiaObjects';

/** The map provider's logo and copyright text lie in a strip of this height at the bottom. */
export const ATTRIBUTION_HEIGHT = 32;

const MARGIN = 14;
const GAP = 8;

/** Catmull-Rom, which copies the pixels unchanged at 1×. */
const CUBIC_FILTER = { b: 0, c: 0.5 };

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
  const legendRect = legend && getLegendRect(legend, overlayArea);

  painter.canvas.clear(painter.skia.Color(LIGHT_COLORS.background));
  if (baseMap) {
    drawBaseMap(painter, baseMap.pngBase64, viewport.frame);
  }

  visibleShapes.forEach((projectedShape) => drawShape(painter, projectedShape));
  drawLabels(painter, createLabelLayout(formatter, units)(scene, viewport), viewport, legendRect);
  drawMarkers(painter, scene, viewport);

  const scale = computeMapScale(viewport, units.lengthUnit);
  const scaleText = formatMapScale(scale, formatter);
  const scaleBar = createScaleBarDrawing(scale.width, scaleText, baseMap?.isDark ?? false);
  const scaleBarBottom = legendRect ? legendRect.y - GAP : overlayArea.y + overlayArea.height;
  drawDrawing(painter, scaleBar, { x: MARGIN, y: scaleBarBottom - scaleBar.size.height });

  if (legend && legendRect) {
    drawLegend(painter, legend, legendRect);
  }
}

function drawBaseMap({ skia, canvas }: Painter, pngBase64: string, frame: Size): void {
  withDisposable(skia.Data.fromBase64(pngBase64), 'Data.fromBase64', (data) =>
    withDisposable(skia.Image.MakeImageFromEncoded(data), 'Image.MakeImageFromEncoded', (image) =>
      canvas.drawImageRectCubic(
        image,
        { x: 0, y: 0, width: image.width(), height: image.height() },
        { x: 0, y: 0, width: frame.width, height: frame.height },
        CUBIC_FILTER.b,
        CUBIC_FILTER.c,
      ),
    ),
  );
}
