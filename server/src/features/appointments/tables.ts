import type { Appointment } from '@groupware/core/appointments';
import { sql } from 'kysely';
import type { Migrations } from '../../platform/database/migrations';

export interface AppointmentRow extends Omit<
  Appointment,
  'user' | 'newDepartmentName' | 'newManagerName'
> {
  workspaceId: string;
  /** JSON: the reports that an applied exit passed on. */
  handover: string;
  /** The exit that cancelled it, and whose reversal brings it back. */
  cancelledById: string | null;
}

declare module '../../platform/database' {
  interface Tables {
    appointments: AppointmentRow;
    /** When a field that appointments set was last changed in some other way. */
    profileEdits: { userId: string; field: string; at: number };
  }
}

export const migrations: Migrations = {
  async '120-appointments'(schema) {
    await schema.createTable('appointments', {
      id: 'text primary key',
      workspaceId: 'text not null references workspaces',
      userId: 'text not null references users',
      kind: 'text not null',
      effective: 'text not null',
      newDepartmentId: 'text references departments',
      newPosition: 'text',
      state: 'text not null',
      handover: 'text not null',
    });
    await schema.createIndex('appointments', ['workspaceId', 'effective', 'id']);
    await schema.createIndex('appointments', ['workspaceId', 'state', 'effective', 'id']);
    await schema.createIndex('appointments', ['userId', 'effective', 'id']);
  },

  async '332-profile-edits'(schema) {
    await schema.addColumn('appointments', 'cancelledById', 'text');
    await schema.createTable(
      'profileEdits',
      { userId: 'text not null references users', field: 'text not null', at: 'bigint not null' },
      { primaryKey: ['userId', 'field'] },
    );
    // Nothing tells when a value that no appointment explains was set, so it counts as of today.
    const sources = { departmentId: 'newDepartmentId', position: 'newPosition' };
    for (const [field, source] of Object.entries(sources)) {
      const value = sql.ref(`users.${field}`);
      await sql`
        insert into "profileEdits" ("userId", field, at)
        select id, ${sql.lit(field)}, ${sql.lit(Date.now())} from users
        where ${value} is not null and not exists (
          select 1 from appointments
          where "userId" = users.id and state = 'applied' and ${sql.ref(source)} = ${value}
        )`.execute(schema.db);
    }
  },

  async '360-appointed-managers'(schema) {
    await schema.addColumn('appointments', 'newManagerId', 'text references users');
    // No appointment set today's managers, so they count as of today.
    await sql`
      insert into "profileEdits" ("userId", field, at)
      select id, 'managerId', ${sql.lit(Date.now())} from users where "managerId" is not null
    `.execute(schema.db);
  },
};
