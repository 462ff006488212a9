import { expect, test } from 'vitest';
import { pendingSetupCode } from '../../src/features/onboarding';
import { readSettings } from '../../src/platform/settings';
import { scopeOf } from '../../src/platform/work';
import { ownServer, PASSWORD, refusal } from '../support';

const FOUNDER = { companyName: 'A', name: 'B', email: 'b@example.test', password: PASSWORD };
const EXPOSED = { WORKSPACE_SIGNUP: 'first', PUBLIC_URL: 'https://work.example.test' };

const codeOf = ({ platform }) => pendingSetupCode(scopeOf(platform));
const create = ({ guest }, setupCode) =>
  guest.send('POST', '/workspaces', { ...FOUNDER, setupCode });

test.each([
  [{}, false],
  [{ HOST: 'localhost' }, false],
  [{ HOST: '::1' }, false],
  [{ HOST: '0.0.0.0' }, true],
  [{ HOST: '::' }, true],
  [{ HOST: '127.example.com' }, true],
  [{ PUBLIC_URL: 'http://127.0.0.1:4000' }, true],
  [{ TRUST_PROXY: 'loopback' }, true],
])('with %j, others may reach the server: %s', (environment, isExposed) => {
  expect(readSettings(environment)).toMatchObject({ isExposed });
});

test('a server that others can reach gives its workspace only for the setup code', async () => {
  const server = await ownServer(EXPOSED);
  const code = await codeOf(server);
  expect(code).toMatch(/^([A-Z2-7]{4}-){3}[A-Z2-7]{4}$/);
  expect(await server.guest.get('/signup')).toEqual({ open: true, needsSetupCode: true });
  const anothers = await codeOf(await ownServer(EXPOSED));
  for (const wrong of [undefined, '', '-', code.slice(0, -1), anothers]) {
    expect(await create(server, wrong)).toMatchObject(refusal(403, 'setup_code'));
  }

  await server.restart();
  const typed = ` ${code.toLowerCase().replaceAll('-', ' ')}\n`;
  expect((await create(await server.peer(), typed)).status).toBe(201);
  expect(await codeOf(server)).toBeUndefined();
  expect(await create(server, code)).toMatchObject(refusal(403, 'signup_closed'));
  expect(server.logs.join()).not.toContain(code);
});

test.each([{ WORKSPACE_SIGNUP: 'first' }, { ...EXPOSED, WORKSPACE_SIGNUP: 'open' }])(
  'with %j no setup code is needed',
  async (environment) => {
    const server = await ownServer(environment);
    expect(await server.guest.get('/signup')).toEqual({ open: true, needsSetupCode: false });
    expect((await create(server)).status).toBe(201);
  },
);
