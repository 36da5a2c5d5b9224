import type { Page } from '@swathline/domain/schemas/primitives';
import { z } from 'zod';
import { HttpError } from './errors';

export const PAGE_SIZE = 50;

export const numberKeySchema = z
  .string()
  .regex(/^\d{1,9}$/)
  .transform(Number);
export const timeKeySchema = z
  .string()
  .regex(/^-?\d{1,14}$/)
  .transform((text) => new Date(Math.max(0, Number(text))));

/** A cursor is the sort key of a page's last row, with its parts joined by underscores. */
export function parseCursor<Key>(
  cursor: string | undefined,
  keySchema: z.ZodType<Key>,
): Key | undefined {
  if (cursor === undefined) return undefined;
  const result = keySchema.safeParse(cursor.split('_'));
  if (!result.success)
    throw new HttpError(400, 'invalidInput', 'Use the nextCursor of the previous page (cursor)');
  return result.data;
}

/** `rows` is the result of a query limited to `pageSize + 1`. */
export function createPage<Row>(
  rows: Row[],
  getKey: (row: Row) => (string | number)[],
  pageSize = PAGE_SIZE,
): Page<Row> {
  const items = rows.slice(0, pageSize);
  return {
    items,
    nextCursor: rows.length > pageSize ? getKey(items[pageSize - 1]).join('_') : null,
  };
}

export function createSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
