import type { ApprovalState, ApprovalStep } from '@groupware/core/approvals';
import type { Migrations } from '../../platform/database/migrations';

export interface ApprovalRow {
  id: string;
  authorId: string;
  title: string;
  body: string;
  state: ApprovalState;
  createdAt: number;
  submittedAt: number | null;
  /** The approver whose turn it is. It follows from the steps, and indexes "Waiting for me". */
  waitingOnId: string | null;
}

export interface StepRow extends Pick<ApprovalStep, 'approverId' | 'decision' | 'comment'> {
  approvalId: string;
  position: number;
  at: number | null;
}

declare module '../../platform/database' {
  interface Tables {
    approvals: ApprovalRow;
    approvalSteps: StepRow;
  }
}

export const migrations: Migrations = {
  async '110-approvals'(schema) {
    await schema.createTable('approvals', {
      id: 'text primary key',
      authorId: 'text not null references users',
      title: 'text not null',
      body: 'text not null',
      state: 'text not null',
      createdAt: 'bigint not null',
      submittedAt: 'bigint',
      waitingOnId: 'text references users',
    });
    await schema.createIndex('approvals', ['authorId', 'id']);
    await schema.createIndex('approvals', ['waitingOnId', 'id']);
    await schema.createTable(
      'approvalSteps',
      {
        approvalId: 'text not null references approvals on delete cascade',
        position: 'smallint not null',
        approverId: 'text not null references users',
        decision: 'text not null',
        comment: 'text',
        at: 'bigint',
      },
      { primaryKey: ['approvalId', 'position'] },
    );
    await schema.createIndex('approvalSteps', ['approverId', 'approvalId']);
  },
};
