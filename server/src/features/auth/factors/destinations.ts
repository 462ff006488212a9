import type { Workspace } from '@groupware/core/workspace';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { invalidField } from '../../../platform/errors';
import type { Scope } from '../../../platform/work';
import type { FactorRow } from '../tables';

/** A number as people write it, in E.164. One without a country code is in the workspace's. */
export function toE164(typed: string, { country }: Workspace): string | undefined {
  const defaultCountry = country && isSupportedCountry(country) ? country : undefined;
  const number = parsePhoneNumberFromString(typed.normalize('NFKC'), { defaultCountry });
  return number?.isPossible() ? number.number : undefined;
}

export function requireE164(typed: string, workspace: Workspace): string {
  const number = toE164(typed, workspace);
  if (number) return number;
  throw invalidField('mobile', 'Enter a number with its country code, such as +44 7700 900123.');
}

/** Enough for its owner to recognise, and too little for someone who has only the password. */
export function masked(destination: string) {
  const at = destination.lastIndexOf('@');
  if (at < 0) return `•••• ${destination.slice(-4)}`;
  return `${Array.from(destination)[0]}•••${destination.slice(at)}`;
}

export const destinationOf = ({ platform }: Scope, { secret }: FactorRow) =>
  platform.secrets.open(secret);
