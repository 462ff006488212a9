import { expect } from '@playwright/test';

/** The gap between the two halves of a slow double tap. */
const GAP_MS = 300;

/** Where a control is, once it has come to rest and can be tapped. */
export async function spotOf(control) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Unlike a locator's click, this waits for nothing and lands on whatever is there. */
export const tapAt = (page, { x, y }) => page.touchscreen.tap(x, y);

/** Puts a finger down, moves it by `dx` and `dy`, and lifts it. */
export async function drag(page, { x, y }, { dx = 0, dy = 0 }) {
  const input = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    input.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x, y });
  for (let step = 1; step <= 10; step++) {
    await touch('touchMove', { x: x + (dx * step) / 10, y: y + (dy * step) / 10 });
  }
  await touch('touchEnd');
}

/** Holds the page's clock still, so that a busy machine cannot stretch the gap between two taps. */
export async function inNoTime(page, act) {
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  await act();
  await page.clock.resume();
}

/** Waits for something to show while the page's clock barely moves. */
export const creepUntil = (page, locator) =>
  expect(async () => {
    await page.clock.runFor(2);
    await expect(locator).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0], timeout: 15_000 });

/** Taps one spot twice. The second tap waits until `between` shows, if that is given. */
export async function doubleTap(control, { between, tap = tapAt } = {}) {
  const page = control.page();
  const spot = await spotOf(control);
  await inNoTime(page, async () => {
    await tap(page, spot);
    if (between) await creepUntil(page, between);
    await page.clock.runFor(GAP_MS);
    await tap(page, { x: spot.x + 4, y: spot.y - 3 });
  });
}

/** Waits until a tap counts again wherever it lands. */
export const guardLifted = (page) => expect(page.getByTestId('tap-shield')).toHaveCount(0);

/** Swipes a row sideways with a finger; a mouse drag would also press it. */
export async function swipe(locator, distance) {
  await guardLifted(locator.page());
  const { x, y, width, height } = await locator.boundingBox();
  const start = { x: x + width / 2 - distance / 2, y: y + height / 2 };
  await drag(locator.page(), start, { dx: distance });
}
