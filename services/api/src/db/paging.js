import { ValidationError } from '../httpError.js';

const DATA_EXCEPTION_CLASS = '22';
const INVALID_CURSOR_MESSAGE = 'querystring/cursor must be a nextCursor of this list';

function encodeCursor(sortValues) {
  return Buffer.from(sortValues.join(',')).toString('base64url');
}

function skipToCursor(query, { sortColumns, direction, cursor }) {
  const sortValues = Buffer.from(cursor, 'base64url').toString().split(',');
  if (sortValues.length !== sortColumns.length) throw new ValidationError(INVALID_CURSOR_MESSAGE);
  const operator = direction === 'desc' ? '<' : '>';
  const placeholders = sortValues.map(() => '?').join(', ');
  query.whereRaw(`(??) ${operator} (${placeholders})`, [sortColumns, ...sortValues]);
}

/**
 * Runs `query` with keyset pagination and resolves to `{ rows, nextCursor }`. `sortColumns` must
 * identify a row and match an index, so that the cost of a page is independent of the row count.
 */
export async function fetchPage(query, { sortColumns, direction = 'desc', cursor, limit }) {
  // JSON preserves a timestamp's microseconds, which a Date would truncate.
  query.select(query.client.raw('json_build_array(??) AS sort_values', [sortColumns]));
  query.orderBy(sortColumns.map(column => ({ column, order: direction }))).limit(limit + 1);
  if (cursor) skipToCursor(query, { sortColumns, direction, cursor });

  try {
    const rows = await query;
    const nextCursor = rows.length > limit ? encodeCursor(rows[limit - 1].sortValues) : null;
    return { rows: rows.slice(0, limit), nextCursor };
  } catch (error) {
    if (!cursor || !error.code?.startsWith(DATA_EXCEPTION_CLASS)) throw error;
    throw new ValidationError(INVALID_CURSOR_MESSAGE);
  }
}
