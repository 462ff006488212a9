import type { PostSummary } from '@groupware/core/feed';
import { View } from 'react-native';
import { AttachmentList } from '../../components/attachments/AttachmentList';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import type { IconName } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Bone } from '../../components/States';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n';
import { formatCount } from '../../i18n/format';
import type { Color } from '../../styles/palettes';
import { Byline } from './Byline';
import { useStyles } from './Feed.styles';
import { Markup } from './Markup';
import { useLikeToggle } from './useCounts';
import { usePostMenu } from './usePostMenu';

const isLong = (body: string) => body.length > 600 || body.split('\n').length > 12;

interface Props {
  post: PostSummary;
  /** In a list, where a long post is cut short and a tap opens it. */
  onOpen?: () => void;
  onRemoved?: () => void;
}

export function PostCard({ post, onOpen, onRemoved }: Props) {
  const styles = useStyles();
  const showMenu = usePostMenu(post, onRemoved);
  const toggleLike = useLikeToggle();
  const clipped = onOpen !== undefined && isLong(post.body);
  const comments = <Count icon="chatbubble-outline" count={post.commentCount} />;
  const commentsLabel = t('feed.comments', { total: formatCount(post.commentCount) });
  const card = (
    <Card>
      <Byline
        of={post}
        place={post.communityName}
        menuLabel={t('feed.postMenu', { name: post.author.name })}
        onMenu={showMenu}
      />
      {post.body !== '' && (
        <View style={clipped && styles.clipped}>
          <Markup html={post.html} />
        </View>
      )}
      {clipped && (
        <Touchable onPress={onOpen} style={styles.reactions}>
          <Text variant="label" color="accent">
            {t('feed.readMore')}
          </Text>
        </Touchable>
      )}
      {post.attachments.length > 0 && <AttachmentList files={post.attachments} />}
      <Row gap="xl" style={styles.reactions}>
        <Touchable
          role="checkbox"
          aria-checked={post.likedByMe}
          aria-label={t('feed.like', { total: formatCount(post.likeCount) })}
          onPress={() => toggleLike(post)}
        >
          <Count
            icon={post.likedByMe ? 'heart' : 'heart-outline'}
            color={post.likedByMe ? 'attention' : 'muted'}
            count={post.likeCount}
          />
        </Touchable>
        {onOpen ? (
          <Touchable aria-label={commentsLabel} onPress={onOpen}>
            {comments}
          </Touchable>
        ) : (
          <View accessible role="img" aria-label={commentsLabel}>
            {comments}
          </View>
        )}
      </Row>
    </Card>
  );
  if (!onOpen) return card;
  // Not a button, since it holds others. A keyboard or screen reader opens it by its comments.
  return (
    <Touchable role="none" accessible={false} tabIndex={-1} onPress={onOpen}>
      {card}
    </Touchable>
  );
}

const Count = ({ icon, color, count }: { icon: IconName; color?: Color; count: number }) => (
  <Row gap="xs">
    <Icon name={icon} color={color} />
    <Text variant="label" color="muted">
      {formatCount(count)}
    </Text>
  </Row>
);

export const PostSkeleton = () => (
  <Card>
    <Row gap="md">
      <Bone width={40} height={40} />
      <Column grow gap="sm">
        <Bone width="50%" />
        <Bone width="30%" height={10} />
      </Column>
    </Row>
    <Bone width="100%" />
    <Bone width="80%" />
  </Card>
);
