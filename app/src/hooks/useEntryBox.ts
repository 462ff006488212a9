import type { CacheTopic } from '@groupware/core/api';
import { shape } from '@groupware/core/validation';
import { useController } from 'react-hook-form';
import type { StringSchema } from 'yup';
import { pickedField, stillNamed, usePickedPeople } from './pickedPeople';
import { useServerForm } from './useServerForm';

interface Options {
  rule: StringSchema<string>;
  send: (entry: { text: string; mentions: string[] }, idempotencyKey: string) => Promise<unknown>;
  draft: string;
  refreshes?: CacheTopic[];
}

/** A box that empties at once for the next entry. One that could not be sent comes back. */
export function useEntryBox({ rule, send, ...options }: Options) {
  const form = useServerForm({
    ...options,
    schema: shape({ text: rule, picked: pickedField() }),
    defaultValues: { text: '', picked: [] },
    send: ({ text, picked }, key) => send({ text, mentions: stillNamed(text, picked) }, key),
    staysOpen: true,
  });
  const { field } = useController({ control: form.control, name: 'text' });
  return {
    text: field.value,
    setText: field.onChange as (text: string) => void,
    pickPerson: usePickedPeople(form, field.value),
    isEmpty: field.value.trim() === '',
    failure: form.failure,
    draft: form.draft,
    // Read afresh, since a second tap can come before the next render.
    submit: () => form.getValues('text').trim() === '' || form.submit(),
  };
}
