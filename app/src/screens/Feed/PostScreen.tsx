import type { Comment, PostSummary } from '@groupware/core/feed';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { commentsQuery, postQuery, removeComment } from '../../api/feed';
import { itemsOf } from '../../api/paged';
import { Card } from '../../components/Card';
import { LinkedText } from '../../components/LinkedText';
import { confirm, showMenu } from '../../components/overlays/prompts';
import { PagedList } from '../../components/PagedList';
import { Loaded } from '../../components/States';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routing/screens';
import { Byline } from './Byline';
import { CommentComposer, openCommentEditor } from './CommentForms';
import { copyItem } from './copyItem';
import { MarkupProvider } from './Markup';
import { PostCard } from './PostCard';
import { useLiveCounts } from './useCounts';

export function PostScreen({ route, navigation }: ScreenProps<'Post'>) {
  const { id, comment: linkedId } = route.params;
  const comments = useInfiniteQuery(commentsQuery(id));
  useLiveCounts();

  // Ids sort by time, so pages are fetched until they reach back to the linked comment.
  const oldestId = itemsOf(comments.data).at(-1)?.id ?? '';
  const { hasNextPage, isFetching, isError, fetchNextPage } = comments;
  const fallsShort = linkedId !== undefined && oldestId > linkedId && hasNextPage;
  useEffect(() => {
    if (fallsShort && !isFetching && !isError) void fetchNextPage();
  }, [fallsShort, isFetching, isError, fetchNextPage]);

  return (
    <Loaded query={useQuery(postQuery(id))}>
      {(post) => (
        <MarkupProvider key={id}>
          <PagedList
            query={comments}
            scrollToId={linkedId}
            header={<PostCard post={post} onRemoved={() => navigation.goBack()} />}
            empty={{ icon: 'chatbubble-outline', title: t('feed.noComments') }}
            renderItem={(comment) => (
              <CommentCard post={post} comment={comment} isLinked={comment.id === linkedId} />
            )}
          />
          <CommentComposer post={post} />
        </MarkupProvider>
      )}
    </Loaded>
  );
}

function CommentCard({
  post,
  comment,
  isLinked,
}: {
  post: PostSummary;
  comment: Comment;
  isLinked: boolean;
}) {
  const { name } = comment.author;
  const remove = useAction(removeComment, { refreshes: ['comments', 'posts'] });

  async function askToRemove() {
    const title = t('feed.removeCommentQuestion');
    const sure = await confirm({ title, confirmLabel: t('feed.remove'), destructive: true });
    if (sure) remove.run(comment);
  }

  const openMenu = () =>
    showMenu(t('feed.commentBy', { name }), [
      comment.can.edit && {
        label: t('feed.editComment'),
        icon: 'create-outline',
        run: () => openCommentEditor(post, comment),
      },
      copyItem(comment.text),
      comment.can.remove && {
        label: t('feed.removeComment'),
        icon: 'trash-outline',
        destructive: true,
        run: askToRemove,
      },
    ]);

  return (
    <Card highlighted={isLinked}>
      <Byline of={comment} menuLabel={t('feed.commentMenu', { name })} onMenu={openMenu} />
      <LinkedText>{comment.text}</LinkedText>
    </Card>
  );
}
