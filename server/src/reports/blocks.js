import { publicName } from "@morselway/rules/accounts/user";
import { findOtherAuthor } from "./subjects.js";

export const listBlocks = async ({ db }, user) => {
  const rows = await db.rows(
    `select blocks.id, display_name from blocks join users on users.id = blocked_id
     where user_id = $1 order by blocks.created_at desc`,
    [user.id],
  );
  return rows.map(({ id, displayName }) => ({
    id,
    authorName: publicName(displayName),
  }));
};

export const blockAuthor = async ({ db, now }, user, subject) => {
  const author = await findOtherAuthor(db, user, subject);
  const { id } = await db.row(
    `insert into blocks (user_id, blocked_id, created_at) values ($1, $2, $3)
     on conflict (user_id, blocked_id) do update set created_at = excluded.created_at returning id`,
    [user.id, author.id, now()],
  );
  return { id, authorName: publicName(author.displayName) };
};

export const unblock = ({ db }, user, id) =>
  db.run("delete from blocks where id = $1 and user_id = $2", [id, user.id]);
