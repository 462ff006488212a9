import type { DayRange } from '@groupware/core/leave';
import type { Day } from '@groupware/core/time';
import { addDays, weekdayOf } from '@groupware/core/time';
import type { Todo } from '@groupware/core/todos';
import { Chip } from '../../components/Chips';
import { Section } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useIdentity } from '../../context/session';
import { t } from '../../i18n';
import { openAskForTime } from './detail/teamworkSheets';
import { showMoveSheet } from './MoveSheet';
import { useDueTodos } from './useDueTodos';
import { describeDue, describeRequest, isGivenToMe } from './wording';

/** As these are moved, the next ones come up. */
const SHOWN = 20;

/** The user's to-dos that fall due while they are away. Draws nothing if there are none. */
export function DueDuringLeave({ start, end }: DayRange) {
  const { todos } = useDueTodos(start, end);
  const { workingDays } = useIdentity().workspace;
  const dayBack = [1, 2, 3, 4, 5, 6, 7]
    .map((days) => addDays(end, days))
    .find((day) => workingDays.includes(weekdayOf(day)));
  return (
    <Section title={t('todos.duringLeave.title')}>
      {todos.slice(0, SHOWN).map((todo) => (
        <DueRow key={todo.id} todo={todo} suggested={dayBack} />
      ))}
      {todos.length > SHOWN && (
        <ListRow
          color="muted"
          title={t('todos.duringLeave.more', { count: todos.length - SHOWN })}
        />
      )}
    </Section>
  );
}

function DueRow({ todo, suggested }: { todo: Todo; suggested?: Day }) {
  const { title, can, creator, extension } = todo;
  const subtitle = [
    describeDue(todo),
    isGivenToMe(todo) && t('todos.card.from', { name: creator.name }),
    extension && describeRequest(todo, extension),
  ];
  const action = can.edit
    ? { label: t('todos.actions.move'), run: () => showMoveSheet({ todos: [todo], suggested }) }
    : { label: t('todos.duringLeave.ask'), run: () => openAskForTime(todo, suggested) };
  return (
    <ListRow
      title={title}
      subtitle={subtitle.filter(Boolean).join(' · ')}
      trailing={!extension && <Chip tone="accent" label={action.label} />}
      onPress={extension ? undefined : action.run}
    />
  );
}
