import type { Day } from '@groupware/core/time';
import type { Bit } from '../../platform/database';
import type { Migrations } from '../../platform/database/migrations';

export interface AttendanceRow {
  id: string;
  workspaceId: string;
  userId: string;
  date: Day;
  clockIn: number;
  clockOut: number | null;
  minutes: number | null;
  lat: number | null;
  lng: number | null;
  accuracy: number | null;
  outsideSite: Bit;
  correctedById: string | null;
  correctionNote: string | null;
}

declare module '../../platform/database' {
  interface Tables {
    attendanceRecords: AttendanceRow;
  }
}

export const migrations: Migrations = {
  async '130-attendance'(schema) {
    await schema.createTable('attendanceRecords', {
      id: 'text primary key',
      workspaceId: 'text not null references workspaces',
      userId: 'text not null references users',
      date: 'text not null',
      clockIn: 'bigint not null',
      clockOut: 'bigint',
      minutes: 'smallint',
      lat: 'double precision',
      lng: 'double precision',
      outsideSite: 'smallint not null',
      correctedById: 'text references users',
      correctionNote: 'text',
    });
    await schema.createIndex('attendanceRecords', ['userId', 'date'], { unique: true });
    await schema.createIndex('attendanceRecords', ['workspaceId', 'date']);
    await schema.createIndex('attendanceRecords', ['workspaceId', 'clockOut', 'clockIn', 'id']);
  },
  '190-clock-in-accuracy': (schema) =>
    schema.addColumn('attendanceRecords', 'accuracy', 'double precision'),
};
