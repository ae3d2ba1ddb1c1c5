import { noLongerThere, Refusal } from "../errors.js";

const UNIQUE_VIOLATION = "23505";

/** The account at an address that the `email` rule has tidied. */
export const findOrCreateUser = ({ db, now }, email) =>
  db.row(
    `insert into users (email, created_at) values ($1, $2)
     on conflict (email) do update set email = excluded.email
     returning *`,
    [email, now()],
  );

/** One user's writes take turns, in every process, until the transaction ends. */
export const lockUser = (tx, userId) =>
  tx.run("select from users where id = $1 for no key update", [userId]);

export const renameUser = async (db, userId, displayName) => {
  const renamed = await db.row(
    "update users set display_name = $2 where id = $1 returning *",
    [userId, displayName],
  );
  if (!renamed) throw noLongerThere();
  return renamed;
};

export const grantEditor = async (context, email) => {
  const { id } = await findOrCreateUser(context, email);
  await context.db.run("update users set role = 'editor' where id = $1", [id]);
};

export const moveUser = (db, userId, email) =>
  db
    .row("update users set email = $2 where id = $1 returning *", [
      userId,
      email,
    ])
    .catch((error) => {
      if (error.code !== UNIQUE_VIOLATION) throw error;
      throw new Refusal(
        409,
        "address_taken",
        "That address has an account of its own. Sign in with it, or choose another.",
      );
    });
