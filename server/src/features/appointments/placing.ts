import type { User } from '@groupware/core/people';
import { wallClock } from '../../platform/clock';
import type { Work } from '../../platform/work';
import { changeUser, userChanged, userJoined } from '../people';
import type { AppointmentRow } from './tables';

/** The profile's fields that an appointment can set, each with the column that sets it. */
const SOURCES = { departmentId: 'newDepartmentId', position: 'newPosition' } as const;
type Field = keyof typeof SOURCES;
const FIELDS = Object.keys(SOURCES) as Field[];

async function noteEdits({ db, now }: Work, after: User, before?: User) {
  const edited = FIELDS.filter((field) => after[field] !== (before?.[field] ?? null));
  if (edited.length === 0) return;
  await db
    .insertInto('profileEdits')
    .values(edited.map((field) => ({ userId: after.id, field, at: now })))
    .onConflict((earlier) => earlier.columns(['userId', 'field']).doUpdateSet({ at: now }))
    .execute();
}

export const editListeners = [
  userJoined.on((work, { user }) => noteEdits(work, user)),
  userChanged.on((work, { before, after }) => noteEdits(work, after, before)),
];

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
  const fields = FIELDS.filter((field) => row[SOURCES[field]] && !hasNewer(field));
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
