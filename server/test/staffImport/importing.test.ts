import { DAY } from '@groupware/core/time';
import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';
import { atOnce, refusal, sharedServer } from '../support';
import { reasons, restaurant, sendSheet, SHEET } from './staff';

const server = await sharedServer();
const matching = (...patterns) => patterns.map((pattern) => expect.stringMatching(pattern));
const managerOf = async (member) => (await member.get('/me')).managerId;

describe('an admin’s import', () => {
  test('is previewed without a trace, and then makes invites and departments', async () => {
    const { admin } = await restaurant(server);
    const preview = await sendSheet(admin, SHEET, 'preview=true');
    expect(preview).toMatchObject({
      added: 3,
      updated: 0,
      newDepartments: ['Kitchen', 'Kitchen / Pastry', 'Floor'],
    });
    expect(preview.changes[2]).toEqual({
      ...{ row: 4, email: 'li@example.test', name: 'Li Wei', isNew: true, before: {} },
      after: {
        name: 'Li Wei',
        department: 'Floor',
        position: 'Waiter',
        manager: 'Zoë Adler',
        leaveGranted: 20,
      },
    });
    expect(await admin.list('/departments')).toEqual([]);
    expect(await admin.list('/invites')).toHaveLength(1);

    expect(await sendSheet(admin, SHEET)).toEqual(preview);
    const [floor, kitchen, pastry] = await admin.list('/departments');
    expect([floor.parentId, pastry.parentId]).toEqual([null, kitchen.id]);
    expect((await admin.list('/invites'))[0]).toMatchObject({
      name: 'Li Wei',
      role: 'employee',
      status: 'pending',
      departmentId: floor.id,
    });
  });

  test.each([
    ['tomas', 'zoe', 'li'],
    ['zoe', 'li', 'tomas'],
  ])('gives each their profile and manager when %s joins first', async (...order) => {
    const { admin, hr, join } = await restaurant(server);
    await sendSheet(admin, SHEET);
    const people = {};
    for (const name of order) people[name] = await join(name);
    const { tomas, zoe, li } = people;
    const pastry = (await admin.list('/departments')).find(({ name }) => name === 'Pastry');
    expect(await tomas.get('/me')).toMatchObject({
      ...{ name: 'Tomás Reid', departmentId: pastry.id, position: 'Baker', duties: 'Bread, rolls' },
      ...{ mobile: '07700 900202', extension: '12', managerId: zoe.id },
    });
    expect(tomas.user.position).toBe('Baker');
    expect([await managerOf(li), await managerOf(zoe)]).toEqual([zoe.id, null]);
    expect(await zoe.list('/appointments')).toMatchObject([
      { kind: 'hire', effective: '2019-03-04', state: 'applied' },
    ]);
    expect(await hr.get(`/leave/balances/${zoe.id}/2027`)).toMatchObject({
      granted: 28,
      used: 1.5,
    });
    expect(await sendSheet(admin, SHEET)).toMatchObject({ added: 0, updated: 0 });
  });

  test('the profile outlives an expired or replaced link, but not a revoked invite', async () => {
    const { admin, inviteOf, join } = await restaurant(server);
    await sendSheet(admin, SHEET);
    server.clock.advance(8 * DAY);
    await admin.renew();
    await admin.post(`/invites/${(await inviteOf('zoe')).id}/resend`);
    await admin.delete(`/invites/${(await inviteOf('li')).id}`);
    await admin.post('/invites', { emails: ['tomas@example.test', 'li@example.test'] });

    const [zoe, tomas, li] = [await join('zoe'), await join('tomas'), await join('li')];
    expect(zoe.user.position).toBe('Head chef');
    expect(tomas.user).toMatchObject({
      name: 'Tomás Reid',
      departmentId: expect.any(String),
      managerId: zoe.id,
    });
    expect(li.user).toMatchObject({ name: 'li', position: null, managerId: null });
  });

  test('the same sheet three times at once invites each person once', async () => {
    const { admin } = await restaurant(server);
    const answers = await atOnce(3, () => sendSheet(admin, SHEET));
    expect(answers.map(({ added, updated }) => added + updated).sort()).toEqual([0, 0, 3]);
    expect(await admin.list('/departments')).toHaveLength(3);
  });

  test('people who join while it runs lose nothing', async () => {
    const { admin, join } = await restaurant(server);
    await sendSheet(admin, SHEET);
    await Promise.all([
      ...['tomas', 'zoe', 'li'].map(join),
      sendSheet(admin, SHEET.replace('Waiter', 'Host')),
    ]);
    const [zoe] = await admin.list('/people?q=zoe');
    expect(await admin.list(`/people?managerId=${zoe.id}`)).toMatchObject([
      { position: 'Host' },
      { position: 'Baker' },
    ]);
  });

  test('all links can be saved at once', async () => {
    const { admin, hr, inviteOf, join } = await restaurant(server);
    await sendSheet(admin, SHEET.replace('Li Wei', '=Li'));
    await join('zoe');
    expect(await hr.send('GET', '/invites/links')).toMatchObject(refusal(403));
    const { bytes } = await admin.send('GET', '/invites/links');
    expect(parse(bytes, { bom: true, columns: true })).toMatchObject([
      { Name: "'=Li", 'E-mail': 'li@example.test', Link: (await inviteOf('li')).link },
      { Name: 'Tomás Reid', Link: (await inviteOf('tomas')).link },
    ]);
  });
});

