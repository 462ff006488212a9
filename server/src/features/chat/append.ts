import { prepared } from '../../platform/database/prepared';
import { newId } from '../../platform/ids';
import type { Acting, Work } from '../../platform/work';
import { publishMessage } from './live';
import type { MessageRow, StoredRoom } from './tables';

/** What a message holds until it is written, and again once it is deleted. */
export const NO_CONTENT = {
  text: '',
  searchText: '',
  replyToId: null,
  mentions: '[]',
  reactions: '{}',
  poll: null,
  hasFiles: 0,
  shared: 0,
} as const;

const BLANK = { ...NO_CONTENT, kind: 'text', clientId: null, deleted: 0, editedAt: null } as const;
const COLUMNS = [...Object.keys(BLANK), 'id', 'roomId', 'seq', 'senderId', 'createdAt'];

const insertMessage = prepared((db, row: MessageRow) => {
  const cells = COLUMNS.map((column) => [column, row[column as keyof MessageRow]]);
  return db.insertInto('messages').values(Object.fromEntries(cells) as MessageRow);
});

const advanceRoom = prepared((db, { id, roomId, seq }: MessageRow) =>
  db
    .updateTable('rooms')
    .set({ lastSeq: seq, lastMessageId: id, activity: id })
    .where('id', '=', roomId),
);

const countAsSent = prepared((db, { roomId, senderId }: MessageRow) =>
  db
    .updateTable('roomMembers')
    .set((member) => ({ sentSince: member('sentSince', '+', 1) }))
    .where((member) => member.and({ roomId, userId: senderId })),
);

/** Adds a message to a held room. It writes three rows, however many members the room has. */
export async function append(work: Acting<Work>, room: StoredRoom, content: Partial<MessageRow>) {
  const row: MessageRow = {
    ...BLANK,
    id: newId(),
    roomId: room.id,
    seq: room.lastSeq + 1,
    senderId: work.actor.id,
    createdAt: work.now,
    ...content,
  };
  for (const write of [insertMessage, advanceRoom, countAsSent]) await write(work.db, row);
  publishMessage(work, 'message.new', row);
  return row;
}
