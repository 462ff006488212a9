import type { Department, User } from '@groupware/core/people';
import type { Generated } from 'kysely';
import type { Bit } from '../../platform/database';
import type { Migrations } from '../../platform/database/migrations';

export interface UserRow extends User {
  /** The folded name, which lists are ordered by. */
  sortName: string;
  /** Everything that people search matches, folded. */
  searchText: string;
  /** These three are for a search in one field. */
  searchDuties: string;
  searchMobile: string;
  searchExtension: string;
  /** Someone who has left keeps their row, so that their records keep a name. */
  exitedAt: number | null;
  missedMail: Generated<Bit>;
}

export interface DepartmentRow extends Department {
  /** The folded name. */
  sortName: string;
  /** A deleted department keeps its row, so that appointments keep its name. */
  deletedAt: number | null;
}

declare module '../../platform/database' {
  interface Tables {
    users: UserRow;
    departments: DepartmentRow;
    /** See `searchIndex.ts`. The subject is a user or a department. */
    searchTerms: { term: string; subjectId: string };
  }
}

export const migrations: Migrations = {
  async '020-people'(schema) {
    await schema.createTable('departments', {
      id: 'text primary key',
      workspaceId: 'text not null references workspaces',
      name: 'text not null',
      parentId: 'text references departments',
      sortName: 'text not null',
      deletedAt: 'bigint',
    });
    await schema.createIndex('departments', ['workspaceId', 'sortName', 'id']);
    await schema.createIndex('departments', ['parentId', 'workspaceId']);
    await schema.createTable('users', {
      id: 'text primary key',
      workspaceId: 'text not null references workspaces',
      name: 'text not null',
      email: 'text not null',
      mobile: 'text',
      extension: 'text',
      departmentId: 'text references departments',
      position: 'text',
      duties: 'text',
      role: 'text not null',
      status: 'text not null',
      managerId: 'text references users',
      mfaMethod: 'text not null',
      quietFrom: 'text',
      quietTo: 'text',
      timeZone: 'text not null',
      sortName: 'text not null',
      searchText: 'text not null',
      searchDuties: 'text not null',
      searchMobile: 'text not null',
      searchExtension: 'text not null',
      exitedAt: 'bigint',
    });
    await schema.createIndex('users', ['workspaceId', 'email'], { unique: true });
    await schema.createIndex('users', ['workspaceId', 'sortName', 'id']);
    await schema.createIndex('users', ['workspaceId', 'sortName', 'id'], { onlyWith: 'exitedAt' });
    await schema.createIndex('users', ['workspaceId', 'role']);
    await schema.createIndex('users', ['departmentId', 'exitedAt', 'sortName', 'id']);
    await schema.createIndex('users', ['managerId', 'sortName', 'id']);
    await schema.createIndex('users', ['workspaceId', 'mfaMethod', 'exitedAt', 'sortName', 'id']);
    await schema.createTable(
      'searchTerms',
      { term: 'text not null', subjectId: 'text not null' },
      { primaryKey: ['term', 'subjectId'] },
    );
  },

  async '252-missed-mail-switch'(schema) {
    await schema.addColumn('users', 'missedMail', 'smallint not null default 1');
  },
};
