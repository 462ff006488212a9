import type { PersonRef } from '@groupware/core/people';
import type { Day } from '@groupware/core/time';
import { addDays } from '@groupware/core/time';
import type { Scope } from '../../platform/work';
import { everyUser } from '../people';
import { standingAppointments } from './reading';
import type { AppointmentRow } from './tables';

export interface Employment {
  user: PersonRef;
  /** Their first day, if it is in the month. */
  hiredOn: Day | null;
  /** Their last working day, if it is in the month. */
  lastDay: Day | null;
  /** Whether they are employed on a day of the month. A scheduled exit counts. */
  covers: (day: Day) => boolean;
}

/**
 * Those employed on any day of a month (`YYYY-MM`), by name, leavers included: of a whole workspace,
 * or one person in it. Joining the workspace is not being hired: without a hire appointment, someone
 * has always been employed.
 */
export async function employedIn(
  scope: Scope,
  whose: { workspaceId: string } | { userId: string },
  month: string,
) {
  const turns = await standingAppointments(scope)
    .where((appointment) => appointment.and(whose))
    .where('kind', 'in', ['hire', 'exit'])
    .execute();
  const byUser = new Map<string, AppointmentRow[]>();
  for (const turn of turns) byUser.set(turn.userId, [...(byUser.get(turn.userId) ?? []), turn]);

  const inMonth = (day: Day | undefined) => (day?.startsWith(month) ? day : null);
  const everyone = await everyUser(scope.db)
    .where((user) => user.and('userId' in whose ? { id: whose.userId } : whose))
    .clearSelect()
    .select(['id', 'name'])
    .orderBy('sortName')
    .orderBy('id')
    .execute();
  return everyone.flatMap((user): Employment[] => {
    const spells = spellsOf(byUser.get(user.id) ?? []).filter(
      ({ first, last }) => (!first || first <= `${month}-31`) && (!last || last >= `${month}-01`),
    );
    if (spells.length === 0) return [];
    const hiredOn = spells.map(({ first }) => inMonth(first)).find(Boolean) ?? null;
    const lastDay = spells.map(({ last }) => inMonth(last)).find(Boolean) ?? null;
    const covers = (day: Day) =>
      spells.some(({ first = day, last = day }) => first <= day && day <= last);
    return [{ user, hiredOn, lastDay, covers }];
  });
}

/** Unbroken stretches of employment, from someone's hires and exits in order. */
function spellsOf(turns: AppointmentRow[]) {
  const spells: { first?: Day; last?: Day }[] = turns[0]?.kind === 'hire' ? [] : [{}];
  for (const { kind, effective } of turns) {
    const current = spells.at(-1);
    if (kind === 'hire') spells.push({ first: effective });
    else if (current) current.last = addDays(effective, -1);
  }
  return spells;
}
