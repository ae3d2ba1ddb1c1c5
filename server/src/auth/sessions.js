import { DAY_MS } from "@morselway/rules/venues/clock";
import { jwtVerify, SignJWT } from "jose";
import { Refusal } from "../errors.js";
import { keyFor } from "./keys.js";

const IDLE_LIMIT_MS = 60 * DAY_MS;

const sessionEnded = () =>
  new Refusal(401, "session_ended", "Your session has ended. Sign in again.");

// The account's other devices learn of a deletion this way, and drop its data too.
const whyEnded = async (db, userId) =>
  (await db.row("select 1 from users where id = $1", [userId]))
    ? sessionEnded()
    : new Refusal(401, "account_deleted", "This account was deleted.");

const nextExpiry = ({ now }) => new Date(now().getTime() + IDLE_LIMIT_MS);

const signSession = ({ settings, now }, session) =>
  new SignJWT({ sid: session.id })
    .setProtectedHeader({ alg: "HS256" })
    .setSubject(session.userId)
    .setIssuedAt(now())
    .setExpirationTime(session.expiresAt)
    .sign(keyFor(settings, "session"));

export const startSession = async (context, userId) =>
  signSession(
    context,
    await context.db.row(
      "insert into sessions (user_id, expires_at) values ($1, $2) returning *",
      [userId, nextExpiry(context)],
    ),
  );

export const renewSession = async (context, sessionId) => {
  const session = await context.db.row(
    "update sessions set expires_at = $2 where id = $1 returning *",
    [sessionId, nextExpiry(context)],
  );
  if (!session) throw sessionEnded();
  return signSession(context, session);
};

/** The user is read afresh, so sign-out, deletion and a new role count at once. */
export const readSession = async ({ db, settings, now }, token) => {
  const { payload } = await jwtVerify(token, keyFor(settings, "session"), {
    algorithms: ["HS256"],
    currentDate: now(),
  }).catch(() => {
    throw sessionEnded();
  });
  const user = await db.row(
    "select users.* from sessions join users on users.id = sessions.user_id where sessions.id = $1",
    [payload.sid],
  );
  if (!user) throw await whyEnded(db, payload.sub);
  return { user, sessionId: payload.sid };
};

export const endSession = (db, sessionId) =>
  db.run("delete from sessions where id = $1", [sessionId]);

export const endOtherSessions = (db, userId, keptId) =>
  db.run("delete from sessions where user_id = $1 and id <> $2", [
    userId,
    keptId,
  ]);
