import { publicName } from "@morselway/rules/accounts/user";
import { wallClock } from "@morselway/rules/venues/clock";
import * as z from "zod";
import { readCursor, toPage } from "../database/cursor.js";
import { readBusiness } from "./businesses.js";

const sortKey = z.tuple([z.iso.datetime().pipe(z.coerce.date()), z.uuid()]);

const pageOfRedemptions = async (db, where, values, { limit, cursor }) => {
  const [at, id] = readCursor(cursor, sortKey) ?? ["infinity", null];
  const last = values.length;
  const [found, { total }] = await Promise.all([
    db.rows(
      `select used.id, used.perk_text, used.venue_day, used.at, users.display_name,
         venues.id as venue_id, venues.name as venue_name
       from redemptions used
       join users on users.id = used.user_id
       join member_businesses business on business.id = used.business_id
       join venues on venues.id = business.venue_id
       where ${where} and (used.at, used.id) < ($${last + 1}, $${last + 2})
       order by used.at desc, used.id desc limit $${last + 3}`,
      [...values, at, id, limit + 1],
    ),
    db.row(`select count(*) as total from redemptions where ${where}`, values),
  ]);
  const { rows, next } = toPage(found, limit, (row) => [row.at, row.id]);
  const redemptions = rows.map((row) => ({
    ...row,
    displayName: publicName(row.displayName),
  }));
  return { redemptions, total, next };
};

export const readPerkHistory = ({ db }, user, page) =>
  pageOfRedemptions(db, "user_id = $1", [user.id], page);

export const readToday = async (context, staff, page) => {
  const business = await readBusiness(context, staff.staffBusinessId);
  const today = wallClock(business.venue, context.now()).date;
  const redeemed = await pageOfRedemptions(
    context.db,
    "business_id = $1 and venue_day = $2",
    [business.id, today],
    page,
  );
  return { business, ...redeemed };
};
