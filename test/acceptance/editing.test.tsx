import { screen } from '@testing-library/react-native';
import { PALETTE } from '../../src/model/palette';
import { chooseOption, dragSlider, openEditor, tapAt } from '../editorDriver';
import { pressControl } from '../libraryScreens';
import { buildShape, PLOT_A_CAMERA } from '../seed';

test('acceptance 5: a shape’s style shows on the map and survives a restart', async () => {
  const editor = await openEditor({ shapes: [buildShape({ opacity: 0.8 })] });
  await chooseOption('Select');
  await editor.tapPosition(PLOT_A_CAMERA);
  await chooseOption('Red');
  await dragSlider('Opacity', [60, 30]);
  await dragSlider('Width', [5, 8]);

  const expectedShapes = [{ fillColor: `${PALETTE.red}4D`, strokeWidth: 8 }];
  expect(editor.map.props.shapes).toMatchObject(expectedShapes);
  await editor.restartAndOpen();
  expect(editor.map.props.shapes).toMatchObject(expectedShapes);
});

test('acceptance 6: three markers keep their own styles, and deleting one leaves two', async () => {
  const editor = await openEditor();
  const getPins = () => editor.map.props.annotations.map(({ content }) => content.props);
  await chooseOption('Marker');
  for (const [x, color, icon] of [
    [80, 'Red', 'Home'],
    [190, 'Green', 'Camp'],
    [300, 'Blue', 'Star'],
  ]) {
    await tapAt({ x, y: 250 });
    await chooseOption(color);
    await chooseOption(icon);
    await pressControl('Close');
  }
  expect(
    getPins()
      .map(({ color, icon }) => `${icon} ${color}`)
      .sort(),
  ).toEqual([`camp ${PALETTE.green}`, `home ${PALETTE.red}`, `star ${PALETTE.blue}`]);

  await tapAt({ x: 190, y: 230 });
  await pressControl('Delete');
  expect(
    getPins()
      .map(({ icon }) => icon)
      .sort(),
  ).toEqual(['home', 'star']);
});

test('acceptance 8: the settings hide the zoom buttons and make handles 20 px', async () => {
  const editor = await openEditor({ shapes: [buildShape()] });
  expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
  await pressControl('Back');
  await pressControl('Settings');
  await pressControl('Hide zoom buttons', 'switch');
  await chooseOption('Large');
  await pressControl('Back');
  await editor.openProject();

  expect(screen.queryByRole('button', { name: /^Zoom/ })).toBeNull();
  await editor.tapPosition(PLOT_A_CAMERA);
  expect(screen.getAllByTestId('vertex-handle')[0]).toHaveStyle({ width: 20, height: 20 });
});
