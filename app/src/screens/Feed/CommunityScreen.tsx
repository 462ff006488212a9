import type { Community } from '@groupware/core/feed';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { askToJoin, communityQuery, removeMember } from '../../api/feed';
import { FileImage } from '../../components/attachments/FileImage';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Callout } from '../../components/Callout';
import { Page } from '../../components/Page';
import { Loaded } from '../../components/States';
import { useIdentity } from '../../context/session';
import { useAction } from '../../hooks/useAction';
import { useHeader } from '../../hooks/useHeader';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routing/screens';
import { CommunityMenuButton } from './CommunityMenuButton';
import { describeSize } from './wording';
import { useStyles } from './Feed.styles';
import { JoinRequests } from './JoinRequests';
import { PostList } from './PostList';

export function CommunityScreen({ route, navigation }: ScreenProps<'Community'>) {
  const query = useQuery(communityQuery(route.params.id));
  useHeader({
    title: query.data?.name,
    actions: query.data && (
      <CommunityMenuButton community={query.data} onDeleted={() => navigation.goBack()} />
    ),
  });
  return (
    <Loaded query={query}>
      {(community) =>
        community.myState === 'member' ? (
          <PostList
            communityId={community.id}
            header={
              <>
                <Banner community={community} />
                {community.pendingCount > 0 && <JoinRequests communityId={community.id} />}
              </>
            }
          />
        ) : (
          <Page>
            <Banner community={community} />
            <Joining community={community} />
          </Page>
        )
      }
    </Loaded>
  );
}

function Banner({ community }: { community: Community }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, name, coverFileId } = community;
  return (
    <Card flush>
      {coverFileId ? (
        <FileImage fileId={coverFileId} label={t('feed.cover')} style={styles.cover} />
      ) : (
        <View style={styles.cover}>
          <Icon name="people" size={48} color="accent" />
        </View>
      )}
      <ListRow
        title={name}
        subtitle={describeSize(community)}
        onPress={() => navigation.navigate('CommunityMembers', { id })}
      />
    </Card>
  );
}

function Joining({ community: { id, myState } }: { community: Community }) {
  const { user } = useIdentity();
  const hasAsked = myState === 'pending';
  const toggle = useAction(() => (hasAsked ? removeMember(id, user.id) : askToJoin(id)), {
    refreshes: ['communities'],
  });
  return (
    <>
      <Callout>{t(hasAsked ? 'feed.awaitingOwner' : 'feed.membersOnly')}</Callout>
      <Button
        kind={hasAsked ? 'secondary' : 'primary'}
        label={t(hasAsked ? 'feed.withdraw' : 'feed.join')}
        busy={toggle.busy}
        onPress={toggle.run}
      />
    </>
  );
}
