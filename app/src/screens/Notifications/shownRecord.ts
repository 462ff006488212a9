import { roomPath } from '@groupware/core/chat';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { markSubjectRead, unreadNotificationsQuery } from '../../api/notifications';
import { navigationRef } from '../../routing/links';

/** The screen that the person is looking at, if any. */
const shownRoute = () =>
  AppState.currentState !== 'background' && navigationRef.isReady()
    ? navigationRef.getCurrentRoute()
    : undefined;

const shownId = () => (shownRoute()?.params as { id?: string } | undefined)?.id;

function onShownChange(listener: () => void) {
  const appState = AppState.addEventListener('change', listener);
  const stops = (['ready', 'state'] as const).map((event) =>
    navigationRef.addListener(event, listener),
  );
  return () => {
    appState.remove();
    for (const stop of stops) stop();
  };
}

export const leadsToShownRoom = (link: string) =>
  shownRoute()?.name === 'Room' && link.split('?')[0] === roomPath(shownId() ?? '');

/** Looking at a record reads the notifications about it, those that arrive meanwhile too. */
export function useReadShownRecord() {
  const id = useSyncExternalStore(onShownChange, shownId);
  const unread = useQuery(unreadNotificationsQuery).data?.count ?? 0;
  useEffect(() => {
    // Offline they stay unread.
    if (id && unread > 0) markSubjectRead(id).catch(() => undefined);
  }, [id, unread]);
}
