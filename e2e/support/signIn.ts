import { expect, field, tab } from '.';

export const codeBox = (page) => field(page, 'Six-digit code');
export const expectHome = (page) => expect(tab(page, 'Services')).toBeVisible();

/** Moves the server's clock, and the phone's by as much. */
export async function wait(server, page, ms) {
  server.clock.advance(ms);
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + ms);
}
