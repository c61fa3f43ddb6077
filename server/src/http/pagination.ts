import type { Page } from "@remada/core/api/endpoint";
import { createFieldError } from "@remada/core/errors";
import { z } from "zod";

export const PAGE_SIZE = 50;

export const sequenceCursorSchema = z.int().min(1);

export function decodeCursor<Key>(schema: z.ZodType<Key>, cursor?: string): Key | undefined {
  if (cursor === undefined) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw createFieldError("cursor", "invalid_value");
  }
}

/** Builds a page from a query whose limit is `pageSize` + 1. */
export function toPage<Item>(
  rows: Item[],
  getSortKey: (item: Item) => unknown,
  pageSize: number = PAGE_SIZE,
): Page<Item> {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  if (rows.length <= pageSize || lastItem === undefined) return { items, next_cursor: null };
  const nextCursor = Buffer.from(JSON.stringify(getSortKey(lastItem))).toString("base64url");
  return { items, next_cursor: nextCursor };
}
