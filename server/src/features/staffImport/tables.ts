import type { Day } from '@groupware/core/time';
import type { Migrations } from '../../platform/database/migrations';

/** What a sheet says of someone, with their department looked up. Never their pay. */
export interface Details {
  departmentId?: string;
  position?: string;
  duties?: string;
  mobile?: string;
  extension?: string;
  hiredOn?: Day;
  leaveGranted?: number;
  leaveUsed?: number;
}

/** Kept by address and not by invite, so that it outlives an expired or replaced link. */
export interface AwaitedProfile {
  workspaceId: string;
  email: string;
  /** JSON: `Details`. */
  details: string;
  leaveYear: number;
  importerId: string;
}

/** A reporting line that waits for one of its two people to join. */
export interface AwaitedManager {
  workspaceId: string;
  email: string;
  managerEmail: string;
}

declare module '../../platform/database' {
  interface Tables {
    awaitedProfiles: AwaitedProfile;
    awaitedManagers: AwaitedManager;
  }
}

export const migrations: Migrations = {
  async '301-staff-import'(schema) {
    const person = { workspaceId: 'text not null references workspaces', email: 'text not null' };
    const options = { primaryKey: ['workspaceId', 'email'] };
    await schema.createTable(
      'awaitedProfiles',
      {
        ...person,
        details: 'text not null',
        leaveYear: 'smallint not null',
        importerId: 'text not null references users',
      },
      options,
    );
    await schema.createTable(
      'awaitedManagers',
      { ...person, managerEmail: 'text not null' },
      options,
    );
    await schema.createIndex('awaitedManagers', ['workspaceId', 'managerEmail']);
  },
};
