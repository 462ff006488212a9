import type { CacheKey } from '@groupware/core/api';
import { subjectOf } from '@groupware/core/api';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { socket } from '../api/socket';

const screens = new Set<{ subject: string; isShown: boolean }>();
let isReportDue = false;

function subjects(isShown: boolean) {
  const matching = [...screens].filter((screen) => screen.isShown === isShown);
  return [...new Set(matching.map(({ subject }) => subject))];
}

export const reportLooking = () =>
  socket.send('looking', { shown: subjects(true), hidden: subjects(false) });

/** One step of navigation changes several screens, and needs one report. */
function reportSoon() {
  if (isReportDue) return;
  isReportDue = true;
  queueMicrotask(() => {
    isReportDue = false;
    reportLooking();
  });
}

/** Asks for a crowd's receipts, typing or counts about a cached answer, while this screen is shown. */
export function useLookingAt(...key: CacheKey) {
  const subject = subjectOf(key);
  const isShown = useIsFocused();
  useEffect(() => {
    const screen = { subject, isShown };
    screens.add(screen);
    reportSoon();
    return () => {
      screens.delete(screen);
      reportSoon();
    };
  }, [subject, isShown]);
}
