import type { TFunction } from 'i18next';
import type { ShapeContent } from '../model/shape';

/** Returns the shape's name, or the word for its kind when it has none. */
export function getShapeName(
  { name, kind }: Pick<ShapeContent, 'name' | 'kind'>,
  t: TFunction,
): string {
  return name || t(kind === 'polygon' ? 'features.unnamedPolygon' : 'features.unnamedPolyline');
}
