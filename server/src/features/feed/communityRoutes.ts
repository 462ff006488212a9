import { route, writeRoute } from '../../platform/http/route';
import {
  changeCommunity,
  createCommunity,
  deleteCommunity,
  listCommunities,
  readCommunity,
} from './communities';
import { askToJoin, decide, listMembers, removeMember } from './membership';

export const communityRoutes = [
  route('GET /communities', (scope, { query }) => listCommunities(scope, query)),

  writeRoute('POST /communities', async (work, { body }) =>
    readCommunity(work, await createCommunity(work, body)),
  ),

  route('GET /communities/:id', (scope, { params }) => readCommunity(scope, params.id)),

  writeRoute('PATCH /communities/:id', async (work, { params, body }) =>
    readCommunity(work, await changeCommunity(work, params.id, body)),
  ),

  writeRoute('DELETE /communities/:id', (work, { params }) => deleteCommunity(work, params.id)),

  writeRoute('POST /communities/:id/join', async (work, { params }) =>
    readCommunity(work, await askToJoin(work, params.id)),
  ),

  route('GET /communities/:id/members', (scope, { params, query }) =>
    listMembers(scope, params.id, query),
  ),

  writeRoute('POST /communities/:id/members/:userId/decision', async (work, { params, body }) =>
    readCommunity(work, await decide(work, params, body.decision)),
  ),

  writeRoute('DELETE /communities/:id/members/:userId', async (work, { params }) =>
    readCommunity(work, await removeMember(work, params)),
  ),
];
