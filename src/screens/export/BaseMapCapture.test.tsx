import { act, screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import {
  chooseOption,
  openExportScreen,
  openProjectForExport,
  pressButton,
} from '../../../test/exportScreen';
import { createFakeNetwork } from '../../../test/fakes/device';
import { setAppState } from '../../../test/systemEvents';
import { SNAPSHOT_TIMEOUT_MS, TILE_TIMEOUT_MS } from './BaseMapCapture';

const OFFLINE_WARNING = 'You are offline. The image may be incomplete.';
const INCOMPLETE_WARNING = 'Parts of the map did not load. The image may be incomplete.';
const UNAVAILABLE_WARNING = 'The map did not load, so the image has a plain background.';

afterEach(() => jest.useRealTimers());

/** Opens Export on fake timers. `mapOptions` apply to its map, but not to the editor's. */
async function startCapture(mapOptions, projectFields = {}) {
  const services = await openProjectForExport(projectFields);
  await services.graphics.loadGraphics();
  Object.assign(services.MapView.options, mapOptions);
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  await pressButton('Export');
  await advanceTime(100);
  return services;
}

const waitForCurrentPreview = () =>
  screen.findByRole('button', { name: 'Enlarge the preview', disabled: false });

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

it('captures a map of the project’s type, without features or padding', async () => {
  const { MapView } = await startCapture({ loadsTiles: false }, { mapType: 'satellite' });

  expect(MapView.current.props).toMatchObject({
    mapType: 'satellite',
    shapes: [],
    annotations: [],
    padding: { top: 0, bottom: 0 },
  });
});

it('gives no warning when the tiles have loaded', async () => {
  await openExportScreen();

  expect(screen.queryByText(/may be incomplete/)).toBeNull();
});

it('cannot export a map image before the tiles have loaded', async () => {
  await startCapture({ loadsTiles: false });

  expect(screen.getByRole('progressbar', { name: 'Loading map…' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});

it('can export a plain image without waiting for the map', async () => {
  await startCapture({ becomesReady: false });

  chooseOption('Plain');

  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});

it('warns when the tiles time out', async () => {
  await startCapture({ loadsTiles: false });

  await advanceTime(TILE_TIMEOUT_MS);

  expect(await screen.findByText(INCOMPLETE_WARNING)).toBeOnTheScreen();
});

it('drops the warning when the tiles arrive late', async () => {
  const { MapView } = await startCapture({ loadsTiles: false });
  await advanceTime(TILE_TIMEOUT_MS);
  await screen.findByText(INCOMPLETE_WARNING);

  act(() => MapView.current.props.onTilesLoad());

  await waitForElementToBeRemoved(() => screen.queryByText(INCOMPLETE_WARNING));
  await waitForCurrentPreview();
});

it.each([
  ['never becomes ready', { becomesReady: false }, TILE_TIMEOUT_MS],
  ['never delivers its snapshot', { snapshot: 'hangs' }, SNAPSHOT_TIMEOUT_MS + 100],
  ['rejects the snapshot', { snapshot: 'fails' }, 100],
])('falls back to a plain background when the map %s', async (_, mapOptions, durationMs) => {
  await startCapture(mapOptions);

  await advanceTime(durationMs);

  expect(screen.getByText(UNAVAILABLE_WARNING)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});

it('captures again on a retry', async () => {
  const { MapView } = await startCapture({ snapshot: 'fails' });
  await screen.findByText(UNAVAILABLE_WARNING);
  MapView.options.snapshot = 'succeeds';

  await pressButton('Reload');

  await waitForCurrentPreview();
  expect(screen.queryByText(UNAVAILABLE_WARNING)).toBeNull();
});

it('takes no snapshot until the app is in the foreground', async () => {
  const { MapView } = await startCapture({ loadsTiles: false });
  const takeSnapshot = jest.spyOn(MapView.current, 'takeSnapshot');

  await setAppState('background');
  act(() => MapView.current.props.onTilesLoad());
  await advanceTime(TILE_TIMEOUT_MS);
  expect(takeSnapshot).not.toHaveBeenCalled();

  await setAppState('active');
  expect(takeSnapshot).toHaveBeenCalledTimes(1);
});

describe('offline', () => {
  const openOffline = () =>
    openExportScreen({}, { network: createFakeNetwork({ isOffline: true }) });

  it('warns even though the map reports its tiles as loaded', async () => {
    await openOffline();

    expect(screen.getByText(OFFLINE_WARNING)).toBeOnTheScreen();
  });

  it('offers the plain background, which needs no warning', async () => {
    await openOffline();

    await pressButton('Use Plain');
    await waitForCurrentPreview();

    expect(screen.getByRole('radio', { name: 'Plain' })).toBeChecked();
    expect(screen.queryByText(OFFLINE_WARNING)).toBeNull();
  });

  it('captures again when the connection returns', async () => {
    const { network } = await openOffline();

    await network.setOffline(false);

    await waitForElementToBeRemoved(() => screen.queryByText(/may be incomplete/));
    await waitForCurrentPreview();
  });
});
