import { sql } from 'kysely';
import type { Expression, SqlBool } from 'kysely';
import { equalsUnindexed, inBatches, searchWords } from '../../platform/database';
import type { Acting, Scope, Work } from '../../platform/work';
import { digitsOf, looksDialled } from './phoneNumbers';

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

/**
 * A condition on `users` that an index serves, and that everyone who matches a search meets. There
 * is none where many may match.
 */
export async function fewWhoMayMatch({ db }: Scope, search = '') {
  const [longest] = searchWords(search).sort((a, b) => b.length - a.length);
  if (!longest) return undefined;
  const spellings = looksDialled(longest) ? [longest, digitsOf(longest)] : [longest];
  const hits = await db
    .selectFrom('searchTerms')
    .select('subjectId')
    .where(({ or, between }) =>
      or(
        spellings
          .map((word) => termAt([...word], 0))
          .map((term) => between('term', term, term + AFTER_ALL)),
      ),
    )
    .limit(MAX_HITS + 1)
    .execute();
  if (hits.length > MAX_HITS) return undefined;
  // A list may not be empty, and no id is.
  const ids = sql.join(['', ...new Set(hits.map(({ subjectId }) => subjectId))]);
  return sql<SqlBool>`(users.id in (${ids}) or users."departmentId" in (${ids}))`;
}

/** Confines `users` to the caller's workspace, and there to `few` if that is given. */
export const colleaguesAmong = ({ actor }: Acting<Scope>, few: Expression<SqlBool> | undefined) =>
  few
    ? sql<SqlBool>`${few} and ${equalsUnindexed('users.workspaceId', actor.workspaceId)}`
    : sql<SqlBool>`users."workspaceId" = ${actor.workspaceId}`;
