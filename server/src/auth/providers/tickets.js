import { hashSecret, randomToken } from "../keys.js";

const hashTicket = (settings, kind, ticket) =>
  hashSecret(settings, `${kind} ${ticket}`);

export const issueTicket = async (
  { db, settings, now },
  kind,
  { userId, ...contents } = {},
) => {
  const ticket = randomToken();
  await db.run(
    `insert into sign_in_tickets (hash, user_id, contents, expires_at)
     values ($1, $2, $3, $4::timestamptz + interval '10 minutes')`,
    [hashTicket(settings, kind, ticket), userId, contents, now()],
  );
  return ticket;
};

/** What the ticket was issued with, once. After that, null. */
export const takeTicket = async ({ db, settings, now }, kind, ticket) => {
  const row = await db.row(
    "delete from sign_in_tickets where hash = $1 and expires_at > $2 returning user_id, contents",
    [hashTicket(settings, kind, ticket), now()],
  );
  return row && { userId: row.userId, ...row.contents };
};
