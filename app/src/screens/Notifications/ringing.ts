import type { Notification } from '@groupware/core/notifications';
import type { Instant } from '@groupware/core/time';
import { alerts } from '../../helpers/alerts';
import { claimReminder } from '../../helpers/localReminders';
import { stored } from '../../helpers/storage';

/** This device has rung, or shown, all that came up to this moment. */
export const heardUpTo = stored<Instant>('heardUpTo');

export async function ring({ id, kind, refId, title, body, link, listed }: Notification) {
  if (kind === 'todo_reminder' && !(await claimReminder(refId))) return;
  await alerts.ring({ id, title, body, subject: { link, ...(listed && { notificationId: id }) } });
}
