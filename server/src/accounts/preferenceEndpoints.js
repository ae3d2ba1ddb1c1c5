import { preferences } from "@morselway/rules/accounts/preferences";
import { readPreferences, savePreferences } from "./preferences.js";

const config = { access: "diner" };
const response = { 200: preferences };

export const preferenceEndpoints = (api, { db }) => {
  api.get(
    "/preferences",
    { config, schema: { summary: "The user's preferences", response } },
    (request) => readPreferences(db, request.user.id),
  );

  api.put(
    "/preferences",
    {
      config,
      schema: {
        summary: "Replace the preferences",
        body: preferences,
        response,
      },
    },
    (request) => savePreferences(db, request.user.id, request.body),
  );
};
