import { MAX_MENTIONS } from '@groupware/core/feed';
import { findMentions } from '@groupware/core/mentions';
import { fold } from '@groupware/core/text';
import type { Acting, Scope, Work } from '../../platform/work';
import { activeUsers } from '../people';
import { membersAmong } from './access';
import { aboutPost } from './notifications';
import type { PostRow } from './tables';

const LAST_CHARACTER = '\u{10FFFF}';

/** Only the members whose name starts like something after an `@`: a community may be huge. */
async function candidatesFor({ db, actor }: Acting<Scope>, communityId: string, text: string) {
  const starts = [...new Set(fold(text).match(/(?<=@)(?:[a-z]{2}|\S)/gu))].slice(0, MAX_MENTIONS);
  const members = activeUsers(db)
    .clearSelect()
    .select(['users.id', 'users.name'])
    .where('workspaceId', '=', actor.workspaceId)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('communityMembers')
          .select('userId')
          .whereRef('userId', '=', 'users.id')
          .where((member) => member.and({ communityId, state: 'member' })),
      ),
    );
  const [first, ...others] = starts.map((start) =>
    members.where((user) => user.between('sortName', start, start + LAST_CHARACTER)),
  );
  return first ? others.reduce((all, next) => all.unionAll(next), first).execute() : [];
}

interface Writing {
  /** Without marks. */
  text: string;
  /** Ids that the writer picked. */
  picked?: string[];
  /** Who was mentioned before an edit, and so has been told. */
  told?: string[];
  commentId?: string;
}

/** Gives the members whom a post or its comment mentions, and tells those who are new. */
export async function mentionMembers(
  work: Acting<Work>,
  post: Pick<PostRow, 'id' | 'communityId'>,
  { text, picked = [], told = [], commentId }: Writing,
) {
  const typed = findMentions(text, await candidatesFor(work, post.communityId, text));
  const chosen = await membersAmong(work, post.communityId, picked);
  const mentions = [...new Set([...chosen, ...typed])].slice(0, MAX_MENTIONS);
  await aboutPost.notify(
    work,
    mentions.filter((id) => !told.includes(id)),
    { kind: 'mention', refId: post.id, commentId },
  );
  return mentions;
}
