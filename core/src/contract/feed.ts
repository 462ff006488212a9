import { pageQuerySchema } from '../api';
import type { Page } from '../api';
import {
  commentSchema,
  communityChangesSchema,
  communityQuerySchema,
  joinDecisionSchema,
  memberQuerySchema,
  newCommunitySchema,
  newPostSchema,
  postChangesSchema,
  postPreviewSchema,
  postQuerySchema,
} from '../feed';
import type {
  Comment,
  Community,
  CommunityMember,
  CommunitySummary,
  Post,
  PostSummary,
} from '../feed';
import { replyOf } from './route';
import type { RouteSpecs } from './route';

export const feedRoutes = {
  'GET /communities': {
    summary: 'List the workspace’s communities, or mine',
    query: communityQuerySchema,
    reply: replyOf<Page<CommunitySummary>>(),
  },
  'POST /communities': {
    summary: 'Start a community',
    body: newCommunitySchema,
    creates: true,
    reply: replyOf<Community>(),
  },
  'GET /communities/:id': { summary: 'One community', reply: replyOf<Community>() },
  'PATCH /communities/:id': {
    summary: 'Rename a community or change its cover',
    body: communityChangesSchema,
    reply: replyOf<Community>(),
  },
  'DELETE /communities/:id': {
    summary: 'Delete a community with its posts',
    reply: replyOf<{ id: string }>(),
  },
  'POST /communities/:id/join': { summary: 'Ask to join', reply: replyOf<Community>() },
  'GET /communities/:id/members': {
    summary: 'List its members, or those who wait',
    query: memberQuerySchema,
    reply: replyOf<Page<CommunityMember>>(),
  },
  'POST /communities/:id/members/:userId/decision': {
    summary: 'Approve or reject a request to join',
    body: joinDecisionSchema,
    reply: replyOf<Community>(),
  },
  'DELETE /communities/:id/members/:userId': {
    summary: 'Leave, withdraw my request or remove a member',
    reply: replyOf<Community>(),
  },
  'GET /posts': {
    summary: 'List posts in my communities, newest first',
    query: postQuerySchema,
    reply: replyOf<Page<PostSummary>>(),
  },
  'POST /posts': {
    summary: 'Post in a community',
    body: newPostSchema,
    creates: true,
    reply: replyOf<Post>(),
  },
  'POST /posts/preview': {
    summary: 'How a text would look as a post',
    body: postPreviewSchema,
    reply: replyOf<Pick<Post, 'html'>>(),
  },
  'GET /posts/:id': { summary: 'One post', reply: replyOf<Post>() },
  'PATCH /posts/:id': { summary: 'Edit my post', body: postChangesSchema, reply: replyOf<Post>() },
  'DELETE /posts/:id': { summary: 'Remove a post', reply: replyOf<{ id: string }>() },
  'POST /posts/:id/like': { summary: 'Like a post', reply: replyOf<Post>() },
  'DELETE /posts/:id/like': { summary: 'Take my like back', reply: replyOf<Post>() },
  'GET /posts/:id/comments': {
    summary: 'List a post’s comments, newest first',
    query: pageQuerySchema,
    reply: replyOf<Page<Comment>>(),
  },
  'POST /posts/:id/comments': {
    summary: 'Comment on a post',
    body: commentSchema,
    creates: true,
    reply: replyOf<Comment>(),
  },
  'PATCH /posts/:id/comments/:commentId': {
    summary: 'Edit my comment',
    body: commentSchema,
    reply: replyOf<Comment>(),
  },
  'DELETE /posts/:id/comments/:commentId': {
    summary: 'Remove a comment',
    reply: replyOf<Comment>(),
  },
} satisfies RouteSpecs;
