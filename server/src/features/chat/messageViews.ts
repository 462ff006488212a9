import { excerptOf, readersOf } from '@groupware/core/chat';
import type { Message, MessageQuery } from '@groupware/core/chat';
import { DEFAULT_PAGE_SIZE } from '@groupware/core/api';
import type { PageQuery } from '@groupware/core/api';
import type { PersonRef } from '@groupware/core/people';
import { toInstant, toInstantOrNull } from '@groupware/core/time';
import { paginate } from '../../platform/database/paging';
import { notFound } from '../../platform/errors';
import type { Acting, Scope } from '../../platform/work';
import { loadNames } from '../people';
import { findRoom, messageFiles } from './access';
import { mentionsOf, pollOf, reactionsOf } from './tables';
import type { MessageRow } from './tables';

const LATEST_FIRST = { by: ['seq'], direction: 'desc' as const };

export async function loadMessages({ db }: Scope, ids: (string | null)[]) {
  const wanted = ids.filter((id) => id !== null);
  if (wanted.length === 0) return new Map<string | null, MessageRow>();
  const rows = await db.selectFrom('messages').selectAll().where('id', 'in', wanted).execute();
  return new Map<string | null, MessageRow>(rows.map((row) => [row.id, row]));
}

type NameOf = (id: string) => PersonRef;

const ownParts = (row: MessageRow, nameOf: NameOf) => ({
  id: row.id,
  seq: row.seq,
  kind: row.kind,
  sender: nameOf(row.senderId),
  text: row.text,
  poll: pollOf(row),
  deleted: row.deleted === 1,
  createdAt: toInstant(row.createdAt),
});

export const toExcerpt = (row: MessageRow | undefined, nameOf: NameOf) =>
  row ? excerptOf(ownParts(row, nameOf)) : null;

/** Loads what these messages refer to, in three queries at most, and gives their presenter. */
export async function messagePresenter(scope: Scope, rows: MessageRow[]) {
  const quoted = await loadMessages(
    scope,
    rows.map(({ replyToId }) => replyToId),
  );
  const senderIds = [...rows, ...quoted.values()].map(({ senderId }) => senderId);
  const nameOf = await loadNames(scope, senderIds);
  const withFiles = rows.filter(({ hasFiles }) => hasFiles).map(({ id }) => id);
  const filesOf = await messageFiles.load(scope, withFiles);
  return (row: MessageRow): Message => ({
    ...ownParts(row, nameOf),
    roomId: row.roomId,
    clientId: row.clientId,
    senderId: row.senderId,
    replyToId: row.replyToId,
    replyTo: toExcerpt(quoted.get(row.replyToId), nameOf),
    mentions: mentionsOf(row),
    attachmentIds: filesOf(row.id).map(({ id }) => id),
    attachments: filesOf(row.id),
    pollId: row.poll === null ? null : row.id,
    reactions: reactionsOf(row),
    editedAt: toInstantOrNull(row.editedAt),
  });
}

export const presentMessage = async (scope: Scope, row: MessageRow) =>
  (await messagePresenter(scope, [row]))(row);

const messagesIn = ({ db }: Scope, roomId: string) =>
  db.selectFrom('messages').selectAll().where('roomId', '=', roomId);

async function pageOf(scope: Scope, messages: ReturnType<typeof messagesIn>, query: PageQuery) {
  const page = await paginate(scope, messages, LATEST_FIRST, query);
  return { ...page, items: page.items.map(await messagePresenter(scope, page.items)) };
}

/** The `seq` at which a page starts, unless that is the room's last. */
async function topOfPage(scope: Scope, roomId: string, { around, upTo, limit }: MessageQuery) {
  if (around === undefined) return upTo === undefined ? undefined : Number(upTo);
  const { seq } = await messagesIn(scope, roomId)
    .where('id', '=', around)
    .executeTakeFirstOrThrow(() => notFound('message'));
  return seq + Math.floor(Number(limit ?? DEFAULT_PAGE_SIZE) / 2);
}

export async function listMessages(scope: Acting<Scope>, roomId: string, query: MessageQuery) {
  await findRoom(scope, roomId);
  const top = await topOfPage(scope, roomId, query);
  const messages = messagesIn(scope, roomId);
  const page = await pageOf(
    scope,
    top === undefined ? messages : messages.where('seq', '<=', top),
    query,
  );
  if (query.readBy === 'false') return page;
  const members = await scope.db
    .selectFrom('roomMembers')
    .select(['userId as id', 'readSeq'])
    .where('roomId', '=', roomId)
    .execute();
  for (const message of page.items) message.readBy = readersOf(message, members);
  return page;
}

export async function listShared(scope: Acting<Scope>, roomId: string, query: PageQuery) {
  await findRoom(scope, roomId);
  return pageOf(scope, messagesIn(scope, roomId).where('shared', '=', 1), query);
}
