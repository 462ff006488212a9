import type { Todo } from '@groupware/core/todos';
import { Section } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { present } from '../../stores/overlays';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { t } from '../../i18n';

/** Whoever may assign a to-do in a list is refused only for choosing someone outside it. */
const outsiderReason = ({ list, can }: Todo, name?: string) =>
  name && list && can.revise ? t('todos.outcomes.notMember', { name, list: list.name }) : null;

/** Names the to-dos that a change to many has left as they were, and why. */
export function showRefused(todos: Todo[], assigneeName?: string) {
  const hasOutsider = todos.some((todo) => outsiderReason(todo, assigneeName));
  const title = t(`todos.outcomes.${hasOutsider ? 'notAssigned' : 'refused'}`, {
    count: todos.length,
  });
  return present((close) => (
    <BottomSheet title={title} onClose={close}>
      <Section>
        {todos.map((todo) => (
          <ListRow
            key={todo.id}
            title={todo.title}
            subtitle={
              outsiderReason(todo, assigneeName) ??
              t('todos.card.from', { name: todo.creator.name })
            }
          />
        ))}
      </Section>
    </BottomSheet>
  ));
}
