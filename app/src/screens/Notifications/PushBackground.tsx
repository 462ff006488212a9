import type { Notification } from '@groupware/core/notifications';
import { useEffect, useEffectEvent } from 'react';
import { useConnection } from '../../api/connection';
import { useIdentity } from '../../context/session';
import { alerts } from '../../helpers/alerts';
import type { AlertSubject } from '../../helpers/alerts.types';
import {
  claimReminder,
  clearLocalReminders,
  keepRemindersOutOf,
} from '../../helpers/localReminders';
import { useOpenLink } from '../../routing/links';
import { useExactAlarmOffer } from './ExactAlarms';
import { localPushGateway } from './pushGateway';
import { useOpenNotification } from './useOpenNotification';

/** A device that will not ring is no fault of the user's: the in-app list has it all. */
const ignore = () => undefined;

async function ring({ id, kind, refId, title, body, link }: Notification) {
  if (kind === 'todo_reminder' && !(await claimReminder(refId))) return;
  await alerts.ring({ id, title, body, subject: { link, notificationId: id } });
}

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
    return localPushGateway.onReceive((notification) => void ring(notification).catch(ignore));
  }, []);

  useExactAlarmOffer();

  useEffect(() => alerts.onTap((subject) => open(subject)), []);

  useEffect(() => {
    keepRemindersOutOf({ quietFrom, quietTo }).catch(ignore);
  }, [quietFrom, quietTo]);

  // Not on unmounting, which also happens when Android closes the app.
  useEffect(
    () =>
      useConnection.subscribe(({ token }) => {
        if (token === null) Promise.all([clearLocalReminders(), alerts.dismissAll()]).catch(ignore);
      }),
    [],
  );

  return null;
}
