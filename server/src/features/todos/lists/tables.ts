import type { ListCounts, ListSection } from '@groupware/core/todos';

/** The counts that only a write can change. Each commit keeps them. */
export type KeptCounts = Omit<ListCounts, 'overdue'>;

export interface ListRow extends KeptCounts {
  id: string;
  name: string;
  /** The name, folded for sorting. */
  nameKey: string;
  ownerId: string;
  roomId: string | null;
  /** JSON, in order. */
  sections: string;
  /** Grows whenever someone joins or leaves. */
  membersVersion: number;
  createdAt: number;
  archivedAt: number | null;
  deletedAt: number | null;
}

export interface StoredList extends Omit<ListRow, 'sections'> {
  sections: ListSection[];
}

export const parseList = (row: ListRow): StoredList => ({
  ...row,
  sections: JSON.parse(row.sections) as ListSection[],
});

interface MemberRow {
  listId: string;
  userId: string;
  /** Lowest for the longest-standing member. */
  standing: number;
}

declare module '../../../platform/database' {
  interface Tables {
    todoLists: ListRow;
    todoListMembers: MemberRow;
  }
}
