import type { Coords } from 'leaflet';
import type { Point } from '../../../src/geometry/types';
import { createPath, fillPath, strokePath } from './canvas';
import {
  convertWorldToLandscape,
  FIELD_SIZE,
  getFieldCorner,
  getFieldCorners,
  getLakeOutline,
  getRiverY,
  hashCell,
  isWoodland,
  LAKE_SPACING,
  LANDSCAPE_ZOOM,
  RIVER_SPACING,
} from './landscape';
import type { MapStyle } from './mapStyles';

const MIN_DETAIL_ZOOM = 16;

/** `context` draws in landscape units, of which one dp has `unitsPerDp`. */
interface Tile extends Point {
  context: CanvasRenderingContext2D;
  style: MapStyle;
  zoom: number;
  unitsPerDp: number;
}

/** Returns the indexes of the grid lines that cross the tile, and `margin` more on each side. */
function listGridIndexes(tile: Tile, axis: 'x' | 'y', spacing: number, margin: number): number[] {
  const first = Math.floor(tile[axis] / spacing) - margin;
  const last = Math.ceil((tile[axis] + 256 * tile.unitsPerDp) / spacing) + margin;
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function interpolatePoint(a: Point, b: Point, fraction: number): Point {
  return { x: a.x + (b.x - a.x) * fraction, y: a.y + (b.y - a.y) * fraction };
}

function drawTree({ context, style }: Tile, { x, y }: Point, radius: number) {
  for (const [color, offset] of [
    [style.treeShadow, 1.8],
    [style.tree, 0],
  ] as const) {
    context.fillStyle = color;
    context.beginPath();
    context.arc(x + offset, y + offset, radius, 0, 2 * Math.PI);
    context.fill();
  }
}

/** Draws the trees, crop rows or hedge of the field with the clockwise `corners`. */
function drawFieldDetail(tile: Tile, column: number, row: number, corners: Point[]) {
  const getRandom = (seed: number) => hashCell(column, row, seed);
  const turnCount = Math.floor(getRandom(10) * 4);
  const [a, b, c, d] = corners.map((_, index) => corners[(index + turnCount) % 4]);
  const getPoint = (u: number, v: number) =>
    interpolatePoint(interpolatePoint(a, b, u), interpolatePoint(d, c, u), v);

  if (isWoodland(column, row)) {
    for (let index = 0; index < 36; index++) {
      const u = ((index % 6) + getRandom(100 + index)) / 6;
      const v = (Math.floor(index / 6) + getRandom(200 + index)) / 6;
      drawTree(tile, getPoint(u, v), 5 + 5 * getRandom(300 + index));
    }
    return;
  }
  if (getRandom(11) < 0.55) {
    const fractions = Array.from({ length: 14 }, (_, index) => (index + 1) / 15);
    const cropRows = fractions.map((u) => [getPoint(u, 0.05), getPoint(u, 0.95)]);
    strokePath(tile.context, createPath(cropRows), tile.style.cropRow, 2.6);
  }
  if (getRandom(12) < 0.22) {
    for (let index = 0; index < 8; index++) {
      drawTree(
        tile,
        getPoint((index + getRandom(100 + index)) / 9, 0),
        3 + 3 * getRandom(200 + index),
      );
    }
  }
}

function drawFields(tile: Tile) {
  const { context, style, zoom, unitsPerDp } = tile;
  const rows = listGridIndexes(tile, 'y', FIELD_SIZE, 1);
  const fields = listGridIndexes(tile, 'x', FIELD_SIZE, 1).flatMap((column) =>
    rows.map((row) => {
      const corners = getFieldCorners(column, row);
      return { column, row, corners, isWooded: isWoodland(column, row) };
    }),
  );

  for (const { column, row, corners, isWooded } of fields) {
    const path = createPath([corners], true);
    if (isWooded) {
      fillPath(context, path, style.woodland);
      strokePath(context, path, style.woodland, (zoom < MIN_DETAIL_ZOOM ? 3 : 1) * unitsPerDp);
    } else {
      const colorIndex = Math.floor(hashCell(column, row, 9) * style.fields.length);
      fillPath(context, path, style.fields[colorIndex]);
    }
  }
  if (zoom >= MIN_DETAIL_ZOOM - 1) {
    const boundaries = fields.flatMap(({ corners, isWooded }) => (isWooded ? [] : [corners]));
    strokePath(
      context,
      createPath(boundaries, true),
      style.boundary,
      Math.min(1.3, 2 * unitsPerDp),
    );
  }
  if (zoom >= MIN_DETAIL_ZOOM) {
    fields.forEach(({ column, row, corners }) => drawFieldDetail(tile, column, row, corners));
  }
}

/** Returns lines along the field boundaries, one every `period` fields in each direction. */
function createRoadPath(tile: Tile, period: number, columnOffset: number, rowOffset: number) {
  const step = 2 ** Math.max(0, MIN_DETAIL_ZOOM - 1 - tile.zoom);
  const listStops = (axis: 'x' | 'y') =>
    listGridIndexes(tile, axis, FIELD_SIZE * step, 2).map((index) => index * step);
  const listRoads = (axis: 'x' | 'y', offset: number) =>
    listGridIndexes(tile, axis, FIELD_SIZE * period, 1).map((index) => index * period + offset);
  return createPath([
    ...listRoads('x', columnOffset).map((column) =>
      listStops('y').map((row) => getFieldCorner(column, row)),
    ),
    ...listRoads('y', rowOffset).map((row) =>
      listStops('x').map((column) => getFieldCorner(column, row)),
    ),
  ]);
}

function drawRoads(tile: Tile) {
  const { context, style, zoom, unitsPerDp } = tile;
  if (zoom >= MIN_DETAIL_ZOOM - 1) {
    strokePath(context, createRoadPath(tile, 14, 4, 5), style.track, 2.5);
  }
  const roads = createRoadPath(tile, 14 * 2 ** Math.max(0, 14 - zoom), -1, -2);
  const width = Math.max(7, 2 * unitsPerDp);
  strokePath(context, roads, style.roadCasing, width + 2 * unitsPerDp);
  strokePath(context, roads, style.road, width);
}

function drawRivers(tile: Tile) {
  const { context, style, unitsPerDp } = tile;
  const xValues = listGridIndexes(tile, 'x', 8 * unitsPerDp, 24).map(
    (index) => index * 8 * unitsPerDp,
  );
  const rivers = listGridIndexes(tile, 'y', RIVER_SPACING, 1).map((riverIndex) =>
    xValues.map((x) => ({ x, y: getRiverY(riverIndex, x) })),
  );
  const path = createPath(rivers);
  strokePath(context, path, style.shore, 26);
  strokePath(context, path, style.water, Math.max(17, 1.2 * unitsPerDp));
}

function drawLakes(tile: Tile) {
  for (const column of listGridIndexes(tile, 'x', LAKE_SPACING, 0)) {
    for (const row of listGridIndexes(tile, 'y', LAKE_SPACING, 0)) {
      if (hashCell(column, row, 13) < 0.35 || (column === 0 && row === 0)) {
        const path = createPath([getLakeOutline(column, row)], true);
        strokePath(tile.context, path, tile.style.shore, 30);
        fillPath(tile.context, path, tile.style.water);
      }
    }
  }
}

export function drawLandscapeTile(
  context: CanvasRenderingContext2D,
  { x, y, z }: Coords,
  style: MapStyle,
): void {
  const corner = convertWorldToLandscape({ x: x / 2 ** z, y: y / 2 ** z });
  const tile = { ...corner, context, style, zoom: z, unitsPerDp: 2 ** (LANDSCAPE_ZOOM - z) };
  context.fillStyle = style.land;
  context.fillRect(0, 0, context.canvas.width, context.canvas.height);
  context.scale(1 / tile.unitsPerDp, 1 / tile.unitsPerDp);
  context.translate(-corner.x, -corner.y);
  drawFields(tile);
  drawRivers(tile);
  drawRoads(tile);
  drawLakes(tile);
}
