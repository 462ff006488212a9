import { mkdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { PASSWORD } from '../../server/test/support/Company';
import { testClock, TestServer } from '../../server/test/support/TestServer';
import { savedSession } from './savedSession';

export { authenticatorCode, PASSWORD } from '../../server/test/support/Company';
export { swipe } from './finger';
export { expect };

export const test = base.extend({
  /** Settings for the server: `test.use({ serverEnv: { … } })`. */
  serverEnv: [{}, { option: true }],

  async server({ serverEnv }, use) {
    const clock = testClock({ running: true });
    const server = await TestServer.start({ env: serverEnv, clock, webRoot: resolve('dist/web') });
    await use(server);
    await server.dispose();
  },

  /** Opens a new phone: `phone()` signed out, or `phone(member, '/todos')` signed in at a path. */
  async phone({ browser, server }, use) {
    const contexts = [];
    const faults = [];
    await use(async (member, path = '/', options = {}) => {
      const context = await browser.newContext({
        storageState: member && savedSession(member),
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => faults.push(error.stack));
      page.on('console', (message) => {
        const isRefusedCall = /^(Failed to load resource|WebSocket connection)/.test(
          message.text(),
        );
        if (message.type() === 'error' && !isRefusedCall) faults.push(message.text());
      });
      await page.goto(`${server.url}/app${path}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});

/** A string name matches from the start, since a row's name goes on with its subtitle. */
const named = (page, role, name) =>
  page.getByRole(role, {
    name: typeof name === 'string' ? new RegExp(`^${escaped(name)}(\\W|$)`) : name,
  });

const escaped = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

export const button = (page, name) => named(page, 'button', name);
export const choice = (page, name) => named(page, 'checkbox', name);
export const tab = (page, name) => named(page, 'tab', name);
export const field = (page, label) =>
  page
    .getByLabel(label, { exact: true })
    .filter({ visible: true })
    .and(page.locator('input, textarea'));
export const text = (page, content) => page.getByText(content).filter({ visible: true });
/** The sheet that is on top. */
export const sheet = (page) => page.locator('[aria-modal="true"]').last();

export async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

export async function signIn(page, { workspaceCode, email, password = PASSWORD }) {
  await fill(page, { 'Workspace code': workspaceCode, 'E-mail': email, Password: password });
  await button(page, 'Sign in').click();
}

/** Marks a state worth seeing. With `SCREENSHOTS=<folder>` it is saved, light and dark. */
export async function scene(page, name) {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  mkdirSync(folder, { recursive: true });
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(300);
    await page.screenshot({ path: `${folder}/${name}-${colorScheme}.png` });
  }
}
