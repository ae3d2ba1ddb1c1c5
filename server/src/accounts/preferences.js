import { DEFAULT_PREFERENCES } from "@morselway/rules/accounts/preferences";

/** Null until the account first saves some. */
export const findPreferences = (db, userId) =>
  db.row(
    "select tags, cuisines, budget, radius_km from preferences where user_id = $1",
    [userId],
  );

export const readPreferences = async (db, userId) =>
  (await findPreferences(db, userId)) ?? DEFAULT_PREFERENCES;

export const savePreferences = (
  db,
  userId,
  { tags, cuisines, budget, radiusKm },
) =>
  db.row(
    `insert into preferences (user_id, tags, cuisines, budget, radius_km) values ($1, $2, $3, $4, $5)
     on conflict (user_id) do update set tags = $2, cuisines = $3, budget = $4, radius_km = $5
     returning *`,
    [userId, tags, cuisines, budget, radiusKm],
  );
