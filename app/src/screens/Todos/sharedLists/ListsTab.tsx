import { fold } from '@groupware/core/text';
import type { ListSummary } from '@groupware/core/todos';
import { TODO_LIMITS } from '@groupware/core/todos';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { restoreList, sharedListsQuery, listsInViewQuery } from '../../../api/sharedLists';
import type { ListView } from '../../../api/sharedLists';
import { Button } from '../../../components/Button';
import { Card, Section } from '../../../components/Card';
import { Chip } from '../../../components/Chips';
import { Column, Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Page } from '../../../components/Page';
import { EmptyState, Loaded } from '../../../components/States';
import { Text } from '../../../components/Text';
import { useAction } from '../../../hooks/useAction';
import { t } from '../../../i18n';
import { Choices } from './Choices';
import { startList } from './listSheets';
import { Progress } from './Progress';
import { describeProgress } from './wording';

const VIEWS = ['active', 'archived', 'trash'] as const;

/** More would push the to-dos that a search found off the screen. */
const MOST_FOUND = 3;

export function ListsTab() {
  const [view, setView] = useState<ListView>('active');
  const query = useQuery(listsInViewQuery(view));
  const start = { label: t('todoLists.start.first'), onPress: startList };
  const empty = (
    <EmptyState
      icon="list-outline"
      hint={t(`todoLists.emptyHints.${view}`, { count: TODO_LIMITS.trashDays })}
      action={view === 'active' ? start : undefined}
    />
  );
  return (
    <Page>
      <Column gap="sm">
        <Choices
          names={VIEWS}
          labelOf={(name) => t(`todoLists.states.${name}`)}
          chosen={view}
          onChoose={setView}
        />
        <Loaded query={query}>
          {(lists) =>
            lists.length === 0 ? empty : lists.map((list) => <ListCard key={list.id} list={list} />)
          }
        </Loaded>
      </Column>
    </Page>
  );
}

function ListCard({ list }: { list: ListSummary }) {
  const { navigate } = useNavigation();
  const { id, name, counts, can } = list;
  return (
    <Card onPress={can.restore ? undefined : () => navigate('TodoList', { id })}>
      <Row align="flex-start">
        <Text variant="strong" grow numberOfLines={2}>
          {name}
        </Text>
        {list.roomId !== null && (
          <Chip icon="chatbubbles-outline" tone="accent" label={t('todoLists.ofRoom')} />
        )}
      </Row>
      <Text variant="small" color="muted">
        {describeProgress(counts)}
      </Text>
      {can.restore ? <RestoreButton list={list} /> : <Progress counts={counts} />}
    </Card>
  );
}

function RestoreButton({ list: { id, name } }: { list: ListSummary }) {
  const restore = useAction(() => restoreList(id), { success: t('todoLists.restored', { name }) });
  return (
    <Button
      kind="secondary"
      icon="arrow-undo-outline"
      label={t('todoLists.restore')}
      busy={restore.busy}
      onPress={restore.run}
    />
  );
}

/** The lists whose names have all of these words. Draws nothing if there are none. */
export function ListsNamed({ words }: { words: string }) {
  const { navigate } = useNavigation();
  const { data: lists = [] } = useQuery(sharedListsQuery);
  const parts = fold(words).split(/\s+/);
  const found = lists.filter(({ name }) => parts.every((part) => fold(name).includes(part)));
  return (
    <Section>
      {found.slice(0, MOST_FOUND).map(({ id, name, counts }) => (
        <ListRow
          key={id}
          icon="list-outline"
          title={name}
          subtitle={describeProgress(counts)}
          onPress={() => navigate('TodoList', { id })}
        />
      ))}
    </Section>
  );
}
