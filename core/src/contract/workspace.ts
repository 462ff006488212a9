import { workspaceChangesSchema } from '../workspace';
import type { Workspace } from '../workspace';
import { replyOf } from './route';
import type { RouteSpecs } from './route';

export const workspaceRoutes = {
  'GET /workspace': { summary: 'My workspace', reply: replyOf<Workspace>() },
  'PATCH /workspace': {
    summary: 'Change the workspace’s settings',
    roles: ['admin'],
    body: workspaceChangesSchema,
    reply: replyOf<Workspace>(),
  },
} satisfies RouteSpecs;
