import type { Day } from '@groupware/core/time';
import type { Migrations } from '../../platform/database/migrations';

/** What a company has said about one day. Public holidays that it left alone have no row. */
export interface HolidayRow {
  workspaceId: string;
  date: Day;
  /** Null where a public holiday was removed. */
  name: string | null;
  /** Set on a change to a public holiday, which then holds only while this is the country. */
  country: string | null;
}

declare module '../../platform/database' {
  interface Tables {
    holidays: HolidayRow;
  }
}

export const migrations: Migrations = {
  async '055-holidays'(schema) {
    await schema.createTable(
      'holidays',
      {
        workspaceId: 'text not null references workspaces',
        date: 'text not null',
        name: 'text',
        country: 'text',
      },
      { primaryKey: ['workspaceId', 'date'] },
    );
  },
};
