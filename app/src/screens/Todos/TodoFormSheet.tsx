import type { Todo } from '@groupware/core/todos';
import { newTodoSchema, PRIORITIES } from '@groupware/core/todos';
import { changeTodo, createTodo } from '../../api/todos';
import { ChipsField, DateTimeField } from '../../components/form/ChoiceFields';
import { PersonField } from '../../components/form/PeopleFields';
import { FormSheet } from '../../components/form/Submit';
import { TextField } from '../../components/form/TextFields';
import { present } from '../../components/overlays/overlayStore';
import { useIdentity } from '../../context/session';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';

export const openTodoForm = (todo?: Todo) =>
  present((close) => <TodoFormSheet todo={todo} close={close} />);

function TodoFormSheet({ todo, close }: { todo?: Todo; close: () => void }) {
  const { user } = useIdentity();
  const { title = '', assigneeId = user.id, due = null, priority = null } = todo ?? {};
  const form = useServerForm({
    schema: newTodoSchema,
    defaultValues: { title, assigneeId, due, priority },
    send: (values, key) => (todo ? changeTodo(todo.id, values) : createTodo(values, key)),
    refreshes: ['todos'],
    onSaved: () => close(),
    draft: todo ? undefined : 'todo',
  });
  const priorities = PRIORITIES.map((value) => ({ value, label: t(`todos.priorities.${value}`) }));
  return (
    <FormSheet form={form} title={t(todo ? 'todos.edit' : 'todos.new')} onClose={close}>
      <TextField form={form} name="title" label={t('todos.titleField')} autoFocus />
      <PersonField form={form} name="assigneeId" label={t('todos.assignee')} />
      <DateTimeField form={form} name="due" mode="date" label={t('todos.due')} nullable />
      <ChipsField
        form={form}
        name="priority"
        label={t('todos.priority')}
        options={priorities}
        nullable
      />
    </FormSheet>
  );
}
