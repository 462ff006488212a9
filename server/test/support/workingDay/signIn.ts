import { hash } from 'node:crypto';
import { authenticatorCode, PASSWORD, tokenOf } from '../Company';
import { ask } from './steps';

const NEW_PASSWORD = 'quince harbour eighteen';

/** Across offices, since they may share a gateway. */
let lastNumber = 55_500_000;

export async function* usingTwoDevices({ server, guest, worker, newcomer }) {
  const user = await newcomer();
  const { token } = yield ask(guest, 'POST /auth/sign-in', { body: user.credentials });
  yield ask(server.as(token), 'POST /auth/sign-out');
  const tokenHash = hash('sha256', (await user.signIn()).body.token);
  yield ask(guest, 'POST /auth/sign-out-by-hash', { body: { tokenHash } });
  await user.signIn();
  const { items } = yield ask(user, 'GET /auth/devices');
  yield ask(user, 'DELETE /auth/devices/:id', { id: items.find(({ current }) => !current).id });
  yield ask(user, 'DELETE /auth/devices');
  yield ask(user, 'POST /auth/socket-ticket');
  yield ask(worker, 'GET /auth/activity');
  yield ask(user, 'POST /auth/reauthenticate', { body: { password: PASSWORD } });
}

export async function* usingAnAuthenticator({ server, guest, newcomer }) {
  const user = await newcomer();
  const method = 'totp';
  const enrolment = yield ask(user, 'POST /auth/mfa/enroll', { body: { method } });
  const secret = new URL(enrolment.otpauthUri).searchParams.get('secret');
  const answer = ({ challengeId }, ahead) => ({
    body: { challengeId, method, code: authenticatorCode(secret, server.clock.now() + ahead) },
  });
  yield ask(guest, 'POST /auth/mfa/verify#enrol', answer(enrolment, 0));
  const { body: challenge } = await user.signIn();
  yield ask(guest, 'POST /auth/mfa/status', { body: { challengeId: challenge.challengeId } });
  const signedIn = server.as(
    (yield ask(guest, 'POST /auth/mfa/verify', answer(challenge, 30_000))).token,
  );
  yield ask(signedIn, 'GET /auth/factors');
  yield ask(signedIn, 'POST /auth/factors/:method/prefer', { method });
  yield ask(signedIn, 'POST /auth/recovery-codes');
  yield ask(signedIn, 'POST /auth/recovery-codes/saved');
  yield ask(signedIn, 'DELETE /auth/factors/:method', { method });
}

export async function* usingTextMessages({ guest, hr, senders, newcomer }) {
  const user = await newcomer();
  const mobile = `+49151${++lastNumber}`;
  await hr.patch(`/people/${user.id}`, { mobile });
  const enrolment = yield ask(user, 'POST /auth/mfa/enroll#sms', {
    body: { method: 'sms', mobile },
  });
  const confirmed = yield ask(guest, 'POST /auth/mfa/verify#sms', {
    body: { challengeId: enrolment.challengeId, method: 'sms', code: senders.sms.lastCode(mobile) },
  });
  // With the authenticator preferred, a text goes out only when it is asked for.
  await Object.assign(user, { token: confirmed.token }).enrollAuthenticator();
  const { challengeId } = (await user.signIn()).body;
  yield ask(guest, 'POST /auth/mfa/send', { body: { challengeId, method: 'sms' } });
}

export async function* changingCredentials({ guest, newcomer, newAddress, mailedLink }) {
  const user = await newcomer();
  const email = newAddress();
  yield ask(user, 'POST /auth/email/change', { body: { email } });
  const token = tokenOf(await mailedLink(email));
  yield ask(guest, 'POST /auth/links/preview', { body: { token } });
  yield ask(guest, 'POST /auth/email/confirm', { body: { token } });
  yield ask(guest, 'POST /auth/password/forgot', {
    body: { workspaceCode: user.workspace.code, email },
  });
  yield ask(user, 'POST /auth/password/change', {
    body: { currentPassword: PASSWORD, password: NEW_PASSWORD },
  });
}

export async function* helpingAColleague({ guest, admin, newcomer }) {
  const { id } = await newcomer();
  yield ask(admin, 'GET /security/people/:id', { id });
  yield ask(admin, 'POST /security/people/:id/unlock', { id });
  yield ask(admin, 'POST /security/people/:id/sign-out', { id });
  const withPassword = ({ link }) => ({ body: { token: tokenOf(link), password: NEW_PASSWORD } });
  const passwordLink = yield ask(admin, 'POST /security/people/:id/password-link', { id });
  yield ask(guest, 'POST /auth/password/reset', withPassword(passwordLink));
  const enrolmentLink = yield ask(admin, 'POST /security/people/:id/reset', { id });
  yield ask(guest, 'POST /auth/mfa/link', withPassword(enrolmentLink));
}

export async function* recoveringFromAGuesser({ guest, admin, newcomer }) {
  const user = await (await newcomer()).enrollAuthenticator();
  const guess = { method: 'recovery', code: 'A'.repeat(24) };
  let challenge = (await user.signIn()).body;
  const { challengeId } = challenge;
  while (!challenge.newPasswordRequired) {
    const guesses = Array(challenge.attemptsLeft).fill({ ...guess, challengeId });
    await Promise.all(guesses.map((body) => guest.send('POST', '/auth/mfa/verify', body)));
    await admin.post(`/security/people/${user.id}/unlock`);
    challenge = await guest.post('/auth/mfa/status', { challengeId });
  }
  yield ask(guest, 'POST /auth/lock/status', { body: { lockToken: `${user.id}.ended` } });
  yield ask(guest, 'POST /auth/mfa/password', { body: { challengeId, password: NEW_PASSWORD } });
  yield ask(guest, 'POST /auth/mfa/verify#recovery', {
    body: { ...guess, challengeId, code: user.recoveryCodes[0] },
  });
}

export async function* reviewingSecurity({ admin, newcomer }) {
  yield ask(admin, 'GET /security');
  yield ask(admin, 'GET /security/people');
  yield ask(admin, 'GET /security/people#locked', { query: { only: 'locked' } });
  yield ask(admin, 'GET /security/people#one match', { query: { q: 'okafor' } });
  yield ask(admin, 'GET /security/log');
  yield ask(admin, 'PATCH /security/senders/:method', { method: 'sms', body: { allowed: true } });
  // One admin may send only so many tests an hour.
  const deputy = await newcomer({ role: 'admin' });
  yield ask(deputy, 'POST /security/senders/:method/test', { method: 'email', body: {} });
  await admin.patch(`/people/${deputy.id}`, { role: 'employee' });
}
