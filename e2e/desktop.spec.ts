import { expect, test, waitForMap } from './support';

test.use({ viewport: { width: 1280, height: 900 }, hasTouch: false, isMobile: false });

async function dragMouseThrough(page, points) {
  const origin = await page.frameLocator('iframe').locator('body').boundingBox();
  await page.mouse.move(origin.x + points[0].x, origin.y + points[0].y);
  await page.mouse.down();
  for (const { x, y } of points.slice(1)) {
    await page.mouse.move(origin.x + x, origin.y + y, { steps: 8 });
  }
  await page.mouse.up();
}

async function openFarm(page) {
  await page.goto('/?sample=projects');
  await page.frameLocator('iframe').getByText('Hillside farm').click();
  return page.mainFrame().childFrames()[0];
}

test('a desktop window shows the app at phone size', async ({ page }) => {
  const { viewport } = await waitForMap(await openFarm(page));
  expect(viewport.frame).toMatchObject({ width: 390, height: 844 });
});

test('the mouse pans the map', async ({ page }) => {
  const phone = await openFarm(page);
  const { viewport } = await waitForMap(phone);
  await dragMouseThrough(page, [
    { x: 200, y: 400 },
    { x: 100, y: 400 },
  ]);
  expect((await waitForMap(phone)).viewport.camera.lng).toBeGreaterThan(viewport.camera.lng);
});

test('a shape drawn with the mouse survives a reload', async ({ page, t }) => {
  const phone = await openFarm(page);
  await phone.getByRole('radio', { name: t('editor.modes.polygon') }).click();
  await dragMouseThrough(page, [
    { x: 80, y: 300 },
    { x: 260, y: 300 },
    { x: 260, y: 460 },
    { x: 80, y: 460 },
  ]);
  await phone.getByRole('button', { name: t('common.done'), exact: true }).click();
  await phone.getByRole('button', { name: t('common.back') }).click();
  await expect(phone.getByText('4 shapes')).toBeVisible();

  await page.reload();
  await expect(page.frameLocator('iframe').getByText('4 shapes')).toBeVisible();
});
