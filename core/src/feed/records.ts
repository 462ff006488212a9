import type { StoredFile } from '../files';
import type { PersonRef } from '../people';
import type { Instant } from '../time';

export const MEMBER_STATES = ['pending', 'member'] as const;
export type MemberState = (typeof MEMBER_STATES)[number];

export interface CommunitySummary {
  id: string;
  name: string;
  coverFileId: string | null;
  ownerId: string;
  /** The one that holds everyone in the workspace. */
  isGeneral: boolean;
  memberCount: number;
  /** Zero unless the caller manages it. */
  pendingCount: number;
  myState: MemberState | null;
  can: { manage: boolean };
}

export interface Community extends CommunitySummary {
  /** The longest-standing ones, up to a bound; `/communities/:id/members` has them all. */
  members: { userId: string; state: MemberState }[];
}

export interface CommunityMember extends PersonRef {
  position: string | null;
  state: MemberState;
}

export interface PostSummary {
  id: string;
  communityId: string;
  communityName: string;
  authorId: string;
  author: PersonRef;
  /** The markup as it was typed. */
  body: string;
  /** The body with a few harmless tags; whatever HTML was typed is escaped. */
  html: string;
  /** The start of the body, without its marks. */
  excerpt: string;
  mentions: string[];
  attachmentIds: string[];
  attachments: StoredFile[];
  likeCount: number;
  likedByMe: boolean;
  commentCount: number;
  createdAt: Instant;
  editedAt: Instant | null;
  can: { edit: boolean; remove: boolean };
}

export interface Post extends PostSummary {
  /** Up to a bound; `likeCount` is exact. */
  likeUserIds: string[];
}

export interface Comment {
  id: string;
  postId: string;
  authorId: string;
  author: PersonRef;
  text: string;
  mentions: string[];
  createdAt: Instant;
  editedAt: Instant | null;
  can: { edit: boolean; remove: boolean };
}

export interface PostCounts extends Pick<Post, 'id' | 'likeCount' | 'commentCount'> {
  /** Present when a like caused the change. */
  like?: { userId: string; liked: boolean };
}

declare module '../api' {
  interface ServerEvents {
    /** Lets open feeds change a number in place, without fetching again. */
    'post.counted': PostCounts;
  }
}
