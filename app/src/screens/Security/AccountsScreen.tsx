import type { AccountFilter } from '@groupware/core/auth';
import { ACCOUNT_FILTERS } from '@groupware/core/auth';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { accountsQuery } from '../../api/security';
import { ChoiceChip } from '../../components/Chips';
import { Column, Row } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { SearchBox } from '../../components/SearchBox';
import { useSearch } from '../../hooks/useSearch';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routing/screens';
import { AccountRow } from './AccountRow';

export function AccountsScreen({ navigation }: ScreenProps<'Accounts'>) {
  const search = useSearch();
  const [only, setOnly] = useState<AccountFilter>();
  return (
    <PagedList
      query={useInfiniteQuery(accountsQuery({ q: search.q, only }))}
      header={
        <Column gap="xs">
          <SearchBox search={search} label={t('people.searchPeople')} />
          <Row wrap>
            {ACCOUNT_FILTERS.map((filter) => (
              <ChoiceChip
                key={filter}
                label={t(`security.filters.${filter}`)}
                chosen={filter === only}
                onPress={() => setOnly(filter === only ? undefined : filter)}
              />
            ))}
          </Row>
        </Column>
      }
      empty={{ icon: 'people-outline', title: t('common.noMatch') }}
      renderItem={(account) => (
        <AccountRow
          account={account}
          onPress={() => navigation.navigate('Account', { id: account.id })}
        />
      )}
    />
  );
}
