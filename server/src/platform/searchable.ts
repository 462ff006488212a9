import { setImmediate } from 'node:timers/promises';
import type { SearchHit } from '@groupware/core/search';
import { sql } from 'kysely';
import type { Expression, SelectQueryBuilder, SqlBool } from 'kysely';
import { momentOfId } from './ids';
import type { Acting, Scope } from './work';

/** What a feature gives the one search. Both parts go through the feature's own access rules. */
export interface Searchable {
  /** Between them, they hold every record that the caller may see. They may overlap. */
  ranges(scope: Acting<Scope>, search: string): Range[] | Promise<Range[]>;
  /** Leaves out what has gone since. The excerpt is cut from `text`. */
  describe(scope: Acting<Scope>, ids: string[]): Promise<Described[]>;
}

export type Described = Omit<SearchHit, 'kind' | 'excerpt'> & { text: string };

export interface Match {
  id: string;
  at: number;
}

/** Gives the matches of one slice after another, for as long as older ones are wanted. */
export type Range = (isWanted: (at: number) => boolean) => AsyncIterable<Match[]>;

interface Walk {
  /** The columns that follow the range's own in its index. They are unique together. */
  by: string[];
  /** They rise with time, so the walk can end early. */
  isChronological?: true;
  matches: Expression<SqlBool>;
  /** The most characters that one row may have to be searched for. */
  longestText: number;
}

/** SQLite reads on the server's one thread, and takes some tens of milliseconds over this much. */
const SLICE_CHARACTERS = 4_000_000;
const MAX_SLICE_ROWS = 2000;
/** Slices start small, since a common word fills a page from the first few rows. */
const FIRST_SLICE_ROWS = 64;

/** Without an `at`, a row is as old as its id. */
type Dated = { id: string; at?: number };
const toMatch = ({ id, at = momentOfId(id) }: Dated): Match => ({ id, at });

/** `rows` must be one range of an index; every other condition belongs in `matches`. */
export function rangeOf<Db, Table extends keyof Db>(
  rows: SelectQueryBuilder<Db, Table, Dated>,
  { by, isChronological, matches, longestText }: Walk,
): Range {
  const columns = by.map((column) => sql.ref(column));
  const compared = (operator: '<' | '>=', row: Record<string, unknown>) => {
    const position = sql.join(by.map((_, index) => row[`by${index}`]));
    return sql<SqlBool>`(${sql.join(columns)}) ${sql.raw(operator)} (${position})`;
  };
  const maxRows = Math.min(MAX_SLICE_ROWS, Math.ceil(SLICE_CHARACTERS / longestText));

  return async function* (isWanted) {
    let rest = rows;
    for (let size = Math.min(FIRST_SLICE_ROWS, maxRows); ; size = Math.min(size * 4, maxRows)) {
      const last = await columns
        .reduce((sorted, column) => sorted.orderBy(column, 'desc'), rest)
        .select(columns.map((column, index) => column.as(`by${index}`)))
        .limit(1)
        .offset(size - 1)
        .executeTakeFirst();
      const slice = last ? rest.where(compared('>=', last)) : rest;
      yield (await slice.where(matches).execute()).map(toMatch);
      await setImmediate();
      if (!last || (isChronological && !isWanted(toMatch(last).at))) return;
      rest = rows.where(compared('<', last));
    }
  };
}
