import { MINUTE, SECOND } from '@groupware/core/time';
import { expect, test } from 'vitest';
import { atOnce, PASSWORD, refusal } from '../support';
import { serverWithSenders } from './servers';
import {
  adminWith,
  challenged,
  enrolledAdmin,
  enrollSent,
  guess,
  lastCode,
  lockOut,
  onChallenge,
} from './steps';

const server = await serverWithSenders();

const confirming = async (member) =>
  onChallenge(server, await member.post('/auth/reauthenticate', { password: PASSWORD }));

test('during a lock the owner’s device can confirm and change the password, and the lock stands', async () => {
  const owner = await enrolledAdmin(server);
  server.clock.advance(11 * MINUTE);
  const guessers = await lockOut(owner);
  const change = { currentPassword: PASSWORD, password: 'quince harbour eighteen' };
  expect(await owner.send('POST', '/auth/password/change', change)).toMatchObject(refusal(403));

  const verify = await confirming(owner);
  expect(verify.challenge.attemptsLeft).toBe(5);
  owner.token = (await verify(owner.code())).body.token;
  expect((await owner.signIn()).status).toBe(423);
  await owner.post('/auth/password/change', change);

  expect(await guess(guessers)).toMatchObject(refusal(401, 'challenge_expired'));
  expect(await owner.signIn()).toMatchObject(refusal(401, 'wrong_credentials'));
  owner.credentials.password = change.password;
  expect((await owner.signIn()).status).toBe(423);
});

test('a device has five tries across its challenges, even at once, and the fifth ends it', async () => {
  const owner = await enrolledAdmin(server);
  await lockOut(owner);
  expect((await guess(await confirming(owner))).body.attemptsLeft).toBe(4);
  const challenges = [await confirming(owner), await confirming(owner)];
  const answers = await atOnce(10, (index) => guess(challenges[index % 2]));
  expect(answers.map(({ body }) => body.code).sort()).toEqual([
    ...Array(6).fill('challenge_expired'),
    'session_invalid',
    ...Array(3).fill('wrong_code'),
  ]);
  expect(await owner.send('GET', '/me')).toMatchObject(
    refusal(401, 'session_invalid', { reason: 'ended' }),
  );
});

test('a device that passed only a password gets no tries of its own', async () => {
  const { admin } = await server.company();
  const earlier = server.as((await admin.signIn()).body.token);
  await lockOut(await admin.enrollAuthenticator());
  expect((await earlier.send('POST', '/auth/reauthenticate', { password: PASSWORD })).status).toBe(
    423,
  );
});

test('a guesser who uses up the hour’s codes leaves the owner’s device its own', async () => {
  const owner = await adminWith(server, 'sms');
  let answer;
  do answer = (await owner.signIn()).body;
  while (answer.sent);
  expect(answer.sendError.message).toMatch(/Try again in 60 minutes, or use an authenticator/);
  const verify = await confirming(owner);
  expect((await verify(lastCode(owner, 'sms'))).status).toBe(200);
});

test('the mailed notice of a lock carries no link', async () => {
  const owner = await enrolledAdmin(server);
  await server.runJobs();
  server.mail.reset();
  await lockOut(owner);
  await server.runJobs();
  const [{ text }] = server.mail.messages;
  expect(text).toContain('locked');
  expect(text).not.toMatch(/http|token/);
});

test('a locked device can ask whether an admin has unlocked it', async () => {
  const company = await server.company();
  const ben = await (await company.hire('Ben Okafor')).enrollAuthenticator();
  await lockOut(ben);
  const { lockToken } = (await ben.signIn()).body;
  const ask = (token) => server.guest.post('/auth/lock/status', { lockToken: token });
  expect(await ask(lockToken)).toEqual({ locked: true });
  expect(await ask(`${ben.id}.made-up`)).toEqual({ locked: false });
  await company.admin.post(`/security/people/${ben.id}/unlock`);
  expect(await ask(lockToken)).toEqual({ locked: false });
});

test('our code for an earlier sign-in costs no try for 30 minutes, and then works nowhere', async () => {
  const owner = await adminWith(server, 'sms');
  const first = await challenged(owner);
  const early = lastCode(owner, 'sms');
  const second = await challenged(owner);
  expect(await second(early)).toMatchObject(refusal(401, 'code_expired'));
  expect(await first(early)).toMatchObject(refusal(401, 'code_expired'));

  server.clock.advance(30 * MINUTE - SECOND);
  const third = await challenged(owner);
  expect(await third(early)).toMatchObject(refusal(401, 'code_expired'));
  server.clock.advance(SECOND);
  expect(await third(early)).toMatchObject(refusal(401, 'wrong_code', { attemptsLeft: 4 }));
});

test('a code that arrives after its gateway reported failure costs no try, and opens nothing', async () => {
  const owner = await adminWith(server, 'sms');
  server.sms.mode = 'late';
  const verify = await challenged(owner);
  expect(verify.challenge.sendError.code).toBe('send_failed');
  expect(await verify(lastCode(owner, 'sms'))).toMatchObject(refusal(401, 'code_expired'));
  expect((await verify.call('status')).body.attemptsLeft).toBe(5);
});

test('such a code costs no try after a switch to another method either', async () => {
  const owner = await enrollSent(await enrolledAdmin(server), 'sms');
  server.sms.mode = 'late';
  const verify = await challenged(owner);
  expect(await verify(lastCode(owner, 'sms'), 'totp')).toMatchObject(refusal(401, 'code_expired'));
  expect((await verify.call('status')).body.attemptsLeft).toBe(5);
});

test('nor does our code to a number that has since been removed', async () => {
  const owner = await enrollSent(await enrolledAdmin(server), 'sms');
  await challenged(owner);
  await owner.delete('/auth/factors/sms');
  const verify = await challenged(owner);
  expect(await verify(lastCode(owner, 'sms'))).toMatchObject(refusal(401, 'code_expired'));
});

test('wrong codes for a first, voluntary factor end that enrolment and lock nothing', async () => {
  const { admin } = await server.company();
  const enrolment = await admin.post('/auth/mfa/enroll', { method: 'totp' });
  admin.secret = new URL(enrolment.otpauthUri).searchParams.get('secret');
  const verify = onChallenge(server, enrolment);
  for (const attemptsLeft of [4, 3, 2, 1]) {
    expect((await verify(admin.wrongCode())).body).toMatchObject({ attemptsLeft });
  }
  expect(await verify(admin.wrongCode())).toMatchObject(refusal(401, 'challenge_expired'));
  expect(await verify(admin.code())).toMatchObject(refusal(401, 'challenge_expired'));
  expect((await admin.signIn()).body.token).toBeDefined();
});

test('a code that would be right at another time is answered as any wrong one', async () => {
  const owner = await enrolledAdmin(server);
  const verify = await challenged(owner);
  const [early, wrong] = [await verify(owner.code(4)), await verify(owner.wrongCode())];
  expect(early.body).toEqual({ ...wrong.body, attemptsLeft: 4 });
});
