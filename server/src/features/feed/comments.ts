import type { PageQuery } from '@groupware/core/api';
import type { Comment, CommentInput } from '@groupware/core/feed';
import { toInstant, toInstantOrNull } from '@groupware/core/time';
import { mapPage, NEWEST_FIRST, paginate } from '../../platform/database/paging';
import { forbidden, notFound } from '../../platform/errors';
import { newId } from '../../platform/ids';
import type { Acting, Scope, Work } from '../../platform/work';
import { rewordNotifications } from '../notifications';
import { loadNames } from '../people';
import { findPost, postForUpdate, membersAmong, rightsOver } from './access';
import type { SeenPost } from './access';
import { markStaleForMembers, recount } from './live';
import { mentionMembers } from './mentions';
import { aboutPost } from './notifications';
import { mentionsOf } from './tables';
import type { CommentRow } from './tables';

interface CommentAddress {
  id: string;
  commentId: string;
}

const commentsOn = ({ db }: Scope, postId: string) =>
  db.selectFrom('postComments').selectAll().where('postId', '=', postId);

export async function listComments(scope: Acting<Scope>, postId: string, query: PageQuery) {
  const post = await findPost(scope, postId);
  const page = await paginate(scope, commentsOn(scope, postId), NEWEST_FIRST, query);
  return mapPage(page, await presenter(scope, post, page.items));
}

async function presenter(scope: Acting<Scope>, post: SeenPost, comments: CommentRow[]) {
  const nameOf = await loadNames(
    scope,
    comments.map(({ authorId }) => authorId),
  );
  return (comment: CommentRow): Comment => ({
    ...comment,
    author: nameOf(comment.authorId),
    mentions: mentionsOf(comment),
    createdAt: toInstant(comment.createdAt),
    editedAt: toInstantOrNull(comment.editedAt),
    can: rightsOver(scope.actor, post, comment),
  });
}

/** Tells open threads of a changed comment, and gives it as the answer. */
async function publish(work: Acting<Work>, post: SeenPost, comment: CommentRow) {
  markStaleForMembers(work, post.communityId, 'comments', post.id);
  return (await presenter(work, post, [comment]))(comment);
}

export async function addComment(work: Acting<Work>, postId: string, input: CommentInput) {
  const post = await postForUpdate(work, postId);
  const text = input.text.trim();
  const commentId = newId();
  const mentions = await mentionMembers(work, post, { text, picked: input.mentions, commentId });
  const comment: CommentRow = {
    id: commentId,
    postId,
    authorId: work.actor.id,
    text,
    mentions: JSON.stringify(mentions),
    createdAt: work.now,
    editedAt: null,
  };
  await work.db.insertInto('postComments').values(comment).execute();
  await recount(work, postId, 'commentCount', 1);
  if (!mentions.includes(post.authorId)) {
    const author = await membersAmong(work, post.communityId, [post.authorId]);
    await aboutPost.notify(work, author, { kind: 'post_comment', refId: postId, commentId });
  }
  return publish(work, post, comment);
}

async function commentForUpdate(work: Acting<Work>, { id, commentId }: CommentAddress) {
  const post = await postForUpdate(work, id);
  const comment = await commentsOn(work, id)
    .where('id', '=', commentId)
    .executeTakeFirstOrThrow(() => notFound('comment'));
  return { post, comment, can: rightsOver(work.actor, post, comment) };
}

export async function editComment(
  work: Acting<Work>,
  address: CommentAddress,
  input: CommentInput,
) {
  const { post, comment, can } = await commentForUpdate(work, address);
  if (!can.edit) throw forbidden('Only its author can edit a comment.');
  const text = input.text.trim();
  const told = mentionsOf(comment);
  await rewordNotifications(work, [post.id]);
  const writing = { text, picked: input.mentions, told, commentId: comment.id };
  const mentions = await mentionMembers(work, post, writing);
  const changes = { text, mentions: JSON.stringify(mentions), editedAt: work.now };
  await work.db.updateTable('postComments').set(changes).where('id', '=', comment.id).execute();
  return publish(work, post, { ...comment, ...changes });
}

export async function removeComment(work: Acting<Work>, address: CommentAddress) {
  const { post, comment, can } = await commentForUpdate(work, address);
  if (!can.remove) {
    throw forbidden('Only its author, the community’s owner or an admin can remove a comment.');
  }
  await work.db.deleteFrom('postComments').where('id', '=', comment.id).execute();
  await recount(work, post.id, 'commentCount', -1);
  await rewordNotifications(work, [post.id]);
  return publish(work, post, comment);
}
