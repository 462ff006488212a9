import type { Bit } from '../../platform/database';
import type { Migrations } from '../../platform/database/migrations';

export interface SeatRow {
  id: string;
  roomId: string;
  userId: string;
  connectionId: string;
  camera: Bit;
  mic: Bit;
  /** A process that dies closes no socket, so a seat also lapses unless it is renewed. */
  expiresAt: number;
}

declare module '../../platform/database' {
  interface Tables {
    meetingSeats: SeatRow;
  }
}

export const migrations: Migrations = {
  async '075-meetings'(schema) {
    await schema.createTable('meetingSeats', {
      id: 'text primary key',
      roomId: 'text not null references rooms',
      userId: 'text not null references users',
      connectionId: 'text not null unique',
      camera: 'smallint not null',
      mic: 'smallint not null',
      expiresAt: 'bigint not null',
    });
    await schema.createIndex('meetingSeats', ['roomId', 'userId'], { unique: true });
  },
};
