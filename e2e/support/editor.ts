import type { Locator, Page } from '@playwright/test';
import type { Scenario } from '../../dev/scenario';
import type { LatLng, Point } from '../../src/geometry/types';
import { getMetersPerDp, projectToScreen } from '../../src/geometry/viewport';
import type { Translate } from './fixtures';
import { expect, openPreview, waitForAnimations, waitForMap } from './index';
import { dragThrough, tapAt } from './touch';

/** Half of the slider's thumb, which its track leaves free at both ends. */
const SLIDER_INSET = 10;

/** Drives the editor by touch, in the language of `t`. */
export function createEditorPage(page: Page, t: Translate) {
  const getControl = (role: 'button' | 'radio' | 'tab', name: string) =>
    page.getByRole(role, { name, exact: true }).last();

  async function waitUntilSettled() {
    await waitForAnimations(page);
    return waitForMap(page);
  }

  async function project(position: LatLng): Promise<Point> {
    return projectToScreen((await waitUntilSettled()).viewport, position);
  }

  async function getCenter(locator: Locator): Promise<Point> {
    const { x, y, width, height } = (await locator.boundingBox())!;
    return { x: x + width / 2, y: y + height / 2 };
  }

  return {
    chipValue: page.getByTestId('chip-value'),
    sheetValue: page.getByTestId('sheet-value'),
    handles: page.getByTestId('vertex-handle'),
    getControl,
    getCenter,
    project,
    waitUntilSettled,
    press: (key: string, values?: Record<string, unknown>) =>
      getControl('button', t(key, values)).tap(),
    choose: (key: string) => getControl('radio', t(key)).tap(),
    openTab: (key: string) => getControl('tab', t(key)).tap(),
    tapPosition: async (position: LatLng) => tapAt(page, await project(position)),

    async createProject(scenario: Scenario = {}) {
      await openPreview(page, scenario);
      await getControl('button', t('library.empty.action')).tap();
      await getControl('button', t('library.create')).tap();
      await getControl('radio', t('editor.modes.pan')).waitFor();
    },

    /** Creates a project, and waits until the map has moved to the device's location. */
    async createLocatedProject(scenario: Scenario = {}) {
      await this.createProject(scenario);
      await expect.poll(async () => (await waitForMap(page)).viewport.camera.zoom).toBeCloseTo(17);
    },

    async openProject(name: string) {
      await page.getByText(name, { exact: true }).first().tap();
      await getControl('radio', t('editor.modes.pan')).waitFor();
    },

    async openSample(name: string, scenario: Scenario = {}) {
      await openPreview(page, { sample: 'projects', ...scenario });
      await this.openProject(name);
    },

    /** Reloads the page once the autosave has finished, and opens the project again. */
    async reopenProject(name: string) {
      await waitForAnimations(page);
      await page.reload();
      await this.openProject(name);
    },

    async chooseChipUnit(unit: string) {
      await page.getByTestId('measurement-chip').getByRole('button').tap();
      await this.choose(`common.unitNames.${unit}`);
    },

    async openContents() {
      await page.getByRole('button', { name: t('editor.openContents', { name: '' }).trim() }).tap();
      await waitForAnimations(page);
    },

    async selectFeature(name: string) {
      await this.openContents();
      await page.getByTestId('sheet').getByText(name, { exact: true }).tap();
      await waitUntilSettled();
    },

    /** Swipes the sheet's handle down to the next stop. */
    async lowerSheet() {
      const { viewport } = await waitUntilSettled();
      const { width, height, padding } = viewport.frame;
      const start = { x: width / 2, y: height - padding.bottom + 10 };
      // Small steps leave the swipe too little momentum to pass the stop and close the sheet.
      await dragThrough(page, [start, { ...start, y: height - 200 }], { stepDp: 2 });
    },

    async trace(positions: LatLng[]) {
      const { viewport } = await waitUntilSettled();
      await dragThrough(
        page,
        positions.map((position) => projectToScreen(viewport, position)),
      );
    },

    /** Traces a square with sides of `sideM`, starting at its top left corner. */
    async traceSquare({ x, y }: Point, sideM: number) {
      const side = sideM / getMetersPerDp((await waitUntilSettled()).viewport);
      await dragThrough(page, [
        { x, y },
        { x: x + side, y },
        { x: x + side, y: y + side },
        { x, y: y + side },
        { x, y },
      ]);
    },

    /** Drags the slider named by `key` from its middle to `fraction` of its range. */
    async dragSlider(key: string, fraction: number) {
      const slider = page.getByRole('slider', { name: t(key) });
      await slider.scrollIntoViewIfNeeded();
      const { x, width } = (await slider.boundingBox())!;
      const center = await getCenter(slider);
      await dragThrough(page, [
        center,
        { x: x + SLIDER_INSET + (width - 2 * SLIDER_INSET) * fraction, y: center.y },
      ]);
    },
  };
}

/** Reads an English number such as "10,012.5". */
export async function readNumber(locator: Locator): Promise<number> {
  return Number((await locator.innerText()).replace(/[^\d.]/g, ''));
}
