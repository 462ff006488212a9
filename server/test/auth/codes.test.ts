import { expect, test } from 'vitest';
import { stepOfCode } from '../../src/features/auth/factors/authenticatorCodes';
import { atOnce, authenticatorCode, refusal, sharedServer } from '../support';
import { challenged, enrolledAdmin } from './steps';

const server = await sharedServer();

test('a challenge comes with an enrolled factor, and its id opens nothing', async () => {
  const { admin } = await server.company();
  expect((await admin.signIn()).body).toHaveProperty('token');
  await admin.enrollAuthenticator();
  const { body } = await admin.signIn();
  expect(body).toMatchObject({
    mfaRequired: true,
    challengeId: expect.any(String),
    methods: ['totp'],
    preferred: 'totp',
    attemptsLeft: 5,
    enrollmentRequired: false,
  });
  expect(await server.as(body.challengeId).send('GET', '/me')).toMatchObject(
    refusal(401, 'session_invalid'),
  );
});

test.each([
  ['a space', (code) => `${code.slice(0, 3)} ${code.slice(3)}`],
  ['a dash', (code) => `${code.slice(0, 3)}-${code.slice(3)}`],
  ['a newline', (code) => `${code}\n`],
  ['full-width digits', (code) => code.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit])],
])('a code typed with %s is the same code', async (_, typed) => {
  const admin = await enrolledAdmin(server);
  const verify = await challenged(admin);
  expect((await verify(typed(admin.code()))).status).toBe(200);
});

test('anything but six digits gets 422 and is not counted', async () => {
  const admin = await enrolledAdmin(server);
  const verify = await challenged(admin);
  for (const code of ['12345', '1234567', 'abcdef', '', 123456]) {
    expect((await verify(code)).status).toBe(422);
  }
  expect((await admin.signIn()).body.attemptsLeft).toBe(5);
});

test('a code works once, however often it is sent at once', async () => {
  const admin = await enrolledAdmin(server);
  const verify = await challenged(admin);
  const code = admin.code();
  const answers = await atOnce(10, () => verify(code));
  expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
  expect(await (await challenged(admin))(code)).toMatchObject(refusal(401, 'code_used'));
});

test.each([
  [59, '287082'],
  [1111111109, '081804'],
  [1234567890, '005924'],
  [20000000000, '353130'],
])('the RFC 6238 vector at %i s keeps its zeros', (seconds, code) => {
  const secret = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';
  expect(authenticatorCode(secret, seconds * 1000)).toBe(code);
  expect(stepOfCode(secret, code, seconds * 1000)).toBe(Math.floor(seconds / 30));
});

test('one step either side, and never a step that has been passed', async () => {
  const admin = await enrolledAdmin(server);
  expect(admin.secret).toHaveLength(32);
  const attempt = async (steps) => (await (await challenged(admin))(admin.code(steps))).body.code;
  expect(await attempt(-1)).toBe('code_used');
  server.clock.advance(120_000);
  expect(await attempt(-2)).toBe('wrong_code');
  expect(await attempt(2)).toBe('wrong_code');
  expect(await attempt(-1)).toBeUndefined();
  expect(await attempt(1)).toBeUndefined();
  expect(await attempt(0)).toBe('code_used');
});

test('a recovery code read from paper may have digits for O, I and B', async () => {
  const admin = await enrolledAdmin(server);
  const code = admin.recoveryCodes.find((candidate) => /[OIB]/.test(candidate));
  const typed = code.replaceAll('O', '0').replaceAll('I', '1').replaceAll('B', '8');
  expect((await (await challenged(admin))(typed, 'recovery')).status).toBe(200);
});
