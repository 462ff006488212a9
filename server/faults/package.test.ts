import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { expect, onTestFinished, test } from 'vitest';
import { seedSampleCompany } from '../../demo/company';
import { name, version } from '../../package.json';
import { tools } from '../../scripts/tools';
import { Member, PASSWORD } from '../test/support/Company';
import { ServerProcess } from '../test/support/ServerProcess';

function installPacked() {
  const folder = mkdtempSync(join(tmpdir(), 'groupware-install-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'package.json'), '{}');
  execFileSync('npm', ['pack', '--pack-destination', folder], { stdio: 'ignore' });
  execFileSync('npm', ['install', `./${name}-${version}.tgz`], { cwd: folder, stdio: 'ignore' });
  return folder;
}

// With INSTALLED_IN, it checks a package that is installed there already, such as from a git URL.
test('installed outside the checkout, the package runs the main job with the web app', async () => {
  const program = join(process.env.INSTALLED_IN ?? installPacked(), 'node_modules/.bin/groupware');
  const server = await ServerProcess.start({ program });
  const browser = await chromium.launch({ executablePath: tools.Chromium });
  onTestFinished(() => Promise.all([browser.close(), server.dispose()]));

  const { people, workspace, ids } = await seedSampleCompany(server.url);
  const preview = await people.omar.send('GET', `/files/${ids.file}/preview`);
  expect(preview.headers['content-type']).toMatch(/^image\//);
  await people.lena.post('/todos', {
    title: 'Try the package',
    due: '2020-01-01',
    assigneeId: people.omar.id,
  });
  const omar = await new Member(server, people.omar).enrollAuthenticator();

  const page = await browser.newPage();
  await page.goto(`${server.url}/app/todos`);
  const typed = { 'Workspace code': workspace.code, 'E-mail': omar.email, Password: PASSWORD };
  for (const [label, value] of Object.entries(typed))
    await page.getByLabel(label, { exact: true }).fill(value);
  await page.keyboard.press('Enter');
  await page.getByLabel('Six-digit code').fill(omar.code(1));
  await page.getByRole('checkbox', { name: 'Try the package' }).click();
  await expect
    .poll(() => omar.list('/todos?status=done'), { timeout: 15_000 })
    .toContainEqual(expect.objectContaining({ title: 'Try the package' }));
}, 900_000);
