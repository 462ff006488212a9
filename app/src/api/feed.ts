import type {
  Comment,
  CommentInput,
  Community,
  CommunityChanges,
  CommunityMember,
  CommunitySummary,
  JoinDecision,
  MemberQuery,
  NewCommunity,
  NewPost,
  PostChanges,
  PostSummary,
} from '@groupware/core/feed';
import { queryOptions } from '@tanstack/react-query';
import { http } from './client';
import { fetchAll, findListed, itemsOf, pagedQuery, withItems } from './paged';
import type { Paged } from './paged';
import { queryClient } from './queryClient';

const POST_LISTS = ['posts', 'list'];
const POSTS_PER_PAGE = 20;

export const communitiesQuery = pagedQuery<CommunitySummary>(
  ['communities', 'list'],
  '/communities',
);

export const myCommunitiesQuery = queryOptions({
  queryKey: ['communities', 'mine'],
  queryFn: () => fetchAll<CommunitySummary>('/communities', { view: 'mine' }),
});

export const communityQuery = (id: string) =>
  queryOptions({
    queryKey: ['communities', 'one', id],
    queryFn: () => http.get<Community>(`/communities/${id}`),
  });

export const membersQuery = (id: string, filter: MemberQuery) =>
  pagedQuery<CommunityMember>(['communities', 'members', id], `/communities/${id}/members`, filter);

export const createCommunity = (details: NewCommunity, key: string) =>
  http.post<Community>('/communities', details, key);

export const changeCommunity = (id: string, changes: CommunityChanges) =>
  http.patch<Community>(`/communities/${id}`, changes);

export const deleteCommunity = (id: string) => http.delete(`/communities/${id}`);

export const askToJoin = (id: string) => http.post<Community>(`/communities/${id}/join`);

export const decideRequest = (id: string, userId: string, decision: JoinDecision) =>
  http.post<Community>(`/communities/${id}/members/${userId}/decision`, { decision });

export const removeMember = (id: string, userId: string) =>
  http.delete<Community>(`/communities/${id}/members/${userId}`);

export const postsQuery = (communityId?: string) =>
  pagedQuery<PostSummary>(POST_LISTS, '/posts', { communityId, limit: POSTS_PER_PAGE });

/** Starts from whichever feed has already shown it, so that it also opens offline. */
export const postQuery = (id: string) =>
  queryOptions({
    queryKey: ['posts', 'one', id],
    queryFn: () => http.get<PostSummary>(`/posts/${id}`),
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

export const createPost = (post: NewPost, key: string) =>
  http.post<PostSummary>('/posts', post, key);

export const changePost = (id: string, changes: PostChanges) =>
  http.patch<PostSummary>(`/posts/${id}`, changes);

export const removePost = (id: string) => http.delete(`/posts/${id}`);

export const setLike = (id: string, liked: boolean) =>
  (liked ? http.post : http.delete)<PostSummary>(`/posts/${id}/like`);

export const commentsQuery = (postId: string) =>
  pagedQuery<Comment>(['comments', postId], `/posts/${postId}/comments`);

export const addComment = (postId: string, comment: CommentInput, key: string) =>
  http.post<Comment>(`/posts/${postId}/comments`, comment, key);

export const editComment = ({ postId, id }: Comment, changes: CommentInput) =>
  http.patch<Comment>(`/posts/${postId}/comments/${id}`, changes);

export const removeComment = ({ postId, id }: Comment) =>
  http.delete(`/posts/${postId}/comments/${id}`);
