import type { Coords } from 'leaflet';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import atlasJson from 'world-atlas/countries-50m.json?raw';
import { wrapLongitude } from '../../../src/geometry/earth';
import { projectToWorld } from '../../../src/geometry/mercator';
import { createPath, fillPath, strokePath } from './canvas';
import type { MapStyle } from './mapStyles';

/** Projects `ring` without a jump at the antimeridian. */
function createOutline(ring: number[][]) {
  let previousLng = ring[0][0];
  const points = ring.map(([lng, lat]) => {
    previousLng += wrapLongitude(lng - previousLng);
    return projectToWorld({ lat, lng: previousLng });
  });
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  return { points, left, right, top: Math.min(...yValues), bottom: Math.max(...yValues) };
}

const atlas: Topology<{ countries: GeometryCollection }> = JSON.parse(atlasJson);

const outlines = feature(atlas, atlas.objects.countries).features.flatMap(({ geometry }) => {
  if (geometry.type === 'MultiPolygon') {
    return geometry.coordinates.map(([outerRing]) => createOutline(outerRing));
  }
  return geometry.type === 'Polygon' ? [createOutline(geometry.coordinates[0])] : [];
});

export function drawWorldTile(
  context: CanvasRenderingContext2D,
  coords: Coords,
  style: MapStyle,
): void {
  const size = 2 ** -coords.z;
  const tileTop = coords.y * size;
  context.fillStyle = style.water;
  context.fillRect(0, 0, context.canvas.width, context.canvas.height);

  for (const worldCopy of [-1, 0, 1]) {
    const tileLeft = coords.x * size + worldCopy;
    for (const { points, left, right, top, bottom } of outlines) {
      if (left < tileLeft + size && right > tileLeft && top < tileTop + size && bottom > tileTop) {
        const tilePoints = points.map(({ x, y }) => ({
          x: ((x - tileLeft) / size) * 256,
          y: ((y - tileTop) / size) * 256,
        }));
        const path = createPath([tilePoints]);
        fillPath(context, path, style.land);
        strokePath(context, path, style.track, 0.6);
      }
    }
  }
}
