import * as z from "zod";
import { SetupError } from "../../errors.js";
import { describeApple } from "./apple.js";
import { describeGoogle } from "./google.js";
import { openIdClient } from "./openIdClient.js";

const PROVIDERS = [
  {
    name: "apple",
    describe: describeApple,
    turnedOnBy: "APPLE_CLIENT_ID",
    needs: ["APPLE_TEAM_ID", "APPLE_KEY_ID", "APPLE_PRIVATE_KEY"],
  },
  {
    name: "google",
    describe: describeGoogle,
    turnedOnBy: "GOOGLE_CLIENT_ID",
    needs: ["GOOGLE_CLIENT_SECRET"],
  },
];

export const providerSettings = Object.fromEntries(
  PROVIDERS.flatMap(({ turnedOnBy, needs }) => [turnedOnBy, ...needs]).map(
    (setting) => [setting, z.string().optional()],
  ),
);

/** A client for each provider that the settings turn on, by name. */
export const openIdentityProviders = (settings, addresses = {}) =>
  Object.fromEntries(
    PROVIDERS.filter(({ turnedOnBy }) => settings[turnedOnBy]).map(
      ({ name, describe, turnedOnBy, needs }) => {
        const missing = needs.filter((setting) => !settings[setting]);
        if (missing.length > 0)
          throw new SetupError(
            `${turnedOnBy} is set, so set ${missing.join(", ")} too.`,
          );
        return [name, openIdClient(describe(settings, addresses[name]))];
      },
    ),
  );
