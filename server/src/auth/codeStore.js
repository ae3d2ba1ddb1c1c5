import { CODE_MINUTES } from "@morselway/rules/accounts/signIn";
import { hashSecret } from "./keys.js";
import { TRIES_PER_CODE } from "./limits.js";

const OF_CLAIM = "email_hash = $1 and user_id is not distinct from $2";

const claimValues = (settings, { email, userId = null }) => [
  hashSecret(settings, email),
  userId,
];

const hashCode = (settings, { email }, code) =>
  hashSecret(settings, `${email} ${code}`);

export const saveCode = ({ db, settings, now }, claim, { code, link }) =>
  db.run(
    `insert into mailed_codes (email_hash, user_id, code_hash, link_hash, expires_at)
     values ($1, $2, $3, $4, $5::timestamptz + make_interval(mins => $6))`,
    [
      ...claimValues(settings, claim),
      hashCode(settings, claim, code),
      hashSecret(settings, link),
      now(),
      CODE_MINUTES,
    ],
  );

/** Counts the try and judges it in one statement, so that parallel guesses gain nothing. */
export const tryNewestCode = ({ db, settings, now }, claim, code) =>
  db.row(
    `update mailed_codes set tries = tries + 1
     where id = (select max(id) from mailed_codes where ${OF_CLAIM})
       and tries < $3 and expires_at > $4
     returning id, code_hash = $5 as is_right`,
    [
      ...claimValues(settings, claim),
      TRIES_PER_CODE,
      now(),
      hashCode(settings, claim, code),
    ],
  );

export const findLink = ({ db, settings, now }, claim, link) =>
  db.row(
    `select id from mailed_codes where ${OF_CLAIM} and link_hash = $3 and expires_at > $4`,
    [...claimValues(settings, claim), hashSecret(settings, link), now()],
  );

/** Removes all the claim's codes, and says whether `id` was still among them. */
export const spendCodes = async ({ db, settings }, claim, id) => {
  const removed = await db.rows(
    `delete from mailed_codes where ${OF_CLAIM} returning id`,
    claimValues(settings, claim),
  );
  return removed.some((code) => code.id === id);
};

export const forgetCodes = ({ db, settings }, email) =>
  db.run("delete from mailed_codes where email_hash = $1", [
    hashSecret(settings, email),
  ]);
