import type { Migrations } from '../../platform/database/migrations';
import type { NotificationRow } from '../notifications';

/** A notification, or a direct message, that may yet be mailed. Mailing it deletes it. */
export interface MissedItemRow extends Omit<NotificationRow, 'read'> {
  /** When it is next looked at. */
  dueAt: number;
}

declare module '../../platform/database' {
  interface Tables {
    missedItems: MissedItemRow;
  }
}

export const migrations: Migrations = {
  async '253-missed-items'(schema) {
    await schema.createTable('missedItems', {
      id: 'text primary key',
      userId: 'text not null references users',
      subject: 'text not null',
      kind: 'text not null',
      refId: 'text not null',
      byId: 'text',
      facts: 'text not null',
      createdAt: 'bigint not null',
      dueAt: 'bigint not null',
    });
    await schema.createIndex('missedItems', ['dueAt']);
    await schema.createIndex('missedItems', ['userId', 'createdAt']);
  },
};
