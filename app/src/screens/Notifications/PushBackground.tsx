import { toInstant } from '@groupware/core/time';
import { useEffect, useEffectEvent } from 'react';
import { useConnection } from '../../api/connection';
import { renewSavedNotifications } from '../../api/notifications';
import { useIdentity } from '../../context/session';
import { alerts } from '../../helpers/alerts';
import type { AlertSubject } from '../../helpers/alerts.types';
import { backgroundTask } from '../../helpers/backgroundTask';
import { clearLocalReminders, keepRemindersOutOf } from '../../helpers/localReminders';
import { useLiveEvent } from '../../hooks/useLiveEvent';
import { useOpenLink } from '../../routing/links';
import { useExactAlarmOffer } from './ExactAlarms';
import { localPushGateway } from './pushGateway';
import { heardUpTo, ring } from './ringing';
import { leadsToShownRoom, useReadShownRecord } from './shownRecord';
import { useOpenNotification } from './useOpenNotification';

/** A device that will not ring is no fault of the user's: the in-app list has it all. */
const ignore = () => undefined;

/** Rings for new notifications, and opens the subject of one that is tapped. */
export function PushBackground() {
  const { quietFrom, quietTo } = useIdentity().user;
  const openLink = useOpenLink();
  const openNotification = useOpenNotification();
  const open = useEffectEvent(({ link, notificationId: id }: AlertSubject) =>
    id ? openNotification({ id, link, read: false }) : openLink(link),
  );

  useEffect(() => {
    localPushGateway.register().catch(ignore);
    backgroundTask.start().catch(ignore);
    return localPushGateway.onReceive((notification) => {
      heardUpTo.write(notification.createdAt).catch(ignore);
      if (!leadsToShownRoom(notification.link)) ring(notification).catch(ignore);
    });
  }, []);
  useLiveEvent('open', () => heardUpTo.write(toInstant(Date.now())).catch(ignore));

  useReadShownRecord();
  useLiveEvent('open', renewSavedNotifications);
  useLiveEvent('stale', ({ key }) => key[0] === 'notifications' && renewSavedNotifications());

  useExactAlarmOffer();

  useEffect(() => alerts.onTap((subject) => open(subject)), []);

  useEffect(() => {
    keepRemindersOutOf({ quietFrom, quietTo }).catch(ignore);
  }, [quietFrom, quietTo]);

  // Not on unmounting, which also happens when Android closes the app.
  useEffect(
    () =>
      useConnection.subscribe(({ token }) => {
        if (token === null)
          Promise.all([clearLocalReminders(), alerts.dismissAll(), backgroundTask.stop()]).catch(
            ignore,
          );
      }),
    [],
  );

  return null;
}
