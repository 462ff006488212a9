import { sql } from 'kysely';
import type { Migrations } from '../../platform/database/migrations';

const USER = 'text not null references users';
const WORKSPACE = 'text not null references workspaces';

export const migrations: Migrations = {
  async '040-accounts'(schema) {
    await schema.createTable('accounts', {
      userId: 'text primary key references users',
      passwordHash: 'text not null',
      wrongCodes: 'smallint not null',
      lockedUntil: 'bigint',
      wrongInARow: 'bigint not null',
      locksInARow: 'bigint not null',
      needsNewPassword: 'smallint not null',
      needsEnrollmentLink: 'smallint not null',
      emailCodesBarred: 'smallint not null',
      notice: 'text',
    });
    await schema.createIndex('accounts', ['lockedUntil']);
    await schema.createIndex('accounts', ['wrongInARow']);
    await schema.createTable('wrongPasswords', {
      key: 'text primary key',
      count: 'bigint not null',
      lastAt: 'bigint not null',
    });
    await schema.createTable('accountLinks', {
      tokenHash: 'text primary key',
      userId: USER,
      purpose: 'text not null',
      mailedTo: 'text',
      expiresAt: 'bigint not null',
    });
    await schema.createIndex('accountLinks', ['userId']);
  },

  async '041-sessions'(schema) {
    await schema.createTable('sessions', {
      id: 'text primary key',
      userId: USER,
      tokenHash: 'text not null unique',
      passedSecondFactor: 'smallint not null',
      device: 'text not null',
      address: 'text not null',
      createdAt: 'bigint not null',
      authenticatedAt: 'bigint not null',
      lastSeenAt: 'bigint not null',
    });
    await schema.createIndex('sessions', ['userId', 'id']);
    await schema.createTable('socketTickets', {
      ticketHash: 'text primary key',
      sessionId: 'text not null',
      expiresAt: 'bigint not null',
    });
  },

  async '042-second-factor'(schema) {
    await schema.createTable(
      'factors',
      {
        userId: USER,
        method: 'text not null',
        secret: 'text not null',
        lastStep: 'bigint not null',
      },
      { primaryKey: ['userId', 'method'] },
    );
    await schema.createIndex('factors', ['method', 'userId']);
    await schema.createTable(
      'recoveryCodes',
      { userId: USER, codeHash: 'text not null', used: 'smallint not null' },
      { primaryKey: ['userId', 'codeHash'] },
    );
    await schema.createTable('challenges', {
      idHash: 'text primary key',
      userId: USER,
      purpose: 'text not null',
      pendingMethod: 'text',
      pendingSecret: 'text',
      newPasswordHash: 'text',
      sessionId: 'text references sessions on delete cascade',
      expiresAt: 'bigint not null',
    });
    await schema.createIndex('challenges', ['userId']);
    await schema.createIndex('challenges', ['sessionId']);
    await schema.createTable('sentCodes', {
      id: 'text primary key',
      userId: USER,
      challengeHash: 'text not null',
      method: 'text not null',
      codeHash: 'text not null',
      used: 'smallint not null',
      sentAt: 'bigint not null',
    });
    await schema.createIndex('sentCodes', ['userId', 'sentAt']);
    await schema.createTable(
      'senders',
      {
        workspaceId: WORKSPACE,
        method: 'text not null',
        allowed: 'smallint not null',
        lastError: 'text',
        lastErrorAt: 'bigint',
      },
      { primaryKey: ['workspaceId', 'method'] },
    );
  },

  async '043-security-log'(schema) {
    await schema.createTable('securityEvents', {
      id: 'text primary key',
      workspaceId: WORKSPACE,
      category: 'text not null',
      kind: 'text not null',
      userId: 'text references users',
      byId: 'text references users',
      method: 'text',
      role: 'text',
      device: 'text',
      address: 'text',
      at: 'bigint not null',
      expiresAt: 'bigint',
    });
    await schema.createIndex('securityEvents', ['workspaceId', 'category', 'id']);
    await schema.createIndex('securityEvents', ['userId', 'id']);
    await schema.createIndex('securityEvents', ['expiresAt']);
  },

  async '230-link-issuers'(schema) {
    await schema.addColumn('accountLinks', 'issuedById', 'text references users');
    // A new link replaces the one before, so the log's last entry names its issuer.
    await sql`
      update "accountLinks" set "issuedById" = (
        select "byId" from "securityEvents"
        where "userId" = "accountLinks"."userId"
          and kind = case purpose when 'enroll' then 'factors_reset' else 'password_link_issued' end
        order by id desc limit 1
      ) where "mailedTo" is null`.execute(schema.db);
  },

  async '231-sending-on-record'(schema) {
    await schema.addColumn('securityEvents', 'email', 'text');
    await schema.addColumn('sentCodes', 'destinationHash', 'text');
    await schema.addColumn('challenges', 'onNewDevice', 'smallint not null default 0');
  },

  async '321-tries-and-reasons'(schema) {
    await schema.addColumn('sessions', 'wrongCodes', 'bigint not null default 0');
    await schema.addColumn('challenges', 'wrongCodes', 'bigint not null default 0');
    await schema.addColumn('challenges', 'authenticatorKey', 'text');
    await schema.addColumn('sentCodes', 'sessionId', 'text');
    await schema.addColumn('sentCodes', 'fate', "text not null default 'sent'");
    await schema.addColumn('accounts', 'recoveryCodesSaved', 'smallint not null default 1');
    await schema.createTable('endedSessions', {
      tokenHash: 'text primary key',
      reason: 'text not null',
      expiresAt: 'bigint not null',
    });
    await schema.createIndex('endedSessions', ['expiresAt']);
  },

  async '440-digits-of-sent-codes'(schema) {
    await schema.addColumn('sentCodes', 'digitsHash', 'text');
  },

  '330-log-detail': (schema) => schema.addColumn('securityEvents', 'detail', 'text'),
};
