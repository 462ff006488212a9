import { expect, test } from 'vitest';
import { atOnce, PASSWORD, refusal, sharedServer } from '../support';
import { lockOut } from './steps';

const server = await sharedServer();
const signIn = (credentials) => server.guest.send('POST', '/auth/sign-in', credentials);

test('code and e-mail ignore case and spaces; a password is NFC and never trimmed', async () => {
  const password = ' crème brûlée on fridays ';
  const { workspace } = await server.company({ password: password.normalize('NFD') });
  const typed = { workspaceCode: ` ${workspace.code.toUpperCase()} `, email: ' ADA@Example.test' };
  expect((await signIn({ ...typed, password })).status).toBe(200);
  expect((await signIn({ ...typed, password: password.trim() })).status).toBe(401);
});

test.each(['eleven char', 'x'.repeat(129), 'Password1234'])('%s is refused', async (password) => {
  const details = { companyName: 'A', name: 'B', email: 'b@example.test', password };
  const answer = await server.guest.send('POST', '/workspaces', details);
  expect(answer).toMatchObject(
    refusal(422, 'invalid', { fields: { password: expect.any(String) } }),
  );
  expect(answer.bytes.toString()).not.toContain(password);
});

test('a wrong workspace, e-mail or password gets one identical 401', async () => {
  const { admin } = await server.company();
  const wrong = [
    { workspaceCode: 'none' },
    { email: 'no@example.test' },
    { password: `${PASSWORD}!` },
  ];
  const answers = await Promise.all(wrong.map((part) => signIn({ ...admin.credentials, ...part })));
  expect(answers[0]).toMatchObject(refusal(401, 'wrong_credentials'));
  expect(new Set(answers.map(({ status, bytes }) => `${status} ${bytes}`)).size).toBe(1);
});

test('passwords are stored as Argon2id, 19 MiB and two passes', async () => {
  await server.company();
  const { passwordHash } = await server.platform.db
    .selectFrom('accounts')
    .selectAll()
    .executeTakeFirst();
  expect(passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});

test.each(['ada@example.test', 'nobody@example.test'])(
  'after five wrong passwords %s waits, for a time that grows to 60 s',
  async (email) => {
    const { admin } = await server.company();
    const wrong = () => signIn({ ...admin.credentials, email, password: 'wrong' });
    const statuses = (await atOnce(12, wrong)).map(({ status }) => status);
    expect(statuses.sort()).toEqual([...Array(5).fill(401), ...Array(7).fill(429)]);
    for (const seconds of [5, 10, 20, 40, 60, 60]) {
      expect((await signIn({ ...admin.credentials, email })).body.retryAfterSeconds).toBe(seconds);
      server.clock.advance(seconds * 1000 - 1000);
      expect((await wrong()).status).toBe(429);
      server.clock.advance(1000);
      expect((await wrong()).status).toBe(401);
    }
  },
);

test('wrong passwords lock nobody, and a known device keeps its own allowance', async () => {
  const { admin } = await server.company();
  const { deviceToken } = (await admin.signIn()).body;
  await admin.enrollAuthenticator();
  await atOnce(6, () => signIn({ ...admin.credentials, password: 'wrong' }));
  expect((await signIn({ ...admin.credentials, deviceToken: `x${deviceToken}` })).status).toBe(429);
  expect((await signIn({ ...admin.credentials, deviceToken })).body.attemptsLeft).toBe(5);

  await lockOut({ server, signIn: () => signIn({ ...admin.credentials, deviceToken }) });
  expect((await signIn({ ...admin.credentials, deviceToken, password: 'wrong' })).status).toBe(401);
  expect((await signIn({ ...admin.credentials, deviceToken })).status).toBe(423);
});

test('200 sign-ins from one address pass while one account is failing', async () => {
  const company = await server.company();
  const people = await atOnce(10, (index) => company.hire(`Person${index}`));
  await atOnce(10, () => signIn({ ...company.admin.credentials, password: 'wrong' }));
  for (let round = 0; round < 20; round++) {
    const answers = await Promise.all(people.map((person) => person.signIn()));
    expect(answers.map(({ status }) => status)).toEqual(Array(10).fill(200));
  }
}, 90_000);

test('a password may be 128 letters of any script, and does not run out', async () => {
  const password = '비밀번호'.repeat(32);
  const { admin } = await server.company({ password });
  server.clock.advance(1000 * 86_400_000);
  expect((await signIn({ ...admin.credentials, password })).status).toBe(200);
});
