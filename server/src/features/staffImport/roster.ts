import { yearOf } from '@groupware/core/months';
import { PAY_FIELDS } from '@groupware/core/staffImport';
import type { StaffField, StaffValues } from '@groupware/core/staffImport';
import type { Day } from '@groupware/core/time';
import type { Acting, Scope } from '../../platform/work';
import { standingAppointments } from '../appointments';
import { loadBalances } from '../leave';
import { openInvites } from '../onboarding';
import { loadPayItems } from '../payroll';
import { everyUser, ownDepartments } from '../people';
import { DepartmentTree } from './departmentTree';
import type { Details } from './tables';

/** Someone in the workspace, or invited to it. */
export interface Known {
  email: string;
  userId?: string;
  inviteId?: string;
  hasLeft?: boolean;
  /** As they stand. The manager is an address. */
  values: StaffValues;
  /** Those that a sheet may not replace. */
  settled: StaffField[];
}

export interface Roster {
  people: Map<string, Known>;
  departments: DepartmentTree;
}

const withoutNulls = (values: { [Field in StaffField]?: StaffValues[Field] | null }): StaffValues =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => (value ?? null) !== null));

/** All that a sheet is compared with, in a few queries whatever its length. */
export async function loadRoster(scope: Acting<Scope>, today: Day): Promise<Roster> {
  const departments = new DepartmentTree(await ownDepartments(scope).execute());
  const everyone = [
    ...(await loadInvitees(scope, departments)),
    ...(await loadUsers(scope, departments, today)),
  ];
  const people = new Map(everyone.map((known) => [known.email, known]));
  const lines = await scope.db
    .selectFrom('awaitedManagers')
    .selectAll()
    .where('workspaceId', '=', scope.actor.workspaceId)
    .execute();
  for (const { email, managerEmail } of lines) {
    Object.assign(people.get(email)?.values ?? {}, { manager: managerEmail });
  }
  return { people, departments };
}

async function loadInvitees(scope: Acting<Scope>, departments: DepartmentTree) {
  const awaited = await scope.db
    .selectFrom('awaitedProfiles')
    .select(['email', 'details'])
    .where('workspaceId', '=', scope.actor.workspaceId)
    .execute();
  const carried = new Map(awaited.map(({ email, details }) => [email, details]));
  return (await openInvites(scope)).map(({ id, email, name, ...invite }): Known => {
    const { departmentId, ...details } = JSON.parse(carried.get(email) ?? '{}') as Details;
    const department = departments.pathById(invite.departmentId ?? departmentId);
    return {
      email,
      inviteId: id,
      values: withoutNulls({ ...details, name, department }),
      settled: [],
    };
  });
}

async function loadUsers(scope: Acting<Scope>, departments: DepartmentTree, today: Day) {
  const { workspaceId, role } = scope.actor;
  const users = await everyUser(scope.db)
    .select('exitedAt')
    .where('workspaceId', '=', workspaceId)
    .execute();
  const emails = new Map<string | null, string>(users.map(({ id, email }) => [id, email]));
  const turns = await standingAppointments(scope)
    .where('workspaceId', '=', workspaceId)
    .where('kind', 'in', ['hire', 'exit'])
    .execute();
  const hires = new Map(
    turns.flatMap(({ kind, userId, effective }) => (kind === 'hire' ? [[userId, effective]] : [])),
  );
  const exited = new Set(turns.flatMap(({ kind, userId }) => (kind === 'exit' ? userId : [])));
  const balanceOf = await loadBalances(scope, yearOf(today));
  const payOf = role === 'hr' ? await loadPayItems(scope, { workspaceId }) : undefined;

  return users.map((user): Known => {
    const { id, email, name, position, duties, mobile, extension } = user;
    const [balance, pay] = [balanceOf(id), payOf?.(id)];
    const values = withoutNulls({
      ...{ name, position, duties, mobile, extension, ...pay },
      department: departments.pathById(user.departmentId),
      manager: emails.get(user.managerId),
      hiredOn: hires.get(id),
      leaveGranted: balance.granted,
      leaveUsed: balance.used,
    });
    const settled: StaffField[] = pay ? [...PAY_FIELDS] : [];
    if (balance.hasOwnGrant) settled.push('leaveGranted');
    if (balance.used > 0) settled.push('leaveUsed');
    // With an exit on record, another first day could as well be a return.
    if (exited.has(id)) settled.push('hiredOn');
    return { email, userId: id, hasLeft: user.exitedAt !== null, values, settled };
  });
}
