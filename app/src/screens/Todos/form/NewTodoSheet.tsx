import type { NewTodo, Todo } from '@groupware/core/todos';
import { createTodo } from '../../../api/todos';
import { FormSheet } from '../../../components/form/Submit';
import { Callout } from '../../../components/Callout';
import { present } from '../../../stores/overlays';
import { useIdentity } from '../../../context/session';
import { deviceTimeZone } from '../../../helpers/region';
import { useServerForm } from '../../../hooks/useServerForm';
import { t } from '../../../i18n';
import { formSchema } from './editing';
import type { TodoFormValues } from './editing';
import { TodoFields } from './TodoFields';

/** Resolves to the to-do once it is saved. */
export const openNewForm = (start?: NewTodo) =>
  present<Todo>((close) => <NewTodoSheet start={start} close={close} />);

function NewTodoSheet({ start, close }: { start?: NewTodo; close: (saved?: Todo) => void }) {
  const { user } = useIdentity();
  const form = useServerForm<TodoFormValues, Todo>({
    schema: formSchema,
    defaultValues: { title: '', assigneeId: start?.listId ? null : user.id, ...start },
    send: (values, key) => createTodo({ ...values, timeZone: deviceTimeZone() }, key),
    onSaved: close,
    // A line from quick add must not be replaced by an older draft.
    draft: start ? undefined : 'todo',
  });
  return (
    <FormSheet form={form} title={t('todos.quickAdd.open')} onClose={close}>
      {start?.source && <Callout>{t(`todos.sources.hint.${start.source.kind}`)}</Callout>}
      <TodoFields form={form} />
    </FormSheet>
  );
}
