import { parseContent } from '../../../test/mapFiles';
import { PALETTE } from '../../model/palette';

const parseGpx = (content) => parseContent(`<gpx version="1.1">${content}</gpx>`);
const createSegment = (lat) =>
  `<trkseg><trkpt lat="${lat}" lon="14"/><trkpt lat="${lat + 0.001}" lon="14"/></trkseg>`;

test('each segment is a line of its own, so that a gap adds no length', async () => {
  const { shapes } = await parseGpx(
    `<trk><name>Tour</name>${createSegment(46)}${createSegment(47)}</trk>`,
  );
  const expected = { kind: 'polyline', name: 'Tour', lengthM: expect.closeTo(111.2, 1) };
  expect(shapes).toMatchObject([expected, expected]);
});

test('the name of a route point or a link does not rename the route', async () => {
  const { shapes } = await parseGpx(`<rte><name>Tour</name><link><name>Site</name></link>
    <rtept lat="46" lon="14"><name>A</name></rtept><rtept lat="47" lon="14"/></rte>`);
  expect(shapes[0].name).toBe('Tour');
});

test('a Garmin route follows the road points in its extensions', async () => {
  const { shapes } = await parseGpx(`<rte><rtept lat="46" lon="14"><extensions>
    <gpxx:rpt lat="46.5" lon="15"/></extensions></rtept><rtept lat="47" lon="14"/></rte>`);
  expect(shapes[0].points.map(({ lat }) => lat)).toEqual([46, 46.5, 47]);
});

test.each([
  ['<cmt>Gate</cmt><desc>Gate</desc>', 'Gate'],
  ['<cmt>Gate</cmt><desc>Locked</desc>', 'Gate\nLocked'],
  ['<desc>&lt;b&gt;Gate&lt;/b&gt;</desc>', 'Gate'],
])('%s gives the note %j', async (content, note) => {
  expect((await parseGpx(`<wpt lat="46" lon="14">${content}</wpt>`)).markers[0].note).toBe(note);
});

test('a Garmin symbol selects the icon', async () => {
  const { markers } = await parseGpx('<wpt lat="46" lon="14"><sym>Flag, Blue</sym></wpt>');
  expect(markers[0].icon).toBe('flag');
});

test.each([
  ['<gpxx:DisplayColor>DarkBlue</gpxx:DisplayColor>', PALETTE.blue],
  ['<osmand:color>#b4112233</osmand:color>', '#112233'],
  ['<line><color>aabbcc</color></line>', '#AABBCC'],
])('%s gives the colour %s', async (extension, color) => {
  const { shapes } = await parseGpx(
    `<trk><extensions>${extension}</extensions>${createSegment(46)}</trk>`,
  );
  expect(shapes[0].strokeColor).toBe(color);
});

test.each(['', 'lat="" lon=""', 'lat="46"', 'lat="46" lon="200"', 'lat="NaN" lon="14"'])(
  'a waypoint with the attributes [%s] is skipped',
  async (attributes) => {
    const { markers, skippedItems } = await parseGpx(`<wpt ${attributes}/>`);
    expect([markers.length, skippedItems[0].reason]).toEqual([0, 'invalidCoordinates']);
  },
);
