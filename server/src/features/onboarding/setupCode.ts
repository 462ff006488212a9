import { timingSafeEqual } from 'node:crypto';
import { inGroupsOfFour, normalizeRecoveryCode } from '@groupware/core/auth';
import { Secret } from 'otpauth';
import { ApiError } from '../../platform/errors';
import { hashToken } from '../../platform/ids';
import type { Scope } from '../../platform/work';
import { isSignupOpen } from '../workspace';

/** Base32 characters, which make 80 bits. */
const LENGTH = 16;

/**
 * The code that creating the first workspace takes, for as long as a stranger could get there
 * first. It follows from the server's key, so every process has the same one.
 */
export async function pendingSetupCode(scope: Scope) {
  const { settings, secrets } = scope.platform;
  if (settings.workspaceSignup !== 'first' || !settings.isExposed) return undefined;
  if (!(await isSignupOpen(scope))) return undefined;
  const hex = Buffer.from(secrets.sign('setup code'), 'base64url').toString('hex');
  return inGroupsOfFour(Secret.fromHex(hex).base32.slice(0, LENGTH), '-');
}

/** Hashed, since the comparison needs equal lengths. It is typed as a recovery code is. */
const comparable = (code: string) => Buffer.from(hashToken(normalizeRecoveryCode(code)));

export async function requireSetupCode(scope: Scope, typed = '') {
  const code = await pendingSetupCode(scope);
  if (!code || timingSafeEqual(comparable(typed), comparable(code))) return;
  const message = typed
    ? 'That setup code is not right. The server prints it when it starts.'
    : 'Enter the setup code that the server prints when it starts.';
  throw new ApiError(403, 'setup_code', message, { fields: { setupCode: message } });
}
