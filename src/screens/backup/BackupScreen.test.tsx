import { screen } from '@testing-library/react-native';
import { createFakeStorage } from '../../../test/fakes/storage';
import { FARM_KML } from '../../../test/fixtures/mapFiles';
import { chooseFromMenu, pressControl, pressRow, typeName } from '../../../test/libraryScreens';
import { renderApp } from '../../../test/renderApp';
import { buildMarker, buildShape, readStoredProjects, seedProject } from '../../../test/seed';

async function createFarmStorage() {
  const storage = createFakeStorage();
  await seedProject(storage, { shapes: [buildShape()], markers: [buildMarker()] });
  return storage;
}

async function openBackup() {
  await pressControl('Settings');
  await pressRow('Back up all projects');
}

async function shareBackup({ share }) {
  await openBackup();
  await screen.findByText('Your backup is ready');
  await pressControl('Save or send');
  return share.sharedFiles[0];
}

/** Closes the app afterwards. */
async function createBackupFile(storage) {
  const file = await shareBackup((await renderApp({ storage })).services);
  screen.unmount();
  return file;
}

async function restoreFile(storage, { name, bytes }) {
  const { services } = await renderApp({ storage });
  services.files.setPickedFile(name, bytes);
  await pressControl('Settings');
  await pressRow('Restore a backup');
}

async function renameFarm() {
  await chooseFromMenu('Hillside farm', 'Rename');
  typeName('Renamed farm');
  await pressControl('Save');
}

const readNames = async (storage) =>
  (await readStoredProjects(storage)).map(({ name }) => name).sort();

test('a backup is shared as a dated ZIP', async () => {
  expect(await createBackupFile(await createFarmStorage())).toMatchObject({
    name: expect.stringMatching(/^Acreline \d{4}-\d\d-\d\d\.zip$/),
    mimeType: 'application/zip',
  });
});

test('a backup restores on an empty install and shows on Home', async () => {
  const storage = await createFarmStorage();
  const emptyStorage = createFakeStorage();
  await restoreFile(emptyStorage, await createBackupFile(storage));
  await screen.findByText('Backup restored');
  await pressControl('Show my projects');
  expect(screen.getByText('Hillside farm')).toBeOnTheScreen();
  expect(await readStoredProjects(emptyStorage)).toEqual(await readStoredProjects(storage));
});

test('restoring what is already there says so', async () => {
  const storage = await createFarmStorage();
  await restoreFile(storage, await createBackupFile(storage));
  expect(await screen.findByText('Nothing new to restore')).toBeOnTheScreen();
});

test('with storage full, a backup holds the unsaved changes', async () => {
  const storage = await createFarmStorage();
  const { services } = await renderApp({ storage });
  storage.failsWrites = true;
  await renameFarm();
  const file = await shareBackup(services);
  screen.unmount();
  storage.failsWrites = false;

  await restoreFile(storage, file);

  await screen.findByText('Added as a copy');
  expect(await readNames(storage)).toEqual(['Hillside farm', 'Renamed farm (restored)']);
});

test('a backup says when damaged records were left out', async () => {
  const storage = await createFarmStorage();
  storage.values.set(
    [...storage.values.keys()].find((key) => key.includes('/shape:')),
    '{',
  );
  await renderApp({ storage });
  await openBackup();
  expect(await screen.findByText(/could not be read and is not in this backup/)).toBeOnTheScreen();
});

test('no backup is offered when no project can be read', async () => {
  const storage = await createFarmStorage();
  await renderApp({ storage });
  storage.failsReads = true;
  await openBackup();
  expect(await screen.findByText('That did not work')).toBeOnTheScreen();
});

test('an empty library has nothing to back up', async () => {
  await renderApp();
  await openBackup();
  expect(await screen.findByText('Nothing to back up yet')).toBeOnTheScreen();
});

test('a backup opened through Import leads to Restore', async () => {
  const { name, bytes } = await createBackupFile(await createFarmStorage());
  const { services } = await renderApp();
  await services.files.sendIncomingFile(name, bytes);
  await screen.findByText('This is an Acreline backup');
  await pressControl('Restore this backup');
  await screen.findByText('Backup restored');
  expect(await readNames(services.storage)).toEqual(['Hillside farm']);
});

test('a map file opened through Restore leads to Import', async () => {
  await restoreFile(createFakeStorage(), { name: 'farm.kml', bytes: FARM_KML });
  await screen.findByText('This is not a backup');
  await pressControl('Import as a map');
  expect(await screen.findByText('New project “farm”')).toBeOnTheScreen();
});
