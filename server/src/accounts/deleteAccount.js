import { forgetCodes } from "../auth/codeStore.js";

/** Every table that holds a user's data follows the user's row by `on delete cascade`. */
export const deleteAccount = async (context, user) => {
  await forgetCodes(context, user.email);
  await context.db.run("delete from users where id = $1", [user.id]);
};
