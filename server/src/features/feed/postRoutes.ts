import { route, writeRoute } from '../../platform/http/route';
import { addComment, editComment, listComments, removeComment } from './comments';
import { setLike } from './likes';
import { readMarkup } from './markup';
import { changePost, createPost, listPosts, readPost, removePost } from './posts';

export const postRoutes = [
  route('GET /posts', (scope, { query }) => listPosts(scope, query)),

  writeRoute('POST /posts', async (work, { body }) => readPost(work, await createPost(work, body))),

  route('POST /posts/preview', (_, { body }) => ({ html: readMarkup(body.body).html })),

  route('GET /posts/:id', (scope, { params }) => readPost(scope, params.id)),

  writeRoute('PATCH /posts/:id', async (work, { params, body }) =>
    readPost(work, await changePost(work, params.id, body)),
  ),

  writeRoute('DELETE /posts/:id', (work, { params }) => removePost(work, params.id)),

  writeRoute('POST /posts/:id/like', async (work, { params }) =>
    readPost(work, await setLike(work, params.id, true)),
  ),

  writeRoute('DELETE /posts/:id/like', async (work, { params }) =>
    readPost(work, await setLike(work, params.id, false)),
  ),

  route('GET /posts/:id/comments', (scope, { params, query }) =>
    listComments(scope, params.id, query),
  ),

  writeRoute('POST /posts/:id/comments', (work, { params, body }) =>
    addComment(work, params.id, body),
  ),

  writeRoute('PATCH /posts/:id/comments/:commentId', (work, { params, body }) =>
    editComment(work, params, body),
  ),

  writeRoute('DELETE /posts/:id/comments/:commentId', (work, { params }) =>
    removeComment(work, params),
  ),
];
