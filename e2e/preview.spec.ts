import { projectToScreen } from '../src/geometry/viewport';
import { expect, openPreview, pinch, setScenario, test, waitForMap } from './support';

async function openProject(page, name, scenario = { sample: 'projects' }) {
  await openPreview(page, scenario);
  await page.getByText(name, { exact: true }).tap();
  return waitForMap(page);
}

test('a sample is loaded only once', async ({ page }) => {
  await openPreview(page, { sample: 'projects' });
  await page.reload();
  await expect(page.getByText('Hillside farm')).toHaveCount(1);
});

test('a sample stays out of the default database', async ({ page, t }) => {
  await openPreview(page, { sample: 'projects' });
  await openPreview(page);
  await expect(page.getByText(t('library.empty.title'))).toBeVisible();
});

for (const [storage, key, values] of [
  ['unreadable', 'library.unreadable.title'],
  ['newerVersion', 'library.newerVersion.title'],
  ['damaged', 'library.damagedRecords', { count: 1 }],
]) {
  test(`storage=${storage} selects its state`, async ({ page, t }) => {
    await openPreview(page, { storage });
    await expect(page.getByText(t(key, values))).toBeVisible();
  });
}

test('the map has tiles only while online', async ({ page }) => {
  await openProject(page, 'Hillside farm');
  await expect(page.locator('.leaflet-tile-loaded')).not.toHaveCount(0);
  await setScenario(page, { network: 'offline' });
  await expect(page.locator('.leaflet-tile')).toHaveCount(0);
});

test('annotations stay on their positions after a pinch to a fractional zoom', async ({ page }) => {
  const initial = await openProject(page, 'Hillside farm');
  await pinch(
    page,
    [
      { x: 100, y: 400 },
      { x: 280, y: 400 },
    ],
    [
      { x: 120, y: 430 },
      { x: 250, y: 430 },
    ],
  );

  const { viewport, annotations } = await waitForMap(page);
  const [{ position, anchor }] = annotations;
  const box = await page.getByTestId('map-annotation').first().boundingBox();
  const expected = projectToScreen(viewport, position);
  expect(viewport.camera.zoom).toBeCloseTo(initial.viewport.camera.zoom + Math.log2(130 / 180), 1);
  expect(box.x + anchor.x * box.width).toBeCloseTo(expected.x, 1);
  expect(box.y + anchor.y * box.height).toBeCloseTo(expected.y, 1);
});

test('the large sample opens with a bounded number of annotations', async ({ page }) => {
  await openProject(page, 'Large survey', { sample: 'largeProject' });
  await page.getByTestId('map-annotation').first().waitFor();
  const { annotations } = await waitForMap(page);
  expect(annotations.length).toBeGreaterThan(0);
  expect(annotations.length).toBeLessThan(1_000);
});

/** Leaflet places the tiles with its own projection, so this checks the shared one. */
async function measureTileOffset(page) {
  const { origin, worldSize } = (await waitForMap(page)).viewport;
  const tile = page.locator('.leaflet-tile').last();
  const { x, y, z } = JSON.parse(await tile.getAttribute('data-coords'));
  const box = await tile.boundingBox();
  return Math.max(
    Math.abs(box.x - (x / 2 ** z - origin.x) * worldSize),
    Math.abs(box.y - (y / 2 ** z - origin.y) * worldSize),
  );
}

test('tiles lie within 1 dp of the viewport at a fractional zoom', async ({ page }) => {
  await openProject(page, 'Hillside farm');
  expect(await measureTileOffset(page)).toBeLessThan(1);
});

test('tiles lie within 1 dp of the viewport in the world view', async ({ page, t }) => {
  await openPreview(page, { location: 'denied' });
  await page.getByRole('button', { name: t('library.empty.action') }).tap();
  await page.getByRole('button', { name: t('library.create'), exact: true }).tap();
  expect(await measureTileOffset(page)).toBeLessThan(1);
});
