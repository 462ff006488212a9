import { webLinksIn } from '@groupware/core/links';
import { useInfiniteQuery } from '@tanstack/react-query';
import { roomCollectionQuery } from '../../api/chat';
import { AttachmentList } from '../../components/attachments/AttachmentList';
import { Section } from '../../components/Card';
import { openWebLink } from '../../components/LinkedText';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routing/screens';
import { CollectedMessageCard } from './CollectedMessageCard';

export function SharedScreen({ route }: ScreenProps<'RoomShared'>) {
  return (
    <PagedList
      query={useInfiniteQuery(roomCollectionQuery(route.params.id, 'shared'))}
      empty={{ icon: 'link-outline', hint: t('chat.sharedHint') }}
      renderItem={(message) => (
        <CollectedMessageCard message={message}>
          <Section>
            {webLinksIn(message.text).map((url) => (
              <ListRow key={url} icon="link" title={url} onPress={() => openWebLink(url)} />
            ))}
          </Section>
          <AttachmentList files={message.attachments} />
        </CollectedMessageCard>
      )}
    />
  );
}
