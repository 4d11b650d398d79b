import { fireEvent, screen } from '@testing-library/react-native';
import {
  chooseOption,
  dragSlider,
  dragThrough,
  getChipNumber,
  openEditor,
  pressAndMove,
  settleMap,
  tapAt,
} from '../../../../test/editorDriver';
import { createRectangle } from '../../../../test/geometry';
import { pressControl, typeName } from '../../../../test/libraryScreens';
import { buildMarker, buildShape, PLOT_A, PLOT_A_CAMERA } from '../../../../test/seed';
import { pressAndroidBack, setAppState } from '../../../../test/systemEvents';
import { createSquarePath, offsetPoint } from '../../../../test/touchPaths';
import { PALETTE } from '../../../model/palette';

const OLD_DATE = '2020-01-01T00:00:00.000Z';

async function selectCenter(fields) {
  const editor = await openEditor({ updatedAt: OLD_DATE, ...fields });
  await editor.tapPosition(PLOT_A_CAMERA);
  return editor;
}

const selectPlotA = (fields) =>
  selectCenter({ shapes: [buildShape({ updatedAt: OLD_DATE, ...fields })] });

describe('the shape sheet', () => {
  test('keeps the shape visible above it', async () => {
    const { map } = await selectPlotA();
    expect(map.props.padding.bottom).toBeGreaterThan(400);
    expect(map.project(PLOT_A[0]).y).toBeLessThan(844 - map.props.padding.bottom);
  });

  test('stores the unit with the shape', async () => {
    const editor = await selectPlotA();
    await chooseOption('Hectares');
    expect(screen.getByTestId('sheet-value')).toHaveTextContent('0.86');
    expect((await editor.readProject()).shapes[0].displayUnit).toBe('ha');
  });

  test('warns about a shape that crosses itself', async () => {
    await selectPlotA({ points: [PLOT_A[0], PLOT_A[2], PLOT_A[1], PLOT_A[3]] });
    expect(screen.getByText('Area may be inaccurate: shape crosses itself.')).toBeOnTheScreen();
  });

  test('shows the area on the ellipsoid as a secondary value', async () => {
    await selectPlotA();
    await pressControl('Tools', 'tab');
    expect(screen.getByText('8,610 m²')).toBeOnTheScreen();
  });

  test('shows each step of a slider before it is released', async () => {
    await selectPlotA();
    fireEvent(screen.getByLabelText('Width'), 'valueChange', 12);
    expect(screen.getByTestId('overlay-shape').props.strokeWidth).toBe(12);
  });

  test('makes a slider drag one write and one undo entry', async () => {
    const editor = await selectPlotA();
    editor.storage.calls.length = 0;
    await dragSlider('Width', [4, 5, 6, 7]);
    expect(editor.storage.calls.map(({ method }) => method)).toEqual(['setMany']);
    await pressControl('Undo the last change');
    expect((await editor.readProject()).shapes[0].strokeWidth).toBe(3);
  });

  test.each([
    [PALETTE.orange, PALETTE.blue],
    [PALETTE.black, PALETTE.black],
  ])(
    'a blue fill turns the outline %s of an orange shape into %s',
    async (strokeColor, expected) => {
      const editor = await selectPlotA({ strokeColor });
      await chooseOption('Blue');
      expect((await editor.readProject()).shapes[0].strokeColor).toBe(expected);
    },
  );

  test('gives the next shape the last style used', async () => {
    const editor = await selectPlotA();
    await chooseOption('Blue');
    await pressControl('Close');
    await chooseOption('Polygon');
    await dragThrough(createSquarePath({ x: 70, y: 300 }, 100));
    await pressControl('Done');
    expect((await editor.readProject()).shapes[1].fillColor).toBe(PALETTE.blue);
  });

  test('restores a deleted shape, with its typed name, through the toast', async () => {
    const editor = await selectPlotA();
    await pressControl('Add a name');
    typeName('Orchard');
    await pressControl('Delete');
    expect((await editor.readProject()).shapes).toEqual([]);
    await pressControl('Undo');
    expect((await editor.readProject()).shapes).toMatchObject([{ name: 'Orchard' }]);
  });

  test('closes on Android Back, which leaves the editor open', async () => {
    await selectPlotA();
    await pressAndroidBack();
    expect(screen.queryByTestId('sheet')).toBeNull();
    expect(screen.getByRole('radio', { name: 'Pan' })).toBeOnTheScreen();
  });
});

