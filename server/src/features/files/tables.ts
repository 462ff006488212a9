import { sortNameOf } from '@groupware/core/files';
import type { StoredFile, UploadState } from '@groupware/core/files';
import { fold } from '@groupware/core/text';
import { toInstant } from '@groupware/core/time';
import { sql } from 'kysely';
import type { Bit } from '../../platform/database';
import type { Migrations } from '../../platform/database/migrations';

/** The top of a Drive. Not null, which PostgreSQL cannot page by through an index. */
export const TOP = '';

/** A folder, or the top of someone's Drive. */
export type Container = Pick<FolderRow, 'id' | 'ownerId'>;

export const topOf = (ownerId: string): Container => ({ id: TOP, ownerId });

interface Trashable {
  /** In the trash: the id of what was deleted, which is this or a folder above it. */
  trashId: string | null;
  /** Only on what was deleted itself. */
  deletedAt: number | null;
}

export const NOT_TRASHED: Trashable = { trashId: null, deletedAt: null };

export interface FileRow extends Trashable {
  id: string;
  ownerId: string;
  /** A `deleted` file lives on only for what it is attached to. */
  place: 'drive' | 'attachment' | 'trash' | 'deleted';
  folderId: string;
  name: string;
  sortName: string;
  searchText: string;
  mime: string;
  size: number;
  received: number;
  uploadState: UploadState;
  /** Chunks in a row that failed. */
  failures: number;
  /** The one request that may write its bytes now. */
  writer: string | null;
  fingerprint: string | null;
  /** Null until a preview has been drawn. */
  pageCount: number | null;
  createdAt: number;
}

/** A folder has the owner of the folder that it is in, whoever made it. */
export interface FolderRow extends Trashable {
  id: string;
  ownerId: string;
  parentId: string;
  name: string;
  sortName: string;
  searchText: string;
}

export interface ShareRow {
  folderId: string;
  /** A user's id, or the workspace's. */
  audienceId: string;
  isEveryone: Bit;
}

declare module '../../platform/database' {
  interface Tables {
    files: FileRow;
    folders: FolderRow;
    folderShares: ShareRow;
    /** Rows that are only ever locked. */
    driveLocks: { workspaceId: string };
    attachments: { kind: string; recordId: string; fileId: string; position: number };
  }
}

export const nameColumns = (name: string) => ({
  name,
  sortName: sortNameOf(name),
  searchText: fold(name),
});

export const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);

export const toFile = (row: FileRow): StoredFile => ({
  id: row.id,
  ownerId: row.ownerId,
  folderId: row.folderId || null,
  name: row.name,
  mime: row.mime,
  size: row.size,
  storageKey: row.id,
  uploadState: row.uploadState,
  received: row.received,
  fingerprint: row.fingerprint,
  createdAt: toInstant(row.createdAt),
});

export const migrations: Migrations = {
  async '057-files'(schema) {
    await schema.createTable('folders', {
      id: 'text primary key',
      ownerId: 'text not null references users',
      parentId: 'text not null',
      name: 'text not null',
      sortName: 'text not null',
    });
    await schema.createIndex('folders', ['ownerId', 'parentId', 'sortName', 'id']);
    await schema.createTable('files', {
      id: 'text primary key',
      ownerId: 'text not null references users',
      place: 'text not null',
      folderId: 'text not null',
      name: 'text not null',
      sortName: 'text not null',
      mime: 'text not null',
      size: 'bigint not null',
      received: 'bigint not null',
      uploadState: 'text not null',
      failures: 'bigint not null',
      writer: 'text',
      fingerprint: 'text',
      pageCount: 'bigint',
      createdAt: 'bigint not null',
    });
    await schema.createIndex('files', ['ownerId', 'place', 'folderId', 'sortName', 'id']);
    await schema.createTable(
      'attachments',
      {
        kind: 'text not null',
        recordId: 'text not null',
        fileId: 'text not null references files',
        position: 'bigint not null',
      },
      { primaryKey: ['kind', 'recordId', 'fileId'] },
    );
    await schema.createIndex('attachments', ['fileId']);
  },

  async '410-shared-folders'(schema) {
    await schema.createTable(
      'folderShares',
      {
        folderId: 'text not null references folders on delete cascade',
        audienceId: 'text not null',
        isEveryone: 'smallint not null',
      },
      { primaryKey: ['folderId', 'audienceId'] },
    );
    await schema.createIndex('folderShares', ['audienceId', 'folderId']);
    await schema.createIndex('files', ['folderId', 'place', 'sortName', 'id']);
    await schema.createTable('driveLocks', { workspaceId: 'text primary key' });
  },

  async '411-drive-trash'(schema) {
    for (const table of ['folders', 'files']) {
      await schema.addColumn(table, 'trashId', 'text');
      await schema.addColumn(table, 'deletedAt', 'bigint');
      await schema.createIndex(table, ['trashId'], { onlyWith: 'trashId' });
      await schema.createIndex(table, ['ownerId', 'deletedAt', 'id'], { onlyWith: 'deletedAt' });
    }
  },

  async '412-names-in-natural-order'(schema) {
    for (const table of ['folders', 'files'] as const) {
      await schema.addColumn(table, 'searchText', "text not null default ''");
      await schema.fill(table, ({ name }) => nameColumns(name));
    }
  },

  async '413-previews-tried-again'(schema) {
    await sql`update files set "pageCount" = null where "pageCount" = 0`.execute(schema.db);
  },
};
