import { screen } from '@testing-library/react-native';
import { createFakeStorage } from '../../../test/fakes/storage';
import { chooseFromMenu, pressControl, pressRow, typeName } from '../../../test/libraryScreens';
import { renderApp } from '../../../test/renderApp';
import { readStoredProjects, seedFolder, seedProject } from '../../../test/seed';

async function openFolder(projectNames) {
  const storage = createFakeStorage();
  const folder = await seedFolder(storage, { name: 'Family land' });
  for (const name of projectNames) {
    await seedProject(storage, { name, folderId: folder.id });
  }
  await renderApp({ storage });
  await pressRow('Family land');
  return { storage, folder };
}

test('an empty folder creates a project inside itself', async () => {
  const { storage, folder } = await openFolder([]);
  expect(screen.getByText('This folder is empty')).toBeOnTheScreen();

  await pressControl('New project');
  await pressControl('Create');

  expect(await readStoredProjects(storage)).toMatchObject([{ folderId: folder.id }]);
});

test('renaming stops at 60 characters and changes the title', async () => {
  await openFolder([]);

  await chooseFromMenu('Family land', 'Rename');
  typeName('x'.repeat(61));
  await pressControl('Save');

  expect(screen.getByRole('heading', { name: 'x'.repeat(60) })).toBeOnTheScreen();
});

test('a project moved out of the folder is on Home after going back', async () => {
  await openFolder(['Orchard']);

  await chooseFromMenu('Orchard', 'Move to folder');
  await pressControl('No folder', 'radio');
  await pressControl('Back');

  expect(screen.getByText('Orchard')).toBeOnTheScreen();
  expect(screen.getByLabelText('Family land, 0 projects')).toBeOnTheScreen();
});

test('deleting the folder can keep its projects at the top level', async () => {
  await openFolder(['Orchard']);

  await chooseFromMenu('Family land', 'Delete');
  await pressControl('Delete folder, keep projects');

  expect(screen.getByText('Orchard')).toBeOnTheScreen();
  expect(screen.queryByText('Family land')).not.toBeOnTheScreen();
});

test('deleting the folder can delete its projects', async () => {
  const { storage } = await openFolder(['Orchard', 'Meadow']);

  await chooseFromMenu('Family land', 'Delete');
  await pressControl('Delete folder and projects');

  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  expect(await readStoredProjects(storage)).toEqual([]);
});

test('deleting an empty folder needs only a confirmation', async () => {
  await openFolder([]);

  await chooseFromMenu('Family land', 'Delete');
  await pressControl('Delete');

  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
});
