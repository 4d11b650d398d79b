import { projectToScreen } from '../src/geometry/viewport';
import { dragThrough, expect, pinch, setScenario, tapAt, test } from './support';
import { createEditorPage, readNumber } from './support/editor';

const START = { x: 80, y: 300 };

test('acceptance 2: a 100 m block measures 10,000 m², 10.0 decares and 2.47 acres', async ({
  page,
  t,
}) => {
  const editor = createEditorPage(page, t);
  await editor.createLocatedProject();
  await editor.choose('editor.modes.polygon');
  await editor.traceSquare(START, 100);
  await editor.press('common.done');

  expect((await readNumber(editor.chipValue)) / 10_000).toBeCloseTo(1, 2);
  await editor.chooseChipUnit('daa');
  await expect(editor.chipValue).toHaveText('10.0');
  await editor.chooseChipUnit('acre');
  await expect(editor.chipValue).toHaveText('2.47');
});

test('acceptance 3: a polyline shows its length, which converts to miles', async ({ page, t }) => {
  const editor = createEditorPage(page, t);
  await editor.createLocatedProject();
  await editor.choose('editor.modes.polyline');
  await editor.trace([
    { lat: 46, lng: 14 },
    { lat: 46.0018, lng: 14 },
  ]);
  await editor.press('common.done');

  expect(await readNumber(editor.chipValue)).toBeCloseTo(200.2, 0);
  await editor.chooseChipUnit('mi');
  await expect(editor.chipValue).toHaveText('0.12');
});

test('acceptance 4: a single tap in Polygon mode saves nothing and shows a note', async ({
  page,
  t,
}) => {
  const editor = createEditorPage(page, t);
  await editor.createLocatedProject();
  await editor.choose('editor.modes.polygon');
  await tapAt(page, START);

  await expect(page.getByText('Draw a longer shape')).toBeVisible();
  expect((await editor.waitUntilSettled()).shapes).toEqual([]);
});

test('acceptance 11: offline, the banner shows and a drawn shape is saved', async ({ page, t }) => {
  const editor = createEditorPage(page, t);
  await editor.createLocatedProject({ network: 'offline' });
  await editor.choose('editor.modes.polygon');
  await editor.traceSquare(START, 100);
  await editor.press('common.done');
  const area = await editor.chipValue.innerText();

  await expect(page.getByText('Map imagery unavailable offline')).toBeVisible();
  await editor.reopenProject('Untitled project');
  await expect(page.getByText(`${area} m²`).last()).toBeVisible();
  await expect(page.getByTestId('overlay-shape')).toHaveCount(1);
});

test('two fingers zoom while drawing, and add nothing to the draft', async ({ page, t }) => {
  const editor = createEditorPage(page, t);
  await editor.createLocatedProject();
  await editor.choose('editor.modes.polygon');
  await editor.traceSquare(START, 100);
  const area = await editor.chipValue.innerText();
  await pinch(
    page,
    [
      { x: 150, y: 400 },
      { x: 210, y: 400 },
    ],
    [
      { x: 120, y: 420 },
      { x: 240, y: 420 },
    ],
  );

  expect((await editor.waitUntilSettled()).viewport.camera.zoom).toBeCloseTo(18, 1);
  await expect(editor.chipValue).toHaveText(area);
  await expect(page.getByTestId('dialog')).toBeHidden();
});

test('after a pan, a stroke lands under the finger', async ({ page, t }) => {
  const editor = createEditorPage(page, t);
  await editor.createLocatedProject();
  await dragThrough(page, [START, { x: 250, y: 450 }]);
  await editor.waitUntilSettled();
  await editor.choose('editor.modes.polyline');
  await dragThrough(page, [START, { x: 200, y: 350 }]);

  const { viewport, shapes } = await editor.waitUntilSettled();
  const { x, y } = projectToScreen(viewport, shapes[0].points[0]);
  expect(Math.hypot(x - START.x, y - START.y)).toBeLessThan(1);
});

test('a shape whose write failed is saved by a retry', async ({ page, t }) => {
  const editor = createEditorPage(page, t);
  await editor.createLocatedProject();
  await editor.choose('editor.modes.polygon');
  await setScenario(page, { storage: 'failingWrites' });
  await editor.traceSquare(START, 100);
  await editor.press('common.done');
  await setScenario(page, { storage: undefined });
  await editor.press('common.retry');

  await editor.reopenProject('Untitled project');
  expect((await editor.waitUntilSettled()).shapes).toHaveLength(1);
});
