export const MOBILE = '+447700900123';

export async function enrolledAdmin(server, details) {
  const { admin } = await server.company(details);
  return admin.enrollAuthenticator();
}

export const lastCode = ({ server, email }, method) =>
  method === 'sms' ? server.sms.lastCode(MOBILE) : server.mail.lastCode(email);

export async function enrollSent(member, method) {
  const mobile = method === 'sms' ? MOBILE : undefined;
  const { challengeId } = await member.post('/auth/mfa/enroll', { method, mobile });
  const code = lastCode(member, method);
  const { token, recoveryCodes = member.recoveryCodes } = await member.post('/auth/mfa/verify', {
    challengeId,
    method,
    code,
  });
  return Object.assign(member, { token, recoveryCodes });
}

export const adminWith = async (server, method) =>
  enrollSent((await server.company()).admin, method);

/** A function that tries a code on the challenge; it also has the `challenge` and other calls. */
export function onChallenge(server, challenge) {
  const call = (name, body) =>
    server.guest.send('POST', `/auth/mfa/${name}`, { challengeId: challenge.challengeId, ...body });
  const verify = (code, method = challenge.preferred ?? 'totp') => call('verify', { method, code });
  return Object.assign(verify, { challenge, call, send: (method) => call('send', { method }) });
}

/** Passes the password. */
export const challenged = async (member) =>
  onChallenge(member.server, (await member.signIn()).body);

/** Well formed, and wrong whatever the user's factors. */
export const guess = (verify) => verify('A'.repeat(24), 'recovery');

export async function lockOut(member) {
  const verify = await challenged(member);
  for (let tries = 0; tries < 5; tries++) await guess(verify);
  return verify;
}

export const noticesOf = async (member, kind) =>
  (await member.list('/notifications')).filter((notice) => notice.kind === kind);

/** Brings a user to 99 wrong codes in a row, as 19 locks and four more would. */
export const nearlyAHundred = ({ server, id }) =>
  server.platform.db
    .updateTable('accounts')
    .set({ wrongInARow: 99 })
    .where('userId', '=', id)
    .execute();
