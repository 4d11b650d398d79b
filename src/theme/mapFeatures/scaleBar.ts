import type { Size } from '../../geometry/types';
import { getMetersPerDp, type Viewport } from '../../geometry/viewport';
import type { Formatter } from '../../i18n/formatter';
import { convertFromUnit, convertToUnit, type LengthUnit } from '../../model/units';
import { LIGHT_COLORS } from '../tokens';
import type { Drawing, TextLayer } from './drawing';

const MAX_BAR_WIDTH = 96;
const INSET = 3;
const BAR_Y = 23;
const TICK_HEIGHT = 5;

export const SCALE_BAR_SIZE: Size = { width: MAX_BAR_WIDTH + 2 * INSET, height: BAR_Y + INSET };

interface MapScale {
  /** 1, 2 or 5 times a power of ten. */
  value: number;
  unit: LengthUnit;
  /** The length of `value` on screen, in dp. */
  width: number;
}

/** Returns the longest round distance that fits the bar, in the unit system of `lengthUnit`. */
export function computeMapScale(viewport: Viewport, lengthUnit: LengthUnit): MapScale {
  const metersPerDp = getMetersPerDp(viewport);
  const maxLengthM = MAX_BAR_WIDTH * metersPerDp;
  const [smallUnit, largeUnit]: LengthUnit[] =
    lengthUnit === 'm' || lengthUnit === 'km' ? ['m', 'km'] : ['ft', 'mi'];
  const unit = convertToUnit(maxLengthM, largeUnit) >= 1 ? largeUnit : smallUnit;
  const maxValue = convertToUnit(maxLengthM, unit);
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  const value = magnitude * ([5, 2].find((step) => step * magnitude <= maxValue) ?? 1);
  return { value, unit, width: convertFromUnit(value, unit) / metersPerDp };
}

export function formatMapScale({ value, unit }: MapScale, formatter: Formatter): string {
  return `${formatter.formatInteger(value)} ${formatter.getUnitSymbol(unit)}`;
}

export function createScaleBarDrawing(width: number, text: string, isOnDarkMap: boolean): Drawing {
  const color = isOnDarkMap ? '#FFFFFF' : LIGHT_COLORS.text;
  const haloColor = isOnDarkMap ? '#00000080' : '#FFFFFFCC';
  const path = `M${INSET} ${BAR_Y - TICK_HEIGHT}v${TICK_HEIGHT}h${width}v${-TICK_HEIGHT}`;
  const caption: TextLayer = {
    type: 'text',
    text,
    font: { weight: 'semiBold', size: 11, color },
    position: { x: INSET, y: 13 },
    anchor: 'start',
  };
  return {
    size: SCALE_BAR_SIZE,
    layers: [
      { type: 'path', path, stroke: { color: haloColor, width: 4 } },
      { type: 'path', path, stroke: { color, width: 1.5 } },
      { ...caption, font: { ...caption.font, color: haloColor }, strokeWidth: 2.5 },
      caption,
    ],
  };
}
