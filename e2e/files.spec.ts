import type { Page } from '@playwright/test';
import { projectToScreen } from '../src/geometry/viewport';
import { FARM_KML } from '../test/fixtures/mapFiles';
import { expect, openPreview, test, waitForMap } from './support';
import { pickFile, readSharedFile } from './support/files';

const getButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).last();

async function importFile(page: Page, name: string, content: string): Promise<void> {
  await openPreview(page);
  await pickFile(getButton(page, 'Import a file'), name, content);
}

test('an imported file opens with all its shapes on screen', async ({ page }) => {
  await importFile(page, 'farm.kml', FARM_KML);
  await getButton(page, 'Open map').tap();
  await getButton(page, 'Contents of farm').waitFor();

  const { viewport, shapes } = await waitForMap(page);
  const xs = shapes.flatMap(({ points }) =>
    points.map((point) => projectToScreen(viewport, point).x),
  );
  expect(shapes).toHaveLength(2);
  expect(Math.min(...xs)).toBeGreaterThan(0);
  expect(Math.max(...xs)).toBeLessThan(390);
  expect(Math.max(...xs) - Math.min(...xs)).toBeGreaterThan(150);
});

test('a long import can be cancelled by touch and leaves no project', async ({ page }) => {
  const track = `<trk><trkseg>${'<trkpt lat="46" lon="14"/><trkpt lat="47" lon="14"/>'.repeat(500)}</trkseg></trk>`;
  await openPreview(page);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 8 });
  await pickFile(getButton(page, 'Import a file'), 'long.gpx', `<gpx>${track.repeat(1_000)}</gpx>`);
  await expect(page.getByRole('progressbar', { name: 'Importing…' })).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]/,
    { timeout: 60_000 },
  );

  await getButton(page, 'Cancel').tap();
  await session.send('Emulation.setCPUThrottlingRate', { rate: 1 });

  await expect(page.getByText('No projects yet')).toBeVisible();
});

test('a project is shared as GeoJSON', async ({ page }) => {
  await importFile(page, 'farm.kml', FARM_KML);
  await getButton(page, 'Open map').tap();
  await getButton(page, 'Export').tap();
  await page.getByText('Share as a data file').tap();
  await getButton(page, 'GeoJSON').tap();

  const { features } = JSON.parse((await readSharedFile(page)).toString());
  expect(features).toMatchObject(
    ['North field', 'Farm track', 'Well'].map((name) => ({ properties: { name } })),
  );
});

test('a backup restores on an empty install and survives a reload', async ({ page }) => {
  await openPreview(page, { sample: 'projects' });
  await getButton(page, 'Settings').tap();
  await page.getByText('Back up all projects').tap();
  await getButton(page, 'Save or send').tap();
  const backup = await readSharedFile(page);

  await openPreview(page);
  await getButton(page, 'Settings').tap();
  await pickFile(page.getByText('Restore a backup'), 'backup.zip', backup);
  await getButton(page, 'Show my projects').tap();
  await openPreview(page);

  await expect(page.getByText('Hillside farm')).toBeVisible();
  await expect(page.getByText('Family land')).toBeVisible();
});
