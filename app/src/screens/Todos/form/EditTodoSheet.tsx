import type { FormField, Todo } from '@groupware/core/todos';
import { FORM_FIELDS } from '@groupware/core/todos';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { failedWith } from '../../../api/errors';
import { receiveTodos } from '../../../api/todoCache';
import { changeTodo, todoQuery } from '../../../api/todos';
import { Button } from '../../../components/Button';
import { FormSheet } from '../../../components/form/Submit';
import { present } from '../../../stores/overlays';
import { useServerForm } from '../../../hooks/useServerForm';
import { t } from '../../../i18n';
import { ConflictCard } from './ConflictCard';
import { changesIn, differs, editedFields, formSchema, formValuesOf } from './editing';
import type { TodoFormValues } from './editing';
import { TodoFields } from './TodoFields';

export const openEditForm = (todo: Todo) =>
  present((close) => <EditTodoSheet opened={todo} close={close} />);

function EditTodoSheet({ opened, close }: { opened: Todo; close: () => void }) {
  const todo = useQuery(todoQuery(opened.id)).data ?? opened;
  const [contested, setContested] = useState<FormField[]>([]);
  const form = useServerForm<TodoFormValues, unknown>({
    schema: formSchema,
    // A draft carries the values that it started from, so it never undoes a later change unasked.
    defaultValues: { ...formValuesOf(opened), expected: formValuesOf(opened) },
    send,
    onSaved: () => close(),
    draft: `todo/${todo.id}`,
  });
  const values = useWatch({ control: form.control }) as TodoFormValues;
  const edited = editedFields(values);

  function takeSaved(fields: FormField[]) {
    for (const field of fields) {
      form.setValue(`expected.${field}`, todo[field]);
      form.setValue(field, todo[field]);
    }
  }

  // Fields that the user has left alone follow the to-do, also in a draft from last week.
  const follow = useEffectEvent(() => {
    const now = form.getValues();
    const untouched = FORM_FIELDS.filter((field) => !editedFields(now).includes(field));
    takeSaved(untouched.filter((field) => differs(now[field], todo[field])));
  });
  useEffect(() => follow(), [todo, values]);

  async function send(draft: TodoFormValues) {
    try {
      await changeTodo(todo.id, changesIn(draft));
    } catch (error) {
      if (!failedWith(error, 'conflict') || !error.body.current) throw error;
      const { current, changed } = error.body as unknown as { current: Todo; changed: FormField[] };
      receiveTodos([current]);
      for (const field of changed) form.setValue(`expected.${field}`, current[field]);
      const fields = changed.filter((field) => differs(draft[field], current[field]));
      // Both made the same change, or this is a retry after a lost answer.
      if (fields.length === 0) return send(form.getValues());
      setContested(fields);
      throw error;
    }
  }

  const conflicts = contested.filter((field) => edited.includes(field));
  return (
    <FormSheet form={form} title={t('todos.form.edit')} onClose={close}>
      {conflicts.length > 0 && (
        <ConflictCard current={todo} fields={conflicts} onTakeTheirs={() => takeSaved(conflicts)} />
      )}
      <TodoFields form={form} todo={todo} />
      {edited.length > 0 && !form.draft?.isRestored && (
        <Button kind="plain" label={t('todos.form.discard')} onPress={() => takeSaved(edited)} />
      )}
    </FormSheet>
  );
}
