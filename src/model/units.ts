export const AREA_UNITS = ['m2', 'ha', 'daa', 'acre', 'km2', 'ft2'] as const;
export const LENGTH_UNITS = ['m', 'km', 'ft', 'mi'] as const;

export type AreaUnit = (typeof AREA_UNITS)[number];
export type LengthUnit = (typeof LENGTH_UNITS)[number];
export type Unit = AreaUnit | LengthUnit;

/** Square metres per area unit, and metres per length unit. */
const UNIT_SIZES: Record<Unit, number> = {
  m2: 1,
  ha: 10_000,
  daa: 1_000,
  acre: 4_046.856,
  km2: 1_000_000,
  ft2: 1 / 10.7639,
  m: 1,
  km: 1_000,
  ft: 1 / 3.28084,
  mi: 1_609.344,
};

/** Converts `baseValue`, in m² or m, to `unit`. */
export function convertToUnit(baseValue: number, unit: Unit): number {
  return baseValue / UNIT_SIZES[unit];
}

/** Converts `value`, in `unit`, to m² or m. */
export function convertFromUnit(value: number, unit: Unit): number {
  return value * UNIT_SIZES[unit];
}
