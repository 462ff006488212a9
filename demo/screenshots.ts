import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { tools } from '../scripts/tools';
import { PASSWORD } from './accounts';
import type { Account } from './accounts';
import { seedSampleCompany } from './company';
import { settle } from './kit/settle';
import { startDemoServer } from './server';

const PHONE = { width: 390, height: 780 };
const GAP = 16;

async function signIn(page: Page, { server, user, workspace }: Account) {
  await page.goto(`${server.url}/app/`);
  const entries = { 'Workspace code': workspace.code, 'E-mail': user.email, Password: PASSWORD };
  for (const [label, value] of Object.entries(entries)) {
    await page.getByLabel(label, { exact: true }).fill(value);
  }
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByRole('tab', { name: 'Services' }).waitFor();
}

/** Saves the screens at these paths side by side, as `docs/images/<name>.png`. */
async function saveStrip(page: Page, name: string, paths: string[]) {
  const pictures = [];
  for (const path of paths) {
    await page.goto(new URL(`/app${path}`, page.url()).href, { waitUntil: 'networkidle' });
    await settle(page);
    for (const attached of await page.getByRole('button', { name: /^[\w ]+\.png$/ }).all()) {
      await attached.locator('img').last().waitFor({ timeout: 90_000 });
    }
    await settle(page);
    pictures.push(await page.screenshot());
  }
  await sharp(pictures, { join: { across: paths.length, shim: GAP, background: '#9CA3AF' } })
    .png({ palette: true })
    .toFile(`docs/images/${name}.png`);
}

const dataDir = mkdtempSync(join(tmpdir(), 'groupware-'));
const server = await startDemoServer(dataDir, '0');
const browser = await chromium.launch({ executablePath: tools.Chromium });
try {
  const { people, ids } = await seedSampleCompany(server.url);
  const page = await browser.newPage({ viewport: PHONE, locale: 'en-GB', timezoneId: 'UTC' });
  await signIn(page, people.omar);
  const list = `/todo-lists/${ids.list}`;
  await saveStrip(page, 'overview', ['/services', list, `/rooms/${ids.room}`, '/calendar']);
  await saveStrip(page, 'lists', ['/todos/lists', list, `${list}/review`, '/todos']);
  await page.emulateMedia({ colorScheme: 'dark' });
  await saveStrip(page, 'dark', ['/feed', `/todos/${ids.todo}`, '/leave', '/people']);
} finally {
  await browser.close();
  await server.stop();
  rmSync(dataDir, { recursive: true });
}
