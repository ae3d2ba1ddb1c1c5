import { pageQuery } from "@morselway/rules/input";
import { nearbyPerksQuery } from "@morselway/rules/perks/businesses";
import { cardToken, perkHistoryPage } from "@morselway/rules/perks/redemptions";
import { venuePage } from "@morselway/rules/venues/schemas";
import { issueCardToken } from "./cardToken.js";
import { readPerkHistory } from "./history.js";
import { findNearbyPerks } from "./nearbyPerks.js";

export const cardEndpoints = (api, context) => {
  api.get(
    "/qr-token",
    {
      config: { access: "diner" },
      schema: {
        summary: "A one-use code for the member card, valid for 120 seconds",
        response: { 200: cardToken },
      },
    },
    async ({ user }) => ({ token: issueCardToken(context, user.id) }),
  );

  api.get(
    "/perks",
    {
      config: { access: "guest" },
      schema: {
        summary: "Venues that give members a perk, nearest first",
        querystring: nearbyPerksQuery,
        response: { 200: venuePage },
      },
    },
    ({ query }) => findNearbyPerks(context, query),
  );

  api.get(
    "/redemptions",
    {
      config: { access: "diner" },
      schema: {
        summary: "The perks that the caller has had, newest first",
        querystring: pageQuery,
        response: { 200: perkHistoryPage },
      },
    },
    ({ user, query }) => readPerkHistory(context, user, query),
  );
};
