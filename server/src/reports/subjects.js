import { noLongerThere, Refusal } from "../errors.js";

/** Who wrote a review or route that anyone can see. Refuses when that is `user`. */
export const findOtherAuthor = async (db, user, { reviewId, routeId }) => {
  const author = await db.row(
    `select id, display_name from users where id in (
       select user_id from reviews where id = $1 and counts
       union all
       select owner_id from routes where id = $2 and visibility = 'community')`,
    [reviewId, routeId],
  );
  if (!author) throw noLongerThere();
  if (author.id === user.id)
    throw new Refusal(400, "own_work", "You wrote this yourself.");
  return author;
};
