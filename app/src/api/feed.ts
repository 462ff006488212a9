import type {
  Comment,
  CommentInput,
  CommunityChanges,
  JoinDecision,
  MemberQuery,
  NewCommunity,
  NewPost,
  PostChanges,
  PostSummary,
} from '@groupware/core/feed';
import { queryOptions } from '@tanstack/react-query';
import { call } from './client';
import { fetchAll, findListed, itemsOf, pagedQuery, withItems } from './paged';
import type { Paged } from './paged';
import { queryClient, SAVED_OFFLINE } from './queryClient';

const POST_LISTS = ['posts', 'list'] as const;
const POSTS_PER_PAGE = '20';

export const communitiesQuery = {
  ...pagedQuery(['communities', 'list'], 'GET /communities'),
  ...SAVED_OFFLINE,
};

export const myCommunitiesQuery = queryOptions({
  ...SAVED_OFFLINE,
  queryKey: ['communities', 'mine'],
  queryFn: () => fetchAll('GET /communities', { query: { view: 'mine' } }),
});

export const communityQuery = (id: string) =>
  queryOptions({
    ...SAVED_OFFLINE,
    queryKey: ['communities', 'one', id],
    queryFn: () => call('GET /communities/:id', { params: { id } }),
  });

export const membersQuery = (id: string, filter: MemberQuery) => ({
  ...pagedQuery(['communities', 'members', id], 'GET /communities/:id/members', {
    params: { id },
    query: filter,
  }),
  ...SAVED_OFFLINE,
});

export const postPreviewQuery = (body: string) =>
  queryOptions({
    queryKey: ['posts', 'preview', body],
    queryFn: () => call('POST /posts/preview', { body: { body } }),
    gcTime: 0,
  });

export const createCommunity = (details: NewCommunity, idempotencyKey: string) =>
  call('POST /communities', { body: details, idempotencyKey });

export const changeCommunity = (id: string, changes: CommunityChanges) =>
  call('PATCH /communities/:id', { params: { id }, body: changes });

export const deleteCommunity = (id: string) => call('DELETE /communities/:id', { params: { id } });

export const askToJoin = (id: string) => call('POST /communities/:id/join', { params: { id } });

export const decideRequest = (
  id: string,
  userId: string,
  decision: JoinDecision,
  idempotencyKey: string,
) =>
  call('POST /communities/:id/members/:userId/decision', {
    params: { id, userId },
    body: { decision },
    idempotencyKey,
  });

export const removeMember = (id: string, userId: string) =>
  call('DELETE /communities/:id/members/:userId', { params: { id, userId } });

export const postsQuery = (communityId?: string) => ({
  ...pagedQuery(POST_LISTS, 'GET /posts', { query: { communityId, limit: POSTS_PER_PAGE } }),
  ...SAVED_OFFLINE,
});

/** Starts from whichever feed has already shown it, so that it also opens offline. */
export const postQuery = (id: string) =>
  queryOptions({
    ...SAVED_OFFLINE,
    queryKey: ['posts', 'one', id],
    queryFn: (): Promise<PostSummary> => call('GET /posts/:id', { params: { id } }),
    initialData: () => findListed<PostSummary>(POST_LISTS, id),
    initialDataUpdatedAt: 0,
  });

/** Changes a post wherever it is cached, and leaves each answer as stale as it was. */
export function patchCachedPost(id: string, changes: Partial<PostSummary>) {
  const patch = (post: PostSummary) => (post.id === id ? { ...post, ...changes } : post);
  for (const { queryKey, state } of queryClient.getQueryCache().findAll({ queryKey: ['posts'] })) {
    const cached = state.data as Paged<PostSummary> | PostSummary | undefined;
    if (!cached) continue;
    const posts = 'pages' in cached ? itemsOf(cached) : [cached];
    if (!posts.some((post) => post.id === id)) continue;
    const data = 'pages' in cached ? withItems(cached, (page) => page.map(patch)) : patch(cached);
    queryClient.setQueryData(queryKey, data, { updatedAt: state.dataUpdatedAt });
    if (state.isInvalidated) void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  }
}

export const createPost = (post: NewPost, idempotencyKey: string) =>
  call('POST /posts', { body: post, idempotencyKey });

export const changePost = (id: string, changes: PostChanges) =>
  call('PATCH /posts/:id', { params: { id }, body: changes });

export const removePost = (id: string) => call('DELETE /posts/:id', { params: { id } });

export const setLike = (id: string, liked: boolean) =>
  call(`${liked ? 'POST' : 'DELETE'} /posts/:id/like`, { params: { id } });

export const commentsQuery = (postId: string) => ({
  ...pagedQuery(['comments', postId], 'GET /posts/:id/comments', { params: { id: postId } }),
  ...SAVED_OFFLINE,
});

export const addComment = (postId: string, comment: CommentInput, idempotencyKey: string) =>
  call('POST /posts/:id/comments', { params: { id: postId }, body: comment, idempotencyKey });

export const editComment = ({ postId, id }: Comment, changes: CommentInput) =>
  call('PATCH /posts/:id/comments/:commentId', {
    params: { id: postId, commentId: id },
    body: changes,
  });

export const removeComment = ({ postId, id }: Comment) =>
  call('DELETE /posts/:id/comments/:commentId', { params: { id: postId, commentId: id } });
