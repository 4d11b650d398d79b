import { FARM_KML } from '../../../test/fixtures/mapFiles';
import { parseContent } from '../../../test/mapFiles';
import { PALETTE } from '../../model/palette';

const POINT = '<Point><coordinates>14,46</coordinates></Point>';
const LINE = '<LineString><coordinates>14,46 15,46</coordinates></LineString>';
const RING = '<LinearRing><coordinates>14,46 15,46 15,47 14,46</coordinates></LinearRing>';
const POLYGON = `<Polygon><outerBoundaryIs>${RING}</outerBoundaryIs></Polygon>`;
const RED_LINE_STYLE = '<LineStyle><color>800000ff</color><width>6</width></LineStyle>';

const parsePlacemark = (content, siblings = '') =>
  parseContent(`<kml><Document><Placemark>${content}</Placemark>${siblings}</Document></kml>`);

test('names, notes, styles and measurements are read', async () => {
  const file = await parseContent(FARM_KML);
  expect(file.name).toBe('Valley farm');
  expect(file.shapes[0]).toMatchObject({
    kind: 'polygon',
    name: 'North field',
    note: 'Winter wheat',
    fillColor: '#30A46C',
    opacity: 0.3,
    strokeWidth: 4,
    areaM2: expect.closeTo(8588.92, 1),
  });
});

test('a StyleMap that follows its placemark gives its normal style', async () => {
  const { shapes } = await parsePlacemark(
    `<styleUrl>#map</styleUrl>${LINE}`,
    `<StyleMap id="map"><Pair><key>highlight</key><styleUrl>#other</styleUrl></Pair>
     <Pair><key>normal</key><styleUrl>#red</styleUrl></Pair></StyleMap>
     <Style id="red">${RED_LINE_STYLE}</Style>`,
  );
  expect(shapes[0]).toMatchObject({ strokeColor: '#FF0000', opacity: 0.5, strokeWidth: 6 });
});

test('a cascading style of Google Earth on the web is read', async () => {
  const { shapes } = await parsePlacemark(
    `<styleUrl>#web</styleUrl>${LINE}`,
    `<gx:CascadingStyle kml:id="web"><Style>${RED_LINE_STYLE}</Style></gx:CascadingStyle>`,
  );
  expect(shapes[0].strokeColor).toBe('#FF0000');
});

test('an inline style overrides only its own fields', async () => {
  const { shapes } = await parsePlacemark(
    `<styleUrl>#red</styleUrl><Style><LineStyle><width>2</width></LineStyle></Style>${LINE}`,
    `<Style id="red">${RED_LINE_STYLE}</Style>`,
  );
  expect(shapes[0]).toMatchObject({ strokeColor: '#FF0000', strokeWidth: 2 });
});

test('a StyleMap that names itself gives the default style', async () => {
  const { shapes } = await parsePlacemark(
    `<styleUrl>#a</styleUrl>${LINE}`,
    '<StyleMap id="a"><Pair><key>normal</key><styleUrl>#a</styleUrl></Pair></StyleMap>',
  );
  expect(shapes[0].strokeColor).toBe(PALETTE.orange);
});

test('an unfilled polygon has no opacity', async () => {
  const style = '<Style><PolyStyle><color>ff0000ff</color><fill>0</fill></PolyStyle></Style>';
  expect((await parsePlacemark(style + POLYGON)).shapes[0].opacity).toBe(0);
});

test('a stock icon with a white tint keeps its own colour', async () => {
  const icon = '<color>ffffffff</color><Icon><href>paddle/grn-circle.png</href></Icon>';
  const { markers } = await parsePlacemark(`<Style><IconStyle>${icon}</IconStyle></Style>${POINT}`);
  expect(markers[0].color).toBe(PALETTE.green);
});

test('each part of nested multi-geometries is its own feature', async () => {
  const track = '<gx:Track><gx:coord>14 46 0</gx:coord><gx:coord>15 46 0</gx:coord></gx:Track>';
  const { shapes, markers } = await parsePlacemark(
    `<MultiGeometry>${POINT}<MultiGeometry>${POLYGON}${LINE}</MultiGeometry>
     <gx:MultiTrack>${track}</gx:MultiTrack></MultiGeometry>`,
  );
  expect(shapes.map(({ kind }) => kind)).toEqual(['polygon', 'polyline', 'polyline']);
  expect(markers).toHaveLength(1);
});

test('spaces around the commas of a tuple are accepted', async () => {
  const { shapes } = await parsePlacemark(LINE.replace('14,46 15,46', '14, 46, 0\n\t15 ,46'));
  expect(shapes[0].points).toEqual([
    { lat: 46, lng: 14 },
    { lat: 46, lng: 15 },
  ]);
});

test.each(['', ' ', ',', '14', '14,5,46,2'])('the coordinates "%s" are skipped', async (text) => {
  const file = await parsePlacemark(`<name>Gate</name>${POINT.replace('14,46', text)}`);
  expect(file.skippedItems).toEqual([{ reason: 'invalidCoordinates', name: 'Gate' }]);
});

test('unescaped markup in a description becomes text', async () => {
  const { markers } = await parsePlacemark(`<description><p>A <b>b</b></p>c</description>${POINT}`);
  expect(markers[0].note).toBe('A b\nc');
});

test('a name is taken from extended data where the placemark has none', async () => {
  const data = '<SchemaData><SimpleData name="NAME">Barn</SimpleData></SchemaData>';
  const { markers } = await parsePlacemark(`<ExtendedData>${data}</ExtendedData>${POINT}`);
  expect(markers[0].title).toBe('Barn');
});

test('links and ground overlays beside a placemark are reported', async () => {
  const siblings = '<NetworkLink><name>Live</name></NetworkLink><GroundOverlay/>';
  expect((await parsePlacemark(POINT, siblings)).skippedItems).toEqual([
    { reason: 'link', name: 'Live' },
    { reason: 'imageOverlay', name: '' },
  ]);
});

test('the encoding that the declaration names is used', async () => {
  const declaration = '\n<?xml version="1.0" encoding="windows-1250"?>';
  const text = `${declaration}<kml><Placemark><name>\xc8as</name>${POINT}</Placemark></kml>`;
  expect((await parseContent(Buffer.from(text, 'latin1'))).markers[0].title).toBe('Čas');
});
