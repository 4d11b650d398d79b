import { densifyPath } from '../../geometry/densify';
import type { Shape } from '../../model/shape';
import type { MapShape } from '../../services/map';
import { getShapePaint } from '../../theme/mapFeatures/shapePaint';

const mapShapes = new WeakMap<Shape, MapShape>();
let revision = 0;

/** Returns the same object for the same `shape`, and a new `key` for each edited copy. */
export function createMapShape(shape: Shape): MapShape {
  let mapShape = mapShapes.get(shape);
  if (!mapShape) {
    mapShape = {
      key: `${shape.id}:${revision++}`,
      kind: shape.kind,
      points: densifyPath(shape.points, shape.kind === 'polygon'),
      holes: shape.holes.map((hole) => densifyPath(hole, true)),
      ...getShapePaint(shape),
    };
    mapShapes.set(shape, mapShape);
  }
  return mapShape;
}
