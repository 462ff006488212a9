import { useEffect, useMemo, useSyncExternalStore } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useShallow } from 'zustand/react/shallow';
import { areAlike } from '../helpers/formValues';
import { useDrafts, waitingDrafts } from '../stores/drafts';
import { DraftBinding } from './DraftBinding';

export interface DraftOptions {
  /** Keeps what is entered on the device, under this name, until it is saved. */
  draft?: string;
  /** The form starts from a record, and offers a choice if that has changed under its draft. */
  editsRecord?: boolean;
  /** The form starts from something just typed, which only a draft with that start may replace. */
  isPrefilled?: boolean;
}

export type FormDraft = NonNullable<ReturnType<typeof useDraft<FieldValues>>>;

const subscribeToNothing = () => () => undefined;

/** Ties a form to its draft, if it has a name. `start` is what it shows without one. */
export function useDraft<Values extends FieldValues>(
  { getValues, reset, subscribe }: UseFormReturn<Values>,
  start: Values,
  { draft: name = '', editsRecord = false, isPrefilled = false }: DraftOptions,
) {
  const binding = useMemo(
    () => (name ? new DraftBinding({ getValues, reset, subscribe }, name, isPrefilled) : undefined),
    [getValues, reset, subscribe, name, isPrefilled],
  );
  const startJson = JSON.stringify(start);
  useEffect(() => binding?.startFrom(JSON.parse(startJson) as Values), [binding, startJson]);
  useEffect(() => binding?.bind(), [binding]);

  const shown = useSyncExternalStore(binding?.shown.subscribe ?? subscribeToNothing, () =>
    binding?.shown.getState(),
  );
  const state = useDrafts(
    useShallow((all) => {
      const sending = all.drafts.filter(({ id }) => all.sendingIds.includes(id));
      const waiting = waitingDrafts(name, all);
      const own = waiting.find(({ id }) => id === shown?.id);
      const beganElsewhere = own !== undefined && !areAlike(own.base ?? {}, start);
      const hasMoved = beganElsewhere && !areAlike(own.values, start);
      return {
        isRestored: Boolean(shown?.isRestored),
        /** The draft was begun from another start than the form has now. */
        beganElsewhere,
        /** The record has changed since this draft was begun. */
        isOutdated: editsRecord && hasMoved,
        mayHaveArrived: own?.attempt !== undefined,
        isEarlierOnItsWay: sending.some((draft) => draft.name === name && draft.id !== shown?.id),
        hasOthers: waiting.some((draft) => draft !== own),
        isUnsaved: all.isUnsaved && own !== undefined,
      };
    }),
  );
  if (!binding) return undefined;
  const { clear, discard, showOther, rebase, send } = binding;
  return { ...state, clear, discard, showOther, rebase, send };
}
