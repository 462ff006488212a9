import { seedSampleCompany } from '../demo/company';
import { settle } from '../demo/kit/settle';
import { button, choice, expect, sheet, tab, test } from './support';
import { faultsOf } from './support/audit';
import { addressesIn, registeredPaths, TOUR, TOURED_PATHS } from './support/tour';

test.describe.configure({ timeout: 600_000 });

const shapeOf = (path) => path.replace(/\?\w.*/, '').replace(/:\w+\??/g, ':');

async function press(page, name) {
  const front = (await sheet(page).count()) > 0 ? sheet(page) : page;
  const control = button(front, name).or(tab(front, name)).or(choice(front, name));
  await control.last().click();
}

async function closeSheets(page) {
  const sheets = page.locator('[aria-modal="true"]');
  await expect(async () => {
    await page.keyboard.press('Escape');
    await expect(sheets).toHaveCount(0, { timeout: 200 });
  }).toPass();
}

/** Opens each of a screen's tabs, and reloads every address that differs from the one it was opened at. */
async function expectAddressesToReload(page, openedAt) {
  const topTabs = page.getByTestId('screen').getByRole('tab').filter({ visible: true });
  const shown = async () => ({
    address: page.url(),
    title: await page.title(),
    tab: await page.getByRole('tab', { selected: true }).allInnerTexts(),
    failures: await page.getByTestId('failure').count(),
  });
  async function reload() {
    await settle(page);
    if (page.url() === openedAt) return;
    const before = await shown();
    await page.reload();
    await settle(page);
    expect(await shown()).toEqual({ ...before, failures: 0 });
  }

  const tabs = await topTabs.all();
  if (tabs.length === 0) await reload();
  for (const each of tabs) {
    await each.click();
    await reload();
  }
}

test('the tour leaves out no screen', () => {
  const toured = TOURED_PATHS.map(shapeOf);
  expect(registeredPaths().length).toBeGreaterThan(50);
  expect(registeredPaths().filter((path) => !toured.includes(shapeOf(path)))).toEqual([]);
});

test('the audit finds faults that are planted', async ({ phone }) => {
  const page = await phone();
  await settle(page);
  await page.evaluate(() =>
    document.body.insertAdjacentHTML(
      'afterbegin',
      `<button style="width: 50px; height: 50px"></button>
       <button style="height: 20px; position: fixed; left: 300px">Short</button>
       <div style="overflow: hidden"><button style="margin-left: 300px; height: 50px">Clipped</button></div>
       <p style="color: #ccc; background: #fff">undefined</p>`,
    ),
  );
  const report = (await faultsOf(page, 'planted')).join('\n');
  for (const fault of [
    'no label',
    'by 20: Short',
    'out of reach: Short',
    'out of reach: Clipped',
    'raw text',
    'contrast',
  ]) {
    expect(report).toContain(fault);
  }
});

for (const [leg, stops] of Object.entries(TOUR)) {
  test(`every screen is accessible: ${leg}`, async ({ server, phone }) => {
    const sample = await seedSampleCompany(server.url);
    const addresses = await addressesIn(sample);
    const [who] = leg.split(' ');
    const page = await phone(sample.people[who]);
    async function audit(...place) {
      const name = [who, ...place].join(' ');
      expect.soft(await faultsOf(page, name.replace(/\W+/g, '-')), name).toEqual([]);
    }

    for (const [path, trails] of Object.entries(stops)) {
      const address = `${server.url}/app${addresses[path]}`;
      await page.goto(address);
      await audit(path);
      await expect(page.getByTestId('failure'), path).toHaveCount(0);
      expect(page.url()).toContain(address.split('?')[0]);
      for (const trail of trails) {
        for (const name of trail.split(' > ')) await press(page, name);
        await audit(path, trail);
        await closeSheets(page);
      }
      await expectAddressesToReload(page, address);
    }
  });
}

test('every kind of notification opens its subject', async ({ server, phone }) => {
  const { people } = await seedSampleCompany(server.url);
  const tried = new Set();
  for (const person of Object.values(people)) {
    let page;
    for (const { kind, title, body, link } of await person.list('/notifications')) {
      if (tried.has(kind)) continue;
      tried.add(kind);
      expect.soft(`${title} ${body}`).not.toMatch(/\d{4}-\d\d-\d\d/);
      page ??= await phone(person);
      await page.goto(`${server.url}/app${link}`);
      await settle(page);
      expect(page.url(), kind).toContain(`/app${link}`);
      await expect(button(page, 'Back'), kind).toBeVisible();
      await expect(page.getByTestId('failure'), kind).toHaveCount(0);
    }
    await page?.close();
  }
  expect(tried.size).toBeGreaterThan(15);
});
