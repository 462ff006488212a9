import { route, writeRoute } from '../../platform/http/route';
import { changeWorkspace, getWorkspace } from './workspaces';

export const routes = [
  route('GET /workspace', (scope) => getWorkspace(scope, scope.actor.workspaceId)),

  writeRoute('PATCH /workspace', (work, { body }) => changeWorkspace(work, body)),
];
