import { MARKER_ICONS, type MarkerIcon } from '../../model/marker';
import { PALETTE } from '../../model/palette';
import { parseHexColor } from '../values';

/** Garmin's symbol names, which most GPX readers know. */
export const GPX_SYMBOLS: Partial<Record<MarkerIcon, string>> = {
  home: 'Residence',
  work: 'Building',
  restaurant: 'Restaurant',
  camp: 'Campground',
  flag: 'Flag',
  tree: 'Forest',
  water: 'Drinking Water',
  mountain: 'Summit',
  parking: 'Parking Area',
  camera: 'Scenic Area',
  lodging: 'Lodging',
  fuel: 'Gas Station',
};

const NAMED_COLORS = new Map<string, string>([
  ...Object.entries(PALETTE),
  ['magenta', PALETTE.pink],
  ['cyan', PALETTE.sky],
]);

/** Ignores the colour in a symbol such as "Flag, Blue". */
export function parseGpxSymbol(symbol: string): MarkerIcon | undefined {
  const [name] = symbol.split(',');
  return MARKER_ICONS.find((icon) => GPX_SYMBOLS[icon] === name);
}

/** Reads `RRGGBB`, OsmAnd's `#AARRGGBB`, or a Garmin name such as "DarkRed". */
export function parseGpxColor(text: string): string | undefined {
  return (
    NAMED_COLORS.get(text.toLowerCase().replace(/^dark/, '')) ??
    parseHexColor(text.replace(/^#?[\da-f]{2}(?=[\da-f]{6}$)/i, ''))
  );
}
