import { fold } from '@groupware/core/text';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { PASSWORD, refusal, sharedServer, tokenOf } from './support';

const server = await sharedServer();

const names = (people) => people.map(({ name }) => name);
const statuses = (answers) => answers.map(({ status }) => status).sort();

describe('search', async () => {
  const company = await server.company();
  const { admin } = company;
  const sales = await admin.post('/departments', { name: 'Sales' });
  const research = await admin.post('/departments', { name: '연구소' });
  const zoe = await company.hire('Zoë Sales', {
    email: 'z@example.test',
    departmentId: research.id,
  });
  const omar = await company.hire('Omar Haddad', { departmentId: sales.id });
  await admin.patch(`/people/${zoe.id}`, { mobile: '010-4821-7730', duties: '100% of audits' });
  await admin.patch(`/people/${omar.id}`, { extension: '4821', position: 'Buyer' });
  await (await server.company()).hire('Omar Elsewhere');

  test.each([
    [{ q: 'ZOE' }, ['Zoë Sales']],
    [{ q: 'omar' }, ['Omar Haddad']],
    [{ q: 'sales' }, ['Omar Haddad', 'Zoë Sales']],
    [{ q: 'sales', field: 'name' }, ['Zoë Sales']],
    [{ q: 'sales', field: 'department' }, ['Omar Haddad']],
    [{ q: 'sales buyer' }, ['Omar Haddad']],
    [{ q: '연구' }, ['Zoë Sales']],
    [{ q: 'audit', field: 'duties' }, ['Zoë Sales']],
    [{ q: '%' }, ['Zoë Sales']],
    [{ q: '01048217730' }, ['Zoë Sales']],
    [{ q: '(010) 4821.7730' }, ['Zoë Sales']],
    [{ q: '4821' }, ['Omar Haddad', 'Zoë Sales']],
    [{ q: '4821', field: 'mobile' }, ['Zoë Sales']],
    [{ q: '4821', field: 'extension' }, ['Omar Haddad']],
    [{ q: 'zoe', field: 'mobile' }, []],
    [{ q: ' ' }, ['Ada Admin', 'Omar Haddad', 'Zoë Sales']],
    [{ departmentId: sales.id }, ['Omar Haddad']],
  ])('%j finds %j', async (query, found) => {
    expect(names(await omar.list(`/people?limit=1&${new URLSearchParams(query)}`))).toEqual(found);
  });

  test('it takes any way to write a number or an apostrophe, and looks in sub-departments', async () => {
    const company = await server.company();
    const { admin } = company;
    let parentId = null;
    for (const name of ['Engineering', 'Platform', 'Storage'])
      parentId = (await admin.post('/departments', { name, parentId })).id;
    const sean = await company.hire('Sean O’Brien', {
      email: 's@example.test',
      departmentId: parentId,
    });
    const tara = await company.hire("Tara D'Arcy", { email: 't@example.test' });
    await admin.patch(`/people/${sean.id}`, { mobile: '+44 7700 900123' });
    await admin.patch(`/people/${tara.id}`, { mobile: '07800 900123' });
    const searches = new Map([
      [
        sean,
        [
          '07700 900123',
          '07700900123',
          '0044 7700-900123',
          '+44 (0)7700 900123',
          "o'brien 0770",
          'engineering',
          'sean plat',
        ],
      ],
      [tara, ['+44 7800 900123', '+447800900123', 'D’Arcy']],
    ]);
    for (const [{ id }, queries] of searches)
      for (const q of queries)
        expect(await admin.list(`/people?${new URLSearchParams({ q })}`), q).toMatchObject([
          { id },
        ]);
  });

  test('it follows changes, and finds any part of any word, rare or common', async () => {
    const company = await server.company();
    const { admin } = company;
    const team = await admin.post('/departments', { name: 'Team' });
    const people = [
      admin,
      await company.hire('Bo', { departmentId: team.id }),
      await company.hire('Cy'),
    ];
    // Few letters, so that short searches have too many hits for the index, and long ones few.
    const unit = fc.constantFrom(...'aaaaabbbÉ연𠮷 ');
    const text = (length) => fc.string({ unit, minLength: length, maxLength: length });
    const round = fc.tuple(text(30), fc.array(text(250), { minLength: 3, maxLength: 3 }));

    for (const [teamName, duties] of fc.sample(round, { seed: 9, numRuns: 3 })) {
      await admin.patch(`/departments/${team.id}`, { name: teamName });
      const texts = [];
      for (const [n, { id, name, email }] of people.entries()) {
        await admin.patch(`/people/${id}`, { duties: duties[n] });
        texts.push(fold([name, email, duties[n], n === 1 ? teamName : ''].join(' ')));
      }
      for (const source of [teamName, ...duties]) {
        for (const length of [1, 3, 6, 20]) {
          const q = [...source].slice(7, 7 + length).join('');
          const words = fold(q).split(' ');
          const expected = people.filter((_, n) => words.every((word) => texts[n].includes(word)));
          const found = await admin.list(`/people?q=${encodeURIComponent(q)}`);
          expect(names(found), q).toEqual(names(expected));
        }
      }
    }
  });
});

