import type { HandoverPlan } from '@groupware/core/appointments';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import type { Acting, Scope } from '../../platform/work';
import { countOpenApprovals } from '../approvals';
import { countLeaveToDecide } from '../leave';
import { findProfile, getUser, planExit } from '../people';
import { countGivenTodos } from '../todos';

/** Counts and no titles, since HR may not read the documents and to-dos themselves. */
async function planHandover(scope: Acting<Scope>, id: string): Promise<HandoverPlan> {
  await findProfile(scope, id);
  const { successor, moves } = await planExit(scope, await getUser(scope, id));
  return {
    successor: successor ? { id: successor.id, name: successor.name } : null,
    counts: {
      reports: moves.filter(({ managerId }) => managerId !== null).length,
      approvals: await countOpenApprovals(scope, id),
      leaveRequests: await countLeaveToDecide(scope, id),
      givenTodos: await countGivenTodos(scope, id),
    },
  };
}

/** Tells HR what an exit would pass on. Each feature does its own passing, on `userExited`. */
export const handover: Feature = {
  routes: [
    route('GET /people/:id/handover', (scope, { params }) => planHandover(scope, params.id)),
  ],
};
