import { MINUTE } from '@groupware/core/time';
import { useSyncExternalStore } from 'react';
import { currentDay } from '../i18n/format';

function everyMinute(check: () => void) {
  const timer = setInterval(check, MINUTE);
  return () => clearInterval(timer);
}

/** Today on this device; it renders again after midnight. */
export const useToday = () => useSyncExternalStore(everyMinute, currentDay);

/** The minutes since 1970; it renders again as they pass. */
export const useMinute = () =>
  useSyncExternalStore(everyMinute, () => Math.floor(Date.now() / MINUTE));
