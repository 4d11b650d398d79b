import { screen } from '@testing-library/react-native';
import { createFakeLocale } from '../fakes/device';
import { createFakeStorage } from '../fakes/storage';
import { chooseFromMenu, pressControl, pressRow, typeName } from '../libraryScreens';
import { renderApp } from '../renderApp';
import { buildShape, seedProject } from '../seed';

test('acceptance 1: a fresh install shows the empty state with a create button', async () => {
  await renderApp();

  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create your first map' })).toBeEnabled();
});

test('acceptance 7: a project moved into a new folder is listed there, and the other on Home', async () => {
  const storage = createFakeStorage();
  await seedProject(storage, { name: 'Orchard' });
  await seedProject(storage, { name: 'Lake loop' });
  const { restart } = await renderApp({ storage });

  await pressControl('New folder');
  typeName('Family land');
  await pressControl('Create');
  await chooseFromMenu('Orchard', 'Move to folder');
  await pressControl('Family land', 'radio');
  await restart();

  expect(screen.getByText('Lake loop')).toBeOnTheScreen();
  expect(screen.queryByText('Orchard')).not.toBeOnTheScreen();
  await pressRow('Family land');
  expect(screen.getByText('Orchard')).toBeOnTheScreen();
  expect(screen.queryByText('Lake loop')).not.toBeOnTheScreen();
});

test('acceptance 12: choosing Japanese switches the text and the number format', async () => {
  const storage = createFakeStorage();
  await seedProject(storage, { shapes: [buildShape()] });
  // German separators differ from Japanese ones, which English separators do not.
  const locale = createFakeLocale({ languageTags: ['de-DE'], decimal: ',', grouping: '.' });
  await renderApp({ storage, locale });
  expect(screen.getByText('1 Form · 8.589 m²')).toBeOnTheScreen();

  await pressControl('Einstellungen');
  await pressRow('Sprache');
  await pressControl('日本語', 'radio');

  expect(screen.getByRole('heading', { name: '設定' })).toBeOnTheScreen();
  await pressControl('戻る');
  expect(screen.getByText('図形1個 · 8,589 m²')).toBeOnTheScreen();
});
