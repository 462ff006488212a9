import { ask, unique } from './steps';

export async function* readingTheFeed({ worker, general, post }) {
  const { id } = general;
  yield ask(worker, 'GET /posts');
  yield ask(worker, 'GET /posts#community', { query: { communityId: id } });
  yield ask(worker, 'GET /posts/:id', { id: post.id });
  yield ask(worker, 'GET /posts/:id/comments', { id: post.id });
  yield ask(worker, 'GET /communities');
  yield ask(worker, 'GET /communities#mine', { query: { view: 'mine' } });
  yield ask(worker, 'GET /communities/:id', { id });
  yield ask(worker, 'GET /communities/:id/members', { id });
  yield ask(worker, 'GET /communities/:id/members#one match', { id, query: { q: 'okafor' } });
}

export async function* posting({ worker, colleague, general, photoId }) {
  yield ask(worker, 'POST /posts/preview', { body: { body: '**Our stand** is up' } });
  const { id } = yield ask(worker, 'POST /posts', {
    body: {
      communityId: general.id,
      body: '**Our stand** is up, @Tom Okafor',
      mentions: [colleague.id],
      attachmentIds: [photoId],
    },
  });
  yield ask(worker, 'PATCH /posts/:id', { id, body: { body: 'Our stand is in hall 2' } });
  yield ask(colleague, 'POST /posts/:id/like', { id });
  yield ask(colleague, 'DELETE /posts/:id/like', { id });
  const { id: commentId } = yield ask(colleague, 'POST /posts/:id/comments', {
    id,
    body: { text: 'Well done' },
  });
  yield ask(colleague, 'PATCH /posts/:id/comments/:commentId', {
    id,
    commentId,
    body: { text: 'Very well done' },
  });
  yield ask(colleague, 'DELETE /posts/:id/comments/:commentId', { id, commentId });
  yield ask(worker, 'DELETE /posts/:id', { id });
}

export async function* runningACommunity({ worker, colleague, photoId }) {
  const { id } = yield ask(worker, 'POST /communities', {
    body: { name: unique('Cycling'), coverFileId: photoId },
  });
  const member = { id, userId: colleague.id };
  yield ask(worker, 'PATCH /communities/:id', {
    id,
    body: { name: unique('Bikes'), coverFileId: null },
  });
  yield ask(colleague, 'POST /communities/:id/join', { id });
  yield ask(worker, 'POST /communities/:id/members/:userId/decision', {
    ...member,
    body: { decision: 'approved' },
  });
  yield ask(colleague, 'DELETE /communities/:id/members/:userId', member);
  yield ask(worker, 'DELETE /communities/:id', { id });
}