describe('a vertex', () => {
  test('updates the chip while it is dragged', async () => {
    const { map } = await selectPlotA();
    pressAndMove([map.project(PLOT_A[1]), map.project({ lat: 46, lng: 14.0012 })]);
    expect(getChipNumber()).toBe(9_448);
  });

  test('updates the measurement and both dates when it is released', async () => {
    const editor = await selectPlotA();
    await dragThrough([
      editor.map.project(PLOT_A[1]),
      editor.map.project({ lat: 46, lng: 14.0012 }),
    ]);
    const { updatedAt, shapes } = await editor.readProject();
    expect(shapes[0].areaM2).toBeCloseTo(9_448, 0);
    expect([updatedAt, shapes[0].updatedAt]).not.toContain(OLD_DATE);
  });

  test('can be deleted after a tap', async () => {
    const editor = await selectPlotA();
    await tapAt(offsetPoint(editor.map.project(PLOT_A[3]), 5, 5));
    await pressControl('Delete point');
    expect((await editor.readProject()).shapes[0].points).toEqual(PLOT_A.slice(0, 3));
  });
});

describe('the marker sheet', () => {
  test('copies the coordinates', async () => {
    const { services } = await selectCenter({ markers: [buildMarker()] });
    await pressControl(/^Copy coordinates/);
    expect(services.system.copyText).toHaveBeenCalledWith('46.00050, 14.00050');
  });

  test.each([
    ['the sheet closes', () => pressControl('Close')],
    ['the editor closes', () => pressControl('Back')],
    ['the app goes to the background', () => setAppState('background')],
  ])('saves text being typed when %s', async (_name, leave) => {
    const editor = await selectCenter({ markers: [buildMarker()] });
    fireEvent.changeText(screen.getByLabelText('Note'), 'Dry in July');
    await leave();
    expect((await editor.readProject()).markers[0].note).toBe('Dry in July');
    await setAppState('active');
  });
});

describe('the contents sheet', () => {
  const distantMarker = buildMarker({ title: 'Café', lat: 47, lng: 15 });

  async function openContents(fields) {
    const editor = await openEditor(fields);
    await pressControl(/^Contents of/);
    return editor;
  }

  test('sums the areas of polygons and the lengths of lines', async () => {
    const line = buildShape({ kind: 'polyline', points: PLOT_A.slice(0, 2) });
    await openContents({ shapes: [buildShape(), buildShape(), line, { ...line, id: 'copy' }] });
    expect(screen.getByText('17,178 m²')).toBeOnTheScreen();
    expect(screen.getByText('154.5 m')).toBeOnTheScreen();
  });

  test('says when areas overlap', async () => {
    await openContents({
      shapes: [buildShape(), buildShape({ points: createRectangle(50, 50, 150, 150) })],
    });
    expect(await screen.findByText('Some areas overlap')).toBeOnTheScreen();
  });

  test('searches without case or accents', async () => {
    await openContents({ markers: [distantMarker, buildMarker({ title: 'Well' })] });
    fireEvent.changeText(screen.getByRole('searchbox'), 'CAFE');
    expect(screen.getByRole('button', { name: 'Café' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Well' })).toBeNull();
  });

  test('flies to the tapped item and selects it', async () => {
    const { map } = await openContents({ markers: [distantMarker] });
    await pressControl('Café');
    await settleMap();
    expect(map.camera).toMatchObject({ lat: expect.closeTo(47, 4), lng: expect.closeTo(15, 4) });
    expect(screen.getByRole('button', { name: 'Rename Café' })).toBeOnTheScreen();
  });

  test('shows all features', async () => {
    const { map } = await openContents({ shapes: [buildShape()], markers: [distantMarker] });
    await pressControl('Show all');
    await settleMap();
    expect([map.project(PLOT_A[0]).x, map.project(distantMarker).x]).toEqual([
      expect.closeTo(48),
      expect.closeTo(390 - 48),
    ]);
  });

  async function goTo(text) {
    await pressControl('Go to coordinates');
    fireEvent.changeText(screen.getByLabelText('Coordinates or a map link'), text);
    await pressControl('Go');
    await settleMap();
  }

  test('goes to typed coordinates', async () => {
    const { map } = await openContents();
    await goTo('geo:38.7,-9.14');
    expect(map.camera).toMatchObject({
      lat: expect.closeTo(38.7, 5),
      lng: expect.closeTo(-9.14, 5),
    });
  });

  test('shows an example for text without coordinates', async () => {
    await openContents();
    await goTo('Main Street');
    expect(screen.getByText(/like this: 46.28391, 13.85920$/)).toBeOnTheScreen();
  });

  test('shows an imported file, which is one undo entry', async () => {
    const editor = await openContents({ shapes: [buildShape()] });
    editor.services.files.setPickedFile('places.csv', 'name,lat,lon\nA,10,20\nB,10.01,20.01');
    await pressControl('Import a file');
    fireEvent.press(await screen.findByRole('button', { name: 'Open map' }, { timeout: 30_000 }));
    await settleMap();
    expect(editor.map.camera.lat).toBeCloseTo(10.005);
    await pressControl('Undo the last change');
    expect((await editor.readProject()).markers).toEqual([]);
  });
});
