import type { PostSummary } from '@groupware/core/feed';
import { useMutation } from '@tanstack/react-query';
import { patchCachedPost, setLike } from '../../api/feed';
import { showError } from '../../stores/toast';
import { useIdentity } from '../../context/session';
import { useLiveEvent } from '../../hooks/useLiveEvent';
import { useLookingAt } from '../../hooks/useLookingAt';

const showLikes = ({ id, likeCount, likedByMe }: PostSummary) =>
  patchCachedPost(id, { likeCount, likedByMe });

/** Gives the function that likes a post or takes the like back. The heart changes at once. */
export const useLikeToggle = () =>
  useMutation({
    // One after another, so that quick taps reach the server in their order.
    scope: { id: 'likes' },
    mutationFn: (post: PostSummary) => setLike(post.id, !post.likedByMe),
    onMutate(post) {
      const likedByMe = !post.likedByMe;
      showLikes({ ...post, likedByMe, likeCount: post.likeCount + (likedByMe ? 1 : -1) });
    },
    onSuccess: showLikes,
    onError(error, post) {
      showLikes(post);
      showError(error);
    },
  }).mutate;

/** Keeps the counts on the screen true while others like and comment. */
export function useLiveCounts() {
  const { user } = useIdentity();
  useLookingAt('posts');
  useLiveEvent('post.counted', ({ id, like, ...counts }) =>
    patchCachedPost(id, { ...counts, ...(like?.userId === user.id && { likedByMe: like.liked }) }),
  );
}
