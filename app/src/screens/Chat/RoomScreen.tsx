import type { MessageExcerpt, RoomDetail } from '@groupware/core/chat';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { roomQuery } from '../../api/chat';
import { isWithdrawn } from '../../api/queryClient';
import { Page } from '../../components/Page';
import { Loaded } from '../../components/States';
import { useHeader } from '../../hooks/useHeader';
import type { ScreenProps } from '../../routing/screens';
import { Composer } from './Composer';
import type { ComposerHandle } from './Composer';
import { MessageList } from './MessageList';
import { NoticeBar } from './NoticeBar';
import { RoomActions } from './RoomActions';
import { TypingLine } from './TypingLine';

export function RoomScreen({ route }: ScreenProps<'Room'>) {
  const query = useQuery(roomQuery(route.params.id));
  const room = isWithdrawn(query.error) ? undefined : query.data;
  useHeader({ title: room?.title, actions: room && <RoomActions room={room} /> });
  if (room) return <Conversation key={room.id} room={room} />;
  return (
    <Page>
      <Loaded query={query}>{() => null}</Loaded>
    </Page>
  );
}

function Conversation({ room }: { room: RoomDetail }) {
  const composer = useRef<ComposerHandle>(null);
  const replyTo = useCallback(({ id }: MessageExcerpt) => composer.current?.replyTo(id), []);
  return (
    <>
      {room.noticeIds.length > 0 && <NoticeBar roomId={room.id} />}
      <MessageList room={room} onReply={replyTo} />
      <TypingLine room={room} />
      <Composer room={room} ref={composer} />
    </>
  );
}
