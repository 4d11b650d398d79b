import { gpx, kml } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import fc from 'fast-check';
import Papa from 'papaparse';
import { parseContent, writeText } from '../../test/mapFiles';
import { buildMarker, buildShape, PLOT_A } from '../../test/seed';
import { MARKER_ICONS } from '../model/marker';

const NAME = 'Oak & Ash <畑> 🌾';
const HOLE = PLOT_A.map(({ lat, lng }) => ({ lat: 23.00025 + lat / 2, lng: 7.00025 + lng / 2 }));
const FIELD = buildShape({ name: NAME, holes: [HOLE], fillColor: '#112233', opacity: 0.4 });
const TRACK = buildShape({ kind: 'polyline', name: 'Track', strokeColor: '#445566' });
const WELL = buildMarker({ title: NAME, note: 'Deep', icon: 'water', lat: -46.5, lng: -14.25 });
const FARM = { shapes: [FIELD, TRACK], markers: [WELL] };

const toPairs = (points) => points.map(({ lat, lng }) => [lng, lat]);
const closeRing = (points) => toPairs([...points, points[0]]);
const parseXml = (text) => new DOMParser().parseFromString(text, 'text/xml');
const parseCsv = (text) => Papa.parse(text, { header: true, skipEmptyLines: true }).data;

describe('round trip', () => {
  const createText = (tokens) =>
    fc.array(fc.constantFrom(...tokens), { maxLength: 8 }).map((parts) => parts.join('').trim());
  const tokens = [
    'Oak',
    ' ',
    '&',
    '&amp;',
    '<b>',
    '<',
    ']]>',
    '"',
    "'",
    '畑',
    '🌾',
    '\\',
    'NaN',
    '=',
  ];
  const name = createText(tokens);
  const note = createText([...tokens, '\n', '\t']);
  const color = fc
    .nat(0xffffff)
    .map((value) => `#${value.toString(16).padStart(6, '0').toUpperCase()}`);
  const createDegrees = (max) =>
    fc.integer({ min: -max * 1e7, max: max * 1e7 }).map((value) => value / 1e7 / 1.01);
  const position = fc.record({ lat: createDegrees(80), lng: createDegrees(179) });
  const marker = fc
    .tuple(
      position,
      fc.record({ title: name, note, color, icon: fc.constantFrom(...MARKER_ICONS) }),
    )
    .map(([latLng, fields]) => ({ ...latLng, ...fields }));
  const shape = fc
    .record({
      center: position,
      radii: fc.array(fc.integer({ min: 10, max: 20 }), { minLength: 3, maxLength: 20 }),
      kind: fc.constantFrom('polygon', 'polyline'),
      hasHole: fc.boolean(),
      name,
      note,
      fillColor: color,
      strokeColor: color,
      opacity: fc.nat(100).map((percentage) => percentage / 100),
      strokeWidth: fc.integer({ min: 1, max: 20 }),
    })
    .map(({ center, radii, hasHole, ...fields }) => {
      // The rings are wound as the formats require, so that the order of their points survives.
      const createRing = (scale, direction) =>
        radii.map((radius, index) => {
          const angle = (direction * 2 * Math.PI * index) / radii.length;
          const lat = center.lat + radius * scale * Math.sin(angle);
          return { lat, lng: center.lng + radius * scale * Math.cos(angle) };
        });
      const isPolygon = fields.kind === 'polygon';
      const holes = isPolygon && hasHole ? [createRing(1e-5, -1)] : [];
      const fillColor = isPolygon ? fields.fillColor : fields.strokeColor;
      return { ...fields, fillColor, points: createRing(1e-4, 1), holes };
    });
  const content = fc.record({
    shapes: fc.array(shape, { maxLength: 3 }),
    markers: fc.array(marker, { minLength: 1, maxLength: 3 }),
  });

  test.each(['kml', 'geojson'])('%s preserves geometry, texts and styles', async (format) => {
    const property = fc.asyncProperty(content, async (expected) => {
      expect(await parseContent(await writeText(format, expected))).toMatchObject(expected);
    });
    await fc.assert(property, { seed: 6, numRuns: 200 });
  });

  test('GPX preserves a line and a marker', async () => {
    const { shapes, markers } = await parseContent(await writeText('gpx', FARM));
    expect(shapes[2]).toMatchObject({ name: 'Track', points: PLOT_A, strokeColor: '#445566' });
    expect(WELL).toMatchObject(markers[0]);
  });

  test('CSV preserves a marker whose name resembles a formula', async () => {
    const text = await writeText('csv', { markers: [{ ...WELL, title: '=1+1' }] });
    expect((await parseContent(text)).markers).toMatchObject([{ title: '=1+1', lat: -46.5 }]);
  });
});

