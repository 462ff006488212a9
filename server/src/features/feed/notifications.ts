import type { Scope } from '../../platform/work';
import { byId, defineNotifications, gone, refIdsOf } from '../notifications';
import { visibleCommunities, visiblePosts } from './access';
import { readMarkup } from './markup';

interface PostNews {
  kind: 'mention' | 'post_comment';
  /** Absent where the post itself mentions them. */
  commentId?: string;
}

async function loadComments({ db }: Scope, ids: string[]) {
  const comments = db.selectFrom('postComments').select(['id', 'text']).where('id', 'in', ids);
  return byId(ids.length > 0 ? await comments.execute() : []);
}

export const aboutPost = defineNotifications<PostNews>('post', {
  home: '/feed',
  mailed: (kind) => kind === 'mention',
  async describe(scope, rows) {
    const posts = byId(await visiblePosts(scope).where('posts.id', 'in', refIdsOf(rows)).execute());
    const comments = await loadComments(
      scope,
      rows.flatMap(({ commentId }) => commentId ?? []),
    );
    return ({ kind, refId, commentId, by }) => {
      const title = `${by} ${kind === 'mention' ? 'mentioned you' : 'commented on your post'}`;
      const [post, comment] = [posts.get(refId), comments.get(commentId)];
      const link = `/posts/${refId}`;
      if (post && comment) {
        return { title, body: comment.text, link: `${link}?comment=${comment.id}` };
      }
      return post && !commentId ? { title, body: readMarkup(post.body).plain, link } : gone(title);
    };
  },
});

type CommunityNews =
  | { kind: 'community_request' | 'community_owner' }
  | { kind: 'community_decision'; approved: boolean };

function titleOf(news: CommunityNews & { by: string }, name = 'a community') {
  switch (news.kind) {
    case 'community_request':
      return `${news.by} asks to join ${name}`;
    case 'community_decision':
      return `Your request to join ${name} was ${news.approved ? 'approved' : 'declined'}`;
    case 'community_owner':
      return `You now own ${name}`;
  }
}

export const aboutCommunity = defineNotifications<CommunityNews>('community', {
  home: '/communities',
  mailed: (kind) => kind !== 'community_owner',
  async describe(scope, rows) {
    const communities = byId(
      await visibleCommunities(scope).where('id', 'in', refIdsOf(rows)).execute(),
    );
    return (news) => {
      const community = communities.get(news.refId);
      const title = titleOf(news, community?.name);
      return community ? { title, link: `/communities/${community.id}` } : gone(title);
    };
  },
});
