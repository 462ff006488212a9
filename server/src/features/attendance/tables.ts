import type { Day } from '@groupware/core/time';
import { sql } from 'kysely';
import type { Bit } from '../../platform/database';
import type { Migrations } from '../../platform/database/migrations';

export interface AttendanceRow {
  id: string;
  workspaceId: string;
  userId: string;
  date: Day;
  timeZone: string;
  clockIn: number;
  clockOut: number | null;
  minutes: number | null;
  lat: number | null;
  lng: number | null;
  accuracy: number | null;
  outsideSite: Bit;
  correctedById: string | null;
  correctionNote: string | null;
  /** Set once its owner has been told, or has said, that the shift was left open. */
  abandoned: Bit;
  proposedOut: number | null;
}

/** A record as it was before `byId` corrected or removed it. */
export interface VersionRow {
  id: string;
  userId: string;
  date: Day;
  /** JSON: the whole `AttendanceRow`. */
  record: string;
  byId: string;
  note: string;
  at: number;
}

declare module '../../platform/database' {
  interface Tables {
    attendanceRecords: AttendanceRow;
    attendanceVersions: VersionRow;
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
  async '334-attendance-versions'(schema) {
    await schema.addColumn('attendanceRecords', 'timeZone', "text not null default 'UTC'");
    await sql`
      update "attendanceRecords" set "timeZone" = (
        select "timeZone" from workspaces where id = "attendanceRecords"."workspaceId"
      )`.execute(schema.db);
    await schema.addColumn('attendanceRecords', 'abandoned', 'smallint not null default 0');
    await schema.addColumn('attendanceRecords', 'proposedOut', 'bigint');
    await schema.createTable('attendanceVersions', {
      id: 'text primary key',
      userId: 'text not null references users',
      date: 'text not null',
      record: 'text not null',
      byId: 'text not null references users',
      note: 'text not null',
      at: 'bigint not null',
    });
    await schema.createIndex('attendanceVersions', ['userId', 'date', 'id']);
  },
};
