import type { Notification } from '@groupware/core/notifications';
import type { Bit } from '../../platform/database';
import type { Migrations } from '../../platform/database/migrations';

export interface NotificationRow extends Omit<Notification, 'read' | 'createdAt'> {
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
};
