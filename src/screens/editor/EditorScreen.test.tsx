import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  chooseOption,
  dragThrough,
  getChipNumber,
  getChipText,
  liftFinger,
  openEditor,
  pressAndMove,
  sendTouch,
  settleMap,
  tapAt,
} from '../../../test/editorDriver';
import { createFakeLocation } from '../../../test/fakes/location';
import { createFakeMapView } from '../../../test/fakes/map';
import { pressControl } from '../../../test/libraryScreens';
import { buildMarker, buildShape } from '../../../test/seed';
import { setAppState } from '../../../test/systemEvents';
import { createSquarePath, offsetPoint } from '../../../test/touchPaths';
import { WORLD_CAMERA } from '../../model/project';

const START = { x: 70, y: 300 };
const SQUARE = createSquarePath(START, 120);

describe('opening', () => {
  test('centres a new project on the device and shows its position', async () => {
    const { map } = await openEditor({ camera: WORLD_CAMERA });
    expect(map.camera).toMatchObject({ lat: expect.closeTo(46.0005, 3), zoom: 17 });
    expect(screen.getByTestId('device-position')).toBeOnTheScreen();
  });

  test('stays on the world view when location is denied', async () => {
    const location = createFakeLocation({ access: 'denied' });
    const { map } = await openEditor({ camera: WORLD_CAMERA }, { location });
    expect(map.camera.zoom).toBe(3);
  });

  test('fits an imported project without asking for the location', async () => {
    const markers = [buildMarker({ lat: -33, lng: 151 })];
    const { map, services } = await openEditor({ camera: WORLD_CAMERA, markers });
    expect(map.camera).toMatchObject({ lat: expect.closeTo(-33), lng: expect.closeTo(151) });
    expect(services.location.requestAccess).not.toHaveBeenCalled();
  });
});

describe('the view', () => {
  test('keeps its camera and map type after a restart', async () => {
    const editor = await openEditor();
    await editor.map.moveByGesture({ lat: 50, lng: 8, zoom: 12 });
    await pressControl('Show the satellite map');
    await editor.restartAndOpen();
    expect(editor.map.camera).toEqual({
      lat: expect.closeTo(50, 6),
      lng: expect.closeTo(8, 6),
      zoom: 12,
    });
    expect(editor.map.props.mapType).toBe('satellite');
  });

  test('does not change the last edited date', async () => {
    const updatedAt = '2020-01-01T00:00:00.000Z';
    const editor = await openEditor({ updatedAt });
    await pressControl('Zoom out');
    expect(await editor.readProject()).toMatchObject({ updatedAt, camera: { zoom: 17 } });
  });

  test('lets a fling finish when the mode changes during it', async () => {
    const { map } = await openEditor();
    act(() => map.props.onGestureStart());
    map.camera = { lat: 50, lng: 8, zoom: 12 };
    await chooseOption('Polygon');
    expect(map.camera).toEqual({ lat: 50, lng: 8, zoom: 12 });
  });

  test('does not move when the mode changes the map’s padding', async () => {
    const { map } = await openEditor();
    const position = map.unproject(START);
    await chooseOption('Polygon');
    expect(map.project(position)).toEqual({
      x: expect.closeTo(START.x),
      y: expect.closeTo(START.y),
    });
  });
});

