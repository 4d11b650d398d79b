import { wrapLongitude } from '../../geometry/earth';
import type { LatLng } from '../../geometry/types';
import type { MarkerContent } from '../../model/marker';
import type { ShapeContent } from '../../model/shape';
import { formatDescription } from '../description';
import type { MapContent } from '../mapFile';
import { createOutputPaths } from '../outputPaths';
import { formatDegrees } from '../values';
import { formatTextElement, XML_DECLARATION } from '../xmlText';
import { GPX_SYMBOLS } from './gpxStyles';

const NAMESPACES = [
  'xmlns="http://www.topografix.com/GPX/1/1"',
  'xmlns:gpx_style="http://www.topografix.com/GPX/gpx_style/0/2"',
  'xmlns:osmand="https://osmand.net"',
].join(' ');

/** GPX has no polygons, so each ring becomes a closed track segment. */
export function* writeGpx({ name, shapes, markers }: MapContent): Generator<string> {
  yield (
    `${XML_DECLARATION}<gpx version="1.1" creator="Acreline" ${NAMESPACES}>\n` +
    `<metadata>${formatTextElement('name', name)}</metadata>\n`
  );
  // The schema puts waypoints before tracks.
  for (const marker of markers) {
    yield formatWaypoint(marker);
  }
  for (const shape of shapes) {
    yield formatTrack(shape);
  }
  yield '</gpx>\n';
}

function formatWaypoint(marker: MarkerContent): string {
  return (
    `<wpt ${formatPosition(marker)}>${formatTexts(marker.title, marker.note)}` +
    formatTextElement('sym', GPX_SYMBOLS[marker.icon] ?? '') +
    `<extensions><osmand:color>${marker.color}</osmand:color></extensions></wpt>\n`
  );
}

function formatTrack(shape: ShapeContent): string {
  const segments = createOutputPaths(shape).map((path) => {
    const points = path.map((position) => `<trkpt ${formatPosition(position)}/>\n`);
    return `<trkseg>\n${points.join('')}</trkseg>`;
  });
  return (
    `<trk>${formatTexts(shape.name, shape.note)}<extensions><gpx_style:line>` +
    `<gpx_style:color>${shape.strokeColor.slice(1)}</gpx_style:color>` +
    `<gpx_style:opacity>${shape.kind === 'polygon' ? 1 : shape.opacity}</gpx_style:opacity>` +
    `<gpx_style:width>${shape.strokeWidth}</gpx_style:width>` +
    `</gpx_style:line></extensions>${segments.join('')}</trk>\n`
  );
}

function formatTexts(name: string, note: string): string {
  return formatTextElement('name', name) + formatTextElement('desc', formatDescription(note));
}

/** The schema excludes longitude 180. */
function formatPosition({ lat, lng }: LatLng): string {
  return `lat="${formatDegrees(lat)}" lon="${formatDegrees(wrapLongitude(lng))}"`;
}
