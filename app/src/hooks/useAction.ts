import type { CacheTopic } from '@groupware/core/api';
import { useMutation } from '@tanstack/react-query';
import { refresh } from '../api/queryClient';
import { showError, showToast } from '../stores/toast';

interface Options<Result> {
  /** The cached topics that the action makes stale. */
  refreshes?: readonly CacheTopic[];
  /** A toast for when it has worked. */
  success?: string;
  onDone?: (result: Result) => unknown;
}

/** A write that is not a form. A refusal, or being offline, shows as a toast. */
export function useAction<Input = void, Result = unknown>(
  send: (input: Input) => Promise<Result>,
  { refreshes = [], success, onDone }: Options<Result> = {},
) {
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => send(input),
    onError: showError,
    async onSuccess(result) {
      if (success) showToast(success);
      onDone?.(result);
      await Promise.all(refreshes.map((key) => refresh(key)));
    },
  });
  return { run: mutate, busy: isPending };
}
