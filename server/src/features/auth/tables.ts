import type { MfaMethod } from '@groupware/core/auth';
import type { Bit } from '../../platform/database';
import type { Migrations } from '../../platform/database/migrations';

export interface AccountRow {
  userId: string;
  passwordHash: string;
  /** The one counter of wrong codes, whatever the method, challenge or device. */
  wrongCodes: number;
  lockedUntil: number | null;
}

export interface SessionRow {
  id: string;
  userId: string;
  tokenHash: string;
  passedSecondFactor: Bit;
  createdAt: number;
  authenticatedAt: number;
  lastSeenAt: number;
}

export interface FactorRow {
  userId: string;
  method: MfaMethod;
  /** Sealed. */
  secret: string;
  /** The authenticator's last accepted 30-second step. */
  lastStep: number;
}

export interface ChallengeRow {
  idHash: string;
  userId: string;
  purpose: 'sign_in' | 'enroll';
  /** The factor being enrolled, which is inactive until a code confirms it. */
  pendingMethod: MfaMethod | null;
  pendingSecret: string | null;
  /** The session that asked to enrol, which the confirmation replaces. */
  sessionId: string | null;
  expiresAt: number;
}

declare module '../../platform/database' {
  interface Tables {
    accounts: AccountRow;
    sessions: SessionRow;
    factors: FactorRow;
    challenges: ChallengeRow;
    recoveryCodes: { userId: string; codeHash: string; used: Bit };
    socketTickets: { ticketHash: string; sessionId: string; expiresAt: number };
  }
}

export const migrations: Migrations = {
  async '040-auth'(schema) {
    await schema.createTable('accounts', {
      userId: 'text primary key references users',
      passwordHash: 'text not null',
      wrongCodes: 'smallint not null',
      lockedUntil: 'bigint',
    });
    await schema.createTable('sessions', {
      id: 'text primary key',
      userId: 'text not null references users',
      tokenHash: 'text not null unique',
      passedSecondFactor: 'smallint not null',
      createdAt: 'bigint not null',
      authenticatedAt: 'bigint not null',
      lastSeenAt: 'bigint not null',
    });
    await schema.createIndex('sessions', ['userId']);
    await schema.createTable(
      'factors',
      {
        userId: 'text not null references users',
        method: 'text not null',
        secret: 'text not null',
        lastStep: 'bigint not null',
      },
      { primaryKey: ['userId', 'method'] },
    );
    await schema.createTable('challenges', {
      idHash: 'text primary key',
      userId: 'text not null references users',
      purpose: 'text not null',
      pendingMethod: 'text',
      pendingSecret: 'text',
      sessionId: 'text references sessions on delete cascade',
      expiresAt: 'bigint not null',
    });
    await schema.createIndex('challenges', ['userId']);
    await schema.createIndex('challenges', ['sessionId']);
    await schema.createTable(
      'recoveryCodes',
      {
        userId: 'text not null references users',
        codeHash: 'text not null',
        used: 'smallint not null',
      },
      { primaryKey: ['userId', 'codeHash'] },
    );
    await schema.createTable('socketTickets', {
      ticketHash: 'text primary key',
      sessionId: 'text not null',
      expiresAt: 'bigint not null',
    });
  },
};
