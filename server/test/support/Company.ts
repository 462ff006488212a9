import { execFileSync } from 'node:child_process';
import { TOTP } from 'otpauth';
import { tools } from '../../../scripts/tools';
import { Client, tokenOf } from '../../../demo/kit/Client';

export const PASSWORD = 'plum orchard seventeen';

/** From `oathtool` where it is installed, so that the server is checked against other code. */
export const authenticatorCode = (secret, timestamp) =>
  tools.oathtool
    ? execFileSync(tools.oathtool, [
        '--totp',
        '--base32',
        `--now=@${Math.floor(timestamp / 1000)}`,
        secret,
      ])
        .toString()
        .trim()
    : new TOTP({ secret }).generate({ timestamp });

/** A signed-in user: a client with `id`, `name`, `email` and `user`. */
export class Member extends Client {
  constructor(server, { token, user, workspace, deviceToken }) {
    super(server, token);
    Object.assign(this, {
      user,
      workspace,
      deviceToken,
      id: user.id,
      name: user.name,
      email: user.email,
    });
    this.credentials = { workspaceCode: workspace.code, email: user.email, password: PASSWORD };
  }

  /** Sends the right password, and gives the whole response. */
  signIn(details) {
    return this.server.guest.send('POST', '/auth/sign-in', { ...this.credentials, ...details });
  }

  /** A new session on the same device, for a test that has moved the clock past the old one's life. */
  async renew() {
    const { body } = await this.signIn({ deviceToken: this.deviceToken });
    const attempt = body.challengeId && {
      challengeId: body.challengeId,
      method: 'totp',
      code: this.code(),
    };
    this.token = (attempt ? await this.server.guest.post('/auth/mfa/verify', attempt) : body).token;
    return this;
  }

  /** The authenticator's code, this many 30-second steps from now. */
  code(steps = 0) {
    return authenticatorCode(this.secret, this.server.clock.now() + steps * 30_000);
  }

  /** Six digits that the authenticator does not show within a step of now. */
  wrongCode() {
    const valid = [-1, 0, 1, 2].map((steps) => this.code(steps));
    return ['000000', '111111', '222222', '333333', '444444'].find((code) => !valid.includes(code));
  }

  /** Enrols an authenticator, then moves the clock on to its next code. */
  async enrollAuthenticator() {
    const { challengeId, otpauthUri } = await this.post('/auth/mfa/enroll', { method: 'totp' });
    this.secret = new URL(otpauthUri).searchParams.get('secret');
    const confirmed = await this.post('/auth/mfa/verify', {
      challengeId,
      method: 'totp',
      code: this.code(),
    });
    Object.assign(this, { token: confirmed.token, recoveryCodes: confirmed.recoveryCodes });
    this.server.clock.advance(30_000);
    return this;
  }
}

export { tokenOf };

export class Company {
  static async create(server, details = {}) {
    const signedIn = await server.guest.post('/workspaces', {
      companyName: 'Harbour Works',
      name: 'Ada Admin',
      email: 'ada@example.test',
      password: PASSWORD,
      ...details,
    });
    const admin = new Member(server, signedIn);
    return Object.assign(new Company(), { server, admin, workspace: signedIn.workspace });
  }

  /** Invites someone, who accepts and is signed in. */
  async hire(name, { email = `${name.split(' ')[0].toLowerCase()}@example.test`, ...invite } = {}) {
    const details = { emails: [email], ...invite };
    const { status, body } = await this.admin.send('POST', '/invites', details);
    // Inviting HR or an admin needs a fresh sign-in, and the test may have moved the clock.
    if (body.code === 'reauthenticate') await this.admin.renew();
    const { items } = status === 201 ? body : await this.admin.post('/invites', details);
    const acceptance = { token: tokenOf(items[0].link), name, password: PASSWORD };
    return new Member(this.server, await this.server.guest.post('/invites/accept', acceptance));
  }
}
