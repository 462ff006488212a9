import { pageQuerySchema } from '@groupware/core/api';
import {
  commentSchema,
  newPostSchema,
  postChangesSchema,
  postQuerySchema,
} from '@groupware/core/feed';
import { route, writeRoute } from '../../platform/http/route';
import { addComment, editComment, listComments, removeComment } from './comments';
import { setLike } from './likes';
import { changePost, createPost, listPosts, readPost, removePost } from './posts';

export const postRoutes = [
  route(
    'GET /posts',
    { summary: 'List posts in my communities, newest first', query: postQuerySchema },
    (scope, { query }) => listPosts(scope, query),
  ),

  writeRoute(
    'POST /posts',
    { summary: 'Post in a community', body: newPostSchema, creates: true },
    async (work, { body }) => readPost(work, await createPost(work, body)),
  ),

  route('GET /posts/:id', { summary: 'One post' }, (scope, { params }) =>
    readPost(scope, params.id),
  ),

  writeRoute(
    'PATCH /posts/:id',
    { summary: 'Edit my post', body: postChangesSchema },
    async (work, { params, body }) => readPost(work, await changePost(work, params.id, body)),
  ),

  writeRoute('DELETE /posts/:id', { summary: 'Remove a post' }, (work, { params }) =>
    removePost(work, params.id),
  ),

  writeRoute('POST /posts/:id/like', { summary: 'Like a post' }, async (work, { params }) =>
    readPost(work, await setLike(work, params.id, true)),
  ),

  writeRoute('DELETE /posts/:id/like', { summary: 'Take my like back' }, async (work, { params }) =>
    readPost(work, await setLike(work, params.id, false)),
  ),

  route(
    'GET /posts/:id/comments',
    { summary: 'List a post’s comments, newest first', query: pageQuerySchema },
    (scope, { params, query }) => listComments(scope, params.id, query),
  ),

  writeRoute(
    'POST /posts/:id/comments',
    { summary: 'Comment on a post', body: commentSchema, creates: true },
    (work, { params, body }) => addComment(work, params.id, body),
  ),

  writeRoute(
    'PATCH /posts/:id/comments/:commentId',
    { summary: 'Edit my comment', body: commentSchema },
    (work, { params, body }) => editComment(work, params, body),
  ),

  writeRoute(
    'DELETE /posts/:id/comments/:commentId',
    { summary: 'Remove a comment' },
    (work, { params }) => removeComment(work, params),
  ),
];
