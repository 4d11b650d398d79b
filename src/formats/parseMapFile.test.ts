import fc from 'fast-check';
import { zipSync } from 'fflate';
import { FARM_KML, FIELD_GEOJSON, HIKE_GPX, PLACES_CSV } from '../../test/fixtures/mapFiles';
import { expireTimeSlices, parseContent, toBytes } from '../../test/mapFiles';
import { isMarker, isShape } from '../storage/featureGuards';
import { FileError } from './fileError';
import { BYTES_PER_MB, MAX_MAP_FILE_MB, MAX_UNPACKED_MB } from './limits';
import { parseMapFile } from './parseMapFile';

const createZip = (files, options?) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([path, text]) => [path, toBytes(text)])), {
    mtime: new Date(2026, 0, 1),
    ...options,
  });

const createLinkKml = (href) =>
  `<kml><NetworkLink><name>Live</name><Link><href>${href}</href></Link></NetworkLink></kml>`;

/** Changes the size that the central directory declares for the first entry. */
function declareUnpackedSize(zip, byteCount) {
  const buffer = Buffer.from(zip);
  buffer.writeUInt32LE(byteCount, buffer.indexOf('PK\x01\x02') + 24);
  return buffer;
}

const FARM_KMZ = createZip({ 'images/pin.png': 'x', 'doc.kml': FARM_KML });

afterEach(() => jest.restoreAllMocks());

describe('archives', () => {
  test('a KMZ gives the same result as its KML', async () => {
    expect(await parseContent(FARM_KMZ)).toEqual(await parseContent(FARM_KML));
  });

  test('an entry may be stored without compression', async () => {
    const file = await parseContent(createZip({ 'doc.kml': FARM_KML }, { level: 0 }));
    expect(file.shapes).toHaveLength(2);
  });

  test('a layer that doc.kml links to inside the archive is imported, not skipped', async () => {
    const zip = createZip({ 'doc.kml': createLinkKml('layers/a.kml'), 'layers/a.kml': FARM_KML });
    const file = await parseContent(zip);
    expect([file.shapes.length, file.skippedItems]).toEqual([2, []]);
  });

  test('a ZIP of GPX files is merged, without the metadata that macOS adds', async () => {
    const zip = createZip({ 'a.gpx': HIKE_GPX, 'b.gpx': HIKE_GPX, '__MACOSX/._a.gpx': '\0\x05' });
    expect((await parseContent(zip)).shapes).toHaveLength(2);
  });
});

describe('refusals', () => {
  const corruptKmz = Buffer.from(createZip({ 'doc.kml': FARM_KML }, { level: 0 }));
  corruptKmz.write('47', corruptKmz.indexOf('46.0008'));

  test.each([
    ['no bytes', '', 'emptyFile'],
    ['only a byte order mark and spaces', '\uFEFF \r\n', 'emptyFile'],
    ['a truncated KML', FARM_KML.slice(0, -30), 'truncatedFile'],
    ['a truncated GPX', HIKE_GPX.slice(0, -60), 'truncatedFile'],
    ['only an XML declaration', '<?xml version="1.0"?>', 'truncatedFile'],
    ['a truncated GeoJSON', FIELD_GEOJSON.slice(0, -30), 'truncatedFile'],
    ['a truncated KMZ', FARM_KMZ.slice(0, -30), 'truncatedFile'],
    ['mismatched XML tags', '<kml><Placemark></Folder></kml>', 'damagedFile'],
    ['invalid JSON', '{"type":"Point",}', 'damagedFile'],
    ['a KMZ with a changed digit', corruptKmz, 'damagedFile'],
    [
      'a KMZ that is larger than it declares',
      declareUnpackedSize(createZip({ 'doc.kml': FARM_KML }), 10),
      'damagedFile',
    ],
    [
      'a KMZ with only a link',
      createZip({ 'doc.kml': createLinkKml('https://example.com') }),
      'linkOnly',
    ],
    ['a GPX without content', '<gpx/>', 'noFeatures'],
    ['a web page', '<!DOCTYPE html><html><body/></html>', 'unknownFormat'],
    ['other JSON', '{"type":"Topology"}', 'unknownFormat'],
    ['a JSON array', '[{"a":1,"b":2}]', 'unknownFormat'],
    ['a picture', [0x89, 0x50, 0x4e, 0x47, 0x2c, 0, 0, 0], 'unknownFormat'],
    ['an Excel workbook', createZip({ 'xl/workbook.xml': '' }), 'spreadsheetFile'],
    ['a zipped shapefile', createZip({ 'fields.shp': '' }), 'shapefile'],
    ['a backup', createZip({ 'acreline-backup.json': '{}' }), 'backupFile'],
    ['deep XML', `<kml>${'<Folder>'.repeat(100_000)}`, 'nestingTooDeep'],
    ['JSON with millions of strings in a row', `{"a":[${'"",'.repeat(1e7)}1]}`, 'damagedFile'],
    ['deep JSON', '{"a":'.repeat(100_000), 'nestingTooDeep'],
  ])('%s is refused', async (_name, content, code) => {
    await expect(parseContent(content)).rejects.toMatchObject({ name: 'FileError', code });
  });

  test('a file above the size limit is refused with the limit', async () => {
    await expect(
      parseMapFile(new Uint8Array(MAX_MAP_FILE_MB * BYTES_PER_MB + 1)),
    ).rejects.toMatchObject({ code: 'fileTooLarge', parameters: { limit: MAX_MAP_FILE_MB } });
  });

  test('an archive above the unpacked limit is refused before it is unpacked', async () => {
    const zip = declareUnpackedSize(
      createZip({ 'doc.kml': '' }),
      MAX_UNPACKED_MB * BYTES_PER_MB + 1,
    );
    await expect(parseContent(zip)).rejects.toMatchObject({ code: 'unpackedTooLarge' });
  });

  test('more than 500,000 items are refused', async () => {
    const text = `{"type":"FeatureCollection","features":[${'0,'.repeat(500_000)}0]}`;
    await expect(parseContent(text)).rejects.toMatchObject({ code: 'tooManyItems' });
  });

  test('entities that a DOCTYPE declares are not expanded', async () => {
    const doctype = '<!DOCTYPE gpx [<!ENTITY a SYSTEM "other.txt">]>';
    const file = await parseContent(
      `${doctype}<gpx><wpt lat="1" lon="2"><name>&a;</name></wpt></gpx>`,
    );
    expect(file.markers[0].title).toBe('&a;');
  });
});

