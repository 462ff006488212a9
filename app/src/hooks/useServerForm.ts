import type { CacheTopic } from '@groupware/core/api';
import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { DefaultValues, FieldValues, Path, Resolver, UseFormReturn } from 'react-hook-form';
import type { AnyObjectSchema, Schema } from 'yup';
import { failedWith, messageOf, RequestError } from '../api/errors';
import { refresh } from '../api/queryClient';
import { t } from '../i18n';
import { attemptWith } from '../stores/drafts';
import type { Attempt } from '../stores/drafts';
import { showToast } from '../stores/toast';
import { useDraft } from './useDraft';
import type { DraftOptions, FormDraft } from './useDraft';

interface Options<Values extends FieldValues, Result> extends DraftOptions {
  /** From `core`, so that the form and the server hold one set of rules. */
  schema: Schema<Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  send: (values: Values, idempotencyKey: string) => Promise<Result>;
  /** The cached topics that saving makes stale. */
  refreshes?: readonly CacheTopic[];
  onSaved?: (result: Result, sent: Values) => unknown;
  /** For a form with a draft that takes one entry after another. Any other closes once saved. */
  staysOpen?: boolean;
}

export interface ServerForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submit: () => void;
  busy: boolean;
  /** A failure that belongs to no field on the screen. */
  failure: string | null;
  /** The fields on the screen, each of which shows its own error. */
  shownFields: Set<string>;
  /** By field, a reason why the form cannot be sent yet, such as an upload under way. */
  blockers: Map<string, string>;
  draft?: FormDraft;
}

export function useServerForm<Values extends FieldValues, Result>(
  options: Options<Values, Result>,
): ServerForm<Values> {
  const { schema, defaultValues, send, refreshes = [], onSaved, staysOpen } = options;
  const resolver = yupResolver(schema as unknown as AnyObjectSchema) as Resolver<Values>;
  const form = useForm<Values>({ defaultValues, resolver });
  const draft = useDraft(form, defaultValues as Values, options);
  const [failure, setFailure] = useState<string | null>(null);
  const [shownFields] = useState(() => new Set<string>());
  const [blockers] = useState(() => new Map<string, string>());
  const [inOrder] = useState(oneAtATime);
  const lastAttempt = useRef<Attempt>(undefined);
  const isSubmitting = useRef(false);
  const isShown = useRef(false);
  useEffect(() => {
    isShown.current = true;
    return () => void (isShown.current = false);
  }, []);

  function showErrors(fields: Record<string, string | undefined>, fallback: string) {
    const inline = Object.entries(fields)
      .flatMap(([path, message]) => {
        // `options[1]` belongs to the field `options.1`, or to one field for the whole list.
        const names = [path.replace(/\[(\d+)\]/g, '.$1'), path.replace(/\[\d+\]$/, '')];
        return names.map((name) => ({ name, message }));
      })
      .filter(({ name }) => shownFields.has(name));
    for (const { name, message } of inline) form.setError(name as Path<Values>, { message });
    if (inline.length === 0) setFailure(fallback);
  }

  async function sendWithoutDraft(write: (idempotencyKey: string) => Promise<Result>) {
    lastAttempt.current = attemptWith(form.getValues(), lastAttempt.current);
    const result = await write(lastAttempt.current.idempotencyKey);
    lastAttempt.current = undefined;
    return { result, isEdited: false };
  }

  async function save(values: Values) {
    const refreshAll = () => refreshes.forEach((topic) => void refresh(topic));
    const write = (key: string) => inOrder(() => send(values, key));
    try {
      const { result, isEdited } = await (draft?.send(write, staysOpen) ?? sendWithoutDraft(write));
      refreshAll();
      if (isEdited) showToast(t('unsent.editedMeanwhile'));
      else await onSaved?.(result, values);
    } catch (error) {
      const reason = messageOf(error);
      if (failedWith(error, 'conflict')) refreshAll();
      if (isShown.current)
        showErrors((error instanceof RequestError && error.body.fields) || {}, reason);
      else
        showToast(t(draft ? 'unsent.failedButKept' : 'unsent.failed', { reason }), {
          isError: true,
        });
    }
  }

  function submit() {
    const [reason] = draft?.isOutdated ? [t('unsent.chooseVersion')] : blockers.values();
    if (reason) return setFailure(reason);
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    setFailure(null);
    void form
      .handleSubmit(
        (values) => (staysOpen ? void save(values) : save(values)),
        (errors) => {
          const [name, error] = Object.entries(errors)[0] ?? [];
          const hasField = [...shownFields].some((shown) => shown.split('.')[0] === name);
          if (name && !hasField) setFailure(firstMessage(error) ?? null);
        },
      )()
      .finally(() => (isSubmitting.current = false));
  }

  const afresh = (change: () => void) => () => {
    setFailure(null);
    change();
  };
  return {
    ...form,
    submit,
    busy: form.formState.isSubmitting,
    failure,
    shownFields,
    blockers,
    draft: draft && { ...draft, discard: afresh(draft.discard), rebase: afresh(draft.rebase) },
  };
}

/** Gives a function that runs each task after the one before it has ended. */
function oneAtATime() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}

/** A field's message, or that of the first item at fault within it. */
export function firstMessage(error: unknown): string | undefined {
  if (typeof error !== 'object' || error === null) return undefined;
  if ('message' in error && typeof error.message === 'string') return error.message;
  return Object.values(error).map(firstMessage).find(Boolean);
}
