import type { Page } from '@playwright/test';
import {
  captureState,
  dragThrough,
  liftFingers,
  openPreview,
  setScenario,
  tapAt,
  test,
} from '../support';
import { createEditorPage } from '../support/editor';
import { pickFile } from '../support/files';

/** Converts fractions of the screen to points, so that one gesture fits every screen size. */
function scalePath(page: Page, fractions: [number, number][]) {
  const { width, height } = page.viewportSize()!;
  return fractions.map(([x, y]) => ({ x: x * width, y: y * height }));
}

const FIELD_OUTLINE: [number, number][] = [
  [0.26, 0.34],
  [0.45, 0.315],
  [0.66, 0.3],
  [0.7, 0.39],
  [0.75, 0.48],
  [0.73, 0.515],
  [0.66, 0.53],
  [0.3, 0.56],
  [0.26, 0.46],
  [0.255, 0.345],
];

test('drawing', async ({ page, t }) => {
  const editor = createEditorPage(page, t);
  await editor.createLocatedProject();
  await captureState(page, 'editor-new');
  await editor.openContents();
  await captureState(page, 'editor-contents-empty');
  await editor.press('common.close');
  await editor.choose('editor.modes.polygon');
  await captureState(page, 'editor-polygon-mode');
  await dragThrough(page, scalePath(page, FIELD_OUTLINE.slice(0, 8)), { shouldLift: false });
  await captureState(page, 'editor-stroke');
  await liftFingers(page);
  await dragThrough(page, scalePath(page, FIELD_OUTLINE.slice(7)));
  await captureState(page, 'editor-draft');
  await editor.press('editor.changeUnit', { unit: t('common.unitNames.m2') });
  await captureState(page, 'editor-unit-picker');
  await editor.choose('common.unitNames.ha');
  await dragThrough(page, scalePath(page, FIELD_OUTLINE.slice(3, 6)));
  await captureState(page, 'editor-detached-stroke');
  await editor.press('common.cancel');
  await editor.press('imageExport.title');
  await captureState(page, 'editor-export-draft');
  await editor.press('common.cancel');
  await editor.press('common.done');
  await captureState(page, 'editor-saved');
  await tapAt(page, scalePath(page, [[0.15, 0.4]])[0]);
  await captureState(page, 'editor-too-short');
});

test('offline with a crossing and a failed save', async ({ page, t }) => {
  const editor = createEditorPage(page, t);
  await editor.createLocatedProject({ network: 'offline' });
  await editor.choose('editor.modes.polygon');
  const bowTie: [number, number][] = [
    [0.2, 0.43],
    [0.7, 0.6],
    [0.7, 0.43],
    [0.2, 0.6],
    [0.2, 0.44],
  ];
  await dragThrough(page, scalePath(page, bowTie));
  await captureState(page, 'editor-offline-crossing');
  await setScenario(page, { storage: 'failingWrites', network: undefined });
  await editor.press('common.done');
  await captureState(page, 'editor-save-failed');
  await editor.choose('editor.modes.select');
  await tapAt(page, scalePath(page, [[0.25, 0.52]])[0]);
  await captureState(page, 'editor-shape-crossing');
});

test('selecting', async ({ page, t }) => {
  const editor = createEditorPage(page, t);
  await editor.openSample('Hillside farm');
  await captureState(page, 'editor-pan-mode');
  await editor.press('editor.showMapType.satellite');
  await editor.choose('editor.modes.select');
  await captureState(page, 'editor-satellite');
  await editor.openContents();
  await captureState(page, 'editor-contents');
  await editor.press('editor.goTo.title');
  await page.getByRole('textbox').fill('Main Street');
  await editor.press('editor.goTo.submit');
  await captureState(page, 'editor-go-to-coordinates');
  await editor.press('common.cancel');
  await page.getByRole('searchbox').fill('Vineyard');
  await captureState(page, 'editor-contents-no-results');
  await editor.press('common.close');
  await editor.press('editor.showMapType.standard');
  await editor.selectFeature('North field');
  await captureState(page, 'editor-shape-sheet');
  const vertex = await editor.getCenter(editor.handles.first());
  await tapAt(page, vertex);
  await editor.openTab('editor.tabs.tools');
  await captureState(page, 'editor-shape-tools');
  const start = await editor.getCenter(editor.handles.last());
  await dragThrough(page, [start, { x: start.x - 30, y: start.y + 10 }], { shouldLift: false });
  await captureState(page, 'editor-dragging');
  await liftFingers(page);
  await editor.lowerSheet();
  await captureState(page, 'editor-shape-sheet-lowered');
  await editor.press('common.delete');
  await captureState(page, 'editor-deleted');
});

test('markers and lines', async ({ page, t }) => {
  const editor = createEditorPage(page, t);
  await editor.openSample('Lake loop');
  await editor.choose('editor.modes.marker');
  await captureState(page, 'editor-marker-mode');
  await tapAt(page, scalePath(page, [[0.2, 0.35]])[0]);
  await editor.waitUntilSettled();
  await editor.choose('common.colors.teal');
  await editor.choose('features.icons.camp');
  await editor.press('editor.addName');
  await page.getByRole('textbox', { name: t('editor.name') }).fill('Night two');
  await page.getByRole('textbox', { name: t('editor.note') }).fill('Flat ground by the stream.');
  await captureState(page, 'editor-marker-sheet');
  await editor.openContents();
  await page.getByTestId('sheet').getByRole('button', { name: /, \d/ }).first().tap();
  await captureState(page, 'editor-line-sheet');
});

test('markers on one spot', async ({ page, t }) => {
  const editor = createEditorPage(page, t);
  await openPreview(page);
  const rows = ['name,lat,lon', ...['Hotel', 'Bike hire', 'Café'].map((name) => `${name},46,14`)];
  await pickFile(editor.getControl('button', t('library.importFile')), 'Trip.csv', rows.join('\n'));
  await editor.press('files.import.openMap');
  await editor.tapPosition({ lat: 46, lng: 14 });
  await captureState(page, 'editor-stacked-markers');
});

test('clusters', async ({ page, t }) => {
  const editor = createEditorPage(page, t);
  await editor.openSample('Large survey', { sample: 'largeProject' });
  await captureState(page, 'editor-clusters');
});

test('location problems', async ({ page, t }) => {
  const editor = createEditorPage(page, t);
  await editor.createProject({ location: 'denied' });
  await captureState(page, 'editor-world');
  await editor.press('editor.myLocation');
  await captureState(page, 'editor-location-denied');
  await editor.press('common.cancel');
  await setScenario(page, { location: 'unavailable' });
  await editor.press('editor.myLocation');
  await captureState(page, 'editor-location-timeout');
});

test('loading problems', async ({ page, t }) => {
  const editor = createEditorPage(page, t);
  await openPreview(page, { sample: 'projects' });
  await page.getByText('Hillside farm').waitFor();
  await setScenario(page, { storage: 'unreadable' });
  await page.getByText('Hillside farm').tap();
  await captureState(page, 'editor-load-failed');
  await setScenario(page, { storage: 'slow' });
  await editor.press('common.retry');
  await captureState(page, 'editor-loading');
  await editor.openSample('Hillside farm', { storage: 'damaged', map: 'neverReady' });
  await page.getByText(t('editor.offline')).waitFor();
  await page.screenshot({ path: `screenshots/${test.info().project.name}/editor-no-map.png` });
});
