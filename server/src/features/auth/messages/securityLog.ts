import type { PageQuery } from '@groupware/core/api';
import type {
  AttemptKind,
  ChangeKind,
  Origin,
  RecordChangeKind,
  SecurityEvent,
  SecurityLogQuery,
} from '@groupware/core/auth';
import { RECORD_CHANGE_KINDS } from '@groupware/core/auth';
import { DAY, toInstant } from '@groupware/core/time';
import { inBatches } from '../../../platform/database';
import { mapPage, NEWEST_FIRST, paginate } from '../../../platform/database/paging';
import { newId } from '../../../platform/ids';
import { markStale } from '../../../platform/sockets/signals';
import type { Acting, Actor, Scope, Work } from '../../../platform/work';
import { loadNames, usersWithRole } from '../../people';
import type { SecurityEventRow } from '../tables';

const ATTEMPTS_KEPT_MS = 90 * DAY;

/** The log takes who acted and from where out of the context, as far as it knows. */
export type Witness = Work & { actor?: Actor; origin?: Origin };

/** A user, or with no `id` the workspace itself. */
type Subject = { workspaceId: string; id?: string };
type Details = Partial<Pick<SecurityEvent, 'method' | 'role' | 'email' | 'detail'>>;
type Entry = Details & Pick<SecurityEventRow, 'kind' | 'category' | 'byId' | 'expiresAt'>;

async function record({ db, now, origin }: Witness, { workspaceId, id }: Subject, all: Entry[]) {
  const shared = { ...origin, workspaceId, userId: id, at: now };
  for (const batch of inBatches(all)) {
    const rows = batch.map((entry) => ({ ...entry, ...shared, id: newId() }));
    await db.insertInto('securityEvents').values(rows).execute();
  }
}

export async function logAttempt(work: Witness, user: Subject, kind: AttemptKind, of?: Details) {
  const expiresAt = work.now + ATTEMPTS_KEPT_MS;
  await record(work, user, [{ ...of, kind, category: 'attempt', byId: null, expiresAt }]);
}

export const logChange = (work: Witness, subject: Subject, kind: ChangeKind, of: Details = {}) =>
  logChanges(work, subject, kind, [of]);

/** With a null `userId`, the change concerns the whole workspace. */
export const logRecordChange = (
  work: Acting<Work>,
  userId: string | null,
  kind: RecordChangeKind,
  detail?: string,
) =>
  logChange(work, { workspaceId: work.actor.workspaceId, id: userId ?? undefined }, kind, {
    detail,
  });

/** Several of one kind, such as a round of invites. */
export async function logChanges(work: Witness, subject: Subject, kind: ChangeKind, of: Details[]) {
  const byId = work.actor?.id ?? null;
  const change = { kind, category: 'change', byId, expiresAt: null } as const;
  await record(
    work,
    subject,
    of.map((details) => ({ ...details, ...change })),
  );
  const admins = await usersWithRole(work, subject.workspaceId, 'admin');
  markStale(
    work,
    admins.map(({ id }) => id),
    'security',
  );
  if (subject.id) markStale(work, [subject.id], 'account');
}

const eventsWhere = ({ db }: Scope, filter: Partial<SecurityEventRow>) =>
  db
    .selectFrom('securityEvents')
    .select(['id', 'kind', 'userId', 'byId', 'method', 'role', 'email', 'detail'])
    .select(['device', 'address', 'at'])
    .where((event) => event.and(filter));

/** About sign-in alone: a draft payslip, for one, is not its owner's to know of. */
export const listOwnEvents = (scope: Acting<Scope>, page: PageQuery) =>
  listEvents(
    scope,
    eventsWhere(scope, { userId: scope.actor.id }).where('kind', 'not in', RECORD_CHANGE_KINDS),
    page,
  );

export const listWorkspaceEvents = (scope: Acting<Scope>, query: SecurityLogQuery) =>
  listEvents(
    scope,
    eventsWhere(scope, {
      workspaceId: scope.actor.workspaceId,
      category: query.category ?? 'change',
    }),
    query,
  );

async function listEvents(scope: Scope, events: ReturnType<typeof eventsWhere>, query: PageQuery) {
  const page = await paginate(scope, events, NEWEST_FIRST, query);
  const ids = page.items.flatMap(({ userId, byId }) => [userId, byId]).filter((id) => id !== null);
  const named = await loadNames(scope, ids);
  return mapPage(page, ({ userId, byId, at, ...event }): SecurityEvent => ({
    ...event,
    user: userId === null ? null : named(userId),
    by: byId === null ? null : named(byId),
    at: toInstant(at),
  }));
}
