import type { Page } from '@playwright/test';

const QUIET_MS = 100;

/** Waits until a screen is up, no skeleton stands in for data, and the text has stopped changing. */
export async function settle(page: Page) {
  const skeletons = page.getByRole('progressbar', { name: 'Loading' });
  const text = () => page.locator('body').innerText();
  await page.getByTestId('screen').filter({ visible: true }).first().waitFor();
  let before;
  do {
    await skeletons.first().waitFor({ state: 'detached' });
    before = await text();
    // A list draws its skeleton only after it has been measured.
    await page.waitForTimeout(QUIET_MS);
  } while ((await skeletons.count()) > 0 || before !== (await text()));
}
