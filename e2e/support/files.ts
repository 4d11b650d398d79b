import { test, type Locator, type Page } from '@playwright/test';
import { readFileSync, writeFileSync } from 'node:fs';

/** Taps `control`, and answers the file picker that it opens. */
export async function pickFile(control: Locator, name: string, content: string | Uint8Array) {
  // Playwright passes a path at once, but copies a buffer through the page.
  const filePath = test.info().outputPath(name);
  writeFileSync(filePath, content);
  const chooser = control.page().waitForEvent('filechooser');
  await control.tap();
  await (await chooser).setFiles(filePath);
}

/** Returns the content of the file in the stand-in share sheet, and closes the sheet. */
export async function readSharedFile(page: Page): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Download' }).tap();
  return readFileSync(await (await download).path());
}
