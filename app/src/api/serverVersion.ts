import { create } from 'zustand';
import { t } from '../i18n';

/** The oldest server that has every route and field that this app uses. */
const NEEDED = '0.2.0';

/** The one release that cannot say its version. */
export const FIRST_RELEASE = '0.1.0';

const rank = (version: string) =>
  version.split('.', 3).reduce((sum, part) => sum * 1000 + parseInt(part, 10), 0);

/** What to tell the admin while the server is too old for this app, and otherwise null. */
export const useUpgradeAdvice = create<string | null>(() => null);

export function noteServerVersion(version: string) {
  const isTooOld = rank(version) < rank(NEEDED);
  const advice = isTooOld ? t('common.serverTooOld', { version, needed: NEEDED }) : null;
  useUpgradeAdvice.setState(advice, true);
  return advice;
}
