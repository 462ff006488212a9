import type { LeaveBalance, LeaveRequest, LeaveSettings } from '@groupware/core/leave';
import type { Day } from '@groupware/core/time';
import type { Bit } from '../../platform/database';
import type { Migrations } from '../../platform/database/migrations';

export interface LeaveRow extends Omit<
  LeaveRequest,
  'user' | 'approver' | 'can' | 'halfDay' | 'days' | 'createdAt'
> {
  workspaceId: string;
  halfDay: Bit;
  /** JSON: its working days, fixed at approval so that cancelling returns just what was taken. */
  dates: string;
  createdAt: number;
}

/** What a stored request's days are counted from. */
export const leaveOf = (row: Pick<LeaveRow, 'type' | 'halfDay' | 'dates'>) => ({
  type: row.type,
  halfDay: row.halfDay === 1,
  dates: JSON.parse(row.dates) as Day[],
});

declare module '../../platform/database' {
  interface Tables {
    leaveRequests: LeaveRow;
    leaveBalances: LeaveBalance;
    leaveSettings: LeaveSettings & { workspaceId: string };
  }
}

export const migrations: Migrations = {
  async '140-leave'(schema) {
    await schema.createTable('leaveRequests', {
      id: 'text primary key',
      workspaceId: 'text not null references workspaces',
      userId: 'text not null references users',
      type: 'text not null',
      start: 'text not null',
      end: 'text not null',
      halfDay: 'smallint not null',
      dates: 'text not null',
      reason: 'text not null',
      state: 'text not null',
      approverId: 'text not null references users',
      comment: 'text not null',
      createdAt: 'bigint not null',
    });
    await schema.createIndex('leaveRequests', ['userId', 'end', 'id']);
    await schema.createIndex('leaveRequests', ['approverId', 'state', 'end', 'id']);
    await schema.createIndex('leaveRequests', ['workspaceId', 'state', 'end', 'id']);
    await schema.createTable(
      'leaveBalances',
      {
        userId: 'text not null references users',
        year: 'smallint not null',
        granted: 'double precision not null',
        used: 'double precision not null',
      },
      { primaryKey: ['userId', 'year'] },
    );
    await schema.createTable('leaveSettings', {
      workspaceId: 'text primary key references workspaces',
      yearlyGrant: 'double precision not null',
    });
  },
};
