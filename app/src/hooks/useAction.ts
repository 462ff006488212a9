import type { CacheTopic } from '@groupware/core/api';
import { replaceEqualDeep, useMutation } from '@tanstack/react-query';
import { use, useId, useRef } from 'react';
import { refresh } from '../api/queryClient';
import { ListRowId } from '../context/listRow';
import { showError, showToast } from '../stores/toast';

interface Options<Input, Result> {
  /** The cached topics that the action makes stale. */
  refreshes?: readonly CacheTopic[];
  /** A toast for when it has worked. */
  success?: string | ((input: Input) => string);
  onDone?: (result: Result) => unknown;
  /** Each run waits for the one before, for writes that replace one value. */
  inOrder?: boolean;
}

interface Run<Input> {
  rowId: string | undefined;
  input: Input;
  perform: () => Promise<void>;
}

const isRepeat = <Input>(run: Run<Input>, earlier: Run<Input> | null) =>
  earlier !== null &&
  earlier.rowId === run.rowId &&
  replaceEqualDeep(earlier.input, run.input) === earlier.input;

/**
 * A write that is not a form. A refusal, or being offline, shows as a toast. It is under way until
 * what it changed has been fetched again, and until then a repeat of it does nothing.
 */
export function useAction<Input = void, Result = unknown>(
  send: (input: Input) => Promise<Result>,
  { refreshes = [], success, onDone, inOrder }: Options<Input, Result> = {},
) {
  const id = useId();
  const rowId = use(ListRowId);
  const underWay = useRef<Run<Input>>(null);
  const { mutate, isPending, variables } = useMutation({
    scope: inOrder ? { id } : undefined,
    mutationFn: ({ perform }: Run<Input>) => perform(),
    onError: showError,
    onSettled(_result, _error, run) {
      if (underWay.current === run) underWay.current = null;
    },
  });

  // It holds what was on the screen at the tap, even if the row shows another item by the answer.
  function run(input: Input) {
    async function perform() {
      const result = await send(input);
      if (success) showToast(typeof success === 'string' ? success : success(input));
      onDone?.(result);
      await Promise.all(refreshes.map((key) => refresh(key)));
    }
    const next = { rowId, input, perform };
    if (isRepeat(next, underWay.current)) return;
    underWay.current = next;
    mutate(next);
  }

  const busy = isPending && variables.rowId === rowId;
  return { run, busy, sending: busy ? variables.input : undefined };
}
