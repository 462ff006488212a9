import type { Bit } from '../../platform/database';
import type { Migrations } from '../../platform/database/migrations';

interface FeedRow {
  userId: string;
  tokenHash: string;
  /** Of the session that made it. One that a password alone made ends when a factor is required. */
  passedSecondFactor: Bit;
  createdAt: number;
  lastReadAt: number | null;
}

declare module '../../platform/database' {
  interface Tables {
    calendarFeeds: FeedRow;
  }
}

export const migrations: Migrations = {
  '322-calendar-feeds': (schema) =>
    schema.createTable('calendarFeeds', {
      userId: 'text primary key references users',
      tokenHash: 'text not null unique',
      passedSecondFactor: 'smallint not null',
      createdAt: 'bigint not null',
      lastReadAt: 'bigint',
    }),
};
