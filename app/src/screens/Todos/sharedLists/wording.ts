import type { PersonRef } from '@groupware/core/people';
import type { ListCounts, ListSection, ListSummary } from '@groupware/core/todos';
import type { Option } from '../../../components/overlays/prompts';
import { t } from '../../../i18n';

const MOST_NAMED = 8;

export const describeProgress = ({ open, done }: ListCounts) =>
  open + done === 0
    ? t('todoLists.noTodos')
    : t('todoLists.progress', { done, count: open + done });

export const byName = (people: PersonRef[]) =>
  [...people].sort((a, b) => a.name.localeCompare(b.name));

export function describePeople(people: PersonRef[]) {
  const names = byName(people).map(({ name }) => name);
  const count = names.length - MOST_NAMED;
  const named = names.slice(0, MOST_NAMED).join(', ');
  return count > 0 ? `${named} ${t('todoLists.andMore', { count })}` : named;
}

const optionsWith = (none: string, named: ListSection[]): Option<string | null>[] => [
  { value: null, label: none },
  ...named.map(({ id, name }) => ({ value: id, label: name })),
];

export const listOptions = (lists: ListSummary[]) => optionsWith(t('todoLists.relist.none'), lists);

export const sectionOptions = (sections: ListSection[]) =>
  optionsWith(t('todoLists.sections.none'), sections);
