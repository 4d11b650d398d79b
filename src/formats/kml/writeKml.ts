import type { LatLng } from '../../geometry/types';
import type { MarkerContent } from '../../model/marker';
import type { ShapeContent } from '../../model/shape';
import { formatDescription } from '../description';
import type { MapContent } from '../mapFile';
import { createOutputPaths } from '../outputPaths';
import { formatDegrees } from '../values';
import { formatTextElement, XML_DECLARATION } from '../xmlText';
import { formatKmlColor } from './kmlStyles';

/** Viewers multiply an icon by its colour, so only a white icon shows the colour unchanged. */
const WHITE_ICON_URL = 'https://maps.google.com/mapfiles/kml/paddle/wht-blank.png';

export function* writeKml({ name, shapes, markers }: MapContent): Generator<string> {
  yield (
    `${XML_DECLARATION}<kml xmlns="http://www.opengis.net/kml/2.2">\n` +
    `<Document>${formatTextElement('name', name)}\n`
  );
  for (const shape of shapes) {
    const styleAndGeometry = formatShapeStyle(shape) + formatShapeGeometry(shape);
    yield formatPlacemark(shape.name, shape.note, styleAndGeometry);
  }
  for (const marker of markers) {
    yield formatPlacemark(marker.title, marker.note, formatMarker(marker));
  }
  yield '</Document>\n</kml>\n';
}

function formatPlacemark(name: string, note: string, styleAndGeometry: string): string {
  const description = formatTextElement('description', formatDescription(note));
  return `<Placemark>${formatTextElement('name', name)}${description}${styleAndGeometry}</Placemark>\n`;
}

function formatShapeStyle(shape: ShapeContent): string {
  const isPolygon = shape.kind === 'polygon';
  const strokeColor = formatKmlColor(shape.strokeColor, isPolygon ? 1 : shape.opacity);
  const fillColor = formatKmlColor(shape.fillColor, shape.opacity);
  return (
    `<Style><LineStyle><color>${strokeColor}</color><width>${shape.strokeWidth}</width></LineStyle>` +
    `${isPolygon ? `<PolyStyle><color>${fillColor}</color></PolyStyle>` : ''}</Style>`
  );
}

/** `tessellate` makes the lines follow the terrain. */
function formatShapeGeometry(shape: ShapeContent): string {
  const paths = createOutputPaths(shape).map(formatCoordinates);
  if (shape.kind === 'polyline') {
    return `<LineString><tessellate>1</tessellate>${paths[0]}</LineString>`;
  }
  const boundaries = paths.map((coordinates, ringIndex) => {
    const element = ringIndex === 0 ? 'outerBoundaryIs' : 'innerBoundaryIs';
    return `<${element}><LinearRing>${coordinates}</LinearRing></${element}>`;
  });
  return `<Polygon><tessellate>1</tessellate>${boundaries.join('')}</Polygon>`;
}

function formatMarker(marker: MarkerContent): string {
  return (
    `<Style><IconStyle><color>${formatKmlColor(marker.color, 1)}</color>` +
    `<Icon><href>${WHITE_ICON_URL}</href></Icon>` +
    '<hotSpot x="0.5" y="0" xunits="fraction" yunits="fraction"/></IconStyle></Style>' +
    `<ExtendedData><Data name="marker-symbol"><value>${marker.icon}</value></Data></ExtendedData>` +
    `<Point>${formatCoordinates([marker])}</Point>`
  );
}

function formatCoordinates(positions: LatLng[]): string {
  const tuples = positions.map(({ lat, lng }) => `${formatDegrees(lng)},${formatDegrees(lat)}`);
  return `<coordinates>${tuples.join(' ')}</coordinates>`;
}
