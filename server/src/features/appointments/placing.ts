import type { User } from '@groupware/core/people';
import { wallClock } from '../../platform/clock';
import { inBatches } from '../../platform/database';
import type { Work } from '../../platform/work';
import {
  activeUsers,
  chainOfCommand,
  changeUser,
  getUsers,
  managersChanged,
  userChanged,
  userJoined,
} from '../people';
import type { AppointmentRow } from './tables';

/** The profile's fields that an appointment can set, each with the column that sets it. */
const SOURCES = {
  departmentId: 'newDepartmentId',
  position: 'newPosition',
  managerId: 'newManagerId',
} as const;
type Field = keyof typeof SOURCES;
const FIELDS = Object.keys(SOURCES) as Field[];

async function noteEdits({ db, now }: Work, edits: { userId: string; field: Field }[]) {
  for (const batch of inBatches(edits)) {
    await db
      .insertInto('profileEdits')
      .values(batch.map((edit) => ({ ...edit, at: now })))
      .onConflict((earlier) => earlier.columns(['userId', 'field']).doUpdateSet({ at: now }))
      .execute();
  }
}

const editsOf = (after: User, before?: User) =>
  FIELDS.filter((field) => after[field] !== (before?.[field] ?? null)).map((field) => ({
    userId: after.id,
    field,
  }));

export const editListeners = [
  userJoined.on((work, { user }) => noteEdits(work, editsOf(user))),
  userChanged.on((work, { before, after }) => noteEdits(work, editsOf(after, before))),
  managersChanged.on((work, { userIds }) =>
    noteEdits(
      work,
      userIds.map((userId) => ({ userId, field: 'managerId' })),
    ),
  ),
];

/** Since the appointment was recorded, they may have left, or come to report to this person. */
async function canManage(work: Work, managerId: string, userId: string) {
  const [present] = await getUsers(work, [managerId], activeUsers);
  return present !== undefined && !(await chainOfCommand(work, managerId)).has(userId);
}

/**
 * Writes an appointment into the profile, apart from what is newer than it: a field that one of
 * the `later` appointments has set, or that was edited after its day.
 */
export async function place(
  work: Work,
  timeZone: string,
  row: AppointmentRow,
  later: AppointmentRow[],
) {
  const { userId } = row;
  const edits = await work.db
    .selectFrom('profileEdits')
    .selectAll()
    .where('userId', '=', userId)
    .execute();
  const hasNewer = (field: Field) =>
    later.some((next) => next[SOURCES[field]]) ||
    edits.some((edit) => edit.field === field && wallClock(edit.at, timeZone).day > row.effective);
  const isManagerUnfit =
    row.newManagerId !== null && !(await canManage(work, row.newManagerId, userId));
  const fields = FIELDS.filter(
    (field) =>
      row[SOURCES[field]] && !hasNewer(field) && !(field === 'managerId' && isManagerUnfit),
  );
  if (fields.length === 0) return;

  const changes = fields.map((field) => [field, row[SOURCES[field]]] as const);
  await changeUser(work, userId, Object.fromEntries(changes));
  // These now date from the appointment, and not from this moment.
  await work.db
    .deleteFrom('profileEdits')
    .where('userId', '=', userId)
    .where('field', 'in', fields)
    .execute();
}
