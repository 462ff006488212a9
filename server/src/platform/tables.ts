import type { Migrations } from './database/migrations';

export interface JobRow {
  key: string;
  kind: string;
  runAt: number;
  payload: string;
  attempts: number;
}

declare module './database' {
  interface Tables {
    jobs: JobRow;
    counters: { key: string; count: number; expiresAt: number };
    idempotencyKeys: { key: string; answer: string; expiresAt: number };
  }
}

export const platformMigrations: Migrations = {
  async '001-platform'(schema) {
    await schema.createTable('jobs', {
      key: 'text primary key',
      kind: 'text not null',
      runAt: 'bigint not null',
      payload: 'text not null',
      attempts: 'bigint not null',
    });
    await schema.createIndex('jobs', ['runAt']);
    await schema.createTable('counters', {
      key: 'text primary key',
      count: 'bigint not null',
      expiresAt: 'bigint not null',
    });
    await schema.createTable('idempotencyKeys', {
      key: 'text primary key',
      answer: 'text not null',
      expiresAt: 'bigint not null',
    });
  },
};