describe('profiles', () => {
  test('colleagues see a status, and nothing private', async () => {
    const company = await server.company();
    const omar = await company.hire('Omar Haddad');
    await omar.patch('/me', { status: 'busy', quietFrom: '22:00', quietTo: '07:00' });
    expect(await company.admin.get(`/people/${omar.id}`)).toEqual({
      id: omar.id,
      name: 'Omar Haddad',
      email: omar.email,
      role: 'employee',
      status: 'busy',
      hasLeft: false,
      mobile: null,
      extension: null,
      departmentId: null,
      position: null,
      duties: null,
      managerId: null,
    });
  });

  test('people change their own mobile only if the admin allows it', async () => {
    const company = await server.company();
    const omar = await company.hire('Omar Haddad');
    const mobile = '+44 7700 900123';
    expect(await omar.send('PATCH', '/me', { mobile })).toMatchObject(refusal(403));
    expect(await omar.patch('/me', { name: 'Omar H', mobile: null })).toMatchObject({
      name: 'Omar H',
    });
    await company.admin.patch('/workspace', { ownMobileEditable: true });
    expect(await omar.patch('/me', { mobile })).toMatchObject({ mobile });
    expect(await omar.send('PATCH', '/me', { mobile: 'call me' })).toMatchObject(refusal(422));
    expect(await omar.patch('/me', { mobile: ' ' })).toMatchObject({ mobile: null });
  });

  test('an address, and ids from another workspace, are refused', async () => {
    const { admin } = await server.company();
    const { admin: stranger } = await server.company();
    const elsewhere = await stranger.post('/departments', { name: 'Sales' });
    for (const change of [
      { email: 'new@example.test' },
      { managerId: stranger.id },
      { departmentId: elsewhere.id },
    ]) {
      expect(await admin.send('PATCH', `/people/${admin.id}`, change)).toMatchObject(refusal(422));
    }
  });
});

describe('roles', () => {
  test('a role change needs a recent sign-in, and other changes do not', async () => {
    const company = await server.company();
    const { admin } = company;
    const path = `/people/${(await company.hire('Omar Haddad')).id}`;
    server.clock.advance(10 * 60_000);
    expect(await admin.send('PATCH', path, { role: 'hr' })).toMatchObject(
      refusal(403, 'reauthenticate'),
    );
    expect(await admin.patch(path, { position: 'Buyer' })).toMatchObject({ role: 'employee' });
    await admin.renew();
    expect(await admin.patch(path, { role: 'hr' })).toMatchObject({ role: 'hr' });
  });

  test('the last admin cannot be demoted', async () => {
    const { admin } = await server.company();
    expect(await admin.send('PATCH', `/people/${admin.id}`, { role: 'hr' })).toMatchObject(
      refusal(422, 'last_admin'),
    );
  });

  test('of admins who all step down at once, one stays', async () => {
    const company = await server.company();
    const admins = [company.admin];
    for (const name of ['Bo', 'Cy', 'Di']) admins.push(await company.hire(name, { role: 'admin' }));
    const answers = await Promise.all(
      admins.map((admin) => admin.send('PATCH', `/people/${admin.id}`, { role: 'employee' })),
    );
    expect(statuses(answers)).toEqual([200, 200, 200, 422]);
  });
});

describe('managers', () => {
  test('a loop of any length is refused, also when its links are made at once', async () => {
    const company = await server.company();
    const ring = [company.admin, await company.hire('Bo'), await company.hire('Cy')];
    const assign = (person, manager) =>
      company.admin.send('PATCH', `/people/${person.id}`, { managerId: manager.id });
    expect(await assign(ring[1], ring[1])).toMatchObject(refusal(422, 'manager_loop'));
    const answers = await Promise.all(ring.map((one, index) => assign(one, ring[(index + 1) % 3])));
    expect(statuses(answers)).toEqual([200, 200, 422]);
  });
});

