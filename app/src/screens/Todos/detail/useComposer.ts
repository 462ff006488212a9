import { useController } from 'react-hook-form';
import type { StringSchema } from 'yup';
import { shape } from '@groupware/core/validation';
import { useServerForm } from '../../../hooks/useServerForm';

interface Options {
  rule: StringSchema<string>;
  send: (text: string, idempotencyKey: string) => Promise<unknown>;
  draft: string;
}

/** A box that stays open for the next entry, and keeps its text until that has been saved. */
export function useComposer({ rule, send, draft }: Options) {
  const form = useServerForm({
    schema: shape({ text: rule }),
    defaultValues: { text: '' },
    send: ({ text }, key) => send(text, key).then(() => text),
    onSaved: dropSent,
    draft,
  });
  const { field } = useController({ control: form.control, name: 'text' });

  /** Whatever was typed while it was on its way is the start of the next one. */
  function dropSent(sent: string): void {
    const typed = form.getValues('text');
    form.setValue('text', typed.startsWith(sent) ? typed.slice(sent.length) : typed);
  }

  const isEmpty = field.value.trim() === '';
  return {
    text: field.value,
    setText: field.onChange as (text: string) => void,
    isEmpty,
    failure: form.failure,
    submit: () => isEmpty || form.submit(),
  };
}
