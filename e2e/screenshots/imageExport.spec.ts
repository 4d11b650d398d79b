import type { Page } from '@playwright/test';
import path from 'node:path';
import type { Scenario } from '../../dev/scenario';
import { captureState, openPreview, setScenario, test, waitForMap } from '../support';
import { PROJECT_DIRECTORY } from '../support/sharedConfig';

/** Opens Export for the sample farm, with `scenario` applied after the editor has loaded. */
async function openExport(page: Page, exportLabel: string, scenario: Scenario = {}) {
  await openPreview(page, { sample: 'projects' });
  await page.getByText('Hillside farm').tap();
  await waitForMap(page);
  await setScenario(page, scenario);
  await tapButton(page, exportLabel);
}

const tapButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).tap();

const waitForPreview = (page: Page) => page.getByTestId('export-preview').waitFor();

test('export: ready, enlarged, saved, plain and data file', async ({ page, t }, { project }) => {
  await openExport(page, t('imageExport.title'));
  await waitForPreview(page);
  await captureState(page, 'export-ready');

  await tapButton(page, t('imageExport.enlargePreview'));
  await captureState(page, 'export-enlarged');
  await tapButton(page, t('common.close'));

  const download = page.waitForEvent('download', { timeout: 60_000 });
  await tapButton(page, t('imageExport.saveToGallery'));
  await (
    await download
  ).saveAs(path.join(PROJECT_DIRECTORY, 'screenshots', project.name, 'export-image.png'));
  await captureState(page, 'export-saved');

  await page.getByRole('radio', { name: t('imageExport.backgrounds.plain') }).tap();
  await captureState(page, 'export-plain');

  await page.getByText(t('imageExport.shareDataFile')).tap();
  await captureState(page, 'export-data-file');
});

test('export: rendering', async ({ page, t }) => {
  await openExport(page, t('imageExport.title'));
  await waitForPreview(page);
  // The render waits for an animation frame, so this holds it in the progress state.
  await page.evaluate(() => void (window.requestAnimationFrame = () => 0));
  await page
    .getByRole('button', { name: t('imageExport.share'), exact: true })
    .tap({ force: true });
  await captureState(page, 'export-rendering');
});

test('export: loading, then tiles missing', async ({ page, t }) => {
  await openExport(page, t('imageExport.title'), { map: 'noTiles' });
  await captureState(page, 'export-loading');
  await waitForPreview(page);
  await captureState(page, 'export-tiles-missing');
});

test('export: offline', async ({ page, t }) => {
  await openExport(page, t('imageExport.title'), { network: 'offline' });
  await waitForPreview(page);
  await captureState(page, 'export-offline');
});

test('export: snapshot failed', async ({ page, t }) => {
  await openExport(page, t('imageExport.title'), { snapshot: 'failing' });
  await waitForPreview(page);
  await captureState(page, 'export-snapshot-failed');
});

test('export: render failed, then photo permission denied', async ({ page, t }) => {
  await openExport(page, t('imageExport.title'), { memory: 'low', photos: 'denied' });
  await waitForPreview(page);
  await page.getByRole('radio', { name: '3×' }).tap();
  await tapButton(page, t('imageExport.saveToGallery'));
  await page.getByTestId('dialog').waitFor();
  await captureState(page, 'export-render-failed');

  await tapButton(page, t('imageExport.retryAtScale', { scale: 2 }));
  await page.getByText(t('imageExport.failures.permission.title')).waitFor({ timeout: 60_000 });
  await captureState(page, 'export-permission-denied');
});

test('export: preview failed', async ({ page, t }) => {
  await page.route('**/NotoSansJP*.ttf', (route) => route.abort());
  await openExport(page, t('imageExport.title'));
  await page.getByText(t('imageExport.previewFailed')).waitFor();
  await captureState(page, 'export-preview-failed');
});

test('export: clusters and a long legend, as the editor shows them', async ({ page, t }) => {
  await openPreview(page, { sample: 'largeProject' });
  await page.getByText('Large survey').tap();
  await waitForMap(page);
  await captureState(page, 'export-clusters-editor');
  await tapButton(page, t('imageExport.title'));
  await tapButton(page, t('imageExport.enlargePreview'));
  await captureState(page, 'export-clusters');
});
