import type { LatLng } from '../../geometry/types';
import type { SourceGeometry } from '../mapFile';
import { createWrappedPosition, parseNumber } from '../values';
import { filterChildren, findText, type KmlElement } from './kmlElement';

/** Returns the geometries among the children of a Placemark or a multi-geometry. */
export function readKmlGeometries(parent: KmlElement): SourceGeometry[] {
  return parent.children.flatMap((element): SourceGeometry[] => {
    switch (element.name) {
      case 'MultiGeometry':
      case 'MultiTrack':
        return readKmlGeometries(element);
      case 'Point':
        return [{ kind: 'point', paths: [readCoordinates(element)] }];
      case 'LineString':
        return [{ kind: 'polyline', paths: [readCoordinates(element)] }];
      case 'Track':
        return [{ kind: 'polyline', paths: [readTrack(element)] }];
      case 'LinearRing':
        return [{ kind: 'polygon', paths: [readCoordinates(element)] }];
      case 'Polygon': {
        const [outerRing = []] = readRings(element, 'outerBoundaryIs');
        return [{ kind: 'polygon', paths: [outerRing, ...readRings(element, 'innerBoundaryIs')] }];
      }
      default:
        return [];
    }
  });
}

function readRings(polygon: KmlElement, boundaryName: string): LatLng[][] {
  return filterChildren(polygon, boundaryName)
    .flatMap((boundary) => filterChildren(boundary, 'LinearRing'))
    .map(readCoordinates);
}

function readTrack(track: KmlElement): LatLng[] {
  return filterChildren(track, 'coord').map(({ text }) => parseTuple(text.trim().split(/[\s,]+/)));
}

/** Tuples are `lng,lat[,altitude]`. Like Google Earth, this accepts spaces around the commas. */
function readCoordinates(element: KmlElement): LatLng[] {
  const text = findText(element, 'coordinates');
  if (!text) {
    return [];
  }
  return text
    .replace(/\s+/g, ' ')
    .replace(/ , ?|, /g, ',')
    .split(' ')
    .map((tuple) => parseTuple(tuple.split(',')));
}

/** More than three values result from decimal commas, which would be misread. */
function parseTuple(values: string[]): LatLng {
  return values.length > 3
    ? { lat: NaN, lng: NaN }
    : createWrappedPosition(parseNumber(values[0]), parseNumber(values[1]));
}
