import { useInfiniteQuery } from '@tanstack/react-query';
import { peopleQuery } from '../../api/people';
import { PagedList } from '../../components/PagedList';
import { t } from '../../i18n';
import { PersonCard } from './PersonRow';

export function FormerPeopleScreen() {
  return (
    <PagedList
      query={useInfiniteQuery(peopleQuery({ view: 'former' }))}
      empty={{ icon: 'people-outline', hint: t('people.formerHint') }}
      renderItem={(person) => <PersonCard person={person} />}
    />
  );
}
