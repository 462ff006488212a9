import { expect, test } from 'vitest';
import { atOnce, ownServer, PASSWORD, refusal, sharedServer, tokenOf } from './support';

const server = await sharedServer();
const accept = (link) =>
  server.guest.send('POST', '/invites/accept', {
    token: tokenOf(link),
    name: 'Omar',
    password: PASSWORD,
  });

test('a workspace starts in UTC, with its creator as admin', async () => {
  const { admin, workspace } = await server.company();
  expect(workspace).toMatchObject({
    name: 'Harbour Works',
    timeZone: 'UTC',
    country: null,
    mfaRequired: false,
  });
  expect(await admin.get('/me')).toEqual({
    ...admin.user,
    role: 'admin',
    timeZone: 'UTC',
    missedMail: true,
  });
});

test('by default only the first workspace can be created, even by requests at once', async () => {
  const { guest } = await ownServer({ WORKSPACE_SIGNUP: '' });
  const details = { companyName: 'A', name: 'B', email: 'b@example.test', password: PASSWORD };
  const answers = await atOnce(5, () => guest.send('POST', '/workspaces', details));
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 403, 403, 403, 403]);
  expect(answers.find(({ status }) => status === 403).body.message).toContain('WORKSPACE_SIGNUP');
});

test('an invite brings its role and department, and works once', async () => {
  const { admin } = await server.company({ timeZone: 'Asia/Seoul' });
  const { id: departmentId } = await admin.post('/departments', { name: 'Finance' });
  const { items } = await admin.post('/invites', {
    emails: ['Omar@example.test'],
    role: 'hr',
    departmentId,
  });
  const answers = await atOnce(3, () => accept(items[0].link));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
  expect(answers.find(({ status }) => status === 200).body.user).toMatchObject({
    email: 'omar@example.test',
    role: 'hr',
    departmentId,
    timeZone: 'Asia/Seoul',
  });
  expect(await admin.list('/invites')).toMatchObject([{ status: 'accepted', link: null }]);
});

test('only an admin invites, and only into their own departments', async () => {
  const company = await server.company();
  const other = await server.company();
  const { id: departmentId } = await other.admin.post('/departments', { name: 'Theirs' });
  const emails = ['new@example.test'];
  const omar = await company.hire('Omar Haddad');
  expect(await omar.send('POST', '/invites', { emails })).toMatchObject(refusal(403));
  expect(await company.admin.send('POST', '/invites', { emails, departmentId })).toMatchObject(
    refusal(422),
  );
  expect(await company.admin.send('POST', '/invites', { emails: [omar.email] })).toMatchObject(
    refusal(422),
  );
});

test('people are listed by name, searched without accents, and never across workspaces', async () => {
  const company = await server.company();
  await (await server.company()).hire('Zoe Stranger');
  await company.hire('Zoë Müller', { email: 'zm@example.test' });
  await company.hire('bea Costa');
  const names = async (query) =>
    (await company.admin.list(`/people?${query}`)).map(({ name }) => name);
  expect(await names('limit=1')).toEqual(['Ada Admin', 'bea Costa', 'Zoë Müller']);
  expect(await names('q=ZOE')).toEqual(['Zoë Müller']);
  expect(await names('q=%25')).toEqual([]);
});
