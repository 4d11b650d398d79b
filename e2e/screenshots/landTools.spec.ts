import { captureState, dragThrough, emitFix, setScenario, tapAt, test } from '../support';
import { createEditorPage } from '../support/editor';

test('corners', async ({ page, t }) => {
  const editor = createEditorPage(page, t);
  await editor.createLocatedProject();
  await editor.choose('editor.modes.polygon');
  await editor.choose('editor.inputMethods.vertex');
  const { width, height } = page.viewportSize()!;
  for (const [x, y] of [
    [0.25, 0.38],
    [0.62, 0.35],
    [0.68, 0.53],
    [0.3, 0.56],
  ]) {
    await tapAt(page, { x: x * width, y: y * height });
  }
  await captureState(page, 'tools-corners');
});

test('walk', async ({ page, t }) => {
  const editor = createEditorPage(page, t);
  await editor.createLocatedProject();
  await editor.choose('editor.modes.polygon');
  await editor.choose('editor.inputMethods.gpsTrack');
  await captureState(page, 'tools-walk-ready');
  await setScenario(page, { location: 'approximate' });
  await editor.press('editor.walk.actions.idle');
  await captureState(page, 'tools-walk-approximate');
  await editor.press('common.cancel');
  await setScenario(page, { location: undefined });
  await editor.press('editor.walk.actions.idle');
  await editor.getControl('button', t('editor.walk.actions.recording')).waitFor();
  await emitFix(page, { lat: 46.0005, lng: 14.0005 });
  await emitFix(page, { lat: 46.0005, lng: 13.9996 });
  await emitFix(page, { lat: 46.0001, lng: 13.9995 });
  await emitFix(page, { lat: 45.9999, lng: 13.9999, timestampMs: Date.now() + 60_000 });
  await emitFix(page, { lat: 46, lng: 14.0006, timestampMs: Date.now() + 61_000 });
  await captureState(page, 'tools-walk-gap');
  await editor.press('editor.walk.actions.recording');
  await captureState(page, 'tools-walk-paused');
});

test('cut out and split', async ({ page, t }) => {
  const editor = createEditorPage(page, t);
  await editor.openSample('Hillside farm');
  await editor.selectFeature('North field');
  await editor.openTab('editor.tabs.tools');
  await editor.press('editor.tools.cutOut');
  await captureState(page, 'tools-cut-out-start');
  const getCenter = async () => editor.project((await editor.waitUntilSettled()).viewport.camera);
  const { x, y } = await getCenter();
  const pond = Array.from({ length: 17 }, (_, index) => ({
    x: x + 30 + 36 * Math.cos((index * Math.PI) / 8),
    y: y + 30 + 26 * Math.sin((index * Math.PI) / 8),
  }));
  await dragThrough(page, pond);
  await captureState(page, 'tools-cut-out');
  await editor.press('common.done');
  await captureState(page, 'tools-hole');

  await editor.openTab('editor.tabs.tools');
  await editor.press('editor.tools.split');
  const center = await getCenter();
  const drawVerticalLine = (halfLength: number) =>
    dragThrough(page, [
      { x: center.x - 30, y: center.y - halfLength },
      { x: center.x - 20, y: center.y + halfLength },
    ]);
  await drawVerticalLine(20);
  await captureState(page, 'tools-split-miss');
  await editor.choose('editor.split.methods.equalShares');
  await editor.press('editor.split.moreShares');
  await captureState(page, 'tools-split-shares');
  await editor.choose('editor.split.methods.targetArea');
  await page.getByTestId('tool-panel').getByRole('button', { name: /\d/ }).tap();
  await page.getByRole('textbox').fill('900000');
  await editor.press('common.ok');
  await captureState(page, 'tools-split-area-dialog');
  await editor.press('common.cancel');
  await captureState(page, 'tools-split-area');
  await editor.press('common.done');
  await captureState(page, 'tools-split-done');
});
