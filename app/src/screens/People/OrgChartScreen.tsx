import type { SearchField } from '@groupware/core/people';
import { isStaff, SEARCH_FIELDS } from '@groupware/core/people';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { peopleQuery } from '../../api/people';
import { ChoiceChip } from '../../components/Chips';
import { CreateButton } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { SearchBox } from '../../components/SearchBox';
import { useIdentity } from '../../context/session';
import { useSearch } from '../../hooks/useSearch';
import { t } from '../../i18n';
import { openDepartmentForm } from './DepartmentSheet';
import { PersonCard } from './PersonRow';
import { Subdepartments } from './Subdepartments';

export function OrgChartScreen() {
  const { user } = useIdentity();
  const search = useSearch();
  const [field, setField] = useState<SearchField>();
  const { q } = search;
  const query = useInfiniteQuery({
    ...peopleQuery(q ? { q, field } : {}),
    placeholderData: keepPreviousData,
  });
  return (
    <>
      {isStaff(user.role) && (
        <CreateButton
          label={t('people.newDepartment')}
          onPress={() => openDepartmentForm({ parentId: null })}
        />
      )}
      <PagedList
        query={query}
        header={
          <>
            <Column gap="xs">
              <SearchBox search={search} label={t('people.searchPeople')} />
              {Boolean(q) && (
                <Row wrap style={{ rowGap: 0 }}>
                  {SEARCH_FIELDS.map((name) => (
                    <ChoiceChip
                      key={name}
                      label={t(`people.${name}`)}
                      chosen={name === field}
                      onPress={() => setField(name === field ? undefined : name)}
                    />
                  ))}
                </Row>
              )}
            </Column>
            {!q && <Subdepartments parentId={null} />}
          </>
        }
        empty={{ icon: 'people-outline', title: t('common.noMatch') }}
        renderItem={(person, previous) => (
          <PersonCard person={person} heading={previous || q ? undefined : t('people.everyone')} />
        )}
      />
    </>
  );
}
