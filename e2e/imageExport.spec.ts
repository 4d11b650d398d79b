import type { Download, Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { projectToScreen, type Viewport } from '../src/geometry/viewport';
import { LIGHT_COLORS } from '../src/theme/tokens';
import { COLOR_FEATURES, EXPECTED_FEATURE_COLORS, readFeatureColors } from '../test/colorProject';
import { decodePng } from '../test/decodedImage';
import { createFakeStorage } from '../test/fakes/storage';
import { seedProject } from '../test/seed';
import { expect, openPreview, test, waitForMap } from './support';

const PIXEL_RATIO = 2;
const PIXELS_PER_DP = 2 * PIXEL_RATIO;

const PROJECT_NAME = 'a/b: #1? 🌾';

test.use({ deviceScaleFactor: PIXEL_RATIO });

/** Writes a project with `COLOR_FEATURES` to the preview's database. */
async function seedPreview(page: Page): Promise<void> {
  const storage = createFakeStorage();
  await seedProject(storage, { name: PROJECT_NAME, ...COLOR_FEATURES });
  await openPreview(page);
  await page.evaluate(
    (entries) =>
      new Promise((resolve) => {
        const request = indexedDB.open('acreline-own');
        request.onupgradeneeded = () => request.result.createObjectStore('values');
        request.onsuccess = () => {
          const transaction = request.result.transaction('values', 'readwrite');
          entries.forEach(([key, value]) => transaction.objectStore('values').put(value, key));
          transaction.oncomplete = () => resolve(null);
        };
      }),
    [...storage.values],
  );
}

/** Opens Export from the editor, and returns the viewport of the editor's map. */
async function openExport(page: Page, scenario = {}): Promise<Viewport> {
  await seedPreview(page);
  await openPreview(page, scenario);
  await page.getByText(PROJECT_NAME).tap();
  const { viewport } = await waitForMap(page);
  await page.getByRole('button', { name: 'Export' }).tap();
  await page.getByTestId('export-preview').waitFor();
  return viewport;
}

async function saveToGallery(page: Page): Promise<Download> {
  const download = page.waitForEvent('download', { timeout: 60_000 });
  await page.getByRole('button', { name: 'Save to gallery' }).tap();
  return download;
}

async function readImage(download: Download) {
  return decodePng(readFileSync(await download.path()));
}

function expectFeaturesAtMapPositions(image: ReturnType<typeof decodePng>, viewport: Viewport) {
  expect(image).toMatchObject({ width: 390 * PIXELS_PER_DP, height: 844 * PIXELS_PER_DP });
  expect(
    readFeatureColors(image, (position) => projectToScreen(viewport, position), PIXELS_PER_DP),
  ).toEqual(EXPECTED_FEATURE_COLORS);
}

test('acceptance 9: saving at 2× gives a PNG of twice the screen’s pixel size', async ({
  page,
}) => {
  const viewport = await openExport(page);
  await page.getByRole('radio', { name: '2×' }).tap();

  const image = await readImage(await saveToGallery(page));

  expectFeaturesAtMapPositions(image, viewport);
  expect(image.getColor({ x: 5, y: 5 })).not.toBe(LIGHT_COLORS.background);
  await expect(page.getByText('Saved to your gallery')).toBeVisible();
});

test('acceptance 10: Share opens the share sheet with the image attached', async ({ page }) => {
  const viewport = await openExport(page);

  await page.getByRole('button', { name: 'Share', exact: true }).tap();
  const downloadEvent = page.waitForEvent('download', { timeout: 60_000 });
  await page.getByRole('link', { name: 'Download' }).tap({ timeout: 60_000 });
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toBe('a b 1 🌾.png');
  expectFeaturesAtMapPositions(await readImage(download), viewport);
});

test('a plain image exports offline', async ({ page }) => {
  const viewport = await openExport(page, { network: 'offline' });
  await page.getByRole('button', { name: 'Use Plain' }).tap();

  const image = await readImage(await saveToGallery(page));

  expectFeaturesAtMapPositions(image, viewport);
  expect(image.getColor({ x: 5, y: 5 })).toBe(LIGHT_COLORS.background);
});
