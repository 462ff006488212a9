import { sql } from 'kysely';
import type { SqlBool } from 'kysely';
import { searchWords } from '../../../platform/database';

/** As many as a JavaScript number holds exactly. */
const BITS = 53;

/**
 * A Bloom filter of the pairs of letters in folded words. It is part of the lists' indexes, so a
 * search passes over most to-dos without reading them. It is stored: changing it needs a migration.
 */
export function searchBitsOf(words: string[]) {
  const bits = new Set<number>();
  for (const word of words) {
    for (let at = 1; at < word.length && bits.size < BITS; at++) {
      bits.add((word.charCodeAt(at - 1) * 31 + word.charCodeAt(at)) % BITS);
    }
  }
  return [...bits].reduce((sum, bit) => sum + 2 ** bit, 0);
}

/** True for every to-do that matches a search, and for few others. */
export function mayMatch(search: string) {
  const wanted = searchBitsOf(searchWords(search));
  return sql<SqlBool>`("searchBits" & ${wanted}) = ${wanted}`;
}
