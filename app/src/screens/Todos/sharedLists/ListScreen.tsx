import type { ListSection, TodoList } from '@groupware/core/todos';
import { usePrefetchInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { PropsWithChildren } from 'react';
import { isWithdrawn } from '../../../api/queryClient';
import { sharedListQuery } from '../../../api/sharedLists';
import { CreateButton } from '../../../components/Button';
import { Page } from '../../../components/Page';
import { EmptyState, Loaded } from '../../../components/States';
import { useHeader } from '../../../hooks/useHeader';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../routing/screens';
import { QuickAdd } from '../adding/QuickAdd';
import { useFilter } from '../list/FilterBar';
import { SelectionBar } from '../list/SelectionBar';
import { useSelectingHere } from '../list/selection';
import { ListBody } from './ListBody';
import { ListMenu } from './ListMenu';
import { listTodosQuery } from './useListRows';

export function ListScreen({ route }: ScreenProps<'TodoList'>) {
  const { id } = route.params;
  const query = useQuery(sharedListQuery(id));
  usePrefetchInfiniteQuery(listTodosQuery(id));
  const isLost = isWithdrawn(query.error) || Boolean(query.data?.deletedAt);
  if (query.data && !isLost) return <OpenList key={id} list={query.data} />;
  const lost = (
    <EmptyState icon="list-outline" title={t('todoLists.lost')} hint={t('todoLists.lostHint')} />
  );
  return <NoList>{isLost ? lost : <Loaded query={query}>{() => null}</Loaded>}</NoList>;
}

/** Takes the list's name and buttons out of the header too. */
function NoList({ children }: PropsWithChildren) {
  useHeader({ title: t('todoLists.one') });
  return <Page>{children}</Page>;
}

function OpenList({ list }: { list: TodoList }) {
  const { filter, ...search } = useFilter();
  const [adding, setAdding] = useState<{ sectionId?: string }>();
  const selecting = useSelectingHere();
  useHeader({
    title: list.name,
    actions: (
      <>
        {search.button}
        <ListMenu list={list} />
      </>
    ),
  });

  const add = (section?: ListSection) => setAdding({ sectionId: section?.id });
  // A colleague may remove the section while it is being added to.
  const section = list.sections.find(({ id }) => id === adding?.sectionId);
  const isFree = list.can.work && !selecting;
  return (
    <>
      {isFree && !adding && <CreateButton label={t('todos.quickAdd.open')} onPress={add} />}
      {search.bar}
      <ListBody list={list} filter={filter} onAdd={add} />
      {selecting && <SelectionBar />}
      {isFree && adding && (
        <QuickAdd
          key={section?.id}
          listId={list.id}
          sectionId={section?.id}
          placeholder={t('todoLists.addTo', { name: (section ?? list).name })}
          onClose={() => setAdding(undefined)}
        />
      )}
    </>
  );
}
