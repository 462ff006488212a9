import { expect, test } from 'vitest';
import { sharedServer } from '../support';
import { upload } from '../support/files';
import { challenged } from './steps';

const server = await sharedServer();

/** Every other route, of any feature, must turn a stranger away. */
const PUBLIC = [
  'GET /health',
  'GET /about',
  'GET /openapi.json',
  'GET /signup',
  // It takes a short-lived signed link, which only someone who may read the file can ask for.
  'GET /files/{id}/download',
  // It takes the secret of one person's subscription.
  'GET /calendar.ics',
  'POST /workspaces',
  'POST /invites/preview',
  'POST /invites/accept',
  'POST /auth/sign-in',
  'POST /auth/sign-out-by-hash',
  'POST /auth/lock/status',
  'POST /auth/links/preview',
  'POST /auth/email/confirm',
  ...['forgot', 'reset'].map((name) => `POST /auth/password/${name}`),
  ...['enroll', 'link', 'password', 'send', 'status', 'verify'].map(
    (name) => `POST /auth/mfa/${name}`,
  ),
];

const { paths } = await server.guest.get('/openapi.json');
const routes = Object.entries(paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, { security }]) => ({
    name: `${method.toUpperCase()} ${path}`,
    isPublic: security?.length === 0,
  })),
);
const privateRoutes = routes.map(({ name }) => name).filter((name) => !PUBLIC.includes(name));

const SAMPLES = { year: '2027', month: '2027-03', method: 'totp' };
const MARK = 'Zanzibar';

function call(client, route, id) {
  const [method, path] = route.split(' ');
  const filled = path.replace(/\{(\w+)\}/g, (_, name) => SAMPLES[name] ?? id);
  return client.send(method, filled, ['POST', 'PUT', 'PATCH'].includes(method) ? {} : undefined);
}

test('only the listed routes are public, and none reads an outbox', () => {
  expect(
    routes
      .filter(({ isPublic }) => isPublic)
      .map(({ name }) => name)
      .sort(),
  ).toEqual([...PUBLIC].sort());
  expect(privateRoutes.filter((name) => /outbox/i.test(name))).toEqual([]);
});

test('no route answers without a token, to a challenge id or to an ended session', async () => {
  const { admin } = await server.company();
  const ended = server.as(admin.token);
  await admin.enrollAuthenticator();
  const { challenge } = await challenged(admin);
  for (const client of [server.guest, server.as(challenge.challengeId), ended]) {
    for (const route of privateRoutes)
      expect((await call(client, route, admin.id)).status, route).toBe(401);
    expect((await client.send('POST', '/auth/mfa/enroll', { method: 'totp' })).status).toBe(401);
    await expect(client.connect()).rejects.toThrow('401');
  }
}, 90_000);

/** A company with a record of each main kind, all bearing the mark. Gives their ids by path. */
async function markedCompany() {
  const company = await server.company({ companyName: MARK, name: MARK });
  const { admin } = company;
  const colleague = await company.hire(`${MARK} Two`);
  const idOf = async (path, body) => (await admin.post(path, body)).id;
  const communities = await idOf('/communities', { name: MARK });
  const moment = '2027-03-02T09:00:00.000Z';
  const ids = {
    communities,
    posts: await idOf('/posts', { communityId: communities, body: MARK }),
    departments: await idOf('/departments', { name: MARK }),
    todos: await idOf('/todos', { title: MARK, assigneeId: colleague.id }),
    rooms: await idOf('/rooms', { name: MARK, memberIds: [colleague.id] }),
    events: await idOf('/events', {
      title: MARK,
      start: moment,
      end: moment.replace('T09', 'T10'),
    }),
    mail: await idOf('/mail', { to: [colleague.email], subject: MARK, body: MARK }),
    approvals: await idOf('/approvals', { title: MARK, body: MARK, approverIds: [colleague.id] }),
    invites: (await admin.post('/invites', { emails: [`${MARK}@example.org`] })).items[0].id,
    files: await upload(admin, `${MARK}.txt`),
    notifications: (await colleague.list('/notifications'))[0].id,
    auth: (await admin.list('/auth/devices'))[0].id,
  };
  return (route) => ids[route.split('/')[1]] ?? colleague.id;
}

test('no route shows or changes a record of another workspace', async () => {
  const idFor = await markedCompany();
  const { admin: stranger } = await server.company();
  for (const route of privateRoutes.filter((name) => name !== 'POST /auth/sign-out')) {
    const { status, bytes } = await call(stranger, route, idFor(route));
    expect(bytes.toString().toLowerCase(), route).not.toContain(MARK.toLowerCase());
    expect(status, route).not.toBe(401);
    expect(status, route).toBeLessThan(500);
    if (/\{(id|\w+Id)\}/.test(route)) expect(status, route).toBeGreaterThanOrEqual(400);
  }
}, 90_000);
