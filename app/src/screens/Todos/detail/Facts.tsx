import type { Todo } from '@groupware/core/todos';
import { useQuery } from '@tanstack/react-query';
import { sourceQuery } from '../../../api/todos';
import { Avatar } from '../../../components/Avatar';
import { Chip } from '../../../components/Chips';
import { Section } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { chooseOne } from '../../../components/overlays/prompts';
import { useIdentity } from '../../../context/session';
import { t } from '../../../i18n';
import { useOpenLink } from '../../../routing/links';
import { assignTodos, setOwnFields } from '../actions';
import { openEditForm } from '../form/EditTodoSheet';
import { showMoveSheet } from '../MoveSheet';
import { describeRepeat } from '../../../components/repeats/wording';
import { useDueState } from '../useDueState';
import {
  assigneeName,
  describeOtherDay,
  describeReminder,
  isGivenToMe,
  reminderOptions,
} from '../wording';
import { FollowRow, ListFact } from './ListFacts';
import { openAskForTime } from './teamworkSheets';

const SOURCE_ICONS = {
  message: 'chatbubble-outline',
  mail: 'mail-outline',
  post: 'newspaper-outline',
} as const;

const hasPassed = ({ status, remindBeforeMin, remindAt }: Todo) =>
  status === 'open' &&
  remindBeforeMin !== null &&
  (remindAt === null || Date.parse(remindAt) <= Date.now());

async function chooseReminder(todo: Todo) {
  const options = reminderOptions(todo.dueAt !== null);
  const chosen = await chooseOne(t('todos.fields.remindBeforeMin'), options, todo.remindBeforeMin);
  if (chosen) await setOwnFields(todo, { remindBeforeMin: chosen.value });
}

/** When, who and where from. Each row that the user may change opens the way to change it. */
export function Facts({ todo }: { todo: Todo }) {
  const { can, originalDue, repeat, assignee, creator } = todo;
  const due = useDueState(todo);
  const { data: source } = useQuery(sourceQuery(todo.id));
  const { user } = useIdentity();
  const isBystander = can.follow && ![creator.id, assignee?.id].includes(user.id);
  const openLink = useOpenLink();
  const showsAssignee = can.revise || todo.list !== null;
  const showsCreator = todo.list ? creator.id !== assignee?.id : isGivenToMe(todo);
  const move = () => showMoveSheet({ todos: [todo] });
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
          icon={hasPassed(todo) ? 'notifications-off-outline' : 'notifications-outline'}
          title={describeReminder(todo.remindBeforeMin, todo.dueAt !== null)}
          subtitle={t(hasPassed(todo) ? 'todos.reminders.passed' : 'todos.fields.remindBeforeMin')}
          onPress={can.work ? () => chooseReminder(todo) : undefined}
        />
      )}
      {showsAssignee && (
        <ListRow
          {...(assignee
            ? { leading: <Avatar name={assignee.name} size={24} /> }
            : { icon: 'person-outline' })}
          title={assigneeName(todo)}
          subtitle={t('todos.fields.assigneeId')}
          onPress={can.revise ? () => assignTodos([todo]) : undefined}
        />
      )}
      {showsCreator && (
        <ListRow
          leading={<Avatar name={creator.name} size={24} />}
          title={creator.name}
          subtitle={t(todo.list ? 'todos.teamwork.addedBy' : 'todos.teamwork.givenBy')}
        />
      )}
      {todo.list && <ListFact list={todo.list} sectionId={todo.sectionId} />}
      {isBystander && <FollowRow todo={todo} />}
      {source && (
        <ListRow
          icon={SOURCE_ICONS[source.kind]}
          title={t(`todos.sources.open.${source.kind}`)}
          subtitle={t(`todos.sources.from.${source.kind}`)}
          onPress={() => openLink(source.link)}
        />
      )}
    </Section>
  );
}
