import { SEARCH_KINDS } from '@groupware/core/search';
import type { SearchKind, SearchQuery } from '@groupware/core/search';
import { useFocusEffect } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { refresh } from '../../api/queryClient';
import { searchQuery } from '../../api/search';
import { ChoiceChip } from '../../components/Chips';
import { Row } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { SearchBox } from '../../components/SearchBox';
import { EmptyState } from '../../components/States';
import { useSearch } from '../../hooks/useSearch';
import { t } from '../../i18n';
import { space } from '../../styles/tokens';
import { HitRow } from './HitRow';

/** A hit may have been changed or deleted on its own screen. */
const searchAgain = () => void refresh('search');

export function SearchScreen() {
  const search = useSearch();
  const [kind, setKind] = useState<SearchKind>();
  useFocusEffect(searchAgain);
  return (
    <>
      <View style={styles.box}>
        <SearchBox search={search} label={t('search.field')} autoFocus />
      </View>
      <View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          <Row style={styles.kinds}>
            {[undefined, ...SEARCH_KINDS].map((choice) => (
              <View key={choice ?? 'all'}>
                <ChoiceChip
                  label={t(`search.kinds.${choice ?? 'all'}`)}
                  chosen={choice === kind}
                  onPress={() => setKind(choice)}
                />
              </View>
            ))}
          </Row>
        </ScrollView>
      </View>
      {search.q ? (
        <Hits q={search.q} kind={kind} />
      ) : (
        <ScrollView>
          <EmptyState
            icon="search"
            title={t('search.invitation')}
            hint={t('search.invitationHint')}
          />
        </ScrollView>
      )}
    </>
  );
}

function Hits(query: SearchQuery) {
  return (
    <PagedList
      query={useInfiniteQuery({ ...searchQuery(query), placeholderData: keepPreviousData })}
      empty={{ icon: 'search', title: t('common.noMatch'), hint: t('search.noMatchHint') }}
      renderItem={(hit) => <HitRow hit={hit} />}
    />
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: space.xl, paddingTop: space.lg, paddingBottom: space.xs },
  kinds: { paddingHorizontal: space.xl },
});
