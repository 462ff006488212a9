import { useInfiniteQuery } from '@tanstack/react-query';
import { roomCollectionQuery, setNotice } from '../../api/chat';
import { IconButton } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routing/screens';
import { MessageContent } from './MessageContent';
import { CollectedMessageCard } from './CollectedMessageCard';

export function NoticesScreen({ route }: ScreenProps<'RoomNotices'>) {
  const remove = useAction((id: string) => setNotice(id, false), { refreshes: ['rooms'] });
  return (
    <PagedList
      query={useInfiniteQuery(roomCollectionQuery(route.params.id, 'notices'))}
      empty={{ icon: 'megaphone-outline', hint: t('chat.noticesHint') }}
      renderItem={(message) => (
        <CollectedMessageCard
          message={message}
          action={
            <IconButton
              icon="close"
              label={t('chat.removeNotice')}
              onPress={() => remove.run(message.id)}
            />
          }
        >
          <MessageContent message={message} />
        </CollectedMessageCard>
      )}
    />
  );
}
