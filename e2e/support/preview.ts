import { test, type Frame, type Page } from '@playwright/test';
import path from 'node:path';
import type { MapState, PreviewControls } from '../../dev/controls';
import type { Scenario } from '../../dev/scenario';
import { PROJECT_DIRECTORY } from './sharedConfig';

const QUIET_PERIOD_MS = 350;
const MAX_ANIMATION_MS = 3_000;

export async function openPreview(page: Page, scenario: Scenario = {}): Promise<void> {
  await page.goto(`/?${new URLSearchParams(scenario)}`);
  await page.locator('#root > *').first().waitFor({ timeout: 60_000 });
}

/** Changes the simulated states while the app runs. An undefined field returns to normal. */
export async function setScenario(page: Page, patch: Scenario): Promise<void> {
  await page.evaluate((fields) => window.preview.setScenario(fields), patch);
}

export async function emitFix(
  page: Page,
  fix: Parameters<PreviewControls['emitFix']>[0],
): Promise<void> {
  await page.evaluate((fields) => window.preview.emitFix(fields), fix);
}

/** Waits until the top map is at rest with its tiles drawn, and returns what it shows. */
export async function waitForMap(page: Page | Frame): Promise<MapState> {
  await page.waitForFunction(() => window.preview.getMapState()?.isSettled);
  return page.evaluate(() => window.preview.getMapState()!);
}

/** Waits until the DOM stops changing, which is when JavaScript animations have ended. */
export async function waitForAnimations(page: Page): Promise<void> {
  await page.evaluate(
    ([quietPeriodMs, timeoutMs]) =>
      new Promise((resolve) => {
        let timer = setTimeout(resolve, quietPeriodMs);
        const observer = new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(resolve, quietPeriodMs);
        });
        observer.observe(document.body, { subtree: true, childList: true, attributes: true });
        setTimeout(() => observer.disconnect(), timeoutMs);
      }),
    [QUIET_PERIOD_MS, MAX_ANIMATION_MS],
  );
}

/** Writes `screenshots/<project>/<name>.png`. */
export async function captureState(page: Page, name: string): Promise<void> {
  await waitForAnimations(page);
  await page.waitForFunction(() => window.preview.getMapState()?.isSettled ?? true);
  const projectName = test.info().project.name;
  await page.screenshot({
    path: path.join(PROJECT_DIRECTORY, 'screenshots', projectName, `${name}.png`),
  });
}
