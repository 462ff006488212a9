import type { Workspace } from '@groupware/core/workspace';
import type { Bit } from '../../platform/database';
import type { Migrations } from '../../platform/database/migrations';

export interface WorkspaceRow extends Omit<
  Workspace,
  'mfaRequired' | 'ownMobileEditable' | 'workSites' | 'workingDays'
> {
  mfaRequired: Bit;
  ownMobileEditable: Bit;
  /** JSON. */
  workSites: string;
  /** JSON. */
  workingDays: string;
  /** 1 on the server's first workspace. Unique, so two sign-ups cannot both be first. */
  isFirst: 1 | null;
}

declare module '../../platform/database' {
  interface Tables {
    workspaces: WorkspaceRow;
  }
}

export const migrations: Migrations = {
  async '010-workspaces'(schema) {
    await schema.createTable('workspaces', {
      id: 'text primary key',
      name: 'text not null',
      code: 'text not null unique',
      mfaRequired: 'smallint not null',
      ownMobileEditable: 'smallint not null',
      workSites: 'text not null',
      payDay: 'smallint not null',
      workingDays: 'text not null',
      timeZone: 'text not null',
      country: 'text',
      currency: 'text',
      isFirst: 'smallint unique',
    });
  },

  '320-factor-required-from': (schema) => schema.addColumn('workspaces', 'mfaRequiredFrom', 'text'),

  '331-region': (schema) => schema.addColumn('workspaces', 'region', 'text'),
};
