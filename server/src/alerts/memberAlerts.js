import {
  announceMembers,
  MEMBERS_NAMED_IN_ALERT,
} from "@morselway/rules/perks/alerts";
import { noLongerThere } from "../errors.js";

// A new phone has no cursor, and shouldn't hear last year's news.
const NEWS_DAYS = 14;

/** `pushEndpoint` is an opaque id. It is stored, and never contacted. */
export const saveSubscription = async (
  { db, now },
  userId,
  { memberAlerts, pushEndpoint },
) => {
  const saved = await db.row(
    `update users set
       member_alerts = $2,
       push_endpoint = case when $2 then coalesce($3, push_endpoint) end,
       alerts_since = case when $2 then coalesce(alerts_since, $4) end
     where id = $1 returning member_alerts, push_endpoint`,
    [userId, memberAlerts, pushEndpoint, now()],
  );
  if (!saved) throw noLongerThere();
  return saved;
};

/** The phone keeps the cursor, so an answer that is lost on the way loses no alert. */
export const readAlert = async ({ db, now }, user, cursor) => {
  if (!user.memberAlerts) return { alert: null, cursor };

  const members = await db.rows(
    `select business.join_number, business.venue_id, business.perk_text,
       venues.name, venues.city, count(*) over () as total
     from member_businesses business join venues on venues.id = business.venue_id
     where business.join_number > $1 and business.active and venues.status <> 'closed_for_good'
       and business.joined_at >= greatest($2, $3::timestamptz - make_interval(days => $4))
     order by business.join_number desc limit $5`,
    [cursor, user.alertsSince, now(), NEWS_DAYS, MEMBERS_NAMED_IN_ALERT],
  );
  if (members.length === 0) return { alert: null, cursor };

  const [{ joinNumber, total }] = members;
  return { alert: announceMembers(members, total), cursor: joinNumber };
};
