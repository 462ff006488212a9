import type { MemberState } from '@groupware/core/feed';
import { fold } from '@groupware/core/text';
import type { Bit } from '../../platform/database';
import type { Migrations } from '../../platform/database/migrations';
import { readMarkup } from './markup';

export interface CommunityRow {
  id: string;
  workspaceId: string;
  name: string;
  /** The folded name, which lists are ordered by. */
  sortName: string;
  /** Null only for General, until its workspace has a first user. */
  ownerId: string | null;
  isGeneral: Bit;
  memberCount: number;
  pendingCount: number;
}

interface MemberRow {
  communityId: string;
  userId: string;
  state: MemberState;
  /** Sorts by when this state began. */
  seniority: string;
}

interface Writing {
  id: string;
  authorId: string;
  /** JSON. */
  mentions: string;
  createdAt: number;
  editedAt: number | null;
}

export interface PostRow extends Writing {
  communityId: string;
  body: string;
  /** The words that its body shows, folded. */
  searchText: string;
  likeCount: number;
  commentCount: number;
}

export interface CommentRow extends Writing {
  postId: string;
  text: string;
}

declare module '../../platform/database' {
  interface Tables {
    communities: CommunityRow;
    communityMembers: MemberRow;
    posts: PostRow;
    postLikes: { postId: string; userId: string };
    postComments: CommentRow;
  }
}

export const migrations: Migrations = {
  async '080-communities'(schema) {
    await schema.createTable('communities', {
      id: 'text primary key',
      workspaceId: 'text not null references workspaces',
      name: 'text not null',
      sortName: 'text not null',
      ownerId: 'text references users',
      isGeneral: 'smallint not null',
      memberCount: 'bigint not null',
      pendingCount: 'bigint not null',
    });
    await schema.createIndex('communities', ['workspaceId', 'sortName', 'id']);
    await schema.createIndex('communities', ['workspaceId', 'isGeneral']);
    await schema.createTable(
      'communityMembers',
      {
        communityId: 'text not null references communities on delete cascade',
        userId: 'text not null references users',
        state: 'text not null',
        seniority: 'text not null',
      },
      { primaryKey: ['userId', 'communityId'] },
    );
    await schema.createIndex('communityMembers', ['communityId', 'state', 'seniority']);
  },

  async '081-posts'(schema) {
    const writing = {
      id: 'text primary key',
      authorId: 'text not null references users',
      mentions: 'text not null',
      createdAt: 'bigint not null',
      editedAt: 'bigint',
    };
    const postId = 'text not null references posts on delete cascade';
    await schema.createTable('posts', {
      ...writing,
      communityId: 'text not null references communities on delete cascade',
      body: 'text not null',
      likeCount: 'bigint not null',
      commentCount: 'bigint not null',
    });
    await schema.createIndex('posts', ['communityId', 'id']);
    await schema.createTable(
      'postLikes',
      { postId, userId: 'text not null references users' },
      { primaryKey: ['postId', 'userId'] },
    );
    await schema.createTable('postComments', { ...writing, postId, text: 'text not null' });
    await schema.createIndex('postComments', ['postId', 'id']);
  },

  async '402-search-posts'(schema) {
    await schema.addColumn('posts', 'searchText', "text not null default ''");
    await schema.fill('posts', ({ body }) => ({ searchText: fold(readMarkup(body).plain) }));
  },
};

export const mentionsOf = ({ mentions }: Writing) => JSON.parse(mentions) as string[];
