import { screen, waitFor } from '@testing-library/react-native';
import { openExportScreen } from '../../test/exportScreen';
import { pressControl, pressRow } from '../../test/libraryScreens';
import { buildShape } from '../../test/seed';

async function openSheet(shapes = [buildShape({ name: 'North field' })]) {
  const services = await openExportScreen({ name: 'a/b: #1? 🌾', shapes });
  await pressRow('Share as a data file');
  return services;
}

test.each([
  ['KML', 'a b 1 🌾.kml', '<name>North field</name>'],
  ['GPX', 'a b 1 🌾.gpx', '<trk><name>North field</name>'],
  ['GeoJSON', 'a b 1 🌾.geojson', '"name":"North field"'],
  ['CSV', 'a b 1 🌾.csv', 'Length (m),Latitude,Longitude,Note\r\nNorth field,Area,8588.9'],
])('%s is shared once as %s', async (label, name, expectedText) => {
  const { share } = await openSheet();
  await pressControl(label);
  await waitFor(() => expect(share.sharedFiles).toMatchObject([{ name }]));
  expect(Buffer.from(share.sharedFiles[0].bytes).toString()).toContain(expectedText);
});

test('the menu opens again after it was dismissed', async () => {
  await openSheet();
  await pressControl('Close');
  await pressRow('Share as a data file');
  expect(screen.getByText('Choose a format')).toBeOnTheScreen();
});

test('a failed write can be retried', async () => {
  const { files, share } = await openSheet();
  files.writeTemporaryFile.mockRejectedValueOnce(new Error('ENOSPC'));
  await pressControl('KML');
  await screen.findByText('That did not work');
  await pressControl('Try again');
  await waitFor(() => expect(share.sharedFiles).toHaveLength(1));
});

test('an empty project has nothing to share', async () => {
  await openSheet([]);
  expect(screen.getByText('Nothing to share yet')).toBeOnTheScreen();
});
