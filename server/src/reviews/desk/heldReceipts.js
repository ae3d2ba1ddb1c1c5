import { publicName } from "@morselway/rules/accounts/user";
import * as z from "zod";
import { readCursor, toPage } from "../../database/cursor.js";
import { HOLDS } from "../verification/holds.js";
import { noSuchReceipt } from "./refusals.js";

const IS_HELD = "decided_at is null and holds is not null";

const JUDGED_RECEIPTS = `
  select receipts.id, submitted_at, holds, reading -> 'lines' as lines, printed_name, printed_tax_number,
    review_id, user_id, venue_id, food, service, value, text, reviews.tags, reviews.status,
    receipt_date, submitted_on, users.display_name,
    venues.name, venues.address, venues.tax_number, venues.receipt_names
  from receipts
  join reviews on reviews.id = review_id
  join users on users.id = user_id
  join venues on venues.id = venue_id
  where holds is not null`;

const queuePosition = z.tuple([z.int().min(0).max(1e14), z.uuid()]);

const toHeldReceipt = (row, editor) => ({
  ...row,
  receiptPath: `/editor/receipts/${row.id}/image`,
  submittedAt: row.submittedAt.toISOString(),
  holds: row.holds.map((id) => ({ id, text: HOLDS[id] })),
  lines: row.lines ?? [],
  review: {
    ...row,
    id: row.reviewId,
    authorName: publicName(row.displayName),
    mine: row.userId === editor.id,
  },
  venue: { ...row, id: row.venueId },
});

export const listHeldReceipts = async (db, editor, { cursor, limit }) => {
  const [afterTime, afterId] = readCursor(cursor, queuePosition) ?? [0, null];
  const { rows, next } = toPage(
    await db.rows(
      `${JUDGED_RECEIPTS} and ${IS_HELD} and (submitted_at, receipts.id) > ($1, $2)
       order by submitted_at, receipts.id limit $3`,
      [new Date(afterTime), afterId, limit + 1],
    ),
    limit,
    (row) => [row.submittedAt.getTime(), row.id],
  );
  return { receipts: rows.map((row) => toHeldReceipt(row, editor)), next };
};

export const countHeldReceipts = async (db) =>
  (await db.row(`select count(*) from receipts where ${IS_HELD}`)).count;

export const readReceipt = async (db, editor, id) => {
  const row = await db.row(`${JUDGED_RECEIPTS} and receipts.id = $1`, [id]);
  if (!row) throw noSuchReceipt();
  return toHeldReceipt(row, editor);
};

export const readReceiptImage = async (db, id) => {
  const row = await db.row("select image from receipts where id = $1", [id]);
  if (!row) throw noSuchReceipt();
  return row.image;
};
