import type { Message, Room } from '@groupware/core/chat';
import { useEffect, useEffectEvent, useState } from 'react';
import { findMessage } from '../../api/chat';
import { useIdentity } from '../../context/session';
import { showError } from '../../stores/toast';

/** Where a room's list starts. */
export interface Anchor {
  /** A new one starts the list afresh. */
  key: string;
  /** Absent for the room's end. */
  at?: { seq: number; mark: 'linked' | 'unread' };
  /** It lies before the latest messages, so the list shows the history around it. */
  isEarlier: boolean;
}

/** A route's parameters, which are a new object each time that a link is followed. */
export interface RoomLink {
  message?: string;
}

const END: Anchor = { key: 'end', isEarlier: false };

let linksFollowed = 0;

function firstUnread({ readSeq }: Room, latest: Message[], myId: string): Anchor {
  const isEarlier = (latest[0]?.seq ?? 0) > readSeq + 1;
  const unread = latest.find(({ seq, senderId }) => seq > readSeq && senderId !== myId);
  if (!unread) return END;
  const seq = isEarlier ? readSeq + 1 : unread.seq;
  return { key: `unread ${seq}`, at: { seq, mark: 'unread' }, isEarlier };
}

/**
 * A room opens at the message that a link names, or else at its first unread one. Until the server
 * has answered (`isSettled`) the cache gives a guess, and nothing may be marked read on it.
 */
export function useAnchor(room: Room, link: RoomLink, latest: Message[], isSettled: boolean) {
  const myId = useIdentity().user.id;
  const [chosen, choose] = useState<Anchor>();
  const guess = link.message ? undefined : firstUnread(room, latest, myId);
  if (!chosen && guess && isSettled) choose(guess);

  const locate = useEffectEvent(async (id: string): Promise<Anchor> => {
    const known = latest.find((message) => message.id === id);
    const message = known ?? (await findMessage(room.id, id).catch(showError));
    if (!message) return chosen ?? firstUnread(room, latest, myId);
    const at = { seq: message.seq, mark: 'linked' } as const;
    return { key: `link ${++linksFollowed}`, at, isEarlier: !known };
  });
  const canLocate = isSettled || chosen !== undefined;
  useEffect(() => {
    if (!link.message || !canLocate) return;
    let isCurrent = true;
    void locate(link.message).then((anchor) => isCurrent && choose(anchor));
    return () => void (isCurrent = false);
  }, [link, canLocate]);

  return {
    anchor: chosen ?? guess,
    isFinal: chosen !== undefined,
    leaveHistory: () => choose(END),
  };
}
