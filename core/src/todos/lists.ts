import type { InferType } from 'yup';
import { pageFields } from '../api';
import type { PersonRef } from '../people';
import type { Day, Instant } from '../time';
import { choice, day, filledText, flag, id, listOf, shape, wholeNumber } from '../validation';
import type { ListCounts, Todo, Workload } from './records';

export const LIST_LIMITS = {
  name: 100,
  openTodos: 5000,
  sections: 100,
  members: 1000,
  perPerson: 200,
  /** From the first to the last day of a list that is copied. */
  copiedYears: 5,
} as const;

/** How many days a review looks back and ahead, and how many to-dos it gives in each part. */
export const REVIEW = { daysBack: 7, daysAhead: 14, shown: 50 } as const;

export interface ListSection {
  id: string;
  name: string;
}

export interface ListPermissions {
  /** Add to-dos, and add, rename, order and remove sections. */
  work: boolean;
  rename: boolean;
  /** Archive it, bring it out of the archive, or delete it. */
  manage: boolean;
  addMembers: boolean;
  removeMembers: boolean;
  leave: boolean;
  postReview: boolean;
  restore: boolean;
}

export interface ListSummary {
  id: string;
  name: string;
  ownerId: string;
  /** The group room whose people are its members. */
  roomId: string | null;
  sections: ListSection[];
  counts: ListCounts;
  archived: boolean;
  createdAt: Instant;
  deletedAt: Instant | null;
  /** What the caller may do with it. */
  can: ListPermissions;
}

export interface TodoList extends ListSummary {
  /** Longest-standing first. */
  memberIds: string[];
  members: PersonRef[];
}

export interface ReviewPart<Item = Todo> {
  count: number;
  /** The first few. */
  items: Item[];
}

/** A to-do that falls due in its assignee's leave, which runs from `start` to `end`. */
export interface DueWhileAway {
  todo: Todo;
  start: Day;
  end: Day;
}

export interface ListReview {
  counts: ListCounts;
  done: ReviewPart;
  late: ReviewPart;
  blocked: ReviewPart;
  away: ReviewPart<DueWhileAway>;
  /** Every member, the busiest first. */
  loads: Workload[];
}

/** Whose sight of a to-do a move into or out of a list would change. */
export interface SightChange {
  gain: PersonRef[];
  lose: PersonRef[];
}

const name = () => filledText(LIST_LIMITS.name);
const memberIds = () => listOf(id().required(), LIST_LIMITS.members);

export const newListSchema = shape({
  name: name().required(),
  /** The others. With neither these nor a room, the list is private. */
  memberIds: memberIds(),
  roomId: id(),
}).test(
  (list, { createError }) =>
    !list.roomId ||
    !list.memberIds?.length ||
    createError({ path: 'memberIds', message: 'Choose people or a room, not both.' }),
);
export type NewList = InferType<typeof newListSchema>;

export const listChangesSchema = shape({ name: name(), archived: flag() });
export type ListChanges = InferType<typeof listChangesSchema>;

export const listQuerySchema = shape({
  ...pageFields,
  view: choice(['active', 'archived', 'trash']),
  roomId: id(),
});
export type ListQuery = InferType<typeof listQuerySchema>;

export const listMembersSchema = shape({
  memberIds: memberIds().min(1, 'Choose at least one person.').required(),
});

export const newSectionSchema = shape({ name: name().required() });

export const sectionChangesSchema = shape({
  name: name(),
  /** Its new place, from 0. */
  position: wholeNumber(0, LIST_LIMITS.sections),
});
export type SectionChanges = InferType<typeof sectionChangesSchema>;

export const listCopySchema = shape({
  name: name().required(),
  /** The day that takes the place of the list's earliest. */
  startOn: day().required(),
});
export type ListCopy = InferType<typeof listCopySchema>;

export const placeSchema = shape({
  /** Null for none. Left out, it is the section of `afterId`, or else the present one. */
  sectionId: id().nullable(),
  /** The to-do that it is to follow. Null puts it first; left out, it goes last. */
  afterId: id().nullable(),
});
export type Place = InferType<typeof placeSchema>;

/** Without a `listId`, the move is out of the to-do's list. */
export const sightQuerySchema = shape({ listId: id() });

/** Text that sorts a list into its order by hand. Rank 0 is for to-dos outside any section. */
export const positionOf = (sectionRank: number, orderKey: string) =>
  `${String(sectionRank).padStart(3, '0')} ${orderKey}`;

export const sectionRankIn = (sections: ListSection[], sectionId: string | null) =>
  sections.findIndex((section) => section.id === sectionId) + 1;

/** A position for a device to show a dropped to-do at, until the server has given the real one. */
export const provisionalPosition = (
  sections: ListSection[],
  sectionId: string | null,
  after: Pick<Todo, 'position'> | null,
) => (after ? `${after.position}!` : positionOf(sectionRankIn(sections, sectionId), ''));

export const listPath = (id: string) => `/todo-lists/${id}`;
