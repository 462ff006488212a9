import type { Todo } from '@groupware/core/todos';
import { useInfiniteQuery } from '@tanstack/react-query';
import { messageOf } from '../../../api/errors';
import { itemsOf } from '../../../api/paged';
import { historyQuery } from '../../../api/todos';
import { Button } from '../../../components/Button';
import { SectionTitle } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { Callout } from '../../../components/Callout';
import { CardSkeleton } from '../../../components/States';
import { t } from '../../../i18n';
import { styles } from './detail.styles';
import { openProgress } from './teamworkSheets';
import { TimelineEntry } from './TimelineEntry';

export function Timeline({ todo }: { todo: Todo }) {
  const history = useInfiniteQuery(historyQuery(todo.id));
  const { data, error } = history;
  return (
    <Column gap="md">
      <Row wrap justify="space-between" style={styles.sectionHeading}>
        <SectionTitle>{t('todos.timeline.title')}</SectionTitle>
        {todo.can.work && (
          <Button
            kind="plain"
            icon="pulse"
            label={t('todos.teamwork.postUpdate')}
            onPress={() => openProgress(todo)}
          />
        )}
      </Row>
      {!data && (error ? <Callout>{messageOf(error)}</Callout> : <CardSkeleton />)}
      {itemsOf(data).map((entry) => (
        <TimelineEntry key={entry.id} todo={todo} entry={entry} />
      ))}
      {history.hasNextPage && (
        <Button
          kind="secondary"
          label={t('todos.timeline.older')}
          busy={history.isFetchingNextPage}
          onPress={history.fetchNextPage}
        />
      )}
    </Column>
  );
}
