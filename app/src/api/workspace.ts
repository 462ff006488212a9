import type { Workspace, WorkspaceChanges, WorkSite } from '@groupware/core/workspace';
import { queryOptions } from '@tanstack/react-query';
import { call } from './client';
import { queryClient, SAVED_OFFLINE } from './queryClient';
import { rebasing } from './rebasing';

export const workspaceQuery = queryOptions({
  ...SAVED_OFFLINE,
  queryKey: ['workspace'],
  queryFn: () => call('GET /workspace'),
});

export async function changeWorkspace(changes: WorkspaceChanges) {
  queryClient.setQueryData(
    workspaceQuery.queryKey,
    await call('PATCH /workspace', { body: changes }),
  );
}

/** Changes the list of work sites, and keeps what another admin has done to it meanwhile. */
export const changeWorkSites = (seen: WorkSite[], change: (sites: WorkSite[]) => WorkSite[]) =>
  rebasing<Pick<Workspace, 'workSites'>, void>({ workSites: seen }, ({ workSites }) =>
    changeWorkspace({ workSites: change(workSites), expected: { workSites } }),
  );
