import type { Size } from '../../geometry/types';
import { applyOpacity } from '../color';
import { LIGHT_COLORS } from '../tokens';
import type { MapFont } from './drawing';
import { estimateTextWidth } from './textWidth';

/** Labels keep these colours in dark mode and on satellite imagery. */
export const LABEL_STYLE = {
  backgroundColor: applyOpacity(LIGHT_COLORS.surface, 0.94),
  borderRadius: 8,
  paddingHorizontal: 8,
  paddingVertical: 4,
} as const;

export const LABEL_LINE_HEIGHT = 15;

const FONT_SIZE = 12;
const MAX_TEXT_WIDTH = 140;

interface LabelLine {
  text: string;
  font: MapFont;
}

export interface LabelContent {
  lines: LabelLine[];
  /** The label shrinks to its text inside this box, and a longer line ends in an ellipsis. */
  size: Size;
}

/** The first line is emphasised. */
export function createLabelContent(texts: string[]): LabelContent {
  const textWidth = Math.max(...texts.map((text) => estimateTextWidth(text, FONT_SIZE)));
  return {
    lines: texts.map((text, index) => ({
      text,
      font: {
        weight: index === 0 ? 'semiBold' : 'regular',
        size: FONT_SIZE,
        color: LIGHT_COLORS.text,
      },
    })),
    size: {
      width: Math.ceil(Math.min(textWidth, MAX_TEXT_WIDTH)) + 2 * LABEL_STYLE.paddingHorizontal,
      height: texts.length * LABEL_LINE_HEIGHT + 2 * LABEL_STYLE.paddingVertical,
    },
  };
}
