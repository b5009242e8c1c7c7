import { createTextSchema, idSchema, type Page, type PageQuery } from '@bus/contract';
import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import { z } from 'zod';
import { createValidationError } from '../errors';

/** Decodes the sort key of the previous page's last row. */
export function decodeCursor<SortKey>(cursor: string, sortKeySchema: z.ZodType<SortKey>): SortKey {
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createValidationError('cursor', 'must be a nextCursor value of this list');
  }
}

/** Builds a page from up to `limit + 1` rows. The extra row only shows that a next page exists. */
export function createPage<Row>(rows: Row[], limit: number, getSortKey: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) return { items, nextCursor: null };
  return { items, nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url') };
}

const nameSortKeySchema = z.tuple([createTextSchema(1, 200), idSchema]);

/** Reads one page of `query`, ordered by the `name` column of `table` without regard to letter case. */
export async function readPageByName<
  Tables,
  From extends keyof Tables & string,
  Row extends { id: string; name: string },
>(query: SelectQueryBuilder<Tables, From, Row>, table: From, page: PageQuery): Promise<Page<Row>> {
  const sortKey = sql`lower(${sql.ref(`${table}.name`)}), ${sql.ref(`${table}.id`)}`;
  let pageQuery = query.orderBy(sortKey).limit(page.limit + 1);
  if (page.cursor !== undefined) {
    const [name, id] = decodeCursor(page.cursor, nameSortKeySchema);
    pageQuery = pageQuery.where(sql<SqlBool>`(${sortKey}) > (lower(${name}), ${id})`);
  }
  const rows: Row[] = await pageQuery.execute();
  return createPage(rows, page.limit, (row) => [row.name, row.id]);
}

/** Matches `text` anywhere in `column`, ignoring letter case. `%` and `_` in `text` are literal. */
export function containsText(column: string, text: string): Expression<SqlBool> {
  return sql<SqlBool>`${sql.ref(column)} ilike ${`%${text.replace(/[\\%_]/g, '\\$&')}%`}`;
}