describe('departments', () => {
  test('are renamed and moved, but never into themselves', async () => {
    const { admin } = await server.company();
    const top = await admin.post('/departments', { name: 'Top' });
    const middle = await admin.post('/departments', { name: 'middle', parentId: top.id });
    const bottom = await admin.post('/departments', { name: 'Bottom', parentId: middle.id });
    for (const { id } of [top, bottom]) {
      expect(await admin.send('PATCH', `/departments/${top.id}`, { parentId: id })).toMatchObject(
        refusal(422, 'department_loop'),
      );
    }
    await admin.patch(`/departments/${bottom.id}`, { name: ' Zone ', parentId: null });
    await admin.patch(`/people/${admin.id}`, { departmentId: top.id });
    expect(await admin.list('/departments?limit=2')).toEqual([
      { ...middle, headcount: 0 },
      { ...top, headcount: 1 },
      { ...bottom, name: 'Zone', parentId: null, headcount: 0 },
    ]);
    const crossed = await Promise.all([
      admin.send('PATCH', `/departments/${top.id}`, { parentId: bottom.id }),
      admin.send('PATCH', `/departments/${bottom.id}`, { parentId: top.id }),
    ]);
    expect(statuses(crossed)).toEqual([200, 422]);
  });

  test('only an empty one is deleted, and an invite to it still works', async () => {
    const { admin } = await server.company();
    const top = await admin.post('/departments', { name: 'Top' });
    const child = await admin.post('/departments', { name: 'Child', parentId: top.id });
    await admin.patch(`/people/${admin.id}`, { departmentId: child.id });
    for (const { id } of [top, child]) {
      expect(await admin.send('DELETE', `/departments/${id}`)).toMatchObject(
        refusal(422, 'department_in_use'),
      );
    }
    await admin.patch(`/people/${admin.id}`, { departmentId: null });
    const { items } = await admin.post('/invites', {
      emails: ['bo@example.test'],
      departmentId: child.id,
    });
    await admin.delete(`/departments/${child.id}`);
    expect(names(await admin.list('/departments'))).toEqual(['Top']);
    const acceptance = { token: tokenOf(items[0].link), name: 'Bo', password: PASSWORD };
    expect((await server.guest.post('/invites/accept', acceptance)).user.departmentId).toBeNull();
  });
});

test('an admin sets the workspace up, within each setting’s limits', async () => {
  const { admin } = await server.company();
  const site = { name: 'Quay', lat: -33.86, lng: 151.21, radius: 150 };
  const settings = {
    name: 'Quay Works',
    workSites: [site],
    payDay: 28,
    timeZone: 'Australia/Sydney',
    country: 'AU',
    currency: 'AUD',
  };
  await admin.patch('/workspace', settings);
  for (const bad of [
    { payDay: 29 },
    { timeZone: 'Mars/Olympus' },
    { name: ' ' },
    { workSites: [{ ...site, lat: 91 }] },
  ]) {
    expect(await admin.send('PATCH', '/workspace', bad)).toMatchObject(refusal(422));
  }
  expect(await admin.get('/workspace')).toMatchObject(settings);
});

test('of two changes to the work sites from one list, the second is shown the first', async () => {
  const { admin } = await server.company();
  const add = (name) =>
    admin.send('PATCH', '/workspace', {
      workSites: [{ name, lat: 1, lng: 2, radius: 100 }],
      expected: { workSites: [] },
    });
  const answers = await Promise.all([add('Quay'), add('Depot')]);
  expect(statuses(answers)).toEqual([200, 409]);
  const { workSites } = await admin.get('/workspace');
  expect(answers.find(({ status }) => status === 409).body.current).toMatchObject({ workSites });
});

test('two departments under one parent cannot share a name', async () => {
  const { admin } = await server.company();
  const europe = await admin.post('/departments', { name: 'Europe' });
  await admin.post('/departments', { name: 'Sales' });
  const sales = await admin.post('/departments', { name: 'Sales', parentId: europe.id });
  const taken = refusal(422, 'name_taken');
  expect(await admin.send('POST', '/departments', { name: ' SALES' })).toMatchObject(taken);
  expect(await admin.send('PATCH', `/departments/${sales.id}`, { parentId: null })).toMatchObject(
    taken,
  );
  expect(await admin.send('PATCH', `/departments/${europe.id}`, { name: 'sales' })).toMatchObject(
    taken,
  );
  expect(await admin.patch(`/departments/${sales.id}`, { name: 'SALES' })).toMatchObject({
    name: 'SALES',
  });
});
