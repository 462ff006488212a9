import { expect, inject, test } from 'vitest';
import { atOnce, refusal, sharedServer } from '../support';
import { challenged, enrolledAdmin, guess, onChallenge } from './steps';

const server = await sharedServer();

test('one counter across challenges, methods and restarts', async () => {
  const admin = await enrolledAdmin(server);
  for (const attemptsLeft of [4, 3, 2]) {
    const verify = await challenged(admin);
    expect(await verify(admin.wrongCode())).toMatchObject(
      refusal(401, 'wrong_code', { attemptsLeft }),
    );
  }
  await server.restart();
  const verify = await challenged(admin);
  expect((await verify('A'.repeat(24), 'recovery')).body.attemptsLeft).toBe(1);
  expect(await verify(admin.wrongCode())).toMatchObject({
    ...refusal(423, 'locked', { retryAfterSeconds: 900, lockedUntil: '2027-03-01T09:15:30.000Z' }),
    headers: { 'retry-after': '900' },
  });
});

test('a right code clears the counter', async () => {
  const admin = await enrolledAdmin(server);
  const verify = await challenged(admin);
  await verify(admin.wrongCode());
  await verify(admin.code());
  expect((await admin.signIn()).body.attemptsLeft).toBe(5);
});

test('twenty wrong codes at once give four 401s and sixteen 423s', async () => {
  const admin = await enrolledAdmin(server);
  const verify = await challenged(admin);
  const code = admin.wrongCode();
  const statuses = (await atOnce(20, () => verify(code))).map(({ status }) => status);
  expect(statuses.sort()).toEqual([...Array(4).fill(401), ...Array(16).fill(423)]);
});

test('the lock holds at 14:59, is not lengthened, and ends at 15:00', async () => {
  const admin = await enrolledAdmin(server);
  const verify = await challenged(admin);
  await atOnce(5, () => verify(admin.wrongCode()));
  server.clock.advance(899_000);
  expect(await verify(admin.code())).toMatchObject(
    refusal(423, 'locked', { retryAfterSeconds: 1 }),
  );
  expect((await admin.signIn()).status).toBe(423);
  expect((await admin.send('GET', '/me')).status).toBe(200);
  server.clock.advance(1000);
  expect((await admin.signIn()).body.attemptsLeft).toBe(5);
});

test('two server processes and an enrolment share the counter', async () => {
  const admin = await enrolledAdmin(server);
  const enrolling = onChallenge(server, await admin.post('/auth/mfa/enroll', { method: 'totp' }));
  expect((await enrolling(admin.wrongCode())).body.attemptsLeft).toBe(4);
  const here = await challenged(admin);
  // Two SQLite connections in one test process would block each other's event loop.
  const there = onChallenge(inject('postgresUrl') ? await server.peer() : server, here.challenge);
  const answers = await atOnce(20, (index) => guess(index % 2 ? here : there));
  expect(answers.filter(({ status }) => status === 401)).toHaveLength(3);
});
