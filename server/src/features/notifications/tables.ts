import type { Bit } from '../../platform/database';
import type { Migrations } from '../../platform/database/migrations';
import { replaceSentences } from './fromSentences';

export interface NotificationRow {
  id: string;
  userId: string;
  /** The type of record that `refId` names, as given to `defineNotifications`. */
  subject: string;
  kind: string;
  refId: string;
  /** Who did it. */
  byId: string | null;
  /** JSON. */
  facts: string;
  read: Bit;
  createdAt: number;
}

declare module '../../platform/database' {
  interface Tables {
    notifications: NotificationRow;
  }
}

export const migrations: Migrations = {
  async '030-notifications'(schema) {
    await schema.createTable('notifications', {
      id: 'text primary key',
      userId: 'text not null references users',
      kind: 'text not null',
      refId: 'text not null',
      title: 'text not null',
      body: 'text not null',
      link: 'text not null',
      read: 'smallint not null',
      createdAt: 'bigint not null',
    });
    await schema.createIndex('notifications', ['userId', 'id']);
    await schema.createIndex('notifications', ['userId', 'read']);
  },

  async '250-notification-references'(schema) {
    await schema.addColumn('notifications', 'subject', "text not null default ''");
    await schema.addColumn('notifications', 'byId', 'text');
    await schema.addColumn('notifications', 'facts', "text not null default '{}'");
    await replaceSentences(schema.db);
    for (const column of ['title', 'body', 'link']) {
      await schema.db.schema.alterTable('notifications').dropColumn(column).execute();
    }
    await schema.createIndex('notifications', ['refId', 'userId']);
    await schema.createIndex('notifications', ['read', 'createdAt']);
  },
};
