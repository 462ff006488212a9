import type * as native from './network';

// netinfo's web build follows `navigator.connection`, which does not report every change.
export const watchNetwork: typeof native.watchNetwork = (onChange) => {
  const report = () => onChange(navigator.onLine);
  const listening = new AbortController();
  for (const event of ['online', 'offline']) addEventListener(event, report, listening);
  report();
  return () => listening.abort();
};
