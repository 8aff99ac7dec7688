import { sql } from 'kysely';
import { z } from 'zod';
import { id, instant } from '@screen-park-golf/domain/schemas/fields';

const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 100;

function decodeCursor(cursor, context) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    context.addIssue({ code: 'custom', message: 'is not a cursor from this list' });
    return z.NEVER;
  }
}

/**
 * The query string of a paged list. `cursor` is parsed to the sort key of the last row sent.
 * @param {z.ZodType} sortKey the schema of that key
 */
export const pageQuery = (sortKey) =>
  z.object({
    cursor: z.string().max(400).transform(decodeCursor).pipe(sortKey).optional(),
    limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  });

/** The query string of a list that `fetchPageByTime` pages. */
export const timePageQuery = pageQuery(z.tuple([instant, id]));

/** As `timePageQuery`, with a `view`. The first is the default. */
export const viewQuery = (views) => timePageQuery.extend({ view: z.enum(views).default(views[0]) });

/** The response schema of a list. */
export const listOf = (item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

/**
 * Runs a sorted query for one page.
 * @param {object} query a Kysely select, already ordered and filtered by the cursor
 * @param {(row: object) => unknown} sortKeyOf
 */
export async function fetchPage(query, limit, sortKeyOf) {
  const rows = await query.limit(limit + 1).execute();
  const items = rows.slice(0, limit);
  const nextCursor =
    rows.length > limit
      ? Buffer.from(JSON.stringify(sortKeyOf(items.at(-1)))).toString('base64url')
      : null;
  return { items, nextCursor };
}

/**
 * Sorts a query by a time and then an id, and runs it for the page after the cursor.
 * @param {[string, string]} columns the time's and the id's, both selected under their own names
 * @param {'asc' | 'desc'} direction
 * @param {{cursor?: [Date, string], limit: number}} page as parsed by `timePageQuery`
 */
export function fetchPageByTime(query, columns, direction, { cursor, limit }) {
  const sortKey = sql`(${sql.join(columns.map((column) => sql.ref(column)))})`;
  const rest = cursor
    ? query.where(sortKey, direction === 'asc' ? '>' : '<', sql`(${sql.join(cursor)})`)
    : query;
  const sorted = rest.orderBy(columns[0], direction).orderBy(columns[1], direction);
  return fetchPage(sorted, limit, (row) => columns.map((column) => row[column.split('.').at(-1)]));
}
