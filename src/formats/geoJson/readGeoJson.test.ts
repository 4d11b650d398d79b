import { parseContent } from '../../../test/mapFiles';

const POINT = { type: 'Point', coordinates: [14, 46] };

const parseObject = (object) => parseContent(JSON.stringify(object));
const parseFeatures = (...features) => parseObject({ type: 'FeatureCollection', features });

/** The `crs` member comes last, as GeoServer writes it. */
const parseProjectedPoint = (name, coordinates) =>
  parseObject({
    type: 'FeatureCollection',
    features: [{ type: 'Feature', geometry: { type: 'Point', coordinates } }],
    crs: { type: 'name', properties: { name } },
  });

// On a central meridian, the northing is 0.9996 times the meridian arc: 4,984,944.378 m at 45°.
test.each([
  ['urn:ogc:def:crs:EPSG::25832', [500_000, 4_982_950.4], 45, 9],
  ['EPSG:32633', [500_000, 4_982_950.4], 45, 15],
  ['http://www.opengis.net/def/crs/EPSG/0/32756', [500_000, 5_017_049.6], -45, 153],
  ['EPSG:3857', [1_113_194.908, 5_621_521.486], 45, 10],
  ['urn:ogc:def:crs:OGC:1.3:CRS84', [14, 46], 46, 14],
  ['urn:ogc:def:crs:EPSG:6.9:4326', [14, 46], 46, 14],
])('%s is converted', async (name, coordinates, lat, lng) => {
  const { markers } = await parseProjectedPoint(name, coordinates);
  expect(markers).toMatchObject([{ lat: expect.closeTo(lat, 7), lng: expect.closeTo(lng, 7) }]);
});

test.each([
  ['urn:ogc:def:crs:EPSG::2154', 'EPSG:2154'],
  ['EPSG:25899', 'EPSG:25899'],
  ['Local grid', 'Local grid'],
])('%s is refused by name', async (name, crsName) => {
  await expect(parseProjectedPoint(name, [14, 46])).rejects.toMatchObject({
    code: 'unsupportedCrs',
    parameters: { crsName },
  });
});

test('degrees in a file that declares UTM are skipped', async () => {
  expect((await parseProjectedPoint('EPSG:25832', [14, 46])).skippedItems).toHaveLength(1);
});

test('the crs of a geometry applies to it', async () => {
  const crs = { type: 'EPSG', properties: { code: 3857 } };
  const { markers } = await parseFeatures({
    geometry: { type: 'Point', crs, coordinates: [1_113_194.908, 0] },
  });
  expect(markers[0].lng).toBeCloseTo(10, 7);
});

test('a longitude past 180° is wrapped', async () => {
  expect((await parseObject({ ...POINT, coordinates: [181, 0] })).markers[0].lng).toBe(-179);
});

test('each part of nested collections is its own feature', async () => {
  const multiPoint = { type: 'MultiPoint', coordinates: [POINT.coordinates, POINT.coordinates] };
  const geometries = [POINT, { type: 'GeometryCollection', geometries: [multiPoint] }];
  expect((await parseObject({ type: 'GeometryCollection', geometries })).markers).toHaveLength(3);
});

test('braces and quotes in text do not split a feature', async () => {
  const name = '}], {"\\';
  const { markers } = await parseFeatures({ properties: { name }, geometry: POINT }, POINT);
  expect(markers.map(({ title }) => title)).toEqual([name, '']);
});

test.each([
  [{ NAME: 'Barn', label: 'x' }, 'Barn'],
  [{ name: null, title: 'Barn' }, 'Barn'],
  [{ field_name: 12 }, '12'],
  [{ 'label-scale': 1, place_id: 7 }, ''],
])('the properties %j give the name %j', async (properties, title) => {
  expect((await parseFeatures({ properties, geometry: POINT })).markers[0].title).toBe(title);
});

test('a feature without a geometry is skipped by name', async () => {
  const file = await parseFeatures({
    type: 'Feature',
    properties: { name: 'Lost' },
    geometry: null,
  });
  expect(file.skippedItems).toEqual([{ reason: 'invalidCoordinates', name: 'Lost' }]);
});

test('NaN as Python writes it is a missing value, except inside text', async () => {
  const text = `{"type":"Feature","properties":{"a":NaN,"name":"NaN"},"geometry":${JSON.stringify(POINT)}}`;
  expect((await parseContent(text)).markers[0].title).toBe('NaN');
});
