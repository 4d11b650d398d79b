import { screen } from '@testing-library/react-native';
import { getMetersPerDp } from '../../src/geometry/viewport';
import {
  chooseChipUnit,
  chooseOption,
  dragThrough,
  getChipNumber,
  getChipText,
  openEditor,
  tapAt,
} from '../editorDriver';
import { createFakeNetwork } from '../fakes/device';
import { createFakeMapView } from '../fakes/map';
import { pressControl } from '../libraryScreens';
import { createSquarePath } from '../touchPaths';

const START = { x: 70, y: 300 };

test('acceptance 2: a 100 m block measures 10,000 m², 10.0 decares and 2.47 acres', async () => {
  const editor = await openEditor();
  await chooseOption('Polygon');
  await dragThrough(createSquarePath(START, 100 / getMetersPerDp(editor.map.viewport)));
  await pressControl('Done');

  expect(getChipText()).toBe('10,000');
  await chooseChipUnit('Decares');
  expect(getChipText()).toBe('10.0');
  await chooseChipUnit('Acres');
  expect(getChipText()).toBe('2.47');
});

test('acceptance 3: a polyline shows its length, which converts to miles', async () => {
  const editor = await openEditor({ camera: { lat: 46, lng: 14, zoom: 12 } });
  await chooseOption('Polyline');
  const lengthDp = 5_000 / getMetersPerDp(editor.map.viewport);
  await dragThrough([START, { x: START.x + lengthDp, y: START.y }]);
  await pressControl('Done');

  expect(getChipNumber() / 5_000).toBeCloseTo(1, 2);
  await chooseChipUnit('Miles');
  expect(getChipText()).toBe('3.11');
});

test('acceptance 4: a single tap in Polygon mode saves nothing and shows a note', async () => {
  const editor = await openEditor();
  await chooseOption('Polygon');
  await tapAt(START);

  expect(screen.getByText('Draw a longer shape')).toBeOnTheScreen();
  expect(await editor.readProject()).toMatchObject({ shapes: [], draft: null });
});

test('acceptance 11: offline, the banner shows and a drawn shape is saved', async () => {
  const editor = await openEditor(
    {},
    {
      network: createFakeNetwork({ isOffline: true }),
      MapView: createFakeMapView({ becomesReady: false }),
    },
  );
  await chooseOption('Polygon');
  await dragThrough(createSquarePath(START, 100 / getMetersPerDp(editor.map.viewport)));
  await pressControl('Done');

  expect(screen.getByText('Map imagery unavailable offline')).toBeOnTheScreen();
  expect((await editor.readProject()).shapes[0].areaM2).toBeCloseTo(10_000, -1);
});
