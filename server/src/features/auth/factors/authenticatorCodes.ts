import { Secret, TOTP } from 'otpauth';
import type { Work } from '../../../platform/work';
import type { FactorRow } from '../tables';
import { saveFactor } from './factors';
import type { Verdict } from './factors';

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

/** A right code stores the factor, with the step that it used up. */
export async function spendAuthenticatorCode(
  work: Work,
  factor: FactorRow,
  code: string,
): Promise<Verdict> {
  const lastStep = stepOfCode(work.platform.secrets.open(factor.secret), code, work.now);
  if (lastStep === undefined) return 'wrong';
  if (lastStep <= factor.lastStep) return 'used';
  await saveFactor(work, { ...factor, lastStep });
  return 'right';
}
