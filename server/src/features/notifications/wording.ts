import type { Notification } from '@groupware/core/notifications';
import type { User } from '@groupware/core/people';
import { excerpt } from '@groupware/core/text';
import { toInstant } from '@groupware/core/time';
import type { Acting, Scope } from '../../platform/work';
import { loadNames } from '../people';
import { subjects } from './subjects';
import type { News, Told, Wording } from './subjects';
import type { NotificationRow } from './tables';

const MAX_LENGTH = 200;

/** For wording on behalf of someone who has not asked. Access rules look at no session. */
export const readingAs = (scope: Scope, user: User): Acting<Scope> => ({
  ...scope,
  actor: { ...user, sessionId: '', authenticatedAt: 0 },
});

/** The reader's notifications as they stand now, in the order given. */
export async function present(scope: Acting<Scope>, rows: NotificationRow[]) {
  const nameOf = await loadNames(
    scope,
    rows.flatMap(({ byId }) => byId ?? []),
  );
  const toTold = ({ kind, refId, byId, facts }: NotificationRow): Told<News> => ({
    ...(JSON.parse(facts) as object),
    kind,
    refId,
    byId,
    by: byId ? nameOf(byId).name : 'Someone',
  });

  const presented = new Map<string, Notification>();
  for (const [name, subject] of subjects) {
    const own = rows.filter((row) => row.subject === name);
    if (own.length === 0) continue;
    const word = await subject.describe(scope, own.map(toTold));
    for (const row of own) {
      presented.set(row.id, toNotification(row, word(toTold(row)), subject.home));
    }
  }
  return rows.flatMap(({ id }) => presented.get(id) ?? []);
}

function toNotification(row: NotificationRow, wording: Wording, home: string): Notification {
  const { id, userId, kind, refId } = row;
  const { body = '', link, gone = false } = wording.gone ? { link: home, gone: true } : wording;
  return {
    id,
    userId,
    kind,
    refId,
    title: excerpt(wording.title, MAX_LENGTH),
    body: excerpt(body, MAX_LENGTH),
    link,
    read: gone || row.read === 1,
    gone,
    createdAt: toInstant(row.createdAt),
  };
}
