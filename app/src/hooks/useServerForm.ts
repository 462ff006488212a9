import type { CacheTopic } from '@groupware/core/api';
import { yupResolver } from '@hookform/resolvers/yup';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { DefaultValues, FieldValues, Path, Resolver, UseFormReturn } from 'react-hook-form';
import type { AnyObjectSchema, Schema } from 'yup';
import { messageOf, RequestError } from '../api/errors';
import { refresh } from '../api/queryClient';
import { useDraft } from './useDraft';

interface Options<Values extends FieldValues, Result> {
  /** From `core`, so that the form and the server hold one set of rules. */
  schema: Schema<Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  send: (values: Values, idempotencyKey: string) => Promise<Result>;
  /** The cached topics that saving makes stale. */
  refreshes?: readonly CacheTopic[];
  onSaved?: (result: Result) => unknown;
  /** Keeps what is typed on the device, under this name, until it is saved. */
  draft?: string;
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
  keepsDraft: boolean;
}

export function useServerForm<Values extends FieldValues, Result>(
  options: Options<Values, Result>,
): ServerForm<Values> {
  const { schema, defaultValues, send, refreshes = [], onSaved } = options;
  const resolver = yupResolver(schema as unknown as AnyObjectSchema) as Resolver<Values>;
  const form = useForm<Values>({ defaultValues, resolver });
  const discardDraft = useDraft(form, options.draft);
  const [failure, setFailure] = useState<string | null>(null);
  const [shownFields] = useState(() => new Set<string>());
  const [blockers] = useState(() => new Map<string, string>());
  const attempt = useRef({ sending: false, payload: '', key: '' });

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

  async function save(values: Values) {
    // The same values keep their key, so a retry after a lost answer creates nothing new.
    const payload = JSON.stringify(values);
    if (payload !== attempt.current.payload)
      Object.assign(attempt.current, { payload, key: randomUUID() });
    try {
      const result = await send(values, attempt.current.key);
      attempt.current.payload = '';
      discardDraft();
      for (const key of refreshes) void refresh(key);
      await onSaved?.(result);
    } catch (error) {
      showErrors((error instanceof RequestError && error.body.fields) || {}, messageOf(error));
    }
  }

  function submit() {
    const [reason] = blockers.values();
    if (reason) return setFailure(reason);
    if (attempt.current.sending) return;
    attempt.current.sending = true;
    setFailure(null);
    void form
      .handleSubmit(save, (errors) => {
        const [name, error] = Object.entries(errors)[0] ?? [];
        const isShown = [...shownFields].some((shown) => shown.split('.')[0] === name);
        if (name && !isShown) setFailure(firstMessage(error) ?? null);
      })()
      .finally(() => (attempt.current.sending = false));
  }

  const busy = form.formState.isSubmitting;
  return {
    ...form,
    submit,
    busy,
    failure,
    shownFields,
    blockers,
    keepsDraft: Boolean(options.draft),
  };
}

/** A field's message, or that of the first item at fault within it. */
export function firstMessage(error: unknown): string | undefined {
  if (typeof error !== 'object' || error === null) return undefined;
  if ('message' in error && typeof error.message === 'string') return error.message;
  return Object.values(error).map(firstMessage).find(Boolean);
}
