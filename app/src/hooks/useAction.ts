import type { CacheTopic } from '@groupware/core/api';
import { MINUTE } from '@groupware/core/time';
import { useMutation } from '@tanstack/react-query';
import { dequal } from 'dequal';
import { randomUUID } from 'expo-crypto';
import { use, useId, useRef } from 'react';
import { failedWith } from '../api/errors';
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
  idempotencyKey: string;
  perform: () => Promise<void>;
  /** When it ended without an answer, so that the server may or may not have done it. */
  lostAt?: number;
}

/** Later than this, the same tap is a new write, such as the next day's clock-in. */
const RETRY_MS = 5 * MINUTE;

/**
 * A write that is not a form. A refusal, or being offline, shows as a toast. It is under way until
 * what it changed has been fetched again, and until then a repeat of it does nothing. A repeat
 * after a lost answer has the same idempotency key.
 */
export function useAction<Input = void, Result = unknown>(
  send: (input: Input, idempotencyKey: string) => Promise<Result>,
  { refreshes = [], success, onDone, inOrder }: Options<Input, Result> = {},
) {
  const id = useId();
  const rowId = use(ListRowId);
  const unsettled = useRef<Run<Input>>(null);
  const { mutate, isPending, variables } = useMutation({
    scope: inOrder ? { id } : undefined,
    mutationFn: ({ perform }: Run<Input>) => perform(),
    onError: showError,
    onSettled(_result, error, run) {
      if (unsettled.current !== run) return;
      unsettled.current = failedWith(error, 'offline') ? { ...run, lostAt: Date.now() } : null;
    },
  });

  /** Undefined while the same write is under way. */
  function keyFor(input: Input) {
    const last = unsettled.current;
    if (!last || last.rowId !== rowId || !dequal(last.input, input)) return randomUUID();
    if (last.lostAt === undefined) return undefined;
    return Date.now() - last.lostAt < RETRY_MS ? last.idempotencyKey : randomUUID();
  }

  function run(input: Input) {
    const idempotencyKey = keyFor(input);
    if (!idempotencyKey) return;
    // This holds what was on the screen at the tap, even if the row soon shows another item.
    const perform = async () => {
      const result = await send(input, idempotencyKey);
      if (success) showToast(typeof success === 'string' ? success : success(input));
      onDone?.(result);
      await Promise.all(refreshes.map((key) => refresh(key)));
    };
    unsettled.current = { rowId, input, idempotencyKey, perform };
    mutate(unsettled.current);
  }

  const busy = isPending && variables.rowId === rowId;
  return { run, busy, sending: busy ? variables.input : undefined };
}
