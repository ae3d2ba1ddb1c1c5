import { hashSecret } from "../auth/keys.js";
import { Refusal } from "../errors.js";

// A limit is `{name, max, seconds, message}`. Its window opens with the first use.

// Subjects are addresses and account ids, so the table holds only a keyed hash.
const counterKey = ({ settings }, limit, subject) =>
  hashSecret(settings, `${limit.name}\n${subject}`);

const overLimit = ({ message }, retryAfterSeconds) =>
  new Refusal(429, "too_many_requests", message, { retryAfterSeconds });

/** Counts one use if the limit allows it, and says whether it did. */
export const trySpend = async (context, limit, subject) => {
  const counted = await context.db.run(
    `insert into rate_counters as counter (key, used, resets_at)
     select $1, 1, $2::timestamptz + make_interval(secs => $3) where $4 > 0
     on conflict (key) do update set
       used = case when counter.resets_at <= $2 then 1 else counter.used + 1 end,
       resets_at = case when counter.resets_at <= $2 then excluded.resets_at else counter.resets_at end
     where counter.resets_at <= $2 or counter.used < $4`,
    [
      counterKey(context, limit, subject),
      context.now(),
      limit.seconds,
      limit.max,
    ],
  );
  return counted === 1;
};

/** Counts one use, or refuses with the limit's message. */
export const spend = async (context, limit, subject) => {
  if (await trySpend(context, limit, subject)) return;
  const counter = await context.db.row(
    "select resets_at from rate_counters where key = $1",
    [counterKey(context, limit, subject)],
  );
  const retryAfterSeconds = counter
    ? Math.ceil((counter.resetsAt - context.now()) / 1000)
    : limit.seconds;
  throw overLimit(limit, retryAfterSeconds);
};

/** Gives back a use that came to nothing. */
export const refund = (context, limit, subject) =>
  context.db.run(
    "update rate_counters set used = used - 1 where key = $1 and used > 0",
    [counterKey(context, limit, subject)],
  );

/** Like `spend`, but each use lapses by itself, so the limit holds over any span. Returns how to refund it. */
export const spendRolling = async (context, limit, subject) => {
  for (let place = 0; place < limit.max; place += 1) {
    const oneUse = { ...limit, name: `${limit.name} ${place}`, max: 1 };
    if (await trySpend(context, oneUse, subject)) {
      const key = counterKey(context, oneUse, subject);
      return () =>
        context.db.run("delete from rate_counters where key = $1", [key]);
    }
  }
  throw overLimit(limit);
};

export const forgetLapsedCounters = ({ db, now }) =>
  db.run("delete from rate_counters where resets_at <= $1", [now()]);
