import type { PersonRef } from '@groupware/core/people';
import type { FieldValues } from 'react-hook-form';
import { useNames } from '../../hooks/useNames';
import { pickPeople, pickPerson } from '../overlays/peoplePicker';
import { Field, useField } from './Field';
import type { FieldProps } from './Field';
import { PickerBox } from './PickerBox';

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  /** Ids of people who cannot be picked. */
  excluded?: string[];
}

const namesOf = (people: PersonRef[]) => people.map(({ name }) => name).join(', ');

/** The form's value is one person's id. */
export function PersonField<Values extends FieldValues>(
  props: Props<Values> & { nullable?: boolean },
) {
  const { label, excluded, nullable = false } = props;
  const { value, setValue, frame } = useField<string, Values>(props);
  const chosen = useNames(value ? [value] : []);
  async function pick() {
    const person = await pickPerson({ title: label, chosen, excluded });
    if (person) setValue(person.id);
  }
  return (
    <Field {...frame} onClear={nullable && Boolean(value) && (() => setValue(null))}>
      <PickerBox label={label} value={namesOf(chosen)} icon="person-outline" onPress={pick} />
    </Field>
  );
}

/** The form's value is a list of ids, in the order in which they were picked. */
export function PeopleField<Values extends FieldValues>(props: Props<Values>) {
  const { label, excluded } = props;
  const { value, setValue, frame } = useField<string[], Values>(props);
  const chosen = useNames(value ?? []);
  async function pick() {
    const people = await pickPeople({ title: label, chosen, excluded });
    if (people) setValue(people.map(({ id }) => id));
  }
  return (
    <Field {...frame}>
      <PickerBox label={label} value={namesOf(chosen)} icon="people-outline" onPress={pick} />
    </Field>
  );
}
