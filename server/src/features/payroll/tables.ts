import type { Month } from '@groupware/core/months';
import type { PayChange, PayrollSettings, Payslip } from '@groupware/core/payroll';
import type { Bit } from '../../platform/database';
import type { Migrations } from '../../platform/database/migrations';
import { datePayItems } from './datingMigration';

export interface PayslipRow extends Omit<Payslip, 'user' | 'publishedAt' | 'replaced'> {
  workspaceId: string;
  /** The person's folded name, which a month's list is ordered by. */
  sortName: string;
  publishedAt: number | null;
  replaced: Bit;
}

export interface PayChangeRow extends Omit<PayChange, 'by' | 'at'> {
  workspaceId: string;
  userId: string;
  byId: string | null;
  at: number | null;
}

interface MonthRow {
  workspaceId: string;
  month: Month;
  ranAt: number;
  /** What its last run took off. It is final once the month has a published payslip. */
  unpaidBreakMin: number;
  /** Its published payslips were found right, and nothing has changed since. */
  settled: Bit;
}

declare module '../../platform/database' {
  interface Tables {
    payChanges: PayChangeRow;
    payrollSettings: PayrollSettings & { workspaceId: string };
    payrollMonths: MonthRow;
    payslips: PayslipRow;
    discardedDrafts: { workspaceId: string; month: Month; userId: string };
  }
}

export const migrations: Migrations = {
  async '150-payroll'(schema) {
    const owner = {
      workspaceId: 'text not null references workspaces',
      userId: 'text not null references users',
    };
    const rates = {
      baseMonthly: 'bigint not null',
      hourlyOvertimeRate: 'bigint not null',
      deductionRate: 'double precision not null',
    };
    await schema.createTable('payProfiles', { ...owner, ...rates }, { primaryKey: ['userId'] });
    await schema.createIndex('payProfiles', ['workspaceId']);
    await schema.createTable(
      'payrollMonths',
      { workspaceId: owner.workspaceId, month: 'text not null', ranAt: 'bigint not null' },
      { primaryKey: ['workspaceId', 'month'] },
    );
    await schema.createTable('payslips', {
      id: 'text primary key',
      ...owner,
      sortName: 'text not null',
      month: 'text not null',
      currency: 'text',
      ...rates,
      overtimeMinutes: 'bigint not null',
      unpaidDays: 'double precision not null',
      base: 'bigint not null',
      baseNote: 'text',
      overtime: 'bigint not null',
      unpaidLeaveDeduction: 'bigint not null',
      deductions: 'bigint not null',
      net: 'bigint not null',
      state: 'text not null',
      publishedAt: 'bigint',
      replacesId: 'text',
      replaced: 'smallint not null',
    });
    await schema.createIndex('payslips', ['userId', 'month', 'id']);
    await schema.createIndex('payslips', ['workspaceId', 'month', 'sortName', 'id']);
  },

  async '335-payroll-runs'(schema) {
    const workspaceId = 'text not null references workspaces';
    await schema.addColumn('payslips', 'writeOff', 'bigint not null default 0');
    await schema.addColumn('payrollMonths', 'unpaidBreakMin', 'smallint not null default 0');
    await schema.addColumn('payrollMonths', 'settled', 'smallint not null default 0');
    await schema.createTable(
      'payrollSettings',
      { workspaceId, unpaidBreakMin: 'smallint not null' },
      { primaryKey: ['workspaceId'] },
    );
    await schema.createTable(
      'discardedDrafts',
      { workspaceId, month: 'text not null', userId: 'text not null references users' },
      { primaryKey: ['workspaceId', 'month', 'userId'] },
    );
  },

  '336-pay-changes': datePayItems,
};
