import type { Skipped } from '@groupware/core/imports';
import type { Role } from '@groupware/core/people';
import { PAY_FIELDS, STAFF_FIELDS } from '@groupware/core/staffImport';
import type { StaffChange, StaffField, StaffValues } from '@groupware/core/staffImport';
import type { Workspace } from '@groupware/core/workspace';
import { quoted } from '../../platform/sheets/cells';
import { personFinder } from '../../platform/sheets/names';
import { toE164 } from '../auth';
import type { Known, Roster } from './roster';
import { headingOf } from './sheet/columns';
import type { StaffRow } from './sheet/read';

/** One row's effect. */
export interface Step {
  row: number;
  person: Known;
  /** Only the values that differ. The manager is an address. */
  changes: StaffValues;
}

export const isNew = ({ person }: Step) => !person.userId && !person.inviteId;

const fieldsOf = (values: StaffValues) => STAFF_FIELDS.filter((field) => field in values);

/** What a sheet would do to a workspace. It writes nothing. */
export class StaffPlan {
  readonly steps: Step[];
  readonly skipped: Skipped[] = [];
  private readonly byEmail: Map<string, Step>;

  constructor(
    rows: (StaffRow | Skipped)[],
    readonly roster: Roster,
    private readonly context: { role: Role; workspace: Workspace },
  ) {
    const all = rows.flatMap((row) => this.admit(row) ?? []);
    this.byEmail = new Map(all.map((step) => [step.person.email, step]));
    this.findManagers(all);
    for (const step of all) {
      this.findDepartment(step);
      this.checkPay(step);
      this.keepWhatIsSet(step);
    }
    this.breakLoops(all);
    this.steps = all.filter((step) => isNew(step) || fieldsOf(step.changes).length > 0);
    this.skipped.sort((a, b) => a.row - b.row);
  }

  describe(step: Step): StaffChange {
    const { row, person, changes } = step;
    const named = ({ manager, ...values }: StaffValues) =>
      manager ? { ...values, manager: this.valueOf(manager, 'name') ?? manager } : values;
    const before = Object.entries(person.values).filter(([field]) => field in changes);
    return {
      row,
      email: person.email,
      name: this.valueOf(person.email, 'name') ?? null,
      isNew: isNew(step),
      before: named(Object.fromEntries(before)),
      after: named(changes),
    };
  }

  /** As it will be after the import. */
  private valueOf(email: string, field: 'name' | 'manager') {
    return this.byEmail.get(email)?.changes[field] ?? this.roster.people.get(email)?.values[field];
  }

  private leaveOut({ row, changes }: Step, field: StaffField, reason: string) {
    delete changes[field];
    this.skipped.push({ row, field: headingOf(field), reason });
  }

  private admit(read: StaffRow | Skipped): Step | undefined {
    if (!('email' in read)) return void this.skipped.push(read);
    const { row, email, values, leftOut } = read;
    const known = this.roster.people.get(email);
    if (known?.hasLeft) {
      this.skipped.push({ row, reason: `${email} belongs to ${known.values.name}, who has left.` });
    } else if (!known && this.context.role !== 'admin') {
      this.skipped.push({
        row,
        reason: 'They are not in this workspace, and only an admin can invite.',
      });
    } else {
      this.skipped.push(...leftOut);
      return { row, person: known ?? { email, values: {}, settled: [] }, changes: { ...values } };
    }
  }

  private findManagers(steps: Step[]) {
    const present = [...this.roster.people.values()].filter(({ hasLeft }) => !hasLeft);
    const emails = new Set([...present.map(({ email }) => email), ...this.byEmail.keys()]);
    const find = personFinder(
      [...emails].map((email) => ({ email, name: this.valueOf(email, 'name') })),
    );
    for (const step of steps) {
      const { manager: cell } = step.changes;
      if (!cell) continue;
      const [manager, ...others] = find(cell);
      const fault = manager
        ? 'fits several people. Write their e-mail address'
        : 'is nobody in this sheet or this workspace';
      if (manager && others.length === 0) step.changes.manager = manager.email;
      else this.leaveOut(step, 'manager', `Manager ${quoted(cell)} ${fault}.`);
    }
  }

  private findDepartment(step: Step) {
    const { department: cell } = step.changes;
    if (!cell) return;
    const found = this.roster.departments.resolve(cell);
    if ('path' in found) step.changes.department = found.path;
    else this.leaveOut(step, 'department', `Department ${quoted(cell)} ${found.fault}.`);
  }

  private checkPay(step: Step) {
    const given = PAY_FIELDS.filter((field) => field in step.changes);
    const fault = this.faultOfPay(step);
    if (!fault || !given[0]) return;
    for (const field of given) delete step.changes[field];
    this.leaveOut(step, given[0], fault);
  }

  private faultOfPay({ person, changes }: Step) {
    if (this.context.role !== 'hr') return 'Pay is read only when HR imports the sheet.';
    // Admins hold the links, and could join in someone's place to see what they earn.
    if (!person.userId)
      return 'Pay is read only once they have joined. Import the sheet again then.';
    const base = changes.baseMonthly ?? person.values.baseMonthly;
    if (base === undefined) return 'Pay needs a monthly base.';
  }

  private keepWhatIsSet(step: Step) {
    const { person, changes } = step;
    for (const field of fieldsOf(changes)) {
      if (this.isSame(field, changes[field], person.values[field])) delete changes[field];
      else if (person.settled.includes(field)) {
        const reason = `${headingOf(field)} differs from what is set, which stays. Change it on their page.`;
        this.leaveOut(step, field, reason);
      }
    }
  }

  private isSame(field: StaffField, a: unknown, b: unknown) {
    if (a === b || field !== 'mobile' || typeof a !== 'string' || typeof b !== 'string')
      return a === b;
    const dialled = (number: string) => toE164(number, this.context.workspace) ?? number;
    return dialled(a) === dialled(b);
  }

  /** The later row of a loop gives way. Its old manager then stands again, which may close another. */
  private breakLoops(steps: Step[]) {
    const closesLoop = ({ person, changes }: Step) => {
      const above = new Set<string>();
      let email = changes.manager;
      for (; email && !above.has(email); email = this.valueOf(email, 'manager')) above.add(email);
      return above.has(person.email);
    };
    for (let step; (step = steps.findLast(closesLoop));) {
      this.leaveOut(step, 'manager', 'Nobody can report to themselves, or to someone under them.');
    }
  }
}
