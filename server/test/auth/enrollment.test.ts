import { expect, test } from 'vitest';
import { authenticatorCode, refusal, sharedServer } from '../support';
import { challenged, enrolledAdmin } from './steps';

const server = await sharedServer();

test('a new factor is inactive until confirmed, and the old one works until then', async () => {
  const admin = await enrolledAdmin(server);
  const { otpauthUri } = await admin.post('/auth/mfa/enroll', { method: 'totp' });
  const unconfirmed = authenticatorCode(
    new URL(otpauthUri).searchParams.get('secret'),
    server.clock.now(),
  );
  const verify = await challenged(admin);
  expect((await verify(unconfirmed)).status).toBe(401);
  expect((await verify(admin.code())).status).toBe(200);
});

test('the otpauth address survives an awkward company and e-mail', async () => {
  const { admin } = await server.company({
    companyName: 'R&D: 한빛 Co',
    email: 'a+b@example.test',
  });
  const address = new URL((await admin.post('/auth/mfa/enroll', { method: 'totp' })).otpauthUri);
  expect(decodeURIComponent(address.pathname)).toBe('/R&D 한빛 Co:a+b@example.test');
  expect(address.searchParams.get('issuer')).toBe('R&D 한빛 Co');
});

test('the first factor comes with ten one-use recovery codes', async () => {
  const admin = await enrolledAdmin(server);
  const codes = admin.recoveryCodes;
  expect(new Set(codes).size).toBe(10);
  expect((await (await challenged(admin))(codes[0].toLowerCase(), 'recovery')).status).toBe(200);
  expect(await (await challenged(admin))(codes[0], 'recovery')).toMatchObject(
    refusal(401, 'code_used'),
  );
  expect((await admin.enrollAuthenticator()).recoveryCodes).toBeUndefined();
});

test('only someone with no factor gets a challenge that enrols', async () => {
  const company = await server.company();
  const omar = await company.hire('Omar Haddad');
  await (await company.admin.enrollAuthenticator()).patch('/workspace', { mfaRequired: true });
  const enroll = ({ challengeId }) =>
    server.guest.send('POST', '/auth/mfa/enroll', { challengeId, method: 'totp' });

  const { body: challenge } = await omar.signIn();
  expect(challenge).toMatchObject({ methods: [], enrollmentRequired: true });
  expect((await enroll(challenge)).body.otpauthUri).toMatch(/^otpauth:\/\/totp\//);
  expect((await enroll((await company.admin.signIn()).body)).status).toBe(403);
});

test('the policy needs the admin’s own factor, and ends password-only sessions', async () => {
  const company = await server.company();
  const { admin } = company;
  const omar = await company.hire('Omar Haddad');
  const socket = await omar.connect();
  expect(await admin.send('PATCH', '/workspace', { mfaRequired: true })).toMatchObject(
    refusal(422, 'factor_needed'),
  );
  await admin.enrollAuthenticator();
  expect(await admin.get('/security')).toMatchObject({ peopleWithoutFactor: 1 });
  await admin.patch('/workspace', { mfaRequired: true });
  expect(await omar.send('GET', '/me')).toMatchObject(refusal(401, 'session_invalid'));
  expect(await socket.closed).toBe(4401);
  expect((await admin.send('GET', '/me')).status).toBe(200);
});
