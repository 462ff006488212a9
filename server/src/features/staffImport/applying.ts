import { PAY_FIELDS } from '@groupware/core/staffImport';
import type { StaffValues } from '@groupware/core/staffImport';
import { inBatches } from '../../platform/database';
import { asInserted } from '../../platform/database/updates';
import type { Acting, Work } from '../../platform/work';
import { createAppointment } from '../appointments';
import { changeBalance } from '../leave';
import { describeInvitees, issueInvites } from '../onboarding';
import { changePayProfile } from '../payroll';
import { changeUser, markOrgChartStale } from '../people';
import type { DepartmentTree } from './departmentTree';
import type { StaffPlan, Step } from './plan';
import { awaitManagers } from './reportingLines';
import type { Details } from './tables';

const definedOf = <Values extends object>(values: Values) =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined)) as Values;

const hasAny = (values: object) => Object.keys(values).length > 0;

function detailsOf(values: StaffValues, departments: DepartmentTree): Details {
  const { position, duties, mobile, extension, hiredOn, leaveGranted, leaveUsed } = values;
  const departmentId = departments.idByPath(values.department);
  return definedOf({
    departmentId,
    position,
    duties,
    mobile,
    extension,
    hiredOn,
    leaveGranted,
    leaveUsed,
  });
}

/** Needs the workspace's lock, held since the plan's roster was loaded. */
export async function applyPlan(
  work: Acting<Work>,
  { steps, roster }: StaffPlan,
  leaveYear: number,
) {
  const { departments } = roster;
  await departments.createNew(work);
  const invitees = steps.filter(({ person }) => !person.userId);
  await invite(work, invitees, departments, leaveYear);

  for (const { person, changes } of steps) {
    if (!person.userId) continue;
    const details = definedOf({ ...detailsOf(changes, departments), name: changes.name });
    await applyDetails(work, person.userId, details, leaveYear);
    const pay = definedOf(Object.fromEntries(PAY_FIELDS.map((field) => [field, changes[field]])));
    if (hasAny(pay)) await changePayProfile(work, person.userId, pay);
  }
  await awaitManagers(
    work,
    steps.flatMap(({ person: { email }, changes: { manager } }) =>
      manager ? { email, managerEmail: manager } : [],
    ),
  );
  if (invitees.length < steps.length) markOrgChartStale(work, work.actor.workspaceId);
}

/** Through the same functions as the forms, so that whatever follows a change follows here too. */
export async function applyDetails(
  work: Acting<Work>,
  userId: string,
  { hiredOn, leaveGranted, leaveUsed, ...profile }: Details & { name?: string },
  leaveYear: number,
) {
  if (hiredOn) await createAppointment(work, { userId, kind: 'hire', effective: hiredOn });
  if (hasAny(profile)) await changeUser(work, userId, profile);
  const balance = definedOf({ granted: leaveGranted, used: leaveUsed });
  if (hasAny(balance)) await changeBalance(work, userId, leaveYear, balance);
}

async function invite(
  work: Acting<Work>,
  steps: Step[],
  departments: DepartmentTree,
  leaveYear: number,
) {
  const { id: importerId, workspaceId } = work.actor;
  for (const batch of inBatches(steps, 200)) {
    const invitees = batch.map((step) => {
      const { email, inviteId, values } = step.person;
      const { name = null, ...merged } = { ...values, ...step.changes };
      const details = detailsOf(merged, departments);
      return {
        email,
        inviteId,
        details,
        shown: { name, departmentId: details.departmentId ?? null },
      };
    });
    await issueInvites(
      work,
      invitees.flatMap(({ inviteId, email, shown }) =>
        inviteId ? [] : { email, role: 'employee', ...shown },
      ),
    );
    await describeInvitees(
      work,
      invitees.flatMap(({ inviteId: id, shown }) => (id ? { id, ...shown } : [])),
    );
    await work.db
      .insertInto('awaitedProfiles')
      .values(
        invitees.map(({ email, details }) => ({
          workspaceId,
          email,
          details: JSON.stringify(details),
          leaveYear,
          importerId,
        })),
      )
      .onConflict((earlier) =>
        earlier
          .columns(['workspaceId', 'email'])
          .doUpdateSet(asInserted(['details', 'leaveYear', 'importerId'])),
      )
      .execute();
  }
}
