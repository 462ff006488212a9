import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { CreateButton, HeaderButton } from '../../components/Button';
import { showMenu } from '../../components/overlays/prompts';
import { TopTabs, useShownTab } from '../../components/TopTabs';
import { useHeader } from '../../hooks/useHeader';
import { t } from '../../i18n';
import { QuickAdd } from './adding/QuickAdd';
import { useFilter } from './list/FilterBar';
import { SelectionBar } from './list/SelectionBar';
import { startSelecting, useSelectingHere } from './list/selection';
import { AssignedList, DoneList, MyList, SearchResults } from './list/tabs';
import { startList } from './sharedLists/listSheets';
import { ListsTab } from './sharedLists/ListsTab';

export function TodosScreen() {
  const { navigate } = useNavigation();
  const { filter, ...search } = useFilter();
  const [adding, setAdding] = useState(false);
  const selecting = useSelectingHere();
  const showsLists = useShownTab() === 'lists' && !filter.q;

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
        {search.button}
        <HeaderButton icon="ellipsis-vertical" label={t('todos.actions.menu')} onPress={openMenu} />
      </>
    ),
  });

  const list = { filter, onAdd: () => setAdding(true) };
  const create = showsLists
    ? { label: t('todoLists.start.title'), onPress: startList }
    : { label: t('todos.quickAdd.open'), onPress: list.onAdd };
  const tabs = [
    { name: 'mine', title: t('todos.tabs.mine'), content: <MyList {...list} /> },
    { name: 'assigned', title: t('todos.tabs.assigned'), content: <AssignedList {...list} /> },
    { name: 'lists', title: t('todos.tabs.lists'), content: <ListsTab /> },
    { name: 'done', title: t('todos.tabs.done'), content: <DoneList {...list} /> },
  ];
  return (
    <>
      {!selecting && !adding && <CreateButton {...create} />}
      {search.bar}
      {filter.q ? <SearchResults {...list} /> : <TopTabs fitted tabs={tabs} />}
      {selecting ? <SelectionBar /> : adding && <QuickAdd onClose={() => setAdding(false)} />}
    </>
  );
}
