import { PALETTE } from '../../model/palette';
import type { SourceStyle } from '../mapFile';
import { parseNumber } from '../values';
import { filterChildren, findElement, findText, type KmlElement } from './kmlElement';

/** A style of its own, which overrides the shared style that `styleId` names. */
export interface StyleReference {
  styleId: string | undefined;
  style: SourceStyle;
}

/** Google Earth's stock icons, such as `paddle/grn-circle.png`, have their colour in the name. */
const STOCK_ICON_COLORS: Record<string, string> = {
  red: PALETTE.red,
  orange: PALETTE.orange,
  ylw: PALETTE.yellow,
  grn: PALETTE.green,
  ltblu: PALETTE.sky,
  blu: PALETTE.blue,
  blue: PALETTE.blue,
  purple: PALETTE.violet,
  pink: PALETTE.pink,
  wht: '#FFFFFF',
};
const STOCK_ICON_PATTERN = new RegExp(`/(${Object.keys(STOCK_ICON_COLORS).join('|')})-`);

/** A placemark names a StyleMap, which names a Style. The limit also ends a cycle. */
const MAX_REFERENCE_DEPTH = 4;

/** Converts `#RRGGBB` and an opacity from 0 to 1 to KML's `aabbggrr`. */
export function formatKmlColor(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return (alpha.padStart(2, '0') + color.replace(/#(..)(..)(..)/, '$3$2$1')).toLowerCase();
}

function parseKmlColor(text = ''): { color: string; opacity: number } | undefined {
  const match = /^#?([\da-f]{2})?([\da-f]{2})([\da-f]{2})([\da-f]{2})$/i.exec(text);
  if (!match) {
    return undefined;
  }
  const [, alpha = 'ff', blue, green, red] = match;
  return {
    color: `#${red}${green}${blue}`.toUpperCase(),
    opacity: Math.round((parseInt(alpha, 16) / 255) * 100) / 100,
  };
}

function readStyle(style: KmlElement | undefined): SourceStyle {
  if (!style) {
    return {};
  }
  const line = parseKmlColor(findText(style, 'LineStyle', 'color'));
  const fill = parseKmlColor(findText(style, 'PolyStyle', 'color'));
  const width = findText(style, 'LineStyle', 'width');
  const isUnfilled = /^(0|false)$/.test(findText(style, 'PolyStyle', 'fill') ?? '');
  const tint = parseKmlColor(findText(style, 'IconStyle', 'color'))?.color;
  const stockIcon = STOCK_ICON_PATTERN.exec(findText(style, 'IconStyle', 'Icon', 'href') ?? '');
  // A white tint leaves the icon's own colour.
  const markerColor =
    tint && tint !== '#FFFFFF' ? tint : stockIcon && STOCK_ICON_COLORS[stockIcon[1]];
  // Absent fields are left out, so that they do not override those of a shared style.
  return {
    ...(line && { strokeColor: line.color, strokeOpacity: line.opacity }),
    ...(width && { strokeWidth: parseNumber(width) }),
    ...(fill && { fillColor: fill.color, fillOpacity: fill.opacity }),
    ...(isUnfilled && { fillOpacity: 0 }),
    ...(markerColor && { markerColor }),
  };
}

/** Takes a Placemark, Style, StyleMap or gx:CascadingStyle. */
export function readStyleReference(element: KmlElement): StyleReference {
  const styleMap = element.name === 'StyleMap' ? element : findElement(element, 'StyleMap');
  const owner =
    filterChildren(styleMap, 'Pair').find((pair) => findText(pair, 'key') === 'normal') ?? element;
  return {
    styleId: findText(owner, 'styleUrl')?.split('#').pop(),
    style: readStyle(owner.name === 'Style' ? owner : findElement(owner, 'Style')),
  };
}

export function resolveStyle(
  { styleId, style }: StyleReference,
  sharedStyles: ReadonlyMap<string, StyleReference>,
  depth = 0,
): SourceStyle {
  const sharedStyle = styleId && depth < MAX_REFERENCE_DEPTH && sharedStyles.get(styleId);
  return sharedStyle ? { ...resolveStyle(sharedStyle, sharedStyles, depth + 1), ...style } : style;
}
