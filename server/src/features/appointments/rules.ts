import { describeDay } from '../../platform/dayWording';
import { ApiError, invalidField, refused } from '../../platform/errors';
import type { Acting, Work } from '../../platform/work';
import { checkManager, findProfile, requireDepartment, usersWithRole } from '../people';
import { standingAppointments } from './reading';
import type { AppointmentRow } from './tables';

const isTurn = ({ kind }: AppointmentRow) => kind === 'hire' || kind === 'exit';

/** `history` is the person's standing appointments, in order. */
export async function checkAppointment(
  work: Acting<Work>,
  row: AppointmentRow,
  history: AppointmentRow[],
) {
  const person = await findProfile(work, row.userId).catch((error: unknown) => {
    if (!(error instanceof ApiError)) throw error;
    throw invalidField('userId', 'This person is not in your workspace.');
  });
  if (person.hasLeft && row.kind !== 'hire') {
    throw invalidField('userId', `${person.name} has left the company.`, 'has_left');
  }
  if (row.newDepartmentId) await requireDepartment(work, row.newDepartmentId, 'newDepartmentId');
  if (row.newManagerId) await checkManager(work, row.userId, row.newManagerId, 'newManagerId');
  if (row.kind === 'transfer' && !row.newDepartmentId && !row.newPosition && !row.newManagerId) {
    throw invalidField('newDepartmentId', 'Choose a new department, position or manager.');
  }
  if (row.kind === 'promotion' && !row.newPosition) {
    throw invalidField('newPosition', 'Enter the new position.');
  }
  if (row.kind !== 'exit') return;
  checkExitDay(row, history);
  if (person.role === 'admin') await requireStayingAdmin(work, row);
}

function checkExitDay(exit: AppointmentRow, history: AppointmentRow[]) {
  const latest = history.filter(isTurn).at(-1);
  if (latest?.kind === 'exit') {
    throw invalidField('userId', 'This person already has an exit. Cancel that one first.');
  }
  if (latest && exit.effective <= latest.effective) {
    const message = `Their last working day cannot be before their first, ${describeDay(latest.effective)}.`;
    throw invalidField('effective', message);
  }
}

async function requireStayingAdmin(work: Work, { workspaceId, userId }: AppointmentRow) {
  const exits = await standingAppointments(work)
    .where((row) => row.and({ workspaceId, kind: 'exit', state: 'scheduled' }))
    .execute();
  const leaving = new Set([userId, ...exits.map((exit) => exit.userId)]);
  const admins = await usersWithRole(work, workspaceId, 'admin');
  if (admins.some(({ id }) => !leaving.has(id))) return;
  const message = 'The last admin cannot leave. Make someone else an admin first.';
  throw invalidField('userId', message, 'last_admin');
}

/** A stretch of employment has one first day, so a second hire within it corrects the first. */
export function hireReplacedBy(row: AppointmentRow, history: AppointmentRow[]) {
  if (row.kind !== 'hire') return undefined;
  const exitsBy = ({ effective }: AppointmentRow) =>
    history.filter((other) => other.kind === 'exit' && other.effective <= effective).length;
  return history.find((other) => other.kind === 'hire' && exitsBy(other) === exitsBy(row));
}

/** Hires and exits take turns, so they are undone from the latest back. A first hire is free. */
export function requireUndoable(row: AppointmentRow, history: AppointmentRow[]) {
  const turns = history.filter(isTurn);
  const index = turns.findIndex(({ id }) => id === row.id);
  const next = turns[index + 1];
  if (index < 0 || !next || (index === 0 && row.kind === 'hire')) return;
  throw refused(
    'followed',
    `Their ${next.kind} from ${describeDay(next.effective)} depends on this one.`,
  );
}
