import { screen } from '@testing-library/react-native';
import { openProjectForExport as openProject } from '../../../test/exportScreen';
import { createFakeStorage } from '../../../test/fakes/storage';
import { FARM_KML, HIKE_GPX } from '../../../test/fixtures/mapFiles';
import { pressControl } from '../../../test/libraryScreens';
import { flushPromises, renderApp } from '../../../test/renderApp';
import { readStoredProjects } from '../../../test/seed';
import { BYTES_PER_MB } from '../../formats/limits';

async function importFile({ files }, name, content) {
  files.setPickedFile(name, content);
  await pressControl('Import a file');
}

async function importFromHome(name, content) {
  const { services } = await renderApp();
  await importFile(services, name, content);
  return services;
}

const countShapes = async ({ storage }) =>
  (await readStoredProjects(storage)).map(({ shapes }) => shapes.length);

test('a file from Home becomes a project with the name of the file', async () => {
  const { storage } = await importFromHome('Valley 2026.kml', FARM_KML);
  await screen.findByText('New project “Valley 2026”');
  expect(await readStoredProjects(storage)).toMatchObject([
    {
      name: 'Valley 2026',
      shapes: [{ name: 'North field' }, { name: 'Farm track' }],
      markers: [{ title: 'Well' }],
    },
  ]);
});

test('the map opens with the camera fitted to the import', async () => {
  const { MapView } = await importFromHome('farm.kml', FARM_KML);
  await screen.findByText('File imported');
  await pressControl('Open map');
  await screen.findByRole('button', { name: 'Contents of farm' });
  expect(MapView.current.camera).toMatchObject({
    lat: expect.closeTo(46, 2),
    lng: expect.closeTo(14, 2),
  });
  expect(MapView.current.camera.zoom).toBeGreaterThan(15);
});

test('an import from Contents is one undo entry of the open project', async () => {
  const services = await openProject();
  await pressControl('Contents of Hillside farm');
  await importFile(services, 'farm.kml', FARM_KML);
  await screen.findByText('Added to “Hillside farm”');
  await pressControl('Open map');
  expect(await countShapes(services)).toEqual([3]);

  await pressControl('Undo the last change');

  expect(await readStoredProjects(services.storage)).toMatchObject([{ shapes: [{}], markers: [] }]);
});

test('"Open with" imports a file without a name under the title of the document', async () => {
  const { services } = await renderApp();
  await services.files.sendIncomingFile(null, FARM_KML);
  expect(await screen.findByText('New project “Valley farm”')).toBeOnTheScreen();
});

test('the summary names what was left out and shortened, and why', async () => {
  await importFromHome('a.csv', `name,lat,lon\n${'x'.repeat(61)},46,14\nLost gate,,`);
  await screen.findByText('Imported with changes');
  expect(screen.getByText('Missing or invalid coordinates')).toBeOnTheScreen();
  expect(screen.getByText('Lost gate')).toBeOnTheScreen();
  expect(screen.getByText('They had more than 60 characters.')).toBeOnTheScreen();
});

test.each([
  ['This file is empty', ''],
  ['This file is incomplete', HIKE_GPX.slice(0, -20)],
  ['This file holds only a link', '<kml><NetworkLink/></kml>'],
  [/This file uses EPSG:2154/, '{"type":"Point","crs":"EPSG:2154","coordinates":[1,2]}'],
  ['Nothing to import', 'lat,lon\n,14'],
])('"%s" creates no project', async (text, content) => {
  const services = await importFromHome('file', content);
  await screen.findByText(text);
  expect(await countShapes(services)).toEqual([]);
});

test('a file above the limit is refused without being read', async () => {
  const { services } = await renderApp();
  const readBytes = jest.fn();
  services.files.openFile.mockResolvedValue({ byteCount: 101 * BYTES_PER_MB, readBytes });
  await importFile(services, 'big.gpx', '');
  await screen.findByText(/up to 100\sMB/);
  expect(readBytes).not.toHaveBeenCalled();
});

test('another file can be chosen after a refusal', async () => {
  const { files } = await importFromHome('empty.gpx', '');
  await screen.findByText('This file is empty');
  files.setPickedFile('hike.gpx', HIKE_GPX);
  await pressControl('Choose another file');
  expect(await screen.findByText('New project “hike”')).toBeOnTheScreen();
});

test('Cancel returns to Home and adds nothing', async () => {
  const { services } = await renderApp();
  const { openFile } = services.files;
  const openStoredFile = openFile.getMockImplementation();
  let finishOpening;
  openFile.mockImplementation(
    (file) => new Promise((resolve) => (finishOpening = () => resolve(openStoredFile(file)))),
  );
  await importFile(services, 'farm.kml', FARM_KML);
  expect(screen.getByRole('progressbar', { name: 'Importing…' })).toBeOnTheScreen();

  await pressControl('Cancel');
  finishOpening();
  await flushPromises();

  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  expect(await countShapes(services)).toEqual([]);
});

test('an import that cannot be saved says so, and a retry adds it once', async () => {
  const storage = createFakeStorage();
  const { services } = await renderApp({ storage });
  storage.failsWrites = true;
  await importFile(services, 'farm.kml', FARM_KML);
  await screen.findByText('That did not work');

  storage.failsWrites = false;
  await pressControl('Try again');

  await screen.findByText('File imported');
  expect(await countShapes(services)).toEqual([2]);
});

test('a picker failure is reported', async () => {
  const { services } = await renderApp();
  services.files.pickFile.mockRejectedValue(new Error('No activity.'));
  await pressControl('Import a file');
  expect(await screen.findByText(/Your files could not be opened/)).toBeOnTheScreen();
});
