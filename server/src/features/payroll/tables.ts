import type { Month } from '@groupware/core/months';
import type { PayProfile, Payslip } from '@groupware/core/payroll';
import type { Bit } from '../../platform/database';
import type { Migrations } from '../../platform/database/migrations';

export interface PayslipRow extends Omit<Payslip, 'user' | 'publishedAt' | 'replaced'> {
  workspaceId: string;
  /** The person's folded name, which a month's list is ordered by. */
  sortName: string;
  publishedAt: number | null;
  replaced: Bit;
}

declare module '../../platform/database' {
  interface Tables {
    payProfiles: PayProfile & { workspaceId: string };
    payrollMonths: { workspaceId: string; month: Month; ranAt: number };
    payslips: PayslipRow;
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
};
