import type { PersonRef } from '@groupware/core/people';
import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import type { Path, UseFormReturn } from 'react-hook-form';
import { mixed } from 'yup';

/** A form's `picked`: who was chosen after an `@`, which tells two people of one name apart. */
export const pickedField = () => mixed<PersonRef[]>();

export const stillNamed = (text = '', picked: PersonRef[] = []) => [
  ...new Set(picked.filter(({ name }) => text.includes(`@${name}`)).map(({ id }) => id)),
];

/** Gives the function that adds to a form's `picked`. They are forgotten with its `text`. */
export function usePickedPeople<Values extends { picked?: PersonRef[] }>(
  { control }: UseFormReturn<Values>,
  text = '',
) {
  const { value, onChange } = useController({ control, name: 'picked' as Path<Values> }).field;
  const picked = (value ?? []) as PersonRef[];
  const areLeftOver = text === '' && picked.length > 0;
  useEffect(() => {
    if (areLeftOver) onChange([]);
  }, [areLeftOver, onChange]);
  return ({ id, name }: PersonRef) => onChange([...picked, { id, name }]);
}
