import type { MessageExcerpt, RoomDetail } from '@groupware/core/chat';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { roomQuery } from '../../api/chat';
import { isWithdrawn } from '../../api/queryClient';
import { Callout } from '../../components/Callout';
import { Dock } from '../../components/Dock';
import { Page } from '../../components/Page';
import { Loaded } from '../../components/States';
import { useHeader } from '../../hooks/useHeader';
import { useToastsAtTop } from '../../hooks/useToastsAtTop';
import { useLookingAt } from '../../hooks/useLookingAt';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routing/screens';
import { RoomListBar } from '../Todos';
import { Composer } from './Composer';
import type { ComposerHandle } from './Composer';
import { NoticeBar } from './NoticeBar';
import { RoomActions } from './RoomActions';
import { Timeline } from './Timeline';
import { TypingLine } from './TypingLine';
import type { RoomLink } from './useAnchor';

export function RoomScreen({ route }: ScreenProps<'Room'>) {
  const query = useQuery(roomQuery(route.params.id));
  const room = isWithdrawn(query.error) ? undefined : query.data;
  useLookingAt('rooms', route.params.id);
  useHeader({ title: room?.title, actions: room && <RoomActions room={room} /> });
  if (room)
    return (
      <Conversation
        key={room.id}
        room={room}
        isRoomSettled={!query.isFetching}
        link={route.params}
      />
    );
  return (
    <Page>
      <Loaded query={query}>{() => null}</Loaded>
    </Page>
  );
}

function Conversation(props: { room: RoomDetail; isRoomSettled: boolean; link: RoomLink }) {
  const { room } = props;
  useToastsAtTop();
  const composer = useRef<ComposerHandle>(null);
  const replyTo = useCallback(({ id }: MessageExcerpt) => composer.current?.replyTo(id), []);
  return (
    <>
      <RoomListBar room={room} />
      {room.noticeIds.length > 0 && <NoticeBar roomId={room.id} />}
      <Timeline {...props} onReply={replyTo} />
      <TypingLine room={room} />
      {room.closed ? (
        <Dock>
          <Callout>{t('chat.hasLeft', { name: room.title })}</Callout>
        </Dock>
      ) : (
        <Composer room={room} ref={composer} />
      )}
    </>
  );
}
