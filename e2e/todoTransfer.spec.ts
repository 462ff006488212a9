import { readFileSync } from 'node:fs';
import { button, choice, expect, scene, test, text } from './support';
import { importFile } from './support/files';

const PLAN = [
  'Task;Due date;Priority;Tags;Owner;Status',
  'Überstunden prüfen;03/04/2030;High;HR, Payroll;Ana;',
  'Ask the landlord whether the fire certificate covers the new storage room as well;soon;;;;',
  ';05/06/2030;Low;;;',
  'Order badges;07/08/2030;;;;Done',
].join('\r\n');

test('a sheet is previewed, imported once, and exported', async ({ server, phone }) => {
  const { admin } = await server.company();
  const page = await phone(admin, '/todo-transfer');
  await expect(button(page, 'Export as CSV')).toBeVisible();
  await scene(page, 'transfer-start');

  await importFile(page, 'people.csv', 'Who,When\nAna,May');
  await expect(page.getByRole('alert')).toContainText('title column');
  await scene(page, 'transfer-refused');
  await importFile(page, 'plan.txt', PLAN);
  await expect(text(page, /could have the day or the month first/)).toBeVisible();
  await scene(page, 'transfer-order');
  await choice(page, 'Day first').click();
  await expect(text(page, 'It has no title.')).toBeVisible();
  await scene(page, 'transfer-preview');

  for (const [encoding, title] of [
    [/WINDOWS-1252/, /^Ãœberstunden/],
    [/UTF-8/, /^Überstunden/],
  ]) {
    await button(page, /^Encoding/).click();
    await choice(page, encoding).click();
    await expect(text(page, title)).toBeVisible();
  }
  expect(await admin.list('/todos')).toEqual([]);
  await button(page, 'Add 3 to-dos').click();
  await expect(page).toHaveURL(/\/todos/);
  await expect(text(page, 'Überstunden prüfen')).toBeVisible();

  await page.goto(`${server.url}/app/todo-transfer`);
  const download = page.waitForEvent('download');
  await button(page, 'Export as CSV').click();
  const exported = readFileSync(await (await download).path());
  expect(exported.toString()).toContain('Überstunden prüfen,,open,2030-04-03');
  await importFile(page, 'todos.csv', exported);
  await expect(text(page, /^3 to-dos from this file are already/)).toBeVisible();
  await scene(page, 'transfer-again');
});
