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

/** Every field that a start can fill, so that none of one start shows in the draft of another. */
const BLANK = {
  title: '',
  notes: null,
  due: null,
  dueTime: null,
  repeat: null,
  priority: null,
  labels: [],
  listId: null,
  sectionId: null,
} satisfies NewTodo;

interface Props {
  start?: NewTodo;
  /** Runs once `start` has become a to-do, even if the sheet was closed meanwhile. */
  onUsed?: () => void;
  close: (saved?: Todo) => void;
}

/** Resolves to the to-do once it is saved. */
export const openNewForm = (start?: NewTodo, onUsed?: () => void) =>
  present<Todo>((close) => <NewTodoSheet start={start} onUsed={onUsed} close={close} />);

function NewTodoSheet({ start, onUsed, close }: Props) {
  const { user } = useIdentity();
  const form = useServerForm<TodoFormValues, Todo>({
    schema: formSchema,
    defaultValues: { ...BLANK, assigneeId: start?.listId ? null : user.id, ...start },
    send: (values, key) => createTodo({ ...values, timeZone: deviceTimeZone() }, key),
    onSaved(saved): void {
      if (!form.draft?.beganElsewhere) onUsed?.();
      close(saved);
    },
    draft: start?.source ? `todo/from/${start.source.id}` : 'todo',
    isPrefilled: start !== undefined && !start.source,
  });
  return (
    <FormSheet form={form} title={t('todos.quickAdd.open')} onClose={close}>
      {start?.source && <Callout>{t(`todos.sources.hint.${start.source.kind}`)}</Callout>}
      <TodoFields form={form} />
    </FormSheet>
  );
}
