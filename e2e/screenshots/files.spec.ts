import type { Page } from '@playwright/test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { FARM_KML, HIKE_GPX } from '../../test/fixtures/mapFiles';
import { captureState, expect, openPreview, setScenario, test } from '../support';
import { createEditorPage } from '../support/editor';
import { pickFile, readSharedFile } from '../support/files';

const createZip = (path: string, text: string) => zipSync({ [path]: strToU8(text) });

/** Returns a ZIP whose directory states that its entry unpacks to 1 GB. */
function createOversizedZip(): Uint8Array {
  const zip = Buffer.from(createZip('doc.kml', '<kml/>'));
  const unpackedSizeOffset = zip.indexOf('PK\x01\x02') + 24;
  zip.writeUInt32LE(1e9, unpackedSizeOffset);
  return zip;
}

function renameProject(backup: Uint8Array, name: string, newName: string): Uint8Array {
  const entries = unzipSync(backup);
  const records = strFromU8(entries['projects/1.json']).replace(name, newName);
  return zipSync({ ...entries, 'projects/1.json': strToU8(records) });
}

const SPIRAL = Array.from({ length: 3_000 }, (_, index) => [
  14 + 1e-6 * index * Math.cos(index / 100),
  46 + 1e-6 * index * Math.sin(index / 100),
]);

const FLAWED_KML = FARM_KML.replace(
  '</Document>',
  `<Placemark><name>${'Long way round '.repeat(5)}</name><description>${'Mud. '.repeat(120)}</description>
   <LineString><coordinates>, ${SPIRAL.join(' ')}</coordinates></LineString></Placemark>
   <Placemark><name>Old gate</name><Point/></Placemark>
   <Placemark><name>Spring</name><Point/></Placemark>
   <GroundOverlay><name>Survey 1962</name></GroundOverlay></Document>`,
);

const REFUSED_FILES = {
  emptyFile: '',
  truncatedFile: HIKE_GPX.slice(0, -20),
  damagedFile: '<kml><Folder></kml>',
  unknownFormat: '<html></html>',
  spreadsheetFile: createZip('xl/workbook.xml', ''),
  shapefile: createZip('fields.shp', ''),
  linkOnly: createZip('doc.kml', '<kml><NetworkLink/></kml>'),
  noFeatures: '<gpx/>',
  noCoordinateColumns: 'name,street',
  unclosedQuote: 'lat,lon\n"1,2',
  unsupportedCrs: '{"type":"Point","crs":"EPSG:2154"}',
  missingCrs: 'x,y\n430124,5540308',
  tooManyItems: `{"type":"FeatureCollection","features":[${'0,'.repeat(500_000)}0]}`,
  nestingTooDeep: `<kml>${'<Folder>'.repeat(200)}`,
  unpackedTooLarge: createOversizedZip(),
  backupFile: createZip('acreline-backup.json', '{}'),
};

const getButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).last();

async function captureText(page: Page, text: string, name: string): Promise<void> {
  const element = page.getByText(text, { exact: true }).last();
  await element.waitFor();
  await captureState(page, name);
  await expect(element).toBeVisible();
}

/** Ends every time slice at once, and never resumes a task that has shown some progress. */
async function holdProgress(page: Page): Promise<void> {
  await page.evaluate(() => {
    const { now } = Date;
    const startTimer = window.setTimeout;
    let offsetMs = 0;
    Date.now = () => now() + (offsetMs += 50);
    const startOrDropTimer = (callback: () => void, delayMs: number) => {
      const hasProgress = /[3-9]\d\s?%/.test(document.body.innerText);
      return delayMs === 0 && hasProgress ? 0 : startTimer(callback, delayMs);
    };
    Object.assign(window, { setTimeout: startOrDropTimer });
  });
}

test('import: summaries, failure and progress', async ({ page, t }) => {
  async function importFile(name: string, content: string) {
    await pickFile(getButton(page, t('library.importFile')), name, content);
  }
  await openPreview(page);
  await importFile('Valley farm.kml', FARM_KML);
  await captureText(page, t('files.import.done'), 'import-summary');

  await getButton(page, t('common.back')).tap();
  await importFile('Survey of the northern pastures, spring 2026 (final version).kml', FLAWED_KML);
  await captureText(page, t('files.import.doneWithChanges'), 'import-summary-skipped');
  await page.getByText(t('files.adjusted.shortenedNotes.title')).scrollIntoViewIfNeeded();
  await captureState(page, 'import-summary-adjusted');

  await getButton(page, t('common.back')).tap();
  await importFile('places.csv', 'name,lat,lon\nOld gate,,\nSpring,46,12,14,35');
  await captureText(page, t('files.import.nothingUsable'), 'import-nothing-usable');

  await getButton(page, t('common.back')).tap();
  await setScenario(page, { storage: 'failingWrites' });
  await importFile('Valley farm.kml', FARM_KML);
  await captureText(page, t('files.errors.unexpected.title'), 'import-failed');

  await getButton(page, t('common.close')).tap();
  await holdProgress(page);
  await importFile('Alpine crossing 2026.gpx', HIKE_GPX + ' '.repeat(2_000_000));
  await captureText(page, t('files.import.running'), 'import-progress');
});

