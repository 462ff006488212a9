import type { Todo } from '@groupware/core/todos';
import { Section } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { present } from '../../stores/overlays';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { t } from '../../i18n';

/** Names the to-dos that a change to many has left as they were. */
export const showRefused = (todos: Todo[]) =>
  present((close) => (
    <BottomSheet title={t('todos.outcomes.refused', { count: todos.length })} onClose={close}>
      <Section>
        {todos.map(({ id, title, creator }) => (
          <ListRow key={id} title={title} subtitle={t('todos.card.from', { name: creator.name })} />
        ))}
      </Section>
    </BottomSheet>
  ));
