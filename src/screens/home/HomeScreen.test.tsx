import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeStorage } from '../../../test/fakes/storage';
import { chooseFromMenu, pressControl, pressRow, typeName } from '../../../test/libraryScreens';
import { flushPromises, renderApp } from '../../../test/renderApp';
import {
  buildMarker,
  buildShape,
  readStoredProjects,
  seedFolder,
  seedProject,
} from '../../../test/seed';

let storage;

beforeEach(() => {
  storage = createFakeStorage();
});

async function readStoredNames() {
  return (await readStoredProjects(storage)).map(({ name }) => name).sort();
}

describe('a project row', () => {
  test('reads out its name, counts, area and date', async () => {
    await seedProject(storage, {
      name: 'Orchard',
      shapes: [buildShape()],
      markers: [buildMarker(), buildMarker()],
    });
    await renderApp({ storage });

    expect(
      screen.getByLabelText('Orchard, 1 shape · 2 markers · 8,589 m², Edited today'),
    ).toBeOnTheScreen();
  });

  test('shows the length when the project has only lines', async () => {
    const points = [
      { lat: 46, lng: 14 },
      { lat: 46.001, lng: 14 },
    ];
    await seedProject(storage, { shapes: [buildShape({ kind: 'polyline', points })] });
    await renderApp({ storage });

    expect(screen.getByText('1 shape · 111.2 m')).toBeOnTheScreen();
  });

  test('opens its menu on a long press', async () => {
    await seedProject(storage, { name: 'Orchard' });
    await renderApp({ storage });

    fireEvent(screen.getByText('Orchard'), 'longPress');

    expect(screen.getByRole('button', { name: 'Duplicate' })).toBeOnTheScreen();
  });

  test('keeps its date when the project is only opened and panned', async () => {
    const { updatedAt } = await seedProject(storage, {
      name: 'Orchard',
      updatedAt: '2020-01-04T12:00:00.000Z',
    });
    const { services } = await renderApp({ storage });

    await pressRow('Orchard');
    await services.MapView.current.moveByGesture({ lat: 47, lng: 15, zoom: 12 });
    await pressControl('Back');

    expect(await readStoredProjects(storage)).toMatchObject([{ camera: { zoom: 12 }, updatedAt }]);
  });
});

describe('the New project dialog', () => {
  test('opens the editor on the new project', async () => {
    await renderApp({ storage });

    await pressControl('Create your first map');
    typeName('Olive grove');
    await pressControl('Create');

    expect(screen.getByText('Olive grove')).toBeOnTheScreen();
    expect(screen.getByText('Polygon')).toBeOnTheScreen();
  });

  test('puts the new project on Home', async () => {
    await renderApp({ storage });

    await pressControl('Create your first map');
    await pressControl('Create');
    await pressControl('Back');

    expect(
      screen.getByLabelText('Untitled project, No finished shapes yet, Edited today'),
    ).toBeOnTheScreen();
  });

  test('treats whitespace as an empty name', async () => {
    await renderApp({ storage });

    await pressControl('Create your first map');
    typeName(' \u3000 ');
    await pressControl('Create');

    expect(await readStoredNames()).toEqual(['Untitled project']);
  });

  test('stops the name at 80 characters without cutting an emoji', async () => {
    await renderApp({ storage });

    await pressControl('Create your first map');
    typeName(`${'🌾'.repeat(79)}🇸🇮`);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('🌾'.repeat(79));
  });

  test('creates the project in the chosen folder', async () => {
    const folder = await seedFolder(storage, { name: 'Family land' });
    await renderApp({ storage });

    await pressControl('New project');
    await pressControl('Family land', 'radio');
    await pressControl('Create');

    expect(await readStoredProjects(storage)).toMatchObject([{ folderId: folder.id }]);
  });

  test('keeps typed text after a tap outside', async () => {
    await renderApp({ storage });
    await pressControl('Create your first map');
    typeName('Olive grove');

    fireEvent.press(screen.getByTestId('modal-backdrop'));

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Olive grove');
  });
});

describe('the project menu', () => {
  beforeEach(() =>
    seedProject(storage, { name: 'Orchard', shapes: [buildShape()], markers: [buildMarker()] }),
  );

  test('renames, also to a name that is taken', async () => {
    await seedProject(storage, { name: 'Meadow' });
    await renderApp({ storage });

    await chooseFromMenu('Orchard', 'Rename');
    typeName('Meadow');
    await pressControl('Save');

    expect(screen.getAllByText('Meadow')).toHaveLength(2);
  });

  test('moves into a folder that is created on the way', async () => {
    await renderApp({ storage });

    await chooseFromMenu('Orchard', 'Move to folder');
    await pressControl('New folder');
    await pressControl('Create');

    expect(screen.getByLabelText('Untitled folder, 1 project')).toBeOnTheScreen();
  });

  test('duplicates with the shapes and markers', async () => {
    await renderApp({ storage });

    await chooseFromMenu('Orchard', 'Duplicate');

    expect(await screen.findByLabelText(/^Orchard \(copy\), 1 shape · 1 marker/)).toBeOnTheScreen();
  });

  test('shortens a long name so that its copy stays within the limit', async () => {
    await seedProject(storage, { name: 'x'.repeat(80) });
    await renderApp({ storage });

    await chooseFromMenu('x'.repeat(80), 'Duplicate');

    expect(await screen.findByText(`${'x'.repeat(73)} (copy)`)).toBeOnTheScreen();
  });

  test('says when a copy could not be stored', async () => {
    await renderApp({ storage });
    storage.failsWrites = true;

    await chooseFromMenu('Orchard', 'Duplicate');

    expect(await screen.findByText(/The copy could not be made/)).toBeOnTheScreen();
  });

  test('keeps the project when deleting is cancelled', async () => {
    await renderApp({ storage });

    await chooseFromMenu('Orchard', 'Delete');
    await pressControl('Cancel');

    expect(await readStoredNames()).toEqual(['Orchard']);
  });

  test('deletes the project with its shapes and markers', async () => {
    await renderApp({ storage });

    await chooseFromMenu('Orchard', 'Delete');
    await pressControl('Delete');

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
    expect([...storage.values.keys()].filter((key) => /project|shape|markers/.test(key))).toEqual(
      [],
    );
  });
});

describe('search', () => {
  async function searchFor(query) {
    const folder = await seedFolder(storage, { name: 'Summer trip' });
    await seedProject(storage, { name: 'Cafés', folderId: folder.id });
    await renderApp({ storage });
    fireEvent.changeText(screen.getByLabelText('Search projects'), query);
    await flushPromises();
  }

  test('finds a project in a folder, ignoring case and accents, and names the folder', async () => {
    await searchFor('CAFE');

    expect(screen.getByLabelText(/^Cafés, .* · Summer trip$/)).toBeOnTheScreen();
  });

  test('without results offers the way back to all projects', async () => {
    await searchFor('vineyard');

    await pressControl('Show all projects');

    expect(screen.getByText('Summer trip')).toBeOnTheScreen();
  });
});
