import type { Migrations } from '../../platform/database/migrations';

/** Remembers an imported row for as long as its to-do exists. */
export interface ImportedRow {
  /** Of the user and of what the row said. */
  fingerprint: string;
  todoId: string;
}

declare module '../../platform/database' {
  interface Tables {
    importedRows: ImportedRow;
  }
}

export const migrations: Migrations = {
  async '069-imported-rows'(schema) {
    await schema.createTable('importedRows', {
      fingerprint: 'text primary key',
      todoId: 'text not null references todos on delete cascade',
    });
    await schema.createIndex('importedRows', ['todoId']);
  },
};
