import { workspaceChangesSchema } from '@groupware/core/workspace';
import { route, writeRoute } from '../../platform/http/route';
import { changeWorkspace, getWorkspace } from './workspaces';

export const routes = [
  route('GET /workspace', { summary: 'My workspace' }, (scope) =>
    getWorkspace(scope, scope.actor.workspaceId),
  ),

  writeRoute(
    'PATCH /workspace',
    { summary: 'Change the workspace’s settings', roles: ['admin'], body: workspaceChangesSchema },
    (work, { body }) => changeWorkspace(work, body),
  ),
];
