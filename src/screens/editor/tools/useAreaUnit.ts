import type { Shape } from '../../../model/shape';
import type { Unit } from '../../../model/units';
import { useSettings } from '../../../stores/settingsStore';

/** Returns the unit in which the area of `polygon` is shown. */
export function useAreaUnit(polygon: Shape): Unit {
  return useSettings((settings) => polygon.displayUnit ?? settings.areaUnit);
}
