import { emailInput } from "@morselway/rules/accounts/user";
import { favouriteEndpoints } from "./favouriteEndpoints.js";
import { preferenceEndpoints } from "./preferenceEndpoints.js";
import { profileEndpoints } from "./profileEndpoints.js";
import { grantEditor } from "./users.js";

export default {
  endpoints: [profileEndpoints, preferenceEndpoints, favouriteEndpoints],
  commands: {
    "grant-editor": {
      usage: "grant-editor EMAIL",
      positional: "email",
      input: emailInput,
      run: async (context, { email }, print) => {
        await grantEditor(context, email);
        print(
          `${email} is an editor. Sign in with that address and open Profile.`,
        );
      },
    },
  },
};
