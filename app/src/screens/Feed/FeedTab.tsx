import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { myCommunitiesQuery } from '../../api/feed';
import { ChoiceChip } from '../../components/Chips';
import { IconButton } from '../../components/Button';
import { Row } from '../../components/Layout';
import { t } from '../../i18n';
import { useStyles } from './Feed.styles';
import { PostList } from './PostList';
import { distinctName } from './wording';

export function FeedTab() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { data: communities = [] } = useQuery(myCommunitiesQuery);
  const [pickedId, setPickedId] = useState<string>();
  // The user may have left the one that they picked.
  const communityId = communities.find(({ id }) => id === pickedId)?.id;
  const choices = communities.map((one) => ({ id: one.id, name: distinctName(one, communities) }));
  const filters = (
    <Row gap="xs" style={styles.filterBar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.filters}
      >
        {[{ id: undefined, name: t('feed.all') }, ...choices].map(({ id, name }) => (
          <View key={id ?? 'all'} style={styles.filter}>
            <ChoiceChip label={name} chosen={id === communityId} onPress={() => setPickedId(id)} />
          </View>
        ))}
      </ScrollView>
      <IconButton
        icon="people-outline"
        color="accent"
        label={t('feed.communities')}
        count={communities.reduce((total, { pendingCount }) => total + pendingCount, 0)}
        onPress={() => navigation.navigate('Communities')}
      />
    </Row>
  );
  return (
    <PostList
      bar={filters}
      communityId={communityId}
      onPosted={(post) => communityId && setPickedId(post.communityId)}
    />
  );
}
