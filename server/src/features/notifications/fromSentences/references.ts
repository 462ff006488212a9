import type { Sentences } from './oldTables';
import { countIn } from './traces';
import type { Traces } from './traces';

/** The rest of its keys are the facts that its subject's wording reads. */
interface References extends Record<string, unknown> {
  subject: string;
  byId?: string;
}

/** The id of no record: words that cannot be traced read as deleted ones do. */
const UNTRACED = 'untraced';

const QUOTING_KINDS = [
  'mention',
  'todo_comment',
  'todo_progress',
  'todo_blocked',
  'todo_handed_back',
  'todo_extension_pending',
];

/** Security notices and the news of a removal keep what they said. */
const asSaid = ({ title, body, link }: Sentences) => ({ subject: 'record', title, body, link });

export function referencesOf(row: Sentences, traces: Traces): References {
  const { kind, title, link } = row;
  const byId = traces.personIds.get(row.refId);
  if (link.startsWith('/todos')) return ofTodo(row, traces);
  if (link.startsWith('/posts')) return ofPost(row, traces);
  if (kind.startsWith('leave_')) return { subject: 'leave', byId };
  switch (kind) {
    case 'mention':
      return { subject: 'message', byId };
    case 'room_handed_over':
      return { subject: 'room' };
    case 'community_request':
    case 'community_owner':
      return { subject: 'community' };
    case 'community_decision':
      return { subject: 'community', approved: !title.endsWith(' declined') };
    case 'event_invited':
    case 'event_moved':
    case 'event_reminder':
      return { subject: 'event' };
    case 'event_cancelled':
      return asSaid({ ...row, body: row.body.replace(/ · .*/, '') });
    case 'approval_waiting':
      return { subject: 'approval', byId };
    case 'approval_decided':
      return { subject: 'approval', decision: /(\w+) your document$/.exec(title)?.[1] };
    case 'mail':
    case 'mail_failed':
      return { subject: 'mail', byId };
    case 'upload_failed':
      return { subject: 'upload' };
    case 'payslip_published':
    case 'payslip_corrected':
      return { subject: 'payslip' };
    case 'attendance_corrected':
      return title.endsWith(' removed') ? asSaid(row) : { subject: 'attendance' };
    case 'appointment':
      return title.startsWith('Your ')
        ? { subject: 'appointment', deed: title.split(' ').at(-1) }
        : asSaid(row);
    default:
      return asSaid(row);
  }
}

/** Whether a body may have been made from these words. It held their first 200 characters. */
const quotes = ({ body }: Sentences, words: string) =>
  words !== '' && (body.endsWith('…') || body.endsWith(words.replace(/\s+/g, ' ')));

type Words = Partial<Record<'text' | 'blockedBy' | 'done' | 'next' | 'reason', string | null>>;

function wordsIn(content: string) {
  const entry = JSON.parse(content) as Words & { extension?: Words };
  const { text, blockedBy, done, next, reason, extension } = entry;
  return text ?? blockedBy ?? done ?? next ?? reason ?? extension?.reason ?? '';
}

function ofTodo(row: Sentences, { entries, listed }: Traces): References {
  const { kind, refId } = row;
  if (kind === 'todo_reminder') return { subject: 'todo' };
  if (kind === 'todo_unassigned' || kind === 'todo_deleted') return asSaid(row);
  const isQuoting = QUOTING_KINDS.includes(kind);
  // What one transaction wrote shares its moment, and ids follow the order of writing.
  const entry = entries
    .filter((each) => each.refId === refId && each.createdAt === row.createdAt && each.id < row.id)
    .findLast(({ content }) => !isQuoting || quotes(row, wordsIn(content)));
  return {
    subject: 'todo',
    byId: entry?.authorId,
    count: countIn(row),
    todoIds: listed.get(row.id) ?? [refId],
    lostTitles: [],
    entryId: isQuoting ? (entry?.id ?? UNTRACED) : undefined,
  };
}

function ofPost(row: Sentences, { writings }: Traces): References {
  const candidates = writings.filter(
    ({ id, refId, mentions }) =>
      refId === row.refId &&
      (row.kind === 'mention' ? mentions.includes(row.userId) : id !== refId),
  );
  const writtenThen = candidates.filter(({ createdAt }) => createdAt === row.createdAt);
  const source =
    writtenThen.find(({ text }) => quotes(row, text)) ??
    // A post's marks are not in its excerpt, and an edit has changed the words since.
    writtenThen.find(({ id, refId, editedAt }) => id === refId || editedAt !== null) ??
    // An edit can add a mention.
    candidates.find(({ editedAt }) => row.kind === 'mention' && (editedAt ?? 0) >= row.createdAt);
  return {
    subject: 'post',
    byId: source?.authorId,
    commentId: source?.id === row.refId ? undefined : (source?.id ?? UNTRACED),
  };
}
