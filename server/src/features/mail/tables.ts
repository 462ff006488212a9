import type { DeliveryProblem, MailFolder } from '@groupware/core/mail';
import { fold } from '@groupware/core/text';
import type { Bit, Db } from '../../platform/database';
import type { Migrations } from '../../platform/database/migrations';
import { recoverFormerAddresses } from './recoverAddresses';

/** What was written, stored once for all who hold it. Lists are JSON. */
export interface MailRow {
  id: string;
  senderId: string;
  from: string;
  to: string;
  cc: string;
  subject: string;
  body: string;
  searchText: string;
  sentAt: number | null;
  pending: string;
  undelivered: string;
  unconfirmed: string;
  problems: string;
  /** Pairs of an address and the id of the colleague who had it when the mail was sent. */
  holderIds: string;
}

/** One person's hold on a mail. */
export interface MailCopyRow {
  mailId: string;
  userId: string;
  folder: MailFolder;
  /** The folder that it returns to from the trash. */
  home: Exclude<MailFolder, 'trash'>;
  /** They sent it. A mail to oneself is in the inbox, and is listed under Sent by this. */
  outgoing: Bit;
  read: Bit;
  updatedAt: number;
}

declare module '../../platform/database' {
  interface Tables {
    mails: MailRow;
    mailCopies: MailCopyRow;
    /** Who last gave up an address. */
    formerAddresses: { workspaceId: string; address: string; userId: string };
  }
}

export const addressesIn = (column: string) => JSON.parse(column) as string[];

export const problemsOf = (mail: MailRow) => JSON.parse(mail.problems) as DeliveryProblem[];

export const holderIdsOf = ({ holderIds, from, senderId }: MailRow) =>
  new Map([...(JSON.parse(holderIds) as [string, string][]), [from, senderId]]);

export const searchTextOf = (mail: Pick<MailRow, 'subject' | 'body' | 'from' | 'to' | 'cc'>) =>
  fold([mail.subject, mail.body, mail.from, ...[mail.to, mail.cc].flatMap(addressesIn)].join('\n'));

export const migrations: Migrations = {
  async '100-mail'(schema) {
    await schema.createTable('mails', {
      id: 'text primary key',
      senderId: 'text not null references users',
      from: 'text not null',
      to: 'text not null',
      cc: 'text not null',
      subject: 'text not null',
      body: 'text not null',
      sentAt: 'bigint',
      pending: 'text not null',
      undelivered: 'text not null',
    });
    await schema.createTable(
      'mailCopies',
      {
        mailId: 'text not null references mails',
        userId: 'text not null references users',
        folder: 'text not null',
        home: 'text not null',
        outgoing: 'smallint not null',
        read: 'smallint not null',
        updatedAt: 'bigint not null',
      },
      { primaryKey: ['mailId', 'userId'] },
    );
    await schema.createIndex('mailCopies', ['userId', 'folder', 'updatedAt', 'mailId']);
    await schema.createIndex('mailCopies', ['userId', 'outgoing', 'updatedAt', 'mailId']);
    await schema.createIndex('mailCopies', ['userId', 'folder', 'read']);
  },

  async '380-mail-recipients'(schema) {
    for (const list of ['unconfirmed', 'problems', 'holderIds']) {
      await schema.addColumn('mails', list, "text not null default '[]'");
    }
    await schema.createTable(
      'formerAddresses',
      {
        workspaceId: 'text not null references workspaces',
        address: 'text not null',
        userId: 'text not null references users',
      },
      { primaryKey: ['workspaceId', 'address'] },
    );
    await recoverFormerAddresses(schema.db as Db);
  },

  async '401-search-mail'(schema) {
    await schema.addColumn('mails', 'searchText', "text not null default ''");
    await schema.fill('mails', (mail) => ({ searchText: searchTextOf(mail) }));
  },
};
