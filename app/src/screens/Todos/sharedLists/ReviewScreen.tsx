import type { ListReview, ReviewPart, Todo, Workload } from '@groupware/core/todos';
import { REVIEW } from '@groupware/core/todos';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { isWithdrawn } from '../../../api/queryClient';
import { postReview, reviewQuery } from '../../../api/sharedLists';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Card, Section } from '../../../components/Card';
import { Dock } from '../../../components/Dock';
import { Column, Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Page } from '../../../components/Page';
import { ProgressBar } from '../../../components/ProgressBar';
import { Loaded } from '../../../components/States';
import { Text } from '../../../components/Text';
import { useAction } from '../../../hooks/useAction';
import { t } from '../../../i18n';
import { formatWhen } from '../../../i18n/format';
import type { ScreenProps } from '../../../routing/screens';
import { showToast } from '../../../stores/toast';
import { WorkloadCounts } from '../list/Headings';
import { describeDays } from '../warnings/wording';
import { assigneeName, describeDue } from '../wording';
import { Progress } from './Progress';
import { useStyles } from './sharedLists.styles';
import { useSharedList } from './useSharedList';
import { describeProgress } from './wording';

export function ReviewScreen({ route, navigation }: ScreenProps<'TodoListReview'>) {
  const { id } = route.params;
  const query = useQuery(reviewQuery(id));
  const list = useSharedList(id);
  const post = useAction((_: void, key) => postReview(id, key), {
    onDone({ roomId }) {
      const onPress = () => navigation.navigate('Room', { id: roomId });
      const action = { label: t('todos.sources.view'), onPress };
      showToast(t('todoLists.review.posted'), { action });
    },
  });
  return (
    <>
      <Page>
        <Loaded query={query}>{(review) => <Review name={list?.name} review={review} />}</Loaded>
      </Page>
      {list?.can.postReview && !isWithdrawn(query.error) && (
        <Dock>
          <Button
            icon="paper-plane-outline"
            label={t('todoLists.review.post')}
            busy={post.busy}
            onPress={post.run}
          />
        </Dock>
      )}
    </>
  );
}

function Review({ name, review }: { name?: string; review: ListReview }) {
  const { counts, late, blocked, away, loads, done } = review;
  const most = Math.max(1, ...loads.map(({ open }) => open));
  return (
    <>
      <Card>
        <Text variant="label" color="muted">
          {name}
        </Text>
        <Text role="heading" variant="title">
          {describeProgress(counts)}
        </Text>
        <Progress counts={counts} />
      </Card>
      {late.count + blocked.count + away.count === 0 && (
        <Callout tone="success">{t('todoLists.review.calm')}</Callout>
      )}
      <Part name={t('todoLists.review.late')} part={late}>
        {(todo) => <TodoRow key={todo.id} todo={todo} notes={[describeDue(todo)]} />}
      </Part>
      <Part name={t('todoLists.review.blocked')} part={blocked}>
        {(todo) => <TodoRow key={todo.id} todo={todo} notes={[todo.blockedBy]} />}
      </Part>
      <Part name={t('todoLists.review.away', { count: REVIEW.daysAhead })} part={away}>
        {({ todo, ...days }) => (
          <TodoRow
            key={todo.id}
            todo={todo}
            notes={[
              describeDue(todo),
              t('todoLists.review.awayDays', { days: describeDays(days) }),
            ]}
          />
        )}
      </Part>
      <Part
        name={t('todoLists.review.loads')}
        part={{ count: loads.length, items: loads.slice(0, REVIEW.shown) }}
      >
        {(load) => <LoadRow key={load.id} load={load} most={most} />}
      </Part>
      <Part name={t('todoLists.review.done', { count: REVIEW.daysBack })} part={done}>
        {(todo) => (
          <TodoRow key={todo.id} todo={todo} notes={[todo.doneAt && formatWhen(todo.doneAt)]} />
        )}
      </Part>
    </>
  );
}

interface PartProps<Item> {
  name: string;
  part: ReviewPart<Item>;
  children: (item: Item) => ReactNode;
}

/** Draws nothing if it is empty. */
const Part = <Item,>({ name, part: { count, items }, children }: PartProps<Item>) => (
  <Section title={t('todoLists.review.part', { name, count })}>
    {items.map(children)}
    {count > items.length && (
      <ListRow color="muted" title={t('todos.warnings.more', { count: count - items.length })} />
    )}
  </Section>
);

function TodoRow({ todo, notes }: { todo: Todo; notes: (string | null)[] }) {
  const { navigate } = useNavigation();
  const { id, title, assignee } = todo;
  return (
    <ListRow
      {...(assignee
        ? { leading: <Avatar name={assignee.name} size={24} /> }
        : { icon: 'person-outline' })}
      title={title}
      subtitle={[assigneeName(todo), ...notes].filter(Boolean).join(' · ')}
      onPress={() => navigate('Todo', { id })}
    />
  );
}

const LoadRow = ({ load, most }: { load: Workload; most: number }) => (
  <Row gap="md" style={useStyles().load}>
    <Avatar name={load.name} size={24} />
    <Column grow gap="xs">
      <Row wrap justify="space-between">
        <Text numberOfLines={1}>{load.name}</Text>
        {load.open > 0 ? (
          <WorkloadCounts workload={load} />
        ) : (
          <Text variant="caption" color="muted">
            {t('todoLists.review.free')}
          </Text>
        )}
      </Row>
      <ProgressBar
        fraction={load.open / most}
        label={t('todos.workload.open', { count: load.open })}
      />
    </Column>
  </Row>
);
