import type { Comment } from '@groupware/core/feed';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { formatWhen } from '../../i18n/format';
import { useStyles } from './Feed.styles';

interface Props {
  of: Pick<Comment, 'author' | 'createdAt' | 'editedAt'>;
  place?: string;
  menuLabel: string;
  onMenu: () => unknown;
}

/** Who wrote a post or a comment, and when, with the button for its menu. */
export function Byline({ of: { author, createdAt, editedAt }, place, menuLabel, onMenu }: Props) {
  const facts = [place, formatWhen(createdAt), editedAt && t('feed.edited')];
  return (
    <Row gap="md" style={useStyles().byline}>
      <Avatar name={author.name} size={place ? 40 : 32} />
      <Column grow>
        <Text variant={place ? 'strong' : 'label'} numberOfLines={1}>
          {author.name}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <IconButton icon="ellipsis-horizontal" label={menuLabel} onPress={onMenu} />
    </Row>
  );
}
