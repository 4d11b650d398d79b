import type { CDPSession, Locator, Page } from '@playwright/test';
import type { Point } from '../../src/geometry/types';

type TouchType = 'touchStart' | 'touchMove' | 'touchEnd';

const PINCH_STEP_COUNT = 10;
const LONG_PRESS_MS = 800;

const sessions = new WeakMap<Page, CDPSession>();

/** `fingers` are all the fingers that are down after the event. */
export async function sendTouch(page: Page, type: TouchType, fingers: Point[]): Promise<void> {
  const session = sessions.get(page) ?? (await page.context().newCDPSession(page));
  sessions.set(page, session);
  const touchPoints = fingers.map(({ x, y }, id) => ({ x, y, id }));
  await session.send('Input.dispatchTouchEvent', { type, touchPoints });
}

function interpolatePoint(a: Point, b: Point, fraction: number): Point {
  return { x: a.x + (b.x - a.x) * fraction, y: a.y + (b.y - a.y) * fraction };
}

export async function liftFingers(page: Page): Promise<void> {
  await sendTouch(page, 'touchEnd', []);
}

export async function tapAt(page: Page, { x, y }: Point): Promise<void> {
  await page.touchscreen.tap(x, y);
}

export async function longPress(locator: Locator): Promise<void> {
  await locator.tap({ trial: true });
  const { x, y, width, height } = (await locator.boundingBox())!;
  await sendTouch(locator.page(), 'touchStart', [{ x: x + width / 2, y: y + height / 2 }]);
  await locator.page().waitForTimeout(LONG_PRESS_MS);
  await liftFingers(locator.page());
}

/** Moves one finger through each of `points`, in steps of at most `stepDp`. */
export async function dragThrough(
  page: Page,
  points: Point[],
  { stepDp = 20, shouldLift = true } = {},
): Promise<void> {
  await sendTouch(page, 'touchStart', [points[0]]);
  for (let index = 1; index < points.length; index++) {
    const [start, end] = [points[index - 1], points[index]];
    const stepCount = Math.ceil(Math.hypot(end.x - start.x, end.y - start.y) / stepDp);
    for (let step = 1; step <= stepCount; step++) {
      await sendTouch(page, 'touchMove', [interpolatePoint(start, end, step / stepCount)]);
    }
  }
  if (shouldLift) {
    await liftFingers(page);
  }
}

/** Puts two fingers down at `start`, one after the other, moves them to `end` and lifts them. */
export async function pinch(page: Page, start: [Point, Point], end: [Point, Point]): Promise<void> {
  await sendTouch(page, 'touchStart', [start[0]]);
  await sendTouch(page, 'touchStart', start);
  for (let step = 1; step <= PINCH_STEP_COUNT; step++) {
    const fingers = start.map((point, index) =>
      interpolatePoint(point, end[index], step / PINCH_STEP_COUNT),
    );
    await sendTouch(page, 'touchMove', fingers);
  }
  await liftFingers(page);
}
