import type { ListSection, TodoList } from '@groupware/core/todos';
import { useLayoutEffect, useState } from 'react';
import { Button } from '../../../components/Button';
import { PagedRows } from '../../../components/PagedList';
import type { EmptyStateProps } from '../../../components/States';
import { t } from '../../../i18n';
import { isNarrowed } from '../list/FilterBar';
import type { Filter } from '../list/FilterBar';
import { DueHeading } from '../list/Headings';
import { Choices } from './Choices';
import { DenseCard } from './DenseCard';
import { DragStage } from './dragging';
import { AssigneeHeading, SectionHeading } from './ListHeadings';
import { askForSection } from './listSheets';
import { ListSummary } from './ListSummary';
import { moveToSpot } from './placing';
import { RowDrag } from './RowDrag';
import { spotAt } from './rows';
import type { ListRow } from './rows';
import { LIST_VIEWS, useListRows } from './useListRows';
import type { ListView } from './useListRows';

interface Props {
  list: TodoList;
  filter: Filter;
  onAdd: (section?: ListSection) => void;
}

function emptyStateOf({ list, filter, onAdd }: Props, view: ListView): EmptyStateProps {
  if (isNarrowed(filter)) return { icon: 'search', title: t('common.noMatch') };
  const icon = 'checkmark-done-outline';
  if (view === 'done') return { icon, hint: t('todoLists.empty.done') };
  const title = list.counts.done > 0 ? t('todoLists.empty.allDone') : undefined;
  const action = { label: t('todos.quickAdd.first'), onPress: onAdd };
  return { icon, title, ...(list.can.work && { hint: t('todoLists.empty.open'), action }) };
}

const kindOf = ({ kind }: ListRow) => kind;

export function ListBody(props: Props) {
  const { list, filter, onAdd } = props;
  const { sections } = list;
  const [view, setView] = useState<ListView>('hand');
  const { query, rows, isOrderable } = useListRows(list, view, filter);
  const [drag] = useState(() => new RowDrag());
  useLayoutEffect(() => {
    drag.show(rows, (index, gap) => {
      const row = rows[index];
      if (row?.kind !== 'todo') return;
      void moveToSpot(row.todo, sections, spotAt(rows, index), spotAt(rows, gap));
    });
  }, [drag, rows, sections]);

  function renderRow(row: ListRow) {
    switch (row.kind) {
      case 'todo':
        return <DenseCard todo={row.todo} drag={drag} isOrderable={isOrderable} />;
      case 'section':
        return <SectionHeading list={list} section={row.section} onAdd={onAdd} />;
      case 'person':
        return <AssigneeHeading person={row.person} />;
      case 'day':
        return <DueHeading section={row.day} plain />;
      case 'newSection':
        return (
          <Button
            kind="plain"
            icon="add"
            label={t('todoLists.sections.add')}
            onPress={() => askForSection(list.id)}
          />
        );
    }
  }

  const header = !filter.q && (
    <ListSummary list={list}>
      <Choices
        names={LIST_VIEWS}
        labelOf={(name) => t(`todoLists.views.${name}`)}
        chosen={view}
        onChoose={setView}
      />
    </ListSummary>
  );
  return (
    <DragStage drag={drag}>
      <PagedRows
        listRef={drag.listRef}
        query={query}
        rows={rows}
        getItemType={kindOf}
        header={header}
        empty={emptyStateOf(props, view)}
        renderItem={renderRow}
      />
    </DragStage>
  );
}