test('import: refusals', async ({ page, t }) => {
  await openPreview(page);
  async function captureRefusal(code: string, content: string | Uint8Array) {
    await pickFile(getButton(page, t('library.importFile')), 'file', content);
    await captureText(page, t(`files.errors.${code}.title`), `import-refused-${code}`);
    await getButton(page, t('common.close')).tap();
  }
  for (const [code, content] of Object.entries(REFUSED_FILES)) {
    await captureRefusal(code, content);
  }
  await page.evaluate(() => {
    File.prototype.arrayBuffer = () => Promise.reject(new Error('NotReadableError'));
  });
  await captureRefusal('unreadableFile', '');
  await page.evaluate(() => void Object.defineProperty(File.prototype, 'size', { value: 1e9 }));
  await captureRefusal('fileTooLarge', '');
});

test('backup and restore', async ({ page, t }) => {
  async function openBackup(scenario: Parameters<typeof openPreview>[1]) {
    await openPreview(page, scenario);
    await getButton(page, t('settings.title')).tap();
    await page.getByText(t('settings.backUp')).tap();
  }
  async function restore(content: string | Uint8Array) {
    await getButton(page, t('common.back')).tap();
    await pickFile(page.getByText(t('settings.restore')), 'Acreline 2027-01-04.zip', content);
  }
  await openBackup({ storage: 'damaged' });
  await captureText(page, t('files.backup.done'), 'backup-incomplete');

  await openBackup({ sample: 'projects', backup: 'tooLarge' });
  await captureText(page, t('files.errors.backupTooLarge.title'), 'backup-too-large');

  await openBackup({ sample: 'projects' });
  await captureText(page, t('files.backup.done'), 'backup-ready');
  await getButton(page, t('files.backup.share')).tap();
  const backup = await readSharedFile(page);

  await openBackup({});
  await captureText(page, t('files.backup.emptyTitle'), 'backup-empty');
  await restore(backup);
  await captureText(page, t('files.restore.done'), 'restore-done');
  await restore(backup);
  await captureText(page, t('files.restore.nothingNew'), 'restore-nothing-new');
  await restore(renameProject(backup, 'Lake loop', 'Lake walk'));
  await captureText(page, t('files.restore.done'), 'restore-copies');
  await restore(FARM_KML);
  await captureText(page, t('files.errors.notBackupFile.title'), 'restore-not-a-backup');
  await restore(createZip('acreline-backup.json', '{"version":99}'));
  await captureText(page, t('files.errors.newerBackup.title'), 'restore-newer-version');
});

test('backup: progress', async ({ page, t }) => {
  await openPreview(page, { sample: 'projects' });
  await getButton(page, t('settings.title')).tap();
  await holdProgress(page);
  await page.getByText(t('settings.backUp')).tap();
  await captureText(page, t('files.backup.running'), 'backup-progress');
});

test('restore: progress', async ({ page, t }) => {
  await openPreview(page, { sample: 'largeProject' });
  await getButton(page, t('settings.title')).tap();
  await page.getByText(t('settings.backUp')).tap();
  await getButton(page, t('files.backup.share')).tap();
  const backup = await readSharedFile(page);
  await getButton(page, t('common.back')).tap();
  await holdProgress(page);
  await pickFile(page.getByText(t('settings.restore')), 'Acreline 2027-01-04.zip', backup);
  await captureText(page, t('files.restore.running'), 'restore-progress');
});

test('data export: formats and progress', async ({ page, t }) => {
  await openPreview(page, { sample: 'largeProject' });
  await page.getByText('Large survey').tap();
  await getButton(page, t('imageExport.title')).tap();
  await page.getByTestId('export-preview').waitFor();
  await page.getByText(t('imageExport.shareDataFile')).tap();
  await captureText(page, t('files.export.title'), 'data-export-formats');
  await holdProgress(page);
  await getButton(page, 'KML').tap();
  await captureText(page, t('files.export.running'), 'data-export-progress');
});

test('data export: empty and failed', async ({ page, t }) => {
  const editor = createEditorPage(page, t);
  async function openDataExport() {
    await editor.press('imageExport.title');
    await page.getByTestId('export-preview').waitFor();
    await page.getByText(t('imageExport.shareDataFile')).tap();
  }
  await editor.createLocatedProject();
  await openDataExport();
  await captureText(page, t('files.export.emptyTitle'), 'data-export-empty');

  await editor.openSample('Hillside farm');
  await openDataExport();
  await page.evaluate(() => void Object.assign(window, { File: undefined }));
  await getButton(page, 'KML').tap();
  await captureText(page, t('files.errors.unexpected.title'), 'data-export-failed');
});
