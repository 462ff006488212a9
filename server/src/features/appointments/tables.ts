import type { Appointment } from '@groupware/core/appointments';
import type { Migrations } from '../../platform/database/migrations';

export interface AppointmentRow extends Omit<Appointment, 'user' | 'newDepartmentName'> {
  workspaceId: string;
  /** JSON: the reports that an applied exit passed on. */
  handover: string;
}

declare module '../../platform/database' {
  interface Tables {
    appointments: AppointmentRow;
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
};
