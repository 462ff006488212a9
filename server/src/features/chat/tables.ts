import type { Message, MessageKind, Poll, Room, RoomAlerts } from '@groupware/core/chat';
import { fold } from '@groupware/core/text';
import type { Bit } from '../../platform/database';
import type { Migrations } from '../../platform/database/migrations';

interface RoomRow extends Pick<Room, 'id' | 'type' | 'name' | 'ownerId'> {
  /** A direct room's two member ids, sorted, so that a pair has one room. */
  pair: string | null;
  /** JSON. It mirrors `roomMembers`, so that one row says who is to hear of a message. */
  memberIds: string;
  /** JSON. */
  noticeIds: string;
  /** One of a direct room's two has left the company. */
  closed: Bit;
  lastSeq: number;
  lastMessageId: string | null;
  /** The id of its last message, or its own: ids sort by time, and so does the room list. */
  activity: string;
}

interface MemberRow {
  roomId: string;
  userId: string;
  readSeq: number;
  /** Their own messages past `readSeq`, which do not count as unread. */
  sentSince: number;
  /** A direct room that they left stays out of their list until it has a message past this. */
  hiddenUpTo: number | null;
  /** Null until they choose: it then follows the room's size. */
  alerts: RoomAlerts | null;
}

export interface MessageRow {
  id: string;
  roomId: string;
  seq: number;
  kind: MessageKind;
  clientId: string | null;
  senderId: string;
  text: string;
  /** Its words, folded. Empty in a line that nobody wrote. */
  searchText: string;
  replyToId: string | null;
  /** These three are JSON, changed only while the room is held. */
  mentions: string;
  reactions: string;
  poll: string | null;
  hasFiles: Bit;
  /** It holds a link or a file. */
  shared: Bit;
  deleted: Bit;
  createdAt: number;
  editedAt: number | null;
}

export interface StoredRoom extends Omit<RoomRow, 'memberIds' | 'noticeIds'> {
  memberIds: string[];
  noticeIds: string[];
}

export const parseRoom = <Row extends RoomRow>({ memberIds, noticeIds, ...row }: Row) => ({
  ...row,
  memberIds: JSON.parse(memberIds) as string[],
  noticeIds: JSON.parse(noticeIds) as string[],
});

export const mentionsOf = (row: MessageRow) => JSON.parse(row.mentions) as string[];
export const reactionsOf = (row: MessageRow) => JSON.parse(row.reactions) as Message['reactions'];
export const pollOf = (row: Pick<MessageRow, 'poll'>) =>
  JSON.parse(row.poll ?? 'null') as Poll | null;

/** What a search finds a message by: its text, and its poll's question and options. */
export function wordsOf(row: Pick<MessageRow, 'text' | 'poll'>) {
  const poll = pollOf(row);
  if (!poll) return row.text;
  return [row.text, poll.question, ...poll.options.map(({ label }) => label)].join('\n');
}

declare module '../../platform/database' {
  interface Tables {
    rooms: RoomRow;
    roomMembers: MemberRow;
    messages: MessageRow;
  }
}

export const migrations: Migrations = {
  async '070-chat'(schema) {
    await schema.createTable('rooms', {
      id: 'text primary key',
      type: 'text not null',
      name: 'text',
      ownerId: 'text not null references users',
      pair: 'text unique',
      memberIds: 'text not null',
      noticeIds: 'text not null',
      closed: 'smallint not null',
      lastSeq: 'bigint not null',
      lastMessageId: 'text',
      activity: 'text not null',
    });
    await schema.createTable(
      'roomMembers',
      {
        roomId: 'text not null references rooms',
        userId: 'text not null references users',
        readSeq: 'bigint not null',
        sentSince: 'bigint not null',
        hiddenUpTo: 'bigint',
      },
      { primaryKey: ['roomId', 'userId'] },
    );
    await schema.createIndex('roomMembers', ['userId', 'roomId', 'hiddenUpTo']);
    await schema.createTable('messages', {
      id: 'text primary key',
      roomId: 'text not null references rooms',
      seq: 'bigint not null',
      kind: 'text not null',
      clientId: 'text',
      senderId: 'text not null references users',
      text: 'text not null',
      replyToId: 'text references messages',
      mentions: 'text not null',
      reactions: 'text not null',
      poll: 'text',
      hasFiles: 'smallint not null',
      shared: 'smallint not null',
      deleted: 'smallint not null',
      createdAt: 'bigint not null',
      editedAt: 'bigint',
    });
    await schema.createIndex('messages', ['roomId', 'seq'], { unique: true });
    await schema.createIndex('messages', ['roomId', 'shared', 'seq']);
    await schema.createIndex('messages', ['senderId', 'clientId'], { unique: true });
  },

  async '251-room-alerts'(schema) {
    await schema.addColumn('roomMembers', 'alerts', 'text');
    await schema.createIndex('roomMembers', ['roomId', 'alerts'], { onlyWith: 'alerts' });
  },

  async '400-search-messages'(schema) {
    await schema.addColumn('messages', 'searchText', "text not null default ''");
    await schema.fill('messages', (row) => ({
      searchText: row.kind === 'text' ? fold(wordsOf(row)) : '',
    }));
  },
};