test('an independent parser reads the KML', async () => {
  const [field, track, well] = kml(parseXml(await writeText('kml', FARM))).features;
  expect(field.properties).toMatchObject({ name: NAME, fill: '#112233', 'fill-opacity': 0.4 });
  expect(field.geometry.coordinates).toEqual([closeRing(PLOT_A), closeRing(HOLE).reverse()]);
  expect(track.geometry).toEqual({ type: 'LineString', coordinates: toPairs(PLOT_A) });
  expect(well.geometry).toEqual({ type: 'Point', coordinates: [-14.25, -46.5] });
});

test('an independent parser reads the GPX', async () => {
  const [field, track, well] = gpx(parseXml(await writeText('gpx', FARM))).features;
  expect(field.geometry.coordinates[0]).toEqual(closeRing(PLOT_A));
  expect(track.geometry).toEqual({ type: 'LineString', coordinates: toPairs(PLOT_A) });
  expect(well.properties).toMatchObject({ name: NAME, desc: 'Deep', sym: 'Drinking Water' });
});

test('XML leaves out the control characters that it cannot represent', async () => {
  expect(await writeText('kml', { name: 'a\x00\x1Bb' })).toContain('<name>ab</name>');
});

test('GPX writes a tiny coordinate without an exponent', async () => {
  const text = await writeText('gpx', { markers: [buildMarker({ lat: 1e-7 })] });
  expect(text).toMatch(/lat="0\.000000\d+"/);
});

test('GeoJSON winds a clockwise outer ring anticlockwise', async () => {
  const shapes = [buildShape({ points: [PLOT_A[0], PLOT_A[3], PLOT_A[2], PLOT_A[1]] })];
  const { features } = JSON.parse(await writeText('geojson', { shapes }));
  expect(features[0].geometry.coordinates).toEqual([closeRing(PLOT_A)]);
});

test('GeoJSON keeps a line across the antimeridian in one piece', async () => {
  const points = [
    { lat: 1, lng: 179 },
    { lat: 1, lng: -179 },
  ];
  const text = await writeText('geojson', { shapes: [buildShape({ kind: 'polyline', points })] });
  expect(JSON.parse(text).features[0].geometry.coordinates.map(([lng]) => lng)).toEqual([179, 181]);
});

test('CSV lists names and measurements in the default units', async () => {
  const shapes = [buildShape({ name: NAME })];
  const text = await writeText('csv', { shapes }, { units: { areaUnit: 'ha', lengthUnit: 'km' } });
  expect(text).toMatch(/^\uFEFFName,.*\r\nOak & Ash <畑> 🌾,Area,0\.85889\d+,0\.37687\d*,,,,\r\n$/);
});

test.each(['=1+1', '+1', '-1', '@A1', '=1\n+1'])('CSV keeps the note %j as text', async (note) => {
  const rows = parseCsv(await writeText('csv', { markers: [{ ...WELL, note }] }));
  expect(rows).toMatchObject([{ Note: `'${note}`, Latitude: '-46.5' }]);
});
