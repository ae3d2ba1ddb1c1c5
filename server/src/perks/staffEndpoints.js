import { pageQuery } from "@morselway/rules/input";
import {
  cardToken,
  confirmation,
  redemption,
  scanPreview,
  todayPage,
} from "@morselway/rules/perks/redemptions";
import { readToday } from "./history.js";
import { previewRedemption, redeem } from "./redeem.js";

const forStaff = (schema) => ({ config: { access: "staff" }, schema });

export const staffEndpoints = (api, context) => {
  api.post(
    "/redemptions/preview",
    forStaff({
      summary: "The member and the perk for a scanned card. It spends nothing",
      body: cardToken,
      response: { 200: scanPreview },
    }),
    ({ user, body }) => previewRedemption(context, user, body),
  );

  api.post(
    "/redemptions",
    forStaff({
      summary: "Spend a card's code on the caller's perk. Safe to repeat",
      body: confirmation,
      response: { 200: redemption },
    }),
    ({ user, body }) => redeem(context, user, body),
  );

  api.get(
    "/redemptions/today",
    forStaff({
      summary: "The caller's business, and its redemptions on its calendar day",
      querystring: pageQuery,
      response: { 200: todayPage },
    }),
    ({ user, query }) => readToday(context, user, query),
  );
};
