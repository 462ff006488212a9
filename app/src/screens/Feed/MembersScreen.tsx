import type { CommunityMember } from '@groupware/core/feed';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { communityQuery, membersQuery, removeMember } from '../../api/feed';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { confirm } from '../../components/overlays/prompts';
import { PagedList } from '../../components/PagedList';
import { SearchBox } from '../../components/SearchBox';
import { useIdentity } from '../../context/session';
import { useAction } from '../../hooks/useAction';
import { useSearch } from '../../hooks/useSearch';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routing/screens';

export function MembersScreen({ route }: ScreenProps<'CommunityMembers'>) {
  const { id } = route.params;
  const { user } = useIdentity();
  const search = useSearch();
  const { data: community } = useQuery(communityQuery(id));
  const members = useInfiniteQuery({
    ...membersQuery(id, { q: search.q }),
    placeholderData: keepPreviousData,
  });
  const remove = useAction((userId: string) => removeMember(id, userId), {
    refreshes: ['communities'],
  });

  const canRemove = (member: CommunityMember) =>
    community?.can.manage &&
    !community.isGeneral &&
    ![community.ownerId, user.id].includes(member.id);

  async function askToRemove({ id: userId, name }: CommunityMember) {
    const title = t('feed.removeMemberQuestion', { name });
    const sure = await confirm({ title, confirmLabel: t('feed.remove'), destructive: true });
    if (sure) remove.run(userId);
  }

  return (
    <PagedList
      query={members}
      header={<SearchBox search={search} />}
      empty={{ icon: 'people-outline', title: t('common.noMatch') }}
      renderItem={(member) => (
        <Card flush>
          <ListRow
            title={member.name}
            subtitle={member.position}
            value={member.id === community?.ownerId ? t('feed.owner') : null}
            leading={<Avatar name={member.name} />}
            action={
              canRemove(member) && (
                <IconButton
                  icon="person-remove-outline"
                  label={t('feed.removeMember', { name: member.name })}
                  onPress={() => askToRemove(member)}
                />
              )
            }
          />
        </Card>
      )}
    />
  );
}
