import { expect, test } from 'vitest';
import { PASSWORD, refusal, sharedServer } from '../support';

const server = await sharedServer();
const signIn = (credentials) => server.guest.send('POST', '/auth/sign-in', credentials);

test('rule 25: code and e-mail ignore case and spaces; a password is NFC and never trimmed', async () => {
  const password = ' crème brûlée on fridays ';
  const { workspace } = await server.company({ password: password.normalize('NFD') });
  const typed = { workspaceCode: ` ${workspace.code.toUpperCase()} `, email: ' ADA@Example.test' };
  expect((await signIn({ ...typed, password })).status).toBe(200);
  expect((await signIn({ ...typed, password: password.trim() })).status).toBe(401);
});

test.each(['eleven char', 'x'.repeat(129), 'Password1234'])(
  'rule 25: %s is refused',
  async (password) => {
    const details = { companyName: 'A', name: 'B', email: 'b@example.test', password };
    const answer = await server.guest.send('POST', '/workspaces', details);
    expect(answer).toMatchObject(
      refusal(422, 'invalid', { fields: { password: expect.any(String) } }),
    );
    expect(answer.bytes.toString()).not.toContain(password);
  },
);

test('rule 25: a wrong workspace, e-mail or password gets one identical 401', async () => {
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

test('rule 25: passwords are stored as Argon2id, 19 MiB and two passes', async () => {
  await server.company();
  const { passwordHash } = await server.platform.db
    .selectFrom('accounts')
    .selectAll()
    .executeTakeFirst();
  expect(passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});
