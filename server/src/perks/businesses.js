import * as z from "zod";
import { readCursor, toPage } from "../database/cursor.js";
import { Refusal } from "../errors.js";
import { readVenue, readVenues } from "../venues/read.js";
import { holdsWords } from "../venues/searchText.js";

const WITH_STAFF = `business.*, (
  select coalesce(json_agg(json_build_object(
    'id', users.id, 'email', email, 'displayName', display_name) order by email), '[]')
  from users where staff_business_id = business.id
) as staff`;

const withVenues = async (context, businesses) => {
  const ids = businesses.map(({ venueId }) => venueId);
  const venues = await readVenues(context, ids);
  return businesses.map((business, at) => ({ ...business, venue: venues[at] }));
};

// Lists of venues show the perk without a join.
const showPerkOnVenue = (tx, id) =>
  tx.run(
    `update venues set perk = case when business.active then business.perk_text end
     from member_businesses business where business.id = $1 and venues.id = business.venue_id`,
    [id],
  );

export const readBusiness = async (context, id) => {
  const rows = await context.db.rows(
    `select ${WITH_STAFF} from member_businesses business where id = $1`,
    [id],
  );
  const [business] = await withVenues(context, rows);
  if (business) return business;
  throw new Refusal(
    404,
    "business_not_found",
    "We can't find that member business.",
  );
};

/** The newest first, paused ones included. */
export const listBusinesses = async (context, { q, limit, cursor }) => {
  const values = [readCursor(cursor, z.int()), limit + 1];
  const bind = (value) => `$${values.push(value)}`;
  const holdsQuery = q && holdsWords(q, bind);
  // As a join, a rare word would be sought among all venues, not only the members.
  const isSought = `case when active
    then venue_id in (select id from venues where perk is not null and ${holdsQuery})
    else (select ${holdsQuery} from venues where id = business.venue_id) end`;
  const found = await context.db.rows(
    `select ${WITH_STAFF} from member_businesses business
     where ($1::bigint is null or join_number < $1)
       and ${q ? isSought : "true"}
     order by join_number desc limit $2`,
    values,
  );
  const { rows, next } = toPage(found, limit, (row) => row.joinNumber);
  return { businesses: await withVenues(context, rows), next };
};

export const addBusiness = async (context, input) => {
  const venue = await readVenue(context, input.venueId);
  if (venue.status === "closed_for_good")
    throw new Refusal(
      409,
      "venue_closed",
      `${venue.name} has closed for good.`,
    );

  const id = await context.db.transaction(async (tx) => {
    // Alert cursors skip nothing only if join numbers are committed in order.
    await tx.run("select pg_advisory_xact_lock(hashtext('member joins'))");
    const added = await tx.row(
      `insert into member_businesses (venue_id, perk_text, perk_limit_per_day, joined_at)
       values ($1, $2, $3, $4) on conflict (venue_id) do nothing returning id`,
      [venue.id, input.perkText, input.perkLimitPerDay, context.now()],
    );
    if (!added)
      throw new Refusal(
        409,
        "already_member",
        `${venue.name} is already a member.`,
      );
    await showPerkOnVenue(tx, added.id);
    return added.id;
  });
  return readBusiness(context, id);
};

export const changeBusiness = async (context, id, changes) => {
  await context.db.transaction(async (tx) => {
    await tx.run(
      `update member_businesses set perk_text = coalesce($2, perk_text),
         perk_limit_per_day = coalesce($3, perk_limit_per_day), active = coalesce($4, active)
       where id = $1`,
      [id, changes.perkText, changes.perkLimitPerDay, changes.active],
    );
    await showPerkOnVenue(tx, id);
  });
  return readBusiness(context, id);
};
