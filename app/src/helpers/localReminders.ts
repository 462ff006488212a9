import type { QuietHours } from '@groupware/core/notifications';
import { isQuietAt } from '@groupware/core/notifications';
import type { Instant } from '@groupware/core/time';
import { DAY, localTime, MINUTE } from '@groupware/core/time';
import type { UpcomingReminder } from '@groupware/core/todos';
import { t } from '../i18n';
import { alerts } from './alerts';
import { stored } from './storage';

export interface LocalReminder {
  /** The `refId` of the notification that the server sends for it. */
  id: string;
  at: Instant;
  title: string;
  link: string;
}

export const toLocalReminder = ({ todoId: id, title, at }: UpcomingReminder): LocalReminder => ({
  id,
  title,
  at,
  link: `/todos/${id}`,
});

/** iOS keeps no more than 64. */
const MAX_SCHEDULED = 60;
/** How far the phone's clock may be behind the server's. */
const CLOCK_SLACK = 5 * MINUTE;

/** The moment of each reminder that was handed to the phone. One no longer pending has rung. */
const ledger = stored<Record<string, number>>('localReminders');

let wanted: LocalReminder[] | undefined;
/** Undefined while nobody is signed in. */
let quietHours: QuietHours | undefined;
let lastChange: Promise<unknown> = Promise.resolve();

/** Each change reads what the one before it wrote. */
function inTurn<Result>(change: () => Promise<Result>) {
  const result = lastChange.then(change);
  lastChange = result.catch(() => undefined);
  return result;
}

/** Replaces the reminders that the phone rings by itself, also while the app is closed. */
export function scheduleLocalReminders(reminders: LocalReminder[]) {
  wanted = reminders;
  return inTurn(reschedule);
}

export function keepRemindersOutOf(hours: QuietHours) {
  quietHours = hours;
  return inTurn(reschedule);
}

/** Hands them to the phone again, since one that was set as inexact stays so. */
export const renewLocalReminders = () => inTurn(reschedule);

export function clearLocalReminders() {
  wanted = quietHours = undefined;
  return inTurn(async () => {
    await Promise.all((await alerts.pending()).map((id) => alerts.cancel(id)));
    await ledger.remove();
  });
}

/** For a reminder from the server: false if the phone has rung it, and otherwise it will not. */
export const claimReminder = (id: string) =>
  inTurn(async () => {
    const at = (await ledger.read())?.[id];
    if (at === undefined) return true;
    if (!(await alerts.pending()).includes(id)) return false;
    if (at <= Date.now() + CLOCK_SLACK) await alerts.cancel(id);
    return true;
  });

async function reschedule() {
  const [reminders, hours] = [wanted, quietHours];
  if (!reminders || !hours || !alerts.canSchedule) return;
  const pending = await alerts.pending();
  const timed = reminders.map((reminder) => ({ ...reminder, at: Date.parse(reminder.at) }));
  const hasMoved = (id: string, at: number) =>
    timed.some((next) => next.id === id && next.at !== at);
  const rung = Object.entries((await ledger.read()) ?? {}).filter(
    ([id, at]) => !pending.includes(id) && at > Date.now() - DAY && !hasMoved(id, at),
  );
  const coming = timed
    .filter(({ at }) => at > Date.now() && !isQuietAt(hours, localTime(new Date(at))))
    // One that the server rang a moment before the phone would have.
    .filter(({ id, at }) => at > Date.now() + CLOCK_SLACK || !rung.some(([each]) => each === id))
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_SCHEDULED);

  await Promise.all(pending.map((id) => alerts.cancel(id)));
  // The phone may refuse, as iOS does without permission; the server's reminder then rings.
  const outcomes = await Promise.allSettled(
    coming.map(({ id, at, title, link }) =>
      alerts.ring({ id, title: t('notifications.reminder'), body: title, subject: { link } }, at),
    ),
  );
  const handed = coming.filter((_, index) => outcomes[index]?.status === 'fulfilled');
  await ledger.write(
    Object.fromEntries([...rung, ...handed.map(({ id, at }) => [id, at] as const)]),
  );
}
