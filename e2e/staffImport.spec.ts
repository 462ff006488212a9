import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { tokenOf } from '../server/test/support/Company';
import { workbook } from '../server/test/support/workbook';
import { button, choice, expect, field, fill, PASSWORD, scene, sheet, test, text } from './support';
import { importFile } from './support/files';

const FIRST = ['Ana', 'Ben', 'Chloé', 'Dev', 'Eun-ji', 'Femi', 'Greta', 'Hugo', 'Isla', 'Jonas'];
const LAST = ['Abara', 'Brandt', 'Costa', 'Doyle', 'Eriksen', 'Farouk'];
const TEAMS = ['Sales', 'Sales / Support', 'Workshop', 'Workshop / Stores', 'Finance', 'Design'];

/** Six teams of ten, each led by its last person. Row n earns £2,000.50 + £10 n. */
const STAFF = LAST.flatMap((last, team) =>
  FIRST.map((first, place) => {
    const number = team * 10 + place;
    const manager = place < 9 ? `Jonas ${last}` : null;
    const hired = new Date(Date.UTC(2020, place, team + 1));
    const email = `staff${number}@example.test`;
    return [`${first} ${last}`, email, TEAMS[team], manager, hired, 25, 2000.5 + 10 * number];
  }),
);
const HEADER = [
  'Name',
  'E-mail',
  'Department',
  'Manager',
  'Hire date',
  'Leave granted',
  'Monthly base',
];

test('sixty people move in from a workbook, and are paid', async ({ server, phone }) => {
  const company = await server.company({ country: 'GB', currency: 'GBP' });
  const [{ admin }, hr] = [company, await company.hire('Hana Ito', { role: 'hr' })];
  const file = await workbook({
    Staff: [['Staff list'], [], HEADER, ...STAFF, ['No Address', null, 'Workshop']],
    Parking: [['E-mail'], ['visitor@example.test']],
  });

  const page = await phone(admin, '/more');
  await button(page, 'Import staff').click();
  await scene(page, 'staff-start');
  await importFile(page, 'staff.xlsx', file);
  for (const [name, action] of [
    ['Parking', 'Invite 1 person'],
    ['Staff', 'Invite 60 people'],
  ]) {
    await button(page, 'Sheet').click();
    await choice(page, name).click();
    await expect(button(page, action)).toBeVisible();
  }
  await expect(text(page, 'It has no e-mail address.')).toBeVisible();
  await expect(text(page, 'Pay is read only when HR imports the sheet.')).toHaveCount(1);
  await scene(page, 'staff-preview');
  await button(page, 'Invite 60 people').click();
  const download = page.waitForEvent('download');
  await button(page, 'Save all invite links').click();
  const links = parse(readFileSync(await (await download).path()), { bom: true, columns: true });
  await scene(page, 'staff-invited');

  const [first, ...others] = links;
  const newcomer = await phone(undefined, first.Link.replace(/.*\/app/, ''));
  await expect(field(newcomer, 'Your name')).toHaveValue('Ana Abara');
  await fill(newcomer, { Password: PASSWORD });
  await button(newcomer, /^Accept/).click();
  await expect(newcomer).toHaveURL(/\/welcome/);
  for (const { Name: name, Link } of others) {
    await server.guest.post('/invites/accept', { token: tokenOf(Link), name, password: PASSWORD });
  }
  const people = await hr.list('/people?limit=200');
  expect(people.filter(({ managerId }) => managerId)).toHaveLength(54);

  const office = await phone(hr, '/staff-import');
  await importFile(office, 'staff.xlsx', file);
  await expect(text(office, 'Monthly base: £2,000.50')).toBeVisible();
  await scene(office, 'staff-pay');
  await button(office, 'Update 60 people').click();
  await expect(text(office, 'Updated 60 people.')).toBeVisible();

  await office.goto(`${server.url}/app/payroll`);
  await button(office, 'Run payroll').click();
  await button(office, 'Publish').click();
  await button(sheet(office), 'Publish').click();
  await expect(text(office, '60 published')).toBeVisible();
  const payslips = await hr.list('/payslips?limit=200');
  // 60 × £2,000.50 + £10 × (0 + 1 + … + 59)
  expect(payslips.reduce((sum, { net }) => sum + net, 0)).toBe(12_003_000 + 1_770_000);
  await newcomer.goto(`${server.url}/app/payroll`);
  await expect(text(newcomer, '£2,000.50').first()).toBeVisible();
});
