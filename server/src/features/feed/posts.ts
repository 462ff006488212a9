import type { NewPost, Post, PostChanges, PostQuery, PostSummary } from '@groupware/core/feed';
import { excerpt, fold } from '@groupware/core/text';
import { toInstant, toInstantOrNull } from '@groupware/core/time';
import { mapPage } from '../../platform/database/paging';
import { forbidden, invalidField } from '../../platform/errors';
import { requireAsExpected } from '../../platform/expected';
import { newId } from '../../platform/ids';
import type { Acting, Scope, Work } from '../../platform/work';
import { rewordNotifications } from '../notifications';
import { loadNames } from '../people';
import {
  findPost,
  communityForUpdate,
  postForUpdate,
  removablePostForUpdate,
  postFiles,
  requireMember,
  rightsOver,
  visiblePosts,
} from './access';
import type { SeenPost } from './access';
import { likedAmong, likersOf } from './likes';
import { markStaleForMembers } from './live';
import { readMarkup } from './markup';
import { mentionMembers } from './mentions';
import { mentionsOf } from './tables';
import type { PostRow } from './tables';
import { pageOfPostIds } from './timeline';

const EXCERPT_LENGTH = 200;

export async function listPosts(scope: Acting<Scope>, query: PostQuery) {
  const page = await pageOfPostIds(scope, query);
  if (page.items.length === 0) return { items: [], nextCursor: null };
  const ids = page.items.map(({ id }) => id);
  const rows = await visiblePosts(scope).where('posts.id', 'in', ids).execute();
  const items = rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  return mapPage({ ...page, items }, await presenter(scope, items));
}

export async function readPost(scope: Acting<Scope>, id: string): Promise<Post> {
  const post = await findPost(scope, id);
  const present = await presenter(scope, [post]);
  return { ...present(post), likeUserIds: await likersOf(scope, id) };
}

async function presenter(scope: Acting<Scope>, posts: SeenPost[]) {
  const ids = posts.map(({ id }) => id);
  const nameOf = await loadNames(
    scope,
    posts.map(({ authorId }) => authorId),
  );
  const filesOf = await postFiles.load(scope, ids);
  const liked = await likedAmong(scope, ids);
  return (post: SeenPost): PostSummary => {
    const { communityOwnerId: _, searchText: _folded, ...row } = post;
    const { html, plain } = readMarkup(post.body);
    const attachments = filesOf(post.id);
    return {
      ...row,
      author: nameOf(post.authorId),
      html,
      excerpt: excerpt(plain, EXCERPT_LENGTH),
      mentions: mentionsOf(post),
      attachments,
      attachmentIds: attachments.map(({ id }) => id),
      likedByMe: liked.has(post.id),
      createdAt: toInstant(post.createdAt),
      editedAt: toInstantOrNull(post.editedAt),
      can: rightsOver(scope.actor, post),
    };
  };
}

export async function createPost(work: Acting<Work>, { communityId, ...content }: NewPost) {
  requireMember(await communityForUpdate(work, communityId));
  const blank: PostRow = {
    id: newId(),
    communityId,
    authorId: work.actor.id,
    body: '',
    searchText: '',
    mentions: '[]',
    likeCount: 0,
    commentCount: 0,
    createdAt: work.now,
    editedAt: null,
  };
  const post = { ...blank, ...(await takeContent(work, blank, content)) };
  await work.db.insertInto('posts').values(post).execute();
  return post.id;
}

export async function changePost(work: Acting<Work>, id: string, changes: PostChanges) {
  const post = await postForUpdate(work, id);
  if (!rightsOver(work.actor, post).edit) throw forbidden('Only its author can edit a post.');
  if (changes.expected) {
    requireAsExpected(
      await readPost(work, id),
      changes,
      'This post was changed on another device.',
    );
  }
  await rewordNotifications(work, [id]);
  const content = await takeContent(work, post, changes);
  await work.db
    .updateTable('posts')
    .set({ ...content, editedAt: work.now })
    .where('id', '=', id)
    .execute();
  return id;
}

/** Attaches, mentions and announces, and gives the columns to store. */
async function takeContent(work: Acting<Work>, post: PostRow, changes: PostChanges) {
  const body = (changes.body ?? post.body).trim();
  const files = changes.attachmentIds
    ? await postFiles.attach(work, post.id, changes.attachmentIds)
    : (await postFiles.load(work, [post.id]))(post.id);
  if (!body && files.length === 0) throw invalidField('body', 'Write something, or attach a file.');
  const told = mentionsOf(post);
  const picked = changes.mentions ?? (body === post.body ? told : []);
  const text = readMarkup(body).plain;
  const mentions = await mentionMembers(work, post, { text, picked, told });
  markStaleForMembers(work, post.communityId, 'posts');
  return { body, searchText: fold(text), mentions: JSON.stringify(mentions) };
}

export async function removePost(work: Acting<Work>, id: string) {
  const post = await removablePostForUpdate(work, id);
  if (!rightsOver(work.actor, post).remove) {
    throw forbidden('Only its author, the community’s owner or an admin can remove a post.');
  }
  await postFiles.detach(work, [id]);
  await rewordNotifications(work, [id]);
  await work.db.deleteFrom('posts').where('id', '=', id).execute();
  markStaleForMembers(work, post.communityId, 'posts');
  return { id };
}
