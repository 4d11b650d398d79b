import type { LatLng } from '../../geometry/types';
import type { MarkerContent } from '../../model/marker';
import type { ShapeContent } from '../../model/shape';
import { formatDescription } from '../description';
import type { MapContent } from '../mapFile';
import { createOutputPaths } from '../outputPaths';

/** Writes RFC 7946 with simplestyle properties, one feature per line. */
export function* writeGeoJson({ name, shapes, markers }: MapContent): Generator<string> {
  yield `{"type":"FeatureCollection","name":${JSON.stringify(name)},"features":[`;
  let separator = '\n';
  for (const item of [...shapes, ...markers]) {
    const feature = 'kind' in item ? createShapeFeature(item) : createMarkerFeature(item);
    yield separator + JSON.stringify(feature);
    separator = ',\n';
  }
  yield '\n]}\n';
}

function createShapeFeature(shape: ShapeContent) {
  const isPolygon = shape.kind === 'polygon';
  const paths = createCoordinates(createOutputPaths(shape));
  return {
    type: 'Feature',
    properties: {
      name: shape.name,
      description: formatDescription(shape.note),
      stroke: shape.strokeColor,
      'stroke-width': shape.strokeWidth,
      'stroke-opacity': isPolygon ? 1 : shape.opacity,
      ...(isPolygon
        ? {
            fill: shape.fillColor,
            'fill-opacity': shape.opacity,
            area_m2: shape.areaM2,
            perimeter_m: shape.lengthM,
          }
        : { length_m: shape.lengthM }),
    },
    geometry: isPolygon
      ? { type: 'Polygon', coordinates: paths }
      : { type: 'LineString', coordinates: paths[0] },
  };
}

function createMarkerFeature({ title, note, color, icon, lat, lng }: MarkerContent) {
  return {
    type: 'Feature',
    properties: {
      name: title,
      description: formatDescription(note),
      'marker-color': color,
      'marker-symbol': icon,
    },
    geometry: { type: 'Point', coordinates: [lng, lat] },
  };
}

/**
 * GeoJSON edges are straight in longitude, so one from 179° to -179° would circle the earth. Such a
 * shape continues past 180° instead, which keeps it in one piece.
 */
function createCoordinates(paths: LatLng[][]): number[][][] {
  const crossesAntimeridian = paths[0].some(
    ({ lng }, index) => index > 0 && Math.abs(lng - paths[0][index - 1].lng) > 180,
  );
  return paths.map((path) =>
    path.map(({ lat, lng }) => [crossesAntimeridian && lng < 0 ? lng + 360 : lng, lat]),
  );
}
