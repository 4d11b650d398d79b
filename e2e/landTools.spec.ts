import type { Page } from '@playwright/test';
import { createRectangleFromBounds, PLOT_A } from '../test/plotA';
import { emitFix, expect, test } from './support';
import { createEditorPage } from './support/editor';
import type { Translate } from './support/fixtures';

const MERIDIAN = [
  { lat: 45.99992, lng: 14.0004 },
  { lat: 46.00108, lng: 14.0004 },
];

async function startDrawing(page: Page, t: Translate, mode: string, inputMethod: string) {
  const editor = createEditorPage(page, t);
  await editor.createLocatedProject();
  await editor.choose(`editor.modes.${mode}`);
  await editor.choose(`editor.inputMethods.${inputMethod}`);
  return editor;
}

/** Walks round Plot A, saves it, and opens the tools in its sheet. */
async function openToolsOfPlotA(page: Page, t: Translate, mode = 'polygon') {
  const editor = await startDrawing(page, t, mode, 'gpsTrack');
  await walkThrough(page, t, PLOT_A);
  await editor.press('common.done');
  await editor.selectFeature(mode === 'polygon' ? 'Area' : 'Line');
  await editor.openTab('editor.tabs.tools');
  return editor;
}

async function walkThrough(page: Page, t: Translate, fixes: Parameters<typeof emitFix>[1][]) {
  await page.getByRole('button', { name: t('editor.walk.actions.idle') }).tap();
  await page.getByText(t('editor.walk.searching')).waitFor();
  for (const fix of fixes) {
    await emitFix(page, { accuracyM: 4, ...fix });
  }
}

test('corners show their side lengths and the area before Done', async ({ page, t }) => {
  const editor = await startDrawing(page, t, 'polygon', 'vertex');
  for (const corner of PLOT_A) {
    await editor.tapPosition(corner);
  }
  await expect(page.getByTestId('side-length')).toHaveText([
    /^7\d\./,
    /^11\d\./,
    /^7\d\./,
    /^11\d\./,
  ]);
  await expect(editor.chipValue).toHaveText(/^8,[4-7]\d\d$/);
});

test('a walk round Plot A gives its area, despite an inaccurate fix', async ({ page, t }) => {
  const editor = await startDrawing(page, t, 'polygon', 'gpsTrack');
  const inaccurateFix = { lat: 46.0018, lng: 14.001, accuracyM: 80 };
  await walkThrough(page, t, [...PLOT_A.slice(0, 2), inaccurateFix, ...PLOT_A.slice(2)]);
  await expect(editor.chipValue).toHaveText('8,589');
});

test('a cut-out is subtracted, also after a restart', async ({ page, t }) => {
  const editor = await openToolsOfPlotA(page, t);
  await editor.press('editor.tools.cutOut');
  await editor.trace(createRectangleFromBounds(46.00025, 14.00025, 46.00075, 14.00075));
  await editor.press('common.done');
  await expect(editor.sheetValue).toHaveText('6,442');

  await editor.reopenProject('Untitled project');
  await editor.selectFeature('Area');
  await expect(editor.sheetValue).toHaveText('6,442');
});

test('a split along a line previews both parts and saves them', async ({ page, t }) => {
  const editor = await openToolsOfPlotA(page, t);
  await editor.press('editor.tools.split');
  await editor.trace(MERIDIAN);
  await expect(page.getByTestId('piece-areas')).toHaveText(/^5,153\sm²3,436\sm²$/);
  await editor.press('common.done');
  expect((await editor.waitUntilSettled()).shapes).toHaveLength(2);
});

test('a split into three equal shares gives three parts', async ({ page, t }) => {
  const editor = await openToolsOfPlotA(page, t);
  await editor.press('editor.tools.split');
  await editor.choose('editor.split.methods.equalShares');
  await editor.press('editor.split.moreShares');
  await editor.trace(MERIDIAN);
  await expect(page.getByTestId('piece-areas')).toHaveText(/^(2,863\sm²){3}$/);
});

test('a typed area is cut off', async ({ page, t }) => {
  const editor = await openToolsOfPlotA(page, t);
  await editor.press('editor.tools.split');
  await editor.choose('editor.split.methods.targetArea');
  await page.getByRole('button', { name: /^4,294/ }).tap();
  await page.getByRole('textbox').fill('1500');
  await editor.press('common.ok');
  await editor.trace(MERIDIAN);
  await expect(page.getByTestId('piece-areas')).toHaveText(/^1,500\sm²7,089\sm²$/);
});

test('a line closes into an area, which has a GIS value', async ({ page, t }) => {
  const editor = await openToolsOfPlotA(page, t, 'polyline');
  await editor.press('editor.tools.closeLine');
  await expect(editor.sheetValue).toHaveText('8,589');
  await expect(page.getByText('8,610 m²')).toBeVisible();
});
