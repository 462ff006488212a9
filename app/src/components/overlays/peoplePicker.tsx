import type { PersonRef } from '@groupware/core/people';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { withItems } from '../../api/paged';
import { peopleQuery } from '../../api/people';
import { useIdentity } from '../../context/session';
import { useSearch } from '../../hooks/useSearch';
import { t } from '../../i18n';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { PagedList } from '../PagedList';
import { SearchBox } from '../SearchBox';
import { present } from '../../stores/overlays';
import { BottomSheet } from './BottomSheet';

interface Request {
  title: string;
  chosen?: PersonRef[];
  /** Ids of people who cannot be picked. */
  excluded?: string[];
}

/** Resolves to the people picked, in the order in which they were tapped. */
export const pickPeople = (request: Request) =>
  present<PersonRef[]>((close) => <PeoplePicker {...request} several close={close} />);

export const pickPerson = async (request: Request) =>
  (await present<PersonRef[]>((close) => <PeoplePicker {...request} close={close} />))?.[0];

interface Props extends Request {
  several?: boolean;
  close: (people?: PersonRef[]) => void;
}

function PeoplePicker({ title, chosen: initial = [], excluded, several, close }: Props) {
  const { user } = useIdentity();
  const search = useSearch();
  const [chosen, setChosen] = useState(initial);
  const query = useInfiniteQuery({
    ...peopleQuery({ q: search.q }),
    placeholderData: keepPreviousData,
    select: (data) =>
      withItems(data, (people) => people.filter(({ id }) => !excluded?.includes(id))) ?? data,
  });
  const chosenIds = useMemo(() => new Set(chosen.map(({ id }) => id)), [chosen]);

  function tap({ id, name }: PersonRef) {
    if (!several) return close([{ id, name }]);
    setChosen(
      chosenIds.has(id) ? chosen.filter((person) => person.id !== id) : [...chosen, { id, name }],
    );
  }

  return (
    <BottomSheet
      bodyIsList
      title={title}
      onClose={close}
      footer={
        several && (
          <Button
            label={t('people.chosen', { count: chosen.length })}
            onPress={() => close(chosen)}
          />
        )
      }
    >
      <PagedList
        query={query}
        header={<SearchBox search={search} label={t('people.searchPeople')} />}
        empty={{ icon: 'people-outline', title: t('common.noMatch') }}
        renderItem={(person) => (
          <Card flush>
            <ListRow
              title={person.id === user.id ? t('people.me', { name: person.name }) : person.name}
              subtitle={person.position ?? person.email}
              leading={<Avatar name={person.name} />}
              checked={chosenIds.has(person.id)}
              onPress={() => tap(person)}
            />
          </Card>
        )}
      />
    </BottomSheet>
  );
}
