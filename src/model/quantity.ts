import type { Settings } from './settings';
import type { ShapeContent, ShapeKind, ShapeMeasurement } from './shape';
import { AREA_UNITS, LENGTH_UNITS, type Unit } from './units';

/** A value in m² or m, and the unit in which to show it. */
export interface Quantity {
  baseValue: number;
  unit: Unit;
}

export type DefaultUnits = Pick<Settings, 'areaUnit' | 'lengthUnit'>;

/** Returns a polygon's area or a polyline's length. */
export function getShapeQuantity(
  { areaM2, lengthM, displayUnit }: ShapeMeasurement & Pick<ShapeContent, 'displayUnit'>,
  { areaUnit, lengthUnit }: DefaultUnits,
): Quantity {
  return areaM2 === null
    ? { baseValue: lengthM, unit: displayUnit ?? lengthUnit }
    : { baseValue: areaM2, unit: displayUnit ?? areaUnit };
}

export function getUnitsOfKind(kind: ShapeKind): readonly Unit[] {
  return kind === 'polygon' ? AREA_UNITS : LENGTH_UNITS;
}

/** Returns the unit for a sum of `shapes`: the one that they all show, or else `defaultUnit`. */
export function getSumUnit(shapes: Pick<ShapeContent, 'displayUnit'>[], defaultUnit: Unit): Unit {
  const units = new Set(shapes.map(({ displayUnit }) => displayUnit ?? defaultUnit));
  return units.size === 1 ? [...units][0] : defaultUnit;
}
