import { Refusal } from "../errors.js";

/** A cursor is the sort key of a page's last row. */
export const writeCursor = (sortKey) =>
  Buffer.from(JSON.stringify(sortKey)).toString("base64url");

/** The sort key, checked against `schema`, or null on a first page. */
export const readCursor = (cursor, schema) => {
  if (!cursor) return null;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, "base64url")));
  } catch {
    throw new Refusal(
      400,
      "bad_cursor",
      "That page is no longer there. Load the list again.",
    );
  }
};

/** Cuts rows fetched with `limit + 1` down to one page, and the cursor to the next. */
export const toPage = (rows, limit, sortKeyOf) => ({
  rows: rows.slice(0, limit),
  next: rows.length > limit ? writeCursor(sortKeyOf(rows[limit - 1])) : null,
});
