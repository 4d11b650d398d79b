import type { Page } from '@playwright/test';
import { captureState, openPreview, setScenario, test } from '../support';

function tapButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last().tap();
}

test('empty Home', async ({ page, t }) => {
  await openPreview(page);
  await page.getByText(t('library.empty.title')).waitFor();
  await captureState(page, 'home-empty');
  await tapButton(page, t('library.newFolder'));
  await captureState(page, 'home-new-folder');
  await tapButton(page, t('library.create'));
  await page.getByText(t('common.untitledFolder')).tap();
  await captureState(page, 'folder-empty');
});

test('filled Home', async ({ page, t }) => {
  await openPreview(page, { sample: 'projects' });
  await page.getByText('Hillside farm').waitFor();
  await captureState(page, 'home');
  await page.getByRole('searchbox').fill('l');
  await captureState(page, 'home-search');
  await page.getByRole('searchbox').fill('Vineyard 2');
  await captureState(page, 'home-no-results');
  await tapButton(page, t('common.clearSearch'));
  await tapButton(page, t('library.newProject'));
  await page.getByRole('textbox').fill('Olive grove');
  await captureState(page, 'home-new-project');
});

test('project menu', async ({ page, t }) => {
  await openPreview(page, { sample: 'projects' });
  const openMenu = () => tapButton(page, t('library.optionsFor', { name: 'Hillside farm' }));
  await openMenu();
  await captureState(page, 'home-project-menu');
  await tapButton(page, t('library.rename'));
  await captureState(page, 'home-rename');
  await tapButton(page, t('common.cancel'));
  await openMenu();
  await tapButton(page, t('common.delete'));
  await captureState(page, 'home-delete-project');
  await tapButton(page, t('common.cancel'));
  await openMenu();
  await tapButton(page, t('library.move'));
  await captureState(page, 'home-move');
  await setScenario(page, { storage: 'failingWrites' });
  await page.getByRole('radio', { name: 'Family land' }).tap();
  await page.getByText(t('common.changeNotSaved')).waitFor();
  await captureState(page, 'home-save-failed');
});

test('folder', async ({ page, t }) => {
  await openPreview(page, { sample: 'projects' });
  await page.getByText('Family land').tap();
  await captureState(page, 'folder');
  await tapButton(page, t('library.optionsFor', { name: 'Family land' }));
  await tapButton(page, t('common.delete'));
  await captureState(page, 'folder-delete');
});

test('long names', async ({ page, t }) => {
  await openPreview(page, { sample: 'longNames' });
  await page.getByRole('searchbox').waitFor();
  await captureState(page, 'home-long-names');
  await tapButton(page, t('library.newProject'));
  await captureState(page, 'home-new-project-long-names');
});

test('loading', async ({ page }) => {
  await openPreview(page, { storage: 'slow' });
  await captureState(page, 'home-loading');
});

for (const storage of ['unreadable', 'newerVersion', 'damaged'] as const) {
  test(`${storage} storage`, async ({ page }) => {
    await openPreview(page, { storage });
    await page.getByRole('button').first().waitFor();
    await captureState(page, `home-storage-${storage}`);
  });
}

test('settings', async ({ page, t }) => {
  await openPreview(page);
  await tapButton(page, t('settings.title'));
  await captureState(page, 'settings');
  for (const setting of ['area', 'length', 'language']) {
    await page.getByText(t(`settings.${setting}`), { exact: true }).tap();
    await captureState(page, `settings-${setting}`);
    await tapButton(page, t('common.close'));
  }
  await captureState(page, 'settings-end');
  await tapButton(page, t('settings.about.title'));
  await captureState(page, 'about');
  await tapButton(page, t('settings.about.licenses'));
  await page.getByText('anser', { exact: true }).tap();
  await captureState(page, 'licenses');
});

test('unexpected error', async ({ page, t }) => {
  await openPreview(page, { sample: 'projects', map: 'renderError' });
  await page.getByText('Hillside farm').tap();
  await page.getByText(t('common.unexpectedError.title')).waitFor();
  await captureState(page, 'unexpected-error');
});
