import type { NewTodo, Todo } from '@groupware/core/todos';
import { createTodo } from '../../../api/todos';
import { FormSheet } from '../../../components/form/Submit';
import { present } from '../../../components/overlays/overlayStore';
import { useIdentity } from '../../../context/session';
import { deviceTimeZone } from '../../../helpers/region';
import { useServerForm } from '../../../hooks/useServerForm';
import { t } from '../../../i18n';
import { formSchema } from './editing';
import type { TodoFormValues } from './editing';
import { TodoFields } from './TodoFields';

/** Resolves to true once it is saved. */
export const openNewForm = (start?: NewTodo) =>
  present<boolean>((close) => <NewTodoSheet start={start} close={close} />);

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
