import type { PersonRef } from '@groupware/core/people';
import type { ComponentProps } from 'react';
import { Field, useField } from '../../components/form/Field';
import type { FieldProps } from '../../components/form/Field';
import { usePickedPeople } from '../../hooks/pickedPeople';
import { MentionInput } from './MentionInput';

type Look = Pick<
  ComponentProps<typeof MentionInput>,
  'communityId' | 'rich' | 'placeholder' | 'style'
>;

/** The text of a form that has `picked` among its values. */
export function MentionField<Values extends { picked?: PersonRef[] }>({
  form,
  name,
  label,
  ...look
}: FieldProps<Values> & Look) {
  const { value, setValue, frame } = useField<string, Values>({ form, name, label });
  const pickPerson = usePickedPeople(form, value ?? '');
  return (
    <Field {...frame}>
      <MentionInput
        {...look}
        autoFocus
        aria-label={label}
        invalid={Boolean(frame.error)}
        value={value ?? ''}
        onChangeText={setValue}
        onPickPerson={pickPerson}
      />
    </Field>
  );
}
