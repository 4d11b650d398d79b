import type { Point, Size } from '../../geometry/types';
import { applyOpacity } from '../color';
import { LIGHT_COLORS } from '../tokens';
import type { Drawing } from './drawing';
import { createCirclePath } from './svgPath';

export const CLUSTER_SIZE: Size = { width: 48, height: 48 };

const CENTER: Point = { x: CLUSTER_SIZE.width / 2, y: CLUSTER_SIZE.height / 2 };
const DISC_RADIUS = 18;
const MAX_FONT_SIZE = 14;
const MAX_TEXT_WIDTH = 31;

/** Inter's metrics, in em. */
const DIGIT_WIDTH = 0.65;
const DIGIT_HEIGHT = 0.73;

export function createClusterDrawing(markerCount: number): Drawing {
  // A grouping separator would leave too little room for the digits.
  const text = String(markerCount);
  const fontSize = Math.min(MAX_FONT_SIZE, MAX_TEXT_WIDTH / (text.length * DIGIT_WIDTH));
  const { primary, onPrimary } = LIGHT_COLORS;
  return {
    size: CLUSTER_SIZE,
    layers: [
      { type: 'path', path: createCirclePath(CENTER, CENTER.x), fill: applyOpacity(primary, 0.25) },
      {
        type: 'path',
        path: createCirclePath(CENTER, DISC_RADIUS),
        fill: primary,
        stroke: { color: onPrimary, width: 2 },
      },
      {
        type: 'text',
        text,
        font: { weight: 'semiBold', size: fontSize, color: onPrimary },
        position: { x: CENTER.x, y: CENTER.y + (fontSize * DIGIT_HEIGHT) / 2 },
        anchor: 'middle',
      },
    ],
  };
}
