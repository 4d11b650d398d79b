import type { LatLng } from '../geometry/types';
import { PALETTE } from '../model/palette';

const PALETTE_COLORS = new Set<string>(Object.values(PALETTE));
const COLOR_PATTERN = /^#[0-9a-f]{6}$/i;
const ID_PATTERN = /^[\w-]{1,64}$/;

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

export function isArrayOf<Item>(
  value: unknown,
  isItem: (item: unknown) => item is Item,
): value is Item[] {
  return Array.isArray(value) && value.every(isItem);
}

export function isOneOf<Option>(value: unknown, options: readonly Option[]): value is Option {
  return options.includes(value as Option);
}

export function isNonNegativeNumber(value: unknown): value is number {
  return typeof value === 'number' && value >= 0 && value < Infinity;
}

export function isColor(value: unknown): value is string {
  // On Hermes the pattern alone takes half the time of validating a marker.
  return typeof value === 'string' && (PALETTE_COLORS.has(value) || COLOR_PATTERN.test(value));
}

/** Whether `value` is an identifier that can be part of a storage key. */
export function isId(value: unknown): value is string {
  return typeof value === 'string' && ID_PATTERN.test(value);
}

export function isTimestamp(value: unknown): value is string {
  return typeof value === 'string' && !Number.isNaN(Date.parse(value));
}

/** Runs for every stored point, so it calls no other function. */
export function isPosition(value: unknown): value is LatLng {
  if (typeof value !== 'object' || value === null) {
    return false;
  }
  const { lat, lng } = value as Record<string, unknown>;
  // `lng - lng` is NaN unless `lng` is finite.
  return (
    typeof lat === 'number' && typeof lng === 'number' && lat >= -90 && lat <= 90 && lng - lng === 0
  );
}
