import type { PersonRef } from '@groupware/core/people';
import type { Priority, TodoQuery } from '@groupware/core/todos';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { labelsQuery } from '../../../api/todos';
import { HeaderButton } from '../../../components/Button';
import { ChoiceChip } from '../../../components/Chips';
import { pickPerson } from '../../../components/overlays/peoplePicker';
import { chooseOne } from '../../../components/overlays/prompts';
import { SearchBox } from '../../../components/SearchBox';
import { useSearch } from '../../../hooks/useSearch';
import { t } from '../../../i18n';
import { priorityName, priorityOptions } from '../wording';
import { useStyles } from './list.styles';

export type Filter = Pick<TodoQuery, 'q' | 'label' | 'priority' | 'personId'>;

export const isNarrowed = (filter: Filter) => Object.values(filter).some(Boolean);

/** Narrows whatever is under it. It keeps what is typed to itself, so that typing renders no list. */
function FilterBar({ onChange }: { onChange: (filter: Filter) => void }) {
  const styles = useStyles();
  const search = useSearch();
  const [label, setLabel] = useState<string>();
  const [priority, setPriority] = useState<Priority>();
  const [person, setPerson] = useState<PersonRef>();
  const { data: labels = [] } = useQuery(labelsQuery);
  const { q } = search;
  useEffect(
    () => onChange({ q, label, priority, personId: person?.id }),
    [onChange, q, label, priority, person],
  );

  const names = {
    label: t('todos.filters.label'),
    priority: t('todos.fields.priority'),
    person: t('todos.filters.person'),
  };
  const labelOptions = labels.map((value) => ({ value, label: value }));
  return (
    <View style={styles.filters}>
      <SearchBox search={search} label={t('todos.filters.search')} autoFocus />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.filterChips}
      >
        {(labels.length > 0 || label !== undefined) && (
          <FilterChip
            name={names.label}
            shown={label}
            onChange={setLabel}
            choose={async () => (await chooseOne(names.label, labelOptions))?.value}
          />
        )}
        <FilterChip
          name={names.priority}
          shown={priority && priorityName(priority)}
          onChange={setPriority}
          choose={async () => (await chooseOne(names.priority, priorityOptions()))?.value}
        />
        <FilterChip
          name={names.person}
          shown={person?.name}
          onChange={setPerson}
          choose={() => pickPerson({ title: names.person })}
        />
      </ScrollView>
    </View>
  );
}

/** The filter that a screen has in force, with the header's button that opens its bar, and the bar. */
export function useFilter() {
  const [filter, setFilter] = useState<Filter | null>(null);
  const button = (
    <HeaderButton
      icon={filter ? 'close' : 'search'}
      label={t(filter ? 'todos.filters.hide' : 'todos.filters.show')}
      onPress={() => setFilter(filter ? null : {})}
    />
  );
  return { filter: filter ?? {}, button, bar: filter && <FilterBar onChange={setFilter} /> };
}

interface ChipProps<Value> {
  name: string;
  /** The value in force, which a tap clears. */
  shown: string | undefined;
  choose: () => Promise<Value | undefined>;
  onChange: (value: Value | undefined) => void;
}

const FilterChip = <Value,>({ name, shown, choose, onChange }: ChipProps<Value>) => (
  <ChoiceChip
    label={shown ?? name}
    icon={shown ? 'close' : 'chevron-down'}
    chosen={shown !== undefined}
    onPress={async () => onChange(shown ? undefined : await choose())}
  />
);
