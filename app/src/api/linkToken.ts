import { t } from '../i18n';
import { RequestError } from './errors';

/** 256 bits, as base64url. */
const WHOLE_TOKEN = /^[\w-]{43}$/;

/** Mail and chat programs break long links, and the server could only call such a one expired. */
export function requireWholeToken(token: string) {
  if (WHOLE_TOKEN.test(token)) return token;
  throw new RequestError(422, { code: 'link_cut_off', message: t('onboarding.linkCutOff') });
}