describe('drawing', () => {
  test.each([3, 20])('at zoom %i starts within 1 dp of the finger', async (zoom) => {
    const MapView = createFakeMapView({ tileSize: 262 });
    const editor = await openEditor({ camera: { lat: 50, lng: 10, zoom } }, { MapView });
    await chooseOption('Polyline');
    await dragThrough([{ x: 20, y: 130 }, START]);
    const { x, y } = editor.map.project((await editor.readProject()).draft.segments[0].points[0]);
    expect(Math.hypot(x - 20, y - 130)).toBeLessThan(1);
  });

  test('updates the chip on each sample without rendering the map', async () => {
    const { map } = await openEditor({ shapes: [buildShape()], markers: [buildMarker()] });
    await chooseOption('Polyline');
    pressAndMove(SQUARE.slice(0, 2));
    const [renderCount, lengthM] = [map.renderCount, getChipNumber()];
    sendTouch('Move', [SQUARE[2]]);
    expect(getChipNumber()).toBeCloseTo(2 * lengthM, 0);
    expect(map.renderCount).toBe(renderCount);
  });

  test('announces the finished measurement, not the running one', async () => {
    await openEditor();
    await chooseOption('Polygon');
    AccessibilityInfo.announceForAccessibility.mockClear();
    await dragThrough(SQUARE);
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      [`Area ${getChipText()} m²`],
    ]);
  });

  test('shows the hint until the first touch', async () => {
    await openEditor();
    await chooseOption('Polygon');
    const hint = screen.getByText('Trace around the area with one finger');
    pressAndMove(SQUARE.slice(0, 2));
    expect(hint).not.toBeOnTheScreen();
    await liftFinger();
  });

  test('leads from Done to the shape’s sheet', async () => {
    await openEditor();
    await chooseOption('Polygon');
    await dragThrough(SQUARE);
    await pressControl('Done');
    await pressControl('Edit shape');
    expect(screen.getByRole('button', { name: 'Add a name' })).toBeOnTheScreen();
  });

  test('explains how to move the map after the first stroke of a line', async () => {
    await openEditor();
    await chooseOption('Polyline');
    await dragThrough(SQUARE.slice(0, 2));
    expect(screen.getByText('Two fingers move the map')).toBeOnTheScreen();
  });

  test('a touch that the system cancels places no marker', async () => {
    const editor = await openEditor();
    await chooseOption('Marker');
    pressAndMove([START]);
    sendTouch('End', []);
    sendTouch('Terminate', []);
    expect((await editor.readProject()).markers).toEqual([]);
  });

  test('offers to save the draft before an export', async () => {
    const editor = await openEditor();
    await chooseOption('Polygon');
    await dragThrough(SQUARE);
    await pressControl('Export');
    await pressControl('Save and export');
    await screen.findByTestId('export-preview');
    expect((await editor.readProject()).shapes).toHaveLength(1);
    expect(screen.getByRole('heading', { name: 'Export' })).toBeOnTheScreen();
  });

  test('asks before a second field joins the first', async () => {
    const editor = await openEditor();
    await chooseOption('Polygon');
    await dragThrough(SQUARE);
    await dragThrough(createSquarePath(offsetPoint(START, 150, 0), 120));
    await pressControl('Save and start a new shape');
    await pressControl('Done');
    expect((await editor.readProject()).shapes).toHaveLength(2);
  });

  test('finds the draft again after the process was killed', async () => {
    const editor = await openEditor();
    await chooseOption('Polygon');
    await dragThrough(SQUARE);
    const areaM2 = getChipNumber();
    await editor.restartAndOpen();
    expect(getChipNumber()).toBe(areaM2);
    expect(screen.getByRole('radio', { name: 'Polygon' })).toBeChecked();
  });

  test('reports a failed write, and retries it with the next change', async () => {
    const editor = await openEditor();
    await chooseOption('Polygon');
    await dragThrough(SQUARE);
    editor.storage.failsWrites = true;
    await pressControl('Done');
    expect(screen.getByText(/^Change not saved/)).toBeOnTheScreen();

    editor.storage.failsWrites = false;
    await dragThrough(SQUARE);
    expect((await editor.readProject()).shapes).toHaveLength(1);
  });
});

describe('without the map', () => {
  test('the overlay draws the features', async () => {
    const MapView = createFakeMapView({ becomesReady: false });
    await openEditor({ shapes: [buildShape()] }, { MapView });
    expect(screen.getByTestId('overlay-shape')).toBeOnTheScreen();
  });

  test('the overlay takes a tap to select a shape', async () => {
    const MapView = createFakeMapView({ becomesReady: false });
    await openEditor({ shapes: [buildShape()] }, { MapView });
    await tapAt({ x: 195, y: 422 });
    expect(screen.getByTestId('sheet-value')).toHaveTextContent('8,589');
  });
});

describe('my location', () => {
  test('leads to the system settings when denied', async () => {
    const { services } = await openEditor(
      {},
      { location: createFakeLocation({ access: 'denied' }) },
    );
    await pressControl('My location');
    await pressControl('Open settings');
    expect(services.system.openAppSettings).toHaveBeenCalledTimes(1);
  });

  test('has its own message when no position is found', async () => {
    await openEditor({}, { location: createFakeLocation({ failure: 'unavailable' }) });
    await pressControl('My location');
    expect(screen.getByText(/^Your position was not found/)).toBeOnTheScreen();
  });
});

describe('walking', () => {
  async function startWalk(overrides) {
    const editor = await openEditor({}, overrides);
    await chooseOption('Polyline');
    await chooseOption('Walk');
    await pressControl('Start');
    return editor;
  }

  test('keeps the screen awake until it is paused', async () => {
    const { services } = await startWalk();
    await pressControl('Pause');
    expect(services.system.setKeepAwake.mock.calls).toEqual([[true], [false]]);
  });

  test('shows the current accuracy', async () => {
    const { services } = await startWalk();
    await services.location.emitFix({ lat: 46, lng: 14, accuracyM: 7 });
    expect(screen.getByText('Accuracy ±7 m')).toBeOnTheScreen();
  });

  test('explains that approximate location is not enough', async () => {
    await startWalk({ location: createFakeLocation({ access: 'approximate' }) });
    expect(screen.getByText('Walking needs your precise location')).toBeOnTheScreen();
  });

  test('does not watch the position in the background', async () => {
    const { services } = await startWalk();
    await setAppState('background');
    expect(services.location.isWatched()).toBe(false);
    await setAppState('active');
  });

  test('draws the time in the background dashed, and states its length', async () => {
    const { services, map } = await startWalk();
    await services.location.emitFix({ lat: 46, lng: 14 });
    await setAppState('background');
    await setAppState('active');
    await services.location.emitFix({ lat: 46.001, lng: 14 });
    await settleMap();
    expect(map.props.shapes).toMatchObject([{ isDashed: true }]);
    expect(screen.getByText('Not recorded (dashed): 111 m')).toBeOnTheScreen();
  });
});
