import type { StoredFile, UploadState } from '@groupware/core/files';
import { fold } from '@groupware/core/text';
import { toInstant } from '@groupware/core/time';
import type { Migrations } from '../../platform/database/migrations';

/** The top of a Drive. Not null, which PostgreSQL cannot page by through an index. */
export const TOP = '';

export interface FileRow {
  id: string;
  ownerId: string;
  /** A `deleted` file lives on only for what it is attached to. */
  place: 'drive' | 'attachment' | 'deleted';
  folderId: string;
  name: string;
  sortName: string;
  mime: string;
  size: number;
  received: number;
  uploadState: UploadState;
  /** Chunks in a row that failed. */
  failures: number;
  /** The one request that may write its bytes now. */
  writer: string | null;
  fingerprint: string | null;
  /** Null until a preview is first asked for; 0 if it has none. */
  pageCount: number | null;
  createdAt: number;
}

export interface FolderRow {
  id: string;
  ownerId: string;
  parentId: string;
  name: string;
  sortName: string;
}

declare module '../../platform/database' {
  interface Tables {
    files: FileRow;
    folders: FolderRow;
    attachments: { kind: string; recordId: string; fileId: string; position: number };
  }
}

export const nameColumns = (name: string) => ({ name: name.trim(), sortName: fold(name.trim()) });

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
};
