import { wrapLongitude } from '../geometry/earth';
import type { LatLng } from '../geometry/types';
import { MARKER_ICONS, type MarkerIcon } from '../model/marker';

/** Returns NaN for anything but a number or numeric text. `Number` reads "" and null as 0. */
export function parseNumber(value: unknown): number {
  if (typeof value === 'string') {
    const number = Number(value);
    return number === 0 && value.trim() === '' ? NaN : number;
  }
  return typeof value === 'number' ? value : NaN;
}

/** KML and GeoJSON files continue past ±180° to cross the antimeridian without a jump. */
export function createWrappedPosition(lng: number, lat: number): LatLng {
  const magnitude = Math.abs(lng);
  return { lat, lng: magnitude > 180 && magnitude <= 360 ? wrapLongitude(lng) : lng };
}

/** Reads `RGB` or `RRGGBB`, with or without `#`, as `#RRGGBB`. */
export function parseHexColor(value: unknown): string | undefined {
  const digits = typeof value === 'string' && /^#?((?:[\da-f]{3}){1,2})$/i.exec(value.trim())?.[1];
  if (!digits) {
    return undefined;
  }
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`.toUpperCase();
}

export function parseMarkerIcon(value: unknown): MarkerIcon | undefined {
  return MARKER_ICONS.find((icon) => icon === value);
}

/** Writes every digit, and never an exponent, which XML Schema decimals do not allow. */
export function formatDegrees(degrees: number): string {
  return degrees !== 0 && Math.abs(degrees) < 1e-6 ? degrees.toFixed(22) : String(degrees);
}
