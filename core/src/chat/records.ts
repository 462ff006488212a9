import type { StoredFile } from '../files';
import type { PersonRef } from '../people';
import type { Instant } from '../time';

export const REACTIONS = ['👍', '❤️', '😂', '🎉', '😮', '🙏'] as const;
export type Reaction = (typeof REACTIONS)[number];

/** Which of a room's messages ring for a member. */
export const ROOM_ALERTS = ['all', 'mentions', 'none'] as const;
export type RoomAlerts = (typeof ROOM_ALERTS)[number];

/** Enough of a message for the room list, or for the quote above a reply. */
export interface MessageExcerpt {
  id: string;
  seq: number;
  kind: MessageKind;
  sender: PersonRef;
  /** The start of its text or its poll's question; empty if it holds only files. */
  text: string;
  deleted: boolean;
  createdAt: Instant;
}

export interface Room {
  id: string;
  type: 'direct' | 'group';
  name: string | null;
  /** Its name, or else the names of the first few other members. */
  title: string;
  ownerId: string;
  /** Longest-standing first. Left out of a list that was asked for without them. */
  memberIds?: string[];
  memberCount: number;
  noticeIds: string[];
  lastMessage: MessageExcerpt | null;
  /** Others' messages past the caller's read position. */
  unreadCount: number;
  /** The `seq` of the last message that the caller has read. */
  readSeq: number;
  alerts: RoomAlerts;
  /** The other member of this direct room has left the company. */
  closed: boolean;
}

/** Every room of the caller's, however many, in as few bytes as a badge needs. */
export interface UnreadRooms {
  rooms: { id: string; lastSeq: number; unreadCount: number }[];
}

export interface RoomMember extends PersonRef {
  /** The `seq` of the last message that they have read. */
  readSeq: number;
}

export interface RoomDetail extends Room {
  memberIds: string[];
  members: RoomMember[];
}

export interface Poll {
  /** The id of the message that holds it. */
  id: string;
  roomId: string;
  question: string;
  options: { id: string; label: string; votes: string[] }[];
  multi: boolean;
  closesAt: Instant | null;
}

/** People write `text`. The rest are lines that the server posts about what `sender` did. */
export type MessageKind = 'text' | 'added' | 'left' | 'removed' | 'meeting';

export interface Message {
  id: string;
  roomId: string;
  /** Its place in the room, counting from 1. */
  seq: number;
  kind: MessageKind;
  clientId: string | null;
  senderId: string;
  sender: PersonRef;
  text: string;
  replyToId: string | null;
  replyTo: MessageExcerpt | null;
  mentions: string[];
  attachmentIds: string[];
  attachments: StoredFile[];
  pollId: string | null;
  poll: Poll | null;
  reactions: Partial<Record<Reaction, string[]>>;
  /** Left out where the caller follows read positions instead. */
  readBy?: string[];
  deleted: boolean;
  createdAt: Instant;
  editedAt: Instant | null;
}

declare module '../api' {
  interface ServerEvents {
    'message.new': Message;
    /** It was edited, deleted or reacted to. */
    'message.updated': Message;
    /** The answer to `message.withdraw`: the room does not show it. */
    'message.withdrawn': { roomId: string; clientId: string };
    'message.read': {
      roomId: string;
      userId: string;
      messageId: string;
      seq: number;
      /** In a large room: the `seq` of everyone who has read since the last of these, by their id. */
      merged?: Record<string, number>;
    };
    'poll.updated': Poll;
    typing: { roomId: string; userId: string };
  }
}
