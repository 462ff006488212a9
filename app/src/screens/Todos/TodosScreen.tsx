import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { CreateButton, HeaderButton } from '../../components/Button';
import { showMenu } from '../../components/overlays/prompts';
import { TopTabs } from '../../components/TopTabs';
import { useHeader } from '../../hooks/useHeader';
import { t } from '../../i18n';
import { QuickAdd } from './adding/QuickAdd';
import { FilterBar } from './list/FilterBar';
import type { Filter } from './list/FilterBar';
import { SelectionBar } from './list/SelectionBar';
import { startSelecting, stopSelecting, useIsSelecting } from './list/selection';
import { AssignedList, DoneList, MyList } from './list/TodoLists';

export function TodosScreen() {
  const { navigate } = useNavigation();
  const [filter, setFilter] = useState<Filter | null>(null);
  const [adding, setAdding] = useState(false);
  const selecting = useIsSelecting();
  useEffect(() => stopSelecting, []);

  const openMenu = () =>
    showMenu(t('todos.title'), [
      { label: t('todos.actions.selectMany'), icon: 'checkbox-outline', run: startSelecting },
      { label: t('todos.trash.title'), icon: 'trash-outline', run: () => navigate('TodoTrash') },
      {
        label: t('todos.actions.transfer'),
        icon: 'swap-vertical',
        run: () => navigate('TodoTransfer'),
      },
    ]);
  useHeader({
    actions: (
      <>
        <HeaderButton
          icon={filter ? 'close' : 'search'}
          label={t(filter ? 'todos.filters.hide' : 'todos.filters.show')}
          onPress={() => setFilter(filter ? null : {})}
        />
        <HeaderButton icon="ellipsis-vertical" label={t('todos.actions.menu')} onPress={openMenu} />
      </>
    ),
  });

  const list = { filter: filter ?? {}, onAdd: () => setAdding(true) };
  return (
    <>
      {!selecting && !adding && (
        <CreateButton label={t('todos.quickAdd.open')} onPress={list.onAdd} />
      )}
      {filter && <FilterBar onChange={setFilter} />}
      <TopTabs
        tabs={[
          { name: 'mine', title: t('todos.tabs.mine'), content: <MyList {...list} /> },
          {
            name: 'assigned',
            title: t('todos.tabs.assigned'),
            content: <AssignedList {...list} />,
          },
          { name: 'done', title: t('todos.tabs.done'), content: <DoneList {...list} /> },
        ]}
      />
      {selecting ? <SelectionBar /> : adding && <QuickAdd onClose={() => setAdding(false)} />}
    </>
  );
}
