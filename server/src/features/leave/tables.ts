import type { LeaveBalance, LeaveRequest } from '@groupware/core/leave';
import type { Day } from '@groupware/core/time';
import { sql } from 'kysely';
import type { Bit } from '../../platform/database';
import type { Migrations } from '../../platform/database/migrations';

export interface LeaveRow extends Omit<
  LeaveRequest,
  'user' | 'approver' | 'can' | 'halfDay' | 'days' | 'createdAt'
> {
  workspaceId: string;
  halfDay: Bit;
  /** JSON: its working days, stored so that cancelling returns just what was taken. */
  dates: string;
  /** How many `dates` it was approved with, once holidays have changed them. */
  approvedLength: number | null;
  /** Whether its type drew on the balance when it was approved. */
  draws: Bit;
  /** The exit that cut it short, and as JSON what that changed. */
  cutById: string | null;
  beforeCut: string | null;
  createdAt: number;
}

/** What a stored request's days are counted from. */
export const leaveOf = (row: Pick<LeaveRow, 'halfDay' | 'dates'>) => ({
  halfDay: row.halfDay === 1,
  dates: JSON.parse(row.dates) as Day[],
});

declare module '../../platform/database' {
  interface Tables {
    leaveRequests: LeaveRow;
    leaveBalances: LeaveBalance & { grantedByHand: Bit };
    /** `drawsOnBalance` is JSON. */
    leaveSettings: { workspaceId: string; yearlyGrant: number; drawsOnBalance: string };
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

  async '333-leave-halves-and-grants'(schema) {
    await schema.addColumn('leaveRequests', 'half', 'text');
    await schema.addColumn('leaveRequests', 'approvedLength', 'smallint');
    await schema.addColumn('leaveRequests', 'draws', 'smallint not null default 1');
    await schema.addColumn('leaveRequests', 'cutById', 'text');
    await schema.addColumn('leaveRequests', 'beforeCut', 'text');
    await sql`update "leaveRequests" set draws = 0 where type = 'unpaid'`.execute(schema.db);
    const types = `text not null default '["annual","sick","other"]'`;
    await schema.addColumn('leaveSettings', 'drawsOnBalance', types);
    await schema.addColumn('leaveBalances', 'grantedByHand', 'smallint not null default 0');
    // Nothing tells who set a grant, so one that differs from the yearly grant is left alone.
    await sql`
      update "leaveBalances" set "grantedByHand" = 1
      where granted <> coalesce((
        select "yearlyGrant" from "leaveSettings" join users using ("workspaceId")
        where users.id = "leaveBalances"."userId"
      ), 15)`.execute(schema.db);
  },
};
