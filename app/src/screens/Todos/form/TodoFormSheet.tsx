import type { NewTodo, Todo } from '@groupware/core/todos';
import { useState } from 'react';
import { failedWith } from '../../../api/errors';
import { receiveTodos } from '../../../api/todoCache';
import { changeTodo, createTodo } from '../../../api/todos';
import { FormSheet } from '../../../components/form/Submit';
import { present } from '../../../components/overlays/overlayStore';
import { useIdentity } from '../../../context/session';
import { deviceTimeZone } from '../../../helpers/region';
import { useServerForm } from '../../../hooks/useServerForm';
import { t } from '../../../i18n';
import { ConflictCard } from './ConflictCard';
import { changesIn, differs, formSchema, formValuesOf } from './editing';
import type { FormField, TodoFormValues } from './editing';
import { TodoFields } from './TodoFields';

/** Resolves to true once it is saved. */
export const openNewForm = (start?: NewTodo) =>
  present<boolean>((close) => <NewTodoSheet start={start} close={close} />);

export const openEditForm = (todo: Todo) =>
  present((close) => <EditTodoSheet todo={todo} close={close} />);

function NewTodoSheet({ start, close }: { start?: NewTodo; close: (saved?: boolean) => void }) {
  const { user } = useIdentity();
  const form = useServerForm<TodoFormValues, Todo>({
    schema: formSchema,
    defaultValues: { title: '', assigneeId: user.id, ...start },
    send: (values, key) => createTodo({ ...values, timeZone: deviceTimeZone() }, key),
    onSaved: () => close(true),
    // A line from quick add must not be replaced by an older draft.
    draft: start ? undefined : 'todo',
  });
  return (
    <FormSheet form={form} title={t('todos.quickAdd.open')} onClose={close}>
      <TodoFields form={form} />
    </FormSheet>
  );
}

function EditTodoSheet({ todo, close }: { todo: Todo; close: () => void }) {
  const [conflict, setConflict] = useState<{ current: Todo; fields: FormField[] }>();
  const form = useServerForm<TodoFormValues, unknown>({
    schema: formSchema,
    // A draft carries the values that it started from, so it never undoes a later change unasked.
    defaultValues: { ...formValuesOf(todo), expected: formValuesOf(todo) },
    send,
    onSaved: () => close(),
    draft: `todo/${todo.id}`,
  });

  async function send(values: TodoFormValues) {
    try {
      await changeTodo(todo.id, changesIn(values));
    } catch (error) {
      if (!failedWith(error, 'conflict') || !error.body.current) throw error;
      const { current, changed } = error.body as unknown as { current: Todo; changed: FormField[] };
      receiveTodos([current]);
      for (const field of changed) form.setValue(`expected.${field}`, current[field]);
      const fields = changed.filter((field) => differs(values[field], current[field]));
      // Both made the same change, or this is a retry after a lost answer.
      if (fields.length === 0) return send(form.getValues());
      setConflict({ current, fields });
      throw error;
    }
  }

  function takeTheirs({ current, fields }: NonNullable<typeof conflict>) {
    for (const field of fields) form.setValue(field, current[field]);
    setConflict(undefined);
  }

  return (
    <FormSheet form={form} title={t('todos.form.edit')} onClose={close}>
      {conflict && <ConflictCard {...conflict} onTakeTheirs={() => takeTheirs(conflict)} />}
      <TodoFields form={form} todo={todo} />
    </FormSheet>
  );
}
