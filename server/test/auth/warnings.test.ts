import { SECOND } from '@groupware/core/time';
import { expect, test } from 'vitest';
import { PASSWORD, tokenOf } from '../support';
import { serverWithSenders } from './servers';
import { challenged, enrolledAdmin, enrollSent, onChallenge } from './steps';

const server = await serverWithSenders();
const { clock, mail } = server;
const NEW_PASSWORD = 'quiet harbour lantern';

/** The titles that an owner is told during `step`. They must be the same in the app and by mail. */
async function toldDuring(owner, step) {
  await server.runJobs();
  mail.reset();
  const earlier = (await owner.list('/notifications')).length;
  await step();
  await server.runJobs();
  const titles = (await owner.list('/notifications'))
    .reverse()
    .slice(earlier)
    .map(({ title }) => title);
  const mails = mail.to(owner.email).filter(({ text }) => text.includes('If this was not you'));
  expect(mails.map(({ subject }) => subject).sort()).toEqual(titles.toSorted());
  expect(mails.map(({ text }) => text).join()).not.toContain('token=');
  return titles;
}

test('the owner is told of a changed password', async () => {
  const { admin } = await server.company();
  const told = await toldDuring(admin, async () => {
    const change = { currentPassword: PASSWORD, password: NEW_PASSWORD };
    admin.token = (await admin.post('/auth/password/change', change)).token;
  });
  expect(told).toEqual(['Your password was changed']);
});

test('the owner is told of a password that was reset', async () => {
  const { admin } = await server.company();
  const { workspaceCode, email } = admin.credentials;
  const told = await toldDuring(admin, async () => {
    await server.guest.post('/auth/password/forgot', { workspaceCode, email });
    await server.runJobs();
    const token = tokenOf(mail.lastLink(email));
    await server.guest.post('/auth/password/reset', { token, password: NEW_PASSWORD });
    admin.credentials.password = NEW_PASSWORD;
    await admin.renew();
  });
  expect(told).toContain('Your password was reset');
});

test('the owner is told of a factor that is added, replaced or removed', async () => {
  const { admin } = await server.company();
  const told = await toldDuring(admin, async () => {
    await admin.enrollAuthenticator();
    await enrollSent(admin, 'sms');
    await admin.enrollAuthenticator();
    await admin.delete('/auth/factors/sms');
  });
  expect(told).toEqual([
    'Second factor added: authenticator',
    'Second factor added: SMS',
    'Second factor replaced: authenticator',
    'Second factor removed: SMS',
  ]);
});

test('the owner is told of a used recovery code, even on a known device', async () => {
  const admin = await enrolledAdmin(server);
  const told = await toldDuring(admin, async () => {
    const { body } = await admin.signIn({ deviceToken: admin.deviceToken });
    await onChallenge(server, body)(admin.recoveryCodes[0], 'recovery');
  });
  expect(told).toEqual(['A recovery code was used for your account (9 left)']);
});

test('the owner is told of a new device, with which one, once it is in', async () => {
  const admin = await enrolledAdmin(server);
  const { challenge } = await challenged(admin);
  expect(await toldDuring(admin, () => challenged(admin))).toEqual([]);
  const attempt = { challengeId: challenge.challengeId, method: 'totp', code: admin.code() };
  const told = await toldDuring(admin, () =>
    server.guest.post('/auth/mfa/verify', attempt, { 'user-agent': 'okhttp/4.12.0' }),
  );
  expect(told).toEqual(['A new device signed in to your account']);
  expect(mail.to(admin.email)[0].text).toContain('From App, Android (127.0.0.1).');
});

test('another account’s device counts as new, with a password alone too', async () => {
  const company = await server.company();
  const omar = await company.hire('Omar Haddad');
  const { deviceToken } = company.admin;
  expect(await toldDuring(omar, () => omar.signIn({ deviceToken }))).toHaveLength(1);
});

test('joining, coming back on the same device and confirming who you are tell nobody', async () => {
  const omar = await (await server.company()).hire('Omar Haddad');
  expect(await omar.list('/notifications')).toEqual([]);
  await omar.enrollAuthenticator();
  const told = await toldDuring(omar, async () => {
    await omar.renew();
    clock.advance(30 * SECOND);
    const challenge = await omar.post('/auth/reauthenticate', { password: PASSWORD });
    omar.token = (await onChallenge(server, challenge)(omar.code())).body.token;
  });
  expect(told).toEqual([]);
});
