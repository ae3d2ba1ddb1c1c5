import { forgetCodes } from "../auth/codeStore.js";
import { revokeIdentities } from "../auth/providers/identities.js";

/** Every table that holds a user's data follows the user's row by `on delete cascade`. */
export const deleteAccount = async (context, user) => {
  await revokeIdentities(context, user.id);
  await forgetCodes(context, user.email);
  await context.db.run("delete from users where id = $1", [user.id]);
};
