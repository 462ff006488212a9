import type { Todo } from '@groupware/core/todos';
import { Avatar, Chip } from '../../../components/Badges';
import { Section } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { chooseOne } from '../../../components/overlays/prompts';
import { t } from '../../../i18n';
import { assignTodos, moveTodos, setOwnFields } from '../actions';
import { openEditForm } from '../form/EditTodoSheet';
import { showMoveSheet } from '../MoveSheet';
import { describeRepeat } from '../repeatWording';
import { useDueState } from '../useDueState';
import { describeOtherDay, describeReminder, reminderOptions } from '../wording';
import { openAskForTime } from './teamworkSheets';

async function chooseReminder(todo: Todo) {
  const options = reminderOptions(todo.dueAt !== null);
  const chosen = await chooseOne(t('todos.fields.remindBeforeMin'), options, todo.remindBeforeMin);
  if (chosen) await setOwnFields(todo, { remindBeforeMin: chosen.value });
}

/** When and who. Each row that the user may change opens the way to change it. */
export function Facts({ todo }: { todo: Todo }) {
  const { can, originalDue, repeat, assignee, creator } = todo;
  const due = useDueState(todo);
  const person = can.edit ? assignee : creator;
  const move = () => showMoveSheet({ title: todo.title, onMove: (day) => moveTodos([todo], day) });
  const askForTime = can.askForTime ? () => openAskForTime(todo) : undefined;
  const dueNotes = [
    t(due.overdue ? 'todos.sections.overdue' : 'todos.fields.due'),
    originalDue && t('todos.card.was', { day: describeOtherDay(todo, originalDue) }),
  ];
  return (
    <Section>
      <ListRow
        icon="calendar-outline"
        color={due.overdue ? 'danger' : undefined}
        title={due.text ?? t('todos.sections.noDate')}
        subtitle={dueNotes.filter(Boolean).join(' · ')}
        trailing={askForTime && <Chip tone="accent" label={t('todos.teamwork.askForTime')} />}
        onPress={can.edit ? move : askForTime}
      />
      {repeat && (
        <ListRow
          icon="repeat"
          title={describeRepeat(repeat)}
          subtitle={t('todos.fields.repeat')}
          onPress={can.edit ? () => openEditForm(todo) : undefined}
        />
      )}
      {todo.due !== null && (
        <ListRow
          icon="notifications-outline"
          title={describeReminder(todo.remindBeforeMin, todo.dueAt !== null)}
          subtitle={t('todos.fields.remindBeforeMin')}
          onPress={() => chooseReminder(todo)}
        />
      )}
      <ListRow
        leading={<Avatar name={person.name} size={24} />}
        title={person.name}
        subtitle={t(can.edit ? 'todos.fields.assigneeId' : 'todos.teamwork.givenBy')}
        onPress={can.edit ? () => assignTodos([todo], [assignee]) : undefined}
      />
    </Section>
  );
}
