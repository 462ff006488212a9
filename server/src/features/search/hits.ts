import { DEFAULT_PAGE_SIZE } from '@groupware/core/api';
import type { Page } from '@groupware/core/api';
import { SEARCH_KINDS } from '@groupware/core/search';
import type { SearchHit, SearchKind, SearchQuery } from '@groupware/core/search';
import { searchWords } from '../../platform/database';
import { cursorAt, readCursor } from '../../platform/database/paging';
import type { Match, Searchable } from '../../platform/searchable';
import type { Acting, Scope } from '../../platform/work';
import { searchableEvents } from '../calendar';
import { searchableMessages } from '../chat';
import { searchablePosts } from '../feed';
import { searchableFiles } from '../files';
import { searchableMail } from '../mail';
import { searchablePeople } from '../people';
import { searchableTodos } from '../todos';
import { excerptAround } from './excerpt';

const SOURCES: Record<SearchKind, Searchable> = {
  todo: searchableTodos,
  message: searchableMessages,
  mail: searchableMail,
  post: searchablePosts,
  file: searchableFiles,
  event: searchableEvents,
  person: searchablePeople,
};

type Found = Match & { kind: SearchKind };

const POSITION = ['at', 'id'];

const newestFirst = (a: Match, b: Match) =>
  b.at - a.at || Number(b.id > a.id) - Number(b.id < a.id);

export async function findHits(scope: Acting<Scope>, query: SearchQuery): Promise<Page<SearchHit>> {
  const size = Number(query.limit ?? DEFAULT_PAGE_SIZE);
  // A search of accents alone folds to nothing, which every text would hold.
  const found = searchWords(query.q).some(Boolean) ? await newest(scope, query, size + 1) : [];
  const last = found.splice(size).length > 0 ? found.at(-1) : undefined;
  return {
    items: await describe(scope, found, query.q),
    nextCursor: last ? cursorAt(scope, POSITION, [last.at, last.id]) : null,
  };
}

/** The newest `count` matches past the cursor. */
async function newest(scope: Acting<Scope>, { q, kind: only, cursor }: SearchQuery, count: number) {
  const [at, id] = cursor ? readCursor(scope, POSITION, cursor) : [Infinity, ''];
  const shownLast = { at, id } as Match;
  let kept: Found[] = [];
  const isWanted = (moment: number) => moment >= (kept[count - 1]?.at ?? 0);

  for (const kind of only ? [only] : SEARCH_KINDS) {
    for (const range of await SOURCES[kind].ranges(scope, q)) {
      for await (const matches of range(isWanted)) {
        const added = matches
          .filter((match) => isWanted(match.at) && newestFirst(shownLast, match) < 0)
          .filter((match) => !kept.some((earlier) => earlier.id === match.id))
          .map((match) => ({ ...match, kind }));
        kept = [...kept, ...added].sort(newestFirst).slice(0, count);
      }
    }
  }
  return kept;
}

async function describe(scope: Acting<Scope>, found: Found[], search: string) {
  const hits = new Map<string, SearchHit>();
  for (const kind of new Set(found.map((match) => match.kind))) {
    const ids = found.filter((match) => match.kind === kind).map(({ id }) => id);
    for (const { text, ...hit } of await SOURCES[kind].describe(scope, ids)) {
      hits.set(hit.id, { kind, ...hit, excerpt: excerptAround(text, search) });
    }
  }
  return found.flatMap(({ id }) => hits.get(id) ?? []);
}
