import type { InferType } from 'yup';
import { pageFields } from '../api';
import type { Instant } from '../time';
import { choice, filledText, shape } from '../validation';

export const SEARCH_KINDS = ['todo', 'message', 'mail', 'post', 'file', 'event', 'person'] as const;
export type SearchKind = (typeof SEARCH_KINDS)[number];

export const searchQuerySchema = shape({
  ...pageFields,
  q: filledText(200).required(),
  kind: choice(SEARCH_KINDS),
});
export type SearchQuery = InferType<typeof searchQuerySchema>;

export interface SearchHit {
  kind: SearchKind;
  id: string;
  title: string;
  /** Plain text from around the first match. */
  excerpt: string;
  /** The record's address in the app. */
  link: string;
  /** When it was written, or when an event starts: only a day, if it lasts all day. A person has none. */
  when: Instant | null;
}
