import { screen } from '@testing-library/react-native';
import { createFakeFiles } from '../test/fakes/files';
import { createFakeStorage } from '../test/fakes/storage';
import { pressControl, pressRow } from '../test/libraryScreens';
import { renderApp } from '../test/renderApp';
import { seedProject } from '../test/seed';

afterEach(() => jest.restoreAllMocks());

test('an unexpected error offers the way back to Home', async () => {
  // React logs each error that a boundary catches.
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  const storage = createFakeStorage();
  await seedProject(storage, { name: 'Orchard' });
  function MapView() {
    throw new Error('The map failed to render.');
  }
  await renderApp({ storage, MapView });
  await pressRow('Orchard');
  consoleSpy.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressControl('Back to my projects');

  expect(screen.getByRole('button', { name: 'Options for Orchard' })).toBeOnTheScreen();
});

test('the app starts although removing old temporary files fails', async () => {
  const removeTemporaryFilesBefore = jest.fn().mockRejectedValue(new Error('Permission denied.'));

  await renderApp({ files: { ...createFakeFiles(), removeTemporaryFilesBefore } });

  expect(removeTemporaryFilesBefore).toHaveBeenCalledTimes(1);
  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
});
