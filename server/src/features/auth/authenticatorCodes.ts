import { Secret, TOTP } from 'otpauth';

const SECRET_BYTES = 20;

export const newAuthenticatorSecret = () => new Secret({ size: SECRET_BYTES }).base32;

/** The address that authenticator apps read. A colon would be taken for the label's separator. */
export const otpauthUri = (secret: string, companyName: string, email: string) =>
  new TOTP({ secret, issuer: companyName.replaceAll(':', ''), label: email }).toString();

/** The 30-second step whose code this is, within one step of now; RFC 6238 with SHA-1. */
export function stepOfCode(secret: string, code: string, now: number): number | undefined {
  const authenticator = new TOTP({ secret });
  const offset = authenticator.validate({ token: code, timestamp: now, window: 1 });
  return offset === null ? undefined : authenticator.counter({ timestamp: now }) + offset;
}
