import type { MailProgress } from '@groupware/core/auth';
import type { Role } from '@groupware/core/people';
import type { Migrations } from '../../platform/database/migrations';

export interface InviteRow {
  id: string;
  workspaceId: string;
  email: string;
  /** As a staff sheet gave it. */
  name: string | null;
  role: Role;
  departmentId: string | null;
  tokenHash: string;
  /** Sealed, so that an admin can copy the link again. */
  sealedToken: string;
  expiresAt: number;
  acceptedAt: number | null;
  /** The admin who made its present link. */
  issuedById: string | null;
  mailState: MailProgress['state'] | null;
  mailFailure: string | null;
}

declare module '../../platform/database' {
  interface Tables {
    invites: InviteRow;
  }
}

export const migrations: Migrations = {
  async '050-invites'(schema) {
    await schema.createTable('invites', {
      id: 'text primary key',
      workspaceId: 'text not null references workspaces',
      email: 'text not null',
      role: 'text not null',
      departmentId: 'text references departments on delete set null',
      tokenHash: 'text not null unique',
      sealedToken: 'text not null',
      expiresAt: 'bigint not null',
      acceptedAt: 'bigint',
    });
    await schema.createIndex('invites', ['workspaceId', 'email'], { unique: true });
    await schema.createIndex('invites', ['workspaceId', 'id']);
  },

  async '232-invite-progress'(schema) {
    await schema.addColumn('invites', 'issuedById', 'text references users');
    await schema.addColumn('invites', 'mailState', 'text');
    await schema.addColumn('invites', 'mailFailure', 'text');
  },

  async '300-invite-names'(schema) {
    await schema.addColumn('invites', 'name', 'text');
  },
};
