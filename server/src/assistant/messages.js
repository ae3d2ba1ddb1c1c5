import { KEPT_MESSAGES } from "@morselway/rules/assistant";
import { lockUser } from "../accounts/users.js";
import { readVenues } from "../venues/read.js";

// After this long, a question is about another meal.
const CONVERSATION_HOURS = 3;

const withVenues = async (context, rows) => {
  const venues = await readVenues(context, [
    ...new Set(rows.flatMap(({ venueIds }) => venueIds)),
  ]);
  const byId = new Map(venues.map((venue) => [venue.id, venue]));
  return rows.map((row) => ({
    ...row,
    id: String(row.id),
    at: row.at.toISOString(),
    venues: row.venueIds.flatMap((id, index) =>
      byId.has(id) ? { ...byId.get(id), reason: row.reasons[index] } : [],
    ),
  }));
};

export const readChat = async (context, userId) =>
  withVenues(
    context,
    await context.db.rows(
      "select * from chat_messages where user_id = $1 order by id",
      [userId],
    ),
  );

export const readRecentReply = async (context, userId) => {
  const rows = await context.db.rows(
    `select * from chat_messages
     where user_id = $1 and role = 'assistant' and at > $2::timestamptz - make_interval(hours => $3)
     order by id desc limit 1`,
    [userId, context.now(), CONVERSATION_HOURS],
  );
  return (await withVenues(context, rows))[0] ?? null;
};

/** Stores a question with its reply, forgets the oldest messages, and gives the reply. */
export const saveExchange = async (
  context,
  userId,
  { question, wishes, text, suggestions },
) => {
  const rows = await context.db.transaction(async (tx) => {
    // Taking turns keeps each reply next to its question.
    await lockUser(tx, userId);
    const saved = await tx.rows(
      `insert into chat_messages (user_id, at, role, text, venue_ids, reasons, wishes)
       values ($1, $2, 'user', $3, default, default, null), ($1, $2, 'assistant', $4, $5, $6, $7)
       returning *`,
      [
        userId,
        context.now(),
        question,
        text,
        suggestions.map(({ id }) => id),
        suggestions.map(({ reason }) => reason),
        wishes,
      ],
    );
    await tx.run(
      `delete from chat_messages
       where id in (select id from chat_messages where user_id = $1 order by id desc offset $2)`,
      [userId, KEPT_MESSAGES],
    );
    return saved;
  });
  return (await withVenues(context, rows)).at(-1);
};

export const clearChat = (db, userId) =>
  db.run("delete from chat_messages where user_id = $1", [userId]);
