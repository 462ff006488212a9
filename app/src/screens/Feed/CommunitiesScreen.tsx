import type { CommunitySummary } from '@groupware/core/feed';
import { useInfiniteQuery } from '@tanstack/react-query';
import { communitiesQuery } from '../../api/feed';
import { FileImage } from '../../components/attachments/FileImage';
import { Avatar } from '../../components/Avatar';
import { Chip } from '../../components/Chips';
import { CreateButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { t } from '../../i18n';
import { formatCount } from '../../i18n/format';
import type { ScreenProps } from '../../routing/screens';
import { openCommunityForm } from './CommunityFormSheet';
import { describeSize } from './wording';
import { useStyles } from './Feed.styles';

export function CommunitiesScreen({ navigation }: ScreenProps<'Communities'>) {
  const styles = useStyles();
  const open = ({ id }: CommunitySummary) => navigation.navigate('Community', { id });

  async function create() {
    const community = await openCommunityForm();
    if (community) open(community);
  }

  return (
    <>
      <CreateButton label={t('feed.newCommunity')} onPress={create} />
      <PagedList
        query={useInfiniteQuery(communitiesQuery)}
        empty={{
          icon: 'people-outline',
          action: { label: t('feed.newCommunity'), onPress: create },
        }}
        renderItem={(community) => (
          <Card flush>
            <ListRow
              title={community.name}
              subtitle={describeSize(community)}
              leading={
                community.coverFileId ? (
                  <FileImage fileId={community.coverFileId} size="small" style={styles.thumbnail} />
                ) : (
                  <Avatar name={community.name} />
                )
              }
              trailing={standingChip(community)}
              onPress={() => open(community)}
            />
          </Card>
        )}
      />
    </>
  );
}

function standingChip({ myState, pendingCount }: CommunitySummary) {
  if (pendingCount > 0) {
    return <Chip tone="warning" label={t('feed.waiting', { total: formatCount(pendingCount) })} />;
  }
  if (!myState) return undefined;
  const tone = myState === 'member' ? 'success' : 'warning';
  return <Chip tone={tone} label={t(`feed.states.${myState}`)} />;
}
