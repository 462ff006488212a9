import { sql } from 'kysely';
import type { Expression, SelectQueryBuilder, SqlBool } from 'kysely';
import { equalsUnindexed, inBatches, searchWords } from '../../platform/database';
import type { Db, Tables } from '../../platform/database';
import type { Acting, Scope, Work } from '../../platform/work';
import { phrasesOf } from './searchPhrases';

// A search matches anywhere in a word, which no index of whole words serves. So every ending of
// every word is stored: what a word contains is the start of one of its endings.

const TERM_LENGTH = 16;
const AFTER_ALL = '\u{10ffff}'.repeat(TERM_LENGTH);

/** With more hits than this, reading people in order fills a page sooner. */
const MAX_HITS = 200;

const termAt = (letters: string[], start: number) =>
  letters.slice(start, start + TERM_LENGTH).join('');

function termsOf(foldedTexts: string[]) {
  const words = new Set(foldedTexts.flatMap((text) => text.split(/\s+/)));
  return new Set(
    [...words].flatMap((word) => [...word].map((_, start, letters) => termAt(letters, start))),
  );
}

/** Follows a change to the folded texts by which a person or a department is found. */
export async function indexTexts(
  { db }: Work,
  subjectId: string,
  before: string[],
  after: string[],
) {
  if (before.join('\n') === after.join('\n')) return;
  const [had, has] = [termsOf(before), termsOf(after)];
  for (const terms of inBatches([...had].filter((term) => !has.has(term)))) {
    await db
      .deleteFrom('searchTerms')
      .where('term', 'in', terms)
      .where('subjectId', '=', subjectId)
      .execute();
  }
  for (const terms of inBatches([...has].filter((term) => !had.has(term)))) {
    const rows = terms.map((term) => ({ term, subjectId }));
    await db.insertInto('searchTerms').values(rows).execute();
  }
}

const longestWord = (text: string) =>
  searchWords(text).sort((a, b) => b.length - a.length)[0] ?? '';

/** The ids of some departments, and of all those under them. */
export const withSubdepartments = (
  db: Db,
  tops: SelectQueryBuilder<Tables, 'departments', { id: string }>,
) =>
  db
    .withRecursive('tree(id)', (recursing) =>
      tops.union(
        recursing
          .selectFrom('departments')
          .innerJoin('tree', 'tree.id', 'departments.parentId')
          .select('departments.id'),
      ),
    )
    .selectFrom('tree')
    .select('tree.id');

/**
 * A condition on `users` that an index serves, and that everyone who matches a search meets. There
 * is none where many may match.
 */
export async function fewWhoMayMatch({ db }: Scope, search = '') {
  const [longest] = phrasesOf(search)
    .map(({ spellings, numbers }) => [...spellings.map(longestWord), ...numbers])
    .sort(([a = ''], [b = '']) => b.length - a.length);
  if (!longest) return undefined;
  const hits = await db
    .selectFrom('searchTerms')
    .select('subjectId')
    .where(({ or, between }) =>
      or(
        longest
          .map((word) => termAt([...word], 0))
          .map((term) => between('term', term, term + AFTER_ALL)),
      ),
    )
    .limit(MAX_HITS + 1)
    .execute();
  if (hits.length > MAX_HITS) return undefined;
  // A list may not be empty, and no id is.
  const ids = ['', ...new Set(hits.map(({ subjectId }) => subjectId))];
  const tops = db.selectFrom('departments').select('id').where('id', 'in', ids);
  const departments = await withSubdepartments(db, tops).execute();
  if (departments.length > MAX_HITS) return undefined;
  const departmentIds = sql.join(['', ...departments.map(({ id }) => id)]);
  return sql<SqlBool>`(users.id in (${sql.join(ids)}) or users."departmentId" in (${departmentIds}))`;
}

/** Confines `users` to the caller's workspace, and there to `few` if that is given. */
export const colleaguesAmong = ({ actor }: Acting<Scope>, few: Expression<SqlBool> | undefined) =>
  few
    ? sql<SqlBool>`${few} and ${equalsUnindexed('users.workspaceId', actor.workspaceId)}`
    : sql<SqlBool>`users."workspaceId" = ${actor.workspaceId}`;
