import { tidyLabels, TODO_LIMITS } from '@groupware/core/todos';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { labelsQuery } from '../../../api/todos';
import { ChoiceChip } from '../../../components/Chips';
import { IconButton } from '../../../components/Button';
import { Field, useField } from '../../../components/form/Field';
import type { FieldProps } from '../../../components/form/Field';
import { Input } from '../../../components/form/Input';
import { Row } from '../../../components/Layout';
import { t } from '../../../i18n';
import type { TodoFormValues } from './editing';

const MAX_OFFERED = 20;

/** A label counts from its first letter, so that saving in mid-word loses nothing. */
export function LabelsField(props: FieldProps<TodoFormValues>) {
  const { value, setValue, frame } = useField<string[], TodoFormValues>(props);
  const [typed, setTyped] = useState('');
  const { data: known = [] } = useQuery(labelsQuery);
  const labels = value ?? [];
  const settled = nameOf(typed) && labels.at(-1) === nameOf(typed) ? labels.slice(0, -1) : labels;
  const save = (chosen: string[], text: string) => {
    setTyped(text);
    setValue([...chosen, nameOf(text)].filter(Boolean));
  };
  const settle = () => save(tidyLabels(labels), '');
  const offered = tidyLabels([...settled, ...known.slice(0, MAX_OFFERED)]).sort();

  return (
    <Field {...frame}>
      <Input
        aria-label={t('todos.form.newLabel')}
        placeholder={t('todos.form.newLabel')}
        icon="pricetag-outline"
        value={typed}
        onChangeText={(text) => save(settled, text)}
        onSubmitEditing={settle}
        submitBehavior="submit"
        autoCapitalize="none"
        maxLength={TODO_LIMITS.label}
        action={typed !== '' && <IconButton icon="add" label={t('common.add')} onPress={settle} />}
      />
      <Row wrap style={{ rowGap: 0 }}>
        {offered.map((label) => {
          const others = settled.filter((other) => other !== label);
          const chosen = others.length < settled.length;
          const toggle = () => save(chosen ? others : [...others, label], typed);
          return <ChoiceChip key={label} label={label} chosen={chosen} onPress={toggle} />;
        })}
      </Row>
    </Field>
  );
}

const nameOf = (typed: string) => typed.replace(/^#/, '').trim();
