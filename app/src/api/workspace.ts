import type { WorkspaceChanges } from '@groupware/core/workspace';
import { queryOptions } from '@tanstack/react-query';
import { call } from './client';
import { queryClient, SAVED_OFFLINE } from './queryClient';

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