describe('pay', () => {
  test('is read only from HR, only for those who have joined, and only where none is set', async () => {
    const { admin, hr, join } = await restaurant(server);
    expect(reasons(await sendSheet(hr, SHEET))).toEqual(
      matching(...Array(3).fill(/only an admin can invite/)),
    );
    expect(reasons(await sendSheet(admin, SHEET))).toEqual(
      matching(/^2 .*when HR/, /^3 .*when HR/),
    );
    const tomas = await join('tomas');
    expect(await sendSheet(admin, SHEET)).toMatchObject({ updated: 0 });
    expect(await tomas.send('GET', `/pay-profiles/${tomas.id}`)).toMatchObject(refusal(404));

    const first = await sendSheet(hr, SHEET);
    expect([first.updated, reasons(first)]).toEqual([1, matching(/^3 .*once they have joined/)]);
    const zoe = await join('zoe');
    expect(await zoe.send('GET', `/pay-profiles/${zoe.id}`)).toMatchObject(refusal(404));

    const second = await sendSheet(hr, SHEET.replace('2310.75', '9999'));
    expect([second.updated, reasons(second)]).toEqual([1, matching(/^2 Monthly base differs/)]);
    const bases = [tomas, zoe].map(
      async ({ id }) => (await hr.get(`/pay-profiles/${id}`)).baseMonthly,
    );
    expect(await Promise.all(bases)).toEqual([231_075, 390_000]);
  });

  test('an admin’s preview says the same whether or not the sheet has it right', async () => {
    const { admin, hr } = await restaurant(server);
    await hr.patch(`/pay-profiles/${hr.id}`, { baseMonthly: 250_000 });
    const ask = async (base) => {
      const { text, ...answer } = await sendSheet(
        admin,
        `E-mail,Monthly base\n${hr.email},${base}`,
        'preview=true',
      );
      return answer;
    };
    expect(await ask(2500)).toEqual(await ask(2600));
  });
});

