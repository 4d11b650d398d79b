import { PALETTE } from '../src/model/palette';
import { dragThrough, expect, openPreview, tapAt, test } from './support';
import { createEditorPage } from './support/editor';

test('acceptance 5: a shape’s style shows on the map and survives a restart', async ({
  page,
  t,
}) => {
  const editor = createEditorPage(page, t);
  await editor.openSample('Hillside farm');
  await editor.selectFeature('North field');
  await editor.choose('common.colors.red');
  await editor.dragSlider('editor.opacity', 0.9);
  await editor.dragSlider('editor.opacity', 0.3);
  await editor.dragSlider('editor.width', 7 / 19);

  const expectedStyle = { fillColor: `${PALETTE.red}4D`, strokeWidth: 8 };
  expect((await editor.waitUntilSettled()).shapes[0]).toMatchObject(expectedStyle);
  await editor.reopenProject('Hillside farm');
  expect((await editor.waitUntilSettled()).shapes[0]).toMatchObject(expectedStyle);
});

test('acceptance 6: three markers keep their own styles, and deleting one leaves two', async ({
  page,
  t,
}) => {
  const editor = createEditorPage(page, t);
  const getPinStyles = async () =>
    (await editor.waitUntilSettled()).annotations
      .flatMap(({ key }) => key.match(/#\w{6}:\w+/) ?? [])
      .sort();
  await editor.createLocatedProject();
  await editor.choose('editor.modes.marker');
  for (const [x, color, icon] of [
    [80, 'red', 'home'],
    [190, 'green', 'camp'],
    [300, 'blue', 'star'],
  ] as const) {
    await tapAt(page, { x, y: 250 });
    await editor.waitUntilSettled();
    await editor.choose(`common.colors.${color}`);
    await editor.choose(`features.icons.${icon}`);
    await editor.press('common.close');
  }
  const remainingStyles = [`${PALETTE.blue}:star`, `${PALETTE.red}:home`];
  expect(await getPinStyles()).toEqual([`${PALETTE.green}:camp`, ...remainingStyles]);

  await editor.choose('editor.modes.select');
  await tapAt(page, { x: 190, y: 230 });
  await editor.press('common.delete');
  expect(await getPinStyles()).toEqual(remainingStyles);
});

test('acceptance 8: the settings hide the zoom buttons and make handles 20 px', async ({
  page,
  t,
}) => {
  const editor = createEditorPage(page, t);
  await openPreview(page, { sample: 'projects' });
  await editor.press('settings.title');
  await page.getByRole('switch', { name: 'Hide zoom buttons' }).tap();
  await editor.choose('settings.pointSizes.large');
  await editor.press('common.back');
  await editor.openProject('Hillside farm');

  await expect(page.getByRole('button', { name: /^Zoom/ })).toHaveCount(0);
  await editor.selectFeature('North field');
  expect(await editor.handles.first().boundingBox()).toMatchObject({ width: 20, height: 20 });
});

test('a handle pressed 10 dp off centre follows a 40 dp drag exactly', async ({ page, t }) => {
  const editor = createEditorPage(page, t);
  await editor.openSample('Hillside farm');
  await editor.selectFeature('North field');
  const { x, y } = await editor.getCenter(editor.handles.first());
  await dragThrough(page, [
    { x: x + 10, y },
    { x: x + 10, y: y + 40 },
  ]);

  await editor.waitUntilSettled();
  expect(await editor.getCenter(editor.handles.first())).toEqual({
    x: expect.closeTo(x, 0),
    y: expect.closeTo(y + 40, 0),
  });
});

test('lowering the shape sheet keeps the shape selected and frees the map', async ({ page, t }) => {
  const editor = createEditorPage(page, t);
  await editor.openSample('Hillside farm');
  await editor.selectFeature('North field');
  await editor.lowerSheet();

  expect((await editor.waitUntilSettled()).viewport.frame.padding.bottom).toBeLessThan(160);
  await expect(editor.handles).toHaveCount(8);
});

test('a selected marker follows a drag', async ({ page, t }) => {
  const editor = createEditorPage(page, t);
  await editor.openSample('Hillside farm');
  await editor.selectFeature('Well');
  const tip = await editor.project((await editor.waitUntilSettled()).viewport.camera);
  await dragThrough(page, [
    { x: tip.x, y: tip.y - 20 },
    { x: tip.x + 70, y: tip.y - 20 },
  ]);

  const { annotations } = await editor.waitUntilSettled();
  const { position } = annotations.find(({ key }) => key.includes(':water:'))!;
  expect((await editor.project(position)).x).toBeCloseTo(tip.x + 70, 0);
});

test('a project of 10,000 markers mounts a bounded number, and a cluster zooms in', async ({
  page,
  t,
}) => {
  const editor = createEditorPage(page, t);
  await editor.openSample('Large survey', { sample: 'largeProject' });
  await page.getByTestId('map-annotation').first().waitFor();
  const { annotations, viewport } = await editor.waitUntilSettled();
  expect(annotations.length).toBeLessThan(400);

  const distanceToCenter = ({ position }: (typeof annotations)[number]) =>
    Math.hypot(position.lat - viewport.camera.lat, position.lng - viewport.camera.lng);
  const [cluster] = annotations
    .filter(({ key }) => key.startsWith('cluster'))
    .sort((a, b) => distanceToCenter(a) - distanceToCenter(b));
  await editor.tapPosition(cluster.position);
  const { zoom } = (await editor.waitUntilSettled()).viewport.camera;
  expect(zoom).toBeGreaterThanOrEqual(viewport.camera.zoom + 1);
});
