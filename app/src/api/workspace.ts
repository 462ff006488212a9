import type { Workspace, WorkspaceChanges } from '@groupware/core/workspace';
import { queryOptions } from '@tanstack/react-query';
import { http } from './client';
import { queryClient } from './queryClient';

export const workspaceQuery = queryOptions({
  queryKey: ['workspace'],
  queryFn: () => http.get<Workspace>('/workspace'),
});

export async function changeWorkspace(changes: WorkspaceChanges) {
  queryClient.setQueryData(
    workspaceQuery.queryKey,
    await http.patch<Workspace>('/workspace', changes),
  );
}
