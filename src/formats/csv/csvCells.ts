import { parseAngle } from '../../geometry/parseAngle';
import { parseCoordinates } from '../../geometry/parseCoordinates';
import type { LatLng } from '../../geometry/types';
import { parseNumber } from '../values';

const DECIMAL_PATTERN = /^[+-]?\d+([.,]\d+)?(e[+-]?\d+)?$/i;
const WKT_POINT_PATTERN = /^POINT ?Z? ?\( ?(\S+) ([^\s)]+)/i;
const MAX_COORDINATE_TEXT_LENGTH = 100;

/** Returns NaN for unreadable text. A plain number is returned even where it is out of range. */
export function parseAngleCell(cell: string | undefined, axis: 'lat' | 'lng'): number {
  const text = readTextCell(cell);
  if (DECIMAL_PATTERN.test(text)) {
    return Number(text.replace(',', '.'));
  }
  return (text.length <= MAX_COORDINATE_TEXT_LENGTH ? parseAngle(text, axis) : null) ?? NaN;
}

/** Reads "latitude, longitude", or a WKT point as Google My Maps exports it. */
export function parsePositionCell(cell: string | undefined): LatLng | null {
  const text = readTextCell(cell);
  const wktMatch = WKT_POINT_PATTERN.exec(text);
  if (wktMatch) {
    return { lat: parseNumber(wktMatch[2]), lng: parseNumber(wktMatch[1]) };
  }
  return text.length <= MAX_COORDINATE_TEXT_LENGTH ? parseCoordinates(text) : null;
}

/** Removes the apostrophe that keeps a spreadsheet from evaluating the cell as a formula. */
export function readTextCell(cell = ''): string {
  return cell.trim().replace(/^'(?=[=+\-@])/, '');
}
