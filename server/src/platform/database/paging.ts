import type { Page, PageQuery } from '@groupware/core/api';
import { DEFAULT_PAGE_SIZE } from '@groupware/core/api';
import { sql } from 'kysely';
import type { SelectQueryBuilder, SqlBool } from 'kysely';
import { invalidField } from '../errors';
import type { Scope } from '../work';

interface Order {
  /** Selected columns that are never null and are unique together, such as `['name', 'id']`. */
  by: string[];
  direction?: 'asc' | 'desc';
}

export const NEWEST_FIRST: Order = { by: ['id'], direction: 'desc' };

// Signed, so that its values always have the types of these columns.
const signed = ({ platform }: Scope, by: string[], position: string) =>
  `${position}.${platform.secrets.sign('cursor', position, ...by).slice(0, 16)}`;

/** A cursor past the row that has these values in the columns `by`. */
export const cursorAt = (scope: Scope, by: string[], values: unknown[]) =>
  signed(scope, by, Buffer.from(JSON.stringify(values)).toString('base64url'));

export const pageSize = ({ limit }: PageQuery) => Number(limit ?? DEFAULT_PAGE_SIZE);

/** The values of the columns `by` in the last row of the page before. */
export function readCursor(scope: Scope, by: string[], cursor: string) {
  const [position = ''] = cursor.split('.');
  if (cursor !== signed(scope, by, position))
    throw invalidField('cursor', 'This cursor is not valid.');
  return JSON.parse(Buffer.from(position, 'base64url').toString()) as unknown[];
}

/**
 * One page of a query. The cursor holds the last row's position, so a page costs the same at any
 * depth and rows that come or go between pages shift nothing.
 */
export async function paginate<Db, Table extends keyof Db, Row>(
  scope: Scope,
  query: SelectQueryBuilder<Db, Table, Row>,
  { by, direction = 'asc' }: Order,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const size = pageSize({ limit });
  const columns = by.map((column) => sql.ref(column));

  let page = columns.reduce((sorted, column) => sorted.orderBy(column, direction), query);
  if (cursor) {
    const values = readCursor(scope, by, cursor);
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    page = page.where(sql<SqlBool>`(${sql.join(columns)}) ${beyond} (${sql.join(values)})`);
  }

  const items = (await page.limit(size + 1).execute()) as Row[];
  if (items.splice(size).length === 0) return { items, nextCursor: null };
  const last = items[size - 1] as Record<string, unknown>;
  const values = by.map((column) => last[column.slice(column.indexOf('.') + 1)]);
  return { items, nextCursor: cursorAt(scope, by, values) };
}

export const mapPage = <Row, Item>(page: Page<Row>, present: (row: Row) => Item): Page<Item> => ({
  items: page.items.map(present),
  nextCursor: page.nextCursor,
});
