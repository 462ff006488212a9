import type { PostSummary } from '@groupware/core/feed';
import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { postsQuery } from '../../api/feed';
import { CreateButton } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { t } from '../../i18n';
import { MarkupProvider } from './Markup';
import { PostCard, PostSkeleton } from './PostCard';
import { writePost } from './PostFormSheet';
import { useLiveCounts } from './useCounts';

interface Props {
  /** Absent for all of the user's communities. */
  communityId?: string;
  /** Stays above the list, where the header scrolls with it. */
  bar?: ReactNode;
  header?: ReactNode;
  onPosted?: (post: PostSummary) => void;
}

export function PostList({ communityId, bar, header, onPosted }: Props) {
  const navigation = useNavigation();
  const query = useInfiniteQuery(postsQuery(communityId));
  const [lastPostedId, setLastPostedId] = useState('');
  useLiveCounts();

  async function write() {
    const post = await writePost(communityId);
    if (!post) return;
    setLastPostedId(post.id);
    onPosted?.(post);
  }

  return (
    <MarkupProvider>
      <CreateButton label={t('feed.newPost')} onPress={write} />
      {bar}
      <PagedList
        // Back to the top after posting, and for another filter.
        key={`${communityId} ${lastPostedId}`}
        query={query}
        header={header}
        skeleton={<PostSkeleton />}
        empty={{
          icon: 'newspaper-outline',
          hint: t('feed.emptyHint'),
          action: { label: t('feed.writePost'), onPress: write },
        }}
        renderItem={(post) => (
          <PostCard post={post} onOpen={() => navigation.navigate('Post', { id: post.id })} />
        )}
      />
    </MarkupProvider>
  );
}
