import type { Point } from '../geometry/types';
import type { Shape } from '../model/shape';
import type { MapFont } from '../theme/mapFeatures/drawing';
import { createAnchoredRect, expandRect, type ScreenRect } from '../geometry/screenRect';
import { getShapePaint } from '../theme/mapFeatures/shapePaint';
import { createRoundedRectPath } from '../theme/mapFeatures/svgPath';
import { LIGHT_COLORS } from '../theme/tokens';
import type { LegendContent, LegendRow } from './legendContent';
import { drawSvgPath } from './paths';
import type { Painter } from './skiaObjects';
import { drawText, measureTextWidth } from './text';

const MAX_WIDTH = 400;
const CORNER_RADIUS = 14;
const PADDING = { x: 16, y: 10 };
const TITLE_HEIGHT = 28;
const ROW_HEIGHT = 23;
const DIVIDER_HEIGHT = 11;
const SWATCH_SIZE = 14;
const COLUMN_GAP = 10;

/** The shape rows take at most this fraction of the image's height. */
const MAX_LIST_HEIGHT_FRACTION = 0.22;
const MIN_ROW_LIMIT = 3;

/** From the middle of a line to its baseline, in em. */
const BASELINE_OFFSET = 0.36;

const TITLE_FONT: MapFont = { weight: 'semiBold', size: 17, color: LIGHT_COLORS.text };
const LABEL_FONT: MapFont = { weight: 'regular', size: 14, color: LIGHT_COLORS.text };
const VALUE_FONT: MapFont = { ...LABEL_FONT, weight: 'semiBold' };
const NOTE_FONT: MapFont = { ...LABEL_FONT, size: 13, color: LIGHT_COLORS.textSecondary };

export function getMaxLegendRowCount(area: ScreenRect): number {
  return Math.max(MIN_ROW_LIMIT, Math.floor((area.height * MAX_LIST_HEIGHT_FRACTION) / ROW_HEIGHT));
}

/** Places the legend in the bottom left corner of `area`. Without rows it hugs its title. */
export function getLegendRect(
  painter: Painter,
  legend: LegendContent,
  area: ScreenRect,
): ScreenRect {
  const { title, shapeRows, sumRows } = legend;
  const height =
    2 * PADDING.y +
    TITLE_HEIGHT +
    (shapeRows.length + sumRows.length) * ROW_HEIGHT +
    (sumRows.length > 0 ? DIVIDER_HEIGHT : 0);
  const titleWidth = Math.ceil(measureTextWidth(painter, { text: title, font: TITLE_FONT })) + 1;
  const width = Math.min(area.width, shapeRows.length > 0 ? MAX_WIDTH : titleWidth + 2 * PADDING.x);
  return { x: area.x, y: area.y + area.height - height, width, height };
}

export function drawLegend(painter: Painter, legend: LegendContent, rect: ScreenRect): void {
  drawSvgPath(painter, {
    path: createRoundedRectPath(expandRect(rect, 1), CORNER_RADIUS + 1),
    fill: '#0000001A',
  });
  drawSvgPath(painter, {
    path: createRoundedRectPath(rect, CORNER_RADIUS),
    fill: LIGHT_COLORS.surface,
  });

  const x = rect.x + PADDING.x;
  const width = rect.width - 2 * PADDING.x;
  let top = rect.y + PADDING.y;
  /** Returns the middle of the next line's left edge. */
  function advanceLine(height: number): Point {
    top += height;
    return { x, y: top - height / 2 };
  }

  drawCell(painter, legend.title, TITLE_FONT, advanceLine(TITLE_HEIGHT), width);
  legend.shapeRows.forEach((row) => drawRow(painter, row, advanceLine(ROW_HEIGHT), width));
  if (legend.sumRows.length > 0) {
    drawSvgPath(painter, {
      path: `M${x} ${advanceLine(DIVIDER_HEIGHT).y}h${width}`,
      stroke: { color: LIGHT_COLORS.border, width: 1 },
    });
    legend.sumRows.forEach((row) => drawRow(painter, row, advanceLine(ROW_HEIGHT), width));
  }
}

/** The label is shortened to leave room for the whole value. */
function drawRow(painter: Painter, row: LegendRow, start: Point, width: number): void {
  const { label, value, shape } = row;
  if (value === undefined) {
    drawCell(painter, label, NOTE_FONT, start, width);
    return;
  }
  if (shape) {
    drawSwatch(painter, shape, start);
  }
  const indent = shape ? SWATCH_SIZE + COLUMN_GAP : 0;
  const valueWidth = measureTextWidth(painter, { text: value, font: VALUE_FONT });
  const labelWidth = width - indent - COLUMN_GAP - valueWidth;
  drawCell(painter, label, LABEL_FONT, { ...start, x: start.x + indent }, labelWidth);
  drawCell(painter, value, VALUE_FONT, { ...start, x: start.x + width - valueWidth });
}

function drawCell(painter: Painter, text: string, font: MapFont, start: Point, maxWidth?: number) {
  const position = { x: start.x, y: start.y + font.size * BASELINE_OFFSET };
  drawText(painter, { text, font, position, anchor: 'start', maxWidth });
}

function drawSwatch(painter: Painter, shape: Shape, start: Point): void {
  const { fillColor, strokeColor } = getShapePaint(shape);
  const isPolygon = shape.kind === 'polygon';
  const size = { width: SWATCH_SIZE, height: SWATCH_SIZE };
  const path = isPolygon
    ? createRoundedRectPath(createAnchoredRect(start, size, { x: 0, y: 0.5 }), 3)
    : `M${start.x + 1} ${start.y}h${SWATCH_SIZE - 2}`;
  const width = isPolygon ? 1.5 : 3;
  // The rim keeps a white swatch visible on the white card.
  drawSvgPath(painter, { path, stroke: { color: LIGHT_COLORS.border, width: width + 1.5 } });
  drawSvgPath(painter, { path, fill: fillColor, stroke: { color: strokeColor, width } });
}