describe('a later sheet', () => {
  test('shows old and new; a blank changes nothing; leave that is set stays', async () => {
    const { admin, hr, join } = await restaurant(server);
    await sendSheet(admin, SHEET);
    const [zoe, tomas] = [await join('zoe'), await join('tomas')];
    const later = [
      'E-mail,Department,Position,Manager,Mobile,Hire date,Leave granted,Leave used',
      'TOMAS@example.test,pastry,Head baker,,+447700900202,2024-09-02,30,3',
      'li@example.test,Kitchen,,,,,24,',
    ].join('\n');
    const answer = await sendSheet(hr, later);
    expect(answer.changes.map(({ before, after }) => [before, after])).toEqual([
      [
        { position: 'Baker', hiredOn: '2024-09-16', leaveUsed: 0 },
        { position: 'Head baker', hiredOn: '2024-09-02', leaveUsed: 3 },
      ],
      [
        { department: 'Floor', leaveGranted: 20 },
        { department: 'Kitchen', leaveGranted: 24 },
      ],
    ]);
    expect(reasons(answer)).toEqual(matching(/^2 Leave granted differs/));
    expect(await tomas.get('/me')).toMatchObject({ extension: '12', managerId: zoe.id });
    expect(await hr.get(`/leave/balances/${tomas.id}/2027`)).toMatchObject({
      granted: 22,
      used: 3,
    });
    expect((await join('li')).user).toMatchObject({
      position: 'Waiter',
      departmentId: zoe.user.departmentId,
    });
    expect(await sendSheet(hr, later)).toMatchObject({ added: 0, updated: 0 });
  });

  test('can swap a manager and their report, and never makes a loop', async () => {
    const { admin, hr, join } = await restaurant(server);
    await sendSheet(admin, SHEET);
    const [zoe, li] = [await join('zoe'), await join('li')];
    const lines = (...rows) => sendSheet(hr, ['E-mail,Manager', ...rows].join('\n'));
    expect(reasons(await lines(`${zoe.email},Li Wei`, `${hr.email},Hana`))).toEqual(
      matching(/^2 Nobody can/, /^3 Nobody can/),
    );
    expect(reasons(await lines(`${zoe.email},"Wei, Li"`, `${li.email},Hana`))).toEqual([]);
    expect([await managerOf(zoe), await managerOf(li)]).toEqual([li.id, hr.id]);
  });

  test('a manager set by hand is not replaced by one who joins later', async () => {
    const { admin, hr, join } = await restaurant(server);
    await sendSheet(admin, SHEET);
    const li = await join('li');
    await hr.patch(`/people/${li.id}`, { managerId: hr.id });
    await join('zoe');
    expect(await managerOf(li)).toBe(hr.id);
  });
});

test('what cannot be used is named, and costs no more than itself', async () => {
  const { company, admin, hr } = await restaurant(server);
  const gone = await company.hire('Gone');
  await hr.post('/appointments', { userId: gone.id, kind: 'exit', effective: '2027-02-01' });
  for (const name of ['North', 'South']) {
    const { id: parentId } = await hr.post('/departments', { name });
    await hr.post('/departments', { name: 'Bar', parentId });
  }
  const answer = await sendSheet(
    admin,
    [
      'Name,E-mail,Department,Manager,Mobile,Hire date,Leave granted,Role',
      'Sam Lee,sam@example.test,Bar,Nobody Here,4.47701E+11,2027-02-30,lots,admin',
      'Sam Lee,sam2@example.test,,Sam Lee,,March 2020,400,',
      'Twice,SAM@example.test,Lost,,,,,',
      'No Address,,Lost,,,,,',
      'Two,a@example.test; b@example.test,,,,,,',
      `Gone,${gone.email},Lost,,,,,`,
      'Reid, Ann,ann@example.test,,,,,,',
    ].join('\n'),
  );
  expect(answer).toMatchObject({ added: 2, newDepartments: [], ignoredColumns: ['Role'] });
  expect(reasons(answer)).toEqual(
    matching(
      ...[/^2 Mobile/, /^2 Hire date .* not a day that exists/, /^2 Leave granted/],
      ...[/^2 Manager .* nobody/, /^2 Department .* North \/ Bar or South \/ Bar/],
      ...[/^3 Hire date/, /^3 Leave granted .* 366/, /^3 Manager .* several/],
      ...[/^4 .*already in row 2/, /^5 It has no e-mail/, /^6 .*not one e-mail/],
      ...[/^7 .*has left/, /^8 .*more cells/],
    ),
  );
});

test.each([
  ['Name,Phone\nAna,1', 'no_email_column'],
  ['E-mail,Hire date\na@example.test,03/04/2020', 'date_order_needed'],
  [`E-mail\n${'a@example.test\n'.repeat(2001)}`, 'too_many_rows'],
])('a sheet that cannot be read is refused', async (sheet, code) => {
  const { admin } = await server.company();
  expect(await sendSheet(admin, sheet)).toMatchObject({ code });
  expect(await admin.list('/invites')).toEqual([]);
});
