import type { Community } from '@groupware/core/feed';
import { deleteCommunity, removeMember } from '../../api/feed';
import { HeaderButton } from '../../components/Button';
import { confirm, showMenu } from '../../components/overlays/prompts';
import { useIdentity } from '../../context/session';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { openCommunityForm } from './CommunityFormSheet';

interface Props {
  community: Community;
  onDeleted: () => void;
}

export function CommunityMenuButton({ community, onDeleted }: Props) {
  const { user } = useIdentity();
  const { id, name, ownerId, isGeneral, myState, memberCount, can } = community;
  const refreshes = ['communities', 'posts'] as const;
  const leave = useAction(() => removeMember(id, user.id), { refreshes });
  const remove = useAction(() => deleteCommunity(id), { refreshes, onDone: onDeleted });
  const canLeave = myState === 'member' && !isGeneral && memberCount > 1;
  if (!canLeave && !can.manage) return null;

  async function askToLeave() {
    const sure = await confirm({
      title: t('feed.leaveQuestion', { name }),
      message: t(ownerId === user.id ? 'feed.leaveAsOwnerWarning' : 'feed.leaveWarning'),
      confirmLabel: t('feed.leave'),
    });
    if (sure) leave.run();
  }

  async function askToDelete() {
    const sure = await confirm({
      title: t('feed.deleteQuestion', { name }),
      message: t('feed.deleteWarning'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (sure) remove.run();
  }

  const openMenu = () =>
    showMenu(name, [
      can.manage && {
        label: t('feed.editCommunity'),
        icon: 'create-outline',
        run: () => openCommunityForm(community),
      },
      canLeave && { label: t('feed.leave'), icon: 'exit-outline', run: askToLeave },
      can.manage &&
        !isGeneral && {
          label: t('feed.deleteCommunity'),
          icon: 'trash-outline',
          destructive: true,
          run: askToDelete,
        },
    ]);

  return (
    <HeaderButton icon="ellipsis-vertical" label={t('feed.communityMenu')} onPress={openMenu} />
  );
}
