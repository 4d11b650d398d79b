import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createFakeStorage } from '../../../test/fakes/storage';
import { pressControl } from '../../../test/libraryScreens';
import { renderApp } from '../../../test/renderApp';
import { buildMarker, buildShape, seedFolder, seedProject } from '../../../test/seed';
import { getContentCollection } from '../../storage/contentRecords';
import { FORMAT_VERSION, FORMAT_VERSION_KEY } from '../../storage/keys';
import { createStores } from '../../stores/createStores';

let storage;

beforeEach(() => {
  storage = createFakeStorage();
});

describe('with 1,000 projects', () => {
  const content = { shapes: [buildShape()], markers: [buildMarker()] };

  beforeEach(async () => {
    const template = await seedProject(createFakeStorage());
    const projects = Array.from({ length: 1_000 }, (_, index) => ({
      project: { ...template, id: `plot${index}`, name: `Plot ${index}` },
      ...content,
    }));
    await createStores(storage).libraryActions.addProjects({ folders: [], projects });
    storage.calls.length = 0;
    await renderApp({ storage });
    await screen.findByText('Plot 0');
  });

  test('Home reads no shape or marker record', () => {
    const contentKeyPrefix = getContentCollection('plot');
    const isContentKey = (key) => key.startsWith(contentKeyPrefix);

    expect([...storage.values.keys()].filter(isContentKey).length).toBeGreaterThanOrEqual(2_000);
    expect(storage.calls.flatMap(({ keys }) => keys).filter(isContentKey)).toEqual([]);
  });

  test('Home mounts only the rows near the screen', () => {
    expect(screen.getAllByText(/^Plot \d+$/).length).toBeLessThan(30);
  });
});

test('Home shows a loading state, not the empty state, until storage answers', async () => {
  await renderApp({ storage: { ...storage, getAllKeys: () => new Promise(() => {}) } });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  expect(screen.queryByText('No projects yet')).not.toBeOnTheScreen();
});

test('unreadable storage is reported, and a retry lists the projects', async () => {
  await seedProject(storage, { name: 'Orchard' });
  storage.failsReads = true;
  await renderApp({ storage });
  expect(screen.getByText('Your projects could not be opened')).toBeOnTheScreen();

  storage.failsReads = false;
  await pressControl('Try again');

  expect(screen.getByText('Orchard')).toBeOnTheScreen();
});

test('data from a newer version offers only the store page', async () => {
  storage.values.set(FORMAT_VERSION_KEY, String(FORMAT_VERSION + 1));
  const { services } = await renderApp({ storage });

  await pressControl('Open the store');

  expect(services.review.openStorePage).toHaveBeenCalledTimes(1);
  expect(screen.getAllByRole('button')).toHaveLength(1);
});

test('a damaged folder is reported, and its project stays reachable', async () => {
  const folder = await seedFolder(storage);
  await seedProject(storage, { name: 'Orchard', folderId: folder.id });
  storage.values.set(
    [...storage.values.keys()].find((key) => key.includes(folder.id)),
    '{',
  );

  await renderApp({ storage });

  expect(screen.getByText(/^1 saved item is damaged/)).toBeOnTheScreen();
  expect(screen.getByText('Orchard')).toBeOnTheScreen();
});

describe('after a failed write', () => {
  let restart;

  beforeEach(async () => {
    ({ restart } = await renderApp({ storage }));
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    storage.failsWrites = true;
    await pressControl('New folder');
    await pressControl('Create');
  });

  test('a toast is shown and announced', () => {
    const message = 'Change not saved. Your phone may be full.';

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(message);
  });

  test('the change stays on screen with a banner', () => {
    expect(screen.getByText('Untitled folder')).toBeOnTheScreen();
    expect(screen.getByText('Some changes are not saved yet')).toBeOnTheScreen();
  });

  test('a successful retry removes the banner and stores the change', async () => {
    storage.failsWrites = false;

    await pressControl('Try again');

    expect(screen.queryByText('Some changes are not saved yet')).not.toBeOnTheScreen();
    await restart();
    expect(screen.getByText('Untitled folder')).toBeOnTheScreen();
  });
});
