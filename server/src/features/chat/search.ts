import { MAX_MESSAGE_LENGTH, messagePath } from '@groupware/core/chat';
import { toInstant } from '@groupware/core/time';
import { containsWords } from '../../platform/database';
import { rangeOf } from '../../platform/searchable';
import type { Searchable } from '../../platform/searchable';
import { loadNames } from '../people';
import { myRooms, visibleMessages } from './access';
import { wordsOf } from './tables';

export const searchableMessages: Searchable = {
  async ranges(scope, search) {
    const rooms = myRooms(scope).clearSelect().select('roomId').where('lastSeq', '>', 0);
    const messages = scope.db.selectFrom('messages').select(['id', 'createdAt as at']);
    const matches = containsWords('searchText', search);
    return (await rooms.orderBy('activity', 'desc').execute()).map(({ roomId }) =>
      rangeOf(messages.where('roomId', '=', roomId), {
        by: ['seq'],
        isChronological: true,
        matches,
        longestText: MAX_MESSAGE_LENGTH,
      }),
    );
  },

  async describe(scope, ids) {
    const messages = await visibleMessages(scope)
      .innerJoin('rooms', 'rooms.id', 'messages.roomId')
      .select('rooms.name as roomName')
      .where('messages.id', 'in', ids)
      .execute();
    const nameOf = await loadNames(
      scope,
      messages.map(({ senderId }) => senderId),
    );
    return messages.map((message) => ({
      id: message.id,
      title: nameOf(message.senderId).name + (message.roomName ? ` in ${message.roomName}` : ''),
      text: wordsOf(message),
      link: messagePath(message),
      when: toInstant(message.createdAt),
    }));
  },
};
