import type { PostSummary } from '@groupware/core/feed';
import { useNavigation } from '@react-navigation/native';
import { removePost } from '../../api/feed';
import { confirm, showMenu } from '../../components/overlays/prompts';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { makeTodoItem } from '../Todos';
import { copyItem } from './copyItem';
import { editPost } from './PostFormSheet';

/** Gives the function that shows a post's menu. */
export function usePostMenu(post: PostSummary, onRemoved?: () => void) {
  const navigation = useNavigation();
  const remove = useAction(removePost, { refreshes: ['posts'], onDone: onRemoved });

  async function askToRemove() {
    const sure = await confirm({
      title: t('feed.removePostQuestion'),
      message: t('feed.removePostWarning'),
      confirmLabel: t('feed.remove'),
      destructive: true,
    });
    if (sure) remove.run(post.id);
  }

  return () =>
    showMenu(t('feed.postBy', { name: post.author.name }), [
      post.can.edit && {
        label: t('feed.editPost'),
        icon: 'create-outline',
        run: () => editPost(post),
      },
      post.body !== '' && copyItem(post.body),
      makeTodoItem({ kind: 'post', id: post.id }, post.excerpt),
      {
        label: t('feed.openCommunity', { name: post.communityName }),
        icon: 'people-outline',
        run: () => navigation.navigate('Community', { id: post.communityId }),
      },
      post.can.remove && {
        label: t('feed.removePost'),
        icon: 'trash-outline',
        destructive: true,
        run: askToRemove,
      },
    ]);
}
