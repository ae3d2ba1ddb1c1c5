import { showCard } from "../../../../test/support/perks.js";

const staffWithCard = {
  allow: "staff",
  prepare: async ({ diner }) => ({ body: await showCard(diner) }),
};

export default {
  "GET /perks": "everyone",
  "GET /qr-token": "signedIn",
  "GET /redemptions": "signedIn",
  "GET /alerts": "signedIn",
  "PUT /alerts/subscription": "signedIn",
  "GET /redemptions/today": "staff",
  "POST /redemptions/preview": staffWithCard,
  "POST /redemptions": staffWithCard,
  "GET /member-businesses": "editor",
  "POST /member-businesses": "editor",
  "GET /member-businesses/:id": "editor",
  "PATCH /member-businesses/:id": "editor",
  "POST /member-businesses/:id/staff": "editor",
  "DELETE /member-businesses/:id/staff/:userId": "editor",
};
