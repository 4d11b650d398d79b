import type { Locator, Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

/** Taps `control`, and answers the file picker that it opens. */
export async function pickFile(control: Locator, name: string, content: string | Uint8Array) {
  const chooser = control.page().waitForEvent('filechooser');
  await control.tap();
  const buffer = Buffer.from(content);
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

/** Returns the content of the file in the stand-in share sheet, and closes the sheet. */
export async function readSharedFile(page: Page): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Download' }).tap();
  return readFileSync(await (await download).path());
}