const FIXTURES = [
  ['KML', FARM_KML],
  ['KMZ', FARM_KMZ],
  ['GPX', HIKE_GPX],
  ['GeoJSON', FIELD_GEOJSON],
  ['CSV', PLACES_CSV],
];

describe.each(FIXTURES)('%s', (_format, content) => {
  test('progress never decreases and stays within 0 to 1', async () => {
    expireTimeSlices();
    const fractions = [];
    await parseContent(content, { onProgress: (fraction) => fractions.push(fraction) });
    expect(fractions.length).toBeGreaterThan(2);
    expect([0, ...fractions, 1]).toEqual([0, ...fractions, 1].sort((a, b) => a - b));
  });

  test('an abort at any progress report rejects', async () => {
    expireTimeSlices();
    const onProgress = jest.fn();
    await parseContent(content, { onProgress });
    for (let abortIndex = 0; abortIndex < onProgress.mock.calls.length; abortIndex++) {
      const controller = new AbortController();
      let reportIndex = 0;
      const promise = parseContent(content, {
        signal: controller.signal,
        onProgress: () => reportIndex++ === abortIndex && controller.abort(),
      });
      await expect(promise).rejects.toMatchObject({ name: 'AbortError' });
    }
  });

  test('a mutation gives storable features or a FileError', async () => {
    const original = [...toBytes(content)];
    const tokens = [
      '<',
      '>',
      '&',
      '"',
      '{',
      '}',
      '[',
      ']',
      ',',
      '-',
      '\n',
      'null',
      '1e999',
      '9999',
    ];
    const mutation = fc.record({
      index: fc.nat(original.length),
      deleteCount: fc.nat(12),
      insertion: fc.oneof(
        fc.array(fc.nat(255), { maxLength: 4 }),
        fc.constantFrom(...tokens).map((token) => [...toBytes(token)]),
      ),
    });
    const metadata = { id: 'a', projectId: 'b', updatedAt: '' };
    const property = fc.asyncProperty(
      fc.array(mutation, { minLength: 1, maxLength: 3 }),
      async (mutations) => {
        const bytes = [...original];
        mutations.forEach(({ index, deleteCount, insertion }) =>
          bytes.splice(index, deleteCount, ...insertion),
        );
        const result = await parseContent(bytes).catch((error) => error);
        if (!(result instanceof FileError)) {
          expect(result).not.toBeInstanceOf(Error);
          expect(result.shapes.every((shape) => isShape({ ...shape, ...metadata }))).toBe(true);
          expect(result.markers.every((marker) => isMarker({ ...marker, ...metadata }))).toBe(true);
        }
      },
    );
    await fc.assert(property, { seed: 6, numRuns: 600 });
  });
});
