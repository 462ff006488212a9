import {
  communityChangesSchema,
  communityQuerySchema,
  joinDecisionSchema,
  memberQuerySchema,
  newCommunitySchema,
} from '@groupware/core/feed';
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
  route(
    'GET /communities',
    { summary: 'List the workspace’s communities, or mine', query: communityQuerySchema },
    (scope, { query }) => listCommunities(scope, query),
  ),

  writeRoute(
    'POST /communities',
    { summary: 'Start a community', body: newCommunitySchema, creates: true },
    async (work, { body }) => readCommunity(work, await createCommunity(work, body)),
  ),

  route('GET /communities/:id', { summary: 'One community' }, (scope, { params }) =>
    readCommunity(scope, params.id),
  ),

  writeRoute(
    'PATCH /communities/:id',
    { summary: 'Rename a community or change its cover', body: communityChangesSchema },
    async (work, { params, body }) =>
      readCommunity(work, await changeCommunity(work, params.id, body)),
  ),

  writeRoute(
    'DELETE /communities/:id',
    { summary: 'Delete a community with its posts' },
    (work, { params }) => deleteCommunity(work, params.id),
  ),

  writeRoute('POST /communities/:id/join', { summary: 'Ask to join' }, async (work, { params }) =>
    readCommunity(work, await askToJoin(work, params.id)),
  ),

  route(
    'GET /communities/:id/members',
    { summary: 'List its members, or those who wait', query: memberQuerySchema },
    (scope, { params, query }) => listMembers(scope, params.id, query),
  ),

  writeRoute(
    'POST /communities/:id/members/:userId/decision',
    { summary: 'Approve or reject a request to join', body: joinDecisionSchema },
    async (work, { params, body }) =>
      readCommunity(work, await decide(work, params, body.decision)),
  ),

  writeRoute(
    'DELETE /communities/:id/members/:userId',
    { summary: 'Leave, withdraw my request or remove a member' },
    async (work, { params }) => readCommunity(work, await removeMember(work, params)),
  ),
];
