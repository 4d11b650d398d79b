import { screen } from '@testing-library/react-native';
import { version } from '../../../package.json';
import { createFakeStorage } from '../../../test/fakes/storage';
import { pressControl, pressRow } from '../../../test/libraryScreens';
import { renderApp } from '../../../test/renderApp';
import { buildShape, seedProject } from '../../../test/seed';

let review;
let restart;

beforeEach(async () => {
  const storage = createFakeStorage();
  await seedProject(storage, { shapes: [buildShape()] });
  const app = await renderApp({ storage });
  review = app.services.review;
  restart = app.restart;
  await pressControl('Settings');
});

test('the area unit applies at once', async () => {
  await pressRow('Area');
  await pressControl('Hectares', 'radio');
  await pressControl('Back');

  expect(screen.getByText('1 shape · 0.86 ha')).toBeOnTheScreen();
});

test('units and map settings survive a restart', async () => {
  await pressRow('Area');
  await pressControl('Acres', 'radio');
  await pressRow('Length');
  await pressControl('Miles', 'radio');
  await pressControl('Hide zoom buttons', 'switch');
  await pressControl('Large', 'radio');

  await restart();
  await pressControl('Settings');

  expect(screen.getByLabelText('Area, Acres')).toBeOnTheScreen();
  expect(screen.getByLabelText('Length, Miles')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Hide zoom buttons' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Large' })).toBeChecked();
});

test('the language survives a restart', async () => {
  await pressRow('Language');
  await pressControl('Українська', 'radio');

  await restart();

  expect(screen.getByText('Новий проєкт')).toBeOnTheScreen();
});

describe('Rate the app', () => {
  test('requests the system prompt', async () => {
    await pressRow('Rate the app');

    expect(review.requestReview).toHaveBeenCalledTimes(1);
    expect(review.openStorePage).not.toHaveBeenCalled();
  });

  test.each([
    ['is unavailable', async () => false],
    ['fails', () => Promise.reject(new Error('No store is installed.'))],
  ])('opens the store page when the prompt %s', async (_case, requestReview) => {
    review.requestReview.mockImplementation(requestReview);

    await pressRow('Rate the app');

    expect(review.openStorePage).toHaveBeenCalledTimes(1);
  });

  test('says when the store page cannot be opened either', async () => {
    review.requestReview.mockResolvedValue(false);
    review.openStorePage.mockRejectedValue(new Error('No app handles the link.'));

    await pressRow('Rate the app');

    expect(screen.getByText(/The store could not be opened/)).toBeOnTheScreen();
  });
});

describe('About', () => {
  beforeEach(() => pressRow('About'));

  test('shows the version', () => {
    expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  });

  test('discloses what Google receives', () => {
    expect(screen.getByText(/Google supplies the map and receives/)).toBeOnTheScreen();
  });

  test("leads to each package's license text", async () => {
    await pressRow('Open-source licences');
    await pressRow('anser');

    expect(screen.getByText(/Copyright.*Permission is hereby granted/s)).toBeOnTheScreen();
  });
});
