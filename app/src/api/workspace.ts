import type { Workspace, WorkspaceChanges } from '@groupware/core/workspace';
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

/** Changes a setting that is a list, and keeps what another admin has done to it meanwhile. */
export const changeListSetting = async <Name extends 'workSites' | 'workingDays'>(
  name: Name,
  change: (list: Workspace[Name]) => Workspace[Name],
) =>
  rebasing(await queryClient.ensureQueryData(workspaceQuery), ({ [name]: seen }) =>
    changeWorkspace({ [name]: change(seen), expected: { [name]: seen } }),
  );
