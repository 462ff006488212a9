import { useEffect } from 'react';
import { checkServerVersion } from '../api/client';
import { applyStatus, changeOwnProfile } from '../api/people';
import { refetcher } from '../api/queryClient';
import { socket } from '../api/socket';
import { useIdentity } from '../context/session';
import { deviceTimeZone } from '../helpers/region';
import { useLiveEvent } from './useLiveEvent';
import { reportLooking } from './useLookingAt';

/** Keeps the socket up and the cache fresh, and the user's time zone equal to the phone's. */
export function useServerSync() {
  useEffect(() => socket.start(), []);
  useEffect(() => () => refetcher.stop(), []);
  useLiveEvent('missed', () => refetcher.markStale());
  useLiveEvent('open', reportLooking);
  // An upgrade restarts the server, and so ends in a new socket.
  useLiveEvent('open', () => checkServerVersion().catch(() => undefined));
  useLiveEvent('stale', (news) => refetcher.markStale(news));
  useLiveEvent('person.status', applyStatus);
  useLiveEvent(
    'notification.new',
    ({ listed }) => listed && refetcher.markStale({ key: ['notifications'] }),
  );

  // On connecting, not on every change: two devices in two zones must not take turns for ever.
  const { user } = useIdentity();
  useLiveEvent('open', async () => {
    const timeZone = deviceTimeZone();
    if (timeZone !== user.timeZone) await changeOwnProfile({ timeZone }).catch(() => undefined);
  });
}
