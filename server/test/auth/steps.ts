export async function enrolledAdmin(server, details) {
  const { admin } = await server.company(details);
  return admin.enrollAuthenticator();
}

/** Passes the password, and gives a function that tries a code on the challenge. */
export async function challenged(member) {
  const { challengeId } = (await member.signIn()).body;
  return (code, method = 'totp') =>
    member.server.guest.send('POST', '/auth/mfa/verify', { challengeId, method, code });
}
