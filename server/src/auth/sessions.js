import { jwtVerify, SignJWT } from "jose";
import { Refusal } from "../errors.js";
import { keyFor } from "./keys.js";

const sessionEnded = () =>
  new Refusal(401, "session_ended", "Your session has ended. Sign in again.");

export const startSession = async ({ db, settings, now }, userId) => {
  const session = await db.row(
    "insert into sessions (user_id, created_at) values ($1, $2) returning id",
    [userId, now()],
  );
  return new SignJWT({ sid: session.id })
    .setProtectedHeader({ alg: "HS256" })
    .setSubject(userId)
    .setIssuedAt(now())
    .sign(keyFor(settings, "session"));
};

export const readSession = async ({ db, settings, now }, token) => {
  const { payload } = await jwtVerify(token, keyFor(settings, "session"), {
    currentDate: now(),
  }).catch(() => {
    throw sessionEnded();
  });
  const user = await db.row(
    "select users.* from sessions join users on users.id = sessions.user_id where sessions.id = $1",
    [payload.sid],
  );
  if (!user) throw sessionEnded();
  return { user };
};
