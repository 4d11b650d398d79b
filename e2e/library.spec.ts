import { expect, longPress, openPreview, test } from './support';

test('acceptance 1: a fresh install shows the empty state with a create button', async ({
  page,
}) => {
  await openPreview(page);

  await expect(page.getByRole('heading', { name: 'No projects yet' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create your first map' })).toBeInViewport();
});

test('acceptance 7: a project moved into a new folder is listed there, and the other on Home', async ({
  page,
}) => {
  const getRow = (name: string) => page.getByRole('button', { name: new RegExp(`^${name},`) });
  await openPreview(page);
  for (const [name, buttonName] of [
    ['Orchard', 'Create your first map'],
    ['Lake loop', 'New project'],
  ]) {
    await page.getByRole('button', { name: buttonName }).tap();
    await page.getByRole('textbox', { name: 'Name' }).fill(name);
    await page.getByRole('button', { name: 'Create', exact: true }).tap();
    await page.getByRole('button', { name: 'Back' }).tap();
  }

  await page.getByRole('button', { name: 'New folder' }).tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('Family land');
  await page.getByRole('button', { name: 'Create' }).tap();
  await longPress(getRow('Orchard'));
  await page.getByRole('button', { name: 'Move to folder' }).tap();
  await page.getByRole('radio', { name: 'Family land' }).tap();

  await expect(getRow('Orchard')).toBeHidden();
  await expect(getRow('Lake loop')).toBeVisible();
  await getRow('Family land').tap();
  await expect(getRow('Orchard')).toBeVisible();
  await expect(getRow('Lake loop')).toBeHidden();
});

test('acceptance 12: choosing Japanese switches the text and the number format', async ({
  page,
}) => {
  // German separators differ from Japanese ones, which English separators do not.
  await openPreview(page, { sample: 'projects', language: 'de-DE' });
  const row = page.getByRole('button', { name: /^Hillside farm,/ });
  await expect(row).toContainText(/\d\.\d{3}\sm²/);

  await page.getByRole('button', { name: 'Einstellungen' }).tap();
  await page.getByRole('button', { name: 'Sprache' }).tap();
  await page.getByRole('radio', { name: '日本語' }).tap();

  await expect(page.getByRole('heading', { name: '設定' })).toBeVisible();
  await page.getByRole('button', { name: '戻る' }).tap();
  await expect(row).toContainText(/図形\d個.*\d,\d{3}\sm²/);
});

test('a tap outside the name dialog keeps the typed text', async ({ page }) => {
  await openPreview(page);
  await page.getByRole('button', { name: 'Create your first map' }).tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('Olive grove');

  await page.getByTestId('modal-backdrop').tap({ position: { x: 195, y: 780 } });

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Olive grove');
});

test('a dialog that opens from a menu focuses its field', async ({ page }) => {
  await openPreview(page, { sample: 'projects' });
  await page.getByRole('button', { name: 'Options for Hillside farm' }).tap();

  await page.getByRole('button', { name: 'Rename' }).tap();

  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
});

test('Android Back closes a menu and stays on the screen', async ({ page }) => {
  await openPreview(page);
  await page.getByRole('button', { name: 'Settings' }).tap();
  await page.getByRole('button', { name: 'Language' }).tap();
  await page.getByRole('dialog').waitFor();

  await page.keyboard.press('Escape');

  await expect(page.getByTestId('action-menu')).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
