import { messagePath, roomPath } from '@groupware/core/chat';
import { byId, defineNotifications, gone, refIdsOf } from '../notifications';
import { myRooms, visibleMessages } from './access';

export const aboutMessage = defineNotifications<{ kind: 'mention' }>('message', {
  home: '/chat',
  async describe(scope, rows) {
    const messages = byId(
      await visibleMessages(scope)
        .innerJoin('rooms', 'rooms.id', 'messages.roomId')
        .select('rooms.name as roomName')
        .where('messages.id', 'in', refIdsOf(rows))
        .execute(),
    );
    return ({ refId, by }) => {
      const message = messages.get(refId);
      const title = `${by} mentioned you`;
      if (!message) return gone(title);
      return {
        title: message.roomName === null ? title : `${title} in ${message.roomName}`,
        body: message.text,
        link: messagePath(message),
      };
    };
  },
});

export const aboutRoom = defineNotifications<{ kind: 'room_handed_over' }>('room', {
  home: '/chat',
  async describe(scope, rows) {
    const rooms = byId(await myRooms(scope).where('roomId', 'in', refIdsOf(rows)).execute());
    return ({ refId, by }) => {
      const room = rooms.get(refId);
      const title = `${by} made you the owner of ${room?.name ?? 'a room'}`;
      return room ? { title, link: roomPath(refId) } : gone(title);
    };
  },
});
