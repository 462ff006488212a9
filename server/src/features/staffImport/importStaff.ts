import type { FileQuery, Skipped } from '@groupware/core/imports';
import { yearOf } from '@groupware/core/months';
import type { StaffImportResult } from '@groupware/core/staffImport';
import { wallClock } from '../../platform/clock';
import { Reader } from '../../platform/imports/reader';
import { spooled } from '../../platform/imports/spool';
import { transactAs } from '../../platform/work';
import type { Acting, Scope, Work } from '../../platform/work';
import { lockAsAdmin } from '../onboarding';
import { getWorkspace, lockWorkspace } from '../workspace';
import { applyPlan } from './applying';
import { isNew, StaffPlan } from './plan';
import { loadRoster } from './roster';
import type { StaffJob, StaffRow } from './sheet/read';

const reader = new Reader<StaffJob, StaffRow | Skipped>({
  beside: import.meta.url,
  name: 'staffReader',
});

/** A preview does all that an import does, except write. */
export async function importStaff(
  scope: Acting<Scope>,
  request: { body?: unknown },
  { preview, ...choices }: FileQuery,
): Promise<StaffImportResult> {
  const { platform, actor } = scope;
  const workspace = await getWorkspace(scope, actor.workspaceId);
  const { day: today } = wallClock(scope.now, workspace.timeZone);
  const rows: (StaffRow | Skipped)[] = [];
  const summary = await spooled(request, platform.settings.dataDir, (file) =>
    reader.read({ ...choices, today, currency: workspace.currency }, file, (batch) =>
      rows.push(...batch),
    ),
  );

  async function planIn(within: Acting<Scope>) {
    const plan = new StaffPlan(rows, await loadRoster(within, today), {
      role: actor.role,
      workspace,
    });
    const added = plan.steps.filter(isNew).length;
    const result: StaffImportResult = {
      added,
      updated: plan.steps.length - added,
      skipped: plan.skipped,
      changes: plan.steps.map((step) => plan.describe(step)),
      newDepartments: plan.roster.departments.newPaths,
      mailed: Boolean(platform.senders.mail),
      ...summary,
    };
    return { plan, result };
  }

  if (preview === 'true') return (await planIn(scope)).result;
  return transactAs(scope, async (transaction) => {
    const work = { ...scope, ...withoutRepeatedSignals(transaction) };
    await (actor.role === 'admin' ? lockAsAdmin(work) : lockWorkspace(work, workspace.id));
    const { plan, result } = await planIn(work);
    await applyPlan(work, plan, yearOf(today));
    return result;
  });
}

/** Each person's change tells every open app to fetch the same lists again. Once is enough. */
function withoutRepeatedSignals(work: Work): Work {
  const sent = new Set<string>();
  return {
    ...work,
    broadcast(signal, payload) {
      const key = signal.name + JSON.stringify(payload);
      if (!sent.has(key)) work.broadcast(signal, payload);
      sent.add(key);
    },
  };
}
