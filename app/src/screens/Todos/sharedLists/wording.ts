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
  if (count > 0) names.splice(MOST_NAMED, count, t('todoLists.more', { count }));
  const last = names.pop() ?? '';
  return names.length > 0 ? t('todoLists.and', { first: names.join(', '), last }) : last;
}

const optionsWith = (none: string, named: ListSection[]): Option<string | null>[] => [
  { value: null, label: none },
  ...named.map(({ id, name }) => ({ value: id, label: name })),
];

export const listOptions = (lists: ListSummary[]) => optionsWith(t('todoLists.relist.none'), lists);

export const sectionOptions = (sections: ListSection[]) =>
  optionsWith(t('todoLists.sections.none'), sections);
