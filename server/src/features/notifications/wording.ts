import { isQuietAt } from '@groupware/core/notifications';
import type { Notification, QuietHours } from '@groupware/core/notifications';
import type { User } from '@groupware/core/people';
import { excerpt } from '@groupware/core/text';
import { toInstant } from '@groupware/core/time';
import { wallClock } from '../../platform/clock';
import type { Acting, Scope } from '../../platform/work';
import { loadNames } from '../people';
import { subjects } from './subjects';
import type { News, Told } from './subjects';
import type { NotificationRow } from './tables';

const MAX_LENGTH = 200;

type Reader = Pick<User, 'id' | 'timeZone'> & QuietHours;
type Heading = Pick<NotificationRow, 'id' | 'kind' | 'refId' | 'read' | 'createdAt'>;

interface Shown {
  title: string;
  body?: string;
  link: string;
  silent?: boolean;
  gone?: boolean;
}

export const isResting = (reader: Reader, moment: number) =>
  reader.quietFrom !== null && isQuietAt(reader, wallClock(moment, reader.timeZone).time);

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
      const wording = { link: subject.home, ...word(toTold(row)) };
      presented.set(row.id, toNotification(scope.actor, row, wording, true));
    }
  }
  return rows.flatMap(({ id }) => presented.get(id) ?? []);
}

/** `listed` is false for news that only rings. */
export function toNotification(
  reader: Reader,
  news: Heading,
  wording: Shown,
  listed: boolean,
): Notification {
  const { id, kind, refId, createdAt } = news;
  const { title, body = '', link, gone = false, silent = gone } = wording;
  return {
    id,
    userId: reader.id,
    kind,
    refId,
    title: excerpt(title, MAX_LENGTH),
    body: excerpt(body, MAX_LENGTH),
    link,
    read: gone || news.read === 1,
    gone,
    quiet: silent || isResting(reader, createdAt),
    listed,
    createdAt: toInstant(createdAt),
  };
}
