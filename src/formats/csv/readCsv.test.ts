import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { parseContent } from '../../../test/mapFiles';
import { createI18n } from '../../i18n/createI18n';
import { LANGUAGES } from '../../model/settings';

const HOF = { title: 'Hof', lat: 47.1234, lng: 11.5678 };
const TEXT = 'name;lat;lon\r\nHof;47,1234;11,5678\r\n';

test.each([
  ['semicolons and decimal commas', 'name;lat;lon\nHof;47,1234;11,5678'],
  ['commas', 'Longitude,Latitude,Name\n11.5678,47.1234,Hof\n'],
  ['quoted decimal commas', 'name,lat,lon\r\nHof,"47,1234","11,5678"\r\n'],
  ['tabs and upper case', 'NAME\tLAT\tLNG\nHof\t47.1234\t11.5678'],
  ['carriage returns', TEXT.replaceAll('\n', '')],
  ['units in the header', 'Site name,Latitude (°N),GPS_lon [deg]\nHof,47.1234,11.5678'],
  ['x and y', 'X,Y,name\n11.5678,47.1234,Hof'],
  ['a title and empty rows', `Latitude, longitude and name of each farm\n\n;;\n${TEXT};;\n\n`],
  ['a separator hint', `sep=;\n${TEXT}`],
  ['one coordinate column', 'GPS points\nName,Coordinates\nHof,"47.1234, 11.5678"'],
  ['WKT from Google My Maps', 'WKT,name\n"POINT (11.5678 47.1234)",Hof'],
  ['a byte order mark', `\uFEFF${TEXT}`],
  ['UTF-16LE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
  ['UTF-16BE without a byte order mark', Buffer.from(TEXT, 'utf16le').swap16()],
])('a table with %s gives one marker', async (_variant, content) => {
  expect(await parseContent(content)).toMatchObject({ markers: [HOF], skippedItems: [] });
});

test('degrees, minutes and seconds are read', async () => {
  const { markers } = await parseContent(`lat;lon\n33°30'36"S;70° 15′ W`);
  expect(markers).toMatchObject([{ lat: expect.closeTo(-33.51, 9), lng: -70.25 }]);
});

test.each(LANGUAGES)('the headers of an export in %s are recognised', async (language) => {
  const { t } = createI18n(language);
  const header = ['name', 'type', 'area', 'perimeter', 'length', 'latitude', 'longitude', 'note']
    .map((column) => t(`files.csv.${column}`) + (column === 'length' ? ' (m)' : ''))
    .join();
  const { markers } = await parseContent(`${header}\nHof,,1,2,3,47.1234,11.5678,Old`);
  expect(markers).toMatchObject([{ ...HOF, note: 'Old' }]);
});

test.each([
  ['windows-1252', 'en', 'Name;Breite;Länge', 'Mühle'],
  ['windows-1250', 'sl', 'ime;lat;lon', 'Čebelnjak'],
  ['windows-1251', 'uk', 'name;lat;lon', 'Криниця'],
  ['windows-1251', 'en', 'Название;Широта;Долгота', 'Колодец'],
])('%s is read with the app in %s', async (encoding, language, header, title) => {
  const bytes = createSinglebyteEncoder(encoding)(`${header}\n${title};1;2`);
  expect((await parseContent(bytes, { language })).markers[0].title).toBe(title);
});

test('Shift JIS is read', async () => {
  // 名前,緯度,経度 and 畑,1,2
  const bytes = Buffer.from('96bc914f2c88dc93782c8c6f93780a94a82c312c32', 'hex');
  expect((await parseContent(bytes)).markers[0].title).toBe('畑');
});

test.each([';', '47,1;', 'n/a;n/a', '91;11', '47;181'])(
  'the cells %s are skipped',
  async (cells) => {
    const { markers, skippedItems } = await parseContent(`${TEXT}Alm;${cells}`);
    expect([markers.length, skippedItems]).toEqual([
      1,
      [{ reason: 'invalidCoordinates', name: 'Alm' }],
    ]);
  },
);

test('unquoted decimal commas between commas are skipped, not misread', async () => {
  const { skippedItems } = await parseContent('name,lat,lon\nHof,47,12,11,56');
  expect(skippedItems).toEqual([{ reason: 'extraColumns', name: 'Hof' }]);
});

test('rows with line breaks survive the chunk boundaries of a large table', async () => {
  const titles = Array.from({ length: 10_000 }, (_, index) => `Höf ${index}`);
  const rows = titles.map((title) => `${title},47.1,11.5,"a\r\nb"\r\n`);
  const { markers } = await parseContent(`name,lat,lon,note\r\n${rows.join('')}`);
  expect(markers.map(({ title, note }) => title + note)).toEqual(
    titles.map((title) => `${title}a\nb`),
  );
});

test.each([
  ['addresses only', 'name,street\nHof,Dorf 1', 'noCoordinateColumns'],
  ['no header', '47.1,11.5\n47.2,11.6', 'noCoordinateColumns'],
  ['an unclosed quote', `${TEXT}"Alm;1;2\nSee;3;4`, 'unclosedQuote'],
  ['projected numbers', 'x;y\n430124,1;5540308,1', 'missingCrs'],
  ['no rows', 'name;lat;lon\n', 'noFeatures'],
])('a table with %s is refused', async (_variant, text, code) => {
  await expect(parseContent(text)).rejects.toMatchObject({ code });
});
