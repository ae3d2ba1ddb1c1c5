import { DAY_SECONDS } from "@morselway/rules/venues/clock";
import { clientOf } from "../auth/clientOf.js";
import { hashSecret } from "../auth/keys.js";
import { refund, trySpend } from "../system/rateLimit.js";

const SHARES_IN_BUDGET = 4;
const BUDGET_SETTINGS = {
  places: "PLACES_DAILY_CALLS",
  photos: "PLACES_DAILY_PHOTOS",
};

const PAUSE_SECONDS = 30;
// A bad key or a spent quota won't mend soon.
const PAUSE_SECONDS_BY_STATUS = { 401: 900, 403: 900, 429: 900 };

/** Whose share of the budget a request spends. Jobs carry it, so it is too short to name anyone. */
export const shareOf = ({ settings }, request) =>
  hashSecret(settings, clientOf(request)).readUInt16BE();

const isPaused = ({ db, now }, kind) =>
  db.row("select from place_pauses where kind = $1 and ends_at > $2", [
    kind,
    now(),
  ]);

const pause = ({ db, now }, kind, seconds) =>
  db.run(
    `insert into place_pauses values ($1, $2::timestamptz + make_interval(secs => $3))
     on conflict (kind) do update set ends_at = greatest(place_pauses.ends_at, excluded.ends_at)`,
    [kind, now(), seconds],
  );

const trySpendCall = async (context, kind, share) => {
  const max = context.settings[BUDGET_SETTINGS[kind]];
  const whole = { name: `provider ${kind}`, max, seconds: DAY_SECONDS };
  const part = { ...whole, max: Math.ceil(max / SHARES_IN_BUDGET) };
  if (!(await trySpend(context, part, share))) return false;
  if (await trySpend(context, whole, "everyone")) return true;
  await refund(context, part, share);
  await pause(context, kind, PAUSE_SECONDS);
  context.log.warn(`${BUDGET_SETTINGS[kind]} is used up for today`);
  return false;
};

/** Makes one paid call for "places" or "photos". Gives `{answer}`, or null if it can't be had now. */
export const callProvider = async (context, { kind, share }, call) => {
  if (await isPaused(context, kind)) return null;
  if (!(await trySpendCall(context, kind, share))) return null;
  try {
    return { answer: await call(context.places) };
  } catch ({ name, status, cause }) {
    // The message stays out of the log: it may quote the reply, and the reply our key.
    context.log.warn(
      { kind, status, reason: cause?.code ?? name },
      "The place provider failed",
    );
    await pause(
      context,
      kind,
      PAUSE_SECONDS_BY_STATUS[status] ?? PAUSE_SECONDS,
    );
    return null;
  }
};
