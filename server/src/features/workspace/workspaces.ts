import { randomInt } from 'node:crypto';
import { canonical, fold } from '@groupware/core/text';
import type { Workspace, WorkspaceChanges, WorkSite } from '@groupware/core/workspace';
import { wallClock } from '../../platform/clock';
import { bit } from '../../platform/database';
import { noChangeTo } from '../../platform/database/updates';
import { ApiError } from '../../platform/errors';
import { defineEvent } from '../../platform/events';
import { requireAsExpected } from '../../platform/expected';
import { newId } from '../../platform/ids';
import { markStaleForWorkspace } from '../../platform/sockets/signals';
import type { Acting, Actor, Scope, Work } from '../../platform/work';
import { nextPolicy } from './factorPolicy';
import type { WorkspaceRow } from './tables';

export const workspaceCreated = defineEvent<{ workspace: Workspace }>('workspace.created');

export const workspaceChanged = defineEvent<{ before: Workspace; after: Workspace; by: Actor }>(
  'workspace.changed',
);

const DEFAULTS = {
  mfaRequired: false,
  mfaRequiredFrom: null,
  ownMobileEditable: false,
  workSites: [],
  region: null,
  payDay: 25,
  workingDays: [1, 2, 3, 4, 5],
};

const fromRow = ({ isFirst: _, ...row }: WorkspaceRow): Workspace => ({
  ...row,
  mfaRequired: row.mfaRequired === 1,
  ownMobileEditable: row.ownMobileEditable === 1,
  workSites: JSON.parse(row.workSites) as WorkSite[],
  workingDays: JSON.parse(row.workingDays) as number[],
});

const toRow = (workspace: Workspace) => ({
  ...workspace,
  name: workspace.name.trim(),
  mfaRequired: bit(workspace.mfaRequired),
  ownMobileEditable: bit(workspace.ownMobileEditable),
  workSites: JSON.stringify(workspace.workSites),
  workingDays: JSON.stringify([...new Set(workspace.workingDays)].sort()),
});

export async function getWorkspace({ db }: Scope, id: string): Promise<Workspace> {
  const query = db.selectFrom('workspaces').selectAll().where('id', '=', id);
  return fromRow(await query.executeTakeFirstOrThrow());
}

/** The day that it is in the caller's workspace. */
export async function workspaceToday(scope: Acting<Scope>) {
  const { timeZone } = await getWorkspace(scope, scope.actor.workspaceId);
  return wallClock(scope.now, timeZone).day;
}

/** Reads a workspace and holds its row, so that workspace-wide rules are checked one at a time. */
export async function lockWorkspace({ db }: Work, id: string): Promise<Workspace> {
  const query = db
    .updateTable('workspaces')
    .set(noChangeTo('payDay'))
    .where('id', '=', id)
    .returningAll();
  return fromRow(await query.executeTakeFirstOrThrow());
}

export async function findWorkspaceByCode({ db }: Scope, code: string) {
  const query = db.selectFrom('workspaces').selectAll().where('code', '=', canonical(code));
  const row = await query.executeTakeFirst();
  return row && fromRow(row);
}

const hasWorkspace = async ({ db }: Scope) =>
  Boolean(await db.selectFrom('workspaces').select('id').limit(1).executeTakeFirst());

export const isSignupOpen = async (scope: Scope) =>
  scope.platform.settings.workspaceSignup === 'open' || !(await hasWorkspace(scope));

export const signupClosed = () =>
  new ApiError(
    403,
    'signup_closed',
    'This server already has its workspace. Ask your administrator for an invite, or start the ' +
      'server with WORKSPACE_SIGNUP=open to allow more.',
  );

export async function createWorkspace(
  work: Work,
  details: Pick<Workspace, 'name' | 'timeZone' | 'country' | 'currency'>,
): Promise<Workspace> {
  const stem =
    fold(details.name)
      .match(/[a-z0-9]+/)?.[0]
      .slice(0, 16) ?? 'team';
  for (;;) {
    const isFirst = (await hasWorkspace(work)) ? null : 1;
    if (!isFirst && work.platform.settings.workspaceSignup !== 'open') throw signupClosed();
    const workspace = { ...DEFAULTS, ...details, id: newId(), code: `${stem}-${randomSuffix()}` };
    const row = await work.db
      .insertInto('workspaces')
      .values({ ...toRow(workspace), isFirst })
      .onConflict((taken) => taken.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!row) continue;
    await work.emit(workspaceCreated, { workspace: fromRow(row) });
    return fromRow(row);
  }
}

/** No letters or digits that are mistaken for each other when read aloud or typed. */
const SUFFIX_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';
const randomSuffix = () =>
  Array.from({ length: 4 }, () => SUFFIX_ALPHABET[randomInt(SUFFIX_ALPHABET.length)]).join('');

export async function changeWorkspace(work: Acting<Work>, given: WorkspaceChanges) {
  const { expected: _, ...changes } = given;
  const before = await lockWorkspace(work, work.actor.workspaceId);
  requireAsExpected(before, given, 'Someone else has just changed this setting.');
  const { country = before.country } = changes;
  const { id, ...columns } = toRow({
    ...before,
    ...(country !== before.country && { region: null }),
    ...changes,
    ...nextPolicy(work, before, changes),
  });
  const row = await work.db
    .updateTable('workspaces')
    .set(columns)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  const after = fromRow(row);
  await work.emit(workspaceChanged, { before, after, by: work.actor });
  markStaleForWorkspace(work, after.id, 'workspace');
  return after;
}
